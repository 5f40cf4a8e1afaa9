import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { atClock, DAY, HOUR, instantOf, stampOf } from '../dates/index.js';
import { aFast, aMeal, inZone } from '../testing/index.js';
import {
  lastMealToFastFrom,
  likelyEndOf,
  pickedTimes,
  refuseOverlongFast,
  timesToPick,
} from './pickedTimes.js';

const now = instantOf('2027-01-07T21:00:00Z');
const ago = (hours) => now - hours * HOUR;
const mealsAt = (...hours) => hours.map((each) => aMeal(stampOf(ago(each)), 400));

it('moving one end leaves the other to the second, in the hour that the clocks repeat too', () => {
  const clocksGoBack = instantOf('2026-10-25T01:00:00Z');
  const starts = fc.integer({ min: clocksGoBack - 2 * HOUR, max: clocksGoBack + 2 * HOUR });
  inZone('Europe/London', () =>
    fc.assert(
      fc.property(starts, (start) => {
        const held = { start, end: start + 5 * HOUR };
        const picked = { ...timesToPick(held), end: { date: '2026-10-25', clock: '17:30' } };
        assert.deepEqual(pickedTimes(held, picked), { start, end: atClock('2026-10-25', '17:30') });
      }),
      { seed: 5 },
    ),
  );
});

it('picked times over three days apart are refused, counting only what has passed', () => {
  const tooLong = { kind: 'fastTooLong', details: { days: 3 } };
  assert.throws(() => refuseOverlongFast({ start: ago(73) }, now), tooLong);
  assert.throws(() => refuseOverlongFast({ start: ago(200), end: ago(100) }, now), tooLong);
  assert.doesNotThrow(() => refuseOverlongFast({ start: ago(172), end: ago(100) }, now));
  assert.doesNotThrow(() => refuseOverlongFast({ start: ago(5), end: now + 9 * DAY }, now));
});

it('her last meal is offered only while a fast could start from it', () => {
  const offered = (meals, fasts = []) => lastMealToFastFrom({ now, meals, fasts });
  assert.equal(offered(mealsAt(2, 8, -1)), ago(2));
  assert.equal(offered(mealsAt(25)), null);
  assert.equal(offered(mealsAt(20), [aFast(stampOf(ago(19)), stampOf(ago(3)))]), null);
  assert.equal(offered(mealsAt(2), [aFast(stampOf(ago(19)), stampOf(ago(3)))]), ago(2));
  assert.equal(offered(mealsAt(2), [aFast(stampOf(ago(5)))]), null);
});

it('a forgotten fast likely ended at the first meal after its start, else at its target', () => {
  const fast = { start: ago(30), targetAt: ago(14) };
  assert.equal(likelyEndOf(fast, { now, meals: mealsAt(30, 5, 12) }), ago(12));
  assert.equal(likelyEndOf(fast, { now, meals: mealsAt(31, 30) }), ago(14));
});
