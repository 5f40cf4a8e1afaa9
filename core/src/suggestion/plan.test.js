import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, atClock, clockOf, HOUR, stampOf } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { dishById, suitsDiet } from '../recipes/menu/index.js';
import { aDayInput, aFast, aMeal, aPeriod } from '../testing/index.js';
import { toneFaults } from '../tone/index.js';
import { routineById } from '../workouts/index.js';
import { planSuggestion, wordPicks } from './index.js';
import { manyDays } from './testing/days.js';

function planned(input, refreshes) {
  const picks = planSuggestion(input, refreshes);
  const dish = dishById(picks.meal.dishId);
  const routine = routineById(picks.move.routineId);
  return { input, day: describeDay(input), picks, dish, routine, ...wordPicks(picks) };
}

const DAYS = manyDays(5000, 7).map((input, place) => planned(input, place % 3));

/** Checks `holds` on every day that `applies` to, and that there are enough of those to tell. */
function onDays(applies, holds) {
  const days = DAYS.filter(applies);
  assert.ok(days.length >= 50, `only ${days.length} such days`);
  const broken = days.find((day) => !holds(day));
  assert.equal(broken && JSON.stringify([stampOf(broken.input.now), broken.picks]), undefined);
}
const always = () => true;

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const stamp = (clock, date = TUESDAY) => stampOf(atClock(date, clock));
const at = (clock, fields, date) => planned(aDayInput(stamp(clock, date), fields));

test('the meal never holds what she does not eat', () => {
  onDays(always, ({ dish, day }) => suitsDiet(dish, day.profile.exclusions));
});

test('the meal fits what is left of its day', () => {
  onDays(
    ({ picks, day }) => !picks.meal.tomorrow && day.remaining >= 20,
    ({ dish, day }) => dish.kcal <= day.remaining,
  );
  onDays(
    ({ picks }) => picks.meal.tomorrow,
    ({ dish, day, input }) =>
      dish.kcal <= describeDay({ ...input, now: atClock(addDays(day.date, 1), '12:00') }).budget,
  );
});

test('when nothing fits she is offered a light bite, and a snack never stands in for a meal unsaid', () => {
  onDays(
    ({ picks, day }) => !picks.meal.tomorrow && day.remaining <= 0,
    ({ dish }) => dish.kcal <= 100,
  );
  const { budget } = at('18:00').day;
  for (const left of [10, 30, 60, 150]) {
    const { mealTip } = at('18:00', { meals: [aMeal(stamp('12:30'), budget - left)] });
    assert.match(mealTip, /do eat/, `${left} left`);
  }
});

test('a low day’s tip promises room for more only when there is some', () => {
  onDays(
    ({ picks }) => picks.meal.reason === 'lowDay' && !picks.meal.tomorrow,
    ({ dish, day }) => day.remaining - dish.kcal >= 80,
  );
});

test('a line is short enough for the card', () => {
  onDays(always, ({ mealTip, exerciseTip }) => Math.max(mealTip.length, exerciseTip.length) <= 55);
});

test('every line is kind, and passes the checks that a recipe must', () => {
  onDays(
    always,
    ({ mealTip, exerciseTip }) => toneFaults(`${mealTip} ${exerciseTip}`).length === 0,
  );
});

test('while she fasts the meal waits, but never long past her target, and the movement is easy', () => {
  onDays(
    ({ day }) => day.fasting.state === 'fasting',
    ({ picks: { meal }, day: { fasting }, routine, mealTip }) => {
      const opensAt = fasting.window?.opensAt;
      const mayWait = opensAt >= fasting.endsAt && opensAt - fasting.endsAt <= 2 * HOUR;
      return (
        meal.clock === clockOf(mayWait ? opensAt : fasting.endsAt) &&
        mealTip.includes(meal.clock) &&
        routine.tags.includes('fasting')
      );
    },
  );
});

test('with nothing left she is still welcome to eat, and is offered only gentle movement', () => {
  onDays(
    ({ day }) => day.remaining <= 0,
    ({ routine }) => routine.effort === 'gentle',
  );
  onDays(
    ({ day, picks }) => day.remaining <= 0 && !picks.meal.tomorrow && !picks.meal.clock,
    ({ mealTip }) => /do eat|is fine/.test(mealTip),
  );
});

test('a period, a low day and gentle mode each keep the movement gentle', () => {
  for (const applies of [
    ({ day }) => day.cycle.phase,
    ({ day }) => day.lowDay,
    ({ day }) => day.gentle,
  ])
    onDays(applies, ({ routine }) => routine.effort === 'gentle');
  onDays(
    ({ day }) => day.cycle.phase !== 'period',
    ({ routine }) => !/period/i.test(routine.title),
  );
});

