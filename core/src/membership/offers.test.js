import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { savingOf } from './index.js';

const weekly = (price, currency = 'GBP') => ({ plan: 'week', price, currency });
const monthly = (price) => ({ plan: 'month', price, currency: 'GBP' });

test('the saving compares a year of each plan', () => {
  assert.equal(savingOf(monthly(7.99), [weekly(2.99)]), 38);
  assert.equal(savingOf(monthly(10.4), [weekly(3)]), 20);
});

test('no saving is claimed where there is none, or nothing to compare with', () => {
  assert.equal(savingOf(weekly(2.99), [weekly(2.99)]), 0);
  assert.equal(savingOf(monthly(20), [weekly(2.99)]), 0);
  assert.equal(savingOf(monthly(7.99), [monthly(7.99)]), 0);
  assert.equal(savingOf(monthly(7.99), [weekly(450, 'JPY')]), 0);
  assert.equal(savingOf(monthly(7.99), [weekly(0)]), 0);
});

test('the saving is the exact one, rounded down', () => {
  const pence = fc.integer({ min: 1, max: 5000 });
  fc.assert(
    fc.property(pence, pence, (week, month) => {
      const exact = Math.floor((100 * (52 * week - 12 * month)) / (52 * week));
      assert.equal(savingOf(monthly(month / 100), [weekly(week / 100)]), Math.max(0, exact));
    }),
    { seed: 6, numRuns: 1000 },
  );
});
