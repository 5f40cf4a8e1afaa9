// Reads the public tables into one shape. A food that is `onPhone` ships in the app, one that is
// `online` ships on the server, and any food ships in the app once one of our own files names it.
import { grouped, readCsv } from './csv.js';
import { britishGroup, referenceGroup, surveyGroup, taiwaneseGroup } from './groups.js';
import { spokenName } from './names.js';
import { householdPortions } from './portions.js';

const basics = (id, row, name, carbs = row.carbs_g) => ({
  id,
  names: [name],
  figures: [row.kcal, row.protein_g, carbs, row.fat_g].map(Number),
  description: row.description,
  group: 'other',
  portions: [],
  servingGrams: 100,
  timesReported: 0,
  keywords: '',
});

const NOT_FOR_ADULTS =
  /^(?:Infant|Toddler|Baby|Topping from)|, baby$|school|as ingredient|for use (?:on|with)/;
const CUPS_IN_A_MAIN_DISH = 1.5;

/** The survey falls back on a cup or less of a main dish, which is far short of a plate. */
function surveyServing(group, unspecified, portions) {
  const cup = portions.find(({ label }) => label === '1 cup')?.grams;
  const isServedByTheCup = portions.every(({ label }) =>
    /cup|can|bowl|package|meal|container/.test(label),
  );
  if (/dish|soup/.test(group) && cup && isServedByTheCup)
    return Math.min(cup * CUPS_IN_A_MAIN_DISH, 2 * (unspecified || cup));
  return unspecified || portions[0]?.grams || 100;
}

function surveyFoods(folder) {
  const byCode = (file) => grouped(readCsv(folder, file), (row) => row.food_code);
  const [portionRows, reports] = ['fndds-portions.csv', 'fndds-popularity.csv'].map(byCode);
  return readCsv(folder, 'fndds-foods.csv').map((row) => {
    const all = (portionRows.get(row.food_code) ?? []).map((each) => ({
      label: each.portion,
      grams: Number(each.grams),
    }));
    const unspecified = all.find(({ label }) => label === 'Quantity not specified')?.grams;
    const portions = householdPortions(all);
    const group = surveyGroup(row.category_code);
    const name = spokenName(
      group === 'fruit' ? row.description.replace(/, raw$/, '') : row.description,
    );
    return {
      ...basics(`f${row.food_code}`, row, name),
      // The survey's tea with milk is a sweet chai latte, which nobody means by those words.
      description: row.description.replace(/^Tea, hot, with milk$/, ''),
      group,
      portions,
      servingGrams: surveyServing(group, unspecified, portions),
      timesReported: Number(reports.get(row.food_code)?.[0].times_reported ?? 0),
      keywords: row.additional_descriptions.replace(
        /\b(?:NS as to|not?|without|excl\w+) [^;]*/gi,
        '',
      ),
      onPhone: !NOT_FOR_ADULTS.test(row.description),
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

const unshouted = (text) =>
  text.replace(/\b[A-Z][A-Z']{2,}/g, (word) => word[0] + word.slice(1).toLowerCase());

function referenceFoods(folder) {
  const weights = grouped(readCsv(folder, 'sr28-weights.csv'), (row) => row.ndb_no);
  return readCsv(folder, 'sr28-foods.csv').map((row) => {
    const portions = householdPortions(
      (weights.get(row.ndb_no) ?? []).map(({ amount, measure, grams }) => ({
        label: `1 ${measure}`,
        grams: grams / amount,
      })),
    );
    const group = referenceGroup(row.category);
    const isBranded = BRANDED.test(row.description);
    const usual = (group === 'spice' && 2) || (row.kcal > 300 && 40) || 100;
    return {
      ...basics(`s${row.ndb_no}`, row, spokenName(unshouted(row.description))),
      group,
      portions,
      servingGrams: (isBranded && Number(weights.get(row.ndb_no)?.[0].grams)) || usual,
      keywords: row.common_names,
      onPhone: portions.length > 0 && PANTRY[row.category]?.test(row.description) && !isBranded,
      // Its chain menus are older than MenuStat's.
      online: isBranded && !/^(?:Baby|Fast|Restaurant)/.test(row.category),
    };
  });
}

// CoFID has no portions, so its dishes and bakes take a serving by food group.
const BRITISH_SERVINGS = [
  [/^(?:MR|DR|JR|WA[AC])/, 300],
  [/^AM/, 15],
  [/^A[NP]/, 65],
  [/^(?:AS|BR)/, 130],
];

const NOT_BY_THE_SERVING =
  /weighed|raw|uncooked|dried|powder|condensed|reduced fat|skimmed| oil|with butter|samosa|pakora|fritter|cutlet|rissole|burger|croquette|falafel|dosa|coleslaw|guacamole|sushi|sauce,/i;

const britishFoods = (folder) =>
  readCsv(folder, 'cofid-foods.csv').map((row) => {
    const [, servingGrams] = BRITISH_SERVINGS.find(([group]) => group.test(row.group)) ?? [];
    // The American tables count fibre as carbohydrate, and one table should have one meaning.
    const carbs = Number(row.carbs_available_g) + Number(row.fibre_g);
    return {
      ...basics(`c${row.code}`, row, spokenName(row.description), carbs),
      group: britishGroup(row.group),
      servingGrams: servingGrams ?? 100,
      onPhone: Boolean(servingGrams && row.kcal) && !NOT_BY_THE_SERVING.test(row.description),
      online: Boolean(row.kcal) && !/weighed/.test(row.description),
    };
  });

const unflagged = (folder, file) => readCsv(folder, file).filter(({ flag }) => !flag);

const singaporeanFoods = (folder) =>
  unflagged(folder, 'singapore-foods.csv').map((row) => basics(`g${row.id}`, row, row.name));

/** These two tables have no servings, so a rich food is taken to be eaten in a smaller amount. */
const servingByEnergy = ({ kcal }) => (kcal > 350 && 30) || (kcal > 250 && 60) || 100;

const taiwaneseFoods = (folder) =>
  unflagged(folder, 'taiwan-foods.csv').map((row) => {
    const names = [
      row.local_name.replace(/^冷[凍藏],?|平均值|\(.*/g, ''),
      ...row.other_names.split(','),
    ];
    const group = taiwaneseGroup(row.id);
    return {
      ...basics(`t${row.id}`, row, ''),
      names: names.filter((name) => /^\p{Script=Han}{2,}$/u.test(name)),
      group,
      servingGrams: { drink: 350, sauce: 15 }[group] ?? servingByEnergy(row),
      // Dry grains, pulses, noodles and powders go by the same names as what is made of them.
      online: !(/^[AHO]|^R[1248]/.test(row.id) && row.kcal > 250),
    };
  });

const japaneseFoods = (folder) =>
  unflagged(folder, 'japan-foods.csv').map((row) => ({
    ...basics(
      `j${row.id}`,
      row,
      row.local_name.split(' ').find((word) => /^[^＜（［].*[^類]$/.test(word)),
    ),
    group: row.group === '15' ? 'sweet' : 'dish',
    servingGrams: servingByEnergy(row),
    // Its sweets and dishes have the names that people use; the rest are catalogued by species.
    online: /^1[58]$/.test(row.group),
  }));

export const readSources = (folder) =>
  [
    surveyFoods,
    referenceFoods,
    britishFoods,
    singaporeanFoods,
    taiwaneseFoods,
    japaneseFoods,
  ].flatMap((read) => read(folder));
