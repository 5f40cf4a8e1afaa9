import assert from 'node:assert/strict';
import { it } from 'node:test';
import { callOverHttp, newUid, signedIn, testPorts } from '../testing/index.js';
import { aVisitor } from './testing/index.js';
import { aMemberWithEverything, upload } from './testing/members.js';
import { placesHolding } from './testing/search.js';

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
