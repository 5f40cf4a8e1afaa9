import assert from 'node:assert/strict';
import { it } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { FORMAT_1_EXPORT, planFor } from '../imports/testing/index.js';
import { quickItem } from '../meals/index.js';
import { currentSettings, settingsOn } from '../profile/index.js';
import { contentOf, deletionOf } from '../records/index.js';
import { aChange, aFast, aMeal, aMealItem, anOnboarding, aWeight } from '../testing/index.js';
import { writeExport } from './index.js';

const AT = '2026-06-07T12:00:00+01:00';
const PHOTOS = { plate: Uint8Array.of(0xff, 0xd8, 1), side: Uint8Array.of(0xff, 0xd8, 2) };

const granola = aChange('2026-06-01', aMealItem('My granola', 45, 200, 5, 25, 9));
delete granola.order;
const RECORDS = {
  changes: [
    anOnboarding(),
    aChange('2026-02-01', { profile: { hideNumbers: true, aiConsent: true, exclusions: ['soy'] } }),
  ],
  meals: [
    aMeal(AT, 450, {
      photoId: 'plate',
      photoKey: 'plate',
      morePhotos: [{ photoId: 'side', photoKey: 'side' }],
    }),
    aMeal(AT, 0, { items: [quickItem({ name: 'Cake', kcal: 300 })], fromANewerVersion: [1] }),
    aMeal(AT, 0, { items: [aMealItem('My granola', 45, 200, 5, 25, 9, { foodId: granola.id })] }),
  ],
  ownFoods: [granola],
  fasts: [aFast('2026-06-06T20:00:00+09:00', '2026-06-07T12:00:00+09:00')],
  weights: [aWeight('2026-06-07', 60.5)],
  water: [],
  moods: [aWeight('2026-06-07', 1, { feeling: { calm: true } })],
};

async function exportOf(records, { withPhotos = true } = {}) {
  const chunks = [];
  await writeExport(
    { records, exportedAt: AT, account: { address: 'maya@example.com' } },
    {
      write: (chunk) => chunks.push(chunk),
      readPhoto: withPhotos && (async ({ photoId }) => PHOTOS[photoId]),
      onProgress() {},
    },
  );
  return new Uint8Array(Buffer.concat(chunks));
}

const rowsOf = (bytes) => Papa.parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data;

/** What she logged, apart from what belongs to one account. */
const asLogged = (records) =>
  JSON.parse(
    JSON.stringify(records.map(contentOf), (field, value) =>
      ['importId', 'photoKey'].includes(field) ? undefined : value,
    ),
  );

it('holds her address, everything as JSON, each collection as a CSV, and photos if she asks', async () => {
  const files = unzipSync(await exportOf(RECORDS));
  const tables = ['changes', 'meals', 'ownFoods', 'fasts', 'weights', 'moods'].map(
    (name) => `${name}.csv`,
  );
  assert.deepEqual(Object.keys(files), [
    'demilune.json',
    ...tables,
    'photos/plate.jpg',
    'photos/side.jpg',
  ]);
  const { account, profile } = JSON.parse(strFromU8(files['demilune.json']));
  assert.deepEqual([account.address, profile.heightCm], ['maya@example.com', 165]);
  assert.deepEqual(
    rowsOf(files['meals.csv']).map(({ grams }) => grams),
    ['350', '', '45'],
  );
  assert.equal(rowsOf(files['moods.csv'])[0].feeling, '{"calm":true}');
});

it('keeps names as text, in one cell', async () => {
  const names = ['=SUM(A1)', '+1', '-2', '@x', '=A1\n+B1', 'Tofu, "silken" 豆腐'];
  const meals = [aMeal(AT, 0, { items: names.map((name) => quickItem({ name, kcal: 1 })) })];
  const zip = await exportOf({ ...RECORDS, meals });
  assert.deepEqual(
    rowsOf(unzipSync(zip)['meals.csv']).map(({ name }) => name),
    [...names.slice(0, -1).map((name) => `'${name}`), names.at(-1)],
  );
  assert.deepEqual(asLogged((await planFor({ zip })).records.meals), asLogged(meals));
});

it('comes back whole in a new account, unknown collections too, and leaves her settings alone', async () => {
  const changes = [
    { ...anOnboarding({ date: '2027-01-07', profile: { startWeightKg: 57 } }), order: 1e12 },
  ];
  const { records, photos, skipped } = await planFor(
    { zip: await exportOf(RECORDS) },
    { held: { changes } },
  );
  assert.deepEqual(skipped, []);
  for (const name of ['meals', 'ownFoods', 'fasts', 'weights', 'moods'])
    assert.deepEqual(asLogged(records[name]), asLogged(RECORDS[name]), name);
  assert.deepEqual(asLogged(records.changes.slice(1)), asLogged(RECORDS.changes));
  assert.doesNotMatch(JSON.stringify(records), /photoKey/);
  assert.deepEqual(await Promise.all(photos.map(({ read }) => read())), Object.values(PHOTOS));

  const all = [...changes, ...records.changes];
  assert.deepEqual(currentSettings(all), currentSettings(changes));
  assert.equal(settingsOn(all, '2026-06-07').profile.startWeightKg, 60);
});

it('leaves the days that she has spent in the new account as they were', async () => {
  const former = [anOnboarding({ profile: { halfDeficit: true } })];
  const changes = [{ ...anOnboarding({ date: '2026-12-20' }), order: 1e12 }];
  const zip = await exportOf({ changes: former });
  const { records } = await planFor({ zip }, { held: { changes } });
  const wasHalved = (date) =>
    settingsOn([...changes, ...records.changes], date).profile.halfDeficit;
  assert.deepEqual(['2026-12-19', '2026-12-20'].map(wasHalved), [true, false]);
});

it('adds nothing to the account that made it', async () => {
  assert.deepEqual(
    (await planFor({ zip: await exportOf(RECORDS) }, { held: RECORDS })).records,
    {},
  );
});

it('keeps links and photos when it comes in again after an undo', async () => {
  const zip = await exportOf(RECORDS);
  const { summary } = await planFor({ zip });
  const held = {
    meals: RECORDS.meals.map(deletionOf),
    ownFoods: [deletionOf(granola)],
    imports: [{ ...summary, undone: true }],
  };
  const { records, photos } = await planFor({ zip }, { held });
  assert.notEqual(records.ownFoods[0].id, granola.id);
  assert.equal(records.meals[2].items[0].foodId, records.ownFoods[0].id);
  assert.equal(records.meals[0].photoId, photos[0].photoId);
  assert.deepEqual(await photos[0].read(), PHOTOS.plate);
});

it('leaves no record waiting for a photo that the export does not have', async () => {
  const { records } = await planFor({ zip: await exportOf(RECORDS, { withPhotos: false }) });
  assert.doesNotMatch(JSON.stringify(records.meals), /photoId/);
});

it('reads an export of format 1, and names a record in it that was spoilt', async () => {
  const { records, skipped } = await planFor(FORMAT_1_EXPORT);
  const exported = JSON.parse(FORMAT_1_EXPORT['demilune.json']);
  assert.deepEqual(skipped, []);
  for (const name of Object.keys(records).filter((each) => each !== 'changes'))
    assert.deepEqual(asLogged(records[name]), exported[name]);
  assert.equal(Object.keys(records).length, 3);

  exported.weights[0].kg = 'sixty';
  const spoilt = await planFor({ json: JSON.stringify(exported) });
  assert.deepEqual(
    spoilt.skipped.map(({ reason, value }) => [reason, value]),
    [['damagedRecord', 'weights kg']],
  );
});
