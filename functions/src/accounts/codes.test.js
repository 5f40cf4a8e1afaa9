import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR, MINUTE } from '@demilune/core/dates';
import { HOST } from '../../../dev/addresses.js';
import { auth, callOverHttp, db, markDeleted } from '../testing/index.js';
import { anAddress, aNumber, aVisitor, codeMailedTo, mailTo, uidOf } from './testing/index.js';
import { once } from 'node:events';
import { createServer } from 'node:net';

const request = (visitor, to) => visitor.call('requestCode', { channel: 'email', to });
const verify = (visitor, to, code = visitor.sent.at(-1)) =>
  visitor.call('verifyCode', { channel: 'email', to, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function signIn(to, visitor = aVisitor()) {
  await request(visitor, to);
  return uidOf(await verify(visitor, to));
}

it('mails a code that opens one account, however she types her address', async () => {
  const to = anAddress();
  await callOverHttp('requestCode', { channel: 'email', to: ` ${to.toUpperCase()} ` });
  const code = await codeMailedTo(to);
  assert.equal((await mailTo(to))[0].subject, `${code} is your Demilune code`);

  const uid = uidOf(await callOverHttp('verifyCode', { channel: 'email', to, code }));
  const { email, emailVerified } = await auth.getUser(uid);
  assert.deepEqual([email, emailVerified], [to, true]);
  assert.equal(await signIn(to), uid);
});

it('sends a phone code through the mail-to-SMS address', async () => {
  const visitor = aVisitor({ settings: { SMS_ADDRESS: '{number}@texts.test' } });
  const number = aNumber();
  const to = number.replace(/(.{3})(.{4})(.{3})/, '$1 $2-$3 ');
  await visitor.call('requestCode', { channel: 'phone', to });
  const code = await codeMailedTo(`${number.slice(1)}@texts.test`);

  const uid = uidOf(await visitor.call('verifyCode', { channel: 'phone', to, code }));
  assert.equal((await auth.getUser(uid)).phoneNumber, number);
});

it('stores neither the code nor the address', async () => {
  const [visitor, to] = [aVisitor(), anAddress()];
  await request(visitor, to);
  const stored = await db.doc(`signInCodes/${visitor.ports.signIn.fingerprint(to)}`).get();
  const texts = Object.values(stored.data()).filter((value) => typeof value === 'string');
  assert.equal(texts.length, 1);
  assert.match(texts[0], /^[0-9a-f]{64}$/);
});

it('takes a code once', async () => {
  const [visitor, to] = [aVisitor(), anAddress()];
  await signIn(to, visitor);
  await assert.rejects(verify(visitor, to), { kind: 'codeExpired' });
});

it('takes a code for ten minutes', async () => {
  const [visitor, prompt, late] = [aVisitor(), anAddress(), anAddress()];
  await request(visitor, prompt);
  await request(visitor, late);
  visitor.wait(10 * MINUTE - 1);
  assert.ok(uidOf(await verify(visitor, prompt, visitor.sent[0])));
  visitor.wait(1);
  await assert.rejects(verify(visitor, late), { kind: 'codeExpired' });
});

it('gives five tries, after which even the right code is refused', async () => {
  const [visitor, to] = [aVisitor(), anAddress()];
  await request(visitor, to);
  for (const triesLeft of [4, 3, 2, 1, 0])
    await assert.rejects(verify(aVisitor(), to, otherThan(visitor.sent[0])), {
      kind: 'wrongCode',
      details: { triesLeft },
    });
  await assert.rejects(verify(visitor, to), { kind: 'codeExpired' });
});

it('keeps the code on a repeat within 30 seconds, and replaces it after that', async () => {
  const [visitor, to] = [aVisitor(), anAddress()];
  assert.deepEqual(await request(visitor, to), { resendInSeconds: 30 });
  visitor.wait(20_000);
  assert.deepEqual(await request(visitor, to), { resendInSeconds: 10 });
  assert.equal(visitor.sent.length, 1);

  visitor.wait(10_000);
  await request(visitor, to);
  await assert.rejects(verify(visitor, to, visitor.sent[0]), { kind: 'wrongCode' });
  assert.ok(uidOf(await verify(visitor, to)));
});

it('sends one recipient 5 codes an hour and 12 a day, whoever asks', async () => {
  const [visitor, to] = [aVisitor(), anAddress()];
  async function requestEachMinute(times) {
    for (let sent = 0; sent < times; sent += 1) {
      await request(visitor, to);
      visitor.wait(MINUTE);
    }
  }
  const refusedFor = (minutes) =>
    assert.rejects(request(aVisitor({ now: visitor.ports.now }), to), {
      kind: 'tooManyRequests',
      details: { retryAfterSeconds: minutes * 60 },
    });

  await requestEachMinute(5);
  await refusedFor(55);
  for (const times of [5, 2]) {
    visitor.wait(HOUR);
    await requestEachMinute(times);
  }
  await refusedFor(22 * 60 - 12);
});

it('limits what one caller may ask for and guess in an hour', async () => {
  const visitor = aVisitor();
  visitor.ports.signIn.hourlyLimitsByCaller = { codes: 2, guesses: 1 };
  const to = anAddress();
  await signIn(anAddress(), visitor);
  await request(visitor, to);

  await assert.rejects(request(visitor, anAddress()), { kind: 'tooManyRequests' });
  await assert.rejects(verify(visitor, to), { kind: 'tooManyRequests' });
  assert.ok(await signIn(anAddress()));
  visitor.wait(HOUR);
  assert.ok(await signIn(to, visitor));
});

it('answers the same for a member and a stranger, without asking who is which', async () => {
  const member = anAddress();
  await signIn(member);
  for (const to of [member, anAddress()]) {
    const visitor = aVisitor({ auth: null });
    await assert.rejects(verify(visitor, to, '123456'), { kind: 'codeExpired' });
    assert.deepEqual(await request(visitor, to), { resendInSeconds: 30 });
    await assert.rejects(verify(visitor, to, otherThan(visitor.sent[0])), {
      details: { triesLeft: 4 },
    });
  }
});

it('never signs her into an account that someone opened with her unverified address', async () => {
  const to = anAddress();
  const squatter = await auth.createUser({ email: to, password: 'not hers' });
  const uid = await signIn(to);
  assert.notEqual(uid, squatter.uid);
  assert.equal((await auth.getUserByEmail(to)).uid, uid);
  assert.notEqual((await auth.getUser(squatter.uid)).email, to);
});

it('starts afresh after a deletion that stopped short of the Auth user', async () => {
  const to = anAddress();
  const former = await signIn(to);
  await markDeleted(former);
  assert.notEqual(await signIn(to), former);
});

it('says when the mail server refuses, and lets her try again at once', async (t) => {
  const refusing = createServer((socket) => socket.end('554 Not now\r\n')).listen(0, HOST);
  t.after(() => refusing.close());
  await once(refusing, 'listening');
  const to = anAddress();
  const settings = { SMTP_URL: `smtp://${HOST}:${refusing.address().port}` };
  await assert.rejects(request(aVisitor({ settings }), to), { kind: 'codeNotSent' });
  assert.ok(await signIn(to));
});

it('refuses what is not one address, and sends nothing', async () => {
  const visitor = aVisitor();
  for (const to of ['ana', 'a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com', 7])
    await assert.rejects(request(visitor, to), { kind: 'badRequest', details: { field: 'to' } });
  assert.deepEqual(visitor.sent, []);
});
