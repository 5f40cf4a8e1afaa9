// A model that means "2 eggs" may write 2 g, and then work out sound figures for 2 g.

const MAX_COUNT = 12;
const MAX_COUNTED_GRAMS = 450;
// A few grams of something lighter, such as spring onions or mushrooms, is a garnish.
const MIN_KCAL_PER_PIECE = { basic: 35, dish: 20 };
const A_MEASURE = /serving|portion|handful|cup|spoon|tbsp|tsp|oz|pack|bag|box/;
const SPRINKLED =
  /\b(?:chopped|sliced|diced|grated|shredded|crushed|crispy|crumb|flake|bits|sprinkle|garnish|onion|shallot)/i;

const couldBeACount = (grams) => Number.isInteger(grams) && grams >= 1 && grams <= MAX_COUNT;

/** The real weight, if `grams` of a food that comes in pieces is far likelier to be their number. */
export function weightOfCount({ name, grams }, { food, isBasic }) {
  if (!food || !couldBeACount(grams) || SPRINKLED.test(name)) return undefined;
  const piece = food.portions[0];
  const weight = grams * piece.grams;
  const isCounted =
    !A_MEASURE.test(piece.label) &&
    (food.per100g.kcal * piece.grams) / 100 >= MIN_KCAL_PER_PIECE[isBasic ? 'basic' : 'dish'] &&
    grams <= food.servingGrams / 8 &&
    (grams <= 2 || /s$/i.test(name) || food.servingGrams >= 4 * piece.grams) &&
    weight <= MAX_COUNTED_GRAMS;
  return isCounted ? weight : undefined;
}

/** Whether a weight is so small for its food that she should look it over in any case. */
export const isOddlyLight = (grams, food) =>
  couldBeACount(grams) && grams <= (food?.servingGrams ?? 100) / 12;
