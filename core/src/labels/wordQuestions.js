import { isFlagged, likelyNameAt } from './repairs.js';
import { AS_PRINTED, endOf, quote, UNSURE } from './tokens.js';

// A list with more than this is not understood, whatever they are.
const MAX_UNKNOWN_WORDS = 40;

const takesIn = (at) => (mention) => mention.from <= at && at <= mention.to;

const guessedNames = ({ text, tokens, mentions }) =>
  mentions
    .filter(({ isGuess }) => isGuess)
    .map(({ substance: { code }, from, to }) => {
      const words = tokens.slice(from, to + 1);
      const isNumbered = /\w{3}/.test(words.at(-1).stem) && words.at(-1).kind === 'number';
      const spelt = words.map((word) => (word.misspelt ? word.spelling : quote(text, [word])));
      return { from, to, guess: isNumbered ? code.replace('e', 'E') : spelt.join(' ') };
    });

const faintWords = ({ text, tokens, mentions }) =>
  tokens.flatMap((token, at) =>
    token.note === UNSURE && token.kind !== 'number' && !mentions.some(takesIn(at))
      ? { from: at, to: at, guess: quote(text, [token]) }
      : [],
  );

function nearNames({ tokens, mentions }) {
  const flagged = mentions.filter(({ substance }) => isFlagged(substance));
  const isFree = (at) => !flagged.some(takesIn(at));
  const isOdd = ({ kind, misspelt, zone }) => zone === 'list' && (kind === 'unknown' || misspelt);
  return tokens
    .flatMap((token, at) => (isOdd(token) && isFree(at) ? at : []))
    .slice(0, MAX_UNKNOWN_WORDS)
    .flatMap((at) => likelyNameAt(tokens, at) ?? [])
    .filter(({ from, to }) => isFree(from) && isFree(to));
}

/** Asks whether the pack says `guess`. She can say no only where that differs from what was `read`. */
export function wordQuestions(parsed) {
  const doubts = [nearNames, faintWords, guessedNames].flatMap((find) => find(parsed));
  const byStart = new Map(doubts.map((doubt) => [doubt.from, doubt]));
  return [...byStart.values()].flatMap(({ from, to, guess }) => {
    const words = parsed.tokens.slice(from, to + 1);
    if (words[0].zone !== 'list' || words.some(({ note }) => note === AS_PRINTED)) return [];
    const [read, span] = [quote(parsed.text, words), [words[0].start, endOf(words.at(-1))]];
    const isAsRead = [read, `E${read}`].some((one) => one.toLowerCase() === guess.toLowerCase());
    const no = isAsRead ? undefined : [[...span, `${read} ${AS_PRINTED}`]];
    return { kind: 'word', span, read, guess, answers: { yes: [[...span, guess]], no } };
  });
}
