// Finds foods that are named but already counted in another, once amounts are known.
import { BUILT_FROM, COMES_WITH } from '../lexicon/dishes.js';
import { isStated } from './amounts.js';

const ASIDE = /the (?:kind|one) with$/;
const CORRECTION = /\bno (?:, )?wait\b|\bwait (?:, )?no\b|\bi meant?\b|\bmake that\b/;
const OUTING = /\b(?:out|went|go|going) for$/;
const OPENS_A_LIST = /^(?:[:(=–—-]|made|using|of)/;

const links = (rules, dish, part) =>
  rules.some(
    ({ dishes, parts }) =>
      [...dish.terms, ...dish.entry.names[0]].some((term) => dishes.has(term)) &&
      parts.has(part.terms.at(-1)),
  );

/** "Fish and chips: 1 cod, 250 g chips", "poke bowl 90g salmon 150g rice". */
function isHeading(food, following) {
  const [first, ...rest] = following;
  if (!first) return false;
  if (!isStated(first.amount))
    return first.lead === 'and' && /^[:–—-]/.test(rest[0]?.lead) && isHeading(first, rest);
  if (/\b(?:and|plus|side)\b|[+)]/.test(first.lead)) return false;
  if (following.some((part) => isStated(part.amount) && links(BUILT_FROM, food, part))) return true;
  const isBlended = food.terms.at(-1) === 'smoothy' && first.lead.startsWith('with');
  return (OPENS_A_LIST.test(first.lead) || isBlended) && isStated(rest[0]?.amount);
}

/** "A cupcake with icing", "potato salad, the kind with egg and mayo". */
function isPartOf(host, food, before) {
  const belongs = links(COMES_WITH, host, food);
  if (before.isPart && /^(?:,|\+|and|, and|)$/.test(food.lead)) return before.isAside || belongs;
  const isAdded =
    /^(?:, )?(?:made )?(?:with|on|in)\b/.test(food.lead) ||
    (!food.lead && host.terms.includes('on'));
  return ASIDE.test(food.lead) || (isAdded && belongs);
}

/** "We made pancakes and I had three pancakes", "we went out for sushi and I had six nigiri". */
function isSaidAgain(food, others) {
  const isTheSame = (other) =>
    other.entry === food.entry ||
    (other.start > food.start &&
      /\bwe\b/.test(food.lead) &&
      food.terms.every((term) => other.terms.includes(term)));
  const setsTheScene =
    OUTING.test(food.lead) &&
    others.some((other) => other.start > food.start && other.entry.kind === food.entry.kind);
  return (
    setsTheScene ||
    others.some(
      (other) =>
        other !== food && (isStated(other.amount) || other.start < food.start) && isTheSame(other),
    )
  );
}

/** Each food with `lead`, the terms between it and the food before, and whether it `isPart` of one. */
function foodsWithLeads(parts) {
  const foods = [];
  let between = [];
  for (const part of parts) {
    if (part.type === 'food') {
      const food = { ...part, lead: between.join(' ') };
      const before = foods.at(-1);
      const host = foods.findLast(({ isPart }) => !isPart);
      const isPart = Boolean(before) && isPartOf(host, food, before);
      foods.push({ ...food, isPart, isAside: isPart && (before.isAside || ASIDE.test(food.lead)) });
    }
    between = part.type === 'food' ? [] : [...between, ...part.terms];
  }
  return foods;
}

/** "A latte, no wait, a cappuccino", but not "two eggs, no wait, three, and toast". */
const isTakenBack = (food, next) => CORRECTION.test(next?.lead) && !(food.amount?.start > food.end);

/** The foods to log. */
export const countedOnce = (parts) =>
  foodsWithLeads(parts).filter((food, at, foods) => {
    if (isTakenBack(food, foods[at + 1])) return false;
    // "1 sandwich (2 slices of bread, 30 g of cheese)" counts the heading.
    if (isStated(food.amount))
      return (
        Boolean(food.amount.unit) ||
        !/^[:(]/.test(foods[at + 1]?.lead) ||
        !isHeading(food, foods.slice(at + 1))
      );
    return !(food.isPart || isHeading(food, foods.slice(at + 1)) || isSaidAgain(food, foods));
  });
