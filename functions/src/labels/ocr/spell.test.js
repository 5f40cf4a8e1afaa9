import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spell } from './spell.js';

const step = (likelihoods) =>
  Object.entries({ '': 1e-6, ...likelihoods }).map(([character, likelihood]) => ({
    character,
    likelihood,
  }));
const plainly = (text) =>
  [...text].flatMap((character) => [step({ [character]: 1 }), step({ '': 1 })]);

test('settles a doubtful letter by the words that labels use, and stays unsure of it', () => {
  const { text, confidence } = spell([
    ...plainly('Su'),
    step({ p: 0.7, g: 0.3 }),
    ...plainly('ar'),
  ]);
  assert.equal(text, 'Sugar');
  assert.ok(confidence < 0.9);
});

test('lets the print decide between near twins', () => {
  assert.equal(spell([step({ n: 0.6, c: 0.4 }), ...plainly('itrate')]).text, 'nitrate');
  assert.equal(spell([step({ n: 0.4, c: 0.6 }), ...plainly('itrate')]).text, 'citrate');
});

test('keeps a word that it does not know', () => {
  const { text, confidence, glyphs } = spell(plainly(' Fizzwick E102'));
  assert.deepEqual([text, confidence, glyphs.length], ['Fizzwick E102', 1, 13]);
  assert.deepEqual(glyphs[0], { peak: 1, along: 2.5 / 28, rival: 0 });
});
