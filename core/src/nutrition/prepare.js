import { prepareOwnFoods } from './catalogue.js';
import { readMealText } from './mealText/read.js';
import { searchFoods } from './search.js';
import { foodById } from './table.js';
import { termsOf } from './words.js';

const OWN_FOODS_A_STEP = 200;

/** Short steps that do a first search's loading ahead of it, for running while she is idle. */
export const searchPreparation = (ownFoods) => [
  () => termsOf('egg'),
  () => foodById(''),
  () => searchFoods('egg'),
  () => readMealText('2 eggs on tosat'),
  ...Array.from(
    { length: Math.ceil(ownFoods.length / OWN_FOODS_A_STEP) },
    (_, step) => () =>
      prepareOwnFoods(ownFoods.slice(step * OWN_FOODS_A_STEP, (step + 1) * OWN_FOODS_A_STEP)),
  ),
  () => searchFoods('egg', { ownFoods }),
];
