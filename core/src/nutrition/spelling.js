import { distance } from 'fastest-levenshtein';

const SHORTEST_MENDED = 3;
const LONG_WORD = 7;

const sortedLetters = (word) => [...word].sort().join('');
const undoubled = (word) => word.replace(/(.)\1/g, '$1');

const consonants = (word) => undoubled(word).replace(/[aeiou]/g, '');

const lacksAnInnerLetter = (typed, word) =>
  typed.length > SHORTEST_MENDED && word.length > typed.length && !word.startsWith(typed);

/** Edit distance, but swapped, dropped or doubled letters and vowels spelt by ear count for less. */
function slips(typed, word) {
  const edits = distance(typed, word);
  if (edits > 3) return edits;
  if (edits === 1 && lacksAnInnerLetter(undoubled(typed), undoubled(word))) return 0.8;
  if (edits === 2 && sortedLetters(typed) === sortedLetters(word)) return 0.8;
  if (edits === 2 && typed.length > 4 && consonants(typed) === consonants(word)) return 1;
  return Math.min(edits, distance(undoubled(typed), undoubled(word)) + 0.5);
}

/**
 * The word that was likeliest meant, or undefined if none is close. `forms` is the typed word with
 * and without its plural ending; `commonness` (0 to 1) settles ties.
 */
export function likeliestWord(forms, words, commonness) {
  const [typed] = forms;
  if (typed.length < SHORTEST_MENDED) return undefined;
  const allowed = typed.length >= LONG_WORD ? 2 : 1;
  let best = { cost: Infinity };
  for (const word of words) {
    if (word.length < 3 || Math.abs(word.length - typed.length) > 3) continue;
    const keepsFirstLetter = word[0] === typed[0];
    if (!keepsFirstLetter && word.at(-2) !== typed.at(-2)) continue;
    const found = Math.min(...forms.map((form) => slips(form, word)));
    // Three letters are one change from too many words, so they may only have lost or swapped one.
    if (typed.length === SHORTEST_MENDED && word.length === SHORTEST_MENDED && found >= 1) continue;

    if (found > (keepsFirstLetter ? allowed : allowed - 1)) continue;
    const cost = found - commonness(word) / 2;
    if (cost < best.cost) best = { word, cost };
  }
  return best.word;
}
