import { aMealItem as item } from '@demilune/core/testing';

const flatWhite = item('Flat white', 200, 90, 5, 7, 4.6);
const blueberries = item('Blueberries', 60, 34, 0.4, 8.7, 0.2);
const rice = item('White rice', 150, 195, 4, 42, 0.4);
const sourdough = item('Sourdough toast', 45, 122, 4.9, 23, 1.1);
const almonds = item('Almonds', 12, 70, 2.5, 2.6, 6);
const greenTea = item('Green tea', 250, 2, 0.5, 0, 0);

/** What the sample members eat, by meal type. */
export const MENU = {
  breakfast: [
    [item('Overnight oats', 180, 230, 9, 35, 6), blueberries, flatWhite],
    [item('Scrambled eggs', 100, 149, 10, 1.6, 11), sourdough, flatWhite],
    [
      item('Greek yoghurt', 170, 165, 15, 6.8, 8.5),
      item('Granola', 30, 140, 3.3, 19, 5.6),
      blueberries,
    ],
  ],
  lunch: [
    [item('Lentil soup', 300, 210, 13, 30, 4), sourdough, item('Side salad', 90, 55, 1, 4, 4)],
    [
      item('Grilled chicken', 100, 165, 31, 0, 3.6),
      item('Quinoa', 120, 144, 5.3, 26, 2.3),
      item('Roast vegetables', 130, 85, 2, 11, 4),
    ],
    [
      item('Salmon sushi', 180, 260, 13, 42, 4),
      item('Miso soup', 200, 48, 3.4, 4.6, 1.8),
      item('Edamame', 50, 60, 6, 4.5, 2.6),
    ],
    [item('Falafel wrap', 170, 360, 11, 47, 14), item('Cucumber', 80, 12, 0.5, 2.9, 0.1), greenTea],
  ],
  snack: [
    [item('Apple', 150, 78, 0.4, 21, 0.3), almonds, greenTea],
    [
      item('Dark chocolate', 15, 90, 1.2, 6.9, 6.4),
      item('Clementine', 75, 35, 0.6, 9, 0.1),
      greenTea,
    ],
  ],
  dinner: [
    [
      item('Baked salmon', 120, 247, 26, 0, 15),
      rice,
      item('Steamed broccoli', 80, 28, 1.9, 5.7, 0.3),
    ],
    [item('Tofu stir-fry', 240, 250, 15, 14, 15), rice, item('Kimchi', 40, 6, 0.4, 1, 0.2)],
    [
      item('Spaghetti', 190, 300, 11, 59, 1.8),
      item('Tomato sauce', 130, 70, 2, 10, 2.5),
      item('Parmesan', 15, 60, 5.4, 0.5, 4),
    ],
    [item('Chickpea curry', 230, 270, 10, 32, 11), rice, item('Raita', 50, 30, 1.7, 2.5, 1.5)],
    [
      item('Margherita pizza', 230, 590, 25, 72, 22),
      item('Rocket', 30, 8, 0.8, 1.1, 0.2),
      item('Red wine', 125, 106, 0.1, 3.3, 0),
    ],
  ],
};
