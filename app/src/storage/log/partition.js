/**
 * In memory a partition maps ids to entries, `{ record, pending }`. It is stored as a JSON list
 * with one record a line, so that damage to one line spares the others.
 */
import { checkRecord } from '@demilune/core/records';
import { parseJson } from '../json.js';

const lineOf = ({ record, pending }) => JSON.stringify(pending ? { ...record, pending } : record);

export const partitionText = (entries) => `[\n${[...entries.values()].map(lineOf).join(',\n')}\n]`;

export const EMPTY_PARTITION = partitionText(new Map());

const salvage = (text) => text.split('\n').map((line) => parseJson(line.replace(/,\s*$/, '')));

/**
 * Gives the `entries` that are sound, whether the text was `damaged`, and if so whether it is
 * certain that the server has all that was lost: `isRestorable`.
 */
export function parsePartition(collection, slot, text) {
  const whole = parseJson(text);
  const rows = Array.isArray(whole) ? whole : salvage(text);
  const entries = new Map();
  let isRestorable = rows === whole;
  for (const row of rows) {
    const { pending, ...fields } = row ?? {};
    const { data: record } = checkRecord(collection, fields, { keepUnknown: true });
    if (record?.date.startsWith(slot))
      entries.set(record.id, { record, pending: Boolean(pending) });
    else if (pending || !fields.id) isRestorable = false;
  }
  return { entries, damaged: rows !== whole || entries.size < rows.length, isRestorable };
}
