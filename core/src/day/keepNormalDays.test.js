import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays, dateOf, datesBetween, DAY } from '../dates/index.js';
import { ACTIVITY_LEVELS, PLAN_TYPES } from '../records/index.js';
import { aChange, aDayInput, aMeal, aPeriod } from '../testing/index.js';
import { forManyLives } from '../testing/lives.js';
import { describePastDay, keepNormalDays } from './index.js';

process.env.TZ = 'Europe/Berlin';

it('ending a period as of Sunday keeps an eased Monday, on the day itself once she has eaten', () => {
  const keptAt = (stamp, kcal) =>
    keepNormalDays(
      aDayInput(stamp, {
        plan: { type: '5:2', cycleAdjust: true },
        periods: [aPeriod('2027-01-06')],
        meals: [aMeal('2027-01-11T13:00:00+01:00', kcal)],
      }),
      [aPeriod('2027-01-06', '2027-01-10')],
    );
  const monday = [{ date: '2027-01-11', normalDay: true }];
  assert.deepEqual(keptAt('2027-01-12T09:00:00+01:00', 200), monday);
  assert.deepEqual(keptAt('2027-01-11T21:00:00+01:00', 1350), monday);
  assert.deepEqual(keptAt('2027-01-11T21:00:00+01:00', 200), []);
});

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const someOf = (fields) => fc.record(fields, { requiredKeys: [] });

const steps = fc.record({
  daysLater: between(0, 6),
  // The period at `index` is replaced, deleted, or with none there added.
  index: between(0, 3),
  period: fc.option(fc.record({ daysAgo: between(0, 35), days: fc.option(between(1, 8)) })),
  settings: fc.record({
    plan: someOf({
      type: fc.constantFrom('5:2', ...PLAN_TYPES),
      lowDays: fc.uniqueArray(between(0, 6), { minLength: 2, maxLength: 2 }),
      lowDayKcal: between(500, 800),
      cycleAdjust: fc.constantFrom(true, true, false),
    }),
    profile: someOf({
      activity: fc.constantFrom(...ACTIVITY_LEVELS),
      heightCm: between(150, 175),
      startWeightKg: between(57, 80),
      maintaining: fc.boolean(),
      avgCycleDays: between(21, 35),
      cycleTracking: fc.boolean(),
    }),
  }),
});

function periodsAfter({ periods }, today, { index, period }) {
  const start = period && addDays(today, -period.daysAgo);
  const added = period ? [aPeriod(start, period.days && addDays(start, period.days - 1))] : [];
  return periods.toSpliced(index, 1, ...added);
}

it('no edit of a period, plan or setting lowers the budget of a past day', () => {
  let daysKept = 0;
  forManyLives(
    (input, edits) => {
      for (const edit of edits) {
        input.now += edit.daysLater * DAY;
        const today = dateOf(input.now);
        const budgets = () =>
          datesBetween(addDays(today, -21), addDays(today, -1)).map(
            (date) => describePastDay({ ...input, date }).budget,
          );
        const before = budgets();

        const periods = periodsAfter(input, today, edit);
        const kept = keepNormalDays(input, periods).map((exception) => ({ exception }));
        input.changes.push(...[...kept, edit.settings].map((change) => aChange(today, change)));
        input.periods = periods;
        daysKept += kept.length;

        budgets().forEach((budget, index) => assert.ok(budget >= before[index]));
      }
    },
    fc.array(steps, { minLength: 3, maxLength: 3 }),
  );
  assert.ok(daysKept >= 30);
});
