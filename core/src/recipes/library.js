import { foodKindsIn } from '../tone/index.js';
import { COOKBOOK } from './cookbook/index.js';
import { dishById, suitsDiet } from './menu/index.js';
import { foodTerms } from './terms.js';

export const RECIPES = COOKBOOK.map((recipe) => ({
  ...recipe,
  ...dishById(recipe.id),
  origin: 'library',
}));

const DISH_ART = [
  [/soup|stew|broth/, 'pot'],
  [/salad/, 'salad'],
  [/noodle/, 'noodles'],
  [/pasta|spaghetti/, 'pasta'],
  [/curry/, 'curry'],
  [/wrap|burrito/, 'wrap'],
  [/toast|sandwich/, 'sandwich'],
  [/omelet|scramble|frittata|\beggs?\b/, 'pan'],
  [/rice/, 'rice'],
  [/bowl|oats|porridge|smoothie/, 'bowl'],
];
const GARNISH_ART = [
  'tomato',
  'avocado',
  'broccoli',
  'carrot',
  'cucumber',
  'banana',
  'apple',
  'cheese',
];

/** A fridge recipe, drafted or saved, with the fields that the library's have. */
export function ownRecipe(recipe) {
  const names = recipe.ingredients.map(({ name }) => name).join('; ');
  const terms = foodTerms(names);
  const dish = DISH_ART.find(([word]) => word.test(recipe.title.toLowerCase()))?.[1] ?? 'skillet';
  const garnish = GARNISH_ART.find((art) => terms.includes(art)) ?? 'herb';
  return { ...recipe, origin: 'ai', art: [dish, garnish], contains: foodKindsIn(names) };
}

const FLESH = ['meat', 'fish', 'shellfish'];

/** 'vegan', 'vegetarian' or null. */
export function dietOf(recipe) {
  if (!suitsDiet(recipe, FLESH)) return null;
  return suitsDiet(recipe, ['eggs', 'dairy', 'honey']) ? 'vegan' : 'vegetarian';
}

const searchTerms = new WeakMap();

function mentionsAll(recipe, wanted) {
  if (wanted.length === 0) return true;
  if (!searchTerms.has(recipe)) {
    const names = recipe.ingredients.map(({ name }) => name);
    const diet = dietOf(recipe);
    const text = [recipe.title, ...names, ...recipe.contains, diet, diet && 'vegetarian'].join(
      '; ',
    );
    // The words as written too, since half of "courgette" is not half of its term, "zucchini".
    searchTerms.set(recipe, [...foodTerms(text), ...text.toLowerCase().split(/\W+/)]);
  }
  return wanted.every((start) => searchTerms.get(recipe).some((term) => term.startsWith(start)));
}

/** The recipes that pass every filter given. `query` looks in titles and ingredients. */
export function filterRecipes(
  recipes,
  { query = '', mealType, mostKcal = Infinity, exclusions = [] },
) {
  const wanted = foodTerms(query);
  return recipes.filter(
    (recipe) =>
      (!mealType || recipe.mealType === mealType) &&
      recipe.kcal <= mostKcal &&
      suitsDiet(recipe, exclusions) &&
      mentionsAll(recipe, wanted),
  );
}
