import { TEXT_LIMITS } from '@demilune/core/input';
import { readMealText } from '@demilune/core/nutrition';
import { onlineFoodsFor } from '@demilune/core/nutrition/online';
import { z } from 'zod';

export const input = z.strictObject({ text: z.string().max(TEXT_LIMITS.mealText) });
// The app asks whenever she pauses over something that its own table lacks.
export const rate = { calls: 120, seconds: 60 };

/**
 * The `foods` beyond the phone's table that a search or a typed meal may mean, and the meal's
 * `items` and `unread` when it is read with them. It is not an AI use, and her words are not kept.
 */
export function handle({ input: { text } }) {
  const foods = onlineFoodsFor(text);
  const { items, unread } = readMealText(text, { onlineFoods: foods });
  return { foods, items, unread };
}
