import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { exportedRecord } from '@demilune/core/export';
import {
  planImport,
  questionsOf,
  readFiles,
  SKIP_REASONS,
  withAnswer,
} from '@demilune/core/imports';
import { oldestFirst } from '@demilune/core/records';
import { z } from 'zod';

const LISTED = ['meals', 'weights', 'fasts', 'periods', 'workoutLogs'];

// Beside the files, her answers to whatever the app would ask.
const inputSchema = z.object({
  files: z.array(z.string().min(1)).min(1),
  weightUnit: z.enum(['kg', 'lb']).nullish(),
  dateOrder: z.enum(['dayFirst', 'monthFirst', 'yearFirst']).nullish(),
  person: z.string().nullish(),
});

async function pick(path) {
  if (!(await stat(path)).isFile()) throw new Error(`${path} is not a file`);
  const blob = await openAsBlob(path);
  const read = async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  return { name: basename(path), size: blob.size, read };
}

/** What the files would add to an empty log, in the zone that `TZ` names. */
export async function analyze(input) {
  const { files, ...answers } = inputSchema.parse(input);
  const now = Date.now();
  const asked = await readFiles(await Promise.all(files.map(pick)), { now });
  const reading = questionsOf(asked)
    .filter(({ topic }) => answers[topic])
    .reduce((so, question) => withAnswer(so, question, answers[question.topic]), asked);
  const { records, skipped } = await planImport(reading, { now, readHeld: () => [] });

  const listOf = (name) => (records[name] ?? []).sort(oldestFirst(name)).map(exportedRecord);
  return {
    ...Object.fromEntries(LISTED.map((name) => [name, listOf(name)])),
    skipped: skipped.map(({ file, row = null, reason, value }) => ({
      file,
      row,
      reason: SKIP_REASONS[reason] + (value ? ` (${value})` : ''),
    })),
  };
}
