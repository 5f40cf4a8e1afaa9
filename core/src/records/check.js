import { z } from 'zod';
import { dateOfStamp } from '../dates/index.js';
import { definitionOf } from './collections.js';
import { dateField, idField } from './fields.js';
import { itemEditsField, itemEditsFit } from './itemEdits.js';
import { MAX_FORMER_DATES } from './merge.js';
import { MAX_PHOTOS } from './photos.js';
import { revisionField } from './revisions.js';

const MAX_FIELDS = 64;

const envelopeFields = {
  id: idField,
  date: dateField,
  rev: revisionField,
  // Where the record has been filed before, so that every phone can find its older copy.
  formerDates: z.array(dateField).max(MAX_FORMER_DATES).optional(),
};

export const deletionMarker = z.strictObject({
  ...envelopeFields,
  deleted: z.literal(true),
  edits: z
    .record(idField, revisionField)
    .refine((edits) => Object.keys(edits).length <= MAX_FIELDS)
    .meta({ maxProperties: MAX_FIELDS })
    .optional(),
  photoIds: z.array(idField).max(MAX_PHOTOS).optional(),
});

const schemas = new Map();

export function recordSchema(collection) {
  if (!schemas.has(collection)) {
    const fields = { importId: idField.optional(), ...definitionOf(collection).fields };
    const edits = z.partialRecord(z.enum(['date', ...Object.keys(fields)]), revisionField);
    const itemEdits = fields.items && { itemEdits: itemEditsField.optional() };
    schemas.set(
      collection,
      z.strictObject({ ...envelopeFields, edits: edits.optional(), ...itemEdits, ...fields }),
    );
  }
  return schemas.get(collection);
}

function issuesAcrossFields(collection, record) {
  const { fields, datedBy, holds } = definitionOf(collection);
  if (record.deleted) return [];
  if (datedBy && record.date !== dateOfStamp(record[datedBy]))
    return [{ code: 'custom', path: ['date'], message: 'filed under another date' }];
  if (fields.items && record.itemEdits && !itemEditsFit(record))
    return [{ code: 'custom', path: ['itemEdits'], message: 'does not match the items' }];
  // Sound edits from two phones can add up to a record that breaks this, and both must be kept.
  if (holds && !record.edits && !holds(record))
    return [{ code: 'custom', path: [], message: 'ends before it starts' }];
  return [];
}

/**
 * Checks a record, or a deletion marker, and gives zod's `{ success, data, error }`.
 * With `keepUnknown`, fields that a newer version added pass as they are.
 */
export function checkRecord(collection, record, { keepUnknown = false } = {}) {
  const schema = record?.deleted ? deletionMarker : recordSchema(collection);
  const { data = record, error } = schema.safeParse(record);
  const ofFields = error?.issues.filter(({ code }) => !keepUnknown || code !== 'unrecognized_keys');
  const issues = ofFields?.length > 0 ? ofFields : issuesAcrossFields(collection, data);
  return issues.length > 0
    ? { success: false, error: new z.ZodError(issues) }
    : { success: true, data };
}
