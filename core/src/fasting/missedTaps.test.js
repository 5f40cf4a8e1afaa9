import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays, atClock, dateOf, HOUR, stampOf } from '../dates/index.js';
import { aChange, aDayInput, aFast, aMeal } from '../testing/index.js';
import { forManyLives } from '../testing/lives.js';
import {
  addPastFast,
  comingDays,
  earlierStarts,
  FAST_HOURS,
  fastBetweenMeals,
  freeTimesForFast,
  likelyEndOf,
  mealsDuring,
} from './index.js';

process.env.TZ = 'Europe/Berlin';

/** '11 20:00' is that day and time in January 2027. Her window is 12:00 to 20:00. */
const at = (time) => atClock(...`2027-01-${time}`.split(' '));
const mealsAt = (...times) => times.map((time) => aMeal(stampOf(at(time)), 400));
const fastFrom = (start, end) => aFast(stampOf(at(start)), end && stampOf(at(end)));
const inputAt = (time, given) => aDayInput(stampOf(at(time)), given);

const dayOff = (date) => [aChange(date, { exception: { date, dayOff: true } })];

for (const [what, now, given, lastMeal, close] of [
  ['both the morning after', '12 08:10', { meals: mealsAt('11 19:10') }, '11 19:10', '11 20:00'],
  ['no close that she ate after', '12 08:10', { meals: mealsAt('11 21:30') }, '11 21:30', null],
  ['no meal of a day ago', '12 08:10', { meals: mealsAt('11 08:10') }, null, '11 20:00'],
  ['no close of minutes ago', '11 20:59', {}, null, null],
  ['no close once the window is open again', '12 12:00', {}, null, null],
  ['no close after a day off', '12 08:10', { changes: dayOff('2027-01-11') }, null, null],
  ['no close before a day off', '11 23:00', { changes: dayOff('2027-01-12') }, null, null],
  [
    'neither across a fast',
    '12 08:10',
    { meals: mealsAt('11 19:10'), fasts: [fastFrom('11 21:00', '12 07:00')] },
    null,
    null,
  ],
]) {
  it(`an earlier start offers ${what}`, () => {
    const { lastMealAt, closedAt } = earlierStarts(inputAt(now, given));
    assert.deepEqual([lastMealAt, closedAt], [lastMeal && at(lastMeal), close && at(close)]);
  });
}

it('Start was missed once the window has been closed for an hour, until she has breakfast', () => {
  const isMissed = (now, ...meals) =>
    earlierStarts(inputAt(now, { meals: mealsAt(...meals) })).isStartMissed;
  assert.equal(isMissed('11 20:30', '11 19:00'), false);
  assert.equal(isMissed('12 08:10'), true);
  assert.equal(isMissed('12 08:10', '11 23:30'), true);
  assert.equal(isMissed('12 08:10', '11 19:00', '12 08:00'), false);
});

it('meals show a fast from 14 hours apart to under 24, unless she timed it', () => {
  const shown = (meals, fasts = []) => fastBetweenMeals({ now: at('12 21:00'), meals, fasts });
  const meals = mealsAt('11 13:00', '11 19:30', '12 12:10', '12 18:00');
  assert.deepEqual(shown(meals), { start: at('11 19:30'), end: at('12 12:10') });
  assert.equal(shown(meals, [fastFrom('11 20:00', '12 12:00')]), null);
  assert.equal(shown(mealsAt('11 19:30', '12 09:29')), null);
  assert.equal(shown(mealsAt('11 13:00', '12 13:00')), null);
});

it('a meal in the minute that a fast starts or ends is not during it', () => {
  const meals = mealsAt('11 20:00:40', '11 22:00', '12 12:00');
  const times = { start: at('11 20:00'), end: at('12 12:00:30') };
  assert.deepEqual(mealsDuring(meals, times), [at('11 22:00')]);
});

it('a forgotten fast likely ended at its first meal or its target, and before the next began', () => {
  const fast = fastFrom('10 20:00');
  const endWith = (given) => likelyEndOf(fast, inputAt('12 21:00', given));
  assert.equal(endWith({ meals: mealsAt('10 20:00', '11 13:00', '11 18:00') }), at('11 13:00'));
  assert.equal(endWith({ meals: mealsAt('11 21:00') }), at('11 12:00'));
  assert.equal(endWith({ fasts: [fast, fastFrom('11 09:00', '11 23:00')] }), at('11 09:00'));
});

it('a past fast opens on the latest planned night that is free', () => {
  const fasts = [fastFrom('11 20:10', '12 06:00')];
  assert.deepEqual(freeTimesForFast(inputAt('12 13:00', { fasts }), '2027-01-11'), {
    start: at('10 20:00'),
    end: at('11 12:00'),
  });
});

it('the times that a past fast opens on are always accepted', () => {
  const hours = (min, max) => fc.integer({ min: min * HOUR, max: max * HOUR });
  forManyLives(
    (input, history) => {
      if (!(comingDays(input, 1)[0].plan in FAST_HOURS)) return;
      let start = input.fasts[0] ? Date.parse(input.fasts[0].start) : input.now;
      for (const [gap, length] of history) {
        input.fasts.unshift(aFast(stampOf(start - gap - length), stampOf(start - gap)));
        start -= gap + length;
      }
      for (const daysAgo of [0, 1, 3]) {
        const times = freeTimesForFast(input, addDays(dateOf(input.now), -daysAgo));
        assert.equal(addPastFast(input, times).start, stampOf(times.start));
      }
    },
    fc.array(fc.tuple(hours(1, 14), hours(1, 20)), { maxLength: 25, size: 'max' }),
  );
});

it('a black coffee is neither her last meal nor the end of a fast', () => {
  const meals = [...mealsAt('11 19:10', '12 12:20'), aMeal(stampOf(at('12 08:00')), 2)];
  assert.deepEqual(earlierStarts(inputAt('12 08:10', { meals })), {
    lastMealAt: at('11 19:10'),
    closedAt: at('11 20:00'),
    isStartMissed: true,
  });
  const whole = { start: at('11 19:10'), end: at('12 12:20') };
  assert.deepEqual(fastBetweenMeals(inputAt('12 13:00', { meals })), whole);
});
