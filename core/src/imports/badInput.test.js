import assert from 'node:assert/strict';
import { it } from 'node:test';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/lib/zip-no-worker.js';
import dayjs from 'dayjs';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { checkRecord } from '../records/index.js';
import { aWeight } from '../testing/index.js';
import { IMPORT_LIMITS, readFiles, SKIP_REASONS } from './index.js';
import {
  asPicked,
  CLUE,
  CRONOMETER,
  DRIP,
  FLO,
  IMPORT_TIME,
  keenYears,
  MY_FITNESS_PAL,
  OLD_ZERO,
  planFor,
  WITHINGS,
  ZERO,
  zipOf,
} from './testing/index.js';

const SEEDED = { seed: 21, numRuns: 150 };

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

async function lockedZip() {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { password: 'secret', zipCrypto: true });
  await zip.add('measurements.json', new Uint8ArrayReader(strToU8(CLUE['measurements.json'])));
  return zip.close();
}

it('names what is wrong with each file, and still reads the sound one', async () => {
  const { skipped, records } = await planFor({
    lockedZip: await lockedZip(),
    unknownFile: Uint8Array.of(0x25, 0x50, 0x44, 0x46, 0xff, 0x00),
    emptyFile: '',
    noRows: 'Date,Weight\n',
    damagedFile: zipOf(ZERO).slice(0, -30),
    workbook: zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }),
    newerExport: JSON.stringify({ format: 99, exportedAt: '2031-01-01', changes: [] }),
    ...WITHINGS,
  });
  assert.equal(skipped.length, 7);
  for (const { file, reason } of skipped) assert.equal(reason, file);
  assert.equal(records.weights.length, 3);
});

it('names the row and the value that it skips', async () => {
  const rows = [
    ...[
      '2024-03-01,61.0',
      '2024-03-02,6.1',
      '2024-02-30,61',
      '2024-03-04,about 61',
      '2024-03-05,61,5',
    ],
    ...[
      '2024-03-06,135',
      '2024-03-07,60.8',
      '2024-03-08,"60.9',
      '2024-03-09,60.7',
      '2099-01-01,55',
    ],
  ];
  const { skipped, records } = await planFor({ 'w.csv': `Date,kg\n${rows.join('\n')}` });
  assert.deepEqual(
    records.weights.map(({ kg }) => kg),
    [61, 60.8, 60.7],
  );
  assert.deepEqual(
    skipped.map(({ row, reason, value }) => `${row} ${reason} ${value ?? ''}`.trim()),
    [
      '3 impossibleWeight 6.1',
      '4 notADate 2024-02-30',
      '5 notANumber about 61',
      '6 misalignedRow',
      '9 notANumber "60.9',
      '11 inTheFuture 2099-01-01',
      '7 outlyingWeight 135',
    ],
  );
});

it('refuses what is past the limits without reading it', async () => {
  const [table] = asPicked(WITHINGS);
  const bomb = zipOf(WITHINGS);
  const directory = Buffer.from(bomb.buffer).lastIndexOf('PK\x01\x02');
  new DataView(bomb.buffer).setUint32(directory + 24, IMPORT_LIMITS.unpackedBytes + 1, true);
  const files = [
    { ...table, size: IMPORT_LIMITS.fileBytes + 1 },
    ...asPicked({ bomb, long: `Date,kg\n${'2024-03-01,61\n'.repeat(IMPORT_LIMITS.rows + 1)}` }),
  ];
  const { skipped, tables } = await readFiles(files, { now: IMPORT_TIME });
  assert.deepEqual(
    skipped.map(({ reason }) => reason),
    ['zipTooLarge', 'fileTooLarge', 'tooManyRows'],
  );
  assert.deepEqual(tables, []);
});

it('reads every row of a long table, loose or zipped, with progress that only rises', async () => {
  const files = mapValues(keenYears(0.25, '2026-12-31'), (text) => text.replaceAll('\n', '\r\n'));
  const { records } = await planFor(files);
  assert.equal(records.meals.flatMap(({ items }) => items).length, 91 * 11);
  assert.deepEqual((await planFor({ 'all.zip': zipOf(files) })).records, records);

  const seen = [];
  await readFiles(asPicked(files), { now: IMPORT_TIME, onProgress: (part) => seen.push(part) });
  assert.deepEqual(
    seen,
    [...seen].sort((a, b) => a - b),
  );
  assert.ok(new Set(seen).size > 5);
});

const savingHabits = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  decimalMark: fc.constantFrom('.', ','),
  dates: fc.constantFrom(
    'YYYY-MM-DD',
    'DD/MM/YYYY',
    'M/D/YYYY',
    'D.M.YYYY',
    'D MMM YY',
    'ddd, MMMM D, YYYY',
  ),
  headerCase: fc.constantFrom('toUpperCase', 'toLowerCase'),
  title: fc.constantFrom([], [['My export, 2024'], ['']]),
  isReversed: fc.boolean(),
  encoding: fc.constantFrom('utf8', 'utf16le'),
});

function savedAgain(text, { decimalMark, dates, headerCase, title, isReversed, encoding, ...csv }) {
  const respell = (cell) =>
    cell
      .replace(/^(-?\d+)\.(\d+( g)?)$/, `$1${decimalMark}$2`)
      .replace(/^\d{4}-\d\d-\d\d/, (date) => dayjs(date).format(dates));
  const [header, ...rows] = Papa.parse(text.trim()).data.map((row) =>
    isReversed ? row.reverse() : row,
  );
  const body = rows.flatMap((row) => [row.map(respell), row.map(() => '')]);
  const table = [...title, header.map((cell) => cell[headerCase]()), ...body];
  return new Uint8Array(Buffer.from(`\uFEFF${Papa.unparse(table, csv)}`, encoding));
}

it('gives the same records however a spreadsheet saved the files again', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(MY_FITNESS_PAL, CRONOMETER, WITHINGS),
      savingHabits,
      async (files, habits) => {
        const again = await planFor(mapValues(files, (text) => savedAgain(text, habits)));
        assert.deepEqual(again.records, (await planFor(files)).records);
      },
    ),
    SEEDED,
  ));

it('gives only sound records and worded reasons, whatever has happened to a file', () => {
  const texts = Object.values({
    ...MY_FITNESS_PAL,
    ...CRONOMETER,
    ...ZERO,
    ...OLD_ZERO,
    ...CLUE,
    ...FLO,
    ...DRIP,
  });
  const damage = fc.tuple(
    fc.nat(),
    fc.nat(3),
    fc.constantFrom('', '"', ',', '\n', '-', '9', '999', 'e99', '0', 'null'),
  );
  const { rev } = aWeight('2024-01-01', 60);
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...texts),
      fc.array(damage, { maxLength: 4 }),
      async (text, edits) => {
        const damaged = edits.reduce(
          (so, [at, length, put]) =>
            so.slice(0, at % so.length) + put + so.slice((at % so.length) + length),
          text,
        );
        const { records, reasons } = await planFor({ damaged }, { weightUnit: 'lb' });
        for (const reason of reasons) assert.ok(SKIP_REASONS[reason], reason);
        for (const [collection, list] of Object.entries(records))
          for (const record of list)
            assert.equal(checkRecord(collection, { ...record, rev }).error, undefined);
      },
    ),
    { ...SEEDED, numRuns: 600 },
  );
});
