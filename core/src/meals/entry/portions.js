import { foodById, portionOf, readMealText } from '../../nutrition/index.js';
import { distinctBy } from '../habits.js';
import { asConfirmed, loggableGrams, scaleItem } from '../items.js';

const MAX_PORTIONS = 6;
const GRAMS_PER_STEP = 10;

const FRACTIONS = [
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
];
const HAS_NO_PLURAL =
  /^(?:small|medium|large|regular|whole|mini|jumbo|tall|grande|venti|oz|thin|thick|size|shrimp|fish)$|[^s]s$/;

const SPOONFULS =
  '1 tsp olive oil, 1 tsp butter, 1 tbsp dressing, 1 tbsp mayonnaise, 1 tbsp soy sauce, 1 tbsp ketchup';

/** A spoonful of each of the things that a photo most often hides. */
export const oilsAndSauces = () =>
  readMealText(SPOONFULS).items.map((item) => asConfirmed(scaleItem(item, Math.round(item.grams))));

/** An item's household measures, each `{ label, grams }`: its own, then the table's. */
export function portionsOf({ foodId, portion }) {
  const listed = foodById(foodId)?.portions.map(portionOf) ?? [];
  return distinctBy([portion, ...listed].filter(Boolean), ({ label }) => label).slice(
    0,
    MAX_PORTIONS,
  );
}

/** The next weight up (`direction` 1) or down (−1): by half a `portion`, or else by 10 g. */
export function steppedGrams(grams, direction, portion) {
  const step = portion ? portion.grams / 2 : GRAMS_PER_STEP;
  const steps = Number((grams / step).toFixed(1));
  return loggableGrams(((direction > 0 ? Math.floor(steps) : Math.ceil(steps)) + direction) * step);
}

function plural(word) {
  if (HAS_NO_PLURAL.test(word)) return word;
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  if (/[al]f$/.test(word)) return `${word.slice(0, -1)}ves`;
  return /(?:s|x|[cs]h|ato)$/.test(word) ? `${word}es` : `${word}s`;
}

/** An item's amount in its own portion, "2 eggs" or "½ cup", or nothing if it has none. */
export function portionInWords({ grams, portion }) {
  if (!portion) return '';
  const count = grams / portion.grams;
  const [, fraction] = FRACTIONS.find(([value]) => Math.abs((count % 1) - value) < 0.02) ?? [];
  const number = fraction ? `${Math.floor(count) || ''}${fraction}` : Number(count.toFixed(1));
  // "1 6 oz container" would read as sixteen.
  if (/^[\d.]/.test(portion.label)) return `${number} × ${portion.label}`;
  return `${number} ${count > 1.05 ? portion.label.replace(/\w+(?=,| or |$)/, plural) : portion.label}`;
}
