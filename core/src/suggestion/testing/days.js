import fc from 'fast-check';
import { addDays, atClock, HOUR, MINUTE, stampOf } from '../../dates/index.js';
import { EXCLUSIONS, PLAN_TYPES } from '../../records/index.js';
import { aDayInput, aFast, aMeal, aPeriod, aWorkoutLog } from '../../testing/index.js';

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const oneIn = (odds) => between(1, odds).map((roll) => roll === 1);
const sometimes = (odds, value) =>
  fc.tuple(oneIn(odds), value).map(([is, given]) => (is ? given : null));

const facts = fc.record({
  date: between(0, 730).map((days) => addDays('2027-01-01', days)),
  minute: between(0, 24 * 60 - 1),
  profile: fc.record({
    gentleMode: oneIn(8),
    hideNumbers: oneIn(5),
    exclusions: sometimes(2, fc.subarray(EXCLUSIONS)).map((list) => list ?? []),
  }),
  plan: fc.record({
    type: fc.constantFrom(...PLAN_TYPES),
    eatWindowStart: between(6, 22).map((hour) => `${String(hour).padStart(2, '0')}:00`),
    lowDayKcal: between(500, 800),
    cycleAdjust: oneIn(2),
  }),
  mealKcals: fc.array(between(30, 750), { maxLength: 4 }),
  fastedHours: sometimes(3, between(0, 20)),
  periodDaysAgo: sometimes(3, between(0, 30)),
  burnedKcal: sometimes(5, between(10, 200)),
});

function inputOf({
  date,
  minute,
  profile,
  plan,
  mealKcals,
  fastedHours,
  periodDaysAgo,
  burnedKcal,
}) {
  const midnight = atClock(date);
  const now = midnight + minute * MINUTE;
  const partWay = (share) => stampOf(midnight + (now - midnight) * share);
  const ifAny = (value, record) => (value === null ? [] : [record()]);
  return aDayInput(stampOf(now), {
    profile,
    plan,
    meals: mealKcals.map((kcal, place) => aMeal(partWay(0.7 + place / 10), kcal)),
    fasts: ifAny(fastedHours, () => aFast(stampOf(now - fastedHours * HOUR))),
    periods: ifAny(periodDaysAgo, () => aPeriod(addDays(date, -periodDaysAgo))),
    workoutLogs: ifAny(burnedKcal, () => aWorkoutLog(partWay(0.5), burnedKcal)),
  });
}

/** Seeded inputs for the planner: any hour, plan, diet, appetite and point in her cycle. */
export const manyDays = (count, seed) => fc.sample(facts, { numRuns: count, seed }).map(inputOf);
