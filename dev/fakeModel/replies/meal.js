import { aMealItem as item } from '@demilune/core/testing';

// 450 kcal in all, with one doubtful item so that the review screen has something to mark.
const PLATE = [
  item('Grilled salmon', 100, 206, 22.1, 0, 12.4, { confidence: 0.9 }),
  item('White rice', 130, 169, 3.5, 36.7, 0.4, { confidence: 0.85 }),
  item('Steamed broccoli', 85, 30, 2, 6.1, 0.3, { confidence: 0.9 }),
  item('Sesame dressing', 10, 45, 0.3, 0.9, 4.5, { confidence: 0.4 }),
];

/** The stand-in does not look at the photo: every meal is the same plate. */
export const mealReply = ({ mode }) => ({ items: mode === 'noFood' ? [] : PLATE });
