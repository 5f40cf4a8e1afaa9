import { z } from 'zod';
import { RANGES, TEXT_LIMITS, typedNumber } from '../input/index.js';
import { loggableGrams, MAX_TYPED_KCAL } from './items.js';
import { typedServings } from './shares.js';

const grams = typedNumber(RANGES.grams);

export const amountForm = z.object({ grams });

/** An `amount` in a `unit` of grams, or of servings that weigh `servingGrams`. It gives the grams. */
export const servingsOrGramsForm = (servingGrams) =>
  z
    .discriminatedUnion('unit', [
      z.object({ unit: z.literal('grams'), amount: grams }),
      z.object({
        unit: z.literal('servings'),
        amount: typedServings
          .transform((servings) => servings * servingGrams)
          .refine((weight) => weight <= RANGES.grams.max, {
            message: 'tooManyServings',
            params: RANGES.grams,
          }),
      }),
    ])
    .transform(({ amount }) => loggableGrams(amount));

export const mealTimeForm = z.object({ date: z.iso.date(), clock: z.iso.time({ precision: -1 }) });

export const quickKcalForm = z.object({
  kcal: typedNumber({ min: 1, max: MAX_TYPED_KCAL, unit: 'kcal', whole: true }),
  name: z.string().trim().max(TEXT_LIMITS.name, 'tooLong'),
});
