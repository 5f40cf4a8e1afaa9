import { RANGES } from '../input/index.js';
import { Problem } from '../problems/index.js';
import { roundToTenth } from '../units/index.js';

const PURE_FAT_PER_100G = 78;
const MAX_COUNT = 12;

/** The confidence of an item that she should look over: the app marks anything below 0.6. */
export const GUESS = 0.5;

/** Below zero, so that her own food wins over the table's of the same name. */
export const OWN_RARITY = -0.25;

export const scaled = ({ kcal, proteinG, carbsG, fatG }, factor) => ({
  kcal: kcal * factor,
  proteinG: proteinG * factor,
  carbsG: carbsG * factor,
  fatG: fatG * factor,
});

export const rounded = ({ kcal, proteinG, carbsG, fatG }) => ({
  kcal: Math.round(kcal),
  proteinG: roundToTenth(proteinG),
  carbsG: roundToTenth(carbsG),
  fatG: roundToTenth(fatG),
});

export const isPureFat = ({ per100g }) => per100g.fatG > PURE_FAT_PER_100G;

export const isLoggable = (grams) => grams >= RANGES.grams.min && grams <= RANGES.grams.max;

export const amountOutOfRange = (food, amount) =>
  new Problem('amountOutOfRange', { food: food.name, amount, ...RANGES.grams });

/** One of a food's portions, "1 slice", as an item holds it. */
export const portionOf = ({ label, grams }) => ({
  label: label.replace(/^1 /, ''),
  grams: roundToTenth(grams) || 0.1,
});

/** The food's portion that this weight is one of, or a whole number of its first. */
function portionAt({ portions }, grams) {
  const times = grams / portions[0].grams;
  const isCount = Number.isInteger(times) && times <= MAX_COUNT;
  return portions.find((portion) => portion.grams === grams) ?? (isCount && portions[0]);
}

/** A MealItem for `grams` of a food from `foodById` or `searchFoods`. */
export function itemOf(food, grams) {
  if (!isLoggable(grams)) throw amountOutOfRange(food, `${grams} g`);
  const portion = portionAt(food, grams);
  return {
    name: food.name,
    grams: roundToTenth(grams),
    ...rounded(scaled(food.per100g, grams / 100)),
    foodId: food.id,
    ...(portion && { portion: portionOf(portion) }),
  };
}

/** A record of her `ownFoods` collection, in the shape of the table's foods. */
export const foodOfOwn = (record) => ({
  id: record.id,
  name: record.name,
  names: [record.name],
  per100g: scaled(record, 100 / record.grams),
  portions: [{ label: '1 serving', grams: record.grams }],
  servingGrams: record.grams,
  group: 'other',
  rarity: OWN_RARITY,
  parts: [],
  own: true,
  isWeighedRaw: record.isWeighedRaw,
});
