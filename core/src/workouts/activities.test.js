import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aWorkoutLog } from '../testing/index.js';
import { ACTIVITIES, activityKcal, recentActivities } from './activities.js';
import { routineById } from './routines.js';

it('earns (MET − 1) × kg × hours', () => {
  assert.equal(activityKcal({ workoutId: 'walk', effort: 'moderate', minutes: 30 }, 60), 84);
  assert.equal(activityKcal({ workoutId: 'run', effort: 'brisk', minutes: 45 }, 70), 436);
});

it('gives more for more effort, and shares no id with a routine', () => {
  for (const { id, mets } of ACTIVITIES) {
    assert.ok(1 < mets.gentle && mets.gentle < mets.moderate && mets.moderate < mets.brisk, id);
    assert.equal(routineById(id), undefined);
  }
});

it('lists each of her activities once, as she last did it, and no routine', () => {
  const done = (day, fields) => aWorkoutLog(`2027-01-0${day}T18:00:00Z`, 90, fields);
  const workoutLogs = [
    done(1, { workoutId: 'walk', minutes: 20, effort: 'gentle' }),
    done(2, { workoutId: 'swim', minutes: 40 }),
    done(3, { workoutId: 'desk-break', minutes: 5 }),
    done(4, { workoutId: 'walk', minutes: 35, effort: 'brisk' }),
  ];
  assert.deepEqual(recentActivities(workoutLogs), [
    { workoutId: 'walk', effort: 'brisk', minutes: 35 },
    { workoutId: 'swim', effort: 'moderate', minutes: 40 },
  ]);
});
