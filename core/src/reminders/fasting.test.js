import assert from 'node:assert/strict';
import { it } from 'node:test';
import { stampOf } from '../dates/index.js';
import { aDayInput, aFast } from '../testing/index.js';
import { plannedReminders } from './index.js';

process.env.TZ = 'Europe/Berlin';

const remindersWith = (given) => plannedReminders(aDayInput('2027-01-12T08:00:00+01:00', given));
const linesWith = (given) =>
  remindersWith(given)
    .slice(0, 3)
    .map(({ at, kinds }) => `${stampOf(at).slice(8, 19)} ${kinds}`);

it('plans 60, three a day', () => {
  assert.equal(remindersWith().length, 60);
  assert.deepEqual(linesWith(), [
    '12T12:00:00 windowOpens',
    '12T19:30:00 closingSoon',
    '12T20:00:00 windowCloses',
  ]);
});

it('gives a reminder the same id when it is planned again', () => {
  const later = plannedReminders(aDayInput('2027-01-12T12:00:00+01:00'));
  assert.deepEqual(later.slice(0, -1), remindersWith().slice(1));
});

it('still closes the window that opened last night', () => {
  assert.equal(
    linesWith({ plan: { type: '14:10', eatWindowStart: '23:00' } })[1],
    '12T09:00:00 windowCloses',
  );
});

it('is silent about the window until an open fast reaches its target', () => {
  assert.deepEqual(linesWith({ fasts: [aFast('2027-01-11T22:00:00+01:00')] }), [
    '12T14:00:00 targetReached',
    '12T19:30:00 closingSoon',
    '12T20:00:00 windowCloses',
  ]);
});

it('merges two of the same minute, and never fires before the target', () => {
  const fasts = [aFast('2027-01-11T20:00:40+01:00')];
  assert.equal(linesWith({ fasts })[0], '12T12:00:40 targetReached,windowOpens');
  const [{ targetHours, window }] = remindersWith({ fasts });
  assert.deepEqual([targetHours, stampOf(window.closesAt)], [16, '2027-01-12T20:00:00+01:00']);
});

for (const [name, kind] of Object.entries({
  remindWindowOpens: 'windowOpens',
  remindClosingSoon: 'closingSoon',
  remindWindowCloses: 'windowCloses',
  remindTargetReached: 'targetReached',
})) {
  it(`leaves out only ${kind} when its switch is off`, () => {
    const given = { plan: { [name]: false }, fasts: [aFast('2027-01-11T20:00:00+01:00')] };
    const kinds = new Set(remindersWith(given).flatMap((reminder) => reminder.kinds));
    assert.deepEqual([kinds.has(kind), kinds.size], [false, 3]);
  });
}

it('has only the target of a fast already open on 5:2, and nothing in gentle mode', () => {
  const fasts = [aFast('2027-01-11T20:00:00+01:00')];
  assert.deepEqual(linesWith({ plan: { type: '5:2' } }), []);
  assert.deepEqual(linesWith({ plan: { type: '5:2' }, fasts }), ['12T12:00:00 targetReached']);
  assert.deepEqual(linesWith({ profile: { gentleMode: true }, fasts }), []);
});
