import { atClock, MINUTE, stampOf } from '@demilune/core/dates';
import { describePastDay } from '@demilune/core/day';
import { aMeal, anOnboarding } from '@demilune/core/testing';
import { aPhone, aServer, NOON, syncOneByOne } from '../testing/phones';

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

test.each([[[300]], [[450, 450, 450]]])(
  'an eased Monday with meals of %j kcal outlasts an earlier end that another phone sends late',
  async (kcals) => {
    let time = atClock(SUNDAY, '21:00');
    const now = () => time;
    const send = aServer({ now });
    const [a, b] = [await aPhone({ send, now }), await aPhone({ send, now })];
    await a.log.add('changes', anOnboarding({ plan: { type: '5:2', cycleAdjust: true } }));
    const period = await a.log.add('periods', { startDate: '2027-03-19', endDate: null });
    await syncOneByOne(a, b);
    await b.log.update('periods', period, { endDate: SUNDAY });

    time = atClock(MONDAY, '20:00');
    for (const kcal of kcals) await a.log.add('meals', aMeal(stampOf((time += MINUTE)), kcal));
    time = NOON;
    await syncOneByOne(b, a, b);

    for (const { log } of [a, b]) {
      const [changes, periods] = await log.readAll([['changes'], ['periods']]);
      expect(periods).toMatchObject([{ endDate: SUNDAY }]);
      expect(budgetOf({ date: MONDAY, changes, periods })).toBe(1422);
      expect(changes).toHaveLength(2);
    }
  },
);
