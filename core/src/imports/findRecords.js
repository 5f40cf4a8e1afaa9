import { withDate } from '../records/index.js';
import { forEachInSteps } from '../steps/index.js';
import { createCellReader } from './cells/createCellReader.js';
import { OWN_EXPORT } from './formats/index.js';
import { contentId } from './ids.js';
import { KINDS } from './kinds/index.js';
import { Skip } from './Skip.js';

async function readRows({ format, rows }, read, { skip, onProgress }) {
  const values = [];
  function readRow(row) {
    try {
      const reason = row.refusal ?? format.skip?.(row);
      if (reason) throw new Skip(reason);
      const value = read(row);
      if (value) values.push(value);
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      skip(row.row, error.reason, error.value);
    }
  }
  await forEachInSteps(rows, readRow, onProgress);
  return values;
}

/** Real files repeat a row for a second helping or walk, so an id also counts occurrences. */
function withIds(collection, found) {
  const counts = new Map();
  return found.map(({ row, day, key, fields }) => {
    const occurrence = (counts.get(day + key) ?? 0) + 1;
    counts.set(day + key, occurrence);
    const id = contentId({ day, key }, occurrence);
    return { collection, row, key, fields: withDate(collection, { id, ...fields }) };
  });
}

/**
 * The records in a table, as `{ collection, row, fields }`. Whatever it leaves out goes to
 * `skip(row, reason, value)`.
 */
export async function findRecords(table, { now, skip, onProgress }) {
  if (table.format === OWN_EXPORT) return readRows(table, OWN_EXPORT.read, { skip, onProgress });

  const choices = Object.entries(table.choices);
  const open = choices.filter(([, { options }]) => options.length > 1);
  open.forEach(([topic, { example }]) => skip(undefined, `${topic}Unknown`, example));
  if (open.length > 0) return [];

  const chosen = Object.fromEntries(choices.map(([topic, it]) => [topic, it.options[0]?.value]));
  const cells = createCellReader(table, { chosen, now });
  const { collection } = table.format;
  const { read, combine } = KINDS[collection];
  const values = await readRows(table, (row) => read(row, cells, table), { skip, onProgress });
  return withIds(collection, combine(values, skip, cells));
}
