import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealsToRepeat, quickItem, recentMeals, usualFoods } from './index.js';
import { anItem, namesIn } from './testing/items.js';

const meal = (type, ...items) => ({ type, items });
const cake = quickItem({ name: 'Quick calories', kcal: 300 });

test('recent meals are distinct, at their latest amounts, with this mealtime’s first', () => {
  const meals = [
    meal('breakfast', anItem('Oats', 40), anItem('Milk', 200)),
    meal('breakfast', anItem('milk', 150), anItem('Oats', 50, { confidence: 0.5 })),
    meal('lunch', anItem('Soup', 300)),
    meal('snack', cake),
    meal('dinner', anItem('Pho', 600)),
  ];
  assert.deepEqual(recentMeals(meals, 'breakfast'), [
    [anItem('milk', 150), anItem('Oats', 50)],
    [anItem('Pho', 600)],
    [anItem('Soup', 300)],
  ]);
});

test('her usual amount is the commonest, and the latest of equals', () => {
  const usualOf = (...amounts) =>
    usualFoods(amounts.map((grams) => meal('lunch', anItem('Rice', grams), cake))).map(
      ({ grams }) => grams,
    );
  assert.deepEqual(usualOf(120, 120, 300), [120]);
  assert.deepEqual(usualOf(120, 300), [300]);
});

test('favourites never push her likeliest meal out of reach', () => {
  const [soup, pho, oats] = ['Soup', 'Pho', 'Oats'].map((name) => [anItem(name, 100)]);
  const offered = mealsToRepeat([soup, pho], [{ items: soup }, { items: oats }]);
  assert.deepEqual(namesIn(offered.flat()), ['Soup', 'Oats', 'Pho']);
});

test('a favourite keeps its amounts beside a smaller bowl of the same', () => {
  const large = [anItem('Oats', 80), anItem('Milk', 300)];
  const small = [anItem('Oats', 30), anItem('Milk', 100)];
  assert.deepEqual(mealsToRepeat([small], [{ items: large }]), [small, large]);
  assert.deepEqual(mealsToRepeat([[...large].reverse()], [{ items: large }]).length, 1);
});
