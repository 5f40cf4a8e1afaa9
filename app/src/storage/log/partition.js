/**
 * In memory a partition maps ids to entries, `{ record, pending }`. It is stored as a JSON list
 * with one record a line, so that damage to one line spares the others.
 */
import { checkRecord } from '@demilune/core/records';
import { parseJson } from '../json.js';
import { slotOf } from './slots.js';

const lineOf = ({ record, pending }) => JSON.stringify(pending ? { ...record, pending } : record);

export const partitionText = (entries) => `[\n${[...entries.values()].map(lineOf).join(',\n')}\n]`;

const salvage = (text) => text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));

/** Gives the `entries` that are sound, and whether the text was `damaged`. */
export function parsePartition(collection, slot, text) {
  const whole = parseJson(text ?? '[]');
  const rows = Array.isArray(whole) ? whole : salvage(text);
  const entries = new Map();
  for (const row of rows) {
    const { pending, ...fields } = row ?? {};
    const { data: record } = checkRecord(collection, fields);
    if (record && slotOf(collection, record.date) === slot)
      entries.set(record.id, { record, pending: Boolean(pending) });
  }
  return { entries, damaged: rows !== whole || entries.size < rows.length };
}
