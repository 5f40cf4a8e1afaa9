import { daysBetween } from '../dates/index.js';
import {
  latestCycleLengths,
  likelyStartRange,
  maybeMissedStart,
  predictedStart,
} from './lengths.js';
import { usualEndDate } from './spans.js';

const CYCLES_SHOWN = 6;
const DAYS_BEFORE_PERIOD = 3;
const ABSENT_AFTER_DAYS = 90;
const WATER_DAYS_AFTER_PERIOD = 1;

const startedBy = (spans, date) => spans.filter(({ startDate }) => startDate <= date);

/**
 * 'period' in a logged period, 'beforePeriod' in the 3 days before the predicted start, else null.
 * `spans` come from `periodSpans`. Later periods are left out, so a past day keeps its answer.
 */
export function phaseOn({ spans, profile }, date) {
  const known = startedBy(spans, date);
  if (known.length === 0) return null;
  if (date <= known.at(-1).endDate) return 'period';
  const daysToGo = daysBetween(date, predictedStart(known, profile));
  return daysToGo >= 1 && daysToGo <= DAYS_BEFORE_PERIOD ? 'beforePeriod' : null;
}

function timingOn(date, { startDate, nextPeriod, likelyRange }) {
  if (daysBetween(startDate, date) >= ABSENT_AFTER_DAYS) return 'absent';
  if (date > likelyRange.to) return 'late';
  return date >= nextPeriod ? 'due' : 'ahead';
}

const NOTHING_LOGGED = {
  cycleDay: null,
  nextPeriod: null,
  likelyRange: null,
  timing: null,
  maybeMissed: null,
  currentPeriod: null,
  likelyEndDate: null,
  nextStep: 'start',
  prompt: null,
};

/**
 * Her cycle as it stands on `date`. Screens read it as `describeDay(…).cycle`.
 * - `phase`: see `phaseOn`.
 * - `recentLengths`: the lengths of up to six cycles, oldest first.
 * - `cycleDay`: 1 on the day her last period started. Null with nothing logged, like those below.
 * - `nextPeriod`: the predicted start, which never rolls forward, and its `likelyRange`.
 * - `timing`: 'ahead', 'due' from the predicted day, 'late' past its range, 'absent' at 90 days.
 * - `maybeMissed`: see `maybeMissedStart`.
 * - `currentPeriod`: the record of a period that covers the date or was never ended,
 *   and `likelyEndDate`: where her usual length would end it.
 * - `nextStep`: 'start' a period, 'end' the current one, or 'edit' it once she has ended it.
 *   One never ended stops counting after 10 days, and then she can start the next.
 * - `prompt`: 'periodStarted' offers the one-tap start, 'periodEnded' asks about an unended period.
 * `timing`, `maybeMissed` and `prompt` are null while cycle tracking is off.
 */
export function cycleOn({ spans, profile }, date) {
  const known = startedBy(spans, date);
  const phase = phaseOn({ spans, profile }, date);
  const overview = {
    phase,
    recentLengths: latestCycleLengths(known, CYCLES_SHOWN),
  };
  if (known.length === 0) return { ...overview, ...NOTHING_LOGGED };

  const { startDate, record } = known.at(-1);
  const nextPeriod = predictedStart(known, profile);
  const likelyRange = likelyStartRange(known, profile);
  const timing =
    phase === 'period' ? 'ahead' : timingOn(date, { startDate, nextPeriod, likelyRange });
  const due = timing !== 'ahead';
  const unended = record.endDate === null;
  const isCurrent = phase === 'period' || (unended && !due);
  const stepForCurrent = unended || record.endDate > date ? 'end' : 'edit';
  const likelyEndDate = usualEndDate(startDate, profile);
  const endPrompt = unended && date > likelyEndDate ? 'periodEnded' : null;
  const prompt = due ? 'periodStarted' : endPrompt;
  return {
    ...NOTHING_LOGGED,
    ...overview,
    cycleDay: daysBetween(startDate, date) + 1,
    nextPeriod,
    likelyRange,
    currentPeriod: isCurrent ? record : null,
    likelyEndDate: isCurrent ? likelyEndDate : null,
    nextStep: phase === 'period' ? stepForCurrent : 'start',
    ...(profile.cycleTracking && {
      timing,
      prompt,
      maybeMissed: maybeMissedStart(known, profile, date),
    }),
  };
}

/** Whether a gain on `date` may well be water: from 3 days before a period to the day after it. */
export const isAroundPeriod = ({ spans, profile }, date) =>
  phaseOn({ spans, profile }, date) !== null ||
  spans.some(
    ({ startDate, endDate }) =>
      daysBetween(date, startDate) <= DAYS_BEFORE_PERIOD &&
      daysBetween(endDate, date) <= WATER_DAYS_AFTER_PERIOD,
  );
