import { atClock, stampOf } from '@demilune/core/dates';
import { describePastDay } from '@demilune/core/day';
import { aMeal, anOnboarding } from '@demilune/core/testing';
import { aPhone, TODAY } from '../testing/phones';

// Today is the Wednesday after.
const [SUNDAY, MONDAY] = ['2027-03-21', '2027-03-22'];

const budgetOf = (input) =>
  describePastDay({ ...input, weights: [], meals: [], workoutLogs: [] }).budget;

const EDITS = {
  'ending it as of Sunday': (log, period) => log.update('periods', period, { endDate: SUNDAY }),
  'moving it': (log, period) => log.update('periods', period, { startDate: '2027-03-23' }),
  'deleting it': (log, period) => log.remove('periods', period),
  'undoing its import': (log, period) => log.removeAll('periods', [period]),
};

test.each(Object.entries(EDITS))('a Monday eased by a period outlasts %s', async (_, edit) => {
  const { log } = await aPhone();
  await log.add('changes', anOnboarding({ plan: { type: '5:2', cycleAdjust: true } }));
  await edit(log, await log.add('periods', { startDate: '2027-03-19', endDate: null }));

  const [changes, periods] = await log.readAll([['changes'], ['periods']]);
  expect(budgetOf({ date: '2027-03-18', changes, periods })).toBe(500);
  expect(budgetOf({ date: MONDAY, changes, periods })).toBe(1422);
});

test('a day eaten as eased outlasts an earlier end that another phone sends late', async () => {
  const { log } = await aPhone();
  const plan = { type: '5:2', lowDays: [1, 3], cycleAdjust: true };
  await log.add('changes', anOnboarding({ plan }));
  const period = await log.add('periods', { startDate: '2027-03-19', endDate: null });
  const periods = [{ ...period, endDate: '2027-03-23' }];

  const budgets = [];
  for (const clock of ['08:00', '10:00', '11:00']) {
    await log.add('meals', aMeal(stampOf(atClock(TODAY, clock)), 450));
    budgets.push(budgetOf({ date: TODAY, changes: await log.read('changes'), periods }));
  }
  expect(budgets).toEqual([500, 1422, 1422]);
  expect(await log.read('changes')).toHaveLength(2);
});
