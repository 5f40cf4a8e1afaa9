import { addDays, datesBetween, datesOfMonth } from '../dates/index.js';
import { hoursOf, isFalseStart } from './fasts.js';
import { mergeFasts } from './mergeFasts.js';

const totalHours = (fasts) => fasts.reduce((sum, fast) => sum + hoursOf(fast), 0);
const isCompleted = ({ state }) => state === 'completed';

/** `weekSummary` for any run of `dates`. */
export function fastSummary(fasts, dates) {
  const [from, to] = [dates[0], dates.at(-1)];
  const ended = mergeFasts(fasts).filter(
    ({ date, end }) => end !== null && from <= date && date <= to,
  );
  const days = dates.map((date) => {
    const own = ended.filter((fast) => fast.date === date);
    return { date, fasts: own, hours: totalHours(own), completed: own.some(isCompleted) };
  });
  const averaged = ended.filter((fast) => !isFalseStart(fast));
  return {
    days,
    count: ended.length,
    completedCount: ended.filter(isCompleted).length,
    averageHours: averaged.length > 0 ? totalHours(averaged) / averaged.length : null,
  };
}

/**
 * The ended fasts of the 7 days up to `lastDate`, each on the date it started:
 * `{ days: [{ date, fasts, hours, completed }], count, completedCount, averageHours }`.
 * The average is per fast of an hour or more, so a day off never lowers it. With none it is null.
 */
export const weekSummary = (fasts, lastDate) =>
  fastSummary(fasts, datesBetween(addDays(lastDate, -6), lastDate));

/** The same for a month ('YYYY-MM'). */
export const monthSummary = (fasts, month) => fastSummary(fasts, datesOfMonth(month));
