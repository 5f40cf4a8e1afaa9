// Lines up two readings of one list word by word, so that each can fill the other's gaps.
import { tokenise } from './tokens.js';

export const [GAP_KEY, BREAK_KEY] = ['gap', 'break'].map((name) => `<${name}>`);
const SCORE = { word: 2, break: 0.5, unmatched: -1, stump: -0.2 };

/** A text as its words, gaps and line breaks: `{ key, text }`, where a word's text has its marks. */
export function unitsOf(text) {
  return text.split('\n').flatMap((line, row) => {
    const tokens = tokenise(line).filter(({ kind, mark }) => kind || mark === 'gap');
    const units = tokens.map(({ start, stem, mark }, at) => ({
      key: mark ? GAP_KEY : stem,
      text: `${line} `.slice(at === 0 ? 0 : start, tokens[at + 1]?.start),
    }));
    return row === 0 ? units : [{ key: BREAK_KEY, text: '\n' }, ...units];
  });
}

const isByAGap = (units, at) => units[at - 1]?.key === GAP_KEY || units[at]?.key === GAP_KEY;

/** A unit may go unmatched for nothing where the other reading has a gap. One beside its own gap may be cut. */
function scoreOfSkipping(units, at, others, otherAt) {
  if ([GAP_KEY, BREAK_KEY].includes(units[at].key) || isByAGap(others, otherAt)) return 0;
  return isByAGap(units, at) || isByAGap(units, at + 1) ? SCORE.stump : SCORE.unmatched;
}

/** The units that two readings share, as pairs of indexes in order. */
export function sharedUnits(ours, theirs) {
  const best = Array.from({ length: ours.length + 1 }, () => new Float64Array(theirs.length + 1));
  function movesFrom(i, j) {
    const [a, b] = [ours[i], theirs[j]];
    const isShared = a && a.key === b?.key && a.key !== GAP_KEY;
    return [
      isShared ? best[i + 1][j + 1] + (a.key === BREAK_KEY ? SCORE.break : SCORE.word) : -Infinity,
      a ? best[i + 1][j] + scoreOfSkipping(ours, i, theirs, j) : -Infinity,
      b ? best[i][j + 1] + scoreOfSkipping(theirs, j, ours, i) : -Infinity,
    ];
  }
  for (let i = ours.length; i >= 0; i--) {
    for (let j = theirs.length; j >= 0; j--)
      if (ours[i] || theirs[j]) best[i][j] = Math.max(...movesFrom(i, j));
  }

  const pairs = [];
  for (let [i, j] = [0, 0]; i < ours.length && j < theirs.length;) {
    const move = movesFrom(i, j).indexOf(best[i][j]);
    if (move === 0) pairs.push([i, j]);
    [i, j] = [i + Number(move !== 2), j + Number(move !== 1)];
  }
  return pairs;
}
