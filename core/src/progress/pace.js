import { mean, median, sum } from 'd3-array';
import { addDays, monthOf } from '../dates/index.js';

const WEEK = 7;
const PACE_DAYS = 28;
// A slow change takes longer than that to show on the scales.
const LONGER_DAYS = 42;
const ENOUGH = { days: 14, weighIns: 3 };
// Water moves a weigh-in by about this much, and those within a few days share the same water.
const WATER_SD_KG = 0.45;
const WATER_LASTS_DAYS = 3;
const LEEWAY_KG_A_WEEK = 0.1;
const MIN_Z_SCORE = 1.7;
const MAX_SD_FOR_LEVEL = 0.14;
// Slower than this cannot be told from standing still.
const LEVEL_KG_A_WEEK = 0.08;
const LEVEL_WITHIN_KG = 0.4;
const FASTEST_SAFE_SHARE = 0.01;
// Loss slows as she gets lighter, so the range of paces reaches further below hers than above.
const PACE_SPREAD = { slower: 0.3, faster: 0.15 };
const MAX_ARRIVAL_DAYS = 730;

/** The slope of the weigh-ins of her last `days`, by least squares, as `{ kgAWeek, sd }`. */
function slopeOver(weighIns, days) {
  const since = weighIns.findLastIndex(({ day }) => day <= weighIns.at(-1).day - days);
  const points = weighIns.slice(Math.max(0, since));
  const middle = mean(points, ({ day }) => day);
  const spread = mean(points, ({ day }) => (day - middle) ** 2);
  const independent = Math.min(
    points.length,
    (points.at(-1).day - points[0].day) / WATER_LASTS_DAYS,
  );
  return {
    kgAWeek: (WEEK * mean(points, ({ day, kg }) => (day - middle) * kg)) / spread,
    sd: (WEEK * WATER_SD_KG) / Math.sqrt(spread * independent),
  };
}

/** Her trend and weigh-ins with period water taken off, and as if she had always had today's scales. */
function evened({ trendKgs, used }) {
  const recentSteps = used.filter(
    ({ day, isStep }) => isStep && day > used.at(-1).day - LONGER_DAYS,
  );
  // One step is new scales. Several are a change too quick for the model, and must count.
  const steps = recentSteps.length === 1 ? recentSteps : [];
  const stepsAfter = (day) =>
    sum(steps, (step) => (step.day > day ? trendKgs[step.day] - trendKgs[step.day - 1] : 0));
  return {
    kgs: trendKgs.map((kg, day) => kg + stepsAfter(day)),
    weighIns: used.map(({ day, kg, waterKg }) => ({ day, kg: kg - waterKg + stepsAfter(day) })),
  };
}

/**
 * Her pace over the four weeks up to her last weigh-in, or null while it cannot be told:
 * `{ kgAWeek, sd, days, isLevel, isTooFast, levelWeeks }`. A loss is below zero.
 */
export function paceOf({ fit, energy }) {
  // Her start weight may be from memory.
  const used = fit.used.filter(({ isStart }) => !isStart);
  const [first, last] = [used[0]?.day, used.at(-1)?.day];
  if (used.length < ENOUGH.weighIns || last - first < ENOUGH.days) return null;

  const { kgs, weighIns } = evened({ ...fit, used });
  const days = Math.min(last - first, PACE_DAYS);
  const [recent, longer] = [PACE_DAYS, LONGER_DAYS].map((span) => slopeOver(weighIns, span));
  // The trend leans on her meals too, so its pace is held to what the scales alone bear out.
  // With no meals it only lags behind them.
  const leeway = energy.slice(last - days, last).some(Boolean) ? LEEWAY_KG_A_WEEK : 0;
  const ofTrend = (WEEK * (kgs[last] - kgs[last - days])) / days;
  const kgAWeek = median([recent.kgAWeek - leeway, ofTrend, recent.kgAWeek + leeway]);
  const scalesAgree = (slope) => Math.sign(kgAWeek) * slope.kgAWeek > MIN_Z_SCORE * slope.sd;
  const isLevel = Math.abs(kgAWeek) < LEVEL_KG_A_WEEK || ![recent, longer].some(scalesAgree);
  if (isLevel && longer.sd > MAX_SD_FOR_LEVEL) return null;

  const lastMoved = kgs.findLastIndex(
    (kg, day) => day < last && Math.abs(kg - kgs[last]) > LEVEL_WITHIN_KG,
  );
  return {
    kgAWeek,
    sd: longer.sd,
    days,
    isLevel,
    isTooFast: -kgAWeek > FASTEST_SAFE_SHARE * kgs[last],
    levelWeeks: Math.round((last - lastMoved - 1) / WEEK),
  };
}

/**
 * When a `pace` towards the target would arrive: `{ fromMonth, toMonth, kgToGo, slowest, fastest }`,
 * the last two in kg a week. Null if it is too slow or too unsure to say within two years.
 */
export function arrivalAt({ date, kgToGo, pace }) {
  const speed = Math.abs(pace.kgAWeek);
  const slowest = speed - Math.max(pace.sd, PACE_SPREAD.slower * speed);
  const fastest = speed + Math.max(pace.sd, PACE_SPREAD.faster * speed);
  const daysAt = (kgAWeek) => Math.round((WEEK * Math.abs(kgToGo)) / kgAWeek);
  if (slowest <= 0 || daysAt(slowest) > MAX_ARRIVAL_DAYS) return null;
  return {
    fromMonth: monthOf(addDays(date, daysAt(fastest))),
    toMonth: monthOf(addDays(date, daysAt(slowest))),
    kgToGo,
    slowest,
    fastest,
  };
}
