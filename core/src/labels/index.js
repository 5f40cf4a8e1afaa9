export { storedFinding } from './findings.js';
export { judgeLabel } from './judge.js';
export { legibilityOf, locateList, restoreSpaces } from './print.js';
