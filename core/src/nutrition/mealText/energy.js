// Stage 8: an energy that she states, "protein bar 210 kcal", stands in place of the table's.
import { roundToTenth } from '../../units/index.js';
import { isLoggable, rounded, scaled } from '../items.js';
import { GROUPS } from '../lexicon/dishes.js';
import { UNITS } from '../lexicon/units.js';
import { isExact, isStated } from './amounts.js';
import { totalOf } from './contents.js';

const MAX_KCAL_PER_GRAM = 9;
const MAX_TIMES_OUR_WEIGHT = 2;

const canOwn = (part) => /food|unread/.test(part?.type) && !part.energy;

/** Where the foods that an energy speaks of begin: "toast with butter 200 kcal" is both of them. */
function firstCovered(parts, { kcal, per }) {
  let first = parts.length - 1;
  for (; parts[first].food && parts[first - 1]?.food && canOwn(parts[first - 1]); first -= 1) {
    const { whole, link, amount } = parts[first];
    const isAPart = whole ? parts[first - 1].whole === whole : link === 'with' && !isStated(amount);
    const isTooLittle =
      !per && link !== 'line' && MAX_TIMES_OUR_WEIGHT * totalOf(parts.slice(first), 'kcal') < kcal;
    if (!isAPart && !isTooLittle) break;
  }
  return first;
}

/**
 * Moves each energy onto the food or strange name before it, else the one after it ("a 90 calorie
 * bar"). One with neither stays, as a quick-add.
 */
export function withEnergies(parts, text) {
  const result = [];
  parts.forEach((part, at) => {
    if (part.type !== 'energy') return result.push(part);
    const [before, after] = [result.at(-1), parts[at + 1]];
    if (canOwn(after) && !after.link && (part.link || !canOwn(before)))
      return Object.assign(after, { energy: part, link: part.link });
    if (!canOwn(before) || /^(?:and|line)$/.test(part.link)) return result.push(part);

    const [dish, ...others] = result.splice(firstCovered(result, part.energy));
    const title = others.length > 0 ? text.slice(dish.start, before.end) : dish.title;
    return result.push({
      ...(dish.whole ?? dish),
      title,
      keepsTypedWords: dish.keepsTypedWords && others.length === 0,
      energy: part,
    });
  });
  return result;
}

/**
 * The `grams` and figures of a food at the energy that she stated, or undefined if no such food
 * could be. A weight that is only ours gives way to it, within reason; hers does not.
 */
export function portionAtEnergy({ energy: { energy }, amount, food }, ourGrams) {
  const isWeighed = isExact(amount);
  const times = { '100g': ourGrams / 100, each: isWeighed ? 1 : amount?.count };
  const kcal = energy.kcal * (times[energy.per] ?? 1);
  const { per100g } = food;
  const gramsByTable = per100g.kcal > 0 ? (100 * kcal) / per100g.kcal : ourGrams;
  const figures = { ...scaled(per100g, gramsByTable / 100), ...energy.macros, kcal };
  const least = Math.max(
    figures.proteinG + figures.carbsG + figures.fatG,
    kcal / MAX_KCAL_PER_GRAM,
  );

  // What is in a cup is richer or leaner, where a bar or a plateful is bigger or smaller.
  const isByVolume = GROUPS.drink.has(food.group) || UNITS.get(amount?.unit)?.ml;
  const isResized =
    !isByVolume && Math.abs(Math.log(gramsByTable / ourGrams)) <= Math.log(MAX_TIMES_OUR_WEIGHT);
  const isFixed = isWeighed || energy.per === '100g';
  const grams = isFixed ? ourGrams : Math.max(least, isResized ? gramsByTable : ourGrams);
  if (!isLoggable(grams) || !(kcal <= MAX_KCAL_PER_GRAM * grams)) return undefined;
  const fitted = scaled(figures, Math.min(1, grams / least));
  return { grams: roundToTenth(grams), ...rounded({ ...fitted, kcal }) };
}
