import assert from 'node:assert/strict';
import { it } from 'node:test';
import { atClock } from '../dates/index.js';
import { closingClock } from '../fasting/index.js';
import { checkRecord } from '../records/index.js';
import { aChange } from '../testing/index.js';
import {
  blankAnswers,
  DINNER_ENDS,
  keepingDinner,
  outcomeOf,
  planClosingAt,
  schemaOfStep,
  stepsFor,
} from './index.js';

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
  const values = { ...blankAnswers(), ...TYPED, ...typed };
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
    assert.deepEqual(steps, ['about', 'body', 'care', 'activity', 'food', 'cycle', 'budget']);
    assert.deepEqual([gentle, profile.targetWeightKg, profile.maintaining], [true, null, true]);
    assert.ok(!('needsCare' in profile));
  }
  assert.equal(onboard({ needsCare: 'yes' }).budget, 1822);
});

it('has no deficit for a target at or above her weight, and knows when the floor is over her need', () => {
  for (const targetWeightKg of ['60', '63']) {
    const { budget, balance } = onboard({ targetWeightKg });
    assert.deepEqual([budget, balance], [1822, 'level']);
  }
  const small = { birthYear: '1960', heightCm: '145', startWeightKg: '45', targetWeightKg: '43' };
  assert.equal(onboard({ ...small, activity: 'sedentary' }).balance, 'over');
});

it('closes her window when dinner ends, through any changes of plan', () => {
  for (const clock of DINNER_ENDS) {
    let plan = planClosingAt(blankAnswers().plan, clock);
    for (const type of ['16:8', '5:2', '16:8', '14:10']) {
      plan = keepingDinner(plan, { ...plan, type });
      if (type !== '5:2') assert.equal(closingClock(plan), clock);
    }
  }
  const { plan } = blankAnswers();
  assert.equal(keepingDinner(plan, { ...plan, type: '16:8' }).eatWindowStart, '12:00');
  assert.equal(keepingDinner(plan, { ...plan, eatWindowStart: '07:15' }).eatWindowStart, '07:15');
});

it('passes the health question only once she has answered or skipped it', () => {
  assert.throws(() => onboard({ needsCare: '' }), /chooseOne/);
});

it('stores a period only if she picked its date', () => {
  const { period, plan } = onboard({ cycleTracking: true, lastStart: '2026-12-20' });
  assert.deepEqual([period.startDate, period.endDate], ['2026-12-20', '2026-12-24']);
  assert.equal(plan.cycleAdjust, true);
  assert.equal(onboard({ cycleTracking: true }).period, null);
});
