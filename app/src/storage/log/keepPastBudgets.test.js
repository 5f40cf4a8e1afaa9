import { describePastDay } from '@demilune/core/day';
import { anOnboarding } from '@demilune/core/testing';
import { aPhone } from '../testing/phones';

// Today is the Wednesday after.
const [SUNDAY, MONDAY] = ['2027-03-21', '2027-03-22'];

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
  const budgetOn = (date) =>
    describePastDay({ date, changes, periods, weights: [], meals: [], workoutLogs: [] }).budget;
  expect(['2027-03-18', MONDAY].map(budgetOn)).toEqual([500, 1422]);
});
