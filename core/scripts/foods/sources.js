// Reads the three public tables into one shape. `listed` marks the foods that ship unasked;
// the rest ship only when everydayFoods.csv names them.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { spokenName } from './names.js';
import { householdPortions } from './portions.js';

export const readCsv = (...parts) =>
  Papa.parse(readFileSync(path.join(...parts), 'utf8'), { header: true, skipEmptyLines: true })
    .data;

function grouped(rows, key) {
  const groups = new Map();
  for (const row of rows) groups.set(row[key], [...(groups.get(row[key]) ?? []), row]);
  return (value) => groups.get(value) ?? [];
}

const basics = (id, row, carbs) => ({
  id,
  name: spokenName(row.description),
  figures: [row.kcal, row.protein_g, carbs, row.fat_g].map(Number),
  group: 'other',
  timesReported: 0,
  aliases: [],
  notes: '',
});

const kindFrom = (kinds, code) => kinds.find(([, pattern]) => pattern.test(code))?.[0] ?? 'other';

const SURVEY_KINDS = [
  ['alcohol', /^75/],
  ['brew', /^73/],
  ['milk', /^(?:10|1404|1902)/],
  ['drink', /^(?:7|12|14)/],
  ['dish', /^3/],
  ['topping', /^8/],
  ['ingredient', /^(?:16|2|60|64)/],
];
const SURVEY_GROUPS = [
  ['yogurt', /^(?:18|1904)/],
  ['shake', /^(?:1[24]|7208|9802)/],
  ['cheese', /^16/],
  ['milk', /^1/],
  ['meat', /^2[024]/],
  ['cured', /^26/],
  ['dish', /^3/],
  ['bread', /^42/],
  ['cereal', /^4[68]/],
  ['snack', /^5[02]/],
  ['sweet', /^(?:44|5)/],
  ['vegetable', /^64/],
  ['drink', /^7/],
  ['topping', /^8/],
];
const NOT_FOR_ADULTS =
  /^(?:Infant|Toddler|Baby|Topping from)|, baby$|school|as ingredient|for use (?:on|with)|from Puerto Rican/;
// Rows that differ from a neighbour only in a fat or a dressing that nobody would name.
const TOO_FINE =
  /made with (?:margarine|animal fat|(?:light )?mayonnaise-type|light (?:creamy|Italian))|reduced sodium, cooked|^Rice, \w+, with .*(?:fat added|NS as to fat)$/;
const CUPS_IN_A_MAIN_DISH = 1.5;

/** The survey falls back on a cup or less of a main dish, which is far short of a plate. */
function surveyServing(kind, unspecified, portions) {
  const cup = portions.find(({ label }) => label === '1 cup')?.grams;
  const isServedByTheCup = portions.every(({ label }) =>
    /cup|can|bowl|package|meal|container/.test(label),
  );
  if (kind === 'dish' && cup && isServedByTheCup)
    return Math.min(cup * CUPS_IN_A_MAIN_DISH, 2 * (unspecified || cup));
  return unspecified || portions[0]?.grams || 100;
}

function surveyFoods(folder) {
  const portionsOf = grouped(readCsv(folder, 'fndds-portions.csv'), 'food_code');
  const reportsOf = grouped(readCsv(folder, 'fndds-popularity.csv'), 'food_code');
  return readCsv(folder, 'fndds-foods.csv').map((row) => {
    const all = portionsOf(row.food_code).map((each) => ({
      label: each.portion,
      grams: Number(each.grams),
    }));
    const unspecified = all.find(({ label }) => label === 'Quantity not specified')?.grams;
    const portions = householdPortions(all);
    const kind = kindFrom(SURVEY_KINDS, row.category_code);
    const isRawFruit = row.category_code.startsWith('60') && row.description.endsWith(', raw');
    const description = isRawFruit ? row.description.replace(/, raw$/, '') : row.description;
    return {
      ...basics(`f${row.food_code}`, { ...row, description }, row.carbs_g),
      kind,
      group: kindFrom(SURVEY_GROUPS, row.category_code),
      portions,
      servingGrams: surveyServing(kind, unspecified, portions),
      timesReported: Number(reportsOf(row.food_code)[0]?.times_reported ?? 0),
      notes: `${isRawFruit ? 'raw;' : ''}${row.additional_descriptions}`.replace(
        /\b(?:NS as to|not?|without|excl\w+) [^;]*/gi,
        '',
      ),
      listed: !NOT_FOR_ADULTS.test(row.description) && !TOO_FINE.test(row.description),
    };
  });
}

const PANTRY = {
  'Spices and Herbs': /./,
  'Cereal Grains and Pasta': /./,
  'Nut and Seed Products': /raw|dried|butter|flour/,
  'Vegetables and Vegetable Products': /\braw$/,
  'Fruits and Fruit Juices': /\braw\b/,
  'Legumes and Legume Products': /\braw\b|^Tofu|^Tempeh|flour/,
  'Finfish and Shellfish Products': /\braw$|smoked/,
  'Poultry Products': /(?:meat only|meat and skin|ground), raw$/,
};
const BRANDED = /[A-Z]{3}/;

function referenceFoods(folder) {
  const weightsOf = grouped(readCsv(folder, 'sr28-weights.csv'), 'ndb_no');
  return readCsv(folder, 'sr28-foods.csv').map((row) => {
    const portions = householdPortions(
      weightsOf(row.ndb_no).map(({ amount, measure, grams }) => ({
        label: `1 ${measure}`,
        grams: grams / amount,
      })),
    );
    const isSeasoning = row.category === 'Spices and Herbs';
    const isDense = row.kcal > 300;
    return {
      ...basics(`s${row.ndb_no}`, row, row.carbs_g),
      kind: 'ingredient',
      portions,
      servingGrams: (isSeasoning && 2) || (isDense && 40) || 100,
      notes: row.common_names,
      isRawFruit: row.category === 'Fruits and Fruit Juices',
      listed:
        portions.length > 0 &&
        PANTRY[row.category]?.test(row.description) &&
        !BRANDED.test(row.description),
    };
  });
}

// CoFID has no portions, so its dishes and bakes take a serving by food group.
const BRITISH_SERVINGS = [
  [/^(?:MR|DR|JR)/, 'dish', 300],
  [/^WA[AC]/, 'dish', 300],
  [/^AM/, 'other', 15],
  [/^A[NP]/, 'other', 65],
  [/^(?:AS|BR)/, 'other', 130],
];

const NOT_BY_THE_SERVING =
  /weighed|raw|uncooked|dried|powder|condensed|reduced fat|skimmed| oil|with butter|samosa|pakora|fritter|cutlet|rissole|burger|croquette|falafel|dosa|coleslaw|guacamole|sushi|sauce,/i;

const britishFoods = (folder) =>
  readCsv(folder, 'cofid-foods.csv').map((row) => {
    const [pattern, kind = 'other', servingGrams = 100] =
      BRITISH_SERVINGS.find(([group]) => group.test(row.group)) ?? [];
    // The American tables count fibre as carbohydrate, and one table should have one meaning.
    const carbs = Number(row.carbs_available_g) + Number(row.fibre_g);
    return {
      ...basics(`c${row.code}`, row, carbs),
      kind: row.group.startsWith('Q') ? 'alcohol' : kind,
      portions: [],
      servingGrams,
      listed: Boolean(pattern && row.kcal) && !NOT_BY_THE_SERVING.test(row.description),
    };
  });

export const readSources = (folder) =>
  [surveyFoods, referenceFoods, britishFoods].flatMap((read) => read(folder));
