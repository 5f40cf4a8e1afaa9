// An energy that she states, "protein bar 210 kcal", stands in place of the table's.
import { roundToTenth } from '../../units/index.js';
import { isLoggable, rounded, scaled } from '../items.js';
import { isExact } from './amounts.js';
import { totalOf } from './contents.js';

const MAX_KCAL_PER_GRAM = 9;

const canOwn = (part) => /food|unread/.test(part?.type) && !part.energy;

/** Whether an energy speaks of more than these foods: "toast with butter 200 kcal". */
const coversMore = ([{ food, link, whole }, ...others], previous, { kcal, per }) =>
  food &&
  previous?.food &&
  canOwn(previous) &&
  link !== 'line' &&
  (whole
    ? whole === previous.whole
    : link === 'with' || (!per && 2 * totalOf([{ food }, ...others]) < kcal));

/**
 * Moves each energy onto the food or strange name before it, else the one after it ("a 90 calorie
 * bar"). One with neither stays, as a quick-add.
 */
export function withEnergies(parts, text) {
  const result = [];
  parts.forEach((part, at) => {
    const [before, after] = [result.at(-1), parts[at + 1]];
    const isEnergy = part.type === 'energy';
    if (isEnergy && canOwn(after) && !after.link && (part.link || !canOwn(before)))
      return Object.assign(after, { energy: part, link: part.link });
    if (!isEnergy || !canOwn(before) || /and|line/.test(part.link)) return result.push(part);

    const covered = [result.pop()];
    while (coversMore(covered, result.at(-1), part.energy)) covered.unshift(result.pop());
    const [{ start, title, whole = covered[0] }, other] = covered;
    return result.push({
      ...whole,
      title: other ? text.slice(start, before.end) : title,
      energy: part,
    });
  });
  return result;
}

/** The `grams` and figures of a food at her stated energy, or undefined if her weight cannot hold it. */
export function portionAtEnergy({ energy: { energy }, amount, food: { per100g } }, ourGrams) {
  const times = { '100g': ourGrams / 100, each: isExact(amount) ? 1 : amount?.count };
  const kcal = energy.kcal * (times[energy.per] ?? 1);
  const figures = { ...scaled(per100g, kcal / (per100g.kcal || 1)), ...energy.macros };
  const { proteinG, carbsG, fatG } = figures;
  const least = Math.max(proteinG + carbsG + fatG, kcal / MAX_KCAL_PER_GRAM);
  const grams = isExact(amount) || energy.per === '100g' ? ourGrams : Math.max(least, ourGrams);
  if (!isLoggable(grams) || !(kcal <= MAX_KCAL_PER_GRAM * grams)) return undefined;
  const fitted = scaled(figures, Math.min(1, grams / least));
  return { grams: roundToTenth(grams), ...rounded({ ...fitted, kcal }) };
}
