import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { datesFiledUnder, isSameCopy, mergeCopies, nextRevision, revisionField } from './index.js';

const copyAt = (now, fields) => ({
  id: 'one',
  date: '2027-01-12',
  rev: nextRevision({ now, nonce: 'zzzzzzzz' }),
  ...fields,
});

it('puts an edit after the one before, even if that came from a fast clock', () => {
  const previous = copyAt(Date.UTC(2099)).rev;
  const next = nextRevision({ previous, now: Date.UTC(2027), nonce: '0123456789abcdef' });
  assert.ok(revisionField.parse(next) > previous);
});

it('lets the later edit win, but never over a deletion', () => {
  const [earlier, later, deleted] = [
    copyAt(2, { kg: 60 }),
    copyAt(3, { kg: 61 }),
    copyAt(1, { deleted: true }),
  ];
  assert.deepEqual(mergeCopies(later, earlier), later);
  assert.deepEqual(mergeCopies(deleted, later), deleted);
});

it('tells a copy that has learnt of a former date from one that has not', () => {
  const moved = copyAt(2);
  const merged = mergeCopies(copyAt(1, { date: '2027-01-03' }), moved);
  assert.deepEqual(datesFiledUnder(merged), ['2027-01-12', '2027-01-03']);
  assert.deepEqual([isSameCopy(moved, copyAt(2)), isSameCopy(moved, merged)], [true, false]);
});

it('ends at the same copy in any order, with any repeats', () => {
  const edit = fc.record({
    date: fc.constantFrom('2027-01-01', '2027-01-02', '2027-02-01'),
    deleted: fc.boolean(),
  });
  const deliveries = fc.array(edit, { minLength: 1 }).chain((edits) => {
    const copies = edits.map((fields, now) => copyAt(now, fields));
    const twice = [...copies, ...copies];
    return fc.tuple(fc.constant(copies), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });
  fc.assert(
    fc.property(deliveries, ([inOrder, shuffled]) => {
      assert.deepEqual(shuffled.reduce(mergeCopies), inOrder.reduce(mergeCopies));
    }),
    { seed: 2 },
  );
});
