import { KCAL_PER_GRAM } from '../units/index.js';
import { suitsDiet } from './menu/index.js';

const MEAT_AND_FISH = ['meat', 'fish', 'shellfish'];

/** What each diet leaves out. */
export const DIETS = {
  vegan: [...MEAT_AND_FISH, 'eggs', 'dairy', 'honey'],
  vegetarian: MEAT_AND_FISH,
  pescatarian: ['meat'],
};

/** 'vegan', 'vegetarian' or null. */
export const dietOf = (recipe) =>
  ['vegan', 'vegetarian'].find((diet) => suitsDiet(recipe, DIETS[diet])) ?? null;

// The share is the one that a "high protein" label needs in the UK and the EU. The grams keep out
// dishes that reach it only by being small, such as a mug of miso soup.
const HIGH_PROTEIN = { energyShare: 0.2, mealGrams: 20, snackGrams: 10 };

export const isHighProtein = ({ mealType, kcal, proteinG }) =>
  proteinG * KCAL_PER_GRAM.proteinG >= kcal * HIGH_PROTEIN.energyShare &&
  proteinG >= (mealType === 'snack' ? HIGH_PROTEIN.snackGrams : HIGH_PROTEIN.mealGrams);
