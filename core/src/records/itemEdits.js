/**
 * A meal's items sync one by one. Once they have been edited, `itemEdits.entries` has an entry for
 * every item that the meal has had, in order: its `key`, the `rev` of its last edit and whether it
 * was `removed`. An entry that is not among `items` holds its own `item`. `base` is the revision of
 * the list that the keys were first given to.
 */
import isEqual from 'fast-deep-equal';
import murmurHash from 'imurmurhash';
import { z } from 'zod';
import { idField } from './fields.js';
import { MAX_MEAL_ITEMS, mealItemSchema } from './meals.js';
import { revisionField } from './revisions.js';

const MAX_ENTRIES = 999;

const entrySchema = z.strictObject({
  key: idField,
  rev: revisionField.optional(),
  removed: z.literal(true).optional(),
  item: mealItemSchema.optional(),
});

export const itemEditsField = z.strictObject({
  base: revisionField,
  entries: z.array(entrySchema).max(MAX_ENTRIES),
});

export const itemEditsFit = ({ items, itemEdits }) =>
  itemEdits.entries.filter(({ item }) => !item).length === items.length;

const padded = (number) => String(number).padStart(String(MAX_ENTRIES).length, '0');
const baseOf = (record) => record.itemEdits?.base ?? record.rev;

/** A record's entries, each with its item. */
function entriesOf({ items, itemEdits }) {
  const entries = itemEdits?.entries ?? items.map((_, at) => ({ key: padded(at + 1) }));
  const shown = [...items];
  return entries.map((entry) => ({ ...entry, item: entry.item ?? shown.shift() }));
}

/** Two phones can add up to too many items, or to none. Then only the later removal stands. */
function shownOf(entries) {
  const kept = entries.filter(({ removed }) => !removed);
  const [later, earlier = later] = [...new Set(entries.map(({ rev }) => rev))].sort().reverse();
  const shown = kept.length > 0 ? kept : entries.filter(({ rev }) => rev === earlier);
  return shown.slice(0, MAX_MEAL_ITEMS);
}

/** The `{ items, itemEdits }` that keep, for each key, the latest of `candidates`. */
function fieldsFrom(base, candidates) {
  const byKey = new Map();
  for (const entry of candidates)
    if ((entry.rev ?? '') >= (byKey.get(entry.key)?.rev ?? '')) byKey.set(entry.key, entry);
  const latest = [...byKey.keys()].sort().map((key) => byKey.get(key));
  const shown = shownOf(latest);
  const withoutItem = ({ item: _, ...entry }) => entry;
  const entries = latest.map((entry) => (shown.includes(entry) ? withoutItem(entry) : entry));
  return { items: shown.map(({ item }) => item), itemEdits: { base, entries } };
}

/** The entries that turn the items of `opened` into `items`. One that keeps its name is the same. */
function changedEntries(opened, items, rev) {
  const entries = entriesOf(opened);
  const unmatched = new Set(shownOf(entries));
  function take(isMatch) {
    const match = [...unmatched].find((entry) => isMatch(entry.item));
    unmatched.delete(match);
    return match;
  }
  const equals = items.map((item) => take((other) => isEqual(other, item)));
  const matches = items.map((item, at) => equals[at] ?? take(({ name }) => name === item.name));

  let [place, count] = [padded(0), entries.length];
  const changed = items.flatMap((item, at) => {
    // A new key sorts after the item before it, and is the same if one edit is saved twice.
    const key = matches[at]?.key ?? `${place}-${padded(count++)}-${murmurHash(item.name).result()}`;
    [place] = key.split('-');
    return equals[at] && !equals[at].removed ? [] : { key, rev, item };
  });
  return [...changed, ...[...unmatched].map((entry) => ({ ...entry, rev, removed: true }))];
}

/** The `{ items, itemEdits }` of `held`, once she has changed the items of `opened` to `items`. */
export function editedItems(held, opened, items, rev) {
  // Left as they are, for the record's check to refuse.
  if (!(items.length > 0 && items.length <= MAX_MEAL_ITEMS)) return { items };
  const changed = changedEntries(baseOf(opened) === baseOf(held) ? opened : held, items, rev);
  return fieldsFrom(baseOf(held), [...entriesOf(held), ...changed]);
}

/** The `{ items, itemEdits }` of two copies together, or nothing if neither has edited items. */
export function mergedItems(a, b) {
  const edited = [a, b].filter(({ itemEdits }) => itemEdits);
  const base = edited.map(baseOf).sort().at(-1);
  return (
    base && fieldsFrom(base, edited.filter((copy) => baseOf(copy) === base).flatMap(entriesOf))
  );
}
