/**
 * A record's `rev` is the revision of every field as it was first saved. `edits` holds the later
 * revision of each field that she has changed or removed since.
 */
import { z } from 'zod';

const TIME_DIGITS = 10;

/** A time in base 36 and a random tail, so that comparing two as text finds the later edit. */
export const revisionField = z.string().regex(/^[0-9a-z]{10}-[0-9a-z]{8}$/);

export const timeOfRevision = (revision) => parseInt(revision.slice(0, TIME_DIGITS), 36);

/** Always later than `previous`, so a phone with a fast clock cannot freeze a field. */
export function nextRevision({ previous, now, nonce }) {
  const earliest = previous ? timeOfRevision(previous) + 1 : 0;
  return `${Math.max(now, earliest).toString(36).padStart(TIME_DIGITS, '0')}-${nonce.slice(0, 8)}`;
}

export const revisionOf = (record, field) => record.edits?.[field] ?? record.rev;

export const laterOf = (a, b) => (a > b ? a : b);

/** The latest revision among `fields`, or in the whole record. */
export const latestRevision = (record, fields = Object.keys(record.edits ?? {})) =>
  fields.map((field) => revisionOf(record, field)).reduce(laterOf, record.rev);
