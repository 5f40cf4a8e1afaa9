// Stage 4: finds the foods. Each phrase between two amounts is scored whole against whole names of
// the table, and is read as several foods only where that fits better than the best single name.
import { memoize } from '../../memoize/index.js';
import { OWN_RARITY } from '../items.js';
import { ALIKE, ASSUMED, VARIANTS } from '../lexicon/foodWords.js';
import { emptyMatch, extend, UNSAID } from '../score.js';
import { firstOf, inAny, inBoth } from '../sets.js';
import { isExact } from './amounts.js';

const COSTS = { food: 0.6, inexact: 0.12, acrossAList: 0.9, acrossAGap: 0.7, herSeller: 0.25 };
// The rarer a kind of word is in talk, the more it costs to leave it out of every food.
const UNMATCHED = { food: 2.1, detail: 0.42, measure: 0.35, chatter: 0.33 };
const UNMATCHED_WORD = { variant: 0.9, assumed: 0.15 };
// Names are indexed shortest and commonest first, so the best is among the first that have every word.
const MAX_SCORED = 8;
// A phrase that fits no name better than this will fit none when it is longer.
const MAX_MISMATCH = 1.9;
const MAX_WORDS_IN_A_NAME = 24;

function unmatchedCost({ kind, term }, isFood) {
  if (isFood) return UNMATCHED.food;
  if (ASSUMED.has(term)) return UNMATCHED_WORD.assumed;
  return VARIANTS.has(term) ? UNMATCHED_WORD.variant : UNMATCHED[kind];
}

/** "Greens" and "a decaf" are foods, though "green" and "decaf" describe one. */
const standsForAFood = ({ phrase, isPlural, term }, { role, words }) =>
  phrase?.words[0] === term &&
  (isPlural || (role === 'name' && words.findLast(({ term }) => term[0] !== '-')?.term === term));

const asInAName = (link = '') => link.replace(/comma|colon|line|stop/, ',');

/** The phrases between full stops and new lines, as the words that score.js takes. */
function phrasesOf(mentions) {
  const phrases = [[]];
  let clause = {};
  mentions.forEach((mention, at) => {
    const { role, amount, words, talk } = mention;
    if (/line|stop/.test(mention.link)) phrases.push([]);
    const followsAnAmount = [amount, mentions[at - 1]?.amount].some(
      (each) => each?.start < words[0]?.start && each.end > mentions[at - 1]?.words.at(-1)?.end,
    );
    const isNew = role === 'name' && (mention.link !== 'with' || talk.length > 1);
    for (const [place, token] of words.filter(({ kind }) => kind in UNMATCHED).entries()) {
      const isFood = token.kind === 'food' || standsForAFood(token, mention);
      const link = asInAName((place > 0 ? token : mention).link);
      if (link || (isNew && place === 0)) clause = {};
      clause.hasFood ||= isFood;
      phrases.at(-1).push({
        ...{ token, link, clause, isFood, mention },
        ...(place === 0 && {
          followsAnAmount,
          apart: link === ',' || (isNew && link) ? COSTS.acrossAList : isNew && COSTS.acrossAGap,
        }),
        terms: [token.term, ...(ALIKE.get(token.term) ?? [])],
        unmatched: unmatchedCost(token, isFood),
      });
    }
  });
  return phrases.filter((words) => words.some(({ isFood }) => isFood));
}

/** Offers each name that the words from `from` up to some later one may be, unless `isHopeless` there. */
function matchFrom(words, from, { catalogue, ofHerSeller }, { isHopeless, offer }) {
  const first = words[from];
  // After "150 g of", a comma is likelier part of a name than of a list.
  const { amount } = first.mention;
  const isOneFood = isExact(amount) && amount.nextTerm === 'of';
  const matches = memoize((number) => emptyMatch(catalogue.nameAt(number)));
  // Every food word must be in the name, and so must the first and the last word. The names that
  // have the most words as she typed them are kept apart, so that near misses cannot crowd them out.
  let required = catalogue.namesLike(first.terms[0]);
  let closest = catalogue.namesWith(first.terms[0]);
  let [passedOver, crossed, joining, lastFood, hasAmount] = [0, 0, 0];

  for (let to = from; to < Math.min(words.length, from + MAX_WORDS_IN_A_NAME); to += 1) {
    const { token, terms, mention, clause, isFood, unmatched } = words[to];
    const { link, followsAnAmount, apart = 0 } = to > from && words[to];
    // Only a describing word reaches across an amount ("pasta 80 g dry"), and none leaves a food
    // of its own clause for that of another ("eggs scrambled, toast").
    hasAmount ||= followsAnAmount;
    if (hasAmount && !(lastFood && token.kind === 'detail' && mention.role === 'part')) return;
    if (clause !== first.clause && !lastFood && first.clause.hasFood) return;
    crossed = Math.max(crossed, apart);
    if (isFood && !isOneFood) joining = crossed;

    const names = inBoth(required, catalogue.namesLike(terms[0]));
    const exact = inBoth(closest, catalogue.namesWith(terms[0]));
    if (isFood) [required, lastFood] = [names, words[to]];
    if (names.size > 0) closest = exact.size > 0 ? exact : names;
    else passedOver += unmatched;
    if (required.size === 0 || passedOver > MAX_MISMATCH) return;
    const leadsOn = !isFood && words[to + 1]?.isFood && !words[to + 1].link && !isOneFood;
    const canEnd = lastFood && (lastFood.clause === clause || !clause.hasFood) && !leadsOn;
    if (!canEnd || names.size === 0 || isHopeless(to)) continue;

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

/** The cheapest way to read a phrase as foods, with the other words left unmatched. */
function foodsIn(words, sources) {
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
    if (!isHopeless(from + 1) || !isHopeless(from + 2))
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

/** The foods that she names, each as its `name`, the `cost` of the match and its `tokens`. */
export function foodMatches({ mentions, sellers }, catalogues) {
  const sources = catalogues.map((catalogue) => ({
    catalogue,
    ofHerSeller: inAny(sellers.map(catalogue.namesWith)),
  }));
  return phrasesOf(mentions).flatMap((words) => foodsIn(words, sources));
}
