import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linesOf } from '../testing/layouts.js';
import { LATER_LOOKS, lookAgain } from './looks.js';
import { withTerms } from './terms.js';

test('keeps what a later look could not read, and marks it as stale', async () => {
  const outOfTime = { picture: { info: { width: 600, height: 200 } }, deadline: 0, maxLines: 9 };
  const lines = linesOf('\n  Fat       8 g\n  Protein   11 g').map(withTerms);
  const after = await lookAgain(outOfTime, lines, LATER_LOOKS[0]);
  assert.deepEqual(after.map(({ text }) => text).sort(), ['11 g', '8 g', 'Fat', 'Protein']);
  assert.ok(after.every(({ isStale }) => isStale));
});
