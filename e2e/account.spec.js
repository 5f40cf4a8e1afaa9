import { randomInt } from 'node:crypto';
import { anOnboarding } from '@demilune/core/testing';
import { markAsDeleted } from '@demilune/functions/src/accounts/deletion.js';
import { firebasePorts } from '@demilune/functions/src/platform/firebasePorts.js';
import { callStandIns } from '../dev/callStandIns.js';
import { loopbackSignIn } from '../dev/signIn/loopbackSignIn.js';
import { driveApp, expect, test } from './support/app.js';

const atHome = (app) => expect(app.button('Quick add')).toBeVisible();
const atOnboarding = (app) => expect(app.field('Year of birth')).toHaveValue('');
const atSignIn = (app) => expect(app.button('Continue with email')).toBeVisible();

const holdsNothingOf = ({ page }, uid) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(uid);

const messagesTo = async (recipient) =>
  (await callStandIns('GET', '/sign-in/inbox')).filter(({ to }) => to.startsWith(recipient));

async function askForCode(app, field, typed) {
  await app.field(field).fill(typed);
  await app.button('Send code').click();
}

/** Pastes the whole of the newest message, as a long press on it would. */
async function pasteCode(app, recipient) {
  await app.field('Code').waitFor();
  const [{ text }] = await messagesTo(recipient);
  await app.field('Code').fill(text);
}

async function signInByEmail(app, email = app.email) {
  await app.button('Continue with email').click();
  await askForCode(app, 'Email address', email);
  await pasteCode(app, email);
}

async function changeASetting(app) {
  const setting = app.page.getByRole('switch', { name: /^Hide/ });
  await app.button('Settings').click();
  await setting.click();
  await expect(setting).toBeChecked();
}

async function openProvider(app) {
  const [page] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.button('Continue with Test ID').click(),
  ]);
  return driveApp(page);
}

test('an emailed code signs her in, after a slip, a resend and a lost answer', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await atSignIn(app);
  await app.goOffline();
  await app.restart();
  await app.button('Try again').click();
  await expect(app.text('You’re offline')).toBeVisible();
  await app.goOnline();

  await app.button('Continue with email').click();
  await askForCode(app, 'Email address', 'ana@example');
  await expect(app.text('Enter a whole address')).toBeVisible();
  await askForCode(app, 'Email address', ` ${app.email.toUpperCase()} `);
  await app.field('Code').pressSequentially('000000');
  await expect(app.text('Tries left: 4')).toBeVisible();

  // Half a minute passes, on the phone and on the server.
  await page.clock.setSystemTime(Date.now() + 30_000);
  await firebasePorts()
    .db.doc(`signInCodes/${loopbackSignIn().fingerprint(app.email)}`)
    .update({ resendAt: 0 });
  await app.button('Send a new code').click();
  await expect(app.text('A new code is on its way')).toBeVisible();
  expect(await messagesTo(app.email)).toHaveLength(2);
  await page.route('**/verifyCode', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pasteCode(app, app.email);
  await app.button('Try again').click();
  await atOnboarding(app);
});

test('a phone code signs her in', async ({ app, page }) => {
  const line = randomInt(100_000, 1_000_000);
  await page.goto('/');
  await app.button('Use phone').click();
  await askForCode(app, 'Phone number', `07700 ${line}`);
  await expect(app.text('Start with + and your country code')).toBeVisible();
  await askForCode(app, 'Phone number', `+44 7700-${line}`);
  await pasteCode(app, `447700${line}@`);
  await atOnboarding(app);
});

test('the provider opens the account that has her address', async ({ app, page }) => {
  await callStandIns('POST', '/logins', {
    email: app.email,
    records: { changes: [anOnboarding()] },
  });
  await page.goto('/');
  const declined = await openProvider(app);
  await Promise.all([declined.page.waitForEvent('close'), declined.button('Cancel').click()]);
  await expect(app.button('Continue with Test ID').locator('[role=progressbar]')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();

  const provider = await openProvider(app);
  await provider.field('Or any address').fill(app.email);
  await provider.button('Continue').click();
  await atHome(app);
});

test('a passkey that she adds signs her in until she removes it', async ({
  app,
  page,
  context,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  async function openPasskeys() {
    await app.button('Settings').click();
    await app.button('Passkeys').click();
  }
  async function signOutAndUsePasskey() {
    await app.button('Back').click();
    await app.button('Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await holdsNothingOf(app, app.uid);
    await app.button('Use passkey').click();
  }

  await app.signIn();
  await openPasskeys();
  await app.button('Add a passkey').click();
  await expect(app.text('Added: Today')).toBeVisible();
  await signOutAndUsePasskey();

  await openPasskeys();
  await expect(app.text('Last used: Today')).toBeVisible();
  await app.button('Add a passkey').click();
  await expect(app.text('already has a passkey')).toBeVisible();
  await app.button(/^Remove ./).click();
  await app.button('Remove').click();
  await expect(app.text('Skip the code next time')).toBeVisible();
  await signOutAndUsePasskey();
  await expect(app.text('no longer belongs to an account')).toBeVisible();
});

test('her session outlasts a restart offline, and her queue outlasts the session', async ({
  app,
}) => {
  const { auth } = firebasePorts();
  await app.signIn();
  await app.goOffline();
  await app.restart();
  await changeASetting(app);
  await app.button('Sign out').click();
  await expect(app.text('1 record hasn’t synced yet')).toBeVisible();
  await app.button('Stay signed in').click();

  await app.page.goto('about:blank');
  await auth.updateUser(app.uid, { disabled: true });
  await app.goOnline();
  await app.page.goto('/');
  await app.button('Sign in again').click();
  await app.button('Not now').click();
  await app.button('Sign in again').click();
  await auth.updateUser(app.uid, { disabled: false });

  await signInByEmail(app, `other-${app.email}`);
  await atOnboarding(app);
  expect(await app.serverRecords('changes')).toHaveLength(1);
  await app.button('Sign out').click();

  await signInByEmail(app);
  await atHome(app);
  await expect.poll(() => app.serverRecords('changes')).toHaveLength(2);
});

test('check 12: deletion returns to Sign-in, and signing in again starts afresh', async ({
  app,
  browser,
}) => {
  const second = driveApp(await browser.newPage());
  await Promise.all([app.signIn({ historyDays: 1 }), second.page.goto('/')]);
  await second.signInAs(app.uid);
  await atHome(second);
  await second.goOffline();
  await changeASetting(second);

  await app.button('Settings').click();
  await app.button('Delete account').click();
  await expect(app.text('A subscription goes on until you cancel it')).toBeVisible();
  await app.goOffline();
  await expect(app.button('Delete my account')).toBeDisabled();
  await app.goOnline();
  await app.button('Delete my account').click();
  await app.button('Delete for good').click();
  await atSignIn(app);
  await holdsNothingOf(app, app.uid);

  await second.goOnline();
  await expect(second.text('Your account has been deleted')).toBeVisible();
  await holdsNothingOf(second, app.uid);
  await second.page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await second.page.close();
  for (const collection of ['changes', 'meals'])
    expect(await app.serverRecords(collection)).toEqual([]);

  await signInByEmail(app);
  await atOnboarding(app);
});

test('a phone that has lost its token still learns of the deletion', async ({ app, page }) => {
  await app.signIn();
  await page.goto('about:blank');
  await markAsDeleted(app.uid, firebasePorts());
  await firebasePorts().auth.deleteUser(app.uid);

  await page.goto('/');
  await expect(app.text('Your account has been deleted')).toBeVisible();
  await holdsNothingOf(app, app.uid);
});
