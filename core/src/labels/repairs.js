// A misspelt word counts if it has one plausible reading. With more, it is only a guess.
import { cross, least, range } from 'd3-array';
import { distance } from 'fastest-levenshtein';
import { ADDITIVES } from './lexicon/additives/index.js';
import { SUGARS } from './lexicon/sugars.js';
import { nameAt } from './names.js';
import { US_COLOUR_NAMES } from './numbers.js';
import { once } from './once.js';
import { UNSURE } from './tokens.js';

const MAX_CHANGED_SHARE = 0.3;
const MAX_WORDS_AROUND = 2;
const MIN_FRAGMENT_LETTERS = 3;
const MIN_LETTERS_TO_FIND_INSIDE = 5;

export const isFlagged = (substance) =>
  substance && substance.risk !== 'low' && !substance.isSweetened;

/** The longest name that takes in token `at`, if it is read as `word`. */
function nameWith(word, tokens, at) {
  const first = Math.max(0, at - MAX_WORDS_AROUND);
  const around = [...tokens.slice(first, at), word, ...tokens.slice(at + 1, at + 4)];
  for (let from = 0; from <= at - first; from++) {
    const name = nameAt(around, from);
    if (from + name?.words.length > at - first) return name;
  }
  return undefined;
}

function chooseReading({ rivals, ...token }, tokens, at) {
  const readings = [token, ...rivals].map((word) => {
    const name = nameWith(word, tokens, at);
    const fit = name?.words.length > 1 ? name.words.length : Number(word.kind !== 'plain');
    return { word, substance: name?.substance, fit };
  });
  const bestFit = Math.max(...readings.map(({ fit }) => fit));
  const plausible = readings.filter(({ fit }) => fit === bestFit);
  if (plausible.every(({ substance }) => substance === plausible[0].substance))
    return { ...token, ...plausible[0].word };

  const flagged = plausible.find(({ substance }) => isFlagged(substance));
  if (flagged) return { ...token, ...flagged.word, isUnsure: true };
  const harmless = plausible.find(({ substance }) => !substance);
  return harmless
    ? { ...token, ...harmless.word }
    : { ...token, stem: token.misspelt || token.stem, kind: 'unknown' };
}

/** Picks among a word's rival readings by its neighbours. One that stays in doubt `isUnsure`. */
export const chooseReadings = (tokens) =>
  tokens.map((token, at) => {
    const chosen = token.rivals ? chooseReading(token, tokens, at) : token;
    return chosen.note === UNSURE ? { ...chosen, isUnsure: true } : chosen;
  });

const flaggedNames = once(() => {
  const phrases = [...SUGARS, ...ADDITIVES].filter(isFlagged).flatMap(({ phrases }) => phrases);
  return [...phrases.map(({ words }) => words.join(' ')), ...US_COLOUR_NAMES].map((name) => ({
    name,
    letters: name.replaceAll(' ', ''),
  }));
});

const lettersOf = ({ misspelt, spelling, stem }) => misspelt || spelling || stem;

/** Each run of words that takes in token `at`, as `{ from, to, letters }`. */
const runsAround = (tokens, at) =>
  cross(
    range(Math.max(0, at - MAX_WORDS_AROUND), at + 1),
    range(at, Math.min(tokens.length, at + MAX_WORDS_AROUND + 1)),
  )
    .map(([from, to]) => ({ from, to, words: tokens.slice(from, to + 1) }))
    .filter(({ words }) => words.every(({ kind }) => kind))
    .map(({ from, to, words }) => ({ from, to, letters: words.map(lettersOf).join('') }));

const isPartOf = (letters, name) =>
  (letters.length >= MIN_FRAGMENT_LETTERS &&
    (name.startsWith(letters) || name.endsWith(letters))) ||
  (name.length >= MIN_LETTERS_TO_FIND_INSIDE && letters.includes(name));

/**
 * The name of a sugar or a flagged additive that the strange or misspelt word at `at` could be, alone
 * or with its neighbours, as `{ from, to, guess }`.
 */
export function likelyNameAt(tokens, at) {
  const { misspelt, spelling, stem } = tokens[at];
  // A word that was repaired to something harmless stays so, unless a flagged name is as close.
  const allowed = misspelt
    ? distance(misspelt, spelling)
    : Math.max(1, MAX_CHANGED_SHARE * stem.length);
  // Before a food it is more likely a variety: the "Scotch" of "Scotch beef" is no butterscotch.
  const mayBeCut = !misspelt && tokens[at + 1]?.kind !== 'food';
  const standsAlone = !tokens[at - 1]?.kind && !tokens[at + 1]?.kind;

  const fits = runsAround(tokens, at).flatMap(({ from, to, letters }) =>
    flaggedNames()
      .filter(({ name: spaced, letters: name }) => {
        if (name.length <= MIN_FRAGMENT_LETTERS && !standsAlone) return false;
        if (from === to && mayBeCut && spaced === name && isPartOf(letters, name)) return true;
        return (
          Math.abs(name.length - letters.length) <= allowed && distance(name, letters) <= allowed
        );
      })
      .map((one) => ({
        from,
        to,
        guess: one.name,
        cost: distance(one.letters, letters) / letters.length,
      })),
  );
  return least(fits, ({ cost }) => cost);
}
