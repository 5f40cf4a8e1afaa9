// An energy that she states, "protein bar 210 kcal", stands in place of the table's.
import { isLoggable, rounded, scaled, tenths } from '../items.js';
import { ENERGY_UNITS, UNITS } from '../lexicon/units.js';
import { foodBefore } from './afterthoughts.js';
import { isExact, isStated, readNumber } from './amounts.js';

const MOST_KCAL_PER_GRAM = 9;
const MOST_TIMES_OUR_WEIGHT = 2;
const BASES = [
  ['100g', /^(?:per|\/) 100 (?:g|ml)\b/],
  ['each', /^(?:each|apiece|per (?:piece|slice|bar|serving|pot|can|scoop))\b/],
];

/** The energy that starts here, as `{ kcal, per, next }`, or undefined. */
export function readEnergy(terms, at) {
  const number = readNumber(terms, at);
  if (!number || !ENERGY_UNITS.has(terms[number.next])) return undefined;
  const after = terms.slice(number.next + 1, number.next + 4).join(' ');
  const [per, pattern] = BASES.find(([, basis]) => basis.test(after)) ?? [];
  return {
    kcal: number.value * ENERGY_UNITS.get(terms[number.next]),
    per,
    next: number.next + 1 + (pattern?.exec(after)[0].split(' ').length ?? 0),
  };
}

const endsAFood = ({ type }) => /stop|joiner|unknown|negated|energy/.test(type);

/** The food just before, else the one just after ("a 90 calorie bar"), else one before a comma. */
function ownerOf(at, parts) {
  const before = foodBefore(at, parts);
  const after = parts.findIndex(({ type }, index) => index > at && type === 'food');
  const reaches = (to, isBar) =>
    to >= 0 &&
    !parts[to].energy &&
    !parts.slice(Math.min(at, to) + 1, Math.max(at, to)).some(isBar);
  const isNear = (to) => reaches(to, (part) => endsAFood(part) || part.type === 'pause');
  return [before, after].find(isNear) ?? (reaches(before, endsAFood) ? before : undefined);
}

/** The dish that a food came with, if only the whole can be meant: "toast with butter 200 kcal". */
function dishOf(at, parts) {
  const dish = foodBefore(at, parts);
  const link = parts.slice(dish + 1, at).filter(({ type }) => !/amount|chatter/.test(type));
  const isAdded = link.length === 1 && link[0].terms[0] === 'with' && !isStated(parts[at].amount);
  return dish >= 0 && isAdded ? dish : at;
}

/** The same parts, with an `energy` on each food that has one. */
export function withEnergies(parts) {
  const result = [...parts];
  parts.forEach((part, at) => {
    if (part.type !== 'energy') return;
    const to = ownerOf(at, result);
    if (to === undefined) return;
    const dish = to < at ? dishOf(to, result) : to;
    const withItsAddition = dish !== to && { hasFilling: true, end: parts[to].end };
    result[to] = { ...parts[to], type: 'chatter' };
    result[dish] = { ...parts[dish], ...withItsAddition, energy: part };
  });
  return result;
}

/**
 * The `grams` and figures of a food at the energy that she stated, or undefined if no such food
 * could be. A weight that is only ours gives way to it, within reason; hers does not.
 */
export function portionAtEnergy({ energy, amount, entry, food }, ourGrams) {
  const isWeighed = isExact(amount);
  const times = { '100g': ourGrams / 100, each: isWeighed ? 1 : amount?.count };
  const kcal = energy.kcal * (times[energy.per] ?? 1);
  const { per100g } = food;
  const gramsByTable = per100g.kcal > 0 ? (100 * kcal) / per100g.kcal : ourGrams;
  const figures = { ...scaled(per100g, gramsByTable / 100), kcal };
  const least = Math.max(
    figures.proteinG + figures.carbsG + figures.fatG,
    kcal / MOST_KCAL_PER_GRAM,
  );

  // What is in a cup is richer or leaner, where a bar or a plateful is bigger or smaller.
  const isByVolume = entry.group === 'drink' || UNITS.get(amount?.unit)?.ml;
  const isResized =
    !isByVolume && Math.abs(Math.log(gramsByTable / ourGrams)) <= Math.log(MOST_TIMES_OUR_WEIGHT);
  const isFixed = isWeighed || energy.per === '100g';
  const grams = isFixed ? ourGrams : Math.max(least, isResized ? gramsByTable : ourGrams);
  if (!isLoggable(grams) || !(kcal <= MOST_KCAL_PER_GRAM * grams)) return undefined;
  const fitted = scaled(figures, Math.min(1, grams / least));
  return { grams: tenths(grams), ...rounded({ ...fitted, kcal }) };
}
