import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@demilune/core/dates';
import { QUOTA } from '@demilune/core/sync';
import { perform } from '../platform/callable.js';
import { db, markDeleted, newUid, testPorts } from '../testing/index.js';
import { aJpeg } from '../testing/photos.js';
import * as putPhoto from './putPhoto.js';
import * as removePhoto from './removePhoto.js';
import { MAX_UPLOADS_PER_DAY } from './uploads.js';

const { media } = testPorts();
const jpeg = (await aJpeg()).toString('base64');
const inDays = (days) => ({ now: () => Date.now() + days * DAY });
const upload = (uid, photoId, ports) =>
  perform(putPhoto, { uid, data: { photoId, jpeg } }, testPorts(ports));

async function anAccountWith({ uploadsLeft = MAX_UPLOADS_PER_DAY, bytes = 0 }) {
  const uid = newUid();
  const times = Array(MAX_UPLOADS_PER_DAY - uploadsLeft).fill(Date.now());
  await db.doc(`accounts/${uid}/usage/photos`).set({ times, bytes });
  return uid;
}

const remove = (uid, photoKey) => perform(removePhoto, { uid, data: { photoKey } }, testPorts());

test('the daily cap counts a repeat once, outlasts a removal, and lifts a day later', async () => {
  const uid = await anAccountWith({ uploadsLeft: 1 });
  await upload(uid, 'last');
  await upload(uid, 'last');
  await remove(uid, 'last');
  await assert.rejects(upload(uid, 'more'), { kind: 'tooManyPhotos' });
  assert.deepEqual(await upload(uid, 'more', inDays(1)), { photoKey: 'more' });
});

test('uploads made at once cannot pass it', async () => {
  const uid = await anAccountWith({ uploadsLeft: 1 });
  const results = await Promise.allSettled(['a', 'b', 'c'].map((id) => upload(uid, id)));
  const outcomes = results.map(({ reason }) => reason?.kind ?? 'stored');
  assert.deepEqual(outcomes.sort(), ['stored', 'tooManyPhotos', 'tooManyPhotos']);
});

test('only the photo of an imported record is outside the daily cap', async () => {
  const uid = await anAccountWith({ uploadsLeft: 0 });
  await db.doc(`users/${uid}/scans/one`).set({ importId: 'zip', morePhotos: [{ photoId: 'old' }] });
  const asImported = (photoId) =>
    perform(putPhoto, { uid, data: { photoId, jpeg, imported: true } }, testPorts());
  assert.deepEqual(await asImported('old'), { photoKey: 'old' });
  await assert.rejects(asImported('new'), { kind: 'tooManyPhotos' });
});

test('her total is refused by name, until a removal has made room', async () => {
  const uid = await anAccountWith({ bytes: QUOTA.photoBytes - Buffer.from(jpeg, 'base64').length });
  await upload(uid, 'last');
  await assert.rejects(upload(uid, 'more'), { kind: 'photosFull' });
  await remove(uid, 'last');
  assert.deepEqual(await upload(uid, 'more'), { photoKey: 'more' });
});

test('a photo that lands while her account is being deleted is not left behind', async () => {
  const uid = newUid();
  const write = (...photo) => markDeleted(uid).then(() => media.write(...photo));
  await assert.rejects(upload(uid, 'late', { media: { ...media, write } }), {
    kind: 'accountDeleted',
  });
  assert.equal(await media.read(uid, 'late'), undefined);
});
