import { depthChange } from './items.js';
import { respell } from './spelling.js';
import { vocabulary } from './vocabulary.js';

/** What a reader puts in a text: for print that it could not read, and after a word that it doubts. */
export const GAP = '…';
export const UNSURE = '(?)';
/** Put after a strange word once she has said that the pack spells it so. */
export const AS_PRINTED = '[sic]';

const MARKS = [
  ['gap', /…|\.\./],
  ['open', /[([{]/],
  ['close', /[)\]}]/],
  ['comma', /[,·•●|、+]|^[-–—]/],
  ['semicolon', /;/],
  ['colon', /:/],
  ['stop', /[.!?。]/],
  ['percent', /%/],
];

// The first shape that fits is taken.
const SHAPES = Object.entries({
  noise: /&(?:quot|amp|[lg]t|nbsp);?|['’]s\b|\?(?=\S)/,
  note: /\(\?\)|\[sic\]/,
  decimal: /(?!\d{3}\.\d{3})\d+\.\d+|\d{1,2},\d{1,2}(?=\s?(?:%|m?g\b))/,
  initials: /(?:(?:[a-z]\. ){2,}|(?:[a-z]\.)+)[a-z](?![a-z])\.?/,
  run: /[a-z0-9]+|\p{L}+/u,
  mark: /\.{3,}|[-–—+](?=\s)|[()[\]{},·•●|、;:.…!?。%&]/,
});
const PIECE = new RegExp(SHAPES.map(([, { source }]) => `(${source})`).join('|'), 'gu');
const NUMBER =
  /^(?!.*and$)(?:\d+[a-z]{0,4}|\do\d|(?:e|ins|sin)(?=.*\d)[\dolisb]{3,4}[a-z]{0,4}|[bdk]\d{1,2})$/;
const ABBREVIATIONS = new Set([
  'no',
  'nos',
  'vit',
  'min',
  'max',
  'approx',
  'veg',
  'conc',
  'org',
  'art',
  'nat',
  'ins',
  'sin',
]);
const MAX_PARTS_OF_A_WORD = 3;

/** Lower case with no accents, and exactly as long as `text`, so that positions carry over. */
const fold = (text) =>
  text.replace(/[A-Z\u0080-\u2025\u2027-\ud7ff\ue000-\uffff]/g, (char) =>
    /[™º]/.test(char) ? ' ' : char.normalize('NFKD')[0].toLowerCase()[0],
  );

/** Blanks the "1." and "2." of a list that numbers its lines. */
const withoutNumbering = (text) =>
  /^ *1[.)] .*\n *2[.)] /m.test(text)
    ? text.replace(/^ *\d+[.)] /gm, ({ length }) => ' '.repeat(length))
    : text;

function scan(folded) {
  const pieces = [];
  for (const match of folded.matchAll(PIECE)) {
    const { 0: stem, index: start } = match;
    const [shape] = SHAPES[match.indexOf(stem, 1) - 1];
    const isHyphen = stem === '-' && /\S/.test(folded[start - 1] ?? '');
    if (shape === 'noise' || isHyphen) continue;
    const end = start + stem.length;
    if (stem === '&') pieces.push({ start, end, stem: 'and', kind: 'plain' });
    else if (shape === 'note') pieces.push({ end, note: stem });
    else if (shape === 'decimal') pieces.push({ start, end, stem, kind: 'number' });
    else if (shape !== 'mark')
      pieces.push({ start, end, stem: stem.replace(/[. ]/g, ''), kind: 'run' });
    else pieces.push({ start, end, stem, mark: MARKS.find(([, shape]) => shape.test(stem))[0] });
  }
  return pieces;
}

/** The word that starts at `at` and was cut by a hyphen, a line's end or a stray space. */
function rejoin(pieces, at) {
  let [letters, allKnown, parts, joined] = ['', true, 0, null];
  for (let next = at; next < pieces.length && parts < MAX_PARTS_OF_A_WORD; next++) {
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
  return respell(stem).map((piece) => {
    const letters = stem.slice(piece.start, piece.end);
    const misspelt = piece.spelling && piece.spelling !== letters ? letters : undefined;
    return { ...piece, misspelt, start: start + piece.start, end: start + piece.end };
  });
}

/** A closing square bracket is often read as a letter: the last of "[iron, thiaminl". */
function readBracketed({ start, end, stem }) {
  const word =
    !vocabulary().has(stem) && /..[li1j]$/.test(stem) && vocabulary().get(stem.slice(0, -1));
  const bracket = { start: end - 1, end, stem: ']', mark: 'close' };
  return word ? [{ start, end: end - 1, ...word }, bracket] : readRun({ start, end, stem });
}

const isAbbreviation = (token, next) =>
  ABBREVIATIONS.has(token?.stem) ||
  /^[lbsf]$/.test(token?.stem) ||
  (token?.stem === 'e' && /^\d{3}/.test(next?.stem));

/**
 * Cuts text into tokens `{ start, end, stem }`. Punctuation has a `mark`. A word has a `kind`
 * (food, description, plain, number, foreign or unknown) and, if we know it, its right `spelling`.
 * One that was repaired keeps the letters as `misspelt`. Its `note` is the UNSURE or AS_PRINTED that follows it, up to `noteEnd`.
 */
export function tokenise(text) {
  const pieces = scan(withoutNumbering(fold(text)));
  const tokens = [];
  const lacksABracket = pieces.reduce((open, piece) => open + depthChange(piece), 0) > 0;
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at];
    const joined = piece.kind === 'run' && rejoin(pieces, at);
    if (joined) {
      tokens.push({ start: piece.start, end: joined.end, ...joined.word });
      at = joined.last;
    } else if (piece.kind === 'run')
      tokens.push(...(lacksABracket ? readBracketed : readRun)(piece));
    else if (piece.note)
      Object.assign(tokens.at(-1) ?? {}, { note: piece.note, noteEnd: piece.end });
    else if (piece.stem !== '.' || !isAbbreviation(tokens.at(-1), pieces[at + 1]))
      tokens.push(piece);
  }
  return tokens.map((token, at) => ({
    ...token,
    isCapital: /[A-Z]/.test(text[token.start]),
    startsLine: at === 0 || text.slice(tokens[at - 1].end, token.start).includes('\n'),
  }));
}

/** Where a token ends, with its note. */
export const endOf = (token) => token.noteEnd ?? token.end;

/** These words of `text` as they are printed. */
export const quote = (text, words) =>
  text
    .slice(words[0].start, words.at(-1).end)
    .replace(/\(\?\)/g, '')
    .replace(/\s+/g, ' ');
