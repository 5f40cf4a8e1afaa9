// Each line of a corpus file is the lowest and the highest acceptable kcal, then a meal as typed.
// The meals and their ranges are model-labelled. Tune and train on none: the docs quote them.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readMealOnline } from '../online/index.js';

const TARGETS = {
  city: { floor: 0.85, mostDouble: 0.02 },
  traps: { floor: 0.95, mostDouble: 0.02 },
  prose: { floor: 0.75, mostDouble: 0.05 },
};

function resultOf(line) {
  const [, low, high, text] = /^(\d+) (\d+) \| (.+)$/.exec(line);
  const { items, unread } = readMealOnline(text);
  const kcal = items.reduce((sum, item) => sum + item.kcal, 0);
  const middle = (Number(low) + Number(high)) / 2;
  const isRight = kcal >= low && kcal <= high;
  return {
    isRight,
    isSilentlyDouble: !isRight && unread.length === 0 && (kcal < middle / 2 || kcal > middle * 2),
  };
}

for (const [name, { floor, mostDouble }] of Object.entries(TARGETS)) {
  test(`at least ${floor * 100}% of the ${name} corpus is in range`, (context) => {
    const lines = readFileSync(new URL(`corpus/${name}.txt`, import.meta.url), 'utf8');
    const results = lines.trim().split('\n').map(resultOf);
    const [right, double] = ['isRight', 'isSilentlyDouble'].map(
      (key) => results.filter((result) => result[key]).length,
    );
    context.diagnostic(`${right} of ${results.length} in range, ${double} silently off by double`);
    assert.ok(right >= floor * results.length);
    assert.ok(double <= mostDouble * results.length);
  });
}
