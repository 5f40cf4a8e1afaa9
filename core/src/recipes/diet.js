import { suitsDiet } from './menu/index.js';

const FLESH = ['meat', 'fish', 'shellfish'];

/** What each diet leaves out. */
export const DIETS = {
  vegan: [...FLESH, 'eggs', 'dairy', 'honey'],
  vegetarian: FLESH,
  pescatarian: ['meat'],
};

/** 'vegan', 'vegetarian' or null. */
export const dietOf = (recipe) =>
  ['vegan', 'vegetarian'].find((diet) => suitsDiet(recipe, DIETS[diet])) ?? null;

// The share is the one that a "high protein" label needs in the UK and the EU. The grams keep out
// dishes that reach it only by being small, such as a mug of miso soup.
const HIGH_PROTEIN = { energyShare: 0.2, mealGrams: 20, snackGrams: 10 };
const KCAL_PER_PROTEIN_GRAM = 4;

export const isHighProtein = ({ mealType, kcal, proteinG }) =>
  proteinG * KCAL_PER_PROTEIN_GRAM >= kcal * HIGH_PROTEIN.energyShare &&
  proteinG >= (mealType === 'snack' ? HIGH_PROTEIN.snackGrams : HIGH_PROTEIN.mealGrams);
