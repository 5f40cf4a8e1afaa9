import { z } from 'zod';
import { dateField, idField, nameField, stampField } from './fields.js';

export const MAX_IMPORTED_COLLECTIONS = 60;

const span = z.strictObject({
  collection: idField,
  count: z.int().min(1).max(1_000_000),
  from: dateField,
  to: dateField,
});

/** One import. The records that it added carry its id as their `importId`. */
export const importFields = {
  createdAt: stampField,
  sources: z.array(nameField).max(10),
  added: z.array(span).max(MAX_IMPORTED_COLLECTIONS),
  // It stays after an undo, to tell the deletions that the undo made from her own.
  undone: z.boolean().optional(),
};
