import assert from 'node:assert/strict';
import { it } from 'node:test';
import { weekdayOf } from '../dates/index.js';
import { aFast } from '../testing/index.js';
import { isFullDay, loggedDays } from './intake.js';
import { plansOf } from './lowDays.js';
import { ago, aLog, threeMeals } from './testing/logs.js';

/** The numbers of the days, out of 42, that are taken for half logged. */
function halfLogged(given) {
  const input = aLog({ days: 42, ...given });
  return loggedDays(input, plansOf(input.changes)).flatMap((day, number) =>
    isFullDay(day) ? [] : number,
  );
}

const butOn = (odd, usual = threeMeals(1800)) => ({ eatenOn: (day) => odd[day] ?? usual });

it('sets aside a day that stops early or lacks a meal she always has', () => {
  const odd = {
    5: { breakfast: 450, lunch: 630 },
    9: { snack: 90 },
    30: { breakfast: 450, dinner: 700 },
  };
  assert.deepEqual(halfLogged(butOn(odd)), [5, 9, 30]);
});

it('counts a light day that is logged to its end', () => {
  assert.deepEqual(halfLogged(butOn({ 5: threeMeals(700), 9: { lunch: 200, dinner: 320 } })), []);
});

it('counts two meals where they are a whole day for her', () => {
  const twoMeals = { lunch: 700, dinner: 800 };
  assert.deepEqual(halfLogged(butOn({ 7: { lunch: 700 } }, twoMeals)), [7]);
  assert.deepEqual(halfLogged(butOn({ 7: { lunch: 900, dinner: 850 } })), []);
  assert.deepEqual(halfLogged({ eatenOn: (day) => (day < 21 ? threeMeals(2000) : twoMeals) }), []);
});

it('believes a missing breakfast that a recorded fast covers', () => {
  const given = butOn({ 40: { lunch: 630, dinner: 720 } });
  assert.deepEqual(halfLogged(given), [40]);
  const fasts = [aFast(`${ago(3)}T20:00:00Z`, `${ago(2)}T12:00:00Z`)];
  assert.deepEqual(halfLogged({ ...given, fasts }), []);
});

it('believes one small dinner at the end of a recorded fast', () => {
  const given = butOn({ 40: { dinner: 450 } });
  const fasts = [aFast(`${ago(3)}T20:00:00Z`, `${ago(2)}T19:00:00Z`)];
  assert.deepEqual([halfLogged(given), halfLogged({ ...given, fasts })], [[40], []]);
});

it('still misses her dinner when she forgets it more often than not', () => {
  const eatenOn = (day) => (day % 3 === 0 ? threeMeals(1800) : { breakfast: 450, lunch: 630 });
  assert.equal(halfLogged({ eatenOn }).length, 28);
});

it('counts the low days of 5:2, planned or moved, but no more than two a week', () => {
  const onWeekdays = (weekdays) =>
    halfLogged({
      days: 44,
      plan: { type: '5:2', lowDays: [1, 4] },
      eatenOn: (_, date) =>
        weekdays.includes(weekdayOf(date)) ? { dinner: 500 } : threeMeals(1900),
    }).length;
  assert.deepEqual(
    [
      [1, 4],
      [2, 4],
      [1, 4, 6],
    ].map(onWeekdays),
    [0, 0, 6],
  );
});

it('takes no lunch alone for a whole day, though it is all that she logs', () => {
  assert.equal(halfLogged({ eatenOn: () => ({ lunch: 550 }) }).length, 42);
});
