// Stage 3: lines the foods up with the amounts, energies and unread words between them.
import { foodCalled, nameCalled, titleOf } from '../catalogue.js';
import { SELLERS, SIGNATURE_DISHES } from '../lexicon/sellers.js';
import { GROUPS } from '../lexicon/dishes.js';
import { SENSES } from '../lexicon/foodWords.js';
import { UNITS } from '../lexicon/units.js';
import { isEnglishWord } from '../spelling.js';
import { hasAny, isCjk } from '../words.js';

// Past the first a match is a guess, and past the second she has not said what the food is.
const MAX_SURE_COST = 0.6;
const MAX_LIKELY_COST = 1.15;
const CUE_DISTANCE = 4;
// Of two links side by side, as in ", with" and ":\n", the later in this list holds.
const LINK_ORDER = ['', 'and', 'comma', 'line', 'with', 'colon', 'stop'];

/** A word of some name is not that food, unless it is foreign and stands alone: "cotija", not "bliss". */
function isAFragment({ cost, tokens: [word, ...others] }, tokens) {
  if (others.length > 0 || word.phrase) return false;
  const beside = [-1, 1].map((step) => tokens[tokens.indexOf(word) + step]?.role);
  const isTelling =
    word.term.length > 4 && !isEnglishWord(word.term) && !/food|unknown/.test(beside);
  return cost > (isTelling ? MAX_LIKELY_COST : MAX_SURE_COST) || /^[a-z]$/.test(word.term);
}

const dishOf = (seller) => nameCalled(SIGNATURE_DISHES.get(seller) ?? seller);

/** With no more than a filling beside it, a seller stands for what it sells: "Nando's and a Coke". */
function signatureDish(tokens, matches) {
  const at = tokens.findIndex(({ role, term }) => role === 'seller' && dishOf(term));
  if (at < 0 || (tokens[at + 1]?.link === 'colon' && matches.length > 0)) return [];
  const end = tokens.slice(at).find(({ link }) => link)?.start ?? Infinity;
  const beside = matches.flatMap((match) => match.tokens).filter(({ start }) => start < end);
  const dish = dishOf(tokens[at].term);
  const fillings = GROUPS[/cafe|shake|sweet/.test(dish.food().group) ? 'sweetFilling' : 'filling'];
  // A slice from a pizza chain is pizza, whatever its menu calls it.
  const isASlice = tokens.some(({ amount, start }) => amount?.unit === 'slice' && start < end);
  const isOrdered = ({ name, tokens: own }) =>
    isASlice
      ? /pizza|bread|toast|cake/i.test(name.food().name)
      : own[0].start <= tokens[at].start ||
        GROUPS.composite.has(name.food().group) ||
        name.terms.includes(tokens[at].term) ||
        (own[0].start < end && (!fillings.has(name.food().group) || own.at(-1).isPlural));
  const own = [tokens[at], ...beside.filter(({ start }) => start > tokens[at].start)];
  return matches.some(isOrdered) ? [] : [{ name: dish, cost: 1, tokens: own }];
}

/** The food that words mean beside certain others: chips with salsa are tortilla chips. */
function senseOf({ name, tokens: own }, said, tokens) {
  if (name.food().own || SELLERS.has(name.terms[0])) return undefined;
  const at = tokens.indexOf(own[0]);
  const near = tokens.slice(Math.max(0, at - CUE_DISTANCE), at + own.length + CUE_DISTANCE);
  const beside = [tokens[at - (tokens[at - 1]?.term === 'of' ? 2 : 1)], tokens[at + own.length]];
  const cues = [...near.map(({ term }) => term), ...beside.map((token) => token?.amount?.unit)];
  const sense = SENSES.find((each) => each.said === said && hasAny(each.cues, cues));
  return sense && foodCalled(sense.meant);
}

