import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runInNewContext } from 'node:vm';
import { DAY, HOUR, instantOf } from '../dates/index.js';
import { aDayInput, aFast, aPeriod } from '../testing/index.js';
import { fastingSnapshot, stateAt } from './index.js';

process.env.TZ = 'Europe/Berlin';

const EVENING = '2027-01-12T20:00:00+01:00';
const now = instantOf(EVENING);
const snapshotWith = (given) => fastingSnapshot(aDayInput(EVENING, given));

it('shows a fast begun at 20:00 until noon, and never ends it by itself', () => {
  const noon = instantOf('2027-01-13T12:00:00+01:00');
  const reached = { state: 'goal_reached', startedAt: noon, endsAt: null, window: null };
  assert.deepEqual(snapshotWith({ fasts: [aFast(EVENING)] }), {
    state: 'fasting',
    startedAt: now,
    endsAt: noon,
    plan: '16:8',
    window: { opensAt: noon, closesAt: now + DAY },
    isForgotten: false,
    upcoming: [
      { ...reached, at: noon, plan: '16:8', isForgotten: false },
      { ...reached, at: now + DAY, plan: null, isForgotten: true },
    ],
  });
});

it('is the same during a period as for someone who chose 14:10', () => {
  assert.deepEqual(
    snapshotWith({ plan: { cycleAdjust: true }, periods: [aPeriod('2027-01-12')] }),
    snapshotWith({ plan: { type: '14:10' } }),
  );
});

it('runs out into an unknown state, unless the last one has no end', () => {
  assert.equal(stateAt(snapshotWith(), now + 8 * DAY).state, 'window_closed');
  assert.equal(stateAt(snapshotWith(), now + 9 * DAY).state, 'unknown');
  assert.equal(
    stateAt(snapshotWith({ profile: { gentleMode: true } }), now + 90 * DAY).state,
    'off',
  );
});

it('can be read where nothing else of the app is loaded', () => {
  const alone = runInNewContext(`(${stateAt})`);
  assert.equal(alone(snapshotWith(), now + 16 * HOUR).state, 'eating');
});
