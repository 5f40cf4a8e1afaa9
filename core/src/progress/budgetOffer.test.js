import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { aDayInput, aPeriod } from '../testing/index.js';
import { budgetOffer } from './index.js';

process.env.TZ = 'UTC';

const DATE = '2027-06-02';
// At 80 kg the formula gives 2,097 kcal, and a budget of 1,697.
const dayWith = ({ date = DATE, profile, ...lists } = {}) =>
  describeDay(
    aDayInput(`${date}T12:00:00Z`, { profile: { startWeightKg: 80, ...profile }, ...lists }),
  );
const found = (kcal, more) => ({ steady: { kcal, workoutKcal: 0, ...more }, pace: null });

it('offers her steady intake, less her workouts, less her deficit', () => {
  const progress = found(2250, { workoutKcal: 50 });
  assert.equal(budgetOffer(progress, dayWith()).budget, 1800);
  assert.equal(budgetOffer(progress, dayWith({ profile: { halfDeficit: true } })).budget, 2000);
});

it('offers no cut while she loses too fast or her period is absent, but still a rise', () => {
  const fast = (kcal) => budgetOffer({ ...found(kcal), pace: { isTooFast: true } }, dayWith());
  assert.deepEqual([fast(1950).kind, fast(2300).kind], ['tooFast', 'offer']);
  const absent = dayWith({
    profile: { cycleTracking: true },
    periods: [aPeriod('2027-02-01', '2027-02-05')],
  });
  assert.deepEqual(
    [1950, 2300].map((kcal) => budgetOffer(found(kcal), absent).kind),
    ['periodAbsent', 'offer'],
  );
});

it('offers nothing in gentle mode, with no figure, or when the budget is already there', () => {
  assert.equal(budgetOffer(found(2300), dayWith({ profile: { gentleMode: true } })), null);
  assert.equal(budgetOffer({ steady: { needs: 'moreLog' } }, dayWith()), null);
  assert.equal(budgetOffer(found(2110), dayWith()).kind, 'agrees');
  assert.equal(
    budgetOffer(found(1500), dayWith({ profile: { logNeedKcal: 1797 } })).kind,
    'atLowest',
  );
});

it('keeps within its bounds, however often she accepts whatever her log shows', () => {
  const visits = fc.array(
    fc.tuple(fc.integer({ min: 0, max: 20 }), fc.integer({ min: 900, max: 3200 })),
    { minLength: 8 },
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 56, max: 110 }),
      fc.boolean(),
      visits,
      (startWeightKg, halfDeficit, list) => {
        const lowest = Math.max(1200, dayWith({ profile: { startWeightKg } }).budget - 300);
        let [date, profile, lastMoved] = [
          '2027-01-01',
          { startWeightKg, halfDeficit },
          '2026-01-01',
        ];
        for (const [days, kcal] of list) {
          date = addDays(date, days);
          const today = dayWith({ date, profile });
          const offer = budgetOffer(found(kcal), today);
          if (offer.kind !== 'offer') continue;
          profile = { ...profile, ...offer.profile };
          const { budget } = dayWith({ date, profile });
          assert.equal(budget, offer.budget);
          assert.ok(budget >= lowest && Math.abs(budget - today.budget) <= 150);
          assert.ok(date >= addDays(lastMoved, 14));
          lastMoved = date;
        }
      },
    ),
    { seed: 150 },
  );
});
