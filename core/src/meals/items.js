import { RANGES } from '../input/index.js';
import { KCAL_PER_GRAM, roundToTenth } from '../units/index.js';

export const MACROS = ['proteinG', 'carbsG', 'fatG'];

export const MAX_TYPED_KCAL = 5000;
// Lard has 902 kcal in 100 g, and nothing has more.
export const MAX_KCAL_PER_GRAM = 9.02;

const MIN_CONFIDENCE = 0.6;
// Calories alone have no weight, but need one to be scaled by.
const NOMINAL_GRAMS = 100;

const nutrientsFrom = (valueOf) => ({
  kcal: Math.round(valueOf('kcal')),
  ...Object.fromEntries(MACROS.map((macro) => [macro, roundToTenth(valueOf(macro))])),
});

/** The `{ kcal, proteinG, carbsG, fatG }` of some items together, `times` over. */
export const totalsOf = (items, times = 1) =>
  nutrientsFrom((nutrient) => times * items.reduce((sum, item) => sum + item[nutrient], 0));

export const weightOf = (items) => items.reduce((sum, { grams }) => sum + grams, 0);

/** The kcal that some macros hold, by Atwater's general factors. */
export const energyOf = ({ proteinG, carbsG, fatG }) =>
  KCAL_PER_GRAM.proteinG * proteinG + KCAL_PER_GRAM.carbsG * carbsG + KCAL_PER_GRAM.fatG * fatG;

/** The nearest weight that can be logged. */
export const loggableGrams = (grams) =>
  Math.min(RANGES.grams.max, Math.max(RANGES.grams.min, roundToTenth(grams)));

/** The item at another weight. It is worked out from the first figures, so it never drifts. */
export function scaleItem({ basis: given, ...item }, grams) {
  const { kcal, proteinG, carbsG, fatG } = item;
  const basis = given ?? { grams: item.grams, kcal, proteinG, carbsG, fatG };
  if (grams === basis.grams) return { ...item, ...basis };
  const nutrients = nutrientsFrom((nutrient) => (basis[nutrient] * grams) / basis.grams);
  return { ...item, grams, ...nutrients, basis };
}

export const isDoubtful = ({ confidence = 1 }) => confidence < MIN_CONFIDENCE;

/** An item that she has looked over is no longer a guess. */
export const asConfirmed = ({ confidence: _, doubts: __, ...item }) => item;

/** False for calories alone. */
export const hasMacros = (item) => !item.unweighed || MACROS.some((macro) => item[macro] > 0);

export const quickItem = ({ name, kcal }) => ({
  name,
  grams: NOMINAL_GRAMS,
  kcal,
  proteinG: 0,
  carbsG: 0,
  fatG: 0,
  unweighed: true,
});
