// The word index that search and the meal reader share. The table's is written at build time and
// unpacked a word and a row at a time, so that the first search need not read every name.
import { EVERYDAY_ROWS, NAME_TERMS, ROWS_BY_TERM } from './index.generated.js';
import { foodOfOwn } from './items.js';
import { JOINERS, PARTICLES } from './lexicon/foodWords.js';
import { foodById, rowAt } from './table.js';
import { capitalised, isWord, tokensOf } from './words.js';

const UNCOMMON_FOOD = 0.2;
const PER_POPULARITY = 0.012;
const TOP_POPULARITY = 14;
const LONGEST_SLANG = 5;

export const isContent = (term) => isWord(term) && !JOINERS.has(term) && !PARTICLES.has(term);

const remembered =
  (compute, results = new Map()) =>
  (key) =>
    results.get(key) ?? results.set(key, compute(key)).get(key);

const termsAndMarks = (name) => tokensOf(name).map(({ term }) => term);

/** Word order counts only round a joiner: "milk, oat" is oat milk, "toast on beans" is nothing. */
function phraseKeys(terms) {
  const words = terms.filter((term) => JOINERS.has(term) || isContent(term));
  const inOrder = words.join(' ');
  return words.some((term) => JOINERS.has(term)) ? [inOrder] : [inOrder, `~${words.sort()}`];
}

/**
 * `entryAt(row)` gives a food's `written` names, those `names` as terms, its `kind` (its part in a
 * meal), `group` (its shelf in a shop) and `rarity`. `rowsWith(term)` is a set of rows, and
 * `byPhrase` has the everyday foods by their whole names.
 */
function catalogueOf({ entryAt, everydayRows, terms, nameTerms = terms, listRows }) {
  const byPhrase = new Map();
  for (let row = 0; row < everydayRows; row += 1) {
    for (const key of entryAt(row).names.flatMap(phraseKeys))
      if (!byPhrase.has(key)) byPhrase.set(key, entryAt(row));
  }
  const known = new Set(terms);
  const rowsOfKnown = remembered((term) => new Set(listRows(term)));
  const rowsWith = (term) => (known.has(term) ? rowsOfKnown(term) : new Set());
  return { entryAt, byPhrase, known, terms, nameTerms, rowsWith };
}

function tableEntry(row) {
  const { id, names, kind, group, popularity } = rowAt(row);
  const rarity =
    (row < EVERYDAY_ROWS ? 0 : UNCOMMON_FOOD) + PER_POPULARITY * (TOP_POPULARITY - popularity);
  return { row, id, kind, group, rarity, written: names, names: names.map(termsAndMarks) };
}

function unpackRows(term) {
  let row = 0;
  return ROWS_BY_TERM[term].split(',').map((step) => (row += parseInt(step, 36)));
}

const ownEntry = remembered(
  (record) => ({
    kind: 'other',
    rarity: 0,
    written: [record.name],
    names: [termsAndMarks(record.name)],
    own: foodOfOwn(record),
  }),
  new WeakMap(),
);

function ownCatalogue(ownFoods) {
  const entries = ownFoods.map((record, row) => ({ ...ownEntry(record), row }));
  return catalogueOf({
    entryAt: (row) => entries[row],
    everydayRows: entries.length,
    terms: [...new Set(entries.flatMap(({ names }) => names[0]))].filter(isWord),
    listRows: (term) =>
      entries.filter(({ names }) => names[0].includes(term)).map(({ row }) => row),
  });
}

let table;

/** Her own foods, then the table. */
export function cataloguesWith(ownFoods) {
  table ??= catalogueOf({
    entryAt: remembered(tableEntry),
    everydayRows: EVERYDAY_ROWS,
    terms: Object.keys(ROWS_BY_TERM),
    nameTerms: Object.keys(ROWS_BY_TERM).slice(0, NAME_TERMS),
    listRows: unpackRows,
  });
  return [ownCatalogue(ownFoods), table];
}

/** The entry's food, under another of its names if she asked for that: Twix, not Kit Kat. */
export function foodOf(entry, words) {
  if (entry.own) return entry.own;
  const food = foodById(entry.id);
  const asked = entry.written.find((_, n) =>
    words.every((word) => entry.names[n].some((term) => word.has(term))),
  );
  if (!asked) return food;
  const isSlang = asked.length <= LONGEST_SLANG && asked === asked.toLowerCase();
  const isCatalogueStyle = asked.includes(',');
  return isSlang || isCatalogueStyle ? food : { ...food, name: capitalised(asked) };
}

/** The everyday food that goes by exactly this name. */
export const entryNamed = ({ byPhrase }, terms) =>
  phraseKeys(terms)
    .map((key) => byPhrase.get(key))
    .find(Boolean);

/** A word, here, is the set of terms that it might be: several only while it is half typed. */
export const asWords = (terms) => terms.map((term) => new Set([term]));

/** The foods that have every word, commonest first, and no more than `most` of them. */
export function entriesWithAll({ rowsWith, entryAt }, words, most) {
  const [first, ...others] = words
    .map(([term, ...more]) =>
      more.length === 0
        ? rowsWith(term)
        : new Set([term, ...more].flatMap((each) => [...rowsWith(each)])),
    )
    .sort((a, b) => a.size - b.size);
  return [...first]
    .filter((row) => others.every((rows) => rows.has(row)))
    .sort((a, b) => a - b)
    .slice(0, most)
    .map(entryAt);
}
