import assert from 'node:assert/strict';
import { it } from 'node:test';
import { RANGES } from '../input/index.js';
import { adulthoodOn, isBelowHealthyWeight, lowestHealthyKg } from './index.js';

it('asks her to confirm only in the year she turns 18', () => {
  const answers = [2008, 2009, 2010].map((birthYear) => adulthoodOn('2027-06-01', birthYear));
  assert.deepEqual(answers, ['adult', 'unsure', 'minor']);
});

it('counts a BMI of exactly 18.5 as healthy', () => {
  assert.equal(isBelowHealthyWeight(47.36, 160), false);
  assert.equal(isBelowHealthyWeight(47.35, 160), true);
});

it('offers the lowest healthy tenth of a kilogram at every height', () => {
  for (let heightCm = RANGES.heightCm.min; heightCm <= RANGES.heightCm.max; heightCm += 0.5) {
    const kg = lowestHealthyKg(heightCm);
    assert.equal(isBelowHealthyWeight(kg, heightCm), false);
    assert.equal(isBelowHealthyWeight(kg - 0.1, heightCm), true);
  }
});
