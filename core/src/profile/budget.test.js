import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ACTIVITY_LEVELS } from '../records/index.js';
import { anOnboarding } from '../testing/index.js';
import { normalBudget } from './index.js';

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
