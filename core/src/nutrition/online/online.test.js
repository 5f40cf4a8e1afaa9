import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMealText, searchFoods } from '../index.js';
import { onlineFoodsFor, readMealOnline } from './index.js';

const energies = (text) => readMealOnline(text).items.map(({ kcal }) => kcal);

test('a chain’s order has its menu’s figures, by size and by piece', () => {
  const [nuggets, fries] = energies('chick fil a 8 ct nuggets and large waffle fries');
  assert.deepEqual([Math.abs(nuggets - 260) < 10, fries], [true, 460]);
  assert.deepEqual(energies('starbucks tall latte'), [150]);
});

test('the phone asks only about a chain or a doubt, and can search what it is sent', () => {
  const texts = ['2 eggs and toast', 'panera cobblestone', 'zorblax'];
  assert.deepEqual(
    texts.map((text) => readMealText(text).wantsLookUp),
    [false, true, true],
  );
  const onlineFoods = JSON.parse(JSON.stringify(onlineFoodsFor('panera cobbl')));
  assert.equal(searchFoods('panera cobbl', { onlineFoods })[0].name, 'Panera Cobblestone');
});
