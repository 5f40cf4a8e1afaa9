import assert from 'node:assert/strict';
import { it } from 'node:test';
import { atClock } from '../dates/index.js';
import { checkRecord } from '../records/index.js';
import { aChange } from '../testing/index.js';
import { blankAnswers, outcomeOf, schemaOfStep, stepsFor } from './index.js';

const TODAY = '2027-01-07';
const TYPED = {
  birthYear: '1998',
  heightCm: '165',
  startWeightKg: '60,0',
  needsCare: 'skip',
  targetWeightKg: '55',
  activity: 'light',
};

function onboard(typed) {
  const values = { ...blankAnswers(TODAY), ...TYPED, ...typed };
  const answers = {};
  for (let place = 0; stepsFor(answers)[place] !== 'budget'; place += 1)
    Object.assign(answers, schemaOfStep(stepsFor(answers)[place], answers, TODAY).parse(values));
  return { steps: stepsFor(answers), ...outcomeOf(answers, atClock(TODAY, '12:00')) };
}

it('turns her answers into a budget and a valid first change', () => {
  const { budget, profile, plan, period } = onboard();
  assert.equal(budget, 1422);
  assert.equal(period, null);
  assert.ok(checkRecord('changes', aChange(TODAY, { profile, plan })).success);
});

it('asks for no target or plan in gentle mode, and stores no reason', () => {
  for (const typed of [{ needsCare: 'yes' }, { startWeightKg: '48' }]) {
    const { steps, gentle, profile } = onboard(typed);
    assert.deepEqual(steps, ['about', 'body', 'care', 'activity', 'cycle', 'budget']);
    assert.deepEqual([gentle, profile.targetWeightKg, profile.maintaining], [true, null, true]);
    assert.ok(!('needsCare' in profile));
  }
  assert.equal(onboard({ needsCare: 'yes' }).budget, 1822);
});

it('gives the same first budget whatever her target, unless she asks to stay where she is', () => {
  for (const targetWeightKg of ['60', '63']) assert.equal(onboard({ targetWeightKg }).budget, 1422);
  assert.equal(onboard({ targetWeightKg: '60', askedToStay: true }).budget, 1822);
});

it('passes the health question only once she has answered or skipped it', () => {
  assert.throws(() => onboard({ needsCare: '' }), /chooseOne/);
});

it('keeps her last period, and refuses one that has not started', () => {
  const { period, plan } = onboard({ cycleTracking: true, lastStart: '2026-12-20' });
  assert.deepEqual([period.startDate, period.endDate], ['2026-12-20', '2026-12-24']);
  assert.equal(plan.cycleAdjust, true);
  assert.throws(() => onboard({ cycleTracking: true, lastStart: '2027-01-08' }), /futureStart/);
});
