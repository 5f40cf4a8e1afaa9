// Cuts a meal's tokens into foods, amounts and the words between. Every way of cutting has a cost,
// and the cheapest wins: so "mac and cheese" is one food and "toast and cheese" two.
import { NEGATIONS, TURNS } from '../lexicon/chatter.js';
import { DESCRIPTORS, JOINERS, VARIANTS } from '../lexicon/food-words.js';
import { isWord } from '../words.js';
import { readAmount } from './amounts.js';
import { matchFood } from './food-match.js';
import { isGrammar } from './tokens.js';

const COSTS = { food: 1, amount: 0.6, descriptor: 0.55, variant: 0.95, unknown: 3 };
const OTHER_COST = 0.05;
const LONGEST_NAME = 8;
const ENERGY = /^(?:k?cal|calory|kj)$/;

function typeOf(term) {
  if (/^[\n;+|•]$/.test(term)) return 'stop';
  if (/^[,./!?]$/.test(term) || TURNS.has(term)) return 'pause';
  if (/^\p{So}/u.test(term)) return 'unknown';
  if (!isWord(term)) return 'mark';
  if (JOINERS.has(term)) return 'joiner';
  if (NEGATIONS.has(term)) return 'negation';
  if (DESCRIPTORS.has(term) || term.endsWith('%')) return 'descriptor';
  if (VARIANTS.has(term)) return 'variant';
  return isGrammar(term) && !/^\d/.test(term) ? 'chatter' : 'unknown';
}

function partsFrom(at, tokens, terms, catalogues) {
  const amount = readAmount(terms, at);
  if (amount && ENERGY.test(terms[amount.next]))
    return [{ type: 'unknown', next: amount.next + 1 }];
  const parts = [
    amount
      ? { type: 'amount', amount, next: amount.next }
      : { type: typeOf(terms[at]), next: at + 1 },
  ];
  const furthest = Math.min(terms.length, at + LONGEST_NAME);
  for (let last = at; last < furthest && (isWord(terms[last]) || terms[last] === ','); last += 1) {
    const match = matchFood(tokens.slice(at, last + 1), catalogues);
    if (match) parts.push({ type: 'food', ...match, next: last + 1 });
  }
  // A name made only of small words, such as "flat white", would otherwise be cheaper passed over.
  const opensAName = parts.some(({ misfit, next }) => misfit <= 0 && next > at + 1);
  return opensAName && !amount && parts[0].type !== 'unknown' ? parts.slice(1) : parts;
}

/** Each part has a `type`, its `terms`, and its `start` and `end` in the text. */
export function partsOf(tokens, catalogues) {
  const terms = tokens.map(({ term }) => term);
  const cheapest = [];
  cheapest[tokens.length] = { cost: 0 };
  for (let at = tokens.length - 1; at >= 0; at -= 1) {
    for (const part of partsFrom(at, tokens, terms, catalogues)) {
      const cost = (COSTS[part.type] ?? OTHER_COST) + (part.misfit ?? 0) + cheapest[part.next].cost;
      if (!(cheapest[at]?.cost < cost)) cheapest[at] = { part, cost };
    }
  }

  const parts = [];
  for (let at = 0; at < tokens.length; at = cheapest[at].part.next) {
    const { next, ...part } = cheapest[at].part;
    const { end, isPlural, typed: lastWord } = tokens[next - 1];
    const { start, isMended } = tokens[at];
    parts.push({ ...part, terms: terms.slice(at, next), start, end, lastWord, isPlural, isMended });
  }
  return parts;
}
