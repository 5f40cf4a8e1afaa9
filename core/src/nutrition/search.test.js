import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { itemOf, searchFoods } from './index.js';

const FIRST_HITS = {
  'plain foods': { apple: 'Apple', egg: 'Egg', milk: 'Milk', rice: 'Rice', coffee: 'Coffee' },
  'plurals, case and accents': {
    EGGS: 'Egg',
    strawberry: 'Strawberries',
    jalapeno: 'Jalapeños',
    'crème brûlée': 'Creme brulee',
  },
  typos: {
    brocoli: 'Broccoli',
    'chiken brest': 'Chicken breast',
    slamon: 'Salmon',
    oatmilk: 'Oat milk',
  },
  'a half-typed word': {
    avoc: 'Avocado',
    'greek y': 'Greek yogurt',
    'ice cr': 'Ice cream',
    blueberri: 'Blueberries',
    'mac and': 'Mac and cheese',
  },
  'British and Australian words': {
    courgette: 'Zucchini',
    rockmelon: 'Cantaloupe',
    crisps: 'Potato crisps',
    'canned tomatoes': 'Tinned tomatoes',
  },
  'another name of a food': { twix: 'Twix', marmite: 'Marmite', chips: 'French fries' },
  'dishes in pinyin and Chinese': {
    'xiao long': 'Xiaolongbao',
    malat: 'Malatang',
    滷肉: '卤肉饭',
    鸡蛋: 'Egg',
  },
  'ingredients for cooking': {
    'raw chicken breast': 'Raw chicken breast',
    'red lentils': 'Dry red lentils',
    'pasta dry': 'Dry pasta',
  },
};

for (const [kind, hits] of Object.entries(FIRST_HITS)) {
  test(`the right food comes first for ${kind}`, () => {
    for (const [query, name] of Object.entries(hits))
      assert.equal(searchFoods(query)[0]?.name, name);
  });
}

test('her own foods come first, in the shape of the table’s', () => {
  const record = {
    id: 'a1',
    name: 'Mum’s apple cake',
    grams: 80,
    kcal: 240,
    proteinG: 4,
    carbsG: 32,
    fatG: 10,
  };
  const [hers, plain] = searchFoods('appl', { ownFoods: [record] });
  assert.deepEqual(
    [hers.id, hers.name, hers.own, hers.servingGrams],
    ['a1', record.name, true, 80],
  );
  assert.equal(itemOf(hers, 80).kcal, 240);
  assert.equal(plain.name, 'Apple');
});

test('a whole word ranks above a longer word that starts with it', () => {
  const names = searchFoods('butter').map(({ name }) => name);
  assert.deepEqual(names.slice(0, 2), ['Butter', 'Peanut butter']);
  assert.ok(searchFoods('ice cream').every(({ name }) => name !== 'Cream'));
});

test('one unknown word does not hide the rest, and nothing known finds nothing', () => {
  assert.equal(searchFoods('xqzzy hummus')[0].name, 'Hummus');
  for (const query of ['', '  ', '?!', 'xqzzy']) assert.deepEqual(searchFoods(query), []);
});

test('any text gives distinct foods, up to the limit', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      fc.nat(30),
      (query, limit) => {
        const ids = searchFoods(query, { limit }).map(({ id }) => id);
        assert.ok(ids.length <= limit);
        assert.equal(new Set(ids).size, ids.length);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
