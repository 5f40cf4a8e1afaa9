import { daysBetween } from '../dates/index.js';
import { weightWhenTargetSet } from '../profile/index.js';
import { MEASUREMENT_SITES } from '../records/index.js';
import { roundToTenth } from '../units/index.js';

// A tape is rarely read the same way twice.
const SAME_WITHIN_CM = 1;
const MIN_DAYS_TO_COMPARE = 14;

/** Her start weight, unless she has since set a target from its other side. */
export function gaugeStartKg(profile) {
  const { startWeightKg, targetWeightKg } = profile;
  const setAtKg = weightWhenTargetSet(profile);
  const isSameWay =
    Math.sign(targetWeightKg - startWeightKg) === Math.sign(targetWeightKg - setAtKg);
  return isSameWay ? startWeightKg : setAtKg;
}

/** How far along the arc from start to target a weight sits, from 0 to 1. */
export function gaugeFraction(profile, kg) {
  const [start, target] = [gaugeStartKg(profile), profile.targetWeightKg];
  if (start === target) return Number(kg <= target);
  return Math.min(1, Math.max(0, (start - kg) / (start - target)));
}

/** For each site, its latest `cm` and the `change` since it was measured before, where known. */
export const latestMeasurements = (measurements) =>
  MEASUREMENT_SITES.map((site) => {
    const [cm, before] = measurements.flatMap((entry) => entry[site] ?? []).reverse();
    return { site, cm, change: before === undefined ? undefined : roundToTenth(cm - before) };
  });

/**
 * Her waist now against the measurement nearest to `date`, or null with no such pair:
 * `{ cm, before, date, change, way }`, where `way` is 'smaller', 'same' or 'larger'.
 */
export function waistSince(measurements, date) {
  const waists = measurements.filter(({ waistCm }) => waistCm);
  const latest = waists.at(-1);
  const distanceOf = (entry) => Math.abs(daysBetween(entry.date, date));
  const [before] = waists
    .filter((entry) => daysBetween(entry.date, latest.date) >= MIN_DAYS_TO_COMPARE)
    .sort((a, b) => distanceOf(a) - distanceOf(b));
  if (!before || latest.date <= date) return null;

  const change = roundToTenth(Math.abs(latest.waistCm - before.waistCm));
  const way = latest.waistCm < before.waistCm ? 'smaller' : 'larger';
  return {
    cm: latest.waistCm,
    before: before.waistCm,
    date: before.date,
    change,
    way: change < SAME_WITHIN_CM ? 'same' : way,
  };
}
