import { daysBetween } from '../dates/index.js';
import { currentSettings } from '../profile/index.js';
import { MEASUREMENT_SITES } from '../records/index.js';

// More dots than this merge into a smear on a phone.
const MOST_POINTS = 120;
const LEAST_SMOOTHING_DAYS = 3;

/** How far along the arc from start to target a weight sits, from 0 to 1. */
export function gaugeFraction({ startWeightKg, targetWeightKg }, kg) {
  if (startWeightKg === targetWeightKg) return Number(kg <= targetWeightKg);
  return Math.min(1, Math.max(0, (startWeightKg - kg) / (startWeightKg - targetWeightKg)));
}

/**
 * Her `weights` (oldest first) with the one she gave at onboarding among them, as the first of its
 * day. That one is her start weight and no record, so it is marked `isStart`.
 */
export function weighInsOf({ changes, weights }) {
  const { date } = changes[0];
  const start = {
    id: 'start',
    isStart: true,
    date,
    kg: currentSettings(changes).profile.startWeightKg,
  };
  const before = weights.filter((weight) => weight.date < date);
  return [...before, start, ...weights.slice(before.length)];
}

function evenlyPicked(list, count) {
  if (list.length <= count) return list;
  return Array.from(
    { length: count },
    (_, at) => list[Math.round((at * (list.length - 1)) / (count - 1))],
  );
}

/** The mean of the weigh-ins around `day`, weighted by a bell curve `spread` days wide. */
function smoothedAt(day, daily, spread) {
  let [sum, total] = [0, 0];
  for (const other of daily) {
    const distance = Math.abs(other.day - day) / spread;
    if (distance > 3) continue;
    const weight = Math.exp(-(distance ** 2) / 2);
    sum += other.kg * weight;
    total += weight;
  }
  return sum / total;
}

/**
 * Weigh-ins, oldest first, as the points of a chart: `{ date, kg, trendKg }`. The later weigh-in
 * of a day stands for it, and a longer stretch is smoothed more.
 */
export function weightTrend(weights) {
  if (weights.length === 0) return [];
  const kgByDate = new Map(weights.map(({ date, kg }) => [date, kg]));
  const daily = [...kgByDate].map(([date, kg]) => ({
    date,
    kg,
    day: daysBetween(weights[0].date, date),
  }));
  const spread = Math.max(LEAST_SMOOTHING_DAYS, daily.at(-1).day / 60);
  return evenlyPicked(daily, MOST_POINTS).map(({ date, kg, day }) => ({
    date,
    kg,
    trendKg: smoothedAt(day, daily, spread),
  }));
}

/** For each site, its latest `cm` and the `change` since it was measured before, where known. */
export const latestMeasurements = (measurements) =>
  MEASUREMENT_SITES.map((site) => {
    const [cm, before] = measurements.flatMap((entry) => entry[site] ?? []).reverse();
    return {
      site,
      cm,
      change: before === undefined ? undefined : Math.round((cm - before) * 10) / 10,
    };
  });
