import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { HOUR, instantOf } from '../dates/index.js';
import { partsOf } from '../records/index.js';
import { aFast } from '../testing/index.js';
import { mergeFasts, openFastOf, unendedFastsOf, weekSummary } from './index.js';

const FIRST_EVENING = instantOf('2027-01-10T20:00:00Z');
const stampAt = (hours) => new Date(FIRST_EVENING + hours * HOUR).toISOString();
const hoursAt = (stamp) => stamp && (instantOf(stamp) - FIRST_EVENING) / HOUR;

/** Fasts from text such as "0-16 24-", in hours from the first evening. */
const fastsOf = (text) =>
  text
    .split(' ')
    .map((span) => span.split('-'))
    .map(([from, to]) => aFast(stampAt(from), to ? stampAt(to) : null));
const textOf = (fasts) =>
  fasts.map(({ start, end }) => `${hoursAt(start)}-${hoursAt(end) ?? ''}`).join(' ');

for (const [what, stored, shown] of [
  ['the same night timed twice is one fast', '0-16 0.25-16.5', '0-16.5'],
  ['two that are running are one, from the earlier start', '0- 1-', '0-'],
  ['an ended one outranks an open one begun after it', '0-16 1-', '0-16'],
  ['an ended one outranks an open one begun just before it', '0- 1-16', '1-16'],
  ['one that was never ended hides none that came later', '0- 24-40 48-', '0- 24-40 48-'],
  ['one ended days late swallows none that she kept', '0-70 1-16 24-40', '1-16 24-40'],
  ['a slip of the finger on another phone shortens nothing', '0-16 5-5.25', '0-16'],
  ['one that starts as another ends is its own', '0-13 13-20', '0-13 13-20'],
]) {
  it(what, () => assert.equal(textOf(mergeFasts(fastsOf(stored))), shown));
}

it('runs only the latest fast, and asks about one left open before it', () => {
  const [left, ended, running] = fastsOf('0- 24-40 48-');
  assert.equal(openFastOf([left, ended]), null);
  assert.equal(openFastOf([running, left, ended]), running);
  assert.deepEqual(unendedFastsOf([running, left, ended]), [left]);
});

it('counts a night once', () => {
  const { count, averageHours } = weekSummary(fastsOf('0-16 0-16'), '2027-01-12');
  assert.deepEqual([count, averageHours], [1, 16]);
});

it('works out the state from the times, which two phones may each have edited', () => {
  const [fast] = fastsOf('0-16');
  assert.equal(mergeFasts([{ ...fast, start: stampAt(3) }])[0].state, 'broken_early');
  assert.equal(textOf(mergeFasts([{ ...fast, start: stampAt(17) }])), '17-17');
});

it('shows every stored fast once, no two ended ones overlapping, in whatever order they came', () => {
  const span = fc
    .tuple(fc.nat(100), fc.option(fc.integer({ min: 1, max: 40 })))
    .map(([from, hours]) => `${from}-${hours ? from + hours : ''}`);
  fc.assert(
    fc.property(fc.array(span, { minLength: 1 }), (spans) => {
      const stored = fastsOf(spans.join(' '));
      const shown = mergeFasts(stored);
      const ended = shown.filter(({ end }) => end);
      const ids = (fasts) => fasts.map(({ id }) => id).sort();
      assert.deepEqual(ids(shown.flatMap(partsOf)), ids(stored));
      assert(ended.slice(1).every(({ start }, at) => start >= ended[at].end));
      assert.deepEqual(mergeFasts([...stored].reverse()), shown);
      assert.deepEqual(mergeFasts([...shown, ...stored]), shown);
    }),
    { seed: 168, numRuns: 300 },
  );
});
