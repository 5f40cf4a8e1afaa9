import { z } from 'zod';
import { numberIn, RANGES } from '../input/index.js';
import { idField, nameField, nutrientFields, stampField } from './fields.js';
import { MAX_MEAL_ITEMS, MEAL_TYPES } from './meals.js';

export const RECIPE_LIMITS = {
  servings: { min: 1, max: 100 },
  cookedGrams: { min: 100, max: 20_000, unit: 'g' },
  steps: 30,
  stepLength: 1000,
};

const ingredient = z.strictObject({
  name: nameField,
  grams: numberIn(RANGES.grams),
  // Not among the things she said she has.
  pantry: z.boolean().optional(),
  // A recipe that she wrote keeps each ingredient's figures, so that it can be edited.
  ...z.object({ ...nutrientFields, foodId: idField }).partial().shape,
});

/** The figures are one serving's. The ingredients make `servings` or `cookedGrams`, or else serve one. */
export const recipeFigureFields = {
  ...nutrientFields,
  ingredients: z.array(ingredient).min(1).max(MAX_MEAL_ITEMS),
  servings: numberIn(RECIPE_LIMITS.servings).optional(),
  cookedGrams: numberIn(RECIPE_LIMITS.cookedGrams).optional(),
};

export const recipeFields = {
  createdAt: stampField,
  origin: z.enum(['ai', 'own']),
  title: nameField,
  mealType: z.enum(MEAL_TYPES),
  minutes: z.int().min(1).max(240).optional(),
  ...recipeFigureFields,
  steps: z.array(z.string().min(1).max(RECIPE_LIMITS.stepLength)).max(RECIPE_LIMITS.steps),
};

export const favouriteRecipeFields = { recipeId: idField };
