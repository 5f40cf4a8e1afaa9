import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, atClock, clockOf, stampOf } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { quickItem } from '../meals/index.js';
import { suitsDiet } from '../recipes/menu/index.js';
import { aFast, aMeal, aMealItem, aPeriod } from '../testing/index.js';
import { namesExcludedFood, toneViolations } from '../tone/index.js';
import { MEAL_MODES, moveTitle, usualMeals } from './index.js';
import { manyDays } from './testing/days.js';
import {
  everyMealIn,
  MONDAY,
  stamp,
  suggested,
  suggestedAt,
  TUESDAY,
} from './testing/suggested.js';

const usuals = usualMeals(
  [
    ['breakfast', 'Toast', 260],
    ['lunch', 'Ham sandwich', 430],
    ['dinner', 'Vegetable curry', 780],
    ['snack', 'Yogurt', 95],
  ].map(([type, name, kcal]) =>
    aMeal(stamp('12:00'), 0, { type, items: [aMealItem(name, 200, kcal, 10, 30, 8)] }),
  ),
);

const DAYS = manyDays(6000, 7).map((input, place) => {
  const habits = { modes: everyMealIn(MEAL_MODES[place % 3]), usuals };
  return suggested(input, { habits, refreshes: place % 4 });
});

/** Checks `holds` on every day that `applies` to, and that there are enough of those to tell. */
function onDays(applies, holds) {
  const days = DAYS.filter(applies);
  assert.ok(days.length >= 50, `only ${days.length} such days`);
  const broken = days.find((day) => !holds(day));
  assert.equal(broken && JSON.stringify([stampOf(broken.input.now), broken.picks]), undefined);
}
const always = () => true;

const at = (clock, fields, date) => suggestedAt(clock, { ...fields, date });

test('the meal never holds what she does not eat', () => {
  onDays(
    always,
    ({
      dish,
      picks,
      day: {
        profile: { exclusions },
      },
    }) =>
      picks.meal.mode === 'usuals'
        ? !namesExcludedFood(dish.title, exclusions)
        : suitsDiet(dish, exclusions),
  );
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
    ({ mealTip, exerciseTip }) => toneViolations(`${mealTip} ${exerciseTip}`).length === 0,
  );
});

test('while she fasts the meal waits, but not past her target, and the movement is easy', () => {
  onDays(
    ({ day }) => day.fasting.state === 'fasting',
    ({ day: { fasting }, move, mealTip }) =>
      (mealTip.includes(clockOf(fasting.eatsAt)) || clockOf(fasting.eatsAt) < '06:00') &&
      move.effort === 'gentle',
  );
});

test('with nothing left she is still welcome to eat, and is offered only gentle movement', () => {
  onDays(
    ({ day }) => day.remaining <= 0,
    ({ move }) => move.effort === 'gentle',
  );
  onDays(
    ({ day, picks }) => day.remaining <= 0 && !picks.meal.tomorrow && !day.fasting.eatsAt,
    ({ mealTip }) => /do eat|is fine/.test(mealTip),
  );
});

test('a period, a low day and gentle mode each keep the movement gentle', () => {
  for (const applies of [
    ({ day }) => day.cycle.phase,
    ({ day }) => day.lowDay,
    ({ day }) => day.gentle,
  ])
    onDays(applies, ({ move }) => move.effort === 'gentle');
  onDays(
    ({ day }) => day.cycle.phase !== 'period',
    ({ move }) => !/period/i.test(moveTitle(move)),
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
      picks.meal.mode !== 'cooking' ||
      picks.meal.reason === 'later' ||
      dish.minutes <= Math.max(5, (day.fasting.endsAt - input.now) / 60_000),
  );
});

test('the same hour on the next day, or a refresh, brings other picks', () => {
  for (const clock of ['08:00', '12:30', '18:30']) {
    for (let days = 0; days < 30; days += 1) {
      const today = at(clock, {}, addDays(TUESDAY, days));
      for (const other of [
        at(clock, {}, addDays(TUESDAY, days + 1)),
        suggested(today.input, { refreshes: 1 }),
      ]) {
        assert.notEqual(other.dish.id, today.dish.id);
        assert.notEqual(other.move.workoutId, today.move.workoutId);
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

test('calories alone are not taken for a day short of protein', () => {
  const offersProteinAfter = (item) =>
    at('13:00', { meals: [aMeal(stamp('10:00'), 0, { type: 'breakfast', items: [item] })] })
      .shortlist()
      .meals.some(({ reason }) => reason === 'protein');
  assert.equal(offersProteinAfter(aMealItem('Croissant', 100, 400, 8, 46, 21)), true);
  assert.equal(offersProteinAfter(quickItem({ name: 'Breakfast', kcal: 400 })), false);
});
