import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mealItemSchema } from '../records/index.js';
import { aMealItem } from '../testing/index.js';
import { checkMealReply, isAMeal } from './index.js';

const item = (...figures) => aMealItem(...figures, { confidence: 0.9 });
const check = (given) => checkMealReply([given])[0];

const SOUND = {
  'a food richer than the table’s': item('mashed potato', 200, 300, 4, 32, 17),
  'a food leaner than the table’s': item('baked salmon', 175, 335, 39, 0, 20),
  'a dish that the table lacks': item('khoresh bademjan', 350, 480, 24, 22, 33),
  wine: item('dry white wine', 175, 144, 0, 4, 0),
  'a spirit': item('whisky', 40, 100, 0, 0, 0),
  fibre: item('cocoa powder', 30, 68, 6, 17, 4),
  'more fibre than the table’s nearest food': item('All-Bran cereal', 40, 104, 5, 30, 1.5),
  polyols: item('erythritol fudge', 40, 95, 1, 28, 6),
  'no energy at all': item('green tea', 250, 0, 0, 0, 0),
};

for (const [kind, given] of Object.entries(SOUND))
  test(`sound figures are kept: ${kind}`, () => assert.deepEqual(check(given), given));

const UNKNOWN = [
  item('tlacoyos', 200, 380, 12, 58, 11),
  item('tsipouro', 50, 115, 0, 0, 0),
  item('vorlap', 200, 300, 10, 40, 11),
];

test('a name that the table lacks keeps its figures, and she is asked to check the food', () => {
  for (const given of [...UNKNOWN, item('erythritol', 12, 0, 0, 12, 0)])
    assert.deepEqual(check(given), { ...given, confidence: 0.5, doubts: ['food'] });
});

const IMPOSSIBLE = {
  'energy in kJ': [item('grilled salmon', 120, 1029, 27, 0, 15), 246],
  'a beer’s energy in kJ': [item('beer', 330, 590, 1.5, 12, 0), 141],
  'energy left out': [item('cheddar', 30, 0, 7, 1, 10), 122],
  'everything left out': [item('banana', 120, 0, 0, 0, 0), 116],
  'a slipped decimal point in the energy': [item('apple', 150, 800, 0.4, 21, 0.3), 88],
  'a slipped decimal point in a macro': [item('white rice', 150, 195, 4, 42, 45), 195],
  'figures for 100 g of a large helping': [item('cooked pasta', 260, 158, 5.8, 31, 0.9), 411],
  'figures for 100 g of a small one': [item('butter', 10, 717, 0.9, 0, 81), 72],
  'figures for 100 g that a small helping could just hold': [
    item('feta', 40, 265, 14.3, 4, 21.3),
    106,
  ],
  'macros left out, beside an energy like that of 100 g': [
    item('white rice', 200, 130, 0, 0, 0),
    130,
  ],
  'figures for 100 g of a pinch': [item('walnuts', 2, 654, 15, 14, 65), 13],
  'a count in place of the weight': [item('pear', 1, 101, 0.6, 27, 0.2), 101],
  'a count, with figures for that many grams': [item('boiled eggs', 2, 3, 0.3, 0, 0.2), 143],
  'a count of a dish that the table lacks': [item('khinkali', 5, 480, 24, 55, 18), 480],
  'an unknown dish’s energy in kJ': [item('khoresh bademjan', 350, 2008, 24, 22, 33), 480],
  'another food’s figures': [item('lettuce', 100, 450, 10, 60, 19), 20],
  'no weight': [item('boiled egg', 0, 72, 6.3, 0.5, 5), 72],
  'a negative macro': [item('toast', 30, 85, 3, 16, -1), 85],
};

for (const [kind, [given, kcal]] of Object.entries(IMPOSSIBLE)) {
  test(`a repair is made and marked: ${kind}`, () => {
    const repaired = check(given);
    assert.ok(Math.abs(repaired.kcal - kcal) <= 0.05 * kcal, `${repaired.kcal} kcal`);
    assert.ok(repaired.confidence < 0.6);
  });
}

test('what may be a count, or per 100 g, or is far from the table’s is kept, but never as sure', () => {
  for (const given of [
    item('strawberries', 6, 2, 0, 0.5, 0),
    item('fried onions', 2, 1, 0, 0.2, 0),
    item('white rice', 140, 130, 2.7, 28, 0.3),
    item('lasagne', 350, 40, 2, 4, 2),
    item('caipirinha', 100, 210, 0, 15, 0),
    item('lasagne', 3000, 4500, 270, 420, 190),
  ])
    assert.deepEqual(check(given), { ...given, confidence: 0.5 });
});

