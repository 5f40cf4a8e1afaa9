import { mean, sum } from 'd3-array';
import { addDays } from '../dates/index.js';
import { isFullDay } from './intake.js';

/** The least that her log must hold before it gives a figure. */
const ENOUGH = { fullDays: 14, weighIns: 4, days: 21 };
const MAX_SD_KCAL = 190;
// Under this share of the formula's figure, food missing from the log is far likelier than a low need.
const MIN_SHARE_OF_FORMULA = 0.55;
// The range reaches this many standard deviations each way, to be right about nine times in ten.
const RANGE_DEVIATIONS = 1.6;
const WORKOUT_DAYS = 28;

const toTens = (kcal) => Math.round(kcal / 10) * 10;

function missingData(days, used) {
  const alongside = used.filter(({ date }) => date >= days[0]?.date);
  const have = {
    fullDays: days.filter(isFullDay).length,
    weighIns: alongside.length,
    days: alongside.length > 0 ? alongside.at(-1).day - alongside[0].day : 0,
  };
  const isEnough = Object.keys(ENOUGH).every((name) => have[name] >= ENOUGH[name]);
  return { have, isEnough };
}

/**
 * The logged kcal a day that would hold her weight, as `{ kcal, low, high, workoutKcal, fullDays }`,
 * where `workoutKcal` is the daily mean that it takes in. Until her log supports a figure it is
 * `{ needs }`: 'moreLog' (with what she `has` and what it `takes`), 'moreTime' or 'fullerDays'.
 */
export function steadyIntake({ date, days, fit, energy, workoutLogs, formulaKcal }) {
  const { have, isEnough } = missingData(days, fit?.used ?? []);
  if (!isEnough) return { needs: 'moreLog', has: have, takes: ENOUGH };

  const biasKcal = mean(energy, (day) => day?.biasKcal) ?? 0;
  const sdKcal = Math.hypot(fit.need.sdKcal, biasKcal);
  if (biasKcal > MAX_SD_KCAL) return { needs: 'fullerDays' };
  if (sdKcal > MAX_SD_KCAL) return { needs: 'moreTime' };
  if (fit.need.kcal < MIN_SHARE_OF_FORMULA * formulaKcal) return { needs: 'fullerDays' };

  const workoutDays = Math.min(WORKOUT_DAYS, energy.length);
  const since = addDays(date, -workoutDays);
  const recent = workoutLogs.filter((done) => since <= done.date && done.date < date);
  const workoutKcal = sum(recent, ({ estKcal }) => estKcal) / workoutDays;
  const kcal = fit.need.kcal + workoutKcal;
  return {
    kcal: Math.round(kcal),
    low: toTens(kcal - RANGE_DEVIATIONS * sdKcal),
    high: toTens(kcal + RANGE_DEVIATIONS * sdKcal),
    workoutKcal: Math.round(workoutKcal),
    fullDays: have.fullDays,
  };
}
