import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isProblem } from '../../problems/index.js';
import { mealItemSchema } from '../../records/index.js';
import { COMMON_WORDS, OTHER_WORDS } from '../data/english.generated.js';
import { foodById, readMealText, searchFoods } from '../index.js';
import { phoneTable } from '../table.js';
import { normalised, termsOf } from '../words.js';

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

const APART =
  `apple; banana; hummus; olives; almonds; latte; orange juice; kimchi; laksa; croissant; dark chocolate;
  miso soup; edamame; popcorn; samosa; sushi; omelette; salmon; broccoli; rice; feta; cola; flapjack;
  bread; cheese; pasta; chicken; egg; tomato; yogurt; honey`.split(/;\s+/);

test('every food in a list is an item, and every strange word is unread', () => {
  const strange = fc.constantFrom('zorblax', 'glorp snarfle', 'kwyjibo', '蚂蚁上山', 'котлета');
  const phrases = fc.shuffledSubarray(APART, { minLength: 1, maxLength: 5 });
  holds(
    fc.property(
      phrases,
      strange,
      fc.nat(5),
      fc.constantFrom(', ', '\n', ' + ', ', then '),
      (foods, word, at, between) => {
        const { items, unread } = readMealText(foods.toSpliced(at, 0, word).join(between));
        assert.deepEqual(
          items.map(({ foodId }) => foodId),
          foods.map((name) => searchFoods(name)[0].id),
        );
        assert.deepEqual(unread, [word]);
      },
    ),
  );
});

test('no ordinary or foreign word becomes a food', () => {
  const named = new Set(phoneTable.terms().map((term) => term.replace('?', '')));
  const foreign =
    'cai fan macho routine pollo leche pasto suppe salat fromage makan minum ghar khana oishii mashita'.split(
      ' ',
    );
  const words = [...foreign, ...`${COMMON_WORDS} ${OTHER_WORDS}`.split(' ')].filter(
    (word) => !termsOf(word).some((term) => named.has(term)),
  );
  for (const word of [
    ...words.slice(0, foreign.length),
    ...fc.sample(fc.constantFrom(...words), { seed: 1, numRuns: 1000 }),
  ])
    assert.deepEqual(read(`${word}, 100 g apple`), [{ name: 'Apple', grams: 100 }], word);
});

test('a slip of the thumb is mended, and marked', () => {
  const slips = [
    (word, at) => word.slice(0, at) + word.slice(at + 1),
    (word, at) => word.slice(0, at) + word[at] + word.slice(at),
    (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  ];
  const names = fc.constantFrom(
    'Avocado',
    'Broccoli',
    'Cucumber',
    'Granola',
    'Spinach',
    'Pineapple',
    'Croissant',
  );
  holds(
    fc.property(
      names,
      fc.constantFrom(...slips),
      fc.integer({ min: 1, max: 5 }),
      (name, slip, at) => {
        const typed = slip(name, at);
        const [item] = readMealText(`100 g ${typed}`).items;
        assert.deepEqual([item.name, item.doubts], [name, typed === name ? undefined : ['food']]);
      },
    ),
  );
});

test('a dish and its described parts count once', () => {
  const dishes = Object.entries({
    'a ham sandwich': ['ham', 'white bread', '2 slices of bread'],
    'a chicken burrito': ['chicken', 'rice', 'black beans', 'cheese'],
    'a cappuccino': ['milk', 'espresso'],
    bibimbap: ['rice', 'beef', 'a fried egg'],
    'nasi lemak': ['egg', 'peanuts', 'sambal', 'cucumber'],
  });
  const described = fc
    .constantFrom(...dishes)
    .chain(([dish, parts]) =>
      fc.tuple(fc.constant(dish), fc.shuffledSubarray(parts, { minLength: 1 })),
    );
  holds(
    fc.property(described, fc.constantFrom('with', 'made with'), ([dish, parts], link) => {
      assert.equal(read(`${dish} ${link} ${parts.join(' and ')}`).length, 1);
    }),
  );
});

test('a filled bread or bowl that the table lacks is its base plus its fillings', () => {
  const fillings = fc.tuple(
    fc.constantFrom('Brie', 'Tempeh', 'Mackerel', 'Prosciutto'),
    fc.constantFrom('Arugula', 'Pesto', 'Beetroot', 'Kimchi'),
  );
  holds(
    fc.property(
      fillings,
      fc.constantFrom('baguette', 'wrap', 'sandwich', 'panini', 'bowl'),
      fc.boolean(),
      (names, base, isAfter) => {
        const { items } = readMealText(
          isAfter ? `a ${base} with ${names.join(' and ')}` : `${names.join(' and ')} ${base}`,
        );
        const others = items.filter(({ name }) => !names.includes(name));
        assert.deepEqual([items.length, others.length, others[0].kcal > 200], [3, 1, true]);
      },
    ),
  );
});

test('95% of the table’s names read back as that food, alone and in prose', () => {
  const rows = fc.sample(fc.noBias(fc.nat(phoneTable.size() - 1)), { seed: 1, numRuns: 1000 });
  for (const sentence of [
    '150 g of @',
    'After a long morning I finally sat down and enjoyed 150 g of @, which was lovely.',
  ]) {
    const readBack = rows.map(phoneTable.foodAt).filter(({ name }) => {
      const {
        items: [item, ...others],
        unread,
      } = readMealText(sentence.replace('@', name));
      return (
        item?.grams === 150 &&
        foodById(item.foodId).name === name &&
        others.length + unread.length === 0
      );
    });
    assert.ok(readBack.length >= 0.95 * rows.length, `${readBack.length} of ${rows.length}`);
  }
});

test('width, spacing, dashes, case and digit grouping change nothing', () => {
  const changes = [
    (text) =>
      text.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0)),
    (text) => text.replaceAll(' ', '  '),
    (text) => text.replaceAll(' ', '\u00a0'),
    (text) => text.replaceAll('-', '–'),
    (text) => text.toUpperCase(),
  ];
  const sentence = fc.constantFrom(
    '@ ml semi-skimmed milk and 2-3 Tim Tams',
    "stir-fry - 1.5 cups rice, @ g mushrooms, 10 M&M's",
    'pizza @ kcal',
  );
  holds(
    fc.property(
      sentence,
      fc.constantFrom('1000', '1,000', '1 000', '1\u202f000', "1'000"),
      fc.shuffledSubarray(changes),
      (text, number, some) => {
        const typed = some.reduce((changed, change) => change(changed), text.replace('@', number));
        assert.deepEqual(readMealText(typed), readMealText(text.replace('@', '1000')));
      },
    ),
  );
});

test('any text gives valid items or a named problem', () => {
  const words = `a an the of and with no on in each one half 2 0 1/0 ½ 1,5 1e2 x x2 g ml cup slices large
    whole ( ) , : - . egg omelette pizza soup milk tea juice lemon red bowl constructor w/ % 🍕
    kcal 900 per light ham cheese peach wrap smoothie latte oat pret 一 碗 饭 dry had I`;
  const jumble = fc
    .array(fc.constantFrom(...words.split(/\s+/)), { maxLength: 14, size: 'max' })
    .map((some) => some.join(' '));
  holds(
    fc.property(fc.oneof(jumble, jumble, fc.string({ unit: 'grapheme' })), (text) => {
      try {
        const { items, unread } = readMealText(text);
        for (const item of items) mealItemSchema.parse(item);
        for (const phrase of unread) assert.ok(phrase && normalised(text).includes(phrase));
      } catch (error) {
        if (!isProblem(error, 'amountOutOfRange', 'amountNotANumber')) throw error;
      }
    }),
    600,
  );
});
