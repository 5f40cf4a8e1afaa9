import { isTrue } from '../cells/text.js';

const app = 'Flo';

export const FLO = [
  {
    app,
    collection: 'periods',
    listIn: (json) => json.operationalData?.cycles,
    rowOf: (cycle) => ({
      date: cycle.period_start_date,
      end: cycle.period_end_date,
      pregnant: cycle.pregnant,
    }),
    skip: ({ pregnant }) => isTrue(pregnant) && 'notAPeriod',
  },
  {
    app,
    collection: 'weights',
    listIn: (json) =>
      json.operationalData?.point_events_manual_v2 ??
      json.pointEventsManualData?.point_events_manual_v2,
    rowOf: ({ category, local_date: localDate, date, properties }) => ({
      category,
      date: localDate ?? date,
      weight: properties?.value,
    }),
    keep: ({ category }) => /^weight$/i.test(category),
  },
];
