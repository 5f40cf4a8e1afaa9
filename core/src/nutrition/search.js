import { TEXT_LIMITS } from '../input/index.js';
import {
  cataloguesWith,
  entriesWithAll,
  entryNamed,
  foodOf,
  isContent,
  misfit,
} from './catalogue.js';
import { isFoodWord, menderFor } from './vocabulary.js';
import { stemOf, TERM_BY_SYNONYM, termsOf } from './words.js';

const DEFAULT_LIMIT = 25;
const MAX_WORDS = 8;
const HALF_TYPED_COST = 0.3;

function completions(catalogues, start) {
  // "berri" and "cooki" are on their way to words whose stems end in y.
  const begins = (word) => word.startsWith(start) || word === start.replace(/i$/, 'y');
  return [
    ...catalogues.flatMap(({ terms }) => terms.filter(begins)),
    ...[...TERM_BY_SYNONYM].filter(([synonym]) => begins(synonym)).map(([, term]) => term),
  ].filter(isContent);
}

function ranked(catalogue, terms, words) {
  const said = new Set(words.flat());
  const named = entryNamed(catalogue, terms);
  const fullyTyped = catalogue.byTerm.get(words.at(-1)[0]);
  const costOf = (entry) =>
    entry === named
      ? -1
      : misfit(entry, words, said) + (fullyTyped?.has(entry) ? 0 : HALF_TYPED_COST);
  return entriesWithAll(catalogue, words).map((entry) => ({ entry, cost: costOf(entry) }));
}

// The last word as typed, since "w" is short for "with" but also the start of "walnut".
const lastStem = (query) => stemOf(query.trim().split(/\s/).at(-1));

const ownFirstThenBest = (a, b) => !a.entry.own - !b.entry.own || a.cost - b.cost;

/** Foods for what she has typed so far, best first, with her own foods ahead of the table's. */
export function searchFoods(query, { ownFoods = [], limit = DEFAULT_LIMIT } = {}) {
  const catalogues = cataloguesWith(ownFoods);
  const mend = menderFor(catalogues);
  const terms = termsOf(query.slice(0, TEXT_LIMITS.name), (word) => {
    const stem = stemOf(word);
    const isKnown = isFoodWord(catalogues, stem) || completions(catalogues, stem).length > 0;
    return isKnown ? stem : (mend(word) ?? stem);
  }).slice(0, MAX_WORDS);
  if (terms.length === 0) return [];

  const last = terms.at(-1);
  const words = [
    ...terms
      .slice(0, -1)
      .filter(isContent)
      .map((term) => (isFoodWord(catalogues, term) ? [term] : completions(catalogues, term))),
    [last, ...completions(catalogues, last), ...completions(catalogues, lastStem(query))],
  ];
  const matching = (some) => catalogues.flatMap((catalogue) => ranked(catalogue, terms, some));

  let matches = matching(words);
  if (matches.length === 0 && words.length > 1)
    matches = words.flatMap((spared) => matching(words.filter((word) => word !== spared)));
  const entries = new Set(matches.sort(ownFirstThenBest).map(({ entry }) => entry));
  return [...entries].slice(0, limit).map(foodOf);
}
