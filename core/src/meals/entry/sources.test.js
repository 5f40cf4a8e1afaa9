import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMealText } from '../../nutrition/index.js';
import { anItem } from '../testing/items.js';
import { countedAs, foodsToKeep, isEstimate } from './index.js';

test('an item names the food that it was counted as, and whether that is an estimate', () => {
  const { items } = readMealText('an egg, Quavers, parsnip and fennel soup, laksa');
  assert.deepEqual(items.map(countedAs), [undefined, 'Wotsits', 'Soup', undefined]);
  assert.deepEqual(items.map(isEstimate), [false, true, false, true]);
});

test('of the AI’s foods she keeps those that the table lacks, a lone one under her own name', () => {
  const [stew, rice] = [anItem('Georgian plum stew', 300), anItem('White rice', 150)];
  const names = (text, items) => foodsToKeep(text, items).map((food) => food?.name);
  assert.deepEqual(names('chakapuli', [stew]), ['Chakapuli']);
  assert.deepEqual(names('2 bowls of chakapuli', [stew]), [stew.name]);
  assert.deepEqual(names('chakapuli and rice', [stew, rice]), [stew.name, undefined]);
});
