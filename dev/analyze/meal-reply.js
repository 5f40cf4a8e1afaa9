import { checkMealReply } from '@demilune/core/nutrition';
import { MAX_MEAL_ITEMS } from '@demilune/core/records';
import { z } from 'zod';

const figure = z.number().nullish();
const itemSchema = z.object({
  name: z.string(),
  grams: figure,
  kcal: figure,
  proteinG: figure,
  carbsG: figure,
  fatG: figure,
  confidence: figure,
});
const inputSchema = z.object({ items: z.array(itemSchema).max(MAX_MEAL_ITEMS) });

export const analyze = (input) => ({ items: checkMealReply(inputSchema.parse(input).items) });
