import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atClock, stampOf } from '../../dates/index.js';
import { aDayInput, aFast, aMeal, aMealItem, aWorkoutLog } from '../../testing/index.js';
import { planSuggestion, recentHistory, shortlistFor, withoutPicks, wordPicks } from '../index.js';
import { manyDays } from '../testing/days.js';
import { questionAbout, recentSchema, shortlistSchema } from './index.js';

const stamp = (clock) => stampOf(atClock('2027-01-12', clock));
const items = ['Ramen', 'Period chocolate'].map((name) => aMealItem(name, 100, 200, 5, 30, 7));
const recent = recentSchema.parse(
  recentHistory('2027-01-14', {
    meals: [aMeal(stamp('12:00'), 0, { items })],
    workoutLogs: [aWorkoutLog(stamp('18:00'), 20, { workoutId: 'period-ease' })],
  }),
);

test('whatever the model chooses is new to her, on the shortlist, and worded by us', () => {
  for (const input of manyDays(150, 11)) {
    const shown = planSuggestion(input);
    const shortlist = shortlistSchema.parse(withoutPicks(shortlistFor(input), shown));
    const { data, schema, choiceOf } = questionAbout(shortlist, recent);
    assert.doesNotMatch(JSON.stringify(data), /period|cycle|cramp|\biron/i);

    const [meal, move] = [schema.shape.meal.options.at(-1), schema.shape.move.options.at(-1)];
    const picks = planSuggestion(input, 1, choiceOf({ meal, move }));
    assert.equal(picks.meal.dishId, shortlist.meals.at(-1).dishId);
    assert.notEqual(picks.move.routineId, shown.move.routineId);
    assert.deepEqual(wordPicks(picks), {
      mealTip: data.meals.at(-1).lines[meal],
      exerciseTip: data.moves.at(-1).lines[move],
    });
  }
});

test('it is told what she has lately eaten and done', () => {
  const { data } = questionAbout(shortlistFor(aDayInput(stamp('12:30'))), recent);
  assert.deepEqual(data.eatenLately, [{ name: 'Ramen', daysAgo: 2 }]);
  assert.deepEqual(data.doneLately, [
    { kinds: ['stretch'], effort: 'gentle', minutes: 20, daysAgo: 2 },
  ]);
});

test('a choice lapses once her day has moved on', () => {
  const { choiceOf } = questionAbout(shortlistFor(aDayInput(stamp('12:30'))), recent);
  const fasting = aDayInput(stamp('13:00'), { fasts: [aFast(stamp('12:45'))] });
  assert.deepEqual(
    planSuggestion(fasting, 1, choiceOf({ meal: '2b', move: '2b' })),
    planSuggestion(fasting, 1),
  );
});
