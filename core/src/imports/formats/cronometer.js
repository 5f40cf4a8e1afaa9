import { normaliseHeading } from '../cells/text.js';

const app = 'Cronometer';
const date = ['Day', 'Date'];
const MACROS = { proteinG: 'Protein', carbsG: ['Carbs', 'Net Carbs'], fatG: 'Fat' };

export const CRONOMETER = [
  {
    app,
    collection: 'meals',
    columns: { date, name: 'Food Name', energy: 'Energy' },
    optional: { time: 'Time', meal: 'Group', amount: 'Amount', ...MACROS },
  },
  { app, columns: { date, name: 'Food Name' }, unless: 'Calories', refusalOf: () => 'noNutrients' },
  {
    app,
    collection: 'weights',
    columns: { date, metric: 'Metric', weight: 'Amount' },
    optional: { time: 'Time', unit: 'Unit' },
    keep: ({ metric }) => normaliseHeading(metric.split('(')[0]) === 'weight',
  },
  {
    app,
    collection: 'workoutLogs',
    columns: { date, name: 'Exercise', minutes: 'Minutes', energy: 'Calories Burned' },
    optional: { time: 'Time' },
  },
  { app, collection: 'fasts', columns: { date: 'Start', end: 'End', repeat: 'Recurrence' } },
];

/** A row for each day, or for each of its groups and then their total. */
export const CRONOMETER_SUMMARY = {
  app,
  collection: 'meals',
  columns: { date, energy: 'Energy', ...MACROS },
  optional: { meal: 'Group' },
  unless: 'Weight',
};
