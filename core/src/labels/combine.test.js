import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { combineReadings, judgeLabel } from './index.js';

const combine = (...texts) => combineReadings(...texts.map((text) => ({ text, complete: true })));

const ROWS = [
  'Ingredients: Pork (87%), water, salt, potato starch,',
  'white pepper, onion powder, dried garlic, sunflower oil,',
  'yeast extract, thyme, sage, sodium nitrite.',
];
const WHOLE = ROWS.join(' ');

test('joins the rest of a list wherever the photos overlap, in either order', () => {
  const words = WHOLE.split(' ');
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 15 }), fc.integer({ min: 3, max: 5 }), (cut, overlap) => {
      const top = `${words.slice(0, cut + overlap).join(' ')} …`;
      const rest = `… ${words.slice(cut).join(' ')}`;
      assert.deepEqual(combine(top, rest), { text: WHOLE, complete: true, from: 'both' });
      assert.equal(combine(rest, top).text, WHOLE);
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('joins the two sides of a can row by row, and drops the cut words', () => {
  const left = ROWS.map((row) => `${row.slice(0, 36)} …`).join('\n');
  const right = ROWS.map((row) => `… ${row.slice(17)}`).join('\n');
  assert.equal(combine(left, right).text, WHOLE);
});

test('takes the end from a photo that has a gap of its own', () => {
  const { text } = combine('Ingredients: Pork, sea salt, garlic …', '… sea salt, garlic … sage.');
  assert.equal(text, 'Ingredients: Pork, sea salt, garlic … sage.');
});

test('asks about the seam between photos that may not meet', () => {
  for (const rest of ['… thyme, sage.', '… salt, thyme, sage.']) {
    const { text } = combine('Ingredients: Pork, water, salt, …', rest);
    const { verdict, questions } = judgeLabel(text);
    assert.equal(text, 'Ingredients: Pork, water, salt, … thyme, sage.');
    assert.deepEqual([verdict, questions[0].read, questions[0].next], [null, 'salt', 'thyme']);
  }
});

test('a retake replaces a reading only if it is better', () => {
  const part = 'Ingredients: Sugar, glucose syrup, gelatine, titanium dioxide, …';
  assert.equal(combine(part, 'Ingredients: … gelatine, …').from, 'first');
  assert.equal(combine(part, part.replace('…', 'beeswax.')).from, 'second');
});

test('a retake that seems whole cannot drop a warning', () => {
  const { text } = combine('Ingredients: Flour, E171, salt, …', 'Ingredients: Flour, salt, yeast.');
  assert.equal(judgeLabel(text).verdict, 'avoid');
});
