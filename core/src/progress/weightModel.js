/**
 * What the scales show is her weight plus water of three kinds. Her weight moves with what she
 * eats less what she needs, so a Kalman filter over both can tell them apart.
 */
import { daysBetween } from '../dates/index.js';
import { createFilter } from './kalman.js';
import { WATER_STAGES } from './periodWater.js';

const KCAL_PER_KG = 7700;
const NEED_KCAL_PER_KG = 18;

// The filter's states. DRIFT is her daily surplus while nothing is logged. PASSING water comes and
// goes in days, and SETTLING water over a week or two once she starts, or is back from a break.
const [WEIGHT, NEED, DRIFT, PASSING, SETTLING, FIRST_STAGE] = [0, 1, 2, 3, 4, 5];

/** For each state that wanders: the share of it left a day later, and its standard deviation. */
const PROCESS_NOISE = {
  passing: { keeps: 0.55, sd: 0.41 },
  settlingInGap: { keeps: 0.78, sd: 0.5 },
  settling: { keeps: 0.78, sd: 0.1 },
  driftInGap: { keeps: 0.99, sd: 450 },
  drift: { keeps: 0.7, sd: 450 },
};
const FORMULA_SD_KCAL = 300;
const SCALES_VARIANCE = 0.12 ** 2;
// Onboarding tells her that a rough figure is fine.
const START_VARIANCE = 1.5 ** 2;
const STAGE_CORRELATION = 0.7;
// A weigh-in this many standard deviations from what was expected is set aside, unless the next
// one agrees with it. Then her weight has stepped, as with new scales, and food is not the cause.
const OUTLIER_Z_SCORE = 3.2;
const STEP_VARIANCE = 10 ** 2;

function startFilter({ kg, needKcal }) {
  const sds = [
    10,
    FORMULA_SD_KCAL,
    PROCESS_NOISE.drift.sd,
    PROCESS_NOISE.passing.sd,
    PROCESS_NOISE.settlingInGap.sd,
    ...WATER_STAGES.map(({ sdKg }) => sdKg),
  ];
  const correlation = (a, b) =>
    Math.min(a, b) >= FIRST_STAGE ? STAGE_CORRELATION ** Math.abs(a - b) : Number(a === b);
  return createFilter({
    means: [kg, needKcal, 0, 0, 0, ...WATER_STAGES.map(({ usualKg }) => usualKg)],
    covariance: sds.map((own, a) => sds.map((other, b) => own * other * correlation(a, b))),
  });
}

const wander = (filter, state, { keeps, sd }) =>
  filter.advance(state, [[state, keeps]], { variance: sd ** 2 * (1 - keeps ** 2) });

function predictNextDay(filter, energy, needSdKcal) {
  const surplus = energy ? [NEED, -1 / KCAL_PER_KG] : [DRIFT, 1 / KCAL_PER_KG];
  const eatenKg = (energy?.kcal ?? 0) / KCAL_PER_KG;
  filter.advance(WEIGHT, [[WEIGHT, 1], surplus], {
    add: eatenKg,
    variance: ((energy?.sdKcal ?? PROCESS_NOISE.drift.sd) / KCAL_PER_KG) ** 2,
  });
  // A lighter body needs less.
  const needOfSurplus = [surplus[0], surplus[1] * NEED_KCAL_PER_KG];
  filter.advance(NEED, [[NEED, 1], needOfSurplus], {
    add: eatenKg * NEED_KCAL_PER_KG,
    variance: needSdKcal ** 2,
  });
  wander(filter, DRIFT, energy ? PROCESS_NOISE.drift : PROCESS_NOISE.driftInGap);
  wander(filter, PASSING, PROCESS_NOISE.passing);
  wander(filter, SETTLING, energy ? PROCESS_NOISE.settling : PROCESS_NOISE.settlingInGap);
}

const onTheScales = (nearPeriod) =>
  [WEIGHT, PASSING, SETTLING, ...(nearPeriod ? [FIRST_STAGE + nearPeriod.stage] : [])].map(
    (state) => [state, 1],
  );

