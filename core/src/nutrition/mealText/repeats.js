// Finds foods that are named but already counted in another, once amounts are known.
import { ASSEMBLED, BUILT_FROM, COMES_WITH, MAIN_FILLINGS, WRAPPERS } from '../lexicon/dishes.js';
import { AISLE_WORDS, FOOD_GROUPS } from '../lexicon/foodWords.js';
import { isStated } from './amounts.js';

const ASIDE = /the (?:kind|one) with$/;
const CORRECTION = /\bno (?:, )?wait\b|\bwait (?:, )?no\b|\bi meant?\b|\bmake that\b/;
const NOT_HERS =
  /\b(?:wanted|craving|fancied|(?:he|she|they|\w*friend|husband|partner|sister|kid) (?:had|ate))(?: the| some)?$/;
const HERS_INSTEAD = /\b(?:i|but)(?: just| only)? (?:had|got|ate|ordered|went for)(?: the| some)?$/;
const IN_TALK = /\b(?:had|ate|made|was|some)\b/;
const OUTING = /\b(?:out|went|go|going) for$/;
const ANOTHER_ITEM = /\b(?:and|plus|side)\b|[+)]/;
const OPENS_A_LIST = /^(?:[:(=–—-]|made|using|of)/;

// The first two digits of a survey code are its food group.
const groupOf = ({ id }) => id?.slice(0, 3);

const links = (rules, dish, part) =>
  rules.some(
    ({ dishes, parts }) =>
      [...dish.terms, ...dish.entry.names[0]].some((term) => dishes.has(term)) &&
      parts.has(part.terms.at(-1)),
  );

/** "Poke bowl 90g salmon 150g rice", but not "latte, 30 g cornflakes, 200 ml milk". */
function isSpeltOut(food, following) {
  const { lead } = following[0];
  const mayComeLater =
    OPENS_A_LIST.test(lead) || (/^(?:with|$)/.test(lead) && ASSEMBLED.has(food.terms.at(-1)));
  const isToldOf = food.terms.at(-1) === 'sandwich' && IN_TALK.test(food.lead);
  const isNextOnAList = /^[,;/\n]/.test(lead) && food.terms.length > 1 && !isToldOf;
  return (
    !isNextOnAList &&
    !ANOTHER_ITEM.test(lead) &&
    following
      .filter((part, at) => at === 0 || mayComeLater || (isToldOf && part.lead.startsWith('on')))
      .some((part) => isStated(part.amount) && links(BUILT_FROM, food, part))
  );
}

/** "A turkey sandwich on two slices of rye" does not spell out what is in it. */
const isOnlyItsBread = (food, later) =>
  food.isPart &&
  WRAPPERS.has(food.terms.at(-1)) &&
  /\b(?:on|in)\b/.test(food.lead) &&
  !(
    isStated(later[0]?.amount) &&
    later[0].entry.kind === 'ingredient' &&
    !/\band$/.test(later[0].lead)
  );

/** "Fish and chips: 1 cod, 250 g chips", "1 sandwich (2 slices of bread, 30 g of cheese)". */
function isHeading(food, following) {
  const [first, ...rest] = following;
  if (!first || isOnlyItsBread(first, rest)) return false;
  if (food.amount?.unit === 'bowl' && first.lead.startsWith(':')) return isStated(first.amount);
  if (isStated(food.amount))
    return !food.amount.unit && /^[:(]/.test(first.lead) && isSpeltOut(food, following);
  if (first.lead === 'and')
    return !isStated(first.amount) && /^[:–—-]/.test(rest[0]?.lead) && isHeading(first, rest);
  if (/^:[^,;\n]*$/.test(first.lead) || isSpeltOut(food, following)) return true;

  const isPutTogether =
    ASSEMBLED.has(food.terms.at(-1)) &&
    (first.lead.startsWith('with') || /\bmade\b/.test(food.lead));
  const listsItsParts =
    isStated(first.amount) && isStated(rest[0]?.amount) && !ANOTHER_ITEM.test(first.lead);
  return listsItsParts && (isPutTogether || OPENS_A_LIST.test(first.lead));
}

/** "A cupcake with icing", "potato salad, the kind with egg and mayo". */
function isPartOf(host, food, before) {
  const belongs = links(COMES_WITH, host, food);
  if (before.isPart && /^(?:,|\+|and|, and|)$/.test(food.lead)) return before.isAside || belongs;
  const isAdded =
    /^(?:from (?:\w+ )?)?(?:, )?(?:made |wrapped )?(?:with|on|in)\b/.test(food.lead) ||
    (!food.lead && host.terms.includes('on'));
  // "2 tacos beef" puts the filling last.
  const isItsFilling =
    !food.lead &&
    host.entry.kind === 'dish' &&
    host.terms.length === 1 &&
    MAIN_FILLINGS.has(food.terms.join());
  // "Noodle soup with chicken 400 ml" measures the two together.
  const isMeasuredWithIt = host.entry.kind === 'dish' && host.amount?.start > food.end;
  return (
    ASIDE.test(food.lead) ||
    isItsFilling ||
    (isAdded && (belongs || (isMeasuredWithIt && food.entry.kind === 'ingredient')))
  );
}

/** "Some cheese, two ounces of cheddar", "cheese, Gouda: 40 g". */
function isNarrowedDown({ terms, entry, lead }, next) {
  if (!next?.amount || /\b(?:and|with|plus|then)\b|[+;\n]/.test(next.lead)) return false;
  const noun = terms.join();
  // On a plain list, "cheese, 100 g cottage cheese" is two things.
  const isOnAList = !IN_TALK.test(lead) && !(next.lead === ',' && next.amount.start > next.end + 1);
  if (isOnAList) return false;
  if (FOOD_GROUPS.has(noun)) return groupOf(next.entry) === groupOf(entry);
  const leavesItUnsaid =
    !next.terms.includes(noun) && next.entry.names.some((name) => name.at(-1) === noun);
  return AISLE_WORDS.has(noun) && isStated(next.amount) && leavesItUnsaid;
}

/** "We made pancakes and I had three pancakes", "we went out for sushi and I had six nigiri". */
function isSaidAgain(food, others) {
  const isAnnounced = /\b(?:we|they|there|some)\b/.test(food.lead) && food === others[0];
  // "Cheese n crackers 30g cheddar 5 water crackers."
  const isOnOneLine =
    AISLE_WORDS.has(food.terms.join()) &&
    others.indexOf(food) < 2 &&
    !others.slice(0, 3).some(({ lead }) => /[,;\n]|with/.test(lead));
  const isTheSame = (other) =>
    (other.entry === food.entry &&
      ((isStated(other.amount) && !food.amount) || other.food.name === food.food.name)) ||
    (other.start > food.start &&
      (isAnnounced || (isOnOneLine && other.entry.kind === food.entry.kind)) &&
      other.entry.names.some((name) => name.includes(food.terms.join())));
  const setsTheScene =
    OUTING.test(food.lead) &&
    others.some((other) => other.start > food.start && other.entry.kind === food.entry.kind);
  return (
    setsTheScene ||
    isNarrowedDown(food, others[others.indexOf(food) + 1]) ||
    others.some(
      (other) =>
        other !== food && (isStated(other.amount) || other.start < food.start) && isTheSame(other),
    )
  );
}

/** Each food with its `lead`, the words since the food before, and whether it `isPart` of one. */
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
    if (part.type !== 'amount' && part.type !== 'energy')
      between = part.type === 'food' ? [] : [...between, ...part.terms];
  }
  return foods;
}

/** "A latte, no wait, a mocha", "he had a burger and I had soup", but not "two eggs, no wait, three". */
const isTakenBack = (food, next) =>
  (CORRECTION.test(next?.lead) || (NOT_HERS.test(food.lead) && HERS_INSTEAD.test(next?.lead))) &&
  !(food.amount?.start > food.end);

/** The foods to log. */
export const countedOnce = (parts) =>
  foodsWithLeads(parts).filter((food, at, foods) => {
    if (food.energy) return true;
    if (isTakenBack(food, foods[at + 1]) || isHeading(food, foods.slice(at + 1))) return false;
    if (isOnlyItsBread(food, foods.slice(at + 1))) return false;
    return isStated(food.amount) || !(food.isPart || isSaidAgain(food, foods));
  });
