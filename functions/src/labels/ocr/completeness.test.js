import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isComplete } from './completeness.js';
import { listIn } from './list.js';

const PHOTO = { width: 1200, height: 800 };

const column = (texts, left = 50) =>
  texts.map((text, row) => ({
    text,
    confidence: 0.99,
    weakest: 0.9,
    height: 20,
    path: [left, left + 10 * text.length].map((x) => ({ x, y: 100 + 26 * row })),
  }));

const TURKEY = [
  'INGREDIENTS: TURKEY BREAST,',
  'WATER, MODIFIED CORN STARCH,',
  'SALT, SODIUM NITRITE.',
];

test('keeps a nutrition panel out of the list beside it', () => {
  const panel = column(['Nutrition Facts', 'Amount per serving', 'Total Sugars 1g']);
  const list = listIn([...panel, ...column(TURKEY, 300)]);
  assert.equal(list.text, TURKEY.join(' '));
  assert.ok(isComplete(list, PHOTO));
});

test('takes no full stop at the foot of the photo for the end of a list', () => {
  assert.equal(isComplete(listIn(column(TURKEY)), { ...PHOTO, height: 170 }), false);
});

const DOUBTFUL = {
  'breaks off into other print': column([
    'INGREDIENTS: TURKEY, WATER, MODIFIED Amount per serving',
  ]),
  'has no heading': column(['oats, almonds, sunflower oil, sea salt.']),
  'lost a bracket before a sugar': column([
    'Ingredients: Flour wheat, iron, niacin), sugar, salt.',
  ]),
  'lost a digit of a colour': column(['Ingredients: Water, peas, salt, colour (10).']),
  'lost the end of a row': column([
    'Ingredients: Oats, almonds, rye,',
    'salt,',
    'barley, hazelnuts, linseed, rice.',
  ]),
  'lost the end of every row': column([
    'INGREDIENTS:',
    'Rolled oats,',
    'almonds (9%)',
    'sea salt.',
  ]),
  'has a row that ends in part of a word': column([
    'Ingredients: Rolled oats, br',
    'almonds, sunflower oil, salt.',
  ]),
  'has a letter in the number of a colour': column(['Ingredients: Water, colour (caramel 15I).']),
  'has a smudged word': column(TURKEY).map((line) => ({ ...line, weakest: 0.2 })),
  'goes on in a second column': [
    ...column(['Ingredients: Oats, almonds, barley.']),
    ...column(['Coating: cocoa, aspartame.'], 600),
  ],
};

for (const [fault, lines] of Object.entries(DOUBTFUL)) {
  test(`a list that ${fault} is incomplete`, () => {
    assert.equal(isComplete(listIn(lines), PHOTO), false);
  });
}
