import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal } from '../testing/index.js';
import { kcalByDay, macroGuide, MACROS, weekAround } from './index.js';

const today = '2027-01-07';

test('weeks are counted back from today', () => {
  assert.deepEqual(weekAround('2027-01-01', today), { from: '2027-01-01', to: today });
  assert.deepEqual(weekAround('2026-12-31', today), { from: '2026-12-25', to: '2026-12-31' });
});

test('the average leaves out days with nothing logged', () => {
  const week = weekAround(today, today);
  const meals = [
    aMeal('2027-01-02T08:00:00Z', 400),
    aMeal('2027-01-02T23:30:00-08:00', 600),
    aMeal('2027-01-07T12:00:00Z', 1500),
  ];
  const { days, average } = kcalByDay(meals, week);
  assert.deepEqual(
    days.map(({ kcal }) => kcal),
    [0, 1000, 0, 0, 0, 0, 1500],
  );
  assert.equal(average, 1250);
  assert.equal(kcalByDay([], week).average, null);
});

test('the macro guides share out the budget', () => {
  assert.deepEqual(
    MACROS.map((macro) => macroGuide(macro, 1200)),
    [75, 135, 40],
  );
});
