// Gives each amount to the food before it or the food after it. "Oats 50g milk 200ml" and "50g oats
// 200ml milk" differ only at their ends, so the choice is made for the whole meal at once.
import { foodBefore } from './afterthoughts.js';
import { isCut, isExact, isStated } from './amounts.js';
import { suits, weigh } from './weights.js';

// What it costs for an amount to reach its food across a part of each type.
const FORWARD = { stop: Infinity, joiner: Infinity, negated: Infinity, pause: 2.6, unknown: 0.4 };
const BACKWARD = { stop: 3, joiner: 1.5, pause: 1.2, unknown: 0.6 };
const ENDS_AN_AMOUNT = new Set([')', 'over', 'for', 'at', 'before', 'after', 'alongside']);
const ACROSS_ANY_OTHER = 0.08;
const FURTHEST_BACK = 3;
const LEFT_OVER = { numbered: 6.5, unnumbered: 2.9, beforeUnknown: 1.2, article: 0.7 };
const PER_LOG_OF_A_SERVING = 0.2;
const MOST_UNLIKELY = 0.8;
const WHOLE_DISH_GRAMS = 280;
const FOREIGN_UNIT = 0.3;
const MOST_OF_AN_ADDITION = { grams: 170, servings: 6 };

const isNumbered = (amount) => amount.count !== undefined;
const across = (between, costs) =>
  between.reduce((sum, { type }) => sum + (costs[type] ?? ACROSS_ANY_OTHER), 0);

function unlikeliness(amount, mention) {
  const distance = Math.abs(Math.log(weigh(amount, mention).grams / mention.food.servingGrams));
  return (
    Math.min(MOST_UNLIKELY, PER_LOG_OF_A_SERVING * distance || 0) +
    (suits(amount, mention) ? 0 : FOREIGN_UNIT)
  );
}

function forwardCost(amount, between) {
  const isCutOff = between.some(({ terms }) => ENDS_AN_AMOUNT.has(terms[0]));
  return across(between, FORWARD) + (isCutOff ? 1.5 : 0) + (amount.trails ? 3 : 0);
}

function backwardCost(amount, between, following) {
  // In "toast and 2 blorps" the 2 belongs to a food that was not understood.
  const countsTheUnknown = following?.type === 'unknown' && between.length > 0;
  const weighsTheUnknown = between.some(
    ({ type }, at) =>
      type === 'unknown' &&
      between[at - 1]?.type in BACKWARD &&
      !between.some(({ terms }) => terms[0] === ')'),
  );
  const opensAnAddition = between.at(-1)?.type === 'joiner' && !amount.trails;
  if (amount.leads || opensAnAddition || countsTheUnknown || weighsTheUnknown) return Infinity;
  const usuallyTrails = amount.trails || (isNumbered(amount) && amount.unit);
  return Math.min(FURTHEST_BACK, across(between, BACKWARD)) + (usuallyTrails ? 0.02 : 0.6);
}

/** "Pasta with pesto 300g" is not 300 g of pesto. */
function weighsTheWholeDish(amount, at, parts) {
  const isAddition = parts[at - 1]?.type === 'joiner' && parts[at - 2]?.type === 'food';
  if (!isAddition) return false;
  const { grams } = weigh(amount, parts[at]);
  const host = parts[at - 2];
  if (
    /dish|brew/.test(host.entry.kind) &&
    parts[at - 1].terms[0] !== 'and' &&
    grams >= WHOLE_DISH_GRAMS
  )
    return true;
  return (
    grams >
    Math.max(MOST_OF_AN_ADDITION.grams, MOST_OF_AN_ADDITION.servings * parts[at].food.servingGrams)
  );
}

function leftOverCost(amount, following) {
  if (!isStated(amount) && !amount.size) return LEFT_OVER.article;
  if (following?.type === 'unknown') return LEFT_OVER.beforeUnknown;
  return isNumbered(amount) ? LEFT_OVER.numbered : LEFT_OVER.unnumbered;
}

