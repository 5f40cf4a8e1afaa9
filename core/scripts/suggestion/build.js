// Run after changing boughtMeals.js or the nutrition table: node core/scripts/suggestion/build.js
import { writeFileSync } from 'node:fs';
import { computeBoughtMeals } from './boughtMeals.js';

const meals = computeBoughtMeals().map((meal) => JSON.stringify(meal));
writeFileSync(
  new URL('../../src/suggestion/boughtMeals.generated.js', import.meta.url),
  `// Written by core/scripts/suggestion/build.js, so that Home need not load the nutrition table.
export const BOUGHT_MEALS = [\n${meals.join(',\n')}\n];
`,
);
console.log(`Wrote ${meals.length} meals.`);
