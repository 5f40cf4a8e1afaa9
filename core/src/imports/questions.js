import { dateOf, yearOf } from '../dates/index.js';
import { possibleDateOrders } from './cells/dates.js';
import { isBlank } from './cells/text.js';
import { KG_PER, unitNamed } from './cells/units.js';

const optionsOf = (values) => values.map((value) => ({ value }));

function possibleWeightUnits({ format, units, rows }, tables) {
  const bare = rows.find(({ weight, unit }) => /^[\d.,e+]+$/i.test(weight) && !unitNamed(unit));
  const named = KG_PER[units.weight] ? units.weight : format.weightUnit;
  if (!bare || named) return { options: optionsOf([named]) };

  // MyFitnessPal names her unit only in its exercise file, which says nothing of a second table.
  const unnamed = tables.filter((table) => !table.format.app && !KG_PER[table.units.weight]);
  const hinted = tables.map((table) => table.units.bodyUnit).find(Boolean);
  const isHinted = hinted && !format.app && unnamed.length === 1;
  return { example: bare.weight, options: optionsOf(isHinted ? [hinted] : ['kg', 'lb']) };
}

const possiblePeople = ({ rows }) => ({
  options: optionsOf([...new Set(rows.map(({ person }) => person))].filter((it) => !isBlank(it))),
});

/**
 * What has to be settled before a table can be read, by topic: `dateOrder`, `weightUnit` and, for a
 * scale that several people use, `person`. Each has its `options`, and an `example` from the file.
 */
export function choicesFor(table, { tables, now }) {
  const dates = table.rows.flatMap(({ date, end }) => (end ? [date, end] : date));
  const isWeights = table.format.collection === 'weights';
  return {
    dateOrder: possibleDateOrders(dates, yearOf(dateOf(now))),
    ...(isWeights && {
      weightUnit: possibleWeightUnits(table, tables),
      person: possiblePeople(table),
    }),
  };
}

/** The choices that the files leave to her, as `{ table, file, topic, example, options }`. */
export const questionsOf = ({ tables }) =>
  tables.flatMap(({ file, choices }, table) =>
    Object.entries(choices)
      .filter(([, { options }]) => options.length > 1)
      .map(([topic, choice]) => ({ table, file, topic, ...choice })),
  );

/** What was read, with one of its questions settled. */
export const withAnswer = (reading, { table: place, topic }, value) => ({
  ...reading,
  tables: reading.tables.map((table, at) =>
    at === place
      ? { ...table, choices: { ...table.choices, [topic]: { options: optionsOf([value]) } } }
      : table,
  ),
});
