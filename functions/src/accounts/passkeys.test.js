import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '@demilune/core/dates';
import { auth, db, markDeleted } from '../testing/index.js';
import { addPasskey, anAuthenticator } from './testing/authenticator.js';
import { anAddress, aVisitor, uidOf } from './testing/index.js';

const aMember = async () => (await auth.createUser({ email: anAddress() })).uid;

async function aMemberWithAPasskey() {
  const [visitor, uid, phone] = [aVisitor(), await aMember(), anAuthenticator()];
  await addPasskey(visitor, uid, phone);
  const begin = async () => (await visitor.call('passkeySignIn', { action: 'begin' })).options;
  const finish = (credential) => visitor.call('passkeySignIn', { action: 'finish', credential });
  const signIn = async (quirks) => finish(phone.get(await begin(), quirks));
  return { visitor, uid, phone, begin, finish, signIn };
}

it('signs her in with a passkey that she added, and lists it without its key', async () => {
  const { visitor, uid, phone, signIn } = await aMemberWithAPasskey();
  const createdAt = visitor.ports.now();
  const lastUsedAt = visitor.wait(MINUTE);
  assert.equal(uidOf(await signIn()), uid);
  assert.deepEqual(await visitor.call('passkeys', { action: 'list' }, uid), {
    passkeys: [{ id: phone.id, name: 'Her phone', createdAt, lastUsedAt }],
  });
});

it('takes each challenge once, for five minutes', async () => {
  const { visitor, phone, begin, finish } = await aMemberWithAPasskey();
  const [used, late] = [await begin(), await begin()];
  await finish(phone.get(used));
  await assert.rejects(finish(phone.get(used)), { kind: 'passkeyFailed' });
  visitor.wait(5 * MINUTE);
  await assert.rejects(finish(phone.get(late)), { kind: 'passkeyFailed' });
});

it('refuses another site, another key, its own challenge and a phone left unlocked', async () => {
  const { phone, begin, finish, signIn } = await aMemberWithAPasskey();
  for (const quirks of [
    { origin: 'https://elsewhere.test' },
    { challenge: 'bWluZQ' },
    { verified: false },
  ])
    await assert.rejects(signIn(quirks), { kind: 'passkeyFailed' });
  await assert.rejects(finish(anAuthenticator(phone.id).get(await begin())), {
    kind: 'passkeyFailed',
  });
});

it('lets no one else list, remove or take over her passkey', async () => {
  const { visitor, uid, phone, signIn } = await aMemberWithAPasskey();
  const stranger = await aMember();
  assert.deepEqual(await visitor.call('passkeys', { action: 'remove', id: phone.id }, stranger), {
    passkeys: [],
  });
  await assert.rejects(addPasskey(visitor, stranger, anAuthenticator(phone.id)), {
    kind: 'passkeyExists',
  });
  await assert.rejects(visitor.call('passkeys', { action: 'list' }), { kind: 'signedOut' });
  assert.equal(uidOf(await signIn()), uid);
});

it('binds the challenge for adding a passkey to the account that asked', async () => {
  const [visitor, her, stranger] = [aVisitor(), await aMember(), await aMember()];
  const { options } = await visitor.call('passkeys', { action: 'begin' }, stranger);
  await assert.rejects(
    addPasskey(visitor, her, anAuthenticator(), { challenge: options.challenge }),
    { kind: 'passkeyFailed' },
  );
});

for (const [what, end] of Object.entries({
  'she removed it': ({ visitor, uid, phone }) =>
    visitor.call('passkeys', { action: 'remove', id: phone.id }, uid),
  'her account is marked deleted': ({ uid }) => markDeleted(uid),
  'her user is gone': ({ uid }) => auth.deleteUser(uid),
})) {
  it(`no longer knows a passkey once ${what}`, async () => {
    const member = await aMemberWithAPasskey();
    await end(member);
    await assert.rejects(member.signIn(), { kind: 'passkeyUnknown' });
  });
}

it('adds none past ten, or to a deleted account', async () => {
  const { visitor, uid } = await aMemberWithAPasskey();
  await Promise.all(Array.from({ length: 9 }, () => db.collection('passkeys').add({ uid })));
  await assert.rejects(addPasskey(visitor, uid, anAuthenticator()), { kind: 'tooManyPasskeys' });
  await markDeleted(uid);
  await assert.rejects(addPasskey(visitor, uid, anAuthenticator()), { kind: 'accountDeleted' });
});
