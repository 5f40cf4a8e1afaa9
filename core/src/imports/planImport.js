import { dateOf, stampOf } from '../dates/index.js';
import { weighInsOf } from '../profile/index.js';
import { forEachInSteps, partOf, withParts } from '../steps/index.js';
import { createIndex, THIS_IMPORT } from './createIndex.js';
import { findRecords } from './findRecords.js';
import { hashOf, idOfAttempt } from './ids.js';
import { settingsKeeper, withNewLinks, withPhotos } from './ownRecords.js';

const isAlive = ({ deleted }) => !deleted;

/** A function that gives a collection's index, which it builds from her log when first asked. */
function indexesOf(readHeld, { changes, imports }) {
  const undoneImports = imports.filter(({ undone }) => undone);
  const indexes = new Map();
  return async (collection, onProgress) => {
    if (!indexes.has(collection)) {
      const index = createIndex(collection, { undoneImports });
      const held = await readHeld(collection, onProgress);
      held.forEach(index.add);
      // The weight that she gave at onboarding is no record, but she logged it here all the same.
      if (collection === 'weights') weighInsOf({ changes, weights: [] }).forEach(index.add);
      indexes.set(collection, index);
    }
    return indexes.get(collection);
  };
}

function byCollection(found) {
  const groups = new Map(found.map(({ collection }) => [collection, []]));
  found.forEach((record) => groups.get(record.collection).push(record));
  return [...groups];
}

/** Those records of a table that her log, and the tables before it, do not have. */
async function newRecordsOf(table, { indexOf, skip, now, onProgress }) {
  const found = await findRecords(table, { now, skip, onProgress: partOf(onProgress, 0, 0.8) });
  const groups = byCollection(found);
  const sizeOf = ([, records]) => records.length;
  const accepted = [];
  for (const [[collection, records], onPart] of withParts(
    groups,
    sizeOf,
    partOf(onProgress, 0.8, 1),
  )) {
    const index = await indexOf(collection, partOf(onPart, 0, 0.5));
    const fresh = [];
    function judge(record) {
      const { reason, attempt } = index.judge(record);
      if (reason) return skip(record.row, reason);
      const { fields } = record;
      const firstId = fields.id;
      Object.assign(fields, { id: idOfAttempt(firstId, attempt), importId: THIS_IMPORT });
      return fresh.push({ collection, fields, firstId, attempt });
    }
    await forEachInSteps(records, judge, partOf(onPart, 0.5, 1));
    fresh.forEach(({ fields }) => index.add(fields));
    accepted.push(fresh);
  }
  return accepted.flat();
}

function spanOf([collection, records]) {
  const dates = records.map(({ date }) => date).sort();
  return { collection, count: records.length, from: dates[0], to: dates.at(-1) };
}

/** The record of the import itself. Two phones that bring in the same things make the same one. */
function importRecordOf(lists, { sources, imports, now }) {
  const added = lists.map(spanOf);
  const firstId = `import-${hashOf(JSON.stringify(added))}`;
  const attempt = imports.filter(({ id }) => id.startsWith(firstId)).length;
  const id = idOfAttempt(firstId, attempt);
  return { id, date: dateOf(now), createdAt: stampOf(now), sources, added };
}

/**
 * What importing the result of `readFiles` would store, given `readHeld(collection)` for what her
 * log holds, deletion markers included. It gives `summary` (the record of the import), `records`
 * by collection, `photos` as `{ photoId, read() }`, and `skipped` as `{ file, row, reason, value }`.
 */
export async function planImport(reading, { readHeld, now, onProgress = () => {} }) {
  const changes = (await readHeld('changes')).filter(isAlive);
  const imports = await readHeld('imports');
  const indexOf = indexesOf(readHeld, { changes, imports });
  const [perTable, sources, skipped] = [[], new Set(), [...reading.skipped]];

  for (const [table, onPart] of withParts(reading.tables, ({ rows }) => rows.length, onProgress)) {
    const skip = (row, reason, value) => skipped.push({ file: table.file, row, reason, value });
    perTable.push(await newRecordsOf(table, { indexOf, skip, now, onProgress: onPart }));
    if (perTable.at(-1).length > 0 && table.format.app) sources.add(table.format.app);
  }

  const { found, photos } = withPhotos(withNewLinks(perTable.flat()), reading.photos, skipped);
  const lists = byCollection(found).map(([name, list]) => [name, list.map(({ fields }) => fields)]);
  const summary = importRecordOf(lists, { sources: [...sources], imports, now });
  const records = Object.fromEntries(lists);
  // First, so that no moment of the import leaves her with the old settings.
  records.changes?.unshift(...settingsKeeper(changes, records.changes, { id: summary.id, now }));
  for (const record of Object.values(records).flat()) record.importId = summary.id;
  return { summary, records, photos, skipped };
}
