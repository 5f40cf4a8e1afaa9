import { z } from 'zod';
import { TEXT_LIMITS } from '../input/index.js';
import { idField, nameField, stampField } from './fields.js';
import { MAX_PHOTOS, photoFields } from './photos.js';

export const findingSchema = z.strictObject({
  ingredient: nameField,
  category: z.enum(['hidden_sugar', 'additive']),
  risk: z.enum(['low', 'medium', 'high']),
  reason: z.string().max(400),
  code: z.string().max(12).optional(),
});

export const MAX_OUTLINED_ROWS = 40;

const outlinesSchema = z.strictObject({
  photoId: idField,
  rows: z.string().max(80 * MAX_OUTLINED_ROWS),
});

/** A list and what was made of it. One phone's verdict must never end up beside another's text. */
export const scanReadingFields = {
  text: z.string().max(TEXT_LIMITS.labelText),
  // False when some of the list went unread and the text does not mark where.
  complete: z.boolean(),
  // The rows that were read on each photo, kept while she may be asked about them.
  outlines: z.array(outlinesSchema).max(MAX_PHOTOS).optional(),
  judgeVersion: z.int().optional(),
  reading: z.enum(['complete', 'unsure', 'partial', 'foreign', 'none']).optional(),
  verdict: z.enum(['friendly', 'caution', 'avoid']).nullable(),
  findings: z.array(findingSchema).max(500),
  summary: z.string().max(600),
};

export const scanFields = {
  createdAt: stampField,
  name: nameField.optional(),
  ...scanReadingFields,
  ...photoFields,
};
