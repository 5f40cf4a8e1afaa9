import { currentSettings } from '../profile/index.js';
import { FORMAT_VERSION, photoName, photosOf } from '../records/index.js';
import { inBatches, partOf, withParts } from '../steps/index.js';
import { createZip } from '../zip/index.js';
import { csvHeader, csvLines, rowsOf } from './csv.js';
import { exportedRecord } from './records.js';

/** For sharing out a progress bar: a photo takes about as long as this many records. */
export const RECORDS_PER_PHOTO = 40;

/** A collection as its member of the JSON file and as its CSV, each in pieces of text. */
async function textsOf([collection, stored], onProgress) {
  const [json, rows, columns] = [[], [], new Set(['id', 'date'])];
  function addRecords(batch) {
    const records = batch.map(exportedRecord);
    const lines = records.map((record) => `\n    ${JSON.stringify(record)}`);
    json.push((json.length > 0 ? ',' : '') + lines.join(','));
    for (const row of records.flatMap((record) => rowsOf(collection, record))) {
      rows.push(row);
      for (const column in row) columns.add(column);
    }
  }
  await inBatches(stored, addRecords, partOf(onProgress, 0, 0.4));

  const csv = [csvHeader([...columns])];
  await inBatches(
    rows,
    (batch) => csv.push(csvLines([...columns], batch)),
    partOf(onProgress, 0.4, 1),
  );
  return { collection, csv, json: [`,\n  ${JSON.stringify(collection)}: [`, ...json, '\n  ]'] };
}

async function addTexts(zip, { records, ...about }, onProgress) {
  const texts = [];
  const sizeOf = ([, list]) => list.length;
  for (const [list, onPart] of withParts(
    Object.entries(records),
    sizeOf,
    partOf(onProgress, 0, 0.4),
  ))
    texts.push(await textsOf(list, onPart));

  const { profile, plan } = currentSettings(records.changes);
  const head = JSON.stringify({ format: FORMAT_VERSION, ...about, profile, plan }, null, 2);
  const files = [
    ['demilune.json', [head.replace(/\n}$/, ''), ...texts.flatMap(({ json }) => json), '\n}\n']],
    ...texts
      .filter(({ csv }) => csv.length > 1)
      .map(({ collection, csv }) => [`${collection}.csv`, csv]),
  ];
  for (const [[path, pieces], onPart] of withParts(files, sizeOf, partOf(onProgress, 0.4, 1)))
    await zip.addText(path, pieces, onPart);
}

/**
 * Sends her export to `write(bytes)` as a zip: demilune.json, a CSV for each collection, and the
 * photos that `readPhoto(photo)` gives, if that is given. `records` holds every collection by name.
 */
export async function writeExport({ records: stored, ...about }, { write, readPhoto, onProgress }) {
  // An import can be undone only in the account that made it.
  const { imports: _, ...records } = stored;
  const all = Object.values(records).flat();
  const named = readPhoto ? all.flatMap(photosOf).map((photo) => [photoName(photo), photo]) : [];
  const photos = [...new Map(named)];
  const textShare = all.length / (all.length + photos.length * RECORDS_PER_PHOTO);

  const zip = createZip(write);
  let missingPhotos = 0;
  await addTexts(zip, { records, ...about }, partOf(onProgress, 0, textShare));
  for (const [[name, photo], onPart] of withParts(
    photos,
    () => 1,
    partOf(onProgress, textShare, 1),
  )) {
    const bytes = await readPhoto(photo);
    if (bytes) await zip.addBytes(`photos/${name}.jpg`, bytes);
    else missingPhotos += 1;
    await onPart(1);
  }
  await zip.close();
  return { missingPhotos };
}
