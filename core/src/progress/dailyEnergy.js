import { mean, median, rollup, sum } from 'd3-array';
import { weekdayOf } from '../dates/index.js';
import { isPlannedLow } from './lowDays.js';

// Longer than this with nothing logged, and she may well have been eating differently.
const MAX_FILLED_GAP = 3;
const NEARBY_DAYS = 21;
// How far each kind of day may be from what she really ate, as a standard deviation.
const SD_KCAL = { full: 130, half: 300, filled: 380 };
// A guess may be biased by this share of itself, which never averages out. It is `blind` with no
// logged day of its kind to go by, and a dinner alone may well be a fast day that she did not
// record.
const GUESS_BIAS = { usual: 0.08, blind: 0.2, dinnerOnly: 0.5 };
// What a day holds beyond this many times her usual may be a mistyped amount.
const MAX_TIMES_USUAL = 1.75;

function kindOfDay(date, planOn) {
  if (isPlannedLow(planOn(date), date)) return 'low';
  return weekdayOf(date) % 6 === 0 ? 'weekend' : 'weekday';
}

/**
 * For each of `dates`, what she ate less her workouts, as `{ kcal, sdKcal, biasKcal }`, or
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
  const plausibleKcal =
    MAX_TIMES_USUAL * median(days, ({ kcal, missingKcal }) => kcal + missingKcal);

  function guessAt(index) {
    const before = logged.slice(Math.max(0, index - MAX_FILLED_GAP), index).reverse();
    const sinceLogged = before.findIndex(Boolean);
    const gapLimit = index - sinceLogged + MAX_FILLED_GAP + 1;
    const endsSoon = gapLimit > logged.length || logged.slice(index, gapLimit).some(Boolean);
    if (sinceLogged < 0 || !endsSoon) return undefined;

    const kind = kindOfDay(dates[index], planOn);
    const nearby = logged
      .slice(Math.max(0, index - NEARBY_DAYS), index + NEARBY_DAYS)
      .filter(Boolean);
    const alike = nearby.filter(({ date }) => kindOfDay(date, planOn) === kind);
    const lean = GUESS_BIAS[alike.length > 0 ? 'usual' : 'blind'];
    if (kind === 'low' && alike.length === 0)
      return { kcal: planOn(dates[index]).lowDayKcal, lean };
    const like = alike.length > 0 ? alike : nearby;
    return { kcal: mean(like, ({ kcal, missingKcal }) => kcal + missingKcal), lean };
  }

  return dates.map((date, index) => {
    const day = logged[index];
    const guess = day
      ? { kcal: day.missingKcal, lean: GUESS_BIAS[day.dinnerOnly ? 'dinnerOnly' : 'usual'] }
      : guessAt(index);
    if (!guess) return null;
    const sdKcal = SD_KCAL[(!day && 'filled') || (guess.kcal > 0 ? 'half' : 'full')];
    return {
      kcal: (day?.kcal ?? 0) + guess.kcal - (burned.get(date) ?? 0),
      sdKcal: sdKcal + Math.max(0, (day?.kcal ?? 0) - plausibleKcal),
      biasKcal: guess.lean * guess.kcal,
    };
  });
}
