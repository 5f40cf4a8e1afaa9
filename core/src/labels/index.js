export { storedFinding } from './findings.js';
export { judgeLabel } from './judge.js';
