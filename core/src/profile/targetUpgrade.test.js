import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aChange, anOnboarding, aWeight } from '../testing/index.js';
import { aimOf, settingsOn, targetUpgrade } from './index.js';

/** Her aim on the day before the upgrade and on the day of it. */
function aimsAround(changes, weights = []) {
  const profile = targetUpgrade({ changes, weights });
  const upgraded = [...changes, aChange('2027-01-12', { profile })];
  assert.equal(targetUpgrade({ changes: upgraded, weights }), null);
  return ['2027-01-11', '2027-01-12'].map((date) => aimOf(settingsOn(upgraded, date).profile));
}

const newTarget = (targetWeightKg) => [
  anOnboarding(),
  aChange('2026-06-01', { profile: { targetWeightKg } }),
];

it('ends the deficit of a target above her weight, from today only', () => {
  const toGain = anOnboarding({ profile: { startWeightKg: 51, targetWeightKg: 56 } });
  assert.deepEqual(aimsAround([toGain]), ['lose', 'maintain']);
});

it('judges a later target by her weigh-in of that time', () => {
  const weighing = (kg) => [aWeight('2026-05-30', kg), aWeight('2026-12-01', 60)];
  assert.deepEqual(aimsAround(newTarget(62), weighing(68)), ['lose', 'lose']);
  assert.deepEqual(aimsAround(newTarget(56), weighing(53)), ['lose', 'maintain']);
});

it('stores nothing for a lower target, or for none', () => {
  for (const changes of [[anOnboarding()], newTarget(null), []])
    assert.equal(targetUpgrade({ changes, weights: [] }), null);
});
