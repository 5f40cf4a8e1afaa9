import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates/index.js';
import { aPeriod } from '../testing/index.js';
import { periodSpans } from './index.js';

const march = (day) => day && addDays('2027-02-28', day);
const spansOf = (pairs) =>
  periodSpans(pairs.map((pair) => aPeriod(...pair.map(march)))).map(({ startDate, endDate }) => [
    startDate,
    endDate,
  ]);

for (const [what, pairs, expected] of [
  [
    'merges periods that share a day',
    [
      [1, 5],
      [5, 7],
    ],
    [1, 7],
  ],
  [
    'keeps the end of a period that holds another',
    [
      [1, 8],
      [2, 3],
    ],
    [1, 8],
  ],
  [
    'ends a period logged twice once either copy has ended',
    [
      [1, 4],
      [1, null],
    ],
    [1, 4],
  ],
  [
    'ends a period that two phones began on different days',
    [
      [1, 4],
      [3, null],
    ],
    [1, 4],
  ],
]) {
  it(what, () => assert.deepEqual(spansOf(pairs), [expected.map(march)]));
}

it('gives separate spans that hold every start, whatever the order of the records', () => {
  const pair = fc
    .tuple(fc.integer({ min: 1, max: 60 }), fc.option(fc.integer({ min: 1, max: 14 })))
    .map(([start, days]) => [start, days && start + days - 1]);
  fc.assert(
    fc.property(fc.array(pair), (pairs) => {
      const spans = spansOf(pairs);
      assert.deepEqual(spansOf([...pairs].reverse()), spans);
      assert.ok(spans.slice(1).every(([start], place) => start > spans[place][1]));
      assert.ok(
        pairs.every(([day]) => spans.some(([from, to]) => from <= march(day) && march(day) <= to)),
      );
    }),
    { seed: 28 },
  );
});
