/**
 * Each command takes `{ now, periods }` and gives the fields to store, `{ date, startDate, endDate }`,
 * or throws a Problem: `inTheFuture` (details: the `field`), `endsBeforeStart`, or `overlapsPeriod`
 * (details: the other period's `startDate` and `endDate`).
 */
import { dateOf } from '../dates/index.js';
import { Problem } from '../problems/index.js';
import { PROFILE_DEFAULTS } from '../profile/index.js';
import { lastCountedDate, usualEndDate } from './spans.js';

function refuseFuture(now, dates) {
  const field = Object.keys(dates).find((name) => dates[name] && dates[name] > dateOf(now));
  if (field) throw new Problem('inTheFuture', { field });
}

const overlap = (a, b) => a.startDate <= lastCountedDate(b) && b.startDate <= lastCountedDate(a);

function checkedFields(others, { startDate, endDate }) {
  if (endDate !== null && endDate < startDate) throw new Problem('endsBeforeStart');
  const clash = others.find((other) => overlap(other, { startDate, endDate }));
  if (clash)
    throw new Problem('overlapsPeriod', { startDate: clash.startDate, endDate: clash.endDate });
  return { date: startDate, startDate, endDate };
}

/** A new period, whole or still running. */
export function addPeriod({ now, periods }, { startDate, endDate = null }) {
  refuseFuture(now, { startDate, endDate });
  return checkedFields(periods, { startDate, endDate });
}

/** A new period that started today, or on an earlier date. */
export const startPeriod = (input, startDate = dateOf(input.now)) =>
  addPeriod(input, { startDate });

/** `period` with new dates. A date left out stays as it is, and a null `endDate` reopens it. */
export function editPeriod({ now, periods }, period, edits) {
  const { startDate = period.startDate, endDate = period.endDate } = edits;
  // Only what she changes is judged: onboarding can store an end that is still to come,
  // and two phones can store the same period twice.
  refuseFuture(now, {
    startDate: startDate !== period.startDate && startDate,
    endDate: endDate !== period.endDate && endDate,
  });
  const others = periods.filter((other) => other.id !== period.id && !overlap(other, period));
  return checkedFields(others, { startDate, endDate });
}

/** The last start that she gives at onboarding, as a period of her usual length. */
export function onboardingPeriod(
  { now, periods = [] },
  { startDate, avgPeriodDays = PROFILE_DEFAULTS.avgPeriodDays },
) {
  refuseFuture(now, { startDate });
  return checkedFields(periods, { startDate, endDate: usualEndDate(startDate, { avgPeriodDays }) });
}
