import { deviation, range, sum } from 'd3-array';
import { addDays, monthOf } from '../dates/index.js';

const WEEK = 7;
const PACE_DAYS = 28;
const LEAST = { days: 14, weighIns: 3 };
const SCALES_DOUBT_KG = 0.5;
// Slower than this cannot be told from standing still.
const LEVEL_KG_A_WEEK = 0.08;
const LEVEL_WITHIN_KG = 0.4;
const FASTEST_SAFE_SHARE = 0.01;
// Loss slows as she gets lighter, so the range of paces reaches further below hers than above.
const PACE_SPREAD = { slower: 0.3, faster: 0.15 };
const FURTHEST_ARRIVAL_DAYS = 730;

/**
 * Her pace over the four weeks up to her last weigh-in, or null while they are too few:
 * `{ kgAWeek, doubt, days, isLevel, isTooFast, levelWeeks }`. A loss is below zero.
 */
export function paceOf({ trendKgs, used }) {
  const last = used.at(-1).day;
  if (last < LEAST.days || used.length < LEAST.weighIns) return null;

  const days = Math.min(last, PACE_DAYS);
  const recent = used.slice(
    Math.max(
      0,
      used.findLastIndex(({ day }) => day <= last - days),
    ),
  );
  // One step is new scales. Several are a change too quick for the model, and must count.
  const steps = recent.slice(1).filter(({ isStep }) => isStep);
  const skippedDay = steps.length === 1 ? steps[0].day : null;
  const change = sum(range(last - days + 1, last + 1), (day) =>
    day === skippedDay ? 0 : trendKgs[day] - trendKgs[day - 1],
  );
  const kgAWeek = (WEEK * change) / days;

  const spread = deviation(recent, ({ day }) => day) * Math.sqrt(recent.length);
  const lastMoved = trendKgs.findLastIndex(
    (kg, day) => day < last && Math.abs(kg - trendKgs[last]) > LEVEL_WITHIN_KG,
  );
  return {
    kgAWeek,
    doubt: (WEEK * SCALES_DOUBT_KG) / spread,
    days,
    isLevel: Math.abs(kgAWeek) < LEVEL_KG_A_WEEK,
    isTooFast: -kgAWeek > FASTEST_SAFE_SHARE * trendKgs[last],
    levelWeeks: Math.floor((last - lastMoved - 1) / WEEK),
  };
}

/**
 * When a `pace` towards the target would arrive: `{ fromMonth, toMonth, kgToGo, slowest, fastest }`,
 * the last two in kg a week. Null if it is too slow or too unsure to say within two years.
 */
export function arrivalAt({ date, kgToGo, pace }) {
  const speed = Math.abs(pace.kgAWeek);
  const slowest = speed - Math.max(pace.doubt, PACE_SPREAD.slower * speed);
  const fastest = speed + Math.max(pace.doubt, PACE_SPREAD.faster * speed);
  const daysAt = (kgAWeek) => Math.round((WEEK * Math.abs(kgToGo)) / kgAWeek);
  if (slowest <= 0 || daysAt(slowest) > FURTHEST_ARRIVAL_DAYS) return null;
  return {
    fromMonth: monthOf(addDays(date, daysAt(fastest))),
    toMonth: monthOf(addDays(date, daysAt(slowest))),
    kgToGo,
    slowest,
    fastest,
  };
}
