import { normaliseHeading } from '../cells/text.js';

const app = 'Clue';

const listWith = (list, field) =>
  Array.isArray(list) && list.some((entry) => entry?.[field]) && list;
const measurementsIn = (json) => listWith(json, 'type') && listWith(json, 'date');

const BLEEDING = {
  app,
  collection: 'periods',
  keep: ({ flow }) => !['', 'none'].includes(flow),
  skip: ({ flow }) => flow === 'spotting' && 'spotting',
};

function flowOf({ type, value }) {
  if (normaliseHeading(type) === 'spotting') return 'spotting';
  return normaliseHeading(type) === 'period' ? normaliseHeading(value?.option ?? 'medium') : '';
}

export const CLUE = [
  {
    ...BLEEDING,
    listIn: measurementsIn,
    rowOf: (entry) => ({ date: entry.date, flow: flowOf(entry) }),
  },
  {
    app,
    collection: 'weights',
    listIn: measurementsIn,
    rowOf: ({ type, date, value }) => ({ type, date, weight: value?.kilograms, unit: 'kg' }),
    keep: ({ type }) => normaliseHeading(type) === 'weight',
  },
  // The older backup, a .cluedata file.
  {
    ...BLEEDING,
    listIn: (json) => listWith(json.data, 'day'),
    rowOf: ({ day, period }) => ({ date: day, flow: normaliseHeading(period) }),
  },
];
