// Writes the app's nutrition table. docs/foods.md lists the files that the folder must hold.
import { writeFileSync } from 'node:fs';
import { TEXT_LIMITS } from '../../src/input/index.js';
import { termsOf } from '../../src/nutrition/words.js';
import { indexModule, tableModule } from './output.js';
import { orderedPortions } from './portions.js';
import { readCsv, readSources } from './sources.js';

const OUTPUT = new URL('../../src/nutrition/', import.meta.url);
const LONGEST_FORMER_NAME = 44;

function readPortion(text) {
  const [label, grams] = text.split('=');
  return { label: `1 ${label}`, grams: Number(grams) };
}

/** An id such as f92101900_flat-white borrows the figures of f92101900 for a food of its own. */
function everydayFood(row, sources) {
  const [sourceId, variant] = row.id.split('_');
  const source = sources.get(sourceId);
  if (!source) throw new Error(`everydayFoods.csv: no source has the food ${sourceId}`);
  const [name, ...aliases] = row.names.split(';');
  return {
    ...source,
    id: row.id,
    name,
    aliases,
    isEveryday: true,
    formerName: variant ? undefined : source.name,
    notes: variant ? '' : `${source.name} ${source.notes}`,
    timesReported: variant ? Math.sqrt(source.timesReported) : source.timesReported,
    servingGrams: Number(row.serving) || source.servingGrams,
    ownPortions: row.portions ? row.portions.split(';').map(readPortion) : [],
  };
}

const mostEatenFirst = (a, b) => b.timesReported - a.timesReported;

const keyOf = (name) =>
  termsOf(name)
    .filter((term) => term !== 'plain')
    .sort()
    .join();

function chooseFoods(folder) {
  const sources = new Map(readSources(folder).map((food) => [food.id, food]));
  const everyday = readCsv(import.meta.dirname, 'everydayFoods.csv').map((row) =>
    everydayFood(row, sources),
  );
  const phrases = everyday.flatMap(({ name, aliases }) => [
    ...new Set([name, ...aliases].map((each) => termsOf(each).join(' '))),
  ]);
  const repeated = phrases.filter((phrase, at) => phrases.indexOf(phrase) < at);
  if (repeated.length > 0)
    throw new Error(`everydayFoods.csv: two foods are called ${repeated.join(', ')}`);

  const renamed = new Set(everyday.map(({ id }) => id));
  const taken = new Set(everyday.flatMap(({ name, aliases }) => [name, ...aliases].map(keyOf)));
  const claim = (name) => !taken.has(keyOf(name)) && taken.add(keyOf(name));
  // A renamed food still answers to the name that the rules gave it.
  for (const { aliases, formerName } of everyday.sort(mostEatenFirst))
    if (formerName?.length <= LONGEST_FORMER_NAME && claim(formerName)) aliases.push(formerName);

  // "Raw avocados, Florida" only clutters a search that has found "Avocado".
  const repeatsAFruit = ({ isRawFruit, name }) =>
    isRawFruit && taken.has(keyOf(name.replace(/^Raw |,.*/g, '')));
  const others = [...sources.values()]
    .filter(({ id, name, listed }) => listed && !renamed.has(id) && name.length <= TEXT_LIMITS.name)
    .filter((food) => !repeatsAFruit(food))
    .sort(mostEatenFirst)
    .filter(({ name }) => claim(name));
  return [...everyday, ...others];
}

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: node core/scripts/foods/build.js SOURCE_FOLDER');
  process.exit(2);
}
const foods = chooseFoods(folder).map((food) => ({ ...food, portions: orderedPortions(food) }));
writeFileSync(new URL('foods.generated.js', OUTPUT), tableModule(foods));
writeFileSync(new URL('index.generated.js', OUTPUT), indexModule(foods));
console.log(`Wrote ${foods.length} foods.`);
