// Stage 4: finds the foods. Her words are scored whole against whole names of the table, and are
// read as several foods only where that fits better than the best single name.
import { memoize } from '../../memoize/index.js';
import { OWN_RARITY } from '../items.js';
import { ALIKE, ASSUMED, VARIANTS } from '../lexicon/foodWords.js';
import { emptyMatch, extend, UNSAID } from '../score.js';
import { firstOf, inAny, inBoth } from '../sets.js';
import { isExact } from './amounts.js';
import { couldBeFood } from './tokens.js';

const COSTS = { food: 0.6, inexact: 0.12, herSeller: 0.25, joiningTwo: 0.9 };
// The rarer a kind of word is in talk, the more it costs to leave it out of every food.
const UNMATCHED = { food: 2.1, detail: 0.42, measure: 0.35, chatter: 0.33 };
const UNMATCHED_DETAIL = { variant: 0.9, assumed: 0.15 };
// Names are indexed shortest and commonest first, so the best is among the first that have every word.
const MAX_SCORED = 8;
// A phrase that fits no name better than this will fit none when it is longer.
const MAX_MISMATCH = 1.9;
const MAX_WORDS_IN_A_NAME = 24;

function unmatchedCost({ kind, term }) {
  if (ASSUMED.has(term)) return UNMATCHED_DETAIL.assumed;
  return VARIANTS.has(term) ? UNMATCHED_DETAIL.variant : UNMATCHED[kind];
}

/** What it costs for one name to run on into a mention. Only a detail lies past an amount. */
function joiningCost({ role, link, amount, words }, before) {
  const isBetween = (each) => each?.start < words[0].start && each.end > before?.words.at(-1)?.end;
  const isPastAnAmount = [amount, before?.amount].some(isBetween);
  if (link === 'line' || (isPastAnAmount && words.some(couldBeFood))) return Infinity;
  return link === 'comma' || (role === 'name' && link !== 'with') ? COSTS.joiningTwo : 0;
}

/** A mention's words as score.js takes them. "Decaf" is a food where it ends a name. */
function wordsOf(mention, at, mentions) {
  const last = mention.role === 'name' && mention.words.findLast(({ term }) => term[0] !== '-');
  const said = mention.words.filter(({ kind }) => kind in UNMATCHED);
  return said.map((token, place) => {
    const isFood = token.kind === 'food' || (token === last && token.phrase);
    return {
      token,
      isFood,
      amount: mention.amount,
      terms: [token.term, ...(ALIKE.get(token.term) ?? [])],
      link: (place > 0 ? token : mention).link?.replace(/comma|colon|line|stop/, ',') ?? '',
      unmatched: isFood ? UNMATCHED.food : unmatchedCost(token),
      joining: place > 0 ? 0 : joiningCost(mention, mentions[at - 1]),
    };
  });
}

/** A match with its `cost`, which is how ill it fits, and its `price` against other readings. */
function priced(match, joining, isOfHerSeller) {
  const distance = match.cost - (isOfHerSeller ? UNSAID.seller : 0);
  const cost = distance + (distance > 0.01 ? COSTS.inexact : 0) + joining;
  // Her chain's own dish wins over the table's, even with a word of its name unsaid.
  const isFavoured = isOfHerSeller && cost < 1 && match.places.includes(match.name.head);
  const full = cost + match.name.rarity;
  const price = COSTS.food + match.unmatched + (isFavoured ? full / 5 - COSTS.herSeller : full);
  return { match, cost, price };
}

/** Offers each name that the words from `from` up to some later one may be, unless `isHopeless` there. */
function matchFrom(words, from, { catalogue, ofHerSeller }, { isHopeless, offer }) {
  const matches = memoize((number) => emptyMatch(catalogue.nameAt(number)));
  // Every food word must be in the name, and so must the first and the last word. The names that
  // have the most words as she typed them are kept apart, so that near misses cannot crowd them out.
  let required = catalogue.namesLike(words[from].terms[0]);
  let closest = catalogue.namesWith(words[from].terms[0]);
  let [crossed, joining] = [0];
  // After "150 g of", a comma is likelier part of a name than of a list.
  const isOneFood = isExact(words[from].amount) && words[from].amount.nextTerm === 'of';

  for (let to = from; to < Math.min(words.length, from + MAX_WORDS_IN_A_NAME); to += 1) {
    const { terms, isFood } = words[to];
    const names = inBoth(required, catalogue.namesLike(terms[0]));
    const exact = inBoth(closest, catalogue.namesWith(terms[0]));
    if (to > from) crossed = Math.max(crossed, words[to].joining);
    if (isFood) [required, joining] = [names, isOneFood ? 0 : crossed];
    if (required.size === 0 || crossed === Infinity) return;
    if (exact.size > 0) closest = exact;
    if (joining === undefined || names.size === 0 || isHopeless(to)) continue;

    const lists = [names, exact, inBoth(names, ofHerSeller)];
    const fitting = [...new Set(lists.flatMap((list) => firstOf(list, MAX_SCORED)))].filter(
      (number) => {
        const match = matches(number);
        while (from + match.places.length <= to && match.mismatch <= MAX_MISMATCH)
          extend(match, words[from + match.places.length]);
        return match.mismatch <= MAX_MISMATCH;
      },
    );
    if (fitting.length === 0) return;
    for (const number of fitting)
      offer(to, priced(matches(number), joining, ofHerSeller.has(number)));
  }
}

/** The foods in the cheapest reading, each as its `name`, the `cost` of the match and its `tokens`. */
export function foodMatches({ mentions, sellers }, catalogues) {
  const words = mentions.flatMap(wordsOf);
  const sources = catalogues.map((catalogue) => ({
    catalogue,
    ofHerSeller: inAny(sellers.map(catalogue.namesWith)),
  }));
  // `best[n]` is the last step of the cheapest reading of the first n words.
  const best = [{ total: 0 }];
  words.forEach((word, from) => {
    const { total } = best[from];
    const isHopeless = (to) => best[to + 1]?.total <= total + COSTS.food + OWN_RARITY;
    function offer(to, step) {
      if (!(best[to + 1]?.total <= total + step.price))
        best[to + 1] = { ...step, from, total: total + step.price };
    }
    offer(from, { price: word.unmatched });
    // No name starts in the middle of a long one that fits.
    if (!isHopeless(from + 1))
      for (const source of sources) matchFrom(words, from, source, { isHopeless, offer });
  });

  const foods = [];
  for (let to = words.length; to > 0; to = best[to].from) {
    const { from, match, cost } = best[to];
    const matched = match && words.slice(from, to).filter((_, at) => match.places[at] >= 0);
    if (match) foods.unshift({ name: match.name, cost, tokens: matched.map(({ token }) => token) });
  }
  return foods;
}
