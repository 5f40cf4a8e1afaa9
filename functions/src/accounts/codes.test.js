import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { it } from 'node:test';
import { HOUR, MINUTE } from '@demilune/core/dates';
import { HOST } from '../../../dev/addresses.js';
import { auth, callOverHttp, db, markDeleted } from '../testing/index.js';
import { anAddress, aNumber, aVisitor, codeMailedTo, mailTo, uidOf } from './testing/index.js';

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

it('lets only the phone that used a code repeat it, if the answer was lost', async () => {
  const [visitor, to, hers] = [aVisitor(), anAddress(), randomUUID()];
  const attempt = (attemptId) =>
    visitor.call('verifyCode', { channel: 'email', to, code: visitor.sent[0], attemptId });
  await request(visitor, to);
  assert.equal(uidOf(await attempt(hers)), uidOf(await attempt(hers)));
  await assert.rejects(attempt(randomUUID()), { kind: 'codeExpired' });
  visitor.wait(10 * MINUTE);
  await assert.rejects(attempt(hers), { kind: 'codeExpired' });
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

it('gives five tries, after which the right code is refused and a new one is sent at once', async () => {
  const [visitor, to] = [aVisitor(), anAddress()];
  await request(visitor, to);
  for (const triesLeft of [4, 3, 2, 1, 0])
    await assert.rejects(verify(aVisitor(), to, otherThan(visitor.sent[0])), {
      kind: 'wrongCode',
      details: { triesLeft },
    });
  await assert.rejects(verify(visitor, to), { kind: 'codeExpired' });
  assert.ok(await signIn(to, visitor));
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

/** A visitor whose mail server answers with `greeting`, and any recipient with `toRecipient`. */
async function withMailServer(t, { greeting = '220 Hello', toRecipient }) {
  const server = createServer((socket) => {
    socket.write(`${greeting}\r\n`);
    socket.on('data', (line) => socket.write(`${/^RCPT/.test(line) ? toRecipient : '250 OK'}\r\n`));
    socket.on('error', () => socket.destroy());
  }).listen(0, HOST);
  t.after(() => server.close());
  await once(server, 'listening');
  return aVisitor({ settings: { SMTP_URL: `smtp://${HOST}:${server.address().port}` } });
}

it('tells a mailbox that does not exist from a failure of ours', async (t) => {
  for (const [toRecipient, kind] of [
    ['550 5.1.1 No such user', 'codeNotSent'],
    ['550 5.7.1 Relaying denied', 'mailOutage'],
    ['451 4.3.0 Try later', 'mailOutage'],
  ])
    await assert.rejects(request(await withMailServer(t, { toRecipient }), anAddress()), { kind });
});

it('counts an outage against no limit', async (t) => {
  const [visitor, to] = [await withMailServer(t, { greeting: '554 Not now' }), anAddress()];
  visitor.ports.signIn.hourlyLimitsByCaller.codes = 2;
  for (let tries = 0; tries < 6; tries += 1)
    await assert.rejects(request(visitor, to), { kind: 'mailOutage' });
  assert.ok(await signIn(to));
});

it('keeps her last code through an outage, which allows no endless guesses', async () => {
  const [visitor, hers, guessedAt] = [aVisitor(), anAddress(), anAddress()];
  await request(visitor, hers);
  visitor.wait(MINUTE);
  visitor.ports.signIn.send = async () => {
    await verify(visitor, guessedAt, '000000').catch(() => {});
    throw new Error('Timed out');
  };
  await assert.rejects(request(visitor, hers), { kind: 'mailOutage' });
  assert.ok(uidOf(await verify(visitor, hers)));

  for (const kind of [...Array(5).fill('mailOutage'), 'tooManyRequests'])
    await assert.rejects(request(visitor, guessedAt), { kind });
});

it('refuses what is not one address, and sends nothing', async () => {
  const visitor = aVisitor();
  for (const to of ['ana', 'a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com', 7])
    await assert.rejects(request(visitor, to), { kind: 'badRequest', details: { field: 'to' } });
  assert.deepEqual(visitor.sent, []);
});