function choicesFor(at, parts) {
  const { amount } = parts[at];
  const nearest = foodBefore(at, parts);
  const before = weighsTheWholeDish(amount, nearest, parts) ? foodBefore(nearest, parts) : nearest;
  // "Celery stalks", "salmon fillet": a cut named straight after a food is that food's.
  const isItsCut =
    nearest >= 0 &&
    nearest === at - 1 &&
    parts[at].terms.length === 1 &&
    isCut(amount) &&
    !amount.leads;
  if (isItsCut) return [{ to: nearest, cost: 0 }];
  const after = parts.findIndex(({ type }, index) => index > at && type === 'food');

  const reaches = [
    { to: before, cost: backwardCost(amount, parts.slice(nearest + 1, at), parts[at + 1]) },
    { to: after, cost: forwardCost(amount, parts.slice(at + 1, after)) },
  ];
  return [
    ...reaches
      .filter(({ to, cost }) => to >= 0 && cost < Infinity)
      .map(({ to, cost }) => ({ to, cost: cost + unlikeliness(amount, parts[to]) })),
    { cost: leftOverCost(amount, parts[at + 1]) },
  ];
}

/** One food may have two amounts, "a pint of lager 568ml", but seldom two of a kind. */
function sharingCost(first, second) {
  if (!isNumbered(first) || !isNumbered(second)) return 0.4;
  return isExact(first) === isExact(second) ? 2 : 0.9;
}

function cheapestPairs(parts) {
  // Only the last food to be given an amount bears on the next choice: keep one path for each.
  let paths = [{ cost: 0, pairs: [] }];
  parts.forEach(({ type, amount }, at) => {
    if (type !== 'amount') return;
    const byLastFood = new Map();
    for (const { to, cost: own } of choicesFor(at, parts)) {
      for (const path of paths) {
        const last = path.pairs.at(-1);
        const shared = last && last.to === to ? sharingCost(parts[last.at].amount, amount) : 0;
        const cost = path.cost + own + shared;
        const pairs = to === undefined ? path.pairs : [...path.pairs, { at, to }];
        const lastFood = pairs.at(-1)?.to;
        if (!(byLastFood.get(lastFood)?.cost <= cost)) byLastFood.set(lastFood, { cost, pairs });
      }
    }
    paths = [...byLastFood.values()].sort((a, b) => a.cost - b.cost).slice(0, 3);
  });
  return paths[0].pairs;
}

function combined(first, second) {
  const [exact, other] = isExact(second) ? [second, first] : [first, second];
  if (second.adds) return { ...first, count: (first.count ?? 1) + second.count };
  const isShareOfIt = second.count < 1 && !second.unit;
  if (isShareOfIt) return { ...first, count: (first.count ?? 1) * second.count };
  if (isExact(exact))
    return exact.isEach ? { ...exact, count: exact.count * (other.count ?? 1) } : exact;
  const [main, aside] = isNumbered(second) || !isStated(first) ? [second, first] : [first, second];
  return { ...main, size: main.size ?? aside.size, unit: main.unit ?? aside.unit };
}

/** "Two waffles with a tablespoon of jam on each", "three coffees, each with a sugar". */
function forEachOne(part, at, parts) {
  if (part.type !== 'food' || !part.amount) return part;
  const hostAt = foodBefore(at, parts);
  const says = (pattern, some) => pattern.test(some.flatMap(({ terms }) => terms).join(' '));
  const isForEach =
    says(/each with/, parts.slice(hostAt + 1, at)) ||
    says(/^[oi]n each/, parts.slice(at + 1, at + 3));
  const times = isForEach && !isExact(parts[hostAt]?.amount) && parts[hostAt]?.amount?.count;
  return times
    ? { ...part, amount: { ...part.amount, count: (part.amount.count ?? 1) * times } }
    : part;
}

/** The same parts, with an `amount` on each food that has one, and those amounts marked `isUsed`. */
export function paired(parts, text) {
  const result = parts.map((part) => ({ ...part }));
  for (const { at, to } of cheapestPairs(parts)) {
    const { start, end, isPlural } = parts[at];
    const isEach = parts[at + 1]?.terms[0] === 'each';
    const amount = { ...parts[at].amount, isEach, isPlural, start, typed: text.slice(start, end) };
    result[at].isUsed = true;
    result[to].amount = result[to].amount ? combined(result[to].amount, amount) : amount;
    // "Two ounces each of brie and baguette."
    const alsoTheNext = isEach && to > at && parts[to + 2]?.type === 'food';
    if (alsoTheNext) result[to + 2].amount = amount;
  }
  return result.map(forEachOne);
}
