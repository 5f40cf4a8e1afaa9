// Writes the phone's nutrition table and the server's. docs/foods.md lists the files that it needs.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { TEXT_LIMITS } from '../../src/input/index.js';
import { grouped } from './csv.js';
import { readMenus } from './menus.js';
import { tableModule } from './output.js';
import { keyOf, readDishes, readEverydayFoods, withPlainFoods } from './ownFiles.js';
import { readSources } from './sources.js';

const PHONE_TABLE = new URL('../../src/nutrition/data/foods.generated.js', import.meta.url);
const ONLINE_TABLE = new URL('../../src/nutrition/online/foods.generated.js', import.meta.url);

function refuseSharedNames(foods) {
  const keys = foods.flatMap(({ names }) => [...new Set(names.map(keyOf))]);
  const shared = [...grouped(keys, String)].filter(([, all]) => all.length > 1).map(([key]) => key);
  if (shared.length > 0) throw new Error(`Two foods are called ${shared.join(', ')}`);
}

/** Meals and recipes hold ids, so none may go. */
function refuseLostIds(foods) {
  const kept = new Set(foods.map(({ id }) => id));
  const shipped = existsSync(PHONE_TABLE) ? readFileSync(PHONE_TABLE, 'utf8') : '';
  const lost = (shipped.match(/(?<=^|`)[\w-]+(?=\|)/gm) ?? []).filter((id) => !kept.has(id));
  if (lost.length > 0) throw new Error(`These foods would lose their ids: ${lost.join(', ')}`);
}

const isUsable = ({ names, figures: [kcal, ...macros], servingGrams }) =>
  names[0]?.length <= TEXT_LIMITS.name &&
  !/[|;]/.test(names[0]) &&
  kcal <= 902 &&
  macros.reduce((sum, grams) => sum + grams) <= 106 &&
  servingGrams <= 3000;

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: node core/scripts/foods/build.js SOURCE_FOLDER');
  process.exit(2);
}

const sources = new Map(readSources(folder).map((food) => [food.id, food]));
const everyday = readEverydayFoods(sources);
const recipes = readDishes(sources, everyday);
[everyday, recipes].forEach(refuseSharedNames);
const dishes = recipes.filter(({ isOnAMenu }) => !isOnAMenu);
// A dish takes its names from the rough stand-in that had them, which keeps its id.
const dishNames = new Set(dishes.flatMap(({ names }) => names.map(keyOf)));
for (const food of everyday)
  food.takenNames = food.names.filter((name) => dishNames.has(keyOf(name)));

const renamed = new Set(everyday.map(({ id }) => id));
const others = [...sources.values()].filter((food) => !renamed.has(food.id) && isUsable(food));
// The dishes are made up first, since their eggs and vegetables are cooked in fat.
const onPhone = withPlainFoods(sources, [
  ...everyday,
  ...dishes,
  ...others.filter((food) => food.onPhone),
]);
const longTail = [
  ...recipes.filter(({ isOnAMenu }) => isOnAMenu),
  ...readMenus(folder).filter(isUsable),
  ...others.filter((food) => food.online && !food.onPhone),
];
const online = [...grouped(longTail, ({ names }) => names[0]).values()].map(([first]) => first);

refuseLostIds(onPhone);
writeFileSync(PHONE_TABLE, tableModule(onPhone));
writeFileSync(ONLINE_TABLE, tableModule(online));
console.log(
  `Wrote ${onPhone.length} foods for the phone, ${dishes.length} of them dishes, and ${online.length} for the server.`,
);
