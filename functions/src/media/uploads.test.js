import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@demilune/core/dates';
import { perform } from '../platform/callable.js';
import { db, markDeleted, newUid, testPorts } from '../testing/index.js';
import { aJpeg } from '../testing/photos.js';
import * as putPhoto from './putPhoto.js';
import { MAX_UPLOADS_A_DAY } from './uploads.js';

const { media } = testPorts();
const jpeg = (await aJpeg()).toString('base64');
const inDays = (days) => ({ now: () => Date.now() + days * DAY });
const upload = (uid, photoId, ports) =>
  perform(putPhoto, { uid, data: { photoId, jpeg } }, testPorts(ports));

test('the daily cap counts uploads that other instances took, and lifts a day later', async () => {
  const uid = newUid();
  const batch = db.batch();
  for (let count = 1; count < MAX_UPLOADS_A_DAY; count += 1)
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
