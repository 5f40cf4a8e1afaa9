import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { aMeal, aMealItem, aSampleOf } from '../testing/index.js';
import {
  asStored,
  checkRecord,
  datesFiledUnder,
  deletionOf,
  editOf,
  hasEditAfter,
  MAX_MEAL_ITEMS,
  mergeCopies,
  nextRevision,
  revisionField,
  withEdit,
  withPhotoKeys,
} from './index.js';

const meal = aMeal('2027-01-12T12:00:00Z', 400, { note: 'Lunch', photoId: 'first' });

const edited = (record, fields, now, collection = 'meals') =>
  asStored(
    withEdit(collection, record, editOf(collection, record, fields), { now, nonce: 'testtest' }),
  );
const uploaded = (record) => withPhotoKeys(record, ({ photoId }) => photoId);

it('puts an edit after the one before, even if that came from a fast clock', () => {
  const previous = nextRevision({ now: Date.UTC(2099), nonce: 'zzzzzzzz' });
  const next = nextRevision({ previous, now: Date.UTC(2027), nonce: '0123456789abcdef' });
  assert.ok(revisionField.parse(next) > previous);
});

it('keeps edits to different fields, and the later edit or removal of one field', () => {
  const earlier = edited(meal, { ...meal, type: 'dinner', note: 'Late' }, 1000);
  const later = edited(meal, { ...meal, eatenAt: '2027-01-11T12:00:00Z', note: undefined }, 2000);
  const merged = mergeCopies(later, earlier);
  assert.deepEqual([merged.type, 'note' in merged], ['dinner', false]);
  assert.deepEqual(datesFiledUnder(merged), ['2027-01-11', '2027-01-12']);
});

it('never gives one phone’s verdict to another phone’s text', () => {
  const scan = aSampleOf('scans', { text: 'Milk', verdict: 'friendly' });
  const earlier = edited(scan, { text: 'Sugar, milk', verdict: 'avoid' }, 2e12, 'scans');
  const later = edited(scan, { text: 'Whole milk', verdict: 'friendly' }, 3e12, 'scans');
  const { text, verdict } = mergeCopies(earlier, later);
  assert.deepEqual([text, verdict], ['Whole milk', 'friendly']);
});

it('adds a late upload’s key, unless she has replaced that photo', () => {
  assert.equal(mergeCopies(edited(meal, { note: 'Half' }, 1000), uploaded(meal)).photoKey, 'first');
  const replaced = edited(meal, { photoId: 'second' }, 1000);
  assert.deepEqual(mergeCopies(uploaded(meal), replaced), replaced);
});

it('holds a deletion as final, and tells whether it had seen an edit', () => {
  const noted = edited(meal, { note: 'Half' }, 1000);
  assert.deepEqual(mergeCopies(deletionOf(meal), noted), deletionOf(meal));
  assert.equal(hasEditAfter(noted, deletionOf(meal)), true);
  assert.equal(hasEditAfter(noted, deletionOf(noted)), false);
});

it('tells an unseen edit from a later one of another field that was seen', () => {
  const seen = edited(meal, { type: 'snack' }, Date.UTC(2099));
  assert.equal(hasEditAfter(edited(seen, { note: 'Half' }, 1000), deletionOf(seen)), true);
  assert.equal(hasEditAfter(meal, deletionOf(seen)), false);
});

it('keeps an edit beside a later one that was made in format 1', () => {
  const items = [{ ...meal.items[0], grams: 90 }];
  const noted = { ...meal, note: 'Half', rev: nextRevision({ now: 3e12, nonce: 'released' }) };
  const merged = mergeCopies(noted, edited(meal, { type: 'snack', items }, 2e12));
  assert.deepEqual([merged.type, merged.items, merged.note], ['snack', items, 'Half']);
  assert.equal(hasEditAfter(noted, deletionOf(meal)), true);
});

it('ends at the same sound copy in any order, with any repeats', () => {
  const item = fc
    .tuple(fc.constantFrom('Rice', 'Tofu', 'Tea'), fc.constantFrom(50, 100))
    .map(([name, grams]) => aMealItem(name, grams, 100, 1, 1, 1));
  const itemsUpTo = (maxLength) => fc.array(item, { minLength: 1, maxLength, size: 'max' });
  const fields = fc.record(
    {
      eatenAt: fc.constantFrom('2027-01-01T09:00:00Z', '2027-02-01T09:00:00+08:00'),
      note: fc.constantFrom('One', 'Two', undefined),
      photoId: fc.constantFrom('second', undefined),
      items: fc.oneof(itemsUpTo(3), itemsUpTo(MAX_MEAL_ITEMS)),
    },
    { requiredKeys: [] },
  );
  const step = fc.tuple(fc.nat(), fc.nat(12), fields);
  const deliveries = fc.array(step, { minLength: 1 }).chain((steps) => {
    const copies = [meal];
    steps.forEach(([pick, roll, given], at) => {
      const live = copies.filter(({ deleted }) => !deleted);
      const from = live[pick % live.length];
      const now = 1000 * (at + 1);
      const asFormatOne = () => ({
        ...meal,
        note: 'Whole',
        rev: nextRevision({ now, nonce: 'released' }),
      });
      copies.push([deletionOf, uploaded, asFormatOne][roll]?.(from) ?? edited(from, given, now));
    });
    const twice = [...copies, ...copies];
    return fc.tuple(fc.constant(copies), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });
  fc.assert(
    fc.property(deliveries, ([inOrder, shuffled]) => {
      assert.deepEqual(shuffled.reduce(mergeCopies), inOrder.reduce(mergeCopies));
      assert.ifError(checkRecord('meals', inOrder.reduce(mergeCopies)).error);
    }),
    { seed: 2, numRuns: 500 },
  );
});
