import { isAroundPeriod } from '../cycle/index.js';
import { addDays } from '../dates/index.js';
import { aimOf, weightWhenTargetSet } from '../profile/index.js';
import { DAYS_READ, estimateTrend } from './estimateTrend.js';
import { arrivalAt, paceOf } from './pace.js';
import { waterPattern } from './periodWater.js';
import { steadyIntake } from './steadyIntake.js';

const STALE_AFTER_DAYS = 21;
const PLATEAU_WEEKS = 3;
const NOTICEABLE_KG = 0.2;
const AT_TARGET_KG = 0.3;

/** The kg from `kg` to her target, 0 at or past it, and null with no target. */
function kgToTarget(profile, kg) {
  const { targetWeightKg } = profile;
  if (targetWeightKg === null) return null;
  const kgToGo = targetWeightKg - kg;
  const isPast = kgToGo * (targetWeightKg - weightWhenTargetSet(profile)) < 0;
  return isPast || Math.abs(kgToGo) < AT_TARGET_KG ? 0 : kgToGo;
}

/** Which way she means her weight to go: −1, 0 or 1. */
function headingOf(profile, kgToGo) {
  if (aimOf(profile) !== 'maintain') return -1;
  return kgToGo > 0 ? 1 : 0;
}

function statusOf({ pace, kgToGo, heading }) {
  if (!pace) return 'early';
  if (pace.isTooFast) return 'tooFast';
  if (kgToGo === 0) return 'atTarget';
  if (pace.isLevel) return heading < 0 && pace.levelWeeks >= PLATEAU_WEEKS ? 'plateau' : 'level';
  if (Math.sign(pace.kgAWeek) === heading) return 'onTheWay';
  return pace.kgAWeek > 0 ? 'rising' : 'falling';
}

/**
 * How it is going on `date`, from `{ date, changes, weights, periods, meals, fasts, workoutLogs }`,
 * lists oldest first. It needs all changes and periods, and of the rest only `DAYS_READ`. It gives:
 * - `status`: 'early', 'stale' (no weigh-in for three weeks), 'tooFast', 'atTarget',
 *   'onTheWay', 'plateau', 'level', 'rising' or 'falling'.
 * - `trendKg`: her weight without water swings.
 * - `trend` (`{ date, kg }` a day) and `weighIns` (`{ date, kg, setAside }`), for `weightChart`.
 * - `pace` (see `paceOf`), `arrival` (see `arrivalAt`) and `water` (see `waterPattern`), or nulls.
 * - `aroundPeriod`: whether she may be holding period water now, and `likelyWater` if a weigh-in
 *   of today or yesterday shows some.
 * - `steady`: see `steadyIntake`.
 */
export function describeProgress(input) {
  const { date } = input;
  const followed = estimateTrend(input, addDays(date, -DAYS_READ.weights));
  const { profile, spans, fit, trend, weighIns } = followed;
  const trendKg = (trend.at(-1) ?? input.weights.at(-1))?.kg ?? profile.startWeightKg;

  const isStale = !fit || fit.used.at(-1).date < addDays(date, -STALE_AFTER_DAYS);
  const pace = isStale ? null : paceOf(followed);
  const kgToGo = kgToTarget(profile, trendKg);
  const heading = headingOf(profile, kgToGo);
  const status = isStale ? 'stale' : statusOf({ pace, kgToGo, heading });
  const aroundPeriod = profile.cycleTracking && isAroundPeriod({ spans, profile }, date);
  const latest = weighIns.findLast((weighIn) => weighIn.date >= addDays(date, -1));
  return {
    status,
    trendKg,
    trend,
    weighIns,
    pace,
    arrival: status === 'onTheWay' && kgToGo ? arrivalAt({ date, kgToGo, pace }) : null,
    water: fit && waterPattern(fit.water),
    aroundPeriod,
    likelyWater: aroundPeriod && latest?.kg > trendKg + NOTICEABLE_KG,
    steady: steadyIntake({ date, ...followed }),
  };
}
