import assert from 'node:assert/strict';
import { it } from 'node:test';
import { gaugeFraction, latestMeasurements, waistSince } from './index.js';

const goal = (startWeightKg, targetWeightKg) => ({ startWeightKg, targetWeightKg });

it('places the needle between start and target, and keeps it on the arc', () => {
  assert.equal(gaugeFraction(goal(62, 55), 60), 2 / 7);
  assert.equal(gaugeFraction(goal(62, 55), 64), 0);
  assert.equal(gaugeFraction(goal(62, 55), 54), 1);
  assert.equal(gaugeFraction(goal(52, 56), 53), 1 / 4);
  assert.equal(gaugeFraction(goal(60, 60), 60), 1);
});

it('starts the arc from where she was when she set a target on the other side of her start', () => {
  assert.equal(gaugeFraction({ ...goal(55, 56), targetSetAtKg: 62 }, 59), 1 / 2);
  assert.equal(gaugeFraction({ ...goal(62, 54), targetSetAtKg: 58 }, 58), 1 / 2);
});

it('follows each site by itself, whichever were measured together', () => {
  const [waist, hip, thigh] = latestMeasurements([{ waistCm: 72, hipCm: 96 }, { waistCm: 70.7 }]);
  assert.deepEqual(waist, { site: 'waistCm', cm: 70.7, change: -1.3 });
  assert.deepEqual(hip, { site: 'hipCm', cm: 96, change: undefined });
  assert.equal(thigh.cm, undefined);
});

it('compares her waist with the one nearest to a date, if it was measured since', () => {
  const entries = [
    ['2026-09-01', 76],
    ['2026-11-03', 74],
    ['2026-12-28', 72.6],
    ['2027-01-04', 72.5],
  ].map(([date, waistCm]) => ({ date, waistCm }));
  assert.deepEqual(waistSince([...entries, { date: '2027-01-05', hipCm: 96 }], '2026-11-01'), {
    cm: 72.5,
    before: 74,
    date: '2026-11-03',
    change: 1.5,
    way: 'smaller',
  });
  assert.equal(waistSince(entries.slice(2), '2026-11-01'), null);
  assert.equal(waistSince(entries.slice(0, 2), '2026-12-01'), null);
  assert.equal(waistSince([], '2026-12-01'), null);
});
