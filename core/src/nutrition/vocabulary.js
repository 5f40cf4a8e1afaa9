import { likeliestWord } from './spelling.js';
import { folded, stemOf, TERM_BY_SYNONYM } from './words.js';

const SYNONYM_WORDS = new Set([...TERM_BY_SYNONYM.keys()].flatMap((phrase) => phrase.split(' ')));

export const isFoodWord = (catalogues, stem) =>
  SYNONYM_WORDS.has(stem) || catalogues.some(({ byTerm }) => byTerm.has(stem));

/** The stem of the food word (or of `also`) that a misspelt word was meant to be. */
export function mendedStem(catalogues, word, { also = [], never = new Set() } = {}) {
  if (!/^[a-z]+$/.test(folded(word))) return undefined;
  const commonness = (stem) => {
    const term = TERM_BY_SYNONYM.get(stem) ?? stem;
    const entries = catalogues.map(({ byTerm }) => byTerm.get(term)).find(Boolean);
    if (!entries) return 0.5;
    const [commonest] = entries;
    return 0.8 - 2 * commonest.rarity + Math.min(0.2, entries.size / 200);
  };
  const words = [...catalogues.flatMap(({ terms }) => terms), ...SYNONYM_WORDS, ...also].filter(
    (stem) => !never.has(stem),
  );
  return likeliestWord([...new Set([folded(word), stemOf(word)])], words, commonness);
}
