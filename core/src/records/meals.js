import { z } from 'zod';
import { numberIn, RANGES, TEXT_LIMITS } from '../input/index.js';
import { idField, nameField, nutrientFields, stampField } from './fields.js';
import { photoFields } from './photos.js';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'];
export const MAX_MEAL_ITEMS = 40;

const portionFields = { grams: numberIn(RANGES.grams), ...nutrientFields };

export const mealItemSchema = z.strictObject({
  name: nameField,
  ...portionFields,
  confidence: z.number().min(0).max(1).optional(),
  foodId: idField.optional(),
  // The figures as first given. Every change of amount starts from them, so rounding never adds up.
  basis: z.strictObject(portionFields).optional(),
  // A quick-add has calories but no real weight.
  unweighed: z.literal(true).optional(),
  // The household measure that it was counted in, such as one egg of 50 g.
  portion: z.strictObject({ label: z.string().max(60), grams: z.number().positive() }).optional(),
  // What was guessed when it was read from her words.
  doubts: z
    .array(z.enum(['food', 'amount', 'usual', 'weight']))
    .max(4)
    .optional(),
});

const items = z.array(mealItemSchema).min(1).max(MAX_MEAL_ITEMS);

export const mealFields = {
  eatenAt: stampField,
  type: z.enum(MEAL_TYPES),
  source: z.enum(['photo', 'text', 'recipe']),
  items,
  note: z.string().max(TEXT_LIMITS.note).optional(),
  ...photoFields,
};

/** One serving of her own food, and what its figures were given `per`. */
export const ownFoodFigureFields = {
  ...portionFields,
  per: z.enum(['100g', 'serving']).optional(),
};

/** The ingredient scan that a food was logged from, and its verdict, which outlasts the scan. */
export const ownFoodScanFields = {
  scanId: idField.optional(),
  verdict: z.enum(['friendly', 'caution', 'avoid']).optional(),
};

export const ownFoodFields = {
  name: nameField,
  ...ownFoodFigureFields,
  unit: z.enum(['g', 'ml']).optional(),
  alcoholPercent: numberIn(RANGES.alcoholPercent).optional(),
  barcode: z
    .string()
    .max(13)
    .regex(/^\d{13}$/)
    .optional(),
  ...ownFoodScanFields,
};

export const favouriteMealFields = { items };
