import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aimOf, goalFields, profileChange, typedBirthYear, typedTargetKg } from './index.js';

const issueOf = (schema, typed) => schema.safeParse(typed).error?.issues[0];

it('reads a birth year, and refuses what cannot be one', () => {
  const year = typedBirthYear('2027-01-07');
  assert.equal(year.parse(' 1998 '), 1998);
  for (const typed of ['', '98', '2028', '1890', '1998.5', '2e3'])
    assert.equal(issueOf(year, typed).message, 'notAYear');
});

it('declines a target below a healthy weight and names the lowest one', () => {
  assert.equal(typedTargetKg(165).parse('50,4'), 50.4);
  const { message, params } = issueOf(typedTargetKg(165), '50.3');
  assert.deepEqual([message, params], ['targetTooLow', { lowestKg: 50.4 }]);
  assert.equal(issueOf(typedTargetKg(165), '').message, 'required');
});

it('keeps only what changed, and lifts a target that a new height makes too low', () => {
  const profile = { heightCm: 165, targetWeightKg: 52, activity: 'light' };
  assert.deepEqual(profileChange(profile, { heightCm: 165, activity: 'active' }), {
    activity: 'active',
  });
  assert.deepEqual(profileChange(profile, { heightCm: 175 }), {
    heightCm: 175,
    targetWeightKg: 56.7,
  });
  assert.deepEqual(profileChange({ ...profile, targetWeightKg: null }, { heightCm: 175 }), {
    heightCm: 175,
  });
});

it('judges a target by her weight on the day she sets it', () => {
  const profile = { startWeightKg: 62, targetWeightKg: 55 };
  const aimAfter = (before, goals, kg) =>
    aimOf({ ...before, ...goalFields(before, { ...before, aim: 'lose', ...goals }, kg) });
  assert.equal(aimAfter(profile, { targetWeightKg: 58 }, 57), 'maintain');
  assert.equal(aimAfter(profile, { targetWeightKg: 63 }, 66), 'lose');
  assert.equal(aimAfter(profile, { targetWeightKg: 55 }, 54), 'lose');
  assert.equal(aimAfter(profile, { startWeightKg: 52 }, 52), 'maintain');
  const stayed = { startWeightKg: 60, targetWeightKg: 60, targetSetAtKg: 60 };
  assert.equal(aimAfter(stayed, { startWeightKg: 66 }, 66), 'lose');
  assert.equal(aimAfter(stayed, { targetWeightKg: 60, aim: 'gentler' }, 63), 'gentler');
});
