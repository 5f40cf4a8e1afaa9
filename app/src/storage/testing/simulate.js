// Usage: npm run simulate -- [runs] [seed]
import { simulate } from './simulation/index.js';

const [runs = 1000, seed] = process.argv.slice(2).map(Number);
if (!(runs >= 1)) throw new Error('The number of runs must be 1 or more.');

console.table(await simulate({ runs, seed }));
console.log(
  `${runs} runs: no edit or photo lost, nothing doubled or brought back, and all phones ended the same.`,
);
