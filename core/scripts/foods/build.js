// Writes the app's nutrition table. docs/foods.md lists the files that the folder must hold.
import { writeFileSync } from 'node:fs';
import { TEXT_LIMITS } from '../../src/input/index.js';
import { termsOf } from '../../src/nutrition/words.js';
import { withCountedFirst, withoutRepeats } from './portions.js';
import { readCsv, readSources } from './sources.js';

const OUTPUT = new URL('../../src/nutrition/foods.generated.js', import.meta.url);
const MAX_KEYWORDS = 10;

const readPortion = (text) => {
  const [label, grams] = text.split('=');
  return { label: `1 ${label}`, grams: Number(grams) };
};

/** An id such as f92101900_flat-white borrows the figures of f92101900 for a food of its own. */
function everydayFood(row, sources) {
  const [sourceId, variant] = row.id.split('_');
  const source = sources.get(sourceId);
  if (!source) throw new Error(`everyday-foods.csv: no source has the food ${sourceId}`);
  const [name, ...aliases] = row.names.split(';');
  return {
    ...source,
    id: row.id,
    name,
    aliases,
    isEveryday: true,
    notes: variant ? '' : `${source.name} ${source.notes}`,
    timesReported: variant ? 0 : source.timesReported,
    servingGrams: Number(row.serving) || source.servingGrams,
    ownPortions: row.portions ? row.portions.split(';').map(readPortion) : [],
  };
}

function chooseFoods(folder) {
  const sources = new Map(readSources(folder).map((food) => [food.id, food]));
  const everyday = readCsv(import.meta.dirname, 'everyday-foods.csv').map((row) =>
    everydayFood(row, sources),
  );
  const renamed = new Set(everyday.map(({ id }) => id));
  const others = [...sources.values()]
    .filter(({ id, name, listed }) => listed && !renamed.has(id) && name.length <= TEXT_LIMITS.name)
    .sort((a, b) => b.timesReported - a.timesReported);

  const byName = new Map();
  for (const food of [...everyday, ...others]) {
    const key = termsOf(food.name).join(' ');
    if (!byName.has(key)) byName.set(key, food);
  }
  return [...byName.values()];
}

function keywordsOf({ name, aliases, notes }) {
  const named = new Set(termsOf([name, ...aliases, 'nfs all any type or and with'].join(';')));
  const unnamed = termsOf(notes).filter((term) => !named.has(term) && /^[a-z]{3,}$/.test(term));
  return [...new Set(unnamed)].slice(0, MAX_KEYWORDS);
}

const tenths = (value) => Math.round(value * 10) / 10;

function portionsText(food) {
  const { ownPortions = [] } = food;
  const [counted, ...rest] = withCountedFirst(food);
  const ownIsCounted = ownPortions.length > 0 && !/^1 (?:cup|\w+spoon)$/.test(ownPortions[0].label);
  const unlessServing = counted.label === '1 serving' ? [] : [counted];
  const ordered = ownIsCounted ? [...ownPortions, ...unlessServing] : [counted, ...ownPortions];
  return withoutRepeats([...ordered, ...rest])
    .map(({ label, grams }) => `${label}=${tenths(grams) || 0.1}`)
    .join(';');
}

function tableSource(foods) {
  const portionSets = [...new Set(foods.map(portionsText))];
  const rowOf = (food) =>
    [
      food.name,
      ...food.figures.map(tenths),
      Math.max(1, Math.round(food.servingGrams)),
      portionSets.indexOf(portionsText(food)),
      food.kind,
      Math.round(Math.log2(1 + food.timesReported)),
      food.isEveryday ? 1 : '',
      food.aliases.join(';'),
      keywordsOf(food).join(' '),
    ]
      .join('|')
      .replace(/\|+$/, '');
  const rows = foods.map((food) => `${JSON.stringify(food.id)}:${JSON.stringify(rowOf(food))}`);
  return `// Written by core/scripts/foods/build.js. Figures: USDA FNDDS 2021–2023 and SR28 (public domain)
// and CoFID 2021 (public sector information licensed under the Open Government Licence v3.0).
export const PORTION_SETS = [\n${portionSets.map((set) => JSON.stringify(set)).join(',\n')}\n];
export const ROWS = {\n${rows.join(',\n')}\n};
`;
}

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: node core/scripts/foods/build.js SOURCE_FOLDER');
  process.exit(2);
}
const foods = chooseFoods(folder);
writeFileSync(OUTPUT, tableSource(foods));
console.log(`Wrote ${foods.length} foods.`);
