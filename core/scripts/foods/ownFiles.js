// Reads this folder's own tables: everydayFoods.csv, plainFoods.csv and the dishes of each region.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { RESTAURANTS } from '../../src/nutrition/lexicon/sellers.js';
import { termsOf } from '../../src/nutrition/words.js';
import { readCsv } from './csv.js';

const DISHES = path.join(import.meta.dirname, 'dishes');
// The folder of chains' dishes and rarer brands, which only the server has.
const ONLINE = 'online';
// An ingredient below this share of a dish's weight, such as the egg in a batter, is not one of its parts.
const MIN_PART_SHARE = 0.03;

export const keyOf = (name) => termsOf(name).join('');

const slugOf = (name) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9 -]/g, '')
    .trim()
    .replace(/[ -]+/g, '-');

function readPortion(text) {
  const [label, grams] = text.split('=');
  return { label: `1 ${label}`, grams: Number(grams) };
}

/** The survey spreads "chicken breast" over dozens of codes, so a name has the reports of them all. */
function reportCounter(sources) {
  const reported = [...sources.values()]
    .filter(({ timesReported }) => timesReported > 0)
    .map((food) => ({ ...food, terms: new Set(termsOf(food.description)) }));
  return (name, group) => {
    const terms = termsOf(name.replace(/[,(].*/, ''));
    return reported
      .filter((food) => food.group === group && terms.every((term) => food.terms.has(term)))
      .reduce((sum, food) => sum + food.timesReported, 0);
  };
}

/** An id such as f92101900_flat-white borrows the figures of f92101900 for a food of its own. */
export function readEverydayFoods(sources) {
  const reportsOf = reportCounter(sources);
  return readCsv(import.meta.dirname, 'everydayFoods.csv').map((row) => {
    const names = row.names.split(';');
    const [sourceId, variant] = row.id.split('_');
    const source = sources.get(sourceId);
    if (!source) throw new Error(`everydayFoods.csv: no source has the food ${sourceId}`);
    return {
      ...source,
      ...(variant && { description: '', keywords: '' }),
      timesReported: Math.max(
        reportsOf(names[0], source.group),
        source.timesReported ** (variant ? 0.5 : 1),
      ),
      id: row.id,
      names,
      group: row.group || source.group,
      isEveryday: true,
      servingGrams: Number(row.serving) || source.servingGrams,
      ownPortions: row.portions ? row.portions.split(';').map(readPortion) : [],
    };
  });
}

/** A dish's portions: "bowl" is the whole recipe, "6 piece" a sixth of it, and "cup=240" a weight. */
const dishPortions = (text, grams) =>
  text.split(';').map((portion) => {
    const [, count = 1, label] = /^(?:([\d.]+) )?(.+)$/.exec(portion);
    return label.includes('=') ? readPortion(label) : { label: `1 ${label}`, grams: grams / count };
  });

/**
 * A recipe is one serving, as weights of everyday foods, other dishes or sources' ids. One that
 * is a single source's food has that food's measured figures; any other is an estimate, "r_…".
 */
export function readDishes(sources, everyday) {
  const known = new Map(everyday.flatMap((food) => food.names.map((name) => [keyOf(name), food])));
  const rows = readdirSync(DISHES, { recursive: true })
    .filter((file) => file.endsWith('.csv'))
    .sort()
    .flatMap((file) => readCsv(DISHES, file).map((row) => ({ ...row, file })));
  const rowsByName = new Map(
    rows.flatMap((row) => row.names.split(';').map((name) => [keyOf(name), row])),
  );
  const foodCalled = (key) =>
    known.get(key) ?? (rowsByName.has(key) && readDish(rowsByName.get(key)));
  function readDish({ file, ...row }) {
    const names = row.names.split(';');
    const ingredients = row.recipe.split(';').map((text) => {
      const [, grams, name] = /^([\d.]+) (.+)$/.exec(text) ?? [];
      const food = name && (sources.get(name) ?? foodCalled(keyOf(name)));
      if (!food) throw new Error(`${file}: ${names[0]} has an unknown ingredient, "${text}"`);
      return { food, name, grams: Number(grams) };
    });
    const grams = ingredients.reduce((sum, each) => sum + each.grams, 0);
    const isMeasured = ingredients.length === 1 && sources.has(ingredients[0].name);
    return {
      id: `${isMeasured ? ingredients[0].name : 'r'}_${slugOf(names[0])}`,
      names,
      figures: [0, 1, 2, 3].map(
        (at) =>
          ingredients.reduce((sum, each) => sum + each.food.figures[at] * each.grams, 0) / grams,
      ),
      group: row.group,
      servingGrams: grams,
      portions: [],
      ownPortions: dishPortions(row.portions, grams),
      parts: ingredients
        .filter((each) => each.grams >= MIN_PART_SHARE * grams && !sources.has(each.name))
        .flatMap(({ name, food }) => [
          ...termsOf(name),
          ...(food.parts ?? []),
          ...(food.group === 'cheese' ? ['cheese'] : []),
        ]),
      // A chain's dish is much the same whichever of these it is ordered with.
      keywords:
        RESTAURANTS.has(termsOf(names[0])[0]) && row.group !== 'sweet'
          ? 'chicken beef pork steak tofu vegetable'
          : '',
      isEveryday: path.dirname(file) !== ONLINE,
      isOnAMenu: path.dirname(file) === ONLINE,
    };
  }
  return rows.map((row) => {
    const dish = readDish(row);
    for (const name of dish.names) known.set(keyOf(name), dish);
    return dish;
  });
}

/**
 * The survey cooks plain beans, eggs and vegetables in fat without saying so. Each one's names go to
 * a food with the figures of a plain row, and its id stays, under a name that tells of the fat.
 */
export function withPlainFoods(sources, foods) {
  const plainIds = new Map(
    readCsv(import.meta.dirname, 'plainFoods.csv').map(({ id, plain }) => [id, plain]),
  );
  return foods.flatMap((food) => {
    if (!plainIds.has(food.id)) return food;
    const { id, figures } = sources.get(plainIds.get(food.id));
    const unlisted = { description: '', keywords: '', timesReported: 0, isEveryday: false };
    return [
      { ...food, id: `${id}_${food.id}`, figures },
      { ...food, ...unlisted, names: [`${food.names[0]}, fat added`] },
    ];
  });
}
