import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mealItemSchema } from '../records/index.js';
import { asConfirmed, isDoubtful, quickItem, scaleItem, totalsOf } from './index.js';
import { anItem } from './testing/items.js';

const rice = anItem('Rice', 150);

test('150 g to 1 g to 150 g gives the first figures', () => {
  assert.deepEqual(scaleItem(scaleItem(rice, 1), 150), rice);
});

test('any run of amounts ends where the last alone would, in an item that can be stored', () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 });
  fc.assert(
    fc.property(amounts, (run) => {
      const scaled = run.reduce((item, grams) => scaleItem(item, grams), rice);
      assert.deepEqual(scaled, scaleItem(rice, run.at(-1)));
      assert.deepEqual(mealItemSchema.parse(scaled), scaled);
    }),
    { seed: 1 },
  );
});

test('totals count scaled and quick items', () => {
  const items = [scaleItem(rice, 300), quickItem({ name: 'Cake', kcal: 250 })];
  assert.deepEqual(totalsOf(items), { kcal: 662, proteinG: 8.2, carbsG: 84.6, fatG: 1 });
});

test('a guess is doubtful until she vouches for it', () => {
  const guess = { ...rice, confidence: 0.59 };
  const items = [guess, asConfirmed(guess), { ...rice, confidence: 0.6 }];
  assert.deepEqual(items.map(isDoubtful), [true, false, false]);
});
