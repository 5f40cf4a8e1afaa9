import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anItem } from '../testing/items.js';
import { oilsAndSauces, portionInWords, portionsOf, steppedGrams } from './index.js';

test('every oil and sauce is a spoonful of a food in the table', () => {
  const spoonfuls = oilsAndSauces().filter(
    (item) => item.grams <= 20 && portionsOf(item).length > 0,
  );
  assert.equal(spoonfuls.length, 6);
  assert.deepEqual(portionsOf(anItem('From a photo', 100)), []);
});

test('a portion is counted in plain words', () => {
  const words = (count, label) =>
    portionInWords({ grams: 50 * count, portion: { label, grams: 50 } });
  assert.deepEqual(
    [
      words(1, 'egg'),
      words(2, 'egg'),
      words(1.5, 'cup, cooked'),
      words(0.5, 'sandwich'),
      words(3, 'medium'),
      words(2, '6 oz container'),
      words(2.2, 'patty'),
    ],
    [
      '1 egg',
      '2 eggs',
      '1½ cups, cooked',
      '½ sandwich',
      '3 medium',
      '2 × 6 oz container',
      '2.2 patties',
    ],
  );
});

test('steps land on round amounts and stay in range', () => {
  const slice = { grams: 25 };
  assert.deepEqual([steppedGrams(85, 1), steppedGrams(85, -1), steppedGrams(80, -1)], [90, 80, 70]);
  assert.deepEqual([steppedGrams(25, 1, slice), steppedGrams(25, -1, slice)], [37.5, 12.5]);
  assert.deepEqual([steppedGrams(10, -1), steppedGrams(3000, 1)], [1, 3000]);
});
