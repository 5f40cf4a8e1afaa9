import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeBoughtMeals } from '../../scripts/suggestion/boughtMeals.js';
import { addDays } from '../dates/index.js';
import { quickItem } from '../meals/index.js';
import { EXCLUSIONS, mealItemSchema } from '../records/index.js';
import { aFast, aMeal, aMealItem } from '../testing/index.js';
import { foodKindsIn } from '../tone/index.js';
import { BOUGHT_MEALS } from './boughtMeals.generated.js';
import { usualMeals } from './index.js';
import { everyMealIn, MONDAY, stamp, suggestedAt, TUESDAY } from './testing/suggested.js';

const item = (name, kcal, fields) => aMealItem(name, kcal, kcal, 20, 40, 10, fields);
const had = (daysAgo, type, ...items) =>
  aMeal(stamp('13:00', addDays(TUESDAY, -daysAgo)), 0, { type, items });

const LOG = [
  had(8, 'lunch', item('Ramen', 700)),
  had(7, 'lunch', item('Apple', 80), item('Chicken wrap', 420, { confidence: 0.5 })),
  had(6, 'lunch', item('Chicken wrap', 420), item('Apple', 80)),
  had(5, 'lunch', item('Chicken wrap', 840), item('Apple', 80)),
  had(4, 'dinner', item('Dal', 520)),
  had(3, 'dinner', item('Dal', 520)),
  had(3, 'lunch', item('Latte', 130)),
  had(2, 'lunch', item('Latte', 130)),
  had(2, 'lunch', quickItem({ name: 'Quick add', kcal: 480 })),
  had(1, 'lunch', quickItem({ name: 'Quick add', kcal: 480 })),
];
const usualAt = (clock, fields, usuals = usualMeals(LOG)) =>
  suggestedAt(clock, { ...fields, habits: { modes: everyMealIn('usuals'), usuals } });

test('a mode is kept for its own meal and weekday, also when that meal is tomorrow’s', () => {
  const { slot } = suggestedAt('12:30').picks;
  const habits = { modes: { [slot.key]: 'buying' } };
  const modeAt = (clock, fields) => suggestedAt(clock, { ...fields, habits }).picks.meal.mode;
  assert.equal(modeAt('13:00', { date: addDays(TUESDAY, 7) }), 'buying');
  assert.equal(modeAt('21:00', { date: MONDAY, fasts: [aFast(stamp('20:00', MONDAY))] }), 'buying');
  assert.equal(modeAt('18:00'), 'cooking');
  assert.equal(modeAt('12:30', { date: MONDAY }), 'cooking');
});

test('twelve lunchtimes of buying bring at least six lunches, and a vegan has a choice too', () => {
  const lunches = (exclusions) =>
    Array.from({ length: 12 }, (_, days) => {
      const habits = { modes: everyMealIn('buying') };
      const date = addDays(TUESDAY, days);
      return suggestedAt('12:30', { date, habits, profile: { exclusions } }).dish;
    });
  assert.ok(new Set(lunches([])).size >= 6);
  assert.ok(new Set(lunches(EXCLUSIONS)).size >= 3);
  assert.ok(
    [...lunches([]), ...lunches(EXCLUSIONS)].every(({ place, kcal }) => place && kcal > 300),
  );
});

test('a bought meal can be logged, follows the table, and owns up to what its names say', () => {
  const computed = computeBoughtMeals();
  assert.equal(new Set(BOUGHT_MEALS.map(({ id }) => id)).size, computed.length);
  BOUGHT_MEALS.forEach(({ title, kcal, items, contains }, place) => {
    const isCurrent = Math.abs(kcal - computed[place].kcal) <= 0.05 * kcal;
    assert.ok(isCurrent, `${title}: run node core/scripts/suggestion/build.js`);
    for (const each of items) mealItemSchema.parse(each);
    for (const kind of contains) assert.ok(EXCLUSIONS.includes(kind), kind);
    for (const kind of foodKindsIn(items.map(({ name }) => name).join('; ')))
      assert.ok(contains.includes(kind), `${title} has ${kind}`);
  });
});

test('her usual is what she most often has at that meal, at her usual amount', () => {
  const { dish, picks } = usualAt('12:30');
  assert.deepEqual(
    [picks.meal.mode, dish.title, dish.kcal],
    ['usuals', 'Chicken wrap, Apple', 500],
  );
  assert.ok(dish.items.every((each) => !('confidence' in each)));

  const meals = [had(0, 'lunch', ...dish.items)];
  assert.equal(usualAt('15:30', { meals }).dish.title, 'Latte');
  assert.equal(usualAt('18:30', { meals }).dish.title, 'Dal');
  assert.equal(usualAt('21:00', { meals }).dish.title, dish.title, 'and again tomorrow');
});

test('a favourite is a usual, and a food that she has given up is not', () => {
  const favourite = { id: 'favourite', items: [item('Poke', 510)] };
  assert.equal(usualAt('12:30', {}, usualMeals([LOG[0]], [favourite])).dish.title, 'Poke');
  assert.equal(usualAt('12:30', { profile: { exclusions: ['meat', 'gluten'] } }).dish.title, 'Dal');
});

test('where no usual fits, she gets something to buy', () => {
  for (const { picks } of [
    usualAt('12:30', {}, []),
    usualAt('18:30', { meals: [aMeal(stamp('12:30'), 1050)] }),
  ])
    assert.deepEqual([picks.slot.mode, picks.meal.mode], ['usuals', 'buying']);
});