/** A food with no `title` goes by her own words, which run from `nameStart` to `nameEnd`. */
function foodPart(match, tokens) {
  const { name, cost, tokens: own } = match;
  const terms = own.map(({ term }) => term);
  const nouns = own.filter(({ role }) => role === 'food');
  const sense = senseOf(match, terms.join(' '), tokens);
  const food = sense ?? name.food();
  const isAsTyped = own[0].role === 'seller' || (isCjk(terms[0]) && own.length === 1);
  const isAPacket =
    food.id[0] === 'r' && /sweet|snack|cured|alcohol/.test(food.group) && !isEnglishWord(terms[0]);
  return {
    type: 'food',
    food,
    title: isAsTyped ? undefined : (sense?.name ?? titleOf(name)),
    terms,
    nouns: nouns.map(({ term }) => term),
    head: nouns.at(-1)?.term,
    nameTerms: name.terms.filter((_, place) => name.costs[place] > 0),
    nameStart: own[0].start,
    nameEnd: own.at(-1).end,
    end: own.at(-1).end,
    isBrand: (name.written > 0 || isAPacket ? /^[A-Z]/ : /.[A-Z]/).test(food.names[name.written]),
    isPlural: nouns.at(-1)?.isPlural,
    isTalk: own.every(({ isTalk }) => isTalk),
    isGuess: !sense && cost > MAX_SURE_COST,
    isCorrected: own.some(({ isCorrected }) => isCorrected),
  };
}

function otherPart({ role, term, amount, energy, start, end, nextTerm, isPlural, isTalk }) {
  if (role === 'energy') return { type: 'energy', energy };
  if (role === 'unknown' || (role === 'food' && !isTalk)) return { type: 'unread' };
  if (role !== 'amount' && (role !== 'measure' || UNITS.get(term)?.exact)) return undefined;
  const said = amount ?? (UNITS.has(term) ? { unit: term, isPlural } : { size: term });
  return { type: 'amount', amount: { ...said, start, end, nextTerm } };
}

/** The comma of "two cups of sweet, juicy melon" divides nothing. */
function isBetweenAdjectives({ term }, next, parts, { link, lead }) {
  const { amount, link: before } = parts.at(-1) ?? {};
  const leadsUp =
    amount && !link && (before || !parts.at(-2)?.food) && (lead.length > 0 || amount.size);
  return (
    leadsUp &&
    /^(?:,|and)$/.test(term) &&
    /detail|chatter|measure/.test(next?.role) &&
    next.term !== 'i'
  );
}

/**
 * The parts of a meal in order, each of `type` food, amount, energy or unread. A part has the `link`
 * and the `joiner` before it, the unmatched terms that `lead` up to it, and those `after` it.
 */
export function partsOf(tokens, found) {
  const matches = found.filter((match) => !isAFragment(match, tokens));
  matches.push(...signatureDish(tokens, matches));
  const matchOf = new Map(matches.flatMap((match) => match.tokens.map((token) => [token, match])));
  const parts = [];
  let gap = { link: '', joiner: '', lead: [] };
  const closeClause = () => {
    parts.findLast(({ food }) => food)?.after.push(...gap.lead);
    gap.lead = [];
  };

  tokens.forEach((token, at) => {
    const [{ term, link, start, end }, match, last] = [token, matchOf.get(token), parts.at(-1)];
    if (match ? match.tokens[0] !== token : start < last?.nameEnd && !token.amount) {
      if (!match && !link) last.lead.push(term);
      last.innerLink ??= link;
      last.innerJoiner ??= link && term;
      return;
    }
    const part = match ? foodPart(match, tokens) : otherPart(token);
    if (part) {
      // Two strange words are one phrase.
      const goesOn = part.type === 'unread' && last?.type === 'unread' && gap.lead.length < 2;
      if (goesOn && !gap.link) last.end = end;
      else parts.push({ start, end, ...gap, after: [], ...part });
      gap = { link: '', joiner: '', lead: [] };
    } else if (isBetweenAdjectives(token, tokens[at + 1], parts, gap)) return;
    else if (link) {
      const isWeaker = LINK_ORDER.indexOf(link) < LINK_ORDER.indexOf(gap.link);
      if (!isWeaker || (gap.link !== 'stop' && !tokens[at - 1].link))
        Object.assign(gap, { link, joiner: term });
    } else gap.lead.push(term);
    if (link || term[0] === '-') closeClause();
    // "And I had" starts afresh.
    if (term === 'i') gap.link = 'stop';
  });
  closeClause();
  return parts;
}
