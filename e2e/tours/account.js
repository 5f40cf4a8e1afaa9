import { firebasePorts } from '@demilune/functions/src/platform/firebasePorts.js';
import { expect, test } from '../support/app.js';

test('Sign-in and its code', async ({ app, page }) => {
  await page.goto('/');
  await app.button('Continue with email').waitFor();
  await app.shot('account-sign-in');

  await app.button('Use phone').click();
  await app.field('Phone number').fill('07700 900123');
  await app.button('Send code').click();
  await app.shot('account-phone');

  await app.button('Back').click();
  await app.button('Continue with email').click();
  await app.field('Email address').fill(app.email);
  await app.button('Send code').click();
  await app.field('Code').fill('000000');
  await expect(app.text('Tries left')).toBeVisible();
  await app.field('Code').fill('481');
  await app.shot('account-code');

  await app.goOffline();
  await app.restart();
  await app.button('Try again').waitFor();
  await app.shot('account-sign-in-offline');
});

test('Restoring', async ({ app, page }) => {
  const held = new Promise((resolve) => page.route('**/syncLogs', resolve));
  await app.signIn({ onboarded: false });
  await app.shot('account-restoring');
  await app.goOffline();
  await (await held).abort();
  await app.button('Try again').click();
  await app.shot('account-restoring-offline');
});

test('An expired session', async ({ app }) => {
  await app.signIn();
  await firebasePorts().auth.updateUser(app.uid, { disabled: true });
  await app.restart();
  await app.button('Sign in again').waitFor();
  await app.shot('account-expired');
  await app.button('Sign in again').click();
  await app.shot('account-sign-in-again');
});

test('Passkeys, signing out and deletion', async ({ app }) => {
  await app.signIn();
  await app.button('Settings').click();
  await app.button('Passkeys').click();
  await app.button('Add a passkey').waitFor();
  await app.shot('account-passkeys-empty');

  for (const [name, lastUsedAt] of Object.entries({
    'iPhone 17': Date.now(),
    'Pixel Tablet': null,
  }))
    await firebasePorts()
      .db.collection('passkeys')
      .add({ uid: app.uid, id: name, name, createdAt: Date.now(), lastUsedAt });
  await app.button('Back').click();
  await app.button('Passkeys').click();
  await app.button('Remove iPhone 17').waitFor();
  await app.shot('account-passkeys');

  await app.button('Back').click();
  await app.button('Delete account').scrollIntoViewIfNeeded();
  await app.shot('account-section');
  await app.button('Sign out').click();
  await app.shot('account-sign-out');
  await app.button('Stay signed in').click();

  await app.button('Delete account').click();
  await app.shot('account-delete');
  await app.button('Delete my account').click();
  await app.shot('account-delete-question');
  await app.button('Delete for good').click();
  await app.button('Continue with email').waitFor();
  await app.shot('account-deleted');
});

test('The account while offline', async ({ app, page }) => {
  await app.signIn();
  await app.button('Settings').click();
  await app.button('Passkeys').waitFor();
  await app.goOffline();
  await page.getByRole('switch', { name: /^Hide/ }).click();
  await app.button('Sign out').click();
  await app.button('Sign out anyway').waitFor();
  await app.shot('account-sign-out-unsent');
  await app.button('Stay signed in').click();

  await app.button('Passkeys').click();
  await app.shot('account-passkeys-offline');
  await app.button('Back').click();
  await app.button('Delete account').click();
  await app.shot('account-delete-offline');
});
