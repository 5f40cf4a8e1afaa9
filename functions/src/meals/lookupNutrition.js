import { TEXT_LIMITS } from '@demilune/core/input';
import { readMealText, searchFoods } from '@demilune/core/nutrition';
import { z } from 'zod';

/** `{ query }` gives `{ foods }`, and `{ text }` gives `{ items, unread }`. Neither is an AI use. */
export const input = z.union([
  z.strictObject({ query: z.string().max(TEXT_LIMITS.name) }),
  z.strictObject({ text: z.string() }),
]);
// A search may be sent for every keystroke.
export const rate = { calls: 300, seconds: 60 };

export const handle = ({ input: { query, text } }) =>
  text === undefined ? { foods: searchFoods(query) } : readMealText(text);
