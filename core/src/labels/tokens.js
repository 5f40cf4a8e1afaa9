import { respell } from './spelling.js';
import { vocabulary } from './vocabulary.js';

const MARKS = [
  ['open', /[([{]/],
  ['close', /[)\]}]/],
  ['comma', /[,·•●|、]|^[-–—]/],
  ['semicolon', /;/],
  ['colon', /:/],
  ['stop', /[.!?。]/],
  ['percent', /%/],
];

// Noise to skip, a decimal, a run of letters and digits, a spaced dash, a mark.
const PIECE =
  /(&[a-z]+;|['’]s\b|\?(?=\S))|(\d+\.\d+|\d{1,2},\d{1,2}(?=\s?(?:%|m?g\b)))|([a-z0-9]+|\p{L}+)|[-–—](?=\s)|[()[\]{},·•●|、;:.!?。%&]/gu;
const NUMBER =
  /^(?!.*and$)(?:\d+[a-z]{0,4}|\do\d|(?:e|ins)(?=.*\d)[\dolisb]{3,4}[a-z]{0,4}|[bdk]\d{1,2})$/;
const ABBREVIATIONS = new Set([
  'no',
  'vit',
  'min',
  'max',
  'approx',
  'veg',
  'conc',
  'org',
  'art',
  'nat',
]);
const MOST_PARTS_OF_A_WORD = 3;

/** Lower case with no accents, and exactly as long as `text`, so that positions carry over. */
const fold = (text) =>
  text.replace(/[A-Z\u0080-\ud7ff\ue000-\uffff]/g, (char) =>
    /[™º]/.test(char) ? ' ' : char.normalize('NFKD')[0].toLowerCase()[0],
  );

function scan(folded) {
  const pieces = [];
  for (const { 0: stem, 1: skipped, 2: decimal, 3: run, index: start } of folded.matchAll(PIECE)) {
    const isHyphen = stem === '-' && /\S/.test(folded[start - 1] ?? '');
    if (skipped || isHyphen) continue;
    const end = start + stem.length;
    if (stem === '&') pieces.push({ start, end, stem: 'and', kind: 'plain' });
    else if (decimal) pieces.push({ start, end, stem, kind: 'number' });
    else if (run) pieces.push({ start, end, stem, kind: 'run' });
    else pieces.push({ start, end, stem, mark: MARKS.find(([, shape]) => shape.test(stem))[0] });
  }
  return pieces;
}

/** The word that starts at `at` and was cut by a hyphen, a line's end or a stray space. */
function rejoin(pieces, at) {
  let [letters, allKnown, parts, joined] = ['', true, 0, null];
  for (let next = at; next < pieces.length && parts < MOST_PARTS_OF_A_WORD; next++) {
    const { kind, stem, end } = pieces[next];
    if (stem === '-' && pieces[next - 1].kind) continue;
    if (kind !== 'run') break;
    letters += stem;
    allKnown &&= vocabulary().has(stem);
    parts++;
    const word = vocabulary().get(letters);
    if (word && parts > 1 && !allKnown && word.kind !== 'foreign')
      joined = { word, end, last: next };
  }
  return joined;
}

function readRun({ start, end, stem }) {
  const word = vocabulary().get(stem);
  if (word) return [{ start, end, ...word }];
  if (NUMBER.test(stem) && !/^[015][a-z]{3}/.test(stem))
    return [{ start, end, stem, kind: 'number' }];
  if (!/^[a-z0-9]/.test(stem))
    return [{ start, end, stem, kind: stem.length > 1 ? 'foreign' : 'unknown' }];
  return respell(stem).map((piece) => ({
    ...piece,
    start: start + piece.start,
    end: start + piece.end,
  }));
}

const isAbbreviation = (token) =>
  token?.kind &&
  token.kind !== 'number' &&
  (ABBREVIATIONS.has(token.stem) || /^[lbsf]$/.test(token.stem));

/**
 * Cuts text into tokens `{ start, end, stem }`. Punctuation has a `mark`. A word has a `kind`
 * (food, description, plain, number, foreign or unknown) and, if we know it, its right `spelling`.
 */
export function tokenise(text) {
  const pieces = scan(fold(text));
  const tokens = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at];
    const joined = piece.kind === 'run' && rejoin(pieces, at);
    if (joined) {
      tokens.push({ start: piece.start, end: joined.end, ...joined.word });
      at = joined.last;
    } else if (piece.kind === 'run') tokens.push(...readRun(piece));
    else if (piece.stem !== '.' || !isAbbreviation(tokens.at(-1))) tokens.push(piece);
  }
  return tokens.map((token, at) => ({
    ...token,
    startsLine: at === 0 || text.slice(tokens[at - 1].end, token.start).includes('\n'),
  }));
}
