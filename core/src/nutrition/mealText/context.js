// Settles what neighbouring words do to a food, before amounts are paired with foods.
import { saysWhatItIs } from '../fit.js';
import { SENSES } from '../lexicon/foodWords.js';
import { termSet } from '../words.js';
import { withEggsCounted, withKindsRead } from './afterthoughts.js';
import { isStated } from './amounts.js';
import { withFillings } from './fillings.js';
import { isModifying, withModifiers } from './modifiers.js';
import { withOmelettesFilled } from './omelettes.js';

/** A match that fits worse than this is offered only as a guess. */
export const DOUBTFUL_MISFIT = 0.85;

const WITHIN_A_NEGATION = termSet('a an the any of have eat get want take add added extra my');
const NOT_EATEN_BEFORE = termSet(
  'place shop spot truck stall night break board platter time tooth',
);
const ALSO_VERBS = termSet('dip wrap toast roll fry pop mash');
const PACKING_LIQUIDS = termSet('water juice brine');
const BEFORE_A_PRONOUN = termSet('the that this which');

const asChatter = (part) => ({ ...part, type: 'chatter' });
const isOneOf = (part, words) => part?.terms.every((term) => words.has(term));

/** "Chips" beside salsa are tortilla chips, and "beans" on toast are baked. */
function inItsSense(part, at, parts, table) {
  const nearby = parts
    .slice(Math.max(0, at - 5), at + 5)
    .flatMap(({ type, terms }) => (type === 'negated' ? `no-${terms.at(-1)}` : terms));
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
    const isAVerb = before?.terms[0] === 'to' && isOneOf(part, ALSO_VERBS);
    if (isAVerb || isOneOf(after, NOT_EATEN_BEFORE)) return asChatter(part);
    if (before?.terms[0] === 'in' && isOneOf(part, PACKING_LIQUIDS)) return asChatter(part);
    const onlyDescribesItsNeighbour =
      part.misfit > DOUBTFUL_MISFIT &&
      !(saysWhatItIs(part) && after?.type !== 'food') &&
      [before, after].some((other) => other?.misfit <= DOUBTFUL_MISFIT);
    const isHalfABrand =
      (part.isMended || part.misfit > DOUBTFUL_MISFIT) &&
      part.misfit > 0 &&
      [before, after].some((other) => other?.type === 'unknown');
    const isAnOrdinaryWord = part.isMended && part.misfit > DOUBTFUL_MISFIT && !saysWhatItIs(part);
    return onlyDescribesItsNeighbour || isHalfABrand || isAnOrdinaryWord
      ? { ...part, type: 'unknown' }
      : part;
  }
  // "The big one", "the lamb one": no count.
  const isPronoun =
    part.terms.join() === 'one' &&
    after?.type !== 'food' &&
    (isModifying(before) ||
      (after?.terms[0] === 'with' && /pause|joiner/.test(before?.type)) ||
      before?.type === 'food' ||
      isOneOf(before, BEFORE_A_PRONOUN));
  const isVerb = part.terms.join() === 'can' && /^(?:you|i|we)$/.test(after?.terms[0]);
  return isStated(part.amount) && (isPronoun || isVerb) ? asChatter(part) : part;
}

export function settled(parts, catalogues) {
  const table = catalogues.at(-1);
  const said = withoutNegated(withModifiers(parts, catalogues)).map(inContext);
  const eaten = withKindsRead(withEggsCounted(said), table);
  const dishes = withOmelettesFilled(withFillings(eaten, table), table);
  return dishes.map((part, at, all) => inItsSense(part, at, all, table));
}
