import { fireStoreEvent, setStore } from '../../dev/fakeBilling/askStore.js';
import { useUpAllowance } from '../support/allowance.js';
import { expect, test } from '../support/app.js';

const SUBSCRIBE = 'Subscribe for £7.99 a month';

async function shoot(app, text, name) {
  await expect(app.text(text).first()).toBeVisible();
  await app.shot(`membership-${name}`);
}

async function openMembership(app) {
  await app.page.getByRole('button', { name: /^Membership/ }).click();
}

test('From consent to the welcome', async ({ app, page }) => {
  await app.signIn();
  await useUpAllowance(app);
  await app.quickAdd('Ingredient scan');
  await shoot(app, 'Before you use the AI', 'consent');
  await app.button('Agree and continue').click();
  await shoot(app, SUBSCRIBE, 'paywall');

  for (const [purchase, text] of [
    ['cancelled', 'No purchase was made'],
    ['fails', 'couldn’t finish the purchase'],
    ['pending', 'Waiting for the store'],
  ]) {
    await setStore(app.uid, { purchase });
    await app.button(SUBSCRIBE).click();
    await shoot(app, text, `paywall-${purchase}`);
  }

  await app.button('Not approved? See plans').click();
  await setStore(app.uid, { purchase: 'succeeds' });
  await page.route('**/confirmPurchase', (route) => route.abort());
  await app.button(SUBSCRIBE).click();
  await shoot(app, 'We can’t reach Demilune', 'paywall-unconfirmed');
  await page.unroute('**/confirmPurchase');
  await app.button('Try again').click();
  await shoot(app, 'Welcome to membership', 'welcome');
});

test('A free member, and a store with nothing to show', async ({ app, page }) => {
  await app.signIn({ profile: { aiConsent: true } });
  await app.button('Settings').click();
  await openMembership(app);
  await page.getByRole('button', { name: /^Restore purchase/ }).click();
  await shoot(app, 'no current membership', 'page-free');

  await useUpAllowance(app);
  await page.route('**/getOffers', () => {}, { times: 1 });
  await app.quickAdd('Ingredient scan');
  await shoot(app, 'Up to 50 a day', 'paywall-loading');
  await app.button('Close').click();
  await setStore(app.uid, { shop: 'unreachable' });
  await app.quickAdd('Ingredient scan');
  await shoot(app, 'can’t reach the store', 'paywall-unreachable');
  await setStore(app.uid, { shop: 'empty' });
  await app.button('Try again').click();
  await shoot(app, 'Membership isn’t available', 'paywall-no-offers');
});

test('A subscriber', async ({ app }) => {
  await app.signIn({ subscriber: true, profile: { aiConsent: true } });
  await useUpAllowance(app);
  await app.quickAdd('Ingredient scan');
  await shoot(app, 'That’s all 50 for today', 'fair-use');

  await useUpAllowance(app, { left: 38 });
  await app.button('Settings').click();
  for (const [event, text] of [
    ['changePlan', 'Changes to Weekly'],
    ['cancel', 'Won’t renew'],
    ['grace', 'Payment due'],
    ['refund', 'was refunded'],
    ['hold', 'On hold'],
  ]) {
    await fireStoreEvent(app.uid, event);
    await openMembership(app);
    await shoot(app, text, `page-${event}`);
    await app.button('Back').click();
  }

  await app.button('Back').click();
  await app.quickAdd('Ingredient scan');
  await shoot(app, 'Your membership is on hold', 'paywall-on-hold');
});
