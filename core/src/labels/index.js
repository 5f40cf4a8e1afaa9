export { storedFinding } from './findings.js';
export { judgeLabel } from './judge.js';
export { legibilityOf, listLikenessOf, locateList, restoreSpaces } from './print.js';
export { letterTree } from './vocabulary.js';
