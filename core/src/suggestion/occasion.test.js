import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockOf } from '../dates/index.js';
import { aChange, aFast, aMeal } from '../testing/index.js';
import { forManyLives } from '../testing/lives.js';
import { MONDAY, stamp, suggested, suggestedAt, TUESDAY } from './testing/suggested.js';

const changed = (date, fields) => [aChange(MONDAY, { exception: { date, ...fields } })];

test('the time in a tip is the ring’s, and is in the small hours only inside her window', () => {
  forManyLives((input) => {
    const { day, picks } = suggested(input);
    const { eatsAt, window } = day.fasting;
    const isAsleep = eatsAt !== null && clockOf(eatsAt) < '06:00' && !(window?.opensAt <= eatsAt);
    assert.equal(picks.meal.clock, eatsAt === null || isAsleep ? null : clockOf(eatsAt));
    if (picks.move.reason === 'fasting') assert.notEqual(eatsAt, null);
  });
});

test('once she ends a fast ahead of her window, food is on offer now', () => {
  const fasts = [aFast(stamp('18:00', MONDAY), stamp('10:05'))];
  const { picks, mealTip, exerciseTip } = suggestedAt('10:06', { fasts });
  assert.deepEqual([picks.meal.reason, picks.meal.mealType], ['fastDone', 'breakfast']);
  assert.doesNotMatch(mealTip + exerciseTip, /12:00|window|while you fast/);

  const meals = [aMeal(stamp('10:10'), 350, { type: 'breakfast' })];
  const fed = suggestedAt('11:30', { fasts, meals });
  assert.deepEqual([fed.picks.meal.reason, fed.picks.meal.mealType], ['later', 'lunch']);
  assert.doesNotMatch(fed.exerciseTip, /fast/);
  assert.doesNotMatch(suggestedAt('18:30', { fasts }).mealTip, /fast/i, 'old news by dinner');
});

test('a fast that ends at 04:15 is followed by breakfast, and one that ends at 22:30 by a meal', () => {
  const fasts = [aFast(stamp('12:15', MONDAY))];
  for (const [clock, date] of [
    ['12:20', MONDAY],
    ['02:00', TUESDAY],
    ['04:20', TUESDAY],
  ]) {
    const { dish, mealTip } = suggestedAt(clock, { date, fasts });
    assert.equal(dish.mealType, 'breakfast');
    assert.match(mealTip, /morning|breakfast/);
    assert.doesNotMatch(mealTip, /04:15/);
  }
  const late = { fasts: [aFast(stamp('06:30'))] };
  assert.match(suggestedAt('20:00', late).mealTip, /22:30/);
  assert.equal(suggestedAt('22:35', late).picks.meal.reason, 'fastDone');
});

test('the meal waits for a late fast, a moved window or a weekend’s, and never on a day off', () => {
  assert.match(suggestedAt('09:00', { fasts: [aFast(stamp('22:40', MONDAY))] }).mealTip, /14:40/);
  const moved = changed(TUESDAY, { eatWindowStart: '14:00' });
  assert.match(suggestedAt('12:30', { changes: moved }).mealTip, /14:00/);
  const saturday = { date: '2027-01-16', plan: { weekendWindowStart: '13:30' } };
  assert.match(suggestedAt('09:00', saturday).mealTip, /13:30/);

  const changes = changed(TUESDAY, { dayOff: true });
  const eve = suggestedAt('18:30', { date: MONDAY, changes, plan: { eatWindowStart: '09:00' } });
  for (const { picks, mealTip, exerciseTip } of [eve, suggestedAt('08:00', { changes })]) {
    assert.equal(picks.meal.mealType, 'breakfast');
    assert.doesNotMatch(mealTip + exerciseTip, /\bfast|window|00:00/);
  }
});

test('only someone who has not eaten hears "while you fast", and black coffee is not eating', () => {
  const tipAfter = (kcal) =>
    suggestedAt('11:00', { meals: [aMeal(stamp('08:00'), kcal, { type: 'breakfast' })] })
      .exerciseTip;
  assert.match(tipAfter(5), /while you fast/);
  assert.doesNotMatch(tipAfter(150), /fast/);
  const pastGoal = suggestedAt('13:00', { fasts: [aFast(stamp('20:00', MONDAY))] });
  assert.doesNotMatch(pastGoal.exerciseTip, /fast/);
});

test('a dinner logged just after midnight does not replace that day’s own', () => {
  const meals = [
    aMeal(stamp('00:20'), 400, { type: 'dinner' }),
    aMeal(stamp('13:00'), 450, { type: 'lunch' }),
  ];
  assert.equal(suggestedAt('18:30', { meals }).picks.meal.mealType, 'dinner');
});
