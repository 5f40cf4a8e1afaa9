import { TEXT_LIMITS } from '../input/index.js';
import { cataloguesWith, entriesWithAll, entryNamed, foodOf, isContent } from './catalogue.js';
import { distancesFromNames } from './fit.js';
import { isFoodWord, menderFor } from './vocabulary.js';
import { stemOf, TERM_BY_SYNONYM, termsOf } from './words.js';

const DEFAULT_LIMIT = 25;
const MAX_WORDS = 8;

// One letter matches thousands of foods, and the best of them are among the commonest.
const MOST_RANKED = 400;
const RARITY_WEIGHT = 2;
const COSTS = {
  halfTyped: 0.9,
  saysMore: 0.2,
  byAnotherName: 0.15,
  wordNotInName: 0.6,
  startsOtherwise: 0.1,
};

function completions(catalogues, start) {
  // "Berri" and "cooki" are on their way to words whose stems end in y.
  const withY = start.replace(/i$/, 'y');
  const begins = (word) => word.startsWith(start) || word === withY;
  return [
    ...catalogues.flatMap(({ terms }) => terms.filter(begins)),
    ...[...TERM_BY_SYNONYM.keys()].filter(begins).map((synonym) => TERM_BY_SYNONYM.get(synonym)),
  ].filter(isContent);
}

function costOf(entry, words, lastTerm) {
  const costs = distancesFromNames(entry, words).map((distance, n) => {
    const name = entry.names[n];
    return (
      distance +
      (distance > 0 ? COSTS.saysMore : 0) +
      (n > 0 ? COSTS.byAnotherName : 0) +
      (name.includes(lastTerm) ? 0 : COSTS.halfTyped) +
      (words[0].has(name[0]) ? 0 : COSTS.startsOtherwise) +
      (words.every((word) => name.some((term) => word.has(term))) ? 0 : COSTS.wordNotInName)
    );
  });
  return Math.min(...costs) + RARITY_WEIGHT * entry.rarity;
}

/** The query as lists of words. "Ice c" is "ice" and a word in c, or else the start of one term. */
function readingsOf(query, terms, catalogues) {
  const earlier = terms
    .slice(0, -1)
    .filter(isContent)
    .map((term) => (isFoodWord(catalogues, term) ? [term] : completions(catalogues, term)));
  // As typed too, since "w" is short for "with" but also the start of "walnut".
  const typed = query.split(/[\s-]+/).map(stemOf);
  const endsInAPair = TERM_BY_SYNONYM.has(typed.slice(-2).join(' '));
  const starts = [...new Set([terms.at(-1), !endsInAPair && typed.at(-1)])].filter(Boolean);
  const last = [terms.at(-1), ...starts.flatMap((start) => completions(catalogues, start))];
  const pair = earlier.length > 0 ? completions(catalogues, typed.slice(-2).join(' ')) : [];
  return [
    [...earlier, earlier.length > 0 ? last : last.filter(isContent)],
    [...earlier.slice(0, -1), pair],
  ].map((reading) => reading.map((word) => new Set(word)));
}

const ownFirstThenBest = (a, b) => !a.entry.own - !b.entry.own || a.cost - b.cost;

/** Foods for what she has typed so far, best first, with her own foods ahead of the table's. */
export function searchFoods(text, { ownFoods = [], limit = DEFAULT_LIMIT } = {}) {
  const query = text.slice(0, TEXT_LIMITS.name).trim();
  const catalogues = cataloguesWith(ownFoods);
  const mend = menderFor(catalogues);
  const terms = termsOf(query, (word) => {
    const stem = stemOf(word);
    const isKnown = isFoodWord(catalogues, stem) || completions(catalogues, stem).length > 0;
    return isKnown ? stem : (mend(word) ?? stem);
  }).slice(0, MAX_WORDS);
  if (terms.length === 0) return [];

  const matching = (words) =>
    catalogues.flatMap((catalogue) => {
      const named = entryNamed(catalogue, terms);
      return entriesWithAll(catalogue, words, MOST_RANKED).map((entry) => ({
        entry,
        words,
        cost: entry === named ? -1 : costOf(entry, words, terms.at(-1)),
      }));
    });

  const readings = readingsOf(query, terms, catalogues);
  const [words] = readings;
  let matches = readings.flatMap(matching);
  if (matches.length === 0 && words.length > 1)
    matches = words.flatMap((spared) => matching(words.filter((word) => word !== spared)));

  const best = new Map();
  for (const match of matches.sort(ownFirstThenBest))
    if (best.size < limit && !best.has(match.entry)) best.set(match.entry, match.words);
  return [...best].map(([entry, asked]) => foodOf(entry, asked));
}
