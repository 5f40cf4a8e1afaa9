import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates/index.js';
import { aWeight } from '../testing/index.js';
import { gaugeFraction, latestMeasurements, weightTrend } from './index.js';

const goal = (startWeightKg, targetWeightKg) => ({ startWeightKg, targetWeightKg });
const daily = (kgs) => kgs.map((kg, day) => aWeight(addDays('2017-01-01', day), kg));

it('places the needle between start and target, and keeps it on the arc', () => {
  assert.equal(gaugeFraction(goal(62, 55), 60), 2 / 7);
  assert.equal(gaugeFraction(goal(62, 55), 64), 0);
  assert.equal(gaugeFraction(goal(62, 55), 54), 1);
  assert.equal(gaugeFraction(goal(52, 56), 53), 1 / 4);
  assert.equal(gaugeFraction(goal(60, 60), 60), 1);
});

it('charts no, one and two weigh-ins, taking the later of a day', () => {
  assert.deepEqual(weightTrend([]), []);
  assert.deepEqual(weightTrend([aWeight('2027-01-01', 61), aWeight('2027-01-01', 60)]), [
    { date: '2027-01-01', kg: 60, trendKg: 60 },
  ]);
  const apart = weightTrend([aWeight('2027-01-01', 62), aWeight('2027-01-29', 60)]);
  assert.deepEqual(
    apart.map(({ trendKg }) => trendKg),
    [62, 60],
  );
});

it('smooths away a single heavy morning', () => {
  const { kg, trendKg } = weightTrend(daily([60, 60, 60, 60, 62, 60, 60, 60, 60]))[4];
  assert.equal(kg, 62);
  assert.ok(trendKg > 60 && trendKg < 60.4);
});

it('thins ten years to a chart that keeps both ends', () => {
  const weights = daily(Array.from({ length: 3650 }, (_, day) => 70 - day / 365));
  const points = weightTrend(weights);
  assert.equal(points.length, 120);
  assert.deepEqual([points[0].date, points.at(-1).date], [weights[0].date, weights.at(-1).date]);
});

it('never draws the line outside her weigh-ins', () => {
  const withinRange = (kgs) =>
    weightTrend(daily(kgs)).every(
      ({ trendKg }) => trendKg > Math.min(...kgs) - 1e-9 && trendKg < Math.max(...kgs) + 1e-9,
    );
  fc.assert(fc.property(fc.array(fc.integer({ min: 30, max: 250 })), withinRange), { seed: 9 });
});

it('follows each site by itself, whichever were measured together', () => {
  const [waist, hip, thigh] = latestMeasurements([{ waistCm: 72, hipCm: 96 }, { waistCm: 70.7 }]);
  assert.deepEqual(waist, { site: 'waistCm', cm: 70.7, change: -1.3 });
  assert.deepEqual(hip, { site: 'hipCm', cm: 96, change: undefined });
  assert.equal(thigh.cm, undefined);
});
