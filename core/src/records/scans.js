import { z } from 'zod';
import { TEXT_LIMITS } from '../input/index.js';
import { idField, nameField, stampField } from './fields.js';
import { photoFields } from './photos.js';

export const findingSchema = z.strictObject({
  ingredient: nameField,
  category: z.enum(['hidden_sugar', 'additive']),
  risk: z.enum(['low', 'medium', 'high']),
  reason: z.string().max(400),
  code: z.string().max(12).optional(),
});

export const MAX_OUTLINES = 90;

const share = z.number().min(0).max(1);
const outlineSchema = z.strictObject({
  photoId: idField,
  points: z.array(z.strictObject({ x: share, y: share })).max(8),
});

/** A list and what was made of it. One phone's verdict must never end up beside another's text. */
export const scanReadingFields = {
  text: z.string().max(TEXT_LIMITS.labelText),
  // False when some of the list went unread and the text does not mark where.
  complete: z.boolean(),
  // The rows that were read on each photo, kept while she may be asked about them.
  outlines: z.array(outlineSchema).max(MAX_OUTLINES).optional(),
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
