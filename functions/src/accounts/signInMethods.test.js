import assert from 'node:assert/strict';
import { it } from 'node:test';
import { configuredSignIn } from './configuredSignIn.js';
import { anAddress, aNumber, aVisitor } from './testing/index.js';

const MAIL_FROM = 'hello@demilune.test';
const visitorWith = (settings) => aVisitor({ signIn: configuredSignIn(settings) });

it('offers only the ways in that are configured', async () => {
  for (const [settings, offered] of [
    [{}, []],
    [{ MAIL_FROM }, ['email']],
    [{ MAIL_FROM, SMS_ADDRESS: '{number}@texts.test' }, ['email', 'phone']],
    [{ PASSKEY_DOMAIN: 'demilune.test' }, ['passkey']],
  ]) {
    const methods = await visitorWith(settings).call('signInMethods', {});
    assert.deepEqual(
      Object.keys(methods).filter((name) => methods[name]),
      offered,
    );
  }
});

it('refuses a way in that is not configured', async () => {
  for (const [name, data] of [
    ['requestCode', { channel: 'phone', to: aNumber() }],
    ['verifyCode', { channel: 'email', to: anAddress(), code: '123456' }],
    ['passkeySignIn', { action: 'begin' }],
  ])
    await assert.rejects(visitorWith({}).call(name, data), { kind: 'signInMethodOff' });
});

it('names a setting that is wrong', () => {
  assert.throws(() => configuredSignIn({ MAIL_FROM, SMS_ADDRESS: 'texts.test' }), /SMS_ADDRESS/);
  assert.throws(() => configuredSignIn({ SIGN_IN_KEY: 'short' }).fingerprint('a'), /SIGN_IN_KEY/);
});

it('names an SMTP password that would be misread, without quoting it', () => {
  const withPassword = (password) =>
    configuredSignIn({ MAIL_FROM, SMTP_URL: `smtps://ana@example.com:${password}@mail.test:465` });
  for (const password of ['Secret/x', '123/Secret', 'Secret#x', 'Secret?x'])
    assert.throws(
      () => withPassword(password),
      ({ message }) => message.includes('%2F') && !message.includes('Secret'),
    );
  assert.ok(withPassword('Secret%2Fx').methods.email);
});
