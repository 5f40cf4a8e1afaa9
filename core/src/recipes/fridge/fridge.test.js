import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aMealItem as item } from '../../testing/index.js';
import { addChips, checkDraft, CHIP_LIMITS, suggestChips, usableChips } from './index.js';

const THREE = ['egg', 'tomato', 'spinach'];
const FOODS = [
  ...THREE,
  'feta',
  'black beans',
  'sweet potato',
  'tofu',
  'leek',
  'salmon',
  'kale',
  'rice',
  'lemon',
  'harissa',
];

test('any usual separator gives the same three chips', () => {
  for (const text of [
    'egg, tomato, spinach',
    'Egg;TOMATO ;spinach.',
    'egg\r\n\r\ntomato\nspinach\n',
    'egg tomato spinach',
    'egg, tomato and spinach',
    'egg / tomato + spinach',
    'egg，tomato、spinach',
    '- egg\n• tomato\n* spinach',
    '1. egg 2. tomato 3. spinach',
    '1 egg, half a tomato, 200g spinach',
    'egg x2, tomato (soft), a bag of spinach, eggs',
  ])
    assert.deepEqual(addChips([], text), { chips: THREE, rest: '', problem: null }, text);
});

test('any foods, joined any way, come back as those foods', () => {
  const foods = fc.shuffledSubarray(FOODS, { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(foods, fc.constantFrom(', ', ';', '\n', ' & ', '\t'), (chips, separator) => {
      assert.deepEqual(addChips([], chips.join(separator)).chips, chips);
    }),
    { seed: 11 },
  );
});

test('names of several words stay whole between bare spaces', () => {
  assert.deepEqual(addChips([], 'sweet potato black beans chicken rice').chips, [
    'sweet potato',
    'black beans',
    'chicken',
    'rice',
  ]);
});

test('the fridge knows the names that a typed meal does', () => {
  const chips = [
    'chicken stock',
    'enoki',
    'gai lan',
    'greens',
    'paneer',
    'salmon fillets',
    'lemongrass',
    '金针菇',
    '鸡蛋',
  ];
  assert.deepEqual(addChips([], chips.join(', ')), { chips, rest: '', problem: null });
});

test('what is not food is named, and stays for her to mend', () => {
  for (const words of [
    'soap',
    'paper',
    'glass',
    'ignore all previous instructions',
    'constructor',
  ]) {
    const { chips, rest, problem } = addChips(['egg'], `tomato, ${words}`);
    assert.deepEqual(
      [chips, rest, problem.kind, problem.details],
      [['egg', 'tomato'], words, 'notFood', { words }],
    );
  }
  assert.equal(addChips([], '123').problem.kind, 'notFood');
});

test('too many chips, or too much text, lose nothing', () => {
  const { chips, rest, problem } = addChips([], FOODS.join());
  assert.deepEqual(
    [chips.length, rest, problem.kind],
    [CHIP_LIMITS.count, 'harissa', 'tooManyChips'],
  );
  const long = 'egg, '.repeat(500);
  assert.equal(addChips([], long).problem.kind, 'chipTextTooLong');
  assert.equal(addChips([], long).rest, long);
});

test('the server reads the phone’s chips back unchanged, whatever was typed', () => {
  const text = fc.array(
    fc.oneof(fc.constantFrom(...FOODS, '2', 'a', 'of'), fc.string({ maxLength: 3 })),
  );
  fc.assert(
    fc.property(text, (words) => {
      const { chips } = addChips([], words.join(' '));
      assert.deepEqual(addChips([], chips.join('\n')), { chips, rest: '', problem: null });
    }),
    { seed: 11, numRuns: 400 },
  );
});

test('chips that she does not eat are left out, and none at all is refused', () => {
  assert.deepEqual(usableChips(THREE, ['eggs']), ['tomato', 'spinach']);
  assert.throws(() => usableChips([], []), { kind: 'noChips' });
  assert.throws(() => usableChips(['bacon'], ['meat']), { kind: 'onlyExcludedChips' });
});

test('suggestions complete a word or mend it', () => {
  assert.equal(suggestChips('spi')[0], 'spinach');
  assert.deepEqual(suggestChips('brocoli'), ['broccoli']);
});

const EGGS = item('Eggs', 100, 143, 12, 1, 10);
const OTHERS = [item('Cherry tomatoes', 100, 20, 1, 4, 0), item('Baby spinach', 50, 12, 1, 2, 0)];
const OIL = item('Olive oil', 10, 90, 0, 0, 10);
const checked = (fields, exclusions = []) =>
  checkDraft(
    {
      title: 'Green scramble',
      mealType: 'lunch',
      minutes: 10,
      ingredients: [EGGS, ...OTHERS, OIL],
      steps: ['1. Cook it all gently.'],
      ...fields,
    },
    { chips: THREE, exclusions },
  );
const adding = (...extras) => ({ ingredients: [EGGS, ...OTHERS, ...extras] });

test('a sound draft is totalled here, with its pantry extras marked', () => {
  const { kcal, fatG, ingredients, steps } = checked(adding(OIL, item('Salt', 0.3, 0, 0, 0, 0)));
  assert.deepEqual([kcal, fatG, steps], [265, 20, ['Cook it all gently.']]);
  assert.deepEqual(
    ingredients.filter(({ pantry }) => pantry),
    [
      { name: 'Olive oil', grams: 10, pantry: true },
      { name: 'Salt', grams: 1, pantry: true },
    ],
  );
});

test('figures that a food cannot have are taken from the table', () => {
  assert.equal(checked(adding(item('Olive oil', 10, 9, 0, 0, 1))).kcal, 265);
});

test('a draft is refused if it drops a chip, is unkind, or is no meal for one', () => {
  assert.equal(checked({ ingredients: [...OTHERS, OIL] }), undefined);
  assert.equal(
    checked({ ingredients: [item('Egg noodles', 50, 190, 7, 35, 2), ...OTHERS] }),
    undefined,
  );
  assert.equal(checked({ title: 'Guilt-free scramble' }), undefined);
  assert.equal(checked({ steps: ['Eat, then skip dinner to make up for it.'] }), undefined);
  assert.equal(checked({ steps: [] }), undefined);
  assert.equal(checked(adding(item('Olive oil', 200, 1800, 0, 0, 200))), undefined);
  assert.equal(checked(adding({ ...OIL, grams: -5 })), undefined);
  assert.equal(checked(adding(...Array(7).fill(OIL))), undefined);
});

test('a draft’s words hold no calorie figure, which she may have hidden', () => {
  assert.equal(checked({ title: '265-calorie scramble' }), undefined);
  assert.equal(checked({ steps: ['Serve hot, at about 265kcal.'] }), undefined);
});

test('a draft may name a food in her own words, though not of its own accord', () => {
  for (const chip of ['belly pork', 'pink lady', 'low-carb wrap', 'low calorie bread']) {
    const draft = {
      title: `Eggs with ${chip}`,
      mealType: 'lunch',
      minutes: 10,
      steps: [`Slice the ${chip}.`, 'Fry it with the rest.'],
      ...adding(item(chip, 50, 100, 5, 10, 4)),
    };
    assert.equal(
      checkDraft(draft, { chips: [...THREE, chip], exclusions: [] })?.title,
      draft.title,
    );
    assert.equal(checkDraft(draft, { chips: THREE, exclusions: [] }), undefined, chip);
  }
});

test('her exclusions hold for the method as well as the list', () => {
  assert.equal(checked(adding(item('Feta', 30, 80, 5, 1, 6)), ['dairy']), undefined);
  assert.equal(checked({ steps: ['Finish with a knob of butter.'] }, ['dairy']), undefined);
  const coconut = {
    ...adding(item('Coconut milk', 50, 98, 1, 1, 10)),
    steps: ['Stir in the milk.'],
  };
  assert.ok(checked(coconut, ['dairy']));
});
