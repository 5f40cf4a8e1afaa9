import { cycleOn, periodSpans } from '../cycle/index.js';
import { addDays, datesBetween } from '../dates/index.js';
import { currentSettings, formulaKcal, weighInsOf } from '../profile/index.js';
import { bestFit } from './bestFit.js';
import { dailyEnergy } from './dailyEnergy.js';
import { loggedDays } from './intake.js';
import { plansOf } from './lowDays.js';
import { stagesAround } from './periodWater.js';
import { dailyWeighIns } from './weighIns.js';
import { within } from './within.js';

/** How many days back Progress reads. Older ones say little about her now, so its cost stays flat. */
export const DAYS_READ = { meals: 112, weights: 182 };

// People log a little less than they eat, so the first guess at her logged need is under the formula's.
const USUALLY_LOGGED = 0.95;
const DAYS_LATE_STILL_COMING = 4;
// Further than this from a weigh-in, the line would be a guess.
const DAYS_PAST_LAST_WEIGH_IN = 7;

/** The first days of her periods, with the next one's, since its water comes before it is logged. */
function periodStarts({ spans, profile }, date) {
  const logged = spans.map(({ startDate }) => startDate);
  const { nextPeriod } = cycleOn({ spans, profile }, date);
  const isComing = profile.cycleTracking && nextPeriod >= addDays(date, -DAYS_LATE_STILL_COMING);
  return isComing ? [...logged, nextPeriod > date ? nextPeriod : addDays(date, 1)] : logged;
}

/** Fits the model to her weigh-ins since `from` and her recent meals. `fit` is null with no weigh-in. */
export function estimateTrend(input, from) {
  const { date, changes } = input;
  const { profile } = currentSettings(changes);
  const spans = periodSpans(input.periods);
  const planOn = plansOf(changes);
  // Today is not over, so its meals would look like a light day.
  const recent = (records) => within(records, addDays(date, -DAYS_READ.meals), addDays(date, -1));
  const days = loggedDays({ meals: recent(input.meals), fasts: recent(input.fasts) }, planOn);

  const weights = weighInsOf({ changes, weights: within(input.weights, from, date) });
  const weighIns = dailyWeighIns(within(weights, from, date));
  const sound = weighIns.filter(({ outlier }) => !outlier);
  if (sound.length === 0) return { profile, spans, days, fit: null, trend: [], weighIns: [] };

  const dates = datesBetween(sound[0].date, date);
  const workoutLogs = recent(input.workoutLogs);
  const energy = dailyEnergy(dates.slice(0, -1), { days, workoutLogs, planOn });
  const byFormula = formulaKcal(profile, { kg: sound[0].kg, date });
  const fit = bestFit({
    dates,
    weighIns: sound,
    energy,
    stageOn: stagesAround(periodStarts({ spans, profile }, date), dates[0]),
    needKcal: USUALLY_LOGGED * byFormula,
  });

  const lastDay = fit.used.at(-1).day;
  const shown = dates.length - 1 - lastDay > DAYS_PAST_LAST_WEIGH_IN ? lastDay + 1 : dates.length;
  const usedDates = new Set(fit.used.map((used) => used.date));
  return {
    profile,
    spans,
    days,
    fit,
    energy,
    workoutLogs,
    formulaKcal: byFormula,
    trend: dates.slice(0, shown).map((each, day) => ({ date: each, kg: fit.trendKgs[day] })),
    weighIns: weighIns.map((each) => ({
      date: each.date,
      kg: each.kg,
      setAside: !usedDates.has(each.date),
    })),
  };
}
