import fc from 'fast-check';
import { addDays, dateOf, DAY, HOUR, MINUTE, stampOf } from '../dates/index.js';
import { PLAN_TYPES } from '../records/index.js';
import { aChange, aDayInput, aFast, aPeriod, aWeight } from './records.js';
import { inZone, ZONES } from './zones.js';

// Each is a clock change in some of the zones, but for the last two: a new year and a leap day.
const AWKWARD_DATES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
  '2028-01-01',
  '2028-02-29',
];

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const mostly = (usual, rare) => between(1, 6).map((roll) => (roll === 1 ? rare : usual));
const twoDigits = (number) => String(number).padStart(2, '0');
const HALF_HOUR = 30 * MINUTE;

const clocks = fc
  .tuple(between(0, 23), fc.constantFrom(0, 30, 59))
  .map((parts) => parts.map(twoDigits).join(':'));

const dayChanges = fc.record({
  daysAhead: between(-1, 6),
  fields: fc.oneof(
    fc.constantFrom({ eased: true }, { dayOff: true }, { normalDay: true }),
    fc.record({ eatWindowStart: clocks }),
  ),
});

const lives = fc.record({
  zone: fc.constantFrom(...ZONES),
  now: fc
    .tuple(fc.constantFrom(...AWKWARD_DATES), between(-4 * DAY, DAY))
    .map(([date, offset]) => Date.parse(date) + offset),
  plan: fc.record({
    type: fc.constantFrom(...PLAN_TYPES),
    eatWindowStart: clocks,
    weekendWindowStart: fc.option(clocks, { freq: 2 }),
    lowDays: fc.uniqueArray(between(0, 6), { minLength: 2, maxLength: 2 }),
    cycleAdjust: mostly(true, false),
  }),
  period: fc.record({ daysAgo: between(-1, 32), days: fc.option(between(1, 7)) }),
  weight: fc.record({ daysAgo: between(-1, 1), kg: mostly(60, 48) }),
  changedDays: fc.array(dayChanges, { maxLength: 4 }),
  fastBegunAgo: fc.option(between(0, 26 * HOUR), { freq: 2 }),
});

function inputOf({ now, plan, period, weight, changedDays, fastBegunAgo }) {
  const periodStart = addDays(dateOf(now), -period.daysAgo);
  // Seconds past the half hour, so that a target often shares its minute with a window's reminder.
  const fastStart = Math.floor((now - fastBegunAgo) / HALF_HOUR - 1) * HALF_HOUR + 20_000;
  return aDayInput(stampOf(now), {
    plan,
    profile: { cycleTracking: true },
    changes: changedDays.map(({ daysAhead, fields }) =>
      aChange(addDays(dateOf(now), -1), {
        exception: { date: addDays(dateOf(now), daysAhead), ...fields },
      }),
    ),
    periods: [aPeriod(periodStart, period.days && addDays(periodStart, period.days - 1))],
    weights: [aWeight(addDays(dateOf(now), -weight.daysAgo), weight.kg)],
    fasts: fastBegunAgo === null ? [] : [aFast(stampOf(fastStart))],
  });
}

/** Calls `check(input, extra)` with seeded inputs of `describeDay`, each in its own time zone. */
export function forManyLives(check, extra = fc.constant(null), numRuns = 200) {
  fc.assert(
    fc.property(lives, extra, (life, value) => {
      inZone(life.zone, () => check(inputOf(life), value));
    }),
    { seed: 1410, numRuns },
  );
}
