import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aMeal, aMealItem } from '../testing/index.js';
import { checkRecord, mergeCopies, withEdit } from './index.js';

/** Items from words such as 'rice:100 tofu:50'. */
const itemsOf = (words) =>
  words
    .split(' ')
    .map((word) => word.split(':'))
    .map(([name, grams = 100]) => aMealItem(name, Number(grams), 100, 1, 1, 1));

const meal = aMeal('2027-01-12T12:00:00Z', 300, { items: itemsOf('rice tofu tea') });
const edited = (held, words, now, opened) =>
  withEdit('meals', held, { items: itemsOf(words) }, { now, nonce: `phone${now}00`, opened });

for (const [what, earlier, later, expected] of [
  ['corrections to two items', 'rice:90 tofu tea', 'rice tofu:50 tea', 'rice:90 tofu:50 tea'],
  ['the later correction of one', 'rice:90 tofu tea', 'rice:80 tofu tea', 'rice:80 tofu tea'],
  ['a removal and a correction', 'tofu tea', 'rice tofu:50 tea', 'tofu:50 tea'],
  ['a swap and a correction', 'rice egg ham tea', 'rice tofu tea:50', 'rice egg ham tea:50'],
  ['two additions', 'soup rice tofu tea', 'rice tofu tea pear', 'soup rice tofu tea pear'],
  ['one of the same addition', 'rice tofu tea pear', 'rice tofu tea pear', 'rice tofu tea pear'],
  ['the later list, if each removed the other’s', 'rice', 'tofu tea', 'tofu tea'],
])
  it(`keeps ${what}`, () => {
    const copies = [edited(meal, earlier, 1), edited(meal, later, 2)];
    assert.deepEqual(copies[0].items, itemsOf(earlier));
    assert.deepEqual(mergeCopies(...copies).items, itemsOf(expected));
  });

it('keeps a correction that arrived while the editor was open, however often she saves', () => {
  const once = edited(edited(meal, 'tofu:50 tea', 1), 'rice tofu tea pear', 2, meal);
  assert.deepEqual(once.items, itemsOf('tofu:50 tea pear'));
  assert.deepEqual(edited(once, 'rice tofu tea pear', 3, meal).items, once.items);
});

it('lets her go on editing a meal that two phones emptied between them', () => {
  const emptied = mergeCopies(edited(meal, 'rice', 1), edited(meal, 'tofu tea', 2));
  assert.deepEqual(edited(emptied, 'tea pear', 3).items, itemsOf('tea pear'));
});

it('holds an item past the limit until there is room', () => {
  const many = Array(39).fill('rice').join(' ');
  const full = mergeCopies(edited(meal, `${many} egg`, 1), edited(meal, `${many} ham`, 2));
  assert.ifError(checkRecord('meals', full).error);
  const names = edited(full, full.items.at(-1).name, 3).items.map(({ name }) => name);
  assert.deepEqual(names.sort(), ['egg', 'ham']);
});

it('refuses no items, too many, and entries that do not match them', () => {
  for (const record of [
    withEdit('meals', meal, { items: [] }, { now: 1, nonce: 'testtest' }),
    edited(meal, Array(41).fill('rice').join(' '), 1),
    { ...edited(meal, 'rice tofu', 1), items: itemsOf('rice') },
  ])
    assert.equal(checkRecord('meals', record).success, false);
});
