// Gives each amount to the food before it or the food after it. "Oats 50g milk 200ml" and "50g oats
// 200ml milk" differ only at their ends, so the choice is made for the whole meal at once.
import { isPureFat } from '../items.js';
import { termSet } from '../words.js';
import { foodBefore } from './afterthoughts.js';
import { isCut, isExact, isNumbered, isStated } from './amounts.js';
import { suits, weigh } from './weights.js';

// What it costs for an amount to reach its food across a part of each type.
const FORWARD = {
  stop: Infinity,
  joiner: Infinity,
  negated: Infinity,
  pause: 2.6,
  unknown: 0.4,
  descriptor: 0.5,
};
const BACKWARD = { stop: 3, joiner: 1.5, pause: 1.2, unknown: 0.6, mark: 0.25 };
const ENDS_AN_AMOUNT = new Set([')', 'over', 'for', 'at', 'before', 'after', 'alongside']);
const SPREADS = termSet('butter pb avocado jam honey nutella marmite vegemite hummus cinnamon');
const ACROSS_ANY_OTHER = 0.08;
const FURTHEST_BACK = 3;
const LEFT_OVER = { numbered: 6.5, unnumbered: 2.9, beforeUnknown: 1.2, article: 0.7 };
const SHARED = { unnumbered: 0.4, countAndWeight: 0.9, twoCounts: 2 };
const PER_LOG_OF_A_SERVING = 0.2;
const MOST_UNLIKELY = 0.8;
const PLATEFUL_GRAMS = { least: 170, surely: 280 };
const FOREIGN_UNIT = 0.3;
const MOST_SERVINGS_ADDED = 6;
const MOST_SERVINGS_IN_A_CUP = 2.4;
const MOST_FAT_ADDED_GRAMS = 50;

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
      /stop|pause|joiner/.test(between[at - 1]?.type) &&
      !between.some(({ terms }) => terms[0] === ')'),
  );
  const opensAnAddition = between.at(-1)?.type === 'joiner' && !amount.trails;
  if (amount.leads || opensAnAddition || countsTheUnknown || weighsTheUnknown) return Infinity;
  const usuallyTrails = amount.trails || (isNumbered(amount) && amount.unit);
  return Math.min(FURTHEST_BACK, across(between, BACKWARD)) + (usuallyTrails ? 0.02 : 0.6);
}

/** The food before an amount, or the dish that it came with: "pasta with pesto 300g". */
function weighedBefore(at, parts) {
  const { amount } = parts[at];
  const nearest = foodBefore(at, parts);
  const host = foodBefore(nearest, parts);
  const link = parts
    .slice(host + 1, nearest)
    .filter(({ type }) => !/chatter|descriptor|variant/.test(type));
  const isAddedToIt = link[0]?.type === 'joiner' && !link.some((part) => isNumbered(part.amount));
  if (host < 0 || !isAddedToIt) return nearest;

  const { food, entry } = parts[nearest];
  const { grams } = weigh(amount, parts[nearest]);
  if (isPureFat(food) && grams > MOST_FAT_ADDED_GRAMS && link[0].terms[0] !== 'and') return host;
  if (isNumbered(parts[host - 1]?.amount)) return nearest;

  const isTooMuch =
    grams > PLATEFUL_GRAMS.least &&
    ((entry.kind === 'topping' && amount.unit !== 'ml') ||
      grams > MOST_SERVINGS_ADDED * food.servingGrams);
  const isSetOff = parts[nearest + 1].type === 'pause';
  const isAPlateful =
    /dish|brew/.test(parts[host].entry.kind) &&
    link[0].terms[0] !== 'and' &&
    Boolean(amount.unit) &&
    weigh(amount, parts[host]).grams >= (isSetOff ? PLATEFUL_GRAMS.least : PLATEFUL_GRAMS.surely);
  // "Beans with bacon - 1/2 cup."
  const isMoreLikeTheHost =
    link[0].terms[0] === 'with' &&
    /pause|mark/.test(parts[nearest + 1].type) &&
    amount.unit === 'cup' &&
    grams > MOST_SERVINGS_IN_A_CUP * food.servingGrams;
  return isTooMuch || isAPlateful || isMoreLikeTheHost ? host : nearest;
}

function leftOverCost(amount, following) {
  if (!isStated(amount) && !amount.size) return LEFT_OVER.article;
  if (following?.type === 'unknown') return LEFT_OVER.beforeUnknown;
  return isNumbered(amount) ? LEFT_OVER.numbered : LEFT_OVER.unnumbered;
}

function choicesFor(at, parts) {
  const { amount } = parts[at];
  const nearest = foodBefore(at, parts);
  const before = weighedBefore(at, parts);
  // "Celery stalks", "salmon fillet": a cut named straight after a food is that food's.
  const isItsCut =
    nearest >= 0 &&
    nearest === at - 1 &&
    parts[at].terms.length === 1 &&
    (isCut(amount) ||
      (amount.size === 'thin' && parts[at].isPlural) ||
      (amount.unit === 'cup' && parts[at + 1]?.type === 'amount')) &&
    !amount.leads;
  if (isItsCut) return [{ to: nearest, cost: 0 }];
  const after = parts.findIndex(({ type }, index) => index > at && type === 'food');
  // "Two slices of peanut butter toast."
  const isOnToast =
    after >= 0 &&
    parts[after + 1]?.terms.join() === 'toast' &&
    SPREADS.has(parts[after].terms.at(-1)) &&
    /slice|piece/.test(amount.unit ?? 'piece');

  const reaches = [
    { to: before, cost: backwardCost(amount, parts.slice(nearest + 1, at), parts[at + 1]) },
    { to: isOnToast ? after + 1 : after, cost: forwardCost(amount, parts.slice(at + 1, after)) },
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
  if (!isNumbered(first) || !isNumbered(second)) return SHARED.unnumbered;
  if (isExact(first) !== isExact(second)) return SHARED.countAndWeight;
  // Two weights contradict each other, and she should be shown the one left over.
  return first.unit && second.unit ? Infinity : SHARED.twoCounts;
}

/** Pairs of places in `parts`: an amount `at`, and the food it goes `to`. */
export function cheapestPairs(parts) {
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
