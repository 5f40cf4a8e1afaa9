import { z } from 'zod';
import { optionalTypedNumber, RANGES, TEXT_LIMITS, typedNumber } from '../input/index.js';

const MOST_KCAL = 5000;
// Lard has 902 kcal in 100 g, and nothing has more.
const MOST_KCAL_A_GRAM = 9.02;

const name = z.string().trim().max(TEXT_LIMITS.name, 'tooLong');
const grams = typedNumber(RANGES.grams);
const macro = optionalTypedNumber({ ...RANGES.grams, min: 0 }).transform((value) => value ?? 0);

export const amountForm = z.object({ grams });

export const mealTimeForm = z.object({ date: z.iso.date(), clock: z.iso.time({ precision: -1 }) });

export const quickKcalForm = z.object({
  kcal: typedNumber({ min: 1, max: MOST_KCAL, unit: 'kcal', whole: true }),
  name,
});

export const ownFoodForm = z
  .object({
    name: name.min(1, 'required'),
    grams,
    kcal: typedNumber({ min: 0, max: MOST_KCAL, unit: 'kcal' }),
    proteinG: macro,
    carbsG: macro,
    fatG: macro,
  })
  .refine((food) => !(food.kcal > food.grams * MOST_KCAL_A_GRAM), {
    path: ['kcal'],
    message: 'tooRich',
  })
  .refine((food) => !(Number((food.proteinG + food.carbsG + food.fatG).toFixed(6)) > food.grams), {
    path: ['grams'],
    message: 'outweighed',
  });
