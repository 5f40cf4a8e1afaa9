import { z } from 'zod';
import { optionalTypedNumber, RANGES, TEXT_LIMITS } from '../../input/index.js';
import {
  FIGURES,
  foodOfRecipe,
  loggableGrams,
  scaledFigures,
  scaleItem,
  servingCountOf,
  totalsOf,
  weightOf,
} from '../../meals/index.js';
import { RECIPE_LIMITS } from '../../records/index.js';
import { linesOf } from './sections.js';
import { readIngredient } from './text.js';

const fields = z.object({
  title: z.string().trim().min(1, 'required').max(TEXT_LIMITS.name, 'tooLong'),
  mealType: z.string(),
  servings: optionalTypedNumber(RECIPE_LIMITS.servings),
  cookedGrams: optionalTypedNumber(RECIPE_LIMITS.cookedGrams),
  method: z
    .string()
    .transform(linesOf)
    .refine((steps) => steps.length <= RECIPE_LIMITS.steps, {
      message: 'tooManySteps',
      params: { max: RECIPE_LIMITS.steps },
    })
    .refine((steps) => steps.every((step) => step.length <= RECIPE_LIMITS.stepLength), {
      message: 'stepTooLong',
      params: { max: RECIPE_LIMITS.stepLength },
    }),
});

/** The form's values, from as much of a recipe as there is. */
export const recipeValues = ({
  title = '',
  mealType = 'dinner',
  servings,
  cookedGrams,
  steps = [],
}) => ({
  title,
  mealType,
  servings: String(servings ?? ''),
  cookedGrams: String(cookedGrams ?? ''),
  method: steps.join('\n'),
});

function issueWith(recipe) {
  const { servings, cookedGrams, ingredients } = recipe;
  const { proteinG, carbsG, fatG } = totalsOf(ingredients);
  if (!servings && !cookedGrams) return ['servings', 'yieldNeeded'];
  if (cookedGrams < proteinG + carbsG + fatG) return ['cookedGrams', 'cookedTooLight'];
  return foodOfRecipe(recipe).grams > RANGES.grams.max ? ['servings', 'tooFewServings'] : undefined;
}

const ingredientOf = ({ name, grams, foodId, ...figures }) => ({
  name,
  grams,
  ...scaledFigures(figures, 1),
  ...(foodId && { foodId }),
});

/** Gives the fields of a recipe made from `items`. Its ingredients are the whole pot's, and its figures one serving's. */
export const recipeForm = (items) =>
  fields.transform(({ method, ...typed }, context) => {
    const figures = scaledFigures(totalsOf(items), 1 / servingCountOf(typed), 2);
    const recipe = { ...typed, ...figures, ingredients: items.map(ingredientOf), steps: method };
    const [field, message] = issueWith(recipe) ?? [];
    if (field) context.addIssue({ code: 'custom', path: [field], message });
    return recipe;
  });

/**
 * A recipe's ingredients as MealItems to edit. Only her own recipes keep figures for each. For the
 * others, the table says how their totals are shared out, so that an unchanged copy has the same.
 */
export function ingredientItemsOf(recipe) {
  if (recipe.origin === 'own') return recipe.ingredients;
  const average = { grams: weightOf(recipe.ingredients), ...totalsOf([recipe]) };
  const items = recipe.ingredients.map(({ name, grams }) => {
    const [food = average] = readIngredient(`100 g ${name}`).items;
    return { ...scaleItem(food, loggableGrams(grams)), name };
  });
  const totals = totalsOf(items);
  const shareOf = (item, figure) =>
    totals[figure] > 0 ? item[figure] / totals[figure] : item.grams / average.grams;
  return items.map((item) => {
    const figures = Object.fromEntries(
      FIGURES.map((figure) => [figure, recipe[figure] * shareOf(item, figure)]),
    );
    return ingredientOf({ ...item, ...scaledFigures(figures, 1, 1) });
  });
}
