// Cuts a meal's tokens into foods, amounts and the words between. Every way of cutting has a cost,
// and the cheapest wins: so "mac and cheese" is one food and "toast and cheese" two.
import { isContent } from '../catalogue.js';
import { NEGATIONS, TURNS } from '../lexicon/chatter.js';
import { DESCRIPTORS, JOINERS, LIGHTER_ALIKE, VARIANTS } from '../lexicon/foodWords.js';
import { ENERGY_UNITS } from '../lexicon/units.js';
import { isFoodWord } from '../vocabulary.js';
import { isWord } from '../words.js';
import { readAmount } from './amounts.js';
import { readEnergy } from './energy.js';
import { matchFood } from './foodMatch.js';
import { isGrammar, isModifier } from './tokens.js';

const COSTS = { food: 1, amount: 0.6, descriptor: 0.55, variant: 0.95, unknown: 3 };
const OTHER_COST = 0.05;
const CUT_SHORT_COST = 0.1;
const LIGHTENING_REBATE = -0.5;
const LONGEST_NAME = 8;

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

/** The amount here, then shorter readings that leave a word to the food: "2 Big Macs". */
function amountsFrom(at, terms) {
  const amounts = [];
  let amount = readAmount(terms, at);
  while (amount) {
    amounts.push({
      type: 'amount',
      amount,
      next: amount.next,
      cost: amounts.length * CUT_SHORT_COST,
    });
    amount = readAmount(terms.slice(0, amount.next - 1), at);
  }
  return amounts;
}

function foodsFrom(at, tokens, catalogues) {
  const foods = [];
  const furthest = Math.min(tokens.length, at + LONGEST_NAME);
  for (let next = at + 1; next <= furthest; next += 1) {
    const { term } = tokens[next - 1];
    if (!isWord(term) && term !== ',') break;
    if (isContent(term) && !isFoodWord(catalogues, term)) break;
    const match = matchFood(tokens.slice(at, next), catalogues);
    if (match) foods.push({ type: 'food', ...match, next, cost: match.misfit });
  }
  return foods;
}

function partsFrom(at, tokens, terms, catalogues) {
  const energy = readEnergy(terms, at);
  if (energy) return [{ type: 'energy', ...energy }];

  const amounts = amountsFrom(at, terms).filter(({ next }) => !ENERGY_UNITS.has(terms[next]));
  const foods = foodsFrom(at, tokens, catalogues);
  // A name made of small words, "long black" or "greens", would otherwise be cheaper passed over.
  const opensSuchAName = foods.some(
    ({ misfit, next }) =>
      misfit <= 0 &&
      (next > at + 1 || tokens[at].isPlural) &&
      terms.slice(at, next).every((term) => isGrammar(term) || isModifier(term)),
  );
  if (opensSuchAName && tokens[at].isPlural) return foods;
  if (amounts.length > 0 || opensSuchAName) return [...amounts, ...foods];
  // The lighter version of a food is looked for later, so that word need not be forced into a name.
  const cost = LIGHTER_ALIKE.has(terms[at]) || terms[at] === 'fat' ? LIGHTENING_REBATE : 0;
  return [{ type: typeOf(terms[at]), next: at + 1, cost }, ...foods];
}

/** Each part has a `type`, its `terms`, and its `start` and `end` in the text. */
export function partsOf(tokens, catalogues) {
  const terms = tokens.map(({ term }) => term);
  const cheapest = [];
  cheapest[tokens.length] = { cost: 0 };
  for (let at = tokens.length - 1; at >= 0; at -= 1) {
    for (const part of partsFrom(at, tokens, terms, catalogues)) {
      const cost = (COSTS[part.type] ?? OTHER_COST) + (part.cost ?? 0) + cheapest[part.next].cost;
      if (!(cheapest[at]?.cost < cost)) cheapest[at] = { part, cost };
    }
  }

  const parts = [];
  for (let at = 0; at < tokens.length; at = cheapest[at].part.next) {
    const { next, cost, ...part } = cheapest[at].part;
    const { end, isPlural, typed: lastWord } = tokens[next - 1];
    const { start, isMended } = tokens[at];
    parts.push({ ...part, terms: terms.slice(at, next), start, end, lastWord, isPlural, isMended });
  }
  return parts;
}
