import assert from 'node:assert/strict';
import { it } from 'node:test';
import { exportedRecord } from '../export/index.js';
import {
  CLUE,
  CRONOMETER,
  DRIP,
  FLO,
  MY_FITNESS_PAL,
  OLD_CLUE,
  OLD_ZERO,
  planFor,
  WITHINGS,
  ZERO,
} from './testing/index.js';

// West of Greenwich, where a date read as UTC would move to the day before.
process.env.TZ = 'America/Chicago';

const pluck = (list, ...fields) => list.map((each) => fields.map((field) => each[field]));
const periodsIn = async (files, options) =>
  pluck((await planFor(files, options)).records.periods, 'startDate', 'endDate');
const weightsIn = async (text, options) =>
  pluck((await planFor({ 'any.txt': text }, options)).records.weights, 'date', 'kg');

it('reads MyFitnessPal, with no grams and with the unit that its exercise file names', async () => {
  const { records, questions, skipped } = await planFor(MY_FITNESS_PAL);
  assert.deepEqual(questions, []);
  assert.deepEqual(pluck(records.meals, 'eatenAt', 'type'), [
    ['2024-03-01T13:00:00-06:00', 'lunch'],
    ['2024-03-01T08:15:00-06:00', 'breakfast'],
    ['2024-03-14T19:00:00-05:00', 'dinner'],
    ['2024-03-14T16:00:00-05:00', 'snack'],
  ]);
  const { items, note } = exportedRecord(records.meals[1]);
  const name = 'Breakfast from MyFitnessPal';
  assert.deepEqual(items, [
    { name, kcal: 355, proteinG: 16.5, carbsG: 44.5, fatG: 12, unweighed: true },
  ]);
  assert.equal(note, 'Oats, again');
  assert.deepEqual(pluck(records.weights, 'kg'), [[63.96], [63.32]]);
  assert.deepEqual(pluck(records.workoutLogs, 'workoutId', 'minutes', 'estKcal'), [
    ['walk', 35, 120],
  ]);
  assert.deepEqual(pluck(skipped, 'row', 'reason'), [
    [3, 'notAWorkout'],
    [4, 'noMinutes'],
  ]);
});

it('turns kilojoules into kcal', async () => {
  const { records } = await planFor({
    a: 'Date,Meal,Kilojoules\n2024-03-01,Lunch,2092\n',
    b: 'Date,Exercise Kilojoules,Exercise Minutes,Exercise\n2024-03-01,418.4,20,Running\n',
  });
  assert.equal(records.meals[0].items[0].kcal, 500);
  assert.deepEqual(pluck(records.workoutLogs, 'name', 'estKcal'), [['Running', 100]]);
});

it('gathers Cronometer’s servings into meals, and does not count its summary as well', async () => {
  const { records, reasons } = await planFor(CRONOMETER);
  assert.deepEqual(
    records.meals
      .map(exportedRecord)
      .map(({ type, items }) => [type, ...pluck(items, 'name', 'grams', 'carbsG')]),
    [
      ['breakfast', ['Eggs, Cooked', undefined, 1.1], ['Crème fraîche', 30, 0.8]],
      ['snack', ['Latte', undefined, 9.1]],
      ['snack', ['Pizza, 12" crust', 450, 149.9]],
    ],
  );
  assert.deepEqual(pluck(records.weights, 'kg'), [[63.2], [62.82]]);
  assert.deepEqual(pluck(records.workoutLogs, 'workoutId', 'estKcal'), [
    ['ride', 118],
    ['ride', 118],
  ]);
  assert.notEqual(records.workoutLogs[0].id, records.workoutLogs[1].id);
  assert.deepEqual(reasons, ['noEnergy', 'inAnotherFile', 'inAnotherFile']);
});

it('falls back on Cronometer’s summary when its servings have no nutrients', async () => {
  const { records, reasons } = await planFor({
    'servings.csv': 'Day,Group,Food Name,Amount\n2024-04-02,Lunch,Rice,100 g\n',
    'dailysummary.csv':
      'Date,Group,Energy (kcal),Carbs (g),Fat (g),Protein (g)\n2024-04-02,Lunch,130,28,0,3\n2024-04-02,Total,130,28,0,3\n',
  });
  assert.deepEqual(reasons, ['noNutrients']);
  assert.deepEqual(
    records.meals.map(({ type, items }) => [type, items[0].kcal]),
    [['lunch', 130]],
  );
});

