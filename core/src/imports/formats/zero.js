const app = 'Zero';

export const ZERO = [
  {
    app,
    collection: 'fasts',
    listIn: (json) => json.fast_data,
    rowOf: (fast) => ({
      date: fast.StartDTM,
      end: fast.IsEnded === false ? null : fast.EndDTM,
      goal: fast.GoalHours,
    }),
  },
  {
    app,
    collection: 'weights',
    listIn: (json) => json.weight_data,
    rowOf: (entry) => ({ date: entry.log_dtm, weight: entry.weightKG, unit: 'kg' }),
  },
  {
    app,
    collection: 'fasts',
    columns: { date: 'Date', time: 'Start', endTime: 'End', hours: 'Hours', late: 'Night Eating' },
  },
];
