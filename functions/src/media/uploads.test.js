import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@demilune/core/dates';
import { perform } from '../platform/callable.js';
import { db, markDeleted, newUid, testPorts } from '../testing/index.js';
import { aJpeg } from '../testing/photos.js';
import * as putPhoto from './putPhoto.js';
import { removeUnusedPhotos } from './removeUnusedPhotos.js';

const { media } = testPorts();
const jpeg = (await aJpeg()).toString('base64');
const inDays = (days) => ({ now: () => Date.now() + days * DAY });
const upload = (uid, photoId, ports) =>
  perform(putPhoto, { uid, data: { photoId, jpeg } }, testPorts(ports));

test('the daily cap counts uploads that other instances took, and lifts a day later', async () => {
  const uid = newUid();
  const batch = db.batch();
  for (let count = 1; count < putPhoto.MAX_UPLOADS_A_DAY; count += 1)
    batch.set(db.doc(`accounts/${uid}/uploads/${count}`), { at: Date.now() });
  await batch.commit();

  await upload(uid, 'last');
  await assert.rejects(upload(uid, 'more'), { kind: 'tooManyRequests' });
  assert.deepEqual(await upload(uid, 'more', inDays(1)), { photoKey: 'more' });
});

test('a photo that lands while her account is being deleted is not left behind', async () => {
  const uid = newUid();
  const write = (...photo) => markDeleted(uid).then(() => media.write(...photo));
  await assert.rejects(upload(uid, 'late', { media: { ...media, write } }), {
    kind: 'accountDeleted',
  });
  assert.equal(await media.read(uid, 'late'), undefined);
});

test('housekeeping removes only old photos that no record shows', async () => {
  const uid = newUid();
  for (const key of ['meal', 'scan', 'forgotten']) await upload(uid, key, inDays(-29));
  await upload(uid, 'recent');
  await db.doc(`users/${uid}/meals/one`).set({ photoKey: 'meal' });
  await db.doc(`users/${uid}/scans/one`).set({ photoKey: 'scan' });

  await removeUnusedPhotos(testPorts(inDays(2)));
  const photos = await Promise.all(
    ['meal', 'scan', 'recent', 'forgotten'].map((key) => media.read(uid, key)),
  );
  assert.deepEqual(photos.map(Boolean), [true, true, true, false]);
});