const varianceOf = ({ isStart }) => (isStart ? START_VARIANCE : SCALES_VARIANCE);

function zScoreAt(filter, weighIn) {
  const { mean, variance } = filter.expect(weighIn.terms);
  return (weighIn.kg - mean) / Math.sqrt(variance + varianceOf(weighIn));
}

/** Capped, so that an outlier counts against every fit alike. */
function logLikelihoodOf(filter, weighIn) {
  const variance = filter.expect(weighIn.terms).variance + varianceOf(weighIn);
  const zScore = Math.min(Math.abs(zScoreAt(filter, weighIn)), OUTLIER_Z_SCORE + 1);
  return -(zScore ** 2 + Math.log(variance)) / 2;
}

/** 'usual', 'step' or 'stray'. The first two weigh-ins have too little before them to be strays. */
function judgeWeighIn(filter, { weighIn, next, usedCount }) {
  const zScore = zScoreAt(filter, weighIn);
  if (Math.abs(zScore) < OUTLIER_Z_SCORE) return 'usual';
  const nextShare = next ? zScoreAt(filter, next) / zScore : 0;
  // If the next goes much further the same way, her weight really is moving that fast.
  if (nextShare > 1.7) return 'usual';
  return nextShare > 0.6 || usedCount < 2 ? 'step' : 'stray';
}

/**
 * Follows her through `dates`, the first of which has a weigh-in. `energy` is `dailyEnergy`'s for
 * all but the last date, `stageOn` is from `stagesAround`, `needKcal` is a first guess, and
 * `needSdOn(day)` how far her need may move that day. Gives:
 * - `trendKgs`: her weight without water, on each date.
 * - `used`: the weigh-ins that counted, as `{ date, kg, day, isStart, isStep }` with their period `waterKg`.
 * - `need`: `{ kcal, sdKcal }`, the logged kcal that would hold her weight with no workouts.
 * - `water`: what `waterPattern` takes.
 * - `logLikelihood`: how well it foresaw each weigh-in.
 */
export function fitWeight({ dates, weighIns, energy, stageOn, needKcal, needSdOn }) {
  const filter = startFilter({ kg: weighIns[0].kg, needKcal });
  const queue = weighIns.map(({ date, kg, isStart }) => {
    const day = daysBetween(dates[0], date);
    return { date, kg, isStart, day, terms: onTheScales(stageOn(day)) };
  });
  const used = [];
  let [position, logLikelihood] = [0, 0];

  dates.forEach((_, day) => {
    if (day > 0) predictNextDay(filter, energy[day - 1], needSdOn(day));
    if (queue[position]?.day === day) {
      const { terms, ...weighIn } = queue[position];
      const kind = judgeWeighIn(filter, {
        weighIn: queue[position],
        next: queue[position + 1],
        usedCount: used.length,
      });
      logLikelihood += logLikelihoodOf(filter, queue[position]);
      position += 1;
      if (kind === 'step') filter.advance(WEIGHT, [[WEIGHT, 1]], { variance: STEP_VARIANCE });
      if (kind !== 'stray') {
        filter.observe(terms, { value: weighIn.kg, variance: varianceOf(weighIn) });
        used.push({ ...weighIn, isStep: kind === 'step' });
      }
    }
    filter.mark(WEIGHT);
  });

  const [need, ...stages] = [NEED, ...WATER_STAGES.map((_, stage) => FIRST_STAGE + stage)].map(
    (state) => filter.expect([[state, 1]]),
  );
  return {
    trendKgs: filter.smooth(),
    logLikelihood,
    used: used.map((each) => ({ ...each, waterKg: stages[stageOn(each.day)?.stage]?.mean ?? 0 })),
    need: { kcal: need.mean, sdKcal: Math.sqrt(need.variance) },
    water: {
      stages: stages.map(({ mean, variance }) => ({ kg: mean, sdKg: Math.sqrt(variance) })),
      periodsWeighed: new Set(used.flatMap(({ day }) => stageOn(day)?.startDate ?? [])).size,
    },
  };
}
