import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { aFast, aMeal, anOnboarding, aPeriod, aWeight, aWorkoutLog } from '../testing/index.js';
import { checkRecord, COLLECTION_NAMES, oldestFirst } from './index.js';

const STAMP = '2027-01-12T00:30:00+08:00';
const SAMPLES = {
  changes: anOnboarding(),
  periods: aPeriod('2027-01-12', '2027-01-12'),
  fasts: aFast(STAMP, '2027-01-11T23:00:00+01:00'),
  weights: aWeight('2027-01-12', 60),
  workoutLogs: aWorkoutLog(STAMP, 80),
  meals: aMeal(STAMP, 450),
};

it('accepts sound records unchanged', () => {
  for (const [collection, record] of Object.entries(SAMPLES))
    assert.deepEqual(checkRecord(collection, record).data, record);
});

for (const [what, collection, fields] of [
  ['a paid flag', 'changes', { profile: { subscriber: true } }],
  ['the same low day twice', 'changes', { plan: { lowDays: [1, 1] } }],
  ['a low day under 500 kcal', 'changes', { plan: { lowDayKcal: 499 } }],
  ['a window that opens at 24:00', 'changes', { plan: { eatWindowStart: '24:00' } }],
  ['a period that ends before it starts', 'periods', { endDate: '2027-01-11' }],
  ['a date that does not exist', 'periods', { endDate: '2027-02-29' }],
  ['a fast that ends before it starts', 'fasts', { end: '2027-01-12T01:00:00+09:00' }],
  ['an ended fast marked as running', 'fasts', { state: 'fasting' }],
  ['an open fast marked as ended', 'fasts', { end: null }],
  ['a weight out of range', 'weights', { kg: 29.9 }],
  ['an id that is a path', 'weights', { id: 'a/b' }],
  ['a time with no offset', 'meals', { eatenAt: '2027-01-12T00:30:00' }],
  ['a meal filed under its date in UTC', 'meals', { date: '2027-01-11' }],
  ['a meal of nothing', 'meals', { items: [] }],
]) {
  it(`refuses ${what}`, () => {
    assert.equal(checkRecord(collection, { ...SAMPLES[collection], ...fields }).success, false);
  });
}

it('accepts a deletion marker only if it holds nothing of the record', () => {
  const { id, date, rev } = SAMPLES.weights;
  assert.ok(
    COLLECTION_NAMES.every((name) => checkRecord(name, { id, date, rev, deleted: true }).success),
  );
  assert.equal(checkRecord('weights', { ...SAMPLES.weights, deleted: true }).success, false);
});

it('answers, and never throws, whatever a field or a record is replaced with', () => {
  fc.assert(
    fc.property(fc.option(fc.jsonValue(), { nil: undefined }), (junk) => {
      for (const [collection, record] of Object.entries(SAMPLES)) {
        assert.equal(checkRecord(collection, junk).success, false);
        for (const field of Object.keys(record))
          assert.doesNotThrow(() => checkRecord(collection, { ...record, [field]: junk }));
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('sorts by date, then by time, so that editing a weigh-in does not make it the latest', () => {
  const evening = aWeight('2027-01-12', 60, { createdAt: '2027-01-12T06:00:00-08:00' });
  const morning = aWeight('2027-01-12', 61, { createdAt: '2027-01-12T07:00:00+01:00' });
  const backdated = aWeight('2027-01-10', 62, { createdAt: '2027-01-13T07:00:00+01:00' });
  assert.deepEqual([evening, morning, backdated].sort(oldestFirst('weights')), [
    backdated,
    morning,
    evening,
  ]);
});