test('hidden numbers stay hidden, and gentle mode hears nothing of fasting', () => {
  onDays(
    ({ day }) => day.profile.hideNumbers,
    ({ mealTip }) => !/kcal/.test(mealTip),
  );
  onDays(
    ({ day }) => day.gentle,
    ({ mealTip, exerciseTip }) => !/kcal|\bfast|window|low day/.test(mealTip + exerciseTip),
  );
});

test('late at night it looks to tomorrow, unless this is her time to eat', () => {
  const isLate = ({ input }) => clockOf(input.now) >= '22:30';
  onDays(isLate, ({ picks }) => picks.move.reason === 'rest');
  onDays(
    (each) =>
      isLate(each) &&
      ['window_closed', 'normal_day', 'low_day', 'off'].includes(each.day.fasting.state),
    ({ picks }) => picks.meal.tomorrow,
  );
});

test('as her window closes, the meal can be made in time', () => {
  onDays(
    ({ day }) => day.fasting.state === 'closing_soon' || day.fasting.state === 'eating',
    ({ dish, day, input, picks }) =>
      picks.meal.reason === 'later' ||
      dish.minutes <= Math.max(5, (day.fasting.endsAt - input.now) / 60_000),
  );
});

test('the same hour on the next day, or a refresh, brings other picks', () => {
  for (const clock of ['08:00', '12:30', '18:30']) {
    for (let days = 0; days < 30; days += 1) {
      const today = at(clock, {}, addDays(TUESDAY, days));
      for (const other of [at(clock, {}, addDays(TUESDAY, days + 1)), planned(today.input, 1)]) {
        assert.notEqual(other.dish.id, today.dish.id);
        assert.notEqual(other.routine.id, today.routine.id);
      }
    }
  }
});

test('the meal follows her day: lunch, then dinner, a snack between, and tomorrow’s lunch', () => {
  const meals = [aMeal(stamp('12:40'), 450)];
  assert.equal(at('12:30').dish.mealType, 'lunch');
  assert.equal(at('13:00', { meals }).dish.mealType, 'dinner');
  assert.equal(at('15:30', { meals }).dish.mealType, 'snack');
  assert.equal(at('18:00', { meals }).dish.mealType, 'dinner');

  const fasts = [aFast(stamp('20:00'))];
  const tonight = at('20:05', { meals, fasts });
  assert.match(tonight.mealTip, /12:00 tomorrow/);
  assert.equal(at('08:00', { fasts }, '2027-01-13').dish, tonight.dish);
});

test('a meal between mealtimes counts as the meal that it was', () => {
  const lateLunch = at('15:30', { meals: [aMeal(stamp('15:10'), 600, { type: 'snack' })] });
  assert.deepEqual(
    [lateLunch.picks.meal.mealType, lateLunch.picks.move.reason],
    ['dinner', 'justAte'],
  );
  const earlyDinner = at('19:00', { meals: [aMeal(stamp('16:30'), 600, { type: 'dinner' })] });
  assert.equal(earlyDinner.dish.mealType, 'snack');
});

test('only someone who is fasting hears "while you fast"', () => {
  assert.doesNotMatch(at('13:00', { fasts: [aFast(stamp('20:00', MONDAY))] }).exerciseTip, /fast/);
  assert.doesNotMatch(at('10:00', { meals: [aMeal(stamp('09:30'), 300)] }).exerciseTip, /fast/);
});

test('a closed window is no reason to go to bed hungry', () => {
  assert.match(
    at('21:00', { meals: [aMeal(stamp('12:40'), 300)] }).mealTip,
    /Hungry tonight\? Do eat/,
  );
});

test('on a low day, following the tips fills her allowance', () => {
  for (const lowDayKcal of [500, 650, 800]) {
    const meals = [];
    for (const clock of ['12:00', '18:00', '20:30']) {
      const { dish } = at(clock, { plan: { type: '5:2', lowDayKcal }, meals }, MONDAY);
      meals.push(aMeal(stamp(clock, MONDAY), dish.kcal));
    }
    assert.ok(meals.reduce((sum, { items }) => sum + items[0].kcal, 0) >= lowDayKcal * 0.9);
  }
});

test('in her period, lunch is a source of iron', () => {
  assert.ok(at('12:30', { periods: [aPeriod(TUESDAY)] }).dish.hasIron);
});
