import { z } from 'zod';
import { numberIn, RANGES } from '../input/index.js';
import { idField, nameField, nutrientFields, stampField } from './fields.js';
import { MAX_MEAL_ITEMS, MEAL_TYPES } from './meals.js';

const ingredient = z.strictObject({
  name: nameField,
  grams: numberIn(RANGES.grams),
  // Not among the things she said she has.
  pantry: z.boolean().optional(),
});

export const recipeFields = {
  createdAt: stampField,
  origin: z.literal('ai'),
  title: nameField,
  mealType: z.enum(MEAL_TYPES),
  minutes: z.int().min(1).max(240),
  ...nutrientFields,
  ingredients: z.array(ingredient).min(1).max(MAX_MEAL_ITEMS),
  steps: z.array(z.string().min(1).max(500)).min(1).max(15),
};

export const favouriteRecipeFields = { recipeId: idField };
