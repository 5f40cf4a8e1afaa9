import { mean, sum } from 'd3-array';
import { datesBetween } from '../dates/index.js';
import { fastSummary } from '../fasting/index.js';
import { isFullDay } from './intake.js';
import { within } from './within.js';

/**
 * Her figures from `from` to `to`, where `days` are `loggedDays`: `kcal` and `proteinG` on a full
 * day and `fastHours` a fast (each null with none), `fullDays`, and the `minutes` she moved in all.
 */
export function averagesOver({ days, fasts, workoutLogs }, { from, to }) {
  const full = within(days, from, to).filter(isFullDay);
  return {
    from,
    to,
    fullDays: full.length,
    kcal: mean(full, ({ kcal }) => kcal) ?? null,
    proteinG: mean(full, ({ proteinG }) => proteinG) ?? null,
    fastHours: fastSummary(within(fasts, from, to), datesBetween(from, to)).averageHours,
    minutes: sum(within(workoutLogs, from, to), ({ minutes }) => minutes),
  };
}
