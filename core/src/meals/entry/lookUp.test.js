import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mealItemSchema } from '../../records/index.js';
import { scaleItem } from '../index.js';
import { anItem, namesIn } from '../testing/items.js';
import { lookUp } from './index.js';

const find = (text, known) => lookUp(text, { ownFoods: [], usuals: [], ...known });

test('a bare or half-typed name is only a search', () => {
  for (const [text, first] of [
    ['apple', 'Apple'],
    ['chicken bre', 'Chicken breast'],
  ]) {
    const { meal, matches } = find(text);
    assert.deepEqual([meal, matches[0].name], [null, first]);
  }
});

test('an amount, a second food or a strange word makes a meal', () => {
  assert.deepEqual(namesIn(find('two eggs').meal.items), ['Egg']);
  assert.deepEqual(namesIn(find('toast w butter').meal.items), ['Toast', 'Butter']);
  assert.equal(find('smoothie with banana, spinach and almond milk').meal.items.length, 3);
  assert.equal(find('apple for breakfast').meal.mealType, 'breakfast');
  assert.deepEqual(find('apple zorblax').meal.unread, ['zorblax']);
});

test('other kinds of a food are offered at the amount she typed', () => {
  const { matches } = find('220 g rice');
  assert.ok(namesIn(matches).includes('Brown rice'));
  assert.deepEqual([...new Set(matches.map(({ grams }) => grams))], [220]);
});

test('her own foods and usual amounts come before the table’s', () => {
  const usuals = [anItem('Crispy rice salad', 280), scaleItem(find('rice').matches[0], 90)];
  const ownFoods = [{ id: 'own', ...anItem('Mum’s rice', 200) }];
  const { matches } = find('rice', { usuals, ownFoods });
  assert.deepEqual(
    matches.slice(0, 3).map(({ name, grams }) => `${name} ${grams}`),
    ['Mum’s rice 200', 'Rice 90', 'Crispy rice salad 280'],
  );
  assert.equal(find('2 eggs and rice', { usuals }).meal.items[1].grams, 90);
});

test('bad amounts and endless text are named, and offer nothing to pick', () => {
  const refusals = {
    '1e2 g rice': 'amountNotANumber',
    '5000 g rice': 'amountOutOfRange',
    ['a'.repeat(1001)]: 'textTooLong',
  };
  for (const [text, kind] of Object.entries(refusals)) {
    const { problem, matches } = find(text);
    assert.deepEqual([problem.kind, matches], [kind, []]);
  }
});

test('whatever she types, all that is offered can be stored', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('2', '½ cup', 'egg', 'w', 'sal', 'no'),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 5 }), (words) => {
      const { meal, matches } = find(words.join(' '));
      for (const item of [...matches, ...(meal?.items ?? [])]) mealItemSchema.parse(item);
    }),
    { seed: 1 },
  );
});