it('reads Zero’s fasts in her zone, without false starts, repeats or impossible weights', async () => {
  const { records, reasons } = await planFor(ZERO);
  assert.deepEqual(pluck(records.fasts, 'start', 'targetHours', 'state'), [
    ['2024-05-01T18:30:00-05:00', 16, 'completed'],
    ['2024-05-03T13:00:00-05:00', 16, 'broken_early'],
    ['2024-05-10T13:00:00-05:00', 24, 'completed'],
  ]);
  assert.deepEqual(pluck(records.weights, 'createdAt'), [['2024-05-02T01:10:20-05:00']]);
  assert.deepEqual(reasons, ['unendedFast', 'overlappingFast', 'impossibleWeight', 'repeated']);
});

it('finds the end of a fast in Zero’s old table from its hours', async () => {
  assert.deepEqual(pluck((await planFor(OLD_ZERO)).records.fasts, 'start', 'end', 'state'), [
    ['2021-03-02T20:15:00-06:00', '2021-03-03T09:40:00-06:00', 'completed'],
    ['2021-03-19T14:10:00-05:00', '2021-03-21T09:30:00-05:00', 'completed'],
  ]);
});

it('joins days of bleeding into periods, without spotting, predictions or excluded days', async () => {
  assert.deepEqual(await periodsIn(CLUE), [
    ['2024-01-03', '2024-01-07'],
    ['2024-02-01', '2024-02-02'],
  ]);
  assert.deepEqual(await periodsIn(OLD_CLUE), [['2021-01-01', '2021-01-02']]);
  assert.deepEqual(await periodsIn(DRIP), [['2022-09-15', '2022-09-18']]);
  assert.deepEqual(await periodsIn(FLO), [
    ['2023-06-04', '2023-06-08'],
    ['2023-07-02', '2023-07-06'],
  ]);
  assert.deepEqual((await planFor(FLO)).reasons, ['notAPeriod', 'predictedPeriod']);
});

it('leaves a period open if it is still running', async () => {
  const now = Date.parse('2023-07-03T18:00:00Z');
  assert.deepEqual((await periodsIn(FLO, { now })).at(-1), ['2023-07-02', null]);
});

it('reads any table with a date and a weight', async () => {
  assert.equal((await planFor(WITHINGS)).records.weights.length, 3);
  for (const text of [
    '\uFEFFTime of Measurement,Fat-free Body Weight(lb),Weight(lb)\n"June 23, 2021 9:34:26 PM",99.0,135.58\n',
    'Time of Measurement, Weight(kg),BMI\n23 Jun 2021 at 10:39:35,61.5, \n24 Jun 2021 at 08:00:00, --, \n',
    'No.,Date,Time,Optimal weight(kg),Weight(kg)\n1,2021.06.23,07:30:00,58,61.5\n',
    '"caliper1","dateTime","water","weight"\n"0.0","2021-06-23 20:45","55.0","61.5"\n',
    'Datum;Gewicht (kg)\nMi., 23. Juni 2021;61,5\n',
    'date,weight\n23/06/2021,9 st 9.58 lb\n',
    'Date,Weight\n,kg\n44370,61.5\n',
    'timestamp,weight_kg\n2021-06-23T00:00:00Z,61.500\n',
    '20210623\t61.5 kg\n',
    'Day,Date recorded,Goal weight (kg),Weight (kg) morning\nWed,2021-06-23,58,61.5\n',
  ])
    assert.deepEqual(await weightsIn(text), [['2021-06-23', 61.5]], text);
});

it('does not take lifted weights, or a later table, for hers', async () => {
  const lifts = await planFor({ 'gym.csv': 'Date,Weight (kg),Reps\n2024-03-01,60,8\n' });
  assert.deepEqual(lifts.reasons, ['unknownFile']);
  const sections = 'Date,Weight (kg)\n2024-03-01,61\n\nSleep\nDate,Minutes awake\n2024-03-02,58\n';
  assert.deepEqual(await weightsIn(sections), [['2024-03-01', 61]]);
});

