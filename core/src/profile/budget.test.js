import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ACTIVITY_LEVELS } from '../records/index.js';
import { anOnboarding } from '../testing/index.js';
import { budgetBalance, normalBudget } from './index.js';

const budgetOf = (profile, kg = 60) =>
  normalBudget(anOnboarding({ profile }).profile, { kg, date: '2027-01-12' });

it('is resting energy times activity, less 400', () => {
  assert.deepEqual(
    ACTIVITY_LEVELS.map((activity) => budgetOf({ activity }, 70)),
    [1310, 1560, 1809, 2059],
  );
});

it('never falls below 1,200', () => {
  assert.equal(budgetOf({ activity: 'sedentary' }), 1200);
});

it('has no deficit when maintaining, in gentle mode, or below a healthy weight', () => {
  assert.equal(budgetOf({ maintaining: true }), 1822);
  assert.equal(budgetOf({ gentleMode: true }), 1822);
  assert.equal(budgetOf({}, 48), 1657);
});

it('has no deficit for a target at or above her weight when she set it, whatever she weighs later', () => {
  const toGain = { startWeightKg: 51, targetWeightKg: 56, targetSetAtKg: 51 };
  assert.deepEqual([budgetOf(toGain, 51), budgetOf(toGain, 60)], [1698, 1822]);
  assert.equal(budgetOf({ targetWeightKg: 60, targetSetAtKg: 60 }), 1822);
  assert.equal(budgetOf({ ...toGain, targetSetAtKg: 60 }), 1422);
});

it('halves the deficit at a gentler pace', () => {
  assert.equal(budgetOf({ halfDeficit: true }), 1622);
});

it('follows her log down to 300 under the formula or to the floor, and never in gentle mode', () => {
  assert.equal(budgetOf({ logNeedKcal: 1950 }), 1550);
  assert.equal(budgetOf({ logNeedKcal: 1400 }, 80), budgetOf({}, 80) - 300);
  assert.equal(budgetOf({ logNeedKcal: 1400 }), 1200);
  assert.equal(budgetOf({ logNeedKcal: 1600, gentleMode: true }), 1822);
});

it('does not call the floor under what she uses when it is over', () => {
  const small = { heightCm: 145, activity: 'sedentary', birthYear: 1975, startWeightKg: 44 };
  const balanceOf = (profile, kg) =>
    budgetBalance(anOnboarding({ profile }).profile, { kg, date: '2027-01-12' });
  assert.deepEqual(
    [
      balanceOf({ ...small, targetWeightKg: 42 }, 44),
      balanceOf({}, 60),
      balanceOf({ maintaining: true }, 60),
    ],
    ['over', 'under', 'level'],
  );
});
