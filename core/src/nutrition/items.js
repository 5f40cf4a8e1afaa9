import { RANGES } from '../input/index.js';
import { Problem } from '../problems/index.js';

const PURE_FAT_PER_100G = 78;

/** The confidence of an item that she should look over: the app marks anything below 0.6. */
export const GUESS = 0.5;

export const tenths = (value) => Math.round(value * 10) / 10;

export const scaled = ({ kcal, proteinG, carbsG, fatG }, factor) => ({
  kcal: kcal * factor,
  proteinG: proteinG * factor,
  carbsG: carbsG * factor,
  fatG: fatG * factor,
});

export const rounded = ({ kcal, proteinG, carbsG, fatG }) => ({
  kcal: Math.round(kcal),
  proteinG: tenths(proteinG),
  carbsG: tenths(carbsG),
  fatG: tenths(fatG),
});

export const isPureFat = ({ per100g }) => per100g.fatG > PURE_FAT_PER_100G;

export const isLoggable = (grams) => grams >= RANGES.grams.min && grams <= RANGES.grams.max;

export const amountOutOfRange = (food, amount) =>
  new Problem('amountOutOfRange', { food: food.name, amount, ...RANGES.grams });

/** A MealItem for `grams` of a food from `foodById` or `searchFoods`. */
export function itemOf(food, grams) {
  if (!isLoggable(grams)) throw amountOutOfRange(food, `${grams} g`);
  return {
    name: food.name,
    grams: tenths(grams),
    ...rounded(scaled(food.per100g, grams / 100)),
    foodId: food.id,
  };
}

/** A record of her `ownFoods` collection, in the shape of the table's foods. */
export const foodOfOwn = (record) => ({
  id: record.id,
  name: record.name,
  per100g: scaled(record, 100 / record.grams),
  portions: [{ label: '1 serving', grams: record.grams }],
  servingGrams: record.grams,
  own: true,
});