test('one item that is plainly per 100 g settles those that seem so, and no others', () => {
  const checked = checkMealReply([
    item('butter', 10, 717, 0.9, 0, 81),
    item('white rice', 140, 130, 2.7, 28, 0.3),
    item('banana', 150, 135, 1.6, 34, 0.5),
    UNKNOWN[0],
  ]);
  assert.deepEqual(
    checked.map(({ kcal }) => kcal),
    [72, 182, 135, 380],
  );
  assert.ok(checked.every(({ confidence }) => confidence < 0.6));
});

test('every sound or repairable item is a meal, in any script', () => {
  const items = [...Object.values(SOUND), ...Object.values(IMPOSSIBLE).map(([given]) => given)];
  const names = `麻辣烫|粥|떡볶이|Bún bò Huế|bò né|BLT|McFlurry ice cream|Борщ|щи|ዶሮ ወጥ|white_rice|салат «Оливье»|ビーフ・シチュー|قورمه\u200cسبزی|chicken curry?`;
  for (const name of names.split('|')) items.push(item(name, 300, 330, 12, 45, 11));
  for (const given of [...items, ...UNKNOWN]) assert.ok(isAMeal([given]), given.name);
});

const NO_MEAL = {
  'punctuation for a name': item('}},', 200, 300, 10, 40, 11),
  'one letter': item('T', 3000, 8542, 100, 1000, 460),
  'a placeholder': item('Food item 1', 200, 300, 10, 40, 11),
  'a placeholder in another language': item('食物', 200, 300, 10, 40, 11),
  'one letter over and over': item('aaaaaa', 200, 300, 10, 40, 11),
  'everyday words that name no food': item('I cannot see a table', 200, 300, 10, 40, 11),
  'no name': item(' ', 200, 300, 10, 40, 11),
  'a refusal for a name': item('No food visible', 100, 0, 0, 0, 0),
  'random letters': item('xKqT zzrt', 200, 300, 10, 40, 11),
  'a thing with no energy that is not food': item('wooden table', 900, 0, 0, 0, 0),
  'an unknown word with figures that no slip explains': item('vorlap', 74, 5, 31, 88, 9),
  'a food’s name with no figures at all': item('rice', 0, 0, 0, 0, 0),
  'a food among random words': item('rice house tower', 900, 0, 9, -22, 0),
  'a food’s name on random figures': item('ham', 88214, 7, 930, 2, 4471),
};

for (const [kind, given] of Object.entries(NO_MEAL))
  test(`is no meal: ${kind}`, () => assert.equal(isAMeal([given]), false));

test('one item of nonsense spoils a reply, and an unknown herb does not', () => {
  const rice = item('rice', 150, 195, 4, 42, 0.5);
  assert.equal(isAMeal([rice, NO_MEAL['one letter']]), false);
  assert.equal(isAMeal([rice, item('kinome', 2, 1, 0, 0.1, 0)]), true);
});

// Not never: a word-like name with figures that add up is what an unknown dish looks like.
test('random characters with random figures pass for a meal under once in 200', (t) => {
  const figure = fc.oneof(fc.nat(9), fc.nat(99), fc.integer({ min: -9999, max: 9999 }));
  const anItem = fc
    .tuple(fc.string({ maxLength: 30 }), figure, figure, figure, figure, figure)
    .map((fields) => item(...fields));
  const replies = fc.sample(fc.array(anItem, { minLength: 1, maxLength: 3 }), {
    seed: 1,
    numRuns: 2000,
  });
  const passed = replies.filter(isAMeal);
  t.diagnostic(`${passed.length} of ${replies.length} passed`);
  assert.ok(passed.length < 10);
});

test('whatever a model says, the item is valid and physically possible', () => {
  const figure = fc.oneof(fc.nat(60), fc.nat(4000), fc.double(), fc.constantFrom(null, undefined));
  const name = fc.oneof(
    fc.constantFrom('olive oil', 'vodka', 'water', 'rice'),
    fc.string({ maxLength: 150, size: 'max' }),
  );
  fc.assert(
    fc.property(
      fc.record({
        name,
        grams: figure,
        kcal: figure,
        proteinG: figure,
        carbsG: figure,
        fatG: figure,
        confidence: figure,
      }),
      (given) => {
        const { grams, kcal, proteinG, carbsG, fatG } = mealItemSchema.parse(check(given));
        assert.ok(kcal <= 9.1 * grams + 6);
        assert.ok(proteinG + carbsG + fatG <= 1.05 * grams + 1.2);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});
