import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, instantOf, MINUTE } from '../dates/index.js';
import { checkRecord, MAX_MEAL_ITEMS } from '../records/index.js';
import { aMeal } from '../testing/index.js';
import {
  caughtUp,
  hasContent,
  mealOf,
  newDraft,
  shareOf,
  typeOf,
  withNoteAsText,
  withPhoto,
  withPhotoItems,
  withPicked,
  withReplaced,
  withRestored,
  withShare,
  withSpoonful,
} from './index.js';
import { anItem, namesIn } from './testing/items.js';

const blank = newDraft({ id: 'meal', now: Date.parse('2027-01-07T12:00Z') });
const [rice, salmon, tea] = [anItem('Rice', 155), anItem('Salmon', 120), anItem('Tea', 1)];
const holding = (...items) => withPicked(blank, { items }, {});

test('the type follows the time until she picks one', () => {
  const early = { ...blank, eatenAt: '2027-01-07T08:00:00+09:00' };
  assert.equal(typeOf(early), 'breakfast');
  assert.equal(typeOf({ ...early, type: 'snack' }), 'snack');
});

test('an empty meal that was left open is for when she comes back, and any other keeps its time', () => {
  const delayOf = (draft, wait) => {
    const opened = instantOf(draft.eatenAt);
    return instantOf(caughtUp(draft, opened + wait).eatenAt) - opened;
  };
  assert.equal(delayOf(blank, 9 * HOUR), 9 * HOUR);
  assert.equal(delayOf(blank, 5 * MINUTE), 0);
  const now = instantOf(blank.eatenAt);
  const emptied = withReplaced(caughtUp(holding(rice), now), 0, []);
  const forMonday = newDraft({ id: 'meal', now, date: '2027-01-04', type: 'lunch' });
  for (const draft of [holding(rice), emptied, forMonday])
    assert.equal(delayOf(draft, 9 * HOUR), 0);
});

test('a share is of the whole, never under a gram, and can be taken back until the next edit', () => {
  const third = withShare(withShare(holding(rice, tea), 1 / 2), 1 / 3);
  assert.deepEqual([shareOf(third), ...third.items.map(({ grams }) => grams)], [1 / 3, 51.7, 1]);
  assert.deepEqual(withShare(third, 1).items, [rice, tea]);
  assert.equal(shareOf(withReplaced(third, 1, [])), 1);
});

test('an item is swapped, removed and restored in its place', () => {
  const draft = holding(rice, salmon);
  assert.deepEqual(withPicked(draft, { items: [tea] }, { at: 0 }).items, [tea, salmon]);
  for (const [at, item] of draft.items.entries())
    assert.deepEqual(withRestored(withReplaced(draft, at, []), at, item).items, draft.items);
});

test('unread words stay until she has looked them up', () => {
  const typed = withPicked(blank, { items: [rice], unread: ['zorb', 'blax'] }, {});
  assert.deepEqual(withPicked(typed, { items: [tea] }, {}).unread, ['zorb', 'blax']);
  assert.deepEqual(withPicked(typed, { items: [tea] }, { phrase: 'zorb' }).unread, ['blax']);
});

test('a second spoonful joins the first', () => {
  const oil = anItem('Oil', 5, { foodId: 'oil' });
  const { items } = withSpoonful(withSpoonful(holding(rice), oil), oil);
  assert.deepEqual(
    items.map(({ grams }) => grams),
    [155, 10],
  );
});

test('a full meal refuses one more food by name', () => {
  const full = holding(...Array(MAX_MEAL_ITEMS).fill(rice));
  assert.throws(() => withPicked(full, { items: [tea] }, {}), { kind: 'tooManyItems' });
});

test('a photo changes no food until she adds what was seen in it, or replaces hers', () => {
  const first = withPhoto(holding(tea), { photoId: 'a', photoKey: 'key' });
  const draft = withPhoto(first, { photoId: 'b' });
  assert.deepEqual([namesIn(draft.items), draft.source], [['Tea'], 'text']);
  assert.deepEqual(namesIn(withPhotoItems(draft, [salmon]).items), ['Tea', 'Salmon']);

  const meal = mealOf(withPhotoItems(draft, [salmon], { replace: true }));
  assert.deepEqual(namesIn(meal.items), ['Salmon']);
  assert.deepEqual([meal.source, meal.photoId, meal.photoKey], ['photo', 'b', undefined]);
  assert.ifError(checkRecord('meals', aMeal(meal.eatenAt, 0, meal)).error);
});

test('a photo that was not read is kept, and her note starts the typing', () => {
  const noted = { ...blank, note: 'pho', source: 'photo' };
  const draft = withNoteAsText(withPhoto(noted, { photoId: 'a' }));
  assert.deepEqual(
    [draft.photoId, draft.note, draft.text, draft.source],
    ['a', 'pho', 'pho', 'text'],
  );
  assert.deepEqual([null, noted, draft].map(hasContent), [false, false, true]);
});
