import { TEXT_LIMITS } from '../input/index.js';
import { cataloguesWith, titleOf } from './catalogue.js';
import { NEGATIONS } from './lexicon/chatter.js';
import { JOINERS, PARTICLES } from './lexicon/foodWords.js';
import { firstOf, inAny, inBoth } from './sets.js';
import { startingWith } from './sorted.js';
import { isFoodTerm, knownTokens, lexiconWords } from './vocabulary.js';
import { isCjk, isWord, normalised, stemOf, TERMS_BY_SYNONYM } from './words.js';

const DEFAULT_LIMIT = 25;
const MAX_WORDS = 8;
// Names are indexed shortest and commonest first, so the best are among the first that match.
const MAX_RANKED = 70;
// One letter starts hundreds of words. Those of the commonest foods are enough until she types more.
const MAX_COMPLETIONS = { alone: 20, afterAWord: 80 };
const MIN_SYNONYM_START = 3;
const COSTS = {
  halfTyped: 0.9,
  saysMore: 0.2,
  byAnotherName: 0.15,
  startsOtherwise: 0.1,
  own: -10,
};
const RARITY_WEIGHT = 2;

/** The terms that a half-typed word may become. Chinese is also found inside a longer name. */
function completions(catalogue, start) {
  const terms = catalogue.terms();
  const begun = isCjk(start)
    ? terms.filter((term) => term.includes(start))
    : startingWith(terms, start);
  const synonyms =
    start.length >= MIN_SYNONYM_START || isCjk(start) ? startingWith(lexiconWords(), start) : [];
  const meant = synonyms.map((word) => TERMS_BY_SYNONYM.get(word)?.join(' '));
  // "Berri" and "cooki" are on their way to words whose stems end in y.
  return [...begun, ...meant, start.replace(/i$/, 'y')].filter(Boolean);
}

function costOf(name, words) {
  let cost = name.unsaid;
  for (const { term, terms } of words) {
    const exact = name.terms.indexOf(term);
    const place = exact < 0 ? name.terms.findIndex(terms.has, terms) : exact;
    cost += (exact < 0 ? COSTS.halfTyped : 0) - name.costs[place];
  }
  return (
    cost +
    (name.terms.length > words.length ? COSTS.saysMore : 0) +
    (name.written > 0 ? COSTS.byAnotherName : 0) +
    (words[0].terms.has(name.terms[0]) ? 0 : COSTS.startsOtherwise) +
    (name.rarity < 0 ? COSTS.own : RARITY_WEIGHT * name.rarity)
  );
}

/** The names that have every word. A word is its `term`, or any that begins with one of its `starts`. */
function matching(catalogue, typed) {
  const most = typed.length === 1 ? MAX_COMPLETIONS.alone : MAX_COMPLETIONS.afterAWord;
  const words = typed.map(({ term, starts }) => {
    const begun = starts.flatMap((start) => completions(catalogue, start));
    return { term, terms: new Set([term, ...catalogue.commonest(begun, most)]) };
  });
  const [last, ...earlier] = words
    .map(({ terms }) => [...terms].map(catalogue.namesWith))
    .reverse();
  const required = earlier.map(inAny);
  const numbers = inAny(
    last.map((names) => new Set(firstOf(required.reduce(inBoth, names), MAX_RANKED))),
  );
  return firstOf(numbers, MAX_RANKED)
    .map(catalogue.nameAt)
    .map((name) => ({ name, cost: costOf(name, words) }));
}

/** The query as lists of words. "Ice c" is "ice" and a word in c, or else the start of one term. */
function readingsOf(query, catalogues) {
  const isBegun = ({ term }) =>
    [lexiconWords(), ...catalogues.map(({ terms }) => terms())].some(
      (list) => startingWith(list, term).length > 0,
    );
  const tokens = knownTokens(query, catalogues, isBegun).filter(({ term }) => isWord(term));
  const words = tokens.slice(0, MAX_WORDS).flatMap(({ term, start, end }, at) => {
    const isLast = at === tokens.length - 1;
    const isGrammar = JOINERS.has(term) || PARTICLES.has(term) || NEGATIONS.has(term);
    if (isGrammar && !isLast) return [];
    if (NEGATIONS.has(tokens[at - 1]?.term)) return { term: `-${term}`, starts: [`-${term}`] };
    // As typed, since "w" is short for "with" but also the start of "walnut".
    const isOpen = isLast || !isFoodTerm(catalogues, term);
    return { term, isGrammar, starts: isOpen ? [stemOf(query.slice(start, end))] : [] };
  });
  if (words.length < 2) return words.length > 0 ? [words] : [];
  const pair = query.split(/[ -]+/).slice(-2).map(stemOf);
  return [
    words,
    [...words.slice(0, isCjk(query) ? 0 : -2), { starts: [pair.join(' '), pair.join('')] }],
    ...(words.at(-1).isGrammar ? [words.slice(0, -1)] : []),
  ];
}

/** `searchFoods`, in the catalogues given. */
export function searchIn(catalogues, text, limit = DEFAULT_LIMIT) {
  const readings = readingsOf(normalised(text.slice(0, TEXT_LIMITS.name)).trim(), catalogues);
  const find = (words) => catalogues.flatMap((catalogue) => matching(catalogue, words));
  let matches = readings.flatMap(find);
  const [words = []] = readings;
  // One word too many should not hide the rest.
  if (matches.length === 0 && words.length > 1 && words.length <= MAX_WORDS / 2)
    matches = words.flatMap((spared) => find(words.filter((word) => word !== spared)));

  const [found, seen] = [[], new Set()];
  for (const { name } of matches.sort((a, b) => a.cost - b.cost)) {
    if (found.length >= limit) break;
    const [food, title] = [name.food(), titleOf(name)];
    if (!seen.has(food.id) && (food.own || !seen.has(title))) found.push({ ...food, name: title });
    seen.add(food.id).add(!food.own && title);
  }
  return found;
}

/** Foods for what she has typed so far, best first, with her own foods ahead of the table's. */
export const searchFoods = (text, { limit, ...foods } = {}) =>
  searchIn(cataloguesWith(foods), text, limit);
