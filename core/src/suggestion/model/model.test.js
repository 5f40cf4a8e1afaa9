import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aDayInput, aFast, aMeal, aMealItem, aWorkoutLog } from '../../testing/index.js';
import {
  describePicks,
  MEAL_MODES,
  planSuggestion,
  recentHistory,
  shortlistFor,
  shortlistToSend,
  usualMeals,
} from '../index.js';
import { manyDays } from '../testing/days.js';
import { everyMealIn, stamp } from '../testing/suggested.js';
import { questionAbout, recentSchema, shortlistSchema } from './index.js';

const items = ['Ramen', 'Period chocolate'].map((name) => aMealItem(name, 100, 200, 5, 30, 7));
const recent = recentSchema.parse(
  recentHistory('2027-01-14', {
    meals: [aMeal(stamp('12:00'), 0, { items })],
    workoutLogs: [aWorkoutLog(stamp('18:00'), 20, { workoutId: 'period-ease' })],
  }),
);
const usuals = usualMeals(items.map((item) => aMeal(stamp('12:00'), 0, { items: [item] })));
const lunchtime = shortlistToSend(shortlistFor(aDayInput(stamp('12:30'))));

test('whatever the model chooses is new to her, on the shortlist, and worded by us', () => {
  for (const [place, input] of manyDays(300, 11).entries()) {
    const habits = { modes: everyMealIn(MEAL_MODES[place % 3]), usuals };
    const shown = planSuggestion(input, { habits });
    const shortlist = shortlistSchema.parse(shortlistToSend(shortlistFor(input, habits), shown));
    const { data, schema, choiceOf } = questionAbout(shortlist, recent);
    assert.doesNotMatch(JSON.stringify(data), /period|cycle|cramp|\biron/i);

    const [meal, move] = [schema.shape.meal.options.at(-1), schema.shape.move.options.at(-1)];
    const picks = planSuggestion(input, { habits, refreshes: 1, choice: choiceOf({ meal, move }) });
    assert.equal(picks.meal.dishId, shortlist.meals.at(-1).dishId);
    assert.notEqual(picks.move.workoutId, shown.move.workoutId);
    assert.deepEqual(describePicks(picks), {
      mealTip: data.meals.at(-1).lines[meal],
      exerciseTip: data.moves.at(-1).lines[move],
    });
  }
});

test('it is told what she has lately eaten and done', () => {
  const { data } = questionAbout(lunchtime, recent);
  assert.deepEqual(data.eatenLately, [{ name: 'Ramen', daysAgo: 2 }]);
  assert.deepEqual(data.doneLately, [
    { kinds: ['stretch'], effort: 'gentle', minutes: 20, daysAgo: 2 },
  ]);
});

test('of a usual meal, only its name leaves the phone', () => {
  const meal = aMeal(stamp('12:00', '2027-01-05'), 400, { note: 'With Sam', photoId: 'photo-1' });
  const habits = { modes: everyMealIn('usuals'), usuals: usualMeals([meal]) };
  const sent = JSON.stringify(shortlistToSend(shortlistFor(aDayInput(stamp('12:30')), habits)));
  assert.match(sent, /Rice bowl/);
  assert.doesNotMatch(sent, /Sam|photo|grams|2027-01-05/);
});

test('a choice lapses once her day has moved on', () => {
  const { choiceOf } = questionAbout(lunchtime, recent);
  const fasting = aDayInput(stamp('13:00'), { fasts: [aFast(stamp('12:45'))] });
  assert.deepEqual(
    planSuggestion(fasting, { choice: choiceOf({ meal: '2b', move: '2b' }) }),
    planSuggestion(fasting),
  );
});
