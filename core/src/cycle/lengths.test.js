import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDays, daysBetween } from '../dates/index.js';
import { aPeriod } from '../testing/index.js';
import { cycleOn, periodSpans } from './index.js';

/** Her cycle `daysOn` from the last of some periods that are `gaps` apart, from 1 January. */
function afterGaps(gaps, { daysOn = 0, cycleTracking = true } = {}) {
  const starts = gaps.reduce(
    (dates, gap) => [...dates, addDays(dates.at(-1), gap)],
    ['2027-01-01'],
  );
  const spans = periodSpans(starts.map((start) => aPeriod(start, addDays(start, 4))));
  const profile = { cycleTracking, avgCycleDays: 28, avgPeriodDays: 5 };
  return cycleOn({ spans, profile }, addDays(starts.at(-1), daysOn));
}

it('gives a likely range of 3 days either way at first, which then follows her variation', () => {
  const reachAfter = (gaps) => {
    const { nextPeriod, likelyRange } = afterGaps(gaps);
    assert.equal(
      daysBetween(likelyRange.from, nextPeriod),
      daysBetween(nextPeriod, likelyRange.to),
    );
    return daysBetween(nextPeriod, likelyRange.to);
  };
  assert.deepEqual(
    [[], [28, 28, 29, 28, 28], [24, 35, 27, 38, 30], [15, 90, 20]].map(reachAfter),
    [3, 2, 7, 14],
  );
});

it('is due from the predicted day, late past its range, and absent at 90 days', () => {
  assert.deepEqual(
    [27, 28, 31, 32, 89, 90].map((daysOn) => afterGaps([], { daysOn }).timing),
    ['ahead', 'due', 'due', 'late', 'late', 'absent'],
  );
  assert.equal(afterGaps([], { daysOn: 90, cycleTracking: false }).timing, null);
});

it('asks whether she missed logging one when a gap is near twice her usual', () => {
  const missed = (gaps, daysOn) => afterGaps(gaps, { daysOn }).maybeMissed;
  assert.deepEqual([missed([], 40), missed([], 54)], [null, '2027-01-29']);
  assert.equal(missed([30, 30, 30, 59], 3), '2027-05-01');
  assert.deepEqual([missed([30, 30, 30, 42], 3), missed([55, 58, 56, 57], 3)], [null, null]);
});
