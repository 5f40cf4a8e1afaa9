// Stage 2: finds the foods. Each phrase between two amounts is scored whole against whole names of
// the table, and is read as several foods only where that fits better than the best single name.
import { memoize } from '../../memoize/index.js';
import { OWN_RARITY } from '../items.js';
import { emptyMatch, extend, UNSAID } from '../score.js';
import { firstOf, inAny, inBoth } from '../sets.js';
import { phrasesOf, spansFrom } from './phrases.js';

const COSTS = { food: 0.6, inexact: 0.12, acrossAList: 0.9, herChain: 0.25 };
// Names are indexed shortest and commonest first, so the best is among the first that have every word.
const MAX_SCORED = 8;
// A phrase that fits no name better than this will fit none when it is longer.
const MAX_MISMATCH = 1.9;

/** Offers each name that the words from `from` up to some later one may be, unless `isHopeless` there. */
function matchFrom(words, from, { catalogue, ofNamedChains }, { isHopeless, offer }) {
  const matches = memoize((number) => emptyMatch(catalogue.nameAt(number)));
  // Every food word must be in the name, and so must the first and the last word. The names that
  // have the most words as she typed them are kept apart, so that near misses cannot crowd them out.
  let required = catalogue.namesLike(words[from].terms[0]);
  let closest = catalogue.namesWith(words[from].terms[0]);
  let passedOver = 0;

  for (const { to, canEnd, acrossAList } of spansFrom(words, from)) {
    const word = words[to];
    const names = inBoth(required, catalogue.namesLike(word.terms[0]));
    const exact = inBoth(closest, catalogue.namesWith(word.terms[0]));
    if (word.isFood) required = names;
    if (names.size > 0) closest = exact.size > 0 ? exact : names;
    else passedOver += word.unmatched;
    if (required.size === 0 || passedOver > MAX_MISMATCH) return;
    if (!canEnd || names.size === 0 || isHopeless(to)) continue;

    let mismatch = Infinity;
    const lists = [names, exact, inBoth(names, ofNamedChains)];
    for (const number of new Set(lists.flatMap((list) => firstOf(list, MAX_SCORED)))) {
      const match = matches(number);
      while (from + match.places.length <= to && match.mismatch <= MAX_MISMATCH)
        extend(match, words[from + match.places.length]);
      mismatch = Math.min(mismatch, match.mismatch);
      if (match.mismatch > MAX_MISMATCH) continue;

      const isOfNamedChain = ofNamedChains.has(number);
      const distance = match.cost - (isOfNamedChain ? UNSAID.chain : 0);
      const cost =
        distance + (distance > 0.01 ? COSTS.inexact : 0) + (acrossAList ? COSTS.acrossAList : 0);
      // Her chain's own dish wins over the table's, even with a word of its name unsaid.
      const isFavoured = isOfNamedChain && cost < 1 && match.places.includes(match.name.head);
      const price = cost + match.name.rarity;
      offer(
        to,
        { match, cost },
        COSTS.food + match.unmatched + (isFavoured ? price / 5 - COSTS.herChain : price),
      );
    }
    if (mismatch > MAX_MISMATCH) return;
  }
}

/** The cheapest way to read a phrase as foods, with the other words left unmatched. */
function foodsIn(words, sources) {
  // `best[n]` is the last step of the cheapest reading of the first n words.
  const best = [{ total: 0 }];
  words.forEach((word, from) => {
    const { total } = best[from];
    const isHopeless = (to) => best[to + 1]?.total <= total + COSTS.food + OWN_RARITY;
    function offer(to, step, cost) {
      if (!(best[to + 1]?.total <= total + cost))
        best[to + 1] = { ...step, from, total: total + cost };
    }
    offer(from, {}, word.unmatched);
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

/** The foods that the tokens name, each as its `name`, the `cost` of the match and its `tokens`. */
export function foodMatches(tokens, catalogues) {
  const chains = tokens.filter(({ role }) => role === 'chain').map(({ term }) => term);
  const sources = catalogues.map((catalogue) => ({
    catalogue,
    ofNamedChains: inAny(chains.map(catalogue.namesWith)),
  }));
  return phrasesOf(tokens)
    .filter((words) => words.some(({ isFood }) => isFood))
    .flatMap((words) => foodsIn(words, sources));
}
