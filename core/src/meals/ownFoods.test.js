import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mealItemSchema } from '../records/index.js';
import { foodValues, itemOfOwnFood, ownFoodForm, valuesOfFood, withCurrentFoods } from './index.js';
import { anItem, issuesOf } from './testing/items.js';

const ID = '3f1c9a52-7be0-4d1a-9c55-0d2e6f8a7b41';
const form = ownFoodForm();
const granola = foodValues({
  name: ' Granola ',
  grams: '45,5',
  kcal: '210',
  carbsG: '28',
  fatG: '8 g',
});
const per100g = foodValues({
  name: 'Granola',
  per: '100g',
  kcal: 452,
  proteinG: 9.1,
  carbsG: 63,
  fatG: 17,
});
const wrap = { id: ID, name: 'Wrap', grams: 200, kcal: 413, proteinG: 20, carbsG: 40, fatG: 18 };

test('her own food is read as she types it', () => {
  const { name, grams, kcal, proteinG, fatG } = form.parse(granola);
  assert.deepEqual([name, grams, kcal, proteinG, fatG], ['Granola', 45.5, 210, 0, 8]);
});

test('figures per 100 g need no serving, and come back as typed with any', () => {
  assert.deepEqual(valuesOfFood(form.parse(per100g)), per100g);
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 990 }), (tenths) => {
      const typed = { ...per100g, grams: String(tenths / 10) };
      const food = { id: ID, ...form.parse(typed) };
      assert.deepEqual(valuesOfFood(food), typed);
      assert.equal(mealItemSchema.parse(itemOfOwnFood(food, 100)).kcal, 452);
    }),
    { seed: 18 },
  );
});

test('a food that cannot exist is refused at the field to check', () => {
  assert.deepEqual(issuesOf(form, { ...granola, kcal: '880' }), ['kcal: tooRich']);
  assert.deepEqual(issuesOf(form, { ...granola, carbsG: '62' }), ['grams: outweighed']);
  assert.deepEqual(issuesOf(form, { ...granola, grams: '' }), ['grams: servingNeeded']);
  assert.deepEqual(issuesOf(form, { ...per100g, kcal: '1890' }), ['kcal: tooRich']);
  assert.deepEqual(issuesOf(form, { ...per100g, fatG: '71' }), ['per: over100g']);
});

test('with numbers hidden, kcal come from all three macros', () => {
  const hidden = ownFoodForm({ hidesKcal: true });
  const typed = { ...granola, kcal: '' };
  assert.equal(hidden.parse({ ...typed, proteinG: '4' }).kcal, 200);
  assert.deepEqual(issuesOf(hidden, typed), ['proteinG: macroNeeded']);
  assert.deepEqual(issuesOf(hidden, { ...typed, proteinG: 'some' }), ['proteinG: notANumber']);
  assert.deepEqual(issuesOf(hidden, { ...typed, grams: '3000', proteinG: '0', fatG: '600' }), [
    'grams: servingTooLarge',
  ]);
});

test('with numbers hidden, a stored food keeps its kcal until its macros change', () => {
  const stored = form.parse(granola);
  const opened = valuesOfFood(stored, { hidesKcal: true });
  const hidden = ownFoodForm({ hidesKcal: true, opened });
  assert.deepEqual(hidden.parse({ ...opened, name: 'Muesli' }), { ...stored, name: 'Muesli' });
  assert.deepEqual(issuesOf(hidden, { ...opened, fatG: '9' }), ['proteinG: macroNeeded']);
  assert.equal(hidden.parse({ ...opened, proteinG: '4' }).kcal, 200);
});

test('with numbers hidden, a drink’s alcohol counts, also after a macro is corrected', () => {
  const macros = { proteinG: 0, carbsG: 4, fatG: 0 };
  const typed = foodValues({ name: 'Rosé', grams: 175, ...macros, alcoholPercent: 12.5 });
  const stored = ownFoodForm({ hidesKcal: true }).parse(typed);
  assert.equal(stored.kcal, 137);
  const opened = valuesOfFood(stored, { hidesKcal: true });
  const corrected = { ...opened, proteinG: '0', carbsG: '5', fatG: '0' };
  assert.equal(ownFoodForm({ hidesKcal: true, opened }).parse(corrected).kcal, 141);
});

test('what she logs again follows a correction, a deletion and its Undo', () => {
  const apple = anItem('Apple', 150, { foodId: 'apple' });
  const again = (...foods) =>
    withCurrentFoods(foods)([itemOfOwnFood(wrap), apple]).map(({ kcal }) => kcal);
  assert.deepEqual(again({ ...wrap, kcal: 520 }), [520, apple.kcal]);
  assert.deepEqual(again(), [apple.kcal]);
  assert.deepEqual(again({ ...wrap, id: ID.replace('3f', '4a') }), [413, apple.kcal]);
});

test('a serving stays a serving when its weight is corrected, and grams stay grams', () => {
  const items = withCurrentFoods([{ ...wrap, grams: 240 }])([
    itemOfOwnFood(wrap),
    itemOfOwnFood(wrap, 130),
  ]);
  assert.deepEqual(
    items.map(({ grams }) => grams),
    [240, 130],
  );
});
