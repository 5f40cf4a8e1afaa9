import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates/index.js';
import { aFast, aMeal, aPeriod, aWorkoutLog } from '../testing/index.js';
import { moveTitle } from './index.js';
import { MONDAY, stamp, suggestedAt, TUESDAY } from './testing/suggested.js';

const did = (workoutId, daysAgo, fields) =>
  aWorkoutLog(stamp('18:00', addDays(TUESDAY, -daysAgo)), 100, { workoutId, ...fields });

/** The move at one hour of 12 days running, after a meal at 12:05. She may do each as it comes. */
function twelveDays(clock, { history = [], follows = false, ...fields } = {}) {
  const workoutLogs = [...history];
  return Array.from({ length: 12 }, (_, days) => {
    const date = addDays(TUESDAY, days);
    const meals = clock > '12:05' ? [aMeal(stamp('12:05', date), 450)] : [];
    const { move } = suggestedAt(clock, { date, meals, ...fields, habits: { workoutLogs } });
    if (follows) workoutLogs.push(did(move.workoutId, -days, { minutes: move.minutes }));
    return move;
  });
}

test('no hour alternates between two moves, whether or not she does them', () => {
  for (const follows of [false, true]) {
    for (const clock of ['08:00', '12:00', '12:30', '15:00', '18:30', '21:00', '23:00']) {
      const ids = twelveDays(clock, { follows }).map(({ workoutId }) => workoutId);
      assert.ok(new Set(ids).size >= (clock === '21:00' ? 3 : 4), `${clock}: ${ids}`);
      assert.ok(
        ids.every((id, day) => id !== ids[day - 1]),
        `${clock}: ${ids}`,
      );
    }
  }
});

test('her own activities take their turn, as she last did them', () => {
  const history = [did('run', 9, { minutes: 35, effort: 'brisk' }), did('swim', 4)];
  const ownActivities = twelveDays('15:00', { history }).filter(({ isOwn }) => isOwn);
  assert.ok(ownActivities.length >= 3 && ownActivities.length <= 6);
  const run = ownActivities.find(({ workoutId }) => workoutId === 'run');
  assert.deepEqual([moveTitle(run), run.minutes, run.effort], ['Your usual run', 35, 'brisk']);
  assert.ok(ownActivities.some(({ workoutId }) => workoutId === 'swim'));
});

test('a weekly class comes first on its day, unless that day calls for something gentle', () => {
  const history = [did('class', 14), did('class', 7)];
  const [onItsDay] = twelveDays('17:30', { history });
  assert.deepEqual([onItsDay.workoutId, onItsDay.reason], ['class', 'usualDay']);
  assert.equal(twelveDays('17:30', { history, periods: [aPeriod(MONDAY)] })[0].effort, 'gentle');
});

test('while she fasts her own activities are only the easy ones, and none is outdoors after dark', () => {
  const habits = { workoutLogs: [did('run', 6), did('walk', 5, { minutes: 80, effort: 'brisk' })] };
  const hersAt = (clock, fields) =>
    suggestedAt(clock, { ...fields, habits })
      .shortlist()
      .moves.filter(({ isOwn }) => isOwn);
  assert.deepEqual(hersAt('09:00', { fasts: [aFast(stamp('20:00', MONDAY))] }), [
    { workoutId: 'walk', effort: 'gentle', minutes: 30, isOwn: true, reason: 'fasting' },
  ]);
  assert.deepEqual(hersAt('21:00'), []);
});

test('food comes first after a fast, on a day with no window too', () => {
  const fasts = [aFast(stamp('20:00', MONDAY), stamp('10:00', TUESDAY))];
  assert.equal(suggestedAt('10:30', { fasts, plan: { type: '5:2' } }).move.reason, 'eatFirst');
});
