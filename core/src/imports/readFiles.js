import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { withParts } from '../steps/index.js';
import { createRowReader, recogniseCsv } from './csvTable.js';
import { isPhoto, isZip, openPicked, photoIdOf, readBytes } from './files.js';
import { FORMATS, OWN_EXPORT } from './formats/index.js';
import { IMPORT_LIMITS } from './limits.js';
import { choicesFor } from './questions.js';
import { Skip } from './Skip.js';

// Enough to find a header in. A zip's other tables, which may be huge, are unpacked no further.
const START_BYTES = 32 * 1024;
const STARTS_AS_JSON = /^\s*(\{|\[\s*[[\]{])/;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Skip('damagedFile', undefined, { cause });
  }
}

function tablesOfJson(json) {
  const numbered = (format, list) =>
    list.map((entry, at) => ({ ...format.rowOf(entry ?? {}), row: at + 1 }));
  return FORMATS.flatMap((format) => {
    const list = format.listIn?.(json);
    if (!Array.isArray(list)) return [];
    const rows = numbered(format, list).filter((row) => format.keep?.(row) ?? true);
    return [{ format, units: {}, rows }];
  });
}

async function readTables(file, rowsLeft, onProgress) {
  if (file.size > IMPORT_LIMITS.fileBytes) throw new Skip('fileTooLarge');
  const startBytes = await readBytes(file, START_BYTES);
  if (isZip(startBytes)) throw new Skip('zipInZip');
  const start = legacyHookDecode(startBytes);
  if (start.trim() === '') throw new Skip('emptyFile');

  async function forEachPiece(take) {
    const decoder = new TextDecoder(getBOMEncoding(startBytes) ?? 'utf-8');
    let done = 0;
    await file.stream(async (chunk) => {
      take(decoder.decode(chunk, { stream: true }), { isLast: false });
      done += chunk.length;
      await onProgress(done / file.size);
    });
    take(decoder.decode(), { isLast: true });
  }

  if (STARTS_AS_JSON.test(start)) {
    const pieces = [];
    await forEachPiece((piece) => pieces.push(piece));
    return tablesOfJson(parseJson(pieces.join('')));
  }

  const layout = recogniseCsv(start);
  if (!layout) throw new Skip('unknownFile');
  const [rows, rowsIn] = [[], createRowReader(layout)];
  await forEachPiece((piece, options) => {
    for (const row of rowsIn(piece, options)) rows.push(row);
    if (rows.length > rowsLeft) throw new Skip('tooManyRows');
  });
  const { units, signs } = layout.columns;
  return [{ format: layout.format, units, signs, rows }];
}

const countRows = (tables) => tables.reduce((sum, { rows }) => sum + rows.length, 0);

function usable(tables, rowsLeft) {
  if (tables.length === 0) throw new Skip('unknownFile');
  const refusal = tables[0].format.refusalOf?.(tables[0]);
  if (refusal) throw new Skip(refusal);
  if (countRows(tables) === 0) throw new Skip('noRows');
  if (countRows(tables) > rowsLeft) throw new Skip('tooManyRows');
  return tables.filter(({ rows }) => rows.length > 0);
}

/** Our export repeats its records as a CSV for each collection, and only it has a use for photos. */
function withoutRedundantFiles({ tables, photos, skipped }) {
  const ownRows = tables.filter(({ format }) => format === OWN_EXPORT).flatMap(({ rows }) => rows);
  const copies = new Set(ownRows.map(({ collection }) => `${collection}.csv`));
  // Format 1 also wrote a CSV, with no rows, for a collection with no records.
  const isRedundant = ({ file, reason }) =>
    copies.has(file) ||
    (copies.size > 0 && reason === 'unknownFile' && /^[a-z]+\.csv$/i.test(file));
  const strayPhotos = copies.size > 0 ? [] : photos;
  return {
    tables: tables.filter((table) => !isRedundant(table)),
    photos: new Map(photos.map((photo) => [photoIdOf(photo), photo])),
    skipped: [
      ...skipped.filter((skip) => !isRedundant(skip)),
      ...strayPhotos.map(({ name }) => ({ file: name, reason: 'unknownFile' })),
    ],
  };
}

/**
 * Reads picked files, each `{ name, size, read(offset, length) }`, and recognises them by content.
 * It gives `tables` of `{ file, format, units, rows, choices }`, `photos` by id, and what it `skipped`.
 */
export async function readFiles(pickedFiles, { now, onProgress = () => {} }) {
  const [files, tables, skipped] = [[], [], []];
  const skipping = (file) => (error) => {
    if (!(error instanceof Skip)) throw error;
    skipped.push({ file: file.name, reason: error.reason });
    return [];
  };

  for (const picked of pickedFiles) files.push(await openPicked(picked).catch(skipping(picked)));
  const documents = files.flat().filter((file) => !isPhoto(file));
  for (const [file, onPart] of withParts(documents, ({ size }) => size, onProgress)) {
    const rowsLeft = IMPORT_LIMITS.rows - countRows(tables);
    const found = await readTables(file, rowsLeft, onPart)
      .then((all) => usable(all, rowsLeft))
      .catch(skipping(file));
    tables.push(...found.map((table) => ({ ...table, file: file.name })));
    await onPart(1);
  }
  tables.sort((a, b) => FORMATS.indexOf(a.format) - FORMATS.indexOf(b.format));
  const reading = withoutRedundantFiles({ tables, photos: files.flat().filter(isPhoto), skipped });
  const withChoices = (table) => ({ ...table, choices: choicesFor(table, { ...reading, now }) });
  return { ...reading, tables: reading.tables.map(withChoices) };
}
