import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atClock } from '../dates/index.js';
import { chosenEatenAt, likelyEatenAt, mealTypeAt } from './index.js';

const [today, yesterday] = ['2027-01-07', '2027-01-06'];
const now = atClock(today, '14:20');

test('the clock picks the meal', () => {
  const types = {
    '00:30': 'snack',
    '04:00': 'breakfast',
    '10:59': 'breakfast',
    '11:00': 'lunch',
    '15:00': 'snack',
    '17:30': 'dinner',
    '22:00': 'snack',
  };
  assert.deepEqual(Object.keys(types).map(mealTypeAt), Object.values(types));
});

test('a new meal starts now, or at its usual time if that has passed', () => {
  const startOf = (occasion) => likelyEatenAt({ now, ...occasion }).slice(0, 16);
  for (const type of [undefined, 'lunch', 'snack', 'dinner'])
    assert.equal(startOf({ type }), `${today}T14:20`);
  assert.equal(startOf({ type: 'breakfast' }), `${today}T08:00`);
  assert.equal(startOf({ date: yesterday, type: 'dinner' }), `${yesterday}T19:00`);
});

test('a time in the future is refused', () => {
  assert.match(chosenEatenAt({ now, date: today, clock: '14:20' }), /^2027-01-07T14:20/);
  assert.throws(() => chosenEatenAt({ now, date: today, clock: '14:21' }), { kind: 'inTheFuture' });
});
