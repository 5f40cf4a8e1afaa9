import { min } from 'd3-array';
import { periodSpans } from '../cycle/index.js';
import { dateOf, datesBetween } from '../dates/index.js';
import { scheduleAsOf } from '../fasting/index.js';
import { describePastDay } from './describeDay.js';

/** The date on which she first chose 5:2, if she ever has. */
export const firstDateWithLowDays = (changes) =>
  min(changes, ({ date, plan }) => (plan?.type === '5:2' ? date : undefined));

const asNormalDay = (date) => ({ date, normalDay: true });

/** The first day of the earliest period that is not the same in both lists. */
function firstDifference(periods, editedPeriods) {
  const [before, after] = [periods, editedPeriods].map(
    (list) => new Map(periodSpans(list).map(({ startDate, endDate }) => [startDate, endDate])),
  );
  const starts = [...before.keys(), ...after.keys()].sort();
  return starts.find((date) => before.get(date) !== after.get(date));
}

/** The low days among `dates`, each judged by the settings that it had. */
function lowDaysAmong(input, dates) {
  const changeDates = new Set(input.changes.map(({ date }) => date));
  let schedule;
  return dates.filter((date) => {
    if (!schedule || changeDates.has(date)) schedule = scheduleAsOf(input, date);
    return schedule.on(date).lowDay;
  });
}

/**
 * The exceptions to store when her periods become `editedPeriods`, so that no day which her cycle
 * had made a normal one turns into a low day. Today counts once she has eaten more than a low day
 * allows. The input is that of `describeDay`, with all her weights.
 */
export function keepNormalDays(input, editedPeriods) {
  const today = dateOf(input.now);
  const from = firstDifference(input.periods, editedPeriods);
  const firstOnPlan = firstDateWithLowDays(input.changes);
  if (!from || !firstOnPlan) return [];

  const edited = { ...input, periods: editedPeriods };
  const dates = datesBetween(from > firstOnPlan ? from : firstOnPlan, today);
  const wereLow = new Set(lowDaysAmong(input, dates));
  return lowDaysAmong(edited, dates)
    .filter((date) => !wereLow.has(date))
    .filter((date) => date < today || describePastDay({ ...edited, date }).remaining < 0)
    .map(asNormalDay);
}

/**
 * The exceptions to store when she logs a meal on a day that her cycle made a normal one. Another
 * phone, offline, may already have ended that period, and could not know to keep the day.
 * The input is `{ date, changes, weights, periods }`.
 */
export function keepDayEatenAsNormal({ date, ...input }) {
  const schedule = scheduleAsOf(input, date);
  const { plan, easedBy } = schedule.on(date);
  const isEasedLowDay = plan === '5:2' && easedBy !== null && easedBy !== 'choice';
  return isEasedLowDay && !schedule.exceptions[date]?.normalDay ? [asNormalDay(date)] : [];
}
