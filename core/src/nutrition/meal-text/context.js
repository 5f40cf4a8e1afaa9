// Settles what neighbouring words do to a food, before amounts are paired with foods.
import { SENSES } from '../lexicon/food-words.js';
import { termSet } from '../words.js';
import { isStated } from './amounts.js';
import { withFillings } from './fillings.js';

/** A match that fits worse than this is offered only as a guess. */
export const DOUBTFUL_MISFIT = 0.85;

const WITHIN_A_NEGATION = termSet('a an the any of have eat get want take add added extra my');
const NOT_EATEN_BEFORE = termSet('place shop spot truck stall night break');
const BEFORE_A_PRONOUN = termSet('the that this which');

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

/** "Chips" beside salsa are tortilla chips, and "beans" on toast are baked. */
function inItsSense(part, at, parts, table) {
  const nearby = parts.slice(Math.max(0, at - 4), at + 4).flatMap(({ terms }) => terms);
  const sense =
    part.type === 'food' &&
    !part.entry.own &&
    SENSES.find(
      ({ said, cues }) => said === part.terms.join(' ') && nearby.some((term) => cues.has(term)),
    );
  return sense ? { ...part, entry: table.byPhrase.get(sense.meant) } : part;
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

export function settled(parts, table) {
  const eaten = withoutNegated(withModifiers(parts)).map(inContext);
  return withFillings(eaten, table).map((part, at, all) => inItsSense(part, at, all, table));
}
