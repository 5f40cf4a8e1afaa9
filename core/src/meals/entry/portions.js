import { foodById, readMealText } from '../../nutrition/index.js';
import { loggableGrams, scaleItem, vouchedFor } from '../items.js';

const MOST_PORTIONS = 6;
const GRAMS_A_STEP = 10;

const SPOONFULS =
  '1 tsp olive oil, 1 tsp butter, 1 tbsp dressing, 1 tbsp mayonnaise, 1 tbsp soy sauce, 1 tbsp ketchup';

/** A spoonful of each of the things that a photo most often hides. */
export const oilsAndSauces = () =>
  readMealText(SPOONFULS).items.map((item) => vouchedFor(scaleItem(item, Math.round(item.grams))));

/** The table's household measures for an item, each `{ label, grams }`, if it is from the table. */
export const portionsOf = ({ foodId }) => foodById(foodId)?.portions.slice(0, MOST_PORTIONS);

/** The next weight up (`direction` 1) or down (−1): by half a `portion`, or else by 10 g. */
export function steppedGrams(grams, direction, portion) {
  const step = portion ? portion.grams / 2 : GRAMS_A_STEP;
  const steps = Number((grams / step).toFixed(1));
  return loggableGrams(((direction > 0 ? Math.floor(steps) : Math.ceil(steps)) + direction) * step);
}
