// Housekeeping sweeps the whole database, so every test that runs it is here, one after another.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR } from '@demilune/core/dates';
import { deletionOf, FORMAT_VERSION } from '@demilune/core/records';
import { aMeal } from '@demilune/core/testing';
import { accountRef } from '../platform/account.js';
import { perform } from '../platform/callable.js';
import * as syncLogs from '../sync/syncLogs.js';
import { db, newUid, testPorts } from '../testing/index.js';
import { runHousekeeping } from './housekeeping.js';
import { anAddress, aVisitor } from './testing/index.js';
import { aMemberWithEverything, upload } from './testing/members.js';
import { placesHolding } from './testing/search.js';

// Tests go back in time rather than running housekeeping ahead of it, which would sweep up what
// other tests are using.
function aVisitorAgo(ms, overrides) {
  const visitor = aVisitor(overrides);
  visitor.wait(-ms);
  return visitor;
}

const uploadDaysAgo = (uid, days) => upload(uid, aVisitorAgo(days * DAY).ports);

async function keptAfterHousekeeping(uid, photoKeys) {
  const ports = testPorts();
  await runHousekeeping(ports);
  return (await Promise.all(photoKeys.map((key) => ports.media.read(uid, key)))).map(Boolean);
}

it('finishes an interrupted deletion in housekeeping, trying again until it can', async () => {
  const media = { ...testPorts().media, removeAll: () => Promise.reject(new Error('unavailable')) };
  const visitor = aVisitorAgo(2 * HOUR, { media });
  const { uid, email } = await aMemberWithEverything(aVisitor());
  assert.deepEqual(await visitor.call('deleteAccount', {}, uid), { deleted: true });
  await assert.rejects(runHousekeeping(testPorts({ media })), /unavailable/);
  await db.doc(`users/${uid}/water/late`).set({ ml: 250 });

  await runHousekeeping(testPorts());

  assert.deepEqual(await placesHolding(uid, email), [`accounts/${uid}`]);
  assert.deepEqual((await accountRef(db, uid).get()).data(), { deletedAt: visitor.ports.now() });
});

it('throws out old codes, challenges and tallies, and keeps those in use', async () => {
  async function leftBy(visitor) {
    const { fingerprint } = visitor.ports.signIn;
    const to = anAddress();
    await visitor.call('requestCode', { channel: 'email', to });
    const { options } = await visitor.call('passkeySignIn', { action: 'begin' });
    const tallies = db.collection('signInCallers').where('discardAt', '>', visitor.ports.now());
    return [
      db.doc(`signInCodes/${fingerprint(to)}`),
      db.doc(`passkeyChallenges/${fingerprint('signIn', options.challenge)}`),
      (await tallies.limit(1).get()).docs[0].ref,
    ];
  }
  const [old, fresh] = [await leftBy(aVisitorAgo(DAY)), await leftBy(aVisitorAgo(-HOUR))];
  const remaining = async (refs) =>
    (await db.getAll(...refs)).filter(({ exists }) => exists).length;

  await runHousekeeping(testPorts());

  assert.deepEqual([await remaining(old), await remaining(fresh)], [0, 3]);
});

it('throws out only those old photos that no record shows', async () => {
  const uid = newUid();
  const keys = await Promise.all([31, 31, 29, 31].map((days) => uploadDaysAgo(uid, days)));
  await db.doc(`users/${uid}/meals/one`).set({ photoKey: keys[0] });
  await db.doc(`users/${uid}/scans/one`).set({ photoKey: keys[1] });
  assert.deepEqual(await keptAfterHousekeeping(uid, keys), [true, true, true, false]);
});

it('throws out a deleted meal’s photos within a day, unless she undid that', async () => {
  const uid = newUid();
  function send(meals) {
    const push = meals.map((record) => ({ collection: 'meals', record }));
    const data = { format: FORMAT_VERSION, account: uid, push };
    return perform(syncLogs, { uid, data }, testPorts({ now: () => Date.now() - 23 * HOUR }));
  }
  const keys = [];
  for (const days of [90, 90, 90, 1]) keys.push(await uploadDaysAgo(uid, days));
  const [first, second, undone, neverSent] = keys.map((key) => ({ photoId: key, photoKey: key }));
  const mealWith = (photos) => aMeal('2027-03-24T12:00:00Z', 400, photos);
  const meals = [mealWith({ ...first, morePhotos: [second] }), mealWith(undone)];
  await send(meals);
  assert.deepEqual(await keptAfterHousekeeping(uid, keys), [true, true, true, true]);

  await send([...meals, mealWith(neverSent)].map(deletionOf));
  await send([mealWith({ photoId: undone.photoId })]);
  assert.deepEqual(await keptAfterHousekeeping(uid, keys), [false, false, true, false]);
});
