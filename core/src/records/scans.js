import { z } from 'zod';
import { TEXT_LIMITS } from '../input/index.js';
import { nameField, photoFields, stampField } from './fields.js';

export const findingSchema = z.strictObject({
  ingredient: nameField,
  category: z.enum(['hidden_sugar', 'additive']),
  risk: z.enum(['low', 'medium', 'high']),
  reason: z.string().max(400),
  code: z.string().max(12).optional(),
});

export const scanFields = {
  createdAt: stampField,
  name: nameField.optional(),
  text: z.string().max(TEXT_LIMITS.labelText),
  // False when only part of the list was read.
  complete: z.boolean(),
  verdict: z.enum(['friendly', 'caution', 'avoid']).nullable(),
  findings: z.array(findingSchema).max(500),
  summary: z.string().max(600),
  ...photoFields,
};
