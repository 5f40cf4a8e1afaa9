// The word index that search and the meal reader share, and the measure of how well a food fits.
import { foodOfOwn } from './items.js';
import { DESCRIPTORS, JOINERS, PARTICLES } from './lexicon/food-words.js';
import { foodById, foodIds, rowById } from './table.js';
import { isWord, stemOf, tokensOf } from './words.js';

// What it costs a match to leave a word of the food's name unsaid.
const UNSAID = { headNoun: 1.1, headWord: 0.55, uncooked: 0.3, detail: 0.2, descriptor: 0.08 };
const SAID_BUT_NOT_IN_NAME = 0.25;
const UNCOMMON_FOOD = 0.2;
const PER_POPULARITY = 0.012;
const TOP_POPULARITY = 14;
const ENDS_THE_HEAD = new Set([',', '(', 'with', 'on', 'in', 'made']);

export const isContent = (term) => isWord(term) && !JOINERS.has(term) && !PARTICLES.has(term);

/** Word order counts only round a joiner: "milk, oat" is oat milk, "toast on beans" is nothing. */
export function phraseKeys(terms) {
  const words = terms.filter((term) => JOINERS.has(term) || isContent(term));
  const inOrder = words.join(' ');
  return words.some((term) => JOINERS.has(term)) ? [inOrder] : [inOrder, `~${words.sort()}`];
}

function catalogueOf(rows) {
  const stems = new Map();
  const stemmer = (word) => stems.get(word) ?? stems.set(word, stemOf(word)).get(word);
  const byTerm = new Map();
  const byPhrase = new Map();
  const keywordsOf = [];
  const file = (entry, terms) => {
    for (const term of terms)
      (byTerm.get(term) ?? byTerm.set(term, new Set()).get(term)).add(entry);
  };

  for (const { id, name, aliases, keywords, kind, isEveryday, popularity, own } of rows) {
    const written = [name, ...aliases];
    const names = written.map((text) => tokensOf(text, stemmer).map(({ term }) => term));
    const rarity =
      (isEveryday ? 0 : UNCOMMON_FOOD) + PER_POPULARITY * (TOP_POPULARITY - popularity);
    const entry = { id, kind, written, names, rarity, own };
    for (const terms of names) file(entry, terms);
    keywordsOf.push([entry, keywords]);
    if (!isEveryday) continue;
    for (const key of names.flatMap(phraseKeys)) if (!byPhrase.has(key)) byPhrase.set(key, entry);
  }
  const nameTerms = [...byTerm.keys()].filter(isWord);
  for (const [entry, keywords] of keywordsOf) file(entry, keywords);
  return { byTerm, byPhrase, nameTerms, terms: [...byTerm.keys()].filter(isWord) };
}

const ownRow = (record) => ({
  id: record.id,
  name: record.name,
  aliases: [],
  keywords: [],
  kind: 'other',
  isEveryday: true,
  popularity: TOP_POPULARITY,
  own: foodOfOwn(record),
});

let table;

/** Her own foods, then the table, whose index is built on first use. */
export function cataloguesWith(ownFoods) {
  table ??= catalogueOf(foodIds().map(rowById));
  return [catalogueOf(ownFoods.map(ownRow)), table];
}

export const foodOf = (entry) => entry.own ?? foodById(entry.id);

/** The everyday food that goes by exactly this name. */
export const entryNamed = ({ byPhrase }, terms) =>
  phraseKeys(terms)
    .map((key) => byPhrase.get(key))
    .find(Boolean);

/** The foods that have every word. Each word is a list of the terms that it might be. */
export function entriesWithAll({ byTerm }, words) {
  const size = (sets) => sets.reduce((sum, set) => sum + set.size, 0);
  const [rarest, ...others] = words
    .map((terms) => terms.map((term) => byTerm.get(term)).filter(Boolean))
    .sort((a, b) => size(a) - size(b));
  return [...new Set(rarest.flatMap((set) => [...set]))].filter((entry) =>
    others.every((sets) => sets.some((set) => set.has(entry))),
  );
}

function unsaidCosts(name) {
  const headEnd = name.findIndex((term) => ENDS_THE_HEAD.has(term));
  const headLength = headEnd > 0 ? headEnd : name.length;
  return name.map((term, at) => {
    if (!isContent(term)) return 0;
    if (at === headLength - 1) return UNSAID.headNoun;
    // What is on a plate has been cooked, and dry rice has three times its energy.
    if (term === 'raw' || term === 'dry') return UNSAID.uncooked;
    if (DESCRIPTORS.has(term)) return UNSAID.descriptor;
    return at < headLength ? UNSAID.headWord : UNSAID.detail;
  });
}

/** How far the words are from naming this food: 0 is its very name, 1 or more is a stretch. */
export function misfit(entry, words, said = new Set(words.flat())) {
  entry.unsaidCosts ??= entry.names.map(unsaidCosts);
  const costs = entry.names.map(
    (name, n) =>
      name.reduce((sum, term, at) => (said.has(term) ? sum : sum + entry.unsaidCosts[n][at]), 0) +
      SAID_BUT_NOT_IN_NAME *
        words.filter((terms) => !name.some((term) => said.has(term) && terms.includes(term)))
          .length,
  );
  return Math.min(...costs) + entry.rarity;
}
