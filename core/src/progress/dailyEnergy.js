import { mean, rollup, sum } from 'd3-array';
import { weekdayOf } from '../dates/index.js';
import { isPlannedLow } from './lowDays.js';

// Longer than this with nothing logged, and she may well have been eating differently.
const LONGEST_FILLED_GAP = 3;
const NEARBY_DAYS = 21;
// How far each kind of day may be from what she really ate, as a standard deviation.
const DOUBT_KCAL = { full: 130, half: 300, filled: 380 };

function kindOfDay(date, planOn) {
  if (isPlannedLow(planOn(date), date)) return 'low';
  return weekdayOf(date) % 6 === 0 ? 'weekend' : 'weekday';
}

/**
 * For each of `dates`, what she ate less her workouts, as `{ kcal, doubtKcal, guessedKcal }`, or
 * null in a long gap. A day or two not logged is taken to be like the days of its kind around it.
 */
export function dailyEnergy(dates, { days, workoutLogs, planOn }) {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const logged = dates.map((date) => byDate.get(date));
  const burned = rollup(
    workoutLogs,
    (own) => sum(own, ({ estKcal }) => estKcal),
    ({ date }) => date,
  );

  function likelyKcal(index) {
    const before = logged.slice(Math.max(0, index - LONGEST_FILLED_GAP), index).reverse();
    const sinceLogged = before.findIndex(Boolean);
    const gapLimit = index - sinceLogged + LONGEST_FILLED_GAP + 1;
    const endsSoon = gapLimit > logged.length || logged.slice(index, gapLimit).some(Boolean);
    if (sinceLogged < 0 || !endsSoon) return undefined;

    const kind = kindOfDay(dates[index], planOn);
    const nearby = logged
      .slice(Math.max(0, index - NEARBY_DAYS), index + NEARBY_DAYS)
      .filter(Boolean);
    const alike = nearby.filter(({ date }) => kindOfDay(date, planOn) === kind);
    if (kind === 'low' && alike.length === 0) return planOn(dates[index]).lowDayKcal;
    const like = alike.length > 0 ? alike : nearby;
    return mean(like, ({ kcal, missingKcal }) => kcal + missingKcal);
  }

  return dates.map((date, index) => {
    const day = logged[index];
    const guessedKcal = day ? day.missingKcal : likelyKcal(index);
    if (guessedKcal === undefined) return null;
    return {
      kcal: (day?.kcal ?? 0) + guessedKcal - (burned.get(date) ?? 0),
      doubtKcal: DOUBT_KCAL[(!day && 'filled') || (guessedKcal > 0 ? 'half' : 'full')],
      guessedKcal,
    };
  });
}
