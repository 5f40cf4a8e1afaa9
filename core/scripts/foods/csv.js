import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

export const readCsv = (...parts) =>
  Papa.parse(readFileSync(path.join(...parts), 'utf8'), { header: true, skipEmptyLines: true })
    .data;

/** The rows in groups, by `keyOf(row)`. */
export function grouped(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) groups.set(keyOf(row), [...(groups.get(keyOf(row)) ?? []), row]);
  return groups;
}
