// Stage 6: makes a café or bubble-tea order with her milk and her sweetness.
import { foodCalled } from '../catalogue.js';
import { MILKS } from '../lexicon/dishes.js';
import { isStated } from './amounts.js';

const SWEETNESS = new Map([
  ['sugarfree', { share: 0, words: 'no sugar' }],
  ['unsweetened', { share: 0, words: 'no sugar' }],
  ['-sugar', { share: 0, words: 'no sugar' }],
  ['-syrup', { share: 0, words: 'no syrup' }],
  ['quartersugar', { share: 0.3, words: 'a little sugar' }],
  ['halfsugar', { share: 0.5, words: 'half sugar' }],
  ['lowsugar', { share: 0.7, words: 'less sugar' }],
]);
// Per 100 g. A drink's protein tells how much of it is milk, and its other carbohydrate is sugar, up
// to the most that a full-sugar tea has: any more is pearls, fruit or chocolate.
const MIN_MILK_PROTEIN = 0.6;
const SUGAR_GRAMS = { min: 1, max: 7 };

const plus = (figures, other, share) =>
  Object.fromEntries(
    Object.entries(figures).map(([key, value]) => [key, Math.max(0, value + share * other[key])]),
  );

const milkCalled = (term) => (MILKS.has(term) ? foodCalled(MILKS.get(term)) : undefined);

/** The milk that the part after a drink asks for: "mocha with soy milk", "latte, oat". */
function milkAskedBy(part) {
  if (part?.type !== 'food' || part.amount || !/^(?:with|comma|colon|)$/.test(part.link))
    return undefined;
  if (part.food.group === 'milk') return part.food;
  return part.terms.length === 1 && !part.isPlural ? milkCalled(part.terms[0]) : undefined;
}

function order(drink, milk) {
  const { per100g } = drink.food;
  const usualMilk = foodCalled('semi-skimmed milk').per100g;
  const milkShare = Math.min(1, per100g.proteinG / usualMilk.proteinG);
  const milkSugar = /soy/i.test(drink.food.name) ? 0 : milkShare * usualMilk.carbsG;
  const sugar = Math.min(SUGAR_GRAMS.max, per100g.carbsG - milkSugar);
  const notes = [...drink.lead, ...drink.after];
  const sweetness =
    sugar >= SUGAR_GRAMS.min && notes.map((term) => SWEETNESS.get(term)).find(Boolean);

  let figures = per100g;
  if (milk) figures = plus(plus(figures, milk.per100g, milkShare), usualMilk, -milkShare);
  if (sweetness)
    figures = plus(figures, foodCalled('sugar').per100g, ((sweetness.share - 1) * sugar) / 100);
  drink.food = { ...drink.food, per100g: figures };
  drink.order = [milk?.name.toLowerCase(), sweetness?.words].filter(Boolean);
  drink.lead = drink.lead.filter((term) => !SWEETNESS.has(term) && !MILKS.has(term));
}

export function withDrinkOrders(parts) {
  const used = new Set();
  parts.forEach((drink, at) => {
    if (drink.food?.group !== 'cafe') return;
    const isMilky = drink.food.per100g.proteinG >= MIN_MILK_PROTEIN;
    const after = parts[at + 1];
    const asked = isMilky && milkAskedBy(after);
    if (asked) {
      used.add(after);
      drink.after.push(...after.lead, ...after.after);
    }
    order(
      drink,
      isMilky ? asked || [...drink.lead, ...drink.after].map(milkCalled).find(Boolean) : undefined,
    );
  });
  return parts.filter((part) => !used.has(part));
}

/** Milk beside tea or black coffee, with no amount of its own, is a splash. */
export const isSplashOfMilk = ({ food, amount }, earlier) =>
  food.group === 'milk' &&
  !isStated(amount) &&
  earlier.findLast((other) => other.food.group !== 'sugar')?.food.group === 'cafe';
