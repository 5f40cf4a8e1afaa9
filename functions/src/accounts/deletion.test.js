import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { DAY, HOUR } from '@demilune/core/dates';
import { createMember } from '../../../dev/logins/createMember.js';
import { believableHistory } from '../../../dev/logins/history.js';
import * as putPhoto from '../media/putPhoto.js';
import { accountRef } from '../platform/account.js';
import { perform } from '../platform/callable.js';
import { callOverHttp, db, newUid, signedIn, testPorts } from '../testing/index.js';
import { aJpeg } from '../testing/photos.js';
import { keepHouse } from './housekeeping.js';
import { addPasskey, anAuthenticator } from './testing/authenticator.js';
import { anAddress, aVisitor } from './testing/index.js';
import { placesHolding } from './testing/search.js';

async function upload(uid, ports) {
  const data = { photoId: randomUUID(), jpeg: (await aJpeg()).toString('base64') };
  return (await perform(putPhoto, { uid, data }, ports)).photoKey;
}

async function aMemberWithEverything(visitor) {
  const email = anAddress();
  const records = believableHistory({ days: 1, now: Date.now() });
  const uid = await createMember({ email, records, subscriber: true }, visitor.ports);
  await Promise.all([
    upload(uid, visitor.ports),
    addPasskey(visitor, uid, anAuthenticator()),
    db.collection('aiUsage').doc(uid).set({ count: 2 }),
    db.collection('receipts').add({ uid }),
  ]);
  return { uid, email };
}

// Tests go back in time rather than running housekeeping ahead of it, which would sweep up what
// other tests are using.
function aVisitorAgo(ms, overrides) {
  const visitor = aVisitor(overrides);
  visitor.wait(-ms);
  return visitor;
}

it('leaves nothing of hers in the emulators but the mark, and all of anyone else', async () => {
  const visitor = aVisitor();
  const [her, other] = await Promise.all([visitor, visitor].map(aMemberWithEverything));
  const others = await placesHolding(other.uid, other.email);
  assert.deepEqual(
    new Set(others.map((place) => place.split('/')[0])),
    new Set(['accounts', 'aiUsage', 'entitlements', 'passkeys', 'receipts', 'users', 'Auth']),
  );

  await visitor.call('deleteAccount', {}, her.uid);

  assert.deepEqual(await placesHolding(her.uid, her.email), [`accounts/${her.uid}`]);
  assert.deepEqual(await placesHolding(other.uid, other.email), others);
});

it('refuses her token from then on, and tells a phone that has none', async () => {
  const her = await signedIn();
  const statusOf = (uid) => callOverHttp('accountStatus', { uid });
  assert.deepEqual(await statusOf(her.uid), { deleted: false });
  assert.deepEqual(await statusOf(newUid()), { deleted: false });

  await assert.rejects(callOverHttp('deleteAccount', { uid: her.uid }), { kind: 'signedOut' });
  await callOverHttp('deleteAccount', {}, her);

  assert.deepEqual(await statusOf(her.uid), { deleted: true });
  await assert.rejects(upload(her.uid, testPorts()), { kind: 'accountDeleted' });
  await assert.rejects(statusOf(`${her.uid}/photos/one`), { kind: 'badRequest' });
});

it('finishes an interrupted deletion in housekeeping, trying again until it can', async () => {
  const media = { ...testPorts().media, removeAll: () => Promise.reject(new Error('unavailable')) };
  const visitor = aVisitorAgo(2 * HOUR, { media });
  const { uid, email } = await aMemberWithEverything(aVisitor());
  assert.deepEqual(await visitor.call('deleteAccount', {}, uid), { deleted: true });
  await assert.rejects(keepHouse(testPorts({ media })), /unavailable/);
  await db.doc(`users/${uid}/water/late`).set({ ml: 250 });

  await keepHouse(testPorts());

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

  await keepHouse(testPorts());

  assert.deepEqual([await remaining(old), await remaining(fresh)], [0, 3]);
});

it('throws out a photo that no record came to show', async () => {
  const [uid, ports] = [newUid(), testPorts()];
  const photoKey = await upload(uid, aVisitorAgo(31 * DAY).ports);
  await keepHouse(ports);
  assert.equal(await ports.media.read(uid, photoKey), undefined);
});
