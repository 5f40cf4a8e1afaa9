import { RANGES, TEXT_LIMITS } from '../../input/index.js';
import { MACROS, mealTypeAt, quickItem, totalsOf, usualClockOf } from '../../meals/index.js';
import { MAX_MEAL_ITEMS, nutrientFields } from '../../records/index.js';
import { isBlank, lineOf, normaliseHeading } from '../cells/text.js';
import { kcalOf } from '../cells/units.js';
import { contentId } from '../ids.js';
import { Skip } from '../Skip.js';

const MEAL_NAMES = Object.entries({
  snack: /snack|collation/,
  breakfast: /breakfast|frühstück|petitd[eé]j|desayuno|colazione|ontbijt/,
  lunch: /lunch|brunch|mittag|d[eé]jeuner|almuerzo|pranzo/,
  dinner: /dinner|supper|abendessen|d[iî]ner|cena/,
});
const SUM_OF_MEALS = /^(daily)?totals?$/;
const PLAIN_GRAMS = /^\d[\d.,]*\s*g$/i;
const MAXIMUM = Object.fromEntries(
  Object.entries(nutrientFields).map(([name, field]) => [name, field.maxValue]),
);
// Food with neither a meal's name nor a time could be any of the day's meals, or all of them.
const WHOLE_DAY = 'day';

function nutrientsOf(row, cells) {
  const energy = cells.quantity(row.energy, 'energy');
  if (!energy) throw new Skip('noEnergy');
  const nutrients = { kcal: kcalOf(energy) };
  for (const macro of MACROS) nutrients[macro] = cells.quantity(row[macro], macro)?.value ?? 0;
  const wrong = Object.keys(MAXIMUM).find(
    (name) => nutrients[name] < 0 || nutrients[name] > MAXIMUM[name],
  );
  if (wrong) throw new Skip('impossibleFigure', row[wrong] ?? row.energy);
  return totalsOf([nutrients]);
}

function itemOf(row, cells, app) {
  const named = isBlank(row.name) ? `${row.meal || 'Day’s total'} from ${app}` : row.name;
  const name = cells.name(named);
  const { kcal, proteinG, carbsG, fatG } = nutrientsOf(row, cells);
  const grams = PLAIN_GRAMS.test(row.amount) && cells.quantity(row.amount, 'amount').value;
  const isWeighed = grams >= RANGES.grams.min && grams <= RANGES.grams.max;
  if (isWeighed) return { name, grams, kcal, proteinG, carbsG, fatG };
  return Object.assign(quickItem({ name, kcal }), { proteinG, carbsG, fatG });
}

function read(row, cells, { format }) {
  const meal = normaliseHeading(row.meal);
  if (SUM_OF_MEALS.test(meal)) return undefined;
  const moment = cells.moment(row.date, row.time);
  const named = MEAL_NAMES.find(([, name]) => name.test(meal))?.[0];
  const type = named ?? (moment.clock && mealTypeAt(moment.clock));
  // The foods of a named meal belong together, and snacks by the hour. A row with no food is a meal.
  const sitting = named && named !== 'snack' ? '' : moment.clock?.slice(0, 2);
  const group = row.name === undefined ? row.row : [moment.date, meal, type, sitting].join();
  const eatenAt = cells.stamp(moment, usualClockOf(type));
  const item = itemOf(row, cells, format.app);
  return { row: row.row, day: moment.date, eatenAt, type, group, note: row.note, item };
}

function combine(servings) {
  const found = [];
  const mealsByGroup = new Map();
  for (const { row, day, eatenAt, type, group, note, item } of servings) {
    const meal = mealsByGroup.get(group);
    if (meal?.items.length < MAX_MEAL_ITEMS) {
      // `push` would leave every meal with room for a dozen more.
      meal.items = meal.items.concat(item);
      continue;
    }
    const fields = {
      eatenAt,
      type: type ?? 'snack',
      source: 'text',
      items: [item],
      ...(!isBlank(note) && { note: lineOf(note, TEXT_LIMITS.note) }),
    };
    mealsByGroup.set(group, fields);
    found.push({ row, day, key: type ?? WHOLE_DAY, fields });
  }
  return found;
}

const clashes = (held, { key, fields }) =>
  key === WHOLE_DAY ||
  held.type === fields.type ||
  held.id.startsWith(contentId({ day: held.date, key: WHOLE_DAY }));

export const meals = { read, combine, clashes };
