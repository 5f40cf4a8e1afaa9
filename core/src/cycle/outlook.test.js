import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays, datesBetween } from '../dates/index.js';
import { PROFILE_DEFAULTS } from '../profile/index.js';
import { aPeriod } from '../testing/index.js';
import { cycleOn, isAroundPeriod, periodSpans, phaseOn } from './index.js';

const historyOf = (periods, profile) => ({
  spans: periodSpans(periods),
  profile: { ...PROFILE_DEFAULTS, cycleTracking: true, ...profile },
});
const ended = historyOf([aPeriod('2027-01-01', '2027-01-05')]);
const unended = historyOf([aPeriod('2027-01-01')]);
const WINTER = datesBetween('2026-12-01', '2027-02-28');

describe('the prediction', () => {
  for (const [what, gaps, cycleDays, recentLengths] of [
    ['uses her own average with two cycles', [32, 32], 26, [32, 32]],
    ['rounds the mean of three', [30, 31, 31], 31, [30, 31, 31]],
    ['takes only the last three', [45, 27, 27, 28], 27, [45, 27, 27, 28]],
    ['counts gaps of 15 and 90 days', [15, 90, 30], 45, [15, 90, 30]],
    ['reaches back past gaps of 14 and 91 days', [30, 14, 33, 91, 30], 31, [30, 33, 30]],
    ['does not take such a gap for a third cycle', [30, 120, 30], 26, [30, 30]],
  ]) {
    it(what, () => {
      const starts = gaps.reduce(
        (dates, gap) => [...dates, addDays(dates.at(-1), gap)],
        ['2027-01-01'],
      );
      const periods = starts.map((start) => aPeriod(start, addDays(start, 4)));
      const cycle = cycleOn(historyOf(periods, { avgCycleDays: 26 }), starts.at(-1));
      assert.equal(cycle.nextPeriod, addDays(starts.at(-1), cycleDays));
      assert.deepEqual([cycle.cycleDay, cycle.recentLengths], [1, recentLengths]);
    });
  }

  it('is absent until a period has started', () => {
    for (const history of [historyOf([]), ended]) {
      const { nextPeriod, cycleDay, prompt } = cycleOn(history, '2026-12-31');
      assert.deepEqual([nextPeriod, cycleDay, prompt], [null, null, null]);
    }
  });

  it('never rolls forward', () => {
    const { nextPeriod, cycleDay } = cycleOn(ended, '2027-03-01');
    assert.deepEqual([nextPeriod, cycleDay], ['2027-01-29', 60]);
  });
});

describe('the phase', () => {
  const datesIn = (history, phase) => WINTER.filter((date) => phaseOn(history, date) === phase);

  it('covers the period and the 3 days before the predicted one', () => {
    assert.deepEqual(datesIn(ended, 'period'), datesBetween('2027-01-01', '2027-01-05'));
    assert.deepEqual(datesIn(ended, 'beforePeriod'), datesBetween('2027-01-26', '2027-01-28'));
  });

  it('counts a period never ended for 10 days', () => {
    assert.deepEqual(datesIn(unended, 'period'), datesBetween('2027-01-01', '2027-01-10'));
  });
});

describe('the prompt', () => {
  it('asks about an unended period after her usual length, until the next is due', () => {
    const prompts = ['05', '06', '28', '29'].map(
      (day) => cycleOn(unended, `2027-01-${day}`).prompt,
    );
    assert.deepEqual(prompts, [null, 'periodEnded', 'periodEnded', 'periodStarted']);
    const { currentPeriod, likelyEndDate } = cycleOn(unended, '2027-01-15');
    assert.deepEqual([currentPeriod.startDate, likelyEndDate], ['2027-01-01', '2027-01-05']);
  });

  it('is quiet between periods, and while tracking is off', () => {
    const { prompt, currentPeriod } = cycleOn(ended, '2027-01-28');
    assert.deepEqual([prompt, currentPeriod], [null, null]);
    const untracked = historyOf([aPeriod('2027-01-01')], { cycleTracking: false });
    assert.equal(cycleOn(untracked, '2027-01-29').prompt, null);
  });
});

it('expects water weight around a logged period and before a predicted one', () => {
  assert.deepEqual(
    WINTER.filter((date) => isAroundPeriod(ended, date)),
    [...datesBetween('2026-12-29', '2027-01-06'), ...datesBetween('2027-01-26', '2027-01-28')],
  );
});

it('offers to end a period only until she has ended it', () => {
  const stepWith = (endDate) =>
    cycleOn(historyOf([aPeriod('2027-01-01', endDate)]), '2027-01-04').nextStep;
  assert.deepEqual([null, '2027-01-05', '2027-01-04', '2027-01-03'].map(stepWith), [
    'end',
    'end',
    'edit',
    'start',
  ]);
});

it('lets her start the next period although she never ended the last', () => {
  const steps = ['10', '11', '24'].map((day) => cycleOn(unended, `2027-01-${day}`).nextStep);
  assert.deepEqual(steps, ['end', 'start', 'start']);
});
