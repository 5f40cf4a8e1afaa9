import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spell } from './spell.js';
import { spellingsOfCell, spellingsOfServing } from './spellings.js';
import { withTerms } from './terms.js';

const guess = (character, likelihood = 1) => ({ character, likelihood });
const STEPS = {
  _: [guess('')],
  '·': [guess('', 0.8), guess('.', 0.1), guess(',', 0.1)],
  '○': [guess('', 0.7), guess('O', 0.3)],
  s: [guess('s', 0.8), guess('8', 0.2)],
};
const lineOf = (steps) => withTerms(spell([...steps].map((step) => STEPS[step] ?? [guess(step)])));
const textOf = (steps) => lineOf(steps).text;
const cellOf = (line) => spellingsOfCell(line.amounts.map((amount) => ({ ...amount, line })));
const textsOf = (spellings) => spellings.map(({ text }) => text);

test('spells an amount with a faint point first, and without it next', () => {
  assert.deepEqual(textsOf(cellOf(lineOf('F_a_t·3·66_g·'))), ['3.6g', '36g']);
});

test('prefers a faint digit to a letter inside an amount, and not inside a word', () => {
  assert.equal(cellOf(lineOf('2.sg'))[0].text, '2.8g');
  const line = lineOf('size (2sg)');
  assert.equal(spellingsOfServing({ text: line.text, line })[0].text, 'size (28g)');
});

test('trusts a line less once a later look has failed to read it', () => {
  const [[fresh], [stale]] = [false, true].map((isStale) => cellOf({ ...lineOf('7g'), isStale }));
  assert.ok(stale.likelihood < fresh.likelihood);
});

test('takes a faint zero for a whole cell, and nowhere else', () => {
  assert.deepEqual(['_○_', '○g', '5○g', 'F○t', '_'].map(textOf), ['0', '0g', '5g', 'Ft', '']);
});

test('parts two numbers that ran together, but never one that is widely set', () => {
  assert.equal(textOf('2_7_0____2_8_0'), '270 280');
  assert.equal(textOf('2_8____2_k_c_a_l'), '282kcal');
});
