import assert from 'node:assert/strict';
import { it } from 'node:test';
import { quickItem } from '../meals/index.js';
import { aFast, aWorkoutLog } from '../testing/index.js';
import { bigDayInWeek, habitHistory, lastWeeksMonday, reviewWeek, wasBigDay } from './index.js';
import { aLog, threeMeals } from './testing/logs.js';

// At 70 kg her budget is 1,560 kcal, and she uses 1,960.
const [MONDAY, FRIDAY] = ['2027-05-24', '2027-05-28'];
const eating = (byDate, usual, more) =>
  aLog({ days: 30, eatenOn: (_, date) => byDate[date] ?? threeMeals(usual), ...more });

it('averages the full days of last week, its fasts and its movement', () => {
  const input = eating({ [FRIDAY]: { breakfast: 300 } }, 1500, {
    fasts: [aFast(`${MONDAY}T20:00:00Z`, '2027-05-25T11:00:00Z')],
    workoutLogs: [aWorkoutLog(`${FRIDAY}T18:00:00Z`, 100, { minutes: 45 })],
  });
  const { from, kcal, fullDays, fastHours, minutes, before } = reviewWeek(
    input,
    lastWeeksMonday(input.date),
  );
  assert.deepEqual([from, kcal, fullDays, fastHours, minutes], [MONDAY, 1500, 6, 15, 45]);
  assert.deepEqual([before.fullDays, before.fastHours], [7, null]);
  assert.equal(reviewWeek(input, '2027-01-04'), null);
});

it('takes no protein figure from a day logged as calories alone', () => {
  const input = eating({}, 1600);
  const proteinWithQuick = (isQuick) => {
    const meals = input.meals.map((meal) =>
      isQuick(meal) ? { ...meal, items: meal.items.map(quickItem) } : meal,
    );
    return reviewWeek({ ...input, meals }, MONDAY).proteinG;
  };
  assert.equal(
    proteinWithQuick(({ date }) => date === FRIDAY),
    80,
  );
  assert.equal(
    proteinWithQuick(({ type }) => type === 'dinner'),
    null,
  );
});

it('notes a big day that the week evened out, unless she did it by eating very little', () => {
  const wentWell = (byDate, usual) => reviewWeek(eating(byDate, usual), MONDAY).wentWell;
  const big = { [FRIDAY]: threeMeals(2400) };
  assert.deepEqual(wentWell(big, 1500), { kind: 'evenedOut', date: FRIDAY });
  assert.notEqual(wentWell({ ...big, '2027-05-29': threeMeals(700) }, 1500).kind, 'evenedOut');
  assert.notEqual(wentWell(big, 1900).kind, 'evenedOut');
});

it('finds something true to say of any week with a record in it', () => {
  const oneMeal = aLog({
    days: 30,
    eatenOn: (_, date) => (date === FRIDAY ? { lunch: 500 } : null),
  });
  assert.deepEqual(reviewWeek(oneMeal, MONDAY).wentWell, { kind: 'logged', count: 1 });
  const ownGoal = eating({}, 1500, { profile: { proteinGoalG: 70 } });
  assert.deepEqual(reviewWeek(ownGoal, MONDAY).wentWell, { kind: 'protein', count: 7 });
});

it('compares her movement only with a week that she was here for', () => {
  const workoutLogs = [aWorkoutLog(`${FRIDAY}T18:00:00Z`, 100, { minutes: 45 })];
  const kindsOf = (days) =>
    // With protein to praise as well, the turn falls on another of them.
    [200, 30].map(
      (proteinGoalG) =>
        reviewWeek(aLog({ days, workoutLogs, profile: { proteinGoalG } }), MONDAY).wentWell.kind,
    );
  assert.ok(kindsOf(30).includes('movedMore'));
  assert.ok(!kindsOf(10).includes('movedMore'));
});

it('sets a big day against its week, truly', () => {
  const weekOf = (usual) => bigDayInWeek(eating({ [FRIDAY]: threeMeals(2400) }, usual), FRIDAY);
  assert.deepEqual([1500, 1800, 2100].map(weekOf), [
    { kind: 'nearBudget', kcal: 1630 },
    { kind: 'underNeed', kcal: 1890 },
    { kind: 'oneOfMany' },
  ]);
});

it('calls no day big in gentle mode, nor an ordinary day’s food on a low day', () => {
  const isBig = (kcal, more) =>
    wasBigDay(eating({ [MONDAY]: threeMeals(kcal) }, 1500, more), MONDAY);
  assert.deepEqual([isBig(2400), isBig(1800)], [true, false]);
  assert.equal(isBig(3000, { profile: { gentleMode: true } }), false);
  assert.equal(isBig(1500, { plan: { type: '5:2' } }), false);
});

it('shows a month by day, three months by week and a year by month', () => {
  const workoutLogs = [aWorkoutLog(`${FRIDAY}T18:00:00Z`, 100, { minutes: 62 })];
  const input = eating({ [FRIDAY]: { breakfast: 300 } }, 1500, { workoutLogs });
  const [month, quarter, year] = ['month', 'quarter', 'year'].map((range) =>
    habitHistory(input, range),
  );
  assert.deepEqual([month.bars.length, quarter.bars.length, year.bars.length], [30, 14, 13]);
  assert.equal(month.bars.find(({ from }) => from === FRIDAY).kcal, null);
  assert.deepEqual([year.overall.kcal, Math.round(year.overall.minutes)], [1500, 14]);
});
