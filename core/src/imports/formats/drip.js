import { isTrue } from '../cells/text.js';

export const DRIP = {
  app: 'drip',
  collection: 'periods',
  columns: { date: 'date', flow: 'bleeding.value' },
  optional: { excluded: 'bleeding.exclude' },
  keep: ({ flow }) => flow !== '',
  skip({ flow, excluded }) {
    const level = parseFloat(flow);
    if (Number.isNaN(level)) return 'notANumber';
    return level === 0 ? 'spotting' : isTrue(excluded) && 'notAPeriod';
  },
};
