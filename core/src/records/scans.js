import { z } from 'zod';
import { TEXT_LIMITS } from '../input/index.js';
import { nameField, stampField } from './fields.js';
import { photoFields } from './photos.js';

export const findingSchema = z.strictObject({
  ingredient: nameField,
  category: z.enum(['hidden_sugar', 'additive']),
  risk: z.enum(['low', 'medium', 'high']),
  reason: z.string().max(400),
  code: z.string().max(12).optional(),
});

/** A list and what was made of it. One phone's verdict must never end up beside another's text. */
export const scanReadingFields = {
  text: z.string().max(TEXT_LIMITS.labelText),
  // False when only part of the list was read.
  complete: z.boolean(),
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
