import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isProblem } from '../../problems/index.js';
import { mealItemSchema } from '../../records/index.js';
import { readMealText } from '../index.js';

const holds = (property, numRuns = 150) => fc.assert(property, { seed: 1, numRuns });

const FOODS = [
  'Apple',
  'Brown rice',
  'Chicken breast',
  'Feta',
  'Hummus',
  'Mac and cheese',
  'Olive oil',
  'Peanut butter',
  'Salmon',
  'Tomato soup',
];
const meal = fc.uniqueArray(
  fc.record(
    { name: fc.constantFrom(...FOODS), grams: fc.integer({ min: 1, max: 3000 }) },
    { noNullPrototype: true },
  ),
  { minLength: 1, maxLength: 6, selector: ({ name }) => name },
);
const read = (text) => readMealText(text).items.map(({ name, grams }) => ({ name, grams }));

test('a weighed list reads the same in any order of amount, separator and case', () => {
  const separator = fc.constantFrom(', ', '\n', '\r\n\r\n', '; ', ' + ', ' and ', ' / ', ' ');
  holds(
    fc.property(meal, separator, fc.boolean(), fc.boolean(), (foods, between, trails, shouts) => {
      const text = foods
        .map(({ name, grams }) => (trails ? `${name} ${grams}g` : `${grams} g ${name}`))
        .join(between);
      assert.deepEqual(read(shouts ? text.toUpperCase() : text), foods);
    }),
  );
});

test('a decimal comma is a decimal point', () => {
  holds(
    fc.property(fc.integer({ min: 1, max: 2999 }), fc.nat(9), (whole, tenth) => {
      assert.deepEqual(read(`feta ${whole},${tenth} g`), [
        { name: 'Feta', grams: Number(`${whole}.${tenth}`) },
      ]);
    }),
    50,
  );
});

test('an unknown word is reported and changes nothing else', () => {
  holds(
    fc.property(meal, fc.stringMatching(/^xq[xqz]{3,6}$/), fc.nat(6), (foods, word, at) => {
      const phrases = foods.map(({ name, grams }) => `${grams} g ${name}`);
      phrases.splice(at, 0, word);
      assert.deepEqual(read(phrases.join(', ')), foods);
      assert.deepEqual(readMealText(phrases.join(', ')).unread, [word]);
    }),
  );
});

test('any text gives valid items or a named problem', () => {
  const words = `a an the of and with no on in each one half 2 0 1/0 ½ 1,5 1e2 x x2 g ml cup slices large
    whole ( ) , : - . egg omelette pizza soup milk tea juice lemon red bowl constructor w/ % 🍕
    kcal 900 per light ham cheese peach`;
  const jumble = fc
    .array(fc.constantFrom(...words.split(/\s+/)), { maxLength: 14, size: 'max' })
    .map((some) => some.join(' '));
  holds(
    fc.property(fc.oneof(jumble, jumble, fc.string({ unit: 'grapheme' })), (text) => {
      try {
        const { items, unread } = readMealText(text);
        for (const item of items) mealItemSchema.parse(item);
        for (const phrase of unread) assert.ok(phrase && text.includes(phrase));
      } catch (error) {
        if (!isProblem(error, 'amountOutOfRange', 'amountNotANumber')) throw error;
      }
    }),
    600,
  );
});