it('does not take the weights in a food diary for hers', async () => {
  const table = (header, ...rows) =>
    [header, ...rows.map((row, day) => `2024-03-0${day + 1},${row}`)].join('\n');
  for (const diary of [
    table('Date,Food,Weight', 'Oats,50', 'Oats,55'),
    table('Date,Name,Weight,Calories', 'Oats,50,190', 'Egg,60,85'),
    table('Datum,Lebensmittel,Gewicht', 'Hafer,50', 'Reis,180', 'Ei,60', 'Lachs,120'),
  ]) {
    const { questions, reasons } = await planFor({ 'diary.csv': diary });
    assert.deepEqual([questions, reasons], [[], ['notBodyWeight']], diary);
  }
  for (const hers of [
    table('Date,Weight,Calories,Protein', '61.5,1500,90', '61.2,1620,85'),
    table('Date,Weight (kg),Food', '61.5,Pizza', '61.2,Salad'),
    table('Date,Weight,Food', '61.5 kg,Pizza', '61.2 kg,Salad'),
    table('Date,Body weight,Food', '61.5,Pizza', '61.2,Salad'),
  ]) {
    const { records } = await planFor({ 'mine.csv': hers }, { weightUnit: 'kg' });
    assert.deepEqual(pluck(records.weights, 'kg'), [[61.5], [61.2]], hers);
  }
});

it('asks what the file does not say, with an example, and imports nothing on a guess', async () => {
  const text =
    'Date,Weight,Person\n01/01/2024,141.2,Maya\n02/04/2024,140,Maya\n03/04/2024,180,Sam\n';
  const { questions, records, reasons } = await planFor({ 'mine.csv': text });
  assert.deepEqual(pluck(questions, 'topic', 'example'), [
    ['dateOrder', '02/04/2024'],
    ['weightUnit', '141.2'],
    ['person', undefined],
  ]);
  assert.deepEqual(pluck(questions[0].options, 'date'), [['2024-04-02'], ['2024-02-04']]);
  assert.deepEqual(records, {});
  assert.deepEqual(reasons, ['dateOrderUnknown', 'weightUnitUnknown', 'personUnknown']);
  assert.deepEqual(
    await weightsIn(text, { dateOrder: 'monthFirst', weightUnit: 'lb', person: 'Maya' }),
    [
      ['2024-01-01', 64.05],
      ['2024-02-04', 63.5],
    ],
  );
});

it('finds her weight and its date among the columns of a home-made table', async () => {
  for (const text of [
    'Date,Weight (st),Weight (lb)\n2024-03-14,10,4',
    'Date,Stone,Lbs\n14/03/2024,10,4',
    'Date,Weight (st),Weight (lb)\n2024-03-14,10.2857,144',
    'Date of birth,Weigh date,kg\n1998-02-03,2024-03-14,65.32',
    'updated_at,day,weight_kg\n2025-01-01,2024-03-14,65.32',
    '2024-03-14,am,144,pounds,22.8',
  ]) {
    const { records } = await planFor({ text });
    assert.deepEqual(pluck(records.weights, 'date', 'kg'), [['2024-03-14', 65.32]], text);
  }
});

it('takes neither a day’s total for a meal, nor a forgotten end for a long period', async () => {
  const cycles = [
    { period_start_date: '2024-03-04', period_end_date: '2024-06-08' },
    { period_start_date: '2024-04-02', period_end_date: '2024-04-06' },
  ];
  const { records, reasons } = await planFor({
    meals: 'Date,Meal,Calories\n2024-03-14,Lunch,500\n2024-03-14,Total,500',
    flo: JSON.stringify({ operationalData: { cycles } }),
  });
  assert.deepEqual(pluck(records.meals, 'type'), [['lunch']]);
  assert.deepEqual(pluck(records.periods, 'startDate'), [['2024-04-02']]);
  assert.deepEqual(reasons, ['periodTooLong']);
});

it('keeps the zone that a file states, and gives one instant one id', async () => {
  async function fastFrom(StartDTM, EndDTM) {
    const { records } = await planFor({
      zero: JSON.stringify({ fast_data: [{ StartDTM, EndDTM }] }),
    });
    return records.fasts[0];
  }
  const inUtc = await fastFrom('2024-05-01T20:00:00Z', '2024-05-02T12:00:00Z');
  const inDelhi = await fastFrom('2024-05-02T01:30:00+05:30', '2024-05-02T17:30:00+05:30');
  assert.deepEqual([inDelhi.id, inDelhi.start], [inUtc.id, '2024-05-02T01:30:00+05:30']);
});
