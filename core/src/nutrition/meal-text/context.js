// Settles what neighbouring words do to a food, before amounts are paired with foods.
import { FILLED_DISHES } from '../lexicon/food-words.js';
import { termSet } from '../words.js';
import { isStated } from './amounts.js';
import { isDishWord } from './food-match.js';

/** A match that fits worse than this is offered only as a guess. */
export const DOUBTFUL_MISFIT = 0.85;

const WITHIN_A_NEGATION = termSet('a an the any of have eat get want take add added extra my');
const NOT_EATEN_BEFORE = termSet('place shop spot truck stall night break');
const BEFORE_A_PRONOUN = termSet('the that this which');
const NEVER_A_FILLING = termSet('toast bread rice chip fry fries');

const asChatter = (part) => ({ ...part, type: 'chatter' });
const isOneOf = (part, words) => part?.terms.every((term) => words.has(term));
const isModifier = (part) => part?.type === 'descriptor' || part?.type === 'variant';

/** "Fried tofu steak" starts at "fried", and is a guess if the match took no account of that word. */
function withModifiers(parts) {
  const merged = [];
  for (const part of parts) {
    let food = part;
    while (food.type === 'food' && isModifier(merged.at(-1))) {
      const { type, start } = merged.pop();
      food = { ...food, start, isDoubtful: food.isDoubtful || type === 'variant' };
    }
    merged.push(food);
  }
  return merged;
}

const couldFlavour = (part) =>
  part?.type === 'food' &&
  !part.isPlural &&
  !part.entry.own &&
  !isDishWord(part.terms.at(-1)) &&
  !isOneOf(part, NEVER_A_FILLING);

/** How many of the parts before a dish only say what is in it: 3 for "leek and potato" soup. */
function fillingLength(before, dish) {
  const noun = dish.terms.at(-1);
  if (dish.type !== 'food' || !isDishWord(noun)) return 0;
  const isFilling = (part) => couldFlavour(part) && part.entry.kind === 'ingredient';
  if (dish.terms.length === 1) return couldFlavour(before.at(-1)) ? 1 : 0;
  if (!FILLED_DISHES.has(noun) || !dish.opensWithFilling) return 0;
  if (isFilling(before.at(-1))) return 1;
  const isWeighed = Boolean(before.findLast(({ type }) => type === 'amount')?.amount.unit);
  const isPair = before.at(-1)?.terms[0] === 'and' && isFilling(before.at(-2));
  return isPair && !(isWeighed && noun === 'salad') ? 2 : 0;
}

function withFillings(parts, table) {
  const merged = [];
  for (const part of parts) {
    let dish = {
      ...part,
      opensWithFilling: table.byPhrase.get(part.terms[0])?.kind === 'ingredient',
    };
    for (let length; (length = fillingLength(merged, dish)) > 0;) {
      const filling = merged.splice(-length);
      const terms = [...filling, dish].flatMap((each) => each.terms);
      const isDoubtful = dish.isDoubtful || dish.entry.kind === 'dish';
      dish = { ...dish, terms, start: filling[0].start, opensWithFilling: true, isDoubtful };
    }
    merged.push(dish);
  }
  return merged;
}

/** "No ketchup or mayo", "skipped the granola". */
function withoutNegated(parts) {
  let isNegating = false;
  let wasNegated = false;
  return parts.map((part) => {
    const isNegated = isNegating && (part.type === 'food' || part.type === 'unknown');
    isNegating =
      part.type === 'negation' ||
      (wasNegated && part.terms[0] === 'or') ||
      (isNegating && isOneOf(part, WITHIN_A_NEGATION));
    wasNegated = isNegated;
    return isNegated ? { ...part, type: 'negated' } : part;
  });
}

function inContext(part, at, parts) {
  const [before, after] = [parts[at - 1], parts[at + 1]];
  if (part.type === 'food') {
    if (isOneOf(after, NOT_EATEN_BEFORE)) return asChatter(part);
    const onlyDescribesTheNext = part.misfit > DOUBTFUL_MISFIT && after?.type === 'food';
    return onlyDescribesTheNext ? { ...part, type: 'unknown' } : part;
  }
  // "The big one", "the lamb one": no count.
  const isPronoun =
    part.terms.join() === 'one' &&
    after?.type !== 'food' &&
    (isModifier(before) || before?.type === 'food' || isOneOf(before, BEFORE_A_PRONOUN));
  const isVerb = part.terms.join() === 'can' && /^(?:you|i|we)$/.test(after?.terms[0]);
  return isStated(part.amount) && (isPronoun || isVerb) ? asChatter(part) : part;
}

export const settled = (parts, table) =>
  withFillings(withoutNegated(withModifiers(parts)).map(inContext), table);
