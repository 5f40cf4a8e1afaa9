import isEqual from 'fast-deep-equal';
import { dateOfStamp } from '../dates/index.js';
import { definitionOf } from './collections.js';
import { editedItems } from './itemEdits.js';
import { contentOf } from './merge.js';
import { photoName, photosOf } from './photos.js';
import { latestRevision, nextRevision, revisionOf, timeOfRevision } from './revisions.js';

/** A value as storage will hold it, which is without whatever is undefined. */
export const asStored = (value) => JSON.parse(JSON.stringify(value));

/** Those of `fields` that differ from `opened`, the copy that her editor started from. */
export function changedFields(opened, fields) {
  const stored = asStored(fields);
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => !isEqual(stored[name], opened[name])),
  );
}

/** `fields` with the date that follows from them, if they hold the one that dates a record. */
export function withDate(collection, fields) {
  const stamp = fields[definitionOf(collection).datedBy];
  if (typeof stamp !== 'string') return fields;
  // In V8 a spread that adds a key gives each record a hidden class, which is larger than it is.
  return Object.assign({}, fields, { date: dateOfStamp(stamp) });
}

/** The same, widened to the fields that make sense only beside those that she changed. */
export function editOf(collection, opened, fields) {
  const { id: _, photoKey, ...changed } = changedFields(opened, contentOf(fields));
  const { linked = [] } = definitionOf(collection);
  const companions = linked
    .filter((group) => group.some((name) => name in changed))
    .flatMap((group) => group.map((name) => [name, opened[name]]));
  return {
    ...Object.fromEntries(companions),
    // A key is never an edit by itself, and a new photo must not take over the old one's.
    ...('photoId' in changed && { photoKey }),
    ...changed,
  };
}

/**
 * `held` with `edit` in it, each of those fields at a new revision. Undefined removes a field.
 * Of a meal's items, only those change that differ from the copy that she `opened`.
 */
export function withEdit(collection, held, edit, { now, nonce, opened = held }) {
  const fields = withDate(collection, edit);
  const names = Object.keys(fields);
  const revision = nextRevision({ previous: latestRevision(held, names), now, nonce });
  const edits = { ...held.edits, ...Object.fromEntries(names.map((name) => [name, revision])) };
  const items = edit.items && editedItems(held, opened, asStored(edit.items), revision);
  return { ...held, ...fields, ...items, edits };
}

/** The marker that deletes `record`. It keeps the revisions, to tell which edits she had seen. */
export function deletionOf(record) {
  const photoIds = photosOf(record).map(photoName);
  return {
    id: record.id,
    date: record.date,
    rev: record.rev,
    ...(record.edits && { edits: record.edits }),
    deleted: true,
    // The server may have these photos without ever having had the record.
    ...(photoIds.length > 0 && { photoIds }),
  };
}

/** Whether `record` has an edit that had not reached the phone on which `marker` deleted it. */
export function hasEditAfter(record, marker) {
  const isUnseen = ([field, revision]) => revision > revisionOf(marker, field);
  // An edit made in format 1 raised `rev` itself.
  const hasLaterRev = timeOfRevision(record.rev) > timeOfRevision(marker.rev);
  return !record.deleted && (hasLaterRev || Object.entries(record.edits ?? {}).some(isUnseen));
}
