import assert from 'node:assert/strict';
import { it } from 'node:test';
import { clockOf, dateOf } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { aChange } from '../testing/index.js';
import { forManyLives } from '../testing/lives.js';
import { plannedReminders } from './index.js';

const plan = { remindWeighIn: true, weighInClock: '05:30', remindWater: true, remindLogMeal: true };

it('none sounds between 23:00 and 06:00 unless her window lies there', () => {
  let silenced = 0;
  forManyLives((life) => {
    const input = { ...life, changes: [...life.changes, aChange(dateOf(life.now), { plan })] };
    const mayEatAt = (now) => describeDay({ ...input, fasts: [], now }).fasting.eatsAt === null;
    for (const { at, silent } of plannedReminders(input).slice(0, 20)) {
      const isNight = clockOf(at) >= '23:00' || clockOf(at) < '06:00';
      assert.ok(silent ? isNight : !isNight || mayEatAt(at) || mayEatAt(at - 1));
      silenced += silent;
    }
  });
  assert.ok(silenced >= 100);
});

it('a closing window leads to a new fast only if the ring has none open and a window ahead', () => {
  forManyLives((input) => {
    for (const { at, kinds, fastIsOpen, noFastFollows } of plannedReminders(input).slice(0, 21)) {
      if (!kinds.includes('windowCloses')) continue;
      const { canStart, window } = describeDay({ ...input, now: at }).fasting;
      assert.equal(!fastIsOpen && !noFastFollows, canStart && window !== null);
    }
  });
});
