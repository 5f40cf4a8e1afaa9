import isEqual from 'fast-deep-equal';
import { mergedItems } from './itemEdits.js';
import { laterOf, latestRevision } from './revisions.js';

export const MAX_FORMER_DATES = 100;

export const isSameCopy = isEqual;

export const datesFiledUnder = (record) => [record.date, ...(record.formerDates ?? [])];

const SYNC_FIELDS = ['rev', 'edits', 'itemEdits', 'formerDates', 'parts'];

/** What she logged: a record less all that only sync needs. */
export const contentOf = (record) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => !SYNC_FIELDS.includes(name)));

// Values of one revision differ only by a photo's key, which an upload adds without making an edit.
function fullerOf(a, b) {
  const [textA = '', textB = ''] = [a, b].map((value) => JSON.stringify(value));
  return (textA.length - textB.length || Number(textA > textB)) > 0 ? a : b;
}

function mergeFields(a, b) {
  const merged = { rev: laterOf(a.rev, b.rev) };
  for (const field of Object.keys(contentOf({ ...a, ...b, ...a.edits, ...b.edits }))) {
    const edits = [a, b].map((copy) => copy.edits?.[field] ?? '');
    const lastEdit = laterOf(...edits);
    // An edit outranks any `rev`, which format 1 raised for a change to any field of the record.
    const [revA, revB] = lastEdit ? edits : [a.rev, b.rev];
    const value = revA === revB ? fullerOf(a[field], b[field]) : (revA > revB ? a : b)[field];
    if (value !== undefined) merged[field] = value;
    if (lastEdit) (merged.edits ??= {})[field] = lastEdit;
  }
  return { ...merged, ...mergedItems(a, b) };
}

/** Puts the marker that had seen more first, and settles a tie the same way on every phone. */
function rankOf(marker) {
  const { rev, date, edits = {}, photoIds } = marker;
  return [latestRevision(marker), rev, date, Object.entries(edits).sort(), photoIds].join();
}

function winningMarker(a, b) {
  if (!a.deleted || !b.deleted) return a.deleted ? a : b;
  return rankOf(a) > rankOf(b) ? a : b;
}

/**
 * Settles two copies of one record: a deletion is final, and otherwise each field takes its later
 * edit. It needs no schema, so it also serves fields and collections that this version does not
 * know. Order and repetition make no difference, which is what lets phones sync in any order.
 */
export function mergeCopies(a, b) {
  if (isSameCopy(a, b)) return a;
  const { formerDates: _, ...merged } = (a.deleted || b.deleted ? winningMarker : mergeFields)(
    a,
    b,
  );
  const dates = new Set([...datesFiledUnder(a), ...datesFiledUnder(b)]);
  dates.delete(merged.date);
  return dates.size === 0
    ? merged
    : { ...merged, formerDates: [...dates].sort().slice(-MAX_FORMER_DATES) };
}
