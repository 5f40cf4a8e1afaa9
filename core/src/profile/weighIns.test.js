import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeDay, describePastDay } from '../day/index.js';
import { aChange, aDayInput, anOnboarding, aWeight } from '../testing/index.js';
import { weighInsOf } from './index.js';

process.env.TZ = 'UTC';

const joined = anOnboarding({ date: '2027-01-10', profile: { startWeightKg: 62 } });
const inputWith = (weights, ...changes) => ({
  ...aDayInput('2027-01-12T12:00:00Z', { weights }),
  changes: [joined, ...changes],
});

it('keeps the onboarding weight current over a weigh-in dated before it', () => {
  const { kg, offerMaintenance } = describeDay(inputWith([aWeight('2026-12-10', 54.5)]));
  assert.deepEqual([kg, offerMaintenance], [62, false]);
  assert.equal(describeDay(inputWith([aWeight('2027-01-10', 61)])).kg, 61);
});

it('follows a correction of the start weight, while past days keep their budget', () => {
  const input = inputWith([], aChange('2027-01-12', { profile: { startWeightKg: 60 } }));
  assert.equal(describeDay(input).kg, 60);
  assert.equal(describePastDay({ ...input, date: '2027-01-11' }).kg, 62);
  assert.deepEqual(
    weighInsOf(input).map(({ date, kg }) => [date, kg]),
    [['2027-01-10', 60]],
  );
});

it('gives an imported former account a start of its own', () => {
  const former = anOnboarding({ date: '2025-03-01', profile: { startWeightKg: 70 } });
  const all = weighInsOf({
    changes: [former, { ...joined, order: 5 }],
    weights: [aWeight('2025-06-01', 66)],
  });
  assert.deepEqual(
    all.map(({ kg, isFormer }) => [kg, isFormer]),
    [
      [70, true],
      [66, undefined],
      [62, false],
    ],
  );
});
