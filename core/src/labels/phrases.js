import { readPhrases } from './lexicon/names.js';
import { stemOf } from './vocabulary.js';

/** The phrases of a cue in the lexicon's notation, each carrying `meaning`. */
export const phrasesMeaning = (names, meaning) =>
  readPhrases(names).map((phrase) => ({ ...phrase, ...meaning }));

/** Indexes phrases word by word. Of two that are worded alike, the second is the first's `otherwise`. */
export function indexPhrases(phrases) {
  const root = { next: new Map() };
  for (const phrase of phrases) {
    let node = root;
    for (const stem of phrase.words.map(stemOf)) {
      if (!node.next.has(stem)) node.next.set(stem, { next: new Map() });
      node = node.next.get(stem);
    }
    node.phrase = node.phrase ? { otherwise: phrase, ...node.phrase } : phrase;
  }
  return root;
}

/** The longest indexed phrase that starts at token `at`, if any. */
export function phraseAt(index, tokens, at) {
  let longest;
  let node = index.next.get(tokens[at]?.stem);
  for (let next = at + 1; node; next++) {
    longest = node.phrase ?? longest;
    node = node.next.get(tokens[next]?.stem);
  }
  return longest;
}
