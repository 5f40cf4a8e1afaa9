import { likeliestWord } from './spelling.js';
import { folded, stemOf, TERM_BY_SYNONYM } from './words.js';

const SYNONYM_WORDS = new Set([...TERM_BY_SYNONYM.keys()].flatMap((phrase) => phrase.split(' ')));
const SHORTEST_CLIPPING = 5;
const FAIRLY_COMMON = 0.5;
const FIT = { completesAName: 0.8, isAName: 0.2 };

export const isFoodWord = (catalogues, stem) =>
  SYNONYM_WORDS.has(stem) || catalogues.some(({ known }) => known.has(stem));

/** From 0 to 1: how popular the word's first food is, and a little for how many foods have it. */
function commonness(catalogues, stem) {
  const term = TERM_BY_SYNONYM.get(stem) ?? stem;
  const catalogue = catalogues.find(({ known }) => known.has(term));
  if (!catalogue) return FAIRLY_COMMON;
  const rows = catalogue.rowsWith(term);
  const [first] = rows;
  return 0.8 - 2 * catalogue.entryAt(first).rarity + Math.min(0.2, rows.size / 200);
}

/** "Oatmilk" is "oat milk". */
const asTwoWords = (catalogues, stem) =>
  [...stem]
    .map((_, at) => `${stem.slice(0, at)} ${stem.slice(at)}`)
    .find((phrase) => catalogues.some(({ byPhrase }) => byPhrase.has(phrase)));

/** "Brocc" is broccoli. */
const isClipped = (catalogues, typed, stem) =>
  typed.length >= SHORTEST_CLIPPING &&
  stem.startsWith(typed) &&
  catalogues.some(({ byPhrase }) => byPhrase.has(stem));

/** "Cornd beef" is corned beef rather than corn, and "bagl" a bagel rather than a bag. */
function fitBetween(catalogues, stem, { before, after }) {
  const isAName = (...stems) => {
    const phrase = stems.map((each) => TERM_BY_SYNONYM.get(each) ?? each).join(' ');
    return catalogues.some(({ byPhrase }) => byPhrase.has(phrase));
  };
  if (isAName(before, stem) || isAName(stem, after)) return FIT.completesAName;
  return isAName(stem) ? FIT.isAName : 0;
}

/**
 * Gives a function from a misspelt word, and the stems `before` and `after` it, to the stem that was
 * meant, among food names and `also`.
 */
export function menderFor(catalogues, { also = [], never = new Set() } = {}) {
  let stems;
  return (word, neighbours = {}) => {
    if (!/^[a-z]{1,24}$/.test(folded(word))) return undefined;
    stems ??= [
      ...catalogues.flatMap(({ nameTerms }) => nameTerms),
      ...SYNONYM_WORDS,
      ...also,
    ].filter((stem) => !never.has(stem));
    const forms = [...new Set([folded(word), stemOf(word)])];
    const howCommon = (stem) =>
      commonness(catalogues, stem) + fitBetween(catalogues, stem, neighbours);
    // "Cheeze" is likelier cheese misspelt than Cheezels cut short.
    const [likelier] = [
      stems.find((stem) => isClipped(catalogues, forms.at(-1), stem)),
      likeliestWord(forms, stems, howCommon),
    ]
      .filter(Boolean)
      .sort((a, b) => howCommon(b) - howCommon(a));
    return asTwoWords(catalogues, stemOf(word)) ?? likelier;
  };
}
