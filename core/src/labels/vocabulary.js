import { ADDITIVES } from './lexicon/additives/index.js';
import {
  ABOUT_SUGAR,
  ADDRESS_WORDS,
  ALLERGENS,
  ASIDES,
  CLAIMS,
  HARD_PARTS,
  JOB_NAMES,
  LOOKALIKES,
  MAKERS,
  NEGATIONS,
  TRACES,
} from './lexicon/cues.js';
import {
  DESCRIPTIONS,
  FOODS,
  FOREIGN_SUGARS,
  FOREIGN_WORDS,
  LEFT_AS_SPELT,
  NEAR_TWINS,
  PLAIN_WORDS,
  STAPLES,
} from './lexicon/foodWords.js';
import { readPhrases } from './lexicon/names.js';
import { SUGARS } from './lexicon/sugars.js';
import { once } from './once.js';

const AMERICAN_SPELLINGS = [
  [/sulph/, 'sulf'],
  [/(col|flav)our/, '$1or'],
  [/([iy])s(ed|er|ing)$/, '$1z$2'],
  [/aluminium/, 'aluminum'],
  [/fibre/, 'fiber'],
];

const JOINERS = ['and', 'or', 'of', 'a', 'de'];

/** One form for a word's British and American spellings, singular and plural. */
export const stemOf = (word) =>
  AMERICAN_SPELLINGS.reduce(
    (stem, [british, american]) => stem.replace(british, american),
    word.replace(/(...)s$/, '$1'),
  );

/** The stems of a cue whose names are one word each. */
export const stemsOf = (names) => new Set(wordsOfNames(names).map(stemOf));

const wordsOf = (phrases) => phrases.flatMap(({ words }) => words);
const wordsOfNames = (...lists) => wordsOf(lists.flatMap(readPhrases));

// A word in more than one group takes the kind of the last.
const wordsByKind = () => [
  ['unknown', LEFT_AS_SPELT],
  ['foreign', [...FOREIGN_WORDS, ...FOREIGN_SUGARS]],
  ['plain', wordsOfNames(ABOUT_SUGAR, ADDRESS_WORDS, ASIDES, CLAIMS, MAKERS, NEGATIONS, TRACES)],
  ['plain', [...PLAIN_WORDS, ...wordsOfNames(HARD_PARTS)]],
  ['food', wordsOf([...ADDITIVES, ...SUGARS].flatMap(({ phrases }) => phrases))],
  ['food', wordsOfNames(ALLERGENS, LOOKALIKES, ...Object.values(JOB_NAMES))],
  ['food', [...STAPLES, ...FOODS, ...NEAR_TWINS]],
  ['description', DESCRIPTIONS],
  ['plain', JOINERS],
];

/** Every spelling that we know, with its `stem` and its `kind`. */
export const vocabulary = once(() => {
  const known = new Map();
  for (const [kind, words] of wordsByKind()) {
    for (const word of new Set(words)) {
      if (/\d/.test(word)) continue;
      const stem = stemOf(word);
      const spellings =
        stem.length < 3 ? [word] : [word, stem, `${stem}s`, word.replace(/s?$/, 's')];
      for (const spelling of spellings) known.set(spelling, { spelling, stem, kind });
    }
  }
  return known;
});

/** The vocabulary letter by letter: nodes of `{ next, word? }`. */
export const letterTree = once(() => {
  const root = { next: new Map() };
  for (const [spelling, word] of vocabulary()) {
    let node = root;
    for (const letter of spelling) {
      if (!node.next.has(letter)) node.next.set(letter, { next: new Map() });
      node = node.next.get(letter);
    }
    node.word = word;
  }
  return root;
});

/** What a reader prints, and the letters that it may really have seen. */
const LOOKS_LIKE = {
  0: ['o'],
  1: ['l', 'i'],
  5: ['s'],
  8: ['b'],
  l: ['i'],
  i: ['l'],
  q: ['g'],
  m: ['rn'],
  rn: ['m'],
  vv: ['w'],
};

/**
 * Calls `visit(word, end, { slips, edits })` for each known word that `letters` could spell from
 * `start`. A slip is a look-alike character; an edit is any other letter changed, lost, added or
 * swapped, and at most `maxEdits` are tried.
 */
export function eachWordAt(letters, start, maxEdits, visit) {
  function walk(node, at, slips, edits) {
    if (!node || at > letters.length) return;
    if (node.word && at > start) visit(node.word, at, { slips, edits });

    const letter = letters[at];
    walk(node.next.get(letter), at + 1, slips, edits);
    // The 5 of "yellow5" is no plural.
    const maySlip = slips < 2 && !(node.word && letter === '5');
    for (const seen of maySlip ? [letter, letter + letters[at + 1]] : []) {
      for (const [first, second] of LOOKS_LIKE[seen] ?? []) {
        const child = node.next.get(first);
        walk(second ? child?.next.get(second) : child, at + seen.length, slips + 1, edits);
      }
    }

    // Inside a run of letters, a word whose first letter is wrong too is no more than a guess.
    if (edits === maxEdits || (at === start && start > 0)) return;
    walk(node, at + 1, slips, edits + 1);
    walk(node.next.get(letters[at + 1])?.next.get(letter), at + 2, slips, edits + 1);
    for (const [other, child] of node.next) {
      if (other === letter) continue;
      walk(child, at, slips, edits + 1);
      walk(child, at + 1, slips, edits + 1);
    }
  }
  walk(letterTree(), start, 0, 0);
}
