export { combineReadings } from './combine.js';
export { storedFinding } from './findings.js';
export { JUDGE_VERSION, judgeLabel } from './judge.js';
export { locateList } from './locate.js';
export {
  fitted,
  legibilityOf,
  listLikenessOf,
  restoreSpaces,
  withoutDoubts,
  wordsIn,
} from './print.js';
export { applyEdits } from './questions.js';
export { GAP, UNSURE } from './tokens.js';
export { letterTree } from './vocabulary.js';
