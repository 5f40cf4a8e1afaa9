import { z } from 'zod';
import { COLLECTIONS } from '../records/index.js';

const DATE = '2027-01-07';
const TEXTS = [DATE, `${DATE}T08:00:00+01:00`, '08:00', '5000112637922', 'a'];

function sampleOf(schema, entries) {
  if (schema.anyOf) return sampleOf(schema.anyOf.at(-1), entries);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  const { type, pattern, minimum = 1, minItems = 0, maxItems = entries } = schema;
  if (type === 'string') return TEXTS.findLast((text) => new RegExp(pattern).test(text));
  if (type === 'array') {
    const length = Math.max(minItems, Math.min(maxItems, entries));
    const entry = sampleOf(schema.items, entries);
    return Array.from({ length }, (_, at) => (typeof entry === 'number' ? entry + at : entry));
  }
  if (type !== 'object')
    return { null: null, boolean: true, number: minimum, integer: minimum }[type];
  const fields = Object.entries(schema.properties ?? {});
  return Object.fromEntries(fields.map(([name, field]) => [name, sampleOf(field, entries)]));
}

/** A sound record of any collection, made from its schema: every field, and `entries` in each list. */
export const aSampleOf = (collection, fields, entries = 3) => ({
  id: 'sample',
  date: DATE,
  rev: '00mxyz0000-testtest',
  ...sampleOf(z.toJSONSchema(z.object(COLLECTIONS[collection].fields)), entries),
  ...fields,
});
