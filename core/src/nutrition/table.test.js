import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mealItemSchema } from '../records/index.js';
import { cataloguesWith, foodCalled } from './catalogue.js';
import { foodById, itemOf, readMealText } from './index.js';
import { BASES, MILKS } from './lexicon/dishes.js';
import { DRY_FORMS, SENSES } from './lexicon/foodWords.js';
import { indexedName, isLink } from './names.js';
import { phoneTable } from './table.js';

const foods = Array.from({ length: phoneTable.size() }, (_, row) => phoneTable.foodAt(row));
const namesOf = (some) => some.map(({ name }) => name);
const [table] = cataloguesWith();

test('over 5,000 foods have a household portion, and each has its own id', () => {
  const measured = foods.filter(({ portions }) =>
    portions.some(({ label }) => label !== '1 serving'),
  );
  assert.ok(measured.length >= 5000, `${measured.length} foods`);
  assert.equal(new Set(foods.map(({ id }) => id)).size, foods.length);
});

test('a serving of any food is a valid meal item', () => {
  const invalid = foods.filter(
    (food) => !mealItemSchema.safeParse(itemOf(food, food.servingGrams)).success,
  );
  assert.deepEqual(namesOf(invalid), []);
});

test('no food holds more than its own weight', () => {
  const impossible = foods.filter(
    ({ per100g: { kcal, proteinG, carbsG, fatG } }) => kcal > 902 || proteinG + carbsG + fatG > 106,
  );
  assert.deepEqual(namesOf(impossible), []);
});

test('names and portions are free of survey jargon and of calorie figures', () => {
  const jargon = /\bNFS\b|\bNS\b|guideline|yields|cubic inch|not specified|\d.?(?:calorie|kcal)/i;
  const withJargon = foods.filter(({ name, portions }) =>
    [name, ...portions.map(({ label }) => label)].some((text) => jargon.test(text)),
  );
  assert.deepEqual(namesOf(withJargon), []);
});

test('the index was built with the synonyms as they are now', () => {
  const unindexed = foods.filter(({ name }) =>
    indexedName(name).terms.some((term) => !isLink(term) && !table.knows(term)),
  );
  assert.deepEqual(namesOf(unindexed), []);
});

test('an everyday name, typed alone, is read as its own food', () => {
  const names = foods.flatMap((food) => food.names.filter((name) => foodCalled(name) === food));
  const misread = fc
    .sample(fc.noBias(fc.constantFrom(...names)), { seed: 1, numRuns: 2000 })
    .filter(
      (name) =>
        String(readMealText(name).items.map(({ foodId }) => foodId)) !== foodCalled(name).id,
    );
  assert.ok(misread.length <= 10, String(misread));
});

test('every food that the word lists name is in the table', () => {
  const bases = [...BASES.values()].flatMap(({ base, bare = base }) => [base, bare]);
  const names = [
    ...SENSES.map(({ meant }) => meant),
    ...DRY_FORMS.map(({ name }) => name),
    ...MILKS.values(),
    ...bases,
  ];
  assert.deepEqual(
    names.filter((name) => !foodCalled(name)),
    [],
  );
});

test('plain beans, eggs and vegetables have no added fat, and a stored id says that it has', () => {
  const read = (name) => readMealText(`400 g ${name}`).items[0];
  const plain = ['beans', 'lentils', 'potato', 'broccoli', 'peas', 'cooked parsnips', 'leeks'];
  assert.deepEqual(
    plain.filter((name) => read(name).fatG > 4),
    [],
  );
  assert.deepEqual([read('kidney beans').kcal, read('eggs').kcal], [508, 572]);
  assert.ok(read('roast broccoli').fatG > 10);
  const { name, per100g } = foodById('f41105990');
  assert.deepEqual([name, per100g.kcal], ['Kidney beans, fat added', 177]);
});

test('an unknown id gives nothing', () => {
  assert.equal(foodById('f0'), undefined);
  assert.equal(foodById('constructor'), undefined);
});

test('an item scales the figures per 100 g', () => {
  assert.deepEqual(itemOf(foodById('s05062'), 200), {
    name: 'Raw chicken breast',
    grams: 200,
    kcal: 240,
    proteinG: 45,
    carbsG: 0,
    fatG: 5.2,
    foodId: 's05062',
  });
});

test('an item of an impossible weight is refused', () => {
  for (const grams of [0, 3001, NaN])
    assert.throws(() => itemOf(foodById('s05062'), grams), { kind: 'amountOutOfRange' });
});
