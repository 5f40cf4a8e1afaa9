import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spell } from './spell.js';

const guess = (character, likelihood = 1) => ({ character, likelihood });
const STEPS = {
  _: [guess('')],
  '·': [guess('', 0.8), guess('.', 0.1), guess(',', 0.1)],
  s: [guess('s', 0.8), guess('8', 0.2)],
};
const textOf = (steps) => spell([...steps].map((step) => STEPS[step] ?? [guess(step)])).text;

test('takes a faint point between digits, and nowhere else', () => {
  assert.equal(textOf('F_a_t·3·66_g·'), 'Fat3.6g');
});

test('takes a faint digit inside an amount, and not inside a word', () => {
  assert.equal(textOf('servings 2sg'), 'servings 28g');
});

test('parts two numbers that ran together, but never one that is widely set', () => {
  assert.equal(textOf('2_7_0____2_8_0'), '270 280');
  assert.equal(textOf('2_8____2_k_c_a_l'), '282kcal');
});
