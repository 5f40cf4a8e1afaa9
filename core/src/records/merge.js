import isEqual from 'fast-deep-equal';
import { laterOf, revisionOf } from './revisions.js';

export const MAX_FORMER_DATES = 100;

export const isSameCopy = isEqual;

export const datesFiledUnder = (record) => [record.date, ...(record.formerDates ?? [])];

/** What she logged: a record less all that only sync needs. */
export function contentOf(record) {
  const { rev: _rev, edits: _edits, formerDates: _dates, parts: _parts, ...content } = record;
  return content;
}

// Values of one revision differ only by a photo's key, which an upload adds without making an edit.
function fullerOf(a, b) {
  const [textA = '', textB = ''] = [a, b].map((value) => JSON.stringify(value));
  return (textA.length - textB.length || Number(textA > textB)) > 0 ? a : b;
}

function mergeFields(a, b) {
  const merged = { rev: laterOf(a.rev, b.rev) };
  for (const field of Object.keys(contentOf({ ...a, ...b, ...a.edits, ...b.edits }))) {
    const [revA, revB] = [revisionOf(a, field), revisionOf(b, field)];
    const value = revA === revB ? fullerOf(a[field], b[field]) : (revA > revB ? a : b)[field];
    if (value !== undefined) merged[field] = value;
    if (laterOf(revA, revB) > merged.rev) (merged.edits ??= {})[field] = laterOf(revA, revB);
  }
  return merged;
}

function winningMarker(a, b) {
  if (!a.deleted || !b.deleted) return a.deleted ? a : b;
  if (a.rev !== b.rev) return a.rev > b.rev ? a : b;
  return { ...fullerOf(contentOf(a), contentOf(b)), rev: a.rev };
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
