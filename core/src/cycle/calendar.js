import { dateOf } from '../dates/index.js';
import { currentSettings } from '../profile/index.js';
import { cycleOn, phaseOn } from './outlook.js';
import { periodSpans, usualEndDate } from './spans.js';

/**
 * What a calendar shows on each of `dates`, as `{ date, logged, predicted, possible }`.
 * - `logged`: a day of a period, up to today.
 * - `predicted`: the likely rest of a running period, or a day of the next one that has not passed.
 * - `possible`: any other day to come on which the next one may well start.
 * Nothing is predicted while cycle tracking is off.
 */
export function cycleCalendar({ now, changes, periods }, dates) {
  const today = dateOf(now);
  const { profile } = currentSettings(changes);
  const history = { spans: periodSpans(periods), profile };
  const { currentPeriod, likelyEndDate, nextPeriod, likelyRange } = cycleOn(history, today);
  const expected = [
    currentPeriod && { from: today, to: currentPeriod.endDate ?? likelyEndDate },
    nextPeriod && { from: nextPeriod, to: usualEndDate(nextPeriod, profile) },
  ].filter(Boolean);

  return dates.map((date) => {
    const logged = phaseOn(history, date) === 'period' && date <= today;
    const isOpen = profile.cycleTracking && date >= today && !logged;
    const covers = ({ from, to }) => from <= date && date <= to;
    const predicted = isOpen && expected.some(covers);
    const possible = isOpen && !predicted && likelyRange !== null && covers(likelyRange);
    return { date, logged, predicted, possible };
  });
}
