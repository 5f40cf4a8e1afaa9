import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anItem } from '../testing/items.js';
import { oilsAndSauces, portionsOf, steppedGrams } from './index.js';

test('every oil and sauce is a spoonful of a food in the table', () => {
  const spoonfuls = oilsAndSauces().filter((item) => item.grams <= 20 && portionsOf(item));
  assert.equal(spoonfuls.length, 6);
  assert.equal(portionsOf(anItem('From a photo', 100)), undefined);
});

test('steps land on round amounts and stay in range', () => {
  const slice = { grams: 25 };
  assert.deepEqual([steppedGrams(85, 1), steppedGrams(85, -1), steppedGrams(80, -1)], [90, 80, 70]);
  assert.deepEqual([steppedGrams(25, 1, slice), steppedGrams(25, -1, slice)], [37.5, 12.5]);
  assert.deepEqual([steppedGrams(10, -1), steppedGrams(3000, 1)], [1, 3000]);
});
