import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bytesOf, takeWithin } from './index.js';

const SEEDED = { seed: 1410, numRuns: 200 };
const texts = fc.string({ unit: 'binary' });

test('a size is never below the real one in UTF-8', () => {
  fc.assert(
    fc.property(texts, (text) => bytesOf(text) >= Buffer.byteLength(JSON.stringify(text))),
    SEEDED,
  );
  assert.equal(bytesOf('豆腐'), 8);
});

test('a batch is the longest start that fits both limits', () => {
  const limits = fc.record({ records: fc.nat(8), bytes: fc.nat(200) });
  fc.assert(
    fc.property(fc.array(texts), limits, (items, { records, bytes }) => {
      const fits = (some) =>
        some.length <= records && some.reduce((sum, item) => sum + bytesOf(item), 0) <= bytes;
      const taken = takeWithin(items, { records, bytes });
      assert.deepEqual(taken, items.slice(0, taken.length));
      assert(fits(taken));
      assert(taken.length === items.length || !fits(items.slice(0, taken.length + 1)));
    }),
    SEEDED,
  );
});
