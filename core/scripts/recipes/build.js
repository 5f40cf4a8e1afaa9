// Run after changing a recipe or the nutrition table: node core/scripts/recipes/build.js
import { writeFileSync } from 'node:fs';
import { computeMenu } from './menu.js';

const OUTPUT = new URL('../../src/recipes/menu/menu.generated.js', import.meta.url);

const dishes = computeMenu().map((dish) => JSON.stringify(dish));
writeFileSync(
  OUTPUT,
  `// Written by core/scripts/recipes/build.js from the cookbook and the nutrition table.
export const MENU = [\n${dishes.join(',\n')}\n];
`,
);
console.log(`Wrote ${dishes.length} dishes.`);
