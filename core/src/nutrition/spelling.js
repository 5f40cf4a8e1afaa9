// Corrects typos and phonetic spellings, and nothing else, since a word that is merely near a
// food's ("macho" and mocha, "cai" and chai) is far likelier to be another word.
import { distance } from 'fastest-levenshtein';
import { memoize } from '../memoize/index.js';
import { COMMON_WORDS, OTHER_WORDS } from './data/english.generated.js';
import { isIn } from './sorted.js';

const MIN_LENGTH = { doubled: 3, slip: 5, anyLetter: 7, twoLetters: 9 };
const SOUNDS = [
  [/ph/g, 'f'],
  [/c(?=[ei])|z/g, 's'],
  [/ck|c(?!h)|q/g, 'k'],
  [/y|ee|ie|ea/g, 'i'],
  [/(.)\1+/g, '$1'],
  // The first vowel is seldom misspelt, and the last tells "pasto" from "pasta".
  [/(?<=[aeiou][^aeiou]+)[aeiou]+(?=[^aeiou])/g, 'a'],
  [/e$/, ''],
];

const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

const listOf = memoize((words) => words.split(' '));

/** Whether a stem is among the few thousand commonest English words. */
export const isCommonWord = (stem) => isIn(listOf(COMMON_WORDS), stem);

export const isEnglishWord = (stem) => isCommonWord(stem) || isIn(listOf(OTHER_WORDS), stem);

const undoubled = (word) => word.replace(/(.)\1+/g, '$1');
const phoneticKey = (word) => SOUNDS.reduce((text, [from, to]) => text.replace(from, to), word);

function isSwapOrDrop(typed, word) {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  const [rest, meant] = [typed.slice(at), word.slice(at)];
  return rest === meant.slice(1) || rest === meant[1] + meant[0] + meant.slice(2);
}

/** Whether one consonant stands for another whose key is nowhere near: "shaoxing" is no shaobing. */
function isFarKey(typed, word) {
  const at = [...typed].findIndex((letter, place) => letter !== word[place]);
  if (typed.length !== word.length || /[aeiouy]/.test(typed[at] + word[at])) return false;
  const [one, other] = [typed[at], word[at]].map((letter) => {
    const row = KEYBOARD.findIndex((keys) => keys.includes(letter));
    return { row, column: KEYBOARD[row]?.indexOf(letter) };
  });
  return Math.abs(one.row - other.row) > 1 || Math.abs(one.column - other.column) > 1;
}

/** How unlikely it is that `typed` is a misspelling of `word`, or Infinity. */
function unlikeliness(typed, word, isExpected) {
  const edits = distance(typed, word);
  if (edits > 3) return Infinity;
  const isLongEnough = (length) => typed.length >= length || isExpected();
  if (undoubled(typed) === undoubled(word) && typed.length > MIN_LENGTH.doubled) return 0.4;
  const isTypo = isSwapOrDrop(typed, word) || isSwapOrDrop(undoubled(typed), undoubled(word));
  // Four letters are enough if the slip is in the middle: "bagl", "rcie".
  const isInTheMiddle = typed.length === 4 && word.endsWith(typed[3]) && isSwapOrDrop(typed, word);
  if (isTypo && (isInTheMiddle || isLongEnough(MIN_LENGTH.slip)))
    return word.startsWith(typed) ? 0.8 : 0.5 + edits / 10;
  if (edits <= 2 && phoneticKey(typed) === phoneticKey(word) && isLongEnough(MIN_LENGTH.slip))
    return 0.8;
  if (edits === 1 && typed.length >= MIN_LENGTH.slip && isLongEnough(MIN_LENGTH.anyLetter))
    return isFarKey(typed, word) ? Infinity : 1;
  return edits === 2 && Math.min(typed.length, word.length) >= MIN_LENGTH.twoLetters ? 2 : Infinity;
}

/**
 * Which of `words` was meant, or undefined. `forms` is the typed word with and without its plural
 * ending. `isExpected(word)` says that it would complete a name, and `rarity(word)` settles ties.
 */
export function likeliestWord(forms, words, { isExpected, rarity }) {
  const [typed] = forms;
  const isRealWord = forms.some(isEnglishWord);
  let best = { cost: Infinity };
  for (const word of words) {
    if (Math.abs(word.length - typed.length) > 2) continue;
    const fits = () => isExpected(word);
    const slip = Math.min(...forms.map((form) => unlikeliness(form, word, fits)));
    if (slip === Infinity || (isRealWord && (slip >= 1 || !fits()))) continue;
    const cost = slip + rarity(word) - (fits() ? 1 : 0);
    if (cost < best.cost) best = { word, cost };
  }
  return best.word;
}
