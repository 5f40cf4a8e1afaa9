import { groups, min } from 'd3-array';
import { addDays, datesBetween, daysBetween, mondayOf, monthOf } from '../dates/index.js';
import { averagesOver } from './averages.js';
import { loggedDays } from './intake.js';
import { plansOf } from './lowDays.js';
import { RANGE_DAYS } from './weightChart.js';
import { within } from './within.js';

const WEEK = 7;
const BAR_OF = { month: (date) => date, quarter: mondayOf, year: monthOf };

export const firstDateOfRange = (range, date) => addDays(date, 1 - RANGE_DAYS[range]);

/**
 * Intake, protein, fasting and movement over a 'month', 'quarter' or 'year' up to `input.date`, as
 * `averagesOver` gives them: `overall`, and for `bars` of a day, a week or a month each.
 * `overall.minutes` is for a week, counted from the first thing she logged.
 */
export function habitHistory(input, range) {
  const { date, changes } = input;
  const from = firstDateOfRange(range, date);
  const [fasts, workoutLogs] = [input.fasts, input.workoutLogs].map((records) =>
    within(records, from, date),
  );
  const meals = within(input.meals, from, addDays(date, -1));
  const log = { days: loggedDays({ meals, fasts }, plansOf(changes)), fasts, workoutLogs };

  const overall = averagesOver(log, { from, to: date });
  const firstLogged = min(Object.values(log), (records) => records[0]?.date) ?? date;
  const weeks = Math.max(1, (daysBetween(firstLogged, date) + 1) / WEEK);
  return {
    overall: { ...overall, minutes: overall.minutes / weeks },
    bars: groups(datesBetween(from, date), BAR_OF[range]).map(([, dates]) =>
      averagesOver(log, { from: dates[0], to: dates.at(-1) }),
    ),
  };
}
