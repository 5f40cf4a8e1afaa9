import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aFast } from '../testing/index.js';
import { monthSummary, weekSummary } from './index.js';

const fasts = [
  aFast('2027-02-28T20:00:00+01:00', '2027-03-01T12:00:00+01:00'),
  aFast('2027-03-22T20:00:00+01:00', '2027-03-23T15:00:00+01:00'),
  aFast('2027-03-23T20:00:00+01:00', '2027-03-24T13:00:00+01:00'),
  aFast('2027-03-27T20:00:00+01:00', '2027-03-28T12:00:00+02:00'),
  aFast('2027-03-29T20:00:00+02:00'),
];

it('sums a week in real hours, leaving out the open fast and the days off', () => {
  const { days, ...totals } = weekSummary(fasts, '2027-03-29');
  assert.deepEqual(
    days.map(({ hours }) => hours),
    [17, 0, 0, 0, 15, 0, 0],
  );
  assert.deepEqual(days[0], { date: '2027-03-23', fasts: [fasts[2]], hours: 17, completed: true });
  assert.deepEqual(totals, { count: 2, completedCount: 1, averageHours: 16 });
});

it('counts a fast in the month it started', () => {
  const { days, count, averageHours } = monthSummary(fasts, '2027-03');
  assert.deepEqual([days.length, count, averageHours], [31, 3, 17]);
});

it('has no average without a fast', () => {
  assert.equal(monthSummary(fasts, '2027-04').averageHours, null);
});

it('keeps a fast of under an hour in the history and out of the average', () => {
  const slip = aFast('2027-03-24T18:00:00+01:00', '2027-03-24T18:59:00+01:00');
  const { count, averageHours } = monthSummary([...fasts, slip], '2027-03');
  assert.deepEqual([count, averageHours], [4, 17]);
  assert.equal(monthSummary([slip], '2027-03').averageHours, null);
});
