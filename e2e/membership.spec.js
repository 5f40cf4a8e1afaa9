import { DAY } from '@demilune/core/dates';
import { fireStoreEvent, setStore } from '../dev/fakeBilling/askStore.js';
import { storeBilling } from '../dev/fakeBilling/storeBilling.js';
import { callStandIns } from '../dev/callStandIns.js';
import { spendUsesElsewhere, useUpAllowance } from './support/allowance.js';
import { expect, test } from './support/app.js';

const SUBSCRIBE = 'Subscribe for £7.99 a month';
const CONSENTED = { profile: { aiConsent: true } };

const row = (app, title) => app.page.getByRole('button', { name: new RegExp(`^${title}`) });

async function openMembership(app) {
  await app.button('Settings').click();
  await row(app, 'Membership').click();
}

/** Collects the addresses of photo uploads and AI calls from now on. */
function watchAiRequests(page) {
  const sent = [];
  page.on('request', (request) => {
    if (/\/(putPhoto|analyze\w+)$/.test(request.url())) sent.push(request.url());
  });
  return sent;
}

test('check 5: with 3 uses spent, a label scan opens the Paywall and sends no request', async ({
  app,
  page,
}) => {
  await app.signIn(CONSENTED);
  await useUpAllowance(app);
  const sent = watchAiRequests(page);

  await app.quickAdd('Ingredient scan');
  await expect(app.text('They come back at midnight.')).toBeVisible();
  await expect(page.getByRole('radio', { name: /Weekly.*£2\.99/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Monthly.*Save 38%.*£7\.99/ })).toBeChecked();

  for (const [width, height] of [
    [320, 568],
    [375, 667],
    [360, 720],
  ]) {
    await page.setViewportSize({ width, height });
    for (const name of [SUBSCRIBE, 'Restore', 'Terms', 'Privacy'])
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  }
  await app.button('Terms').click();
  await app.button('Back').click();
  await app.button('Close').click();
  await app.quickAdd('Ingredient scan');
  await app.button('Type it instead').click();
  await expect(page.getByRole('textbox').first()).toBeVisible();

  expect(sent).toEqual([]);
  expect(await app.switches()).toMatchObject({ uploads: 0, modelCalls: 0 });
});

test('she is refused by the server, buys, goes on with her photo, cancels and expires', async ({
  app,
  page,
}) => {
  // Once the app has caught up, it cannot hear of the spent uses until the server refuses.
  const known = page.waitForResponse('**/getEntitlement', { timeout: 0 });
  await app.signIn();
  await app.quickAdd('Meal camera');
  await expect(app.text('We never send it your name')).toBeVisible();
  await app.button('Agree and continue').click();
  await known;

  await spendUsesElsewhere(app);
  await app.choosePhoto('meal-salmon.jpg');
  await page.getByRole('radio', { name: /Weekly/ }).click();
  await app.button('Subscribe for £2.99 a week').click();
  await expect(app.text('Welcome to membership')).toBeVisible();
  await app.button('Continue').click();
  await expect(app.text('Grilled salmon')).toBeVisible();
  await app.button('Save meal').click();

  await openMembership(app);
  await expect(
    page.getByRole('progressbar', { name: '46 of 50 AI uses left today' }),
  ).toBeVisible();
  await expect(app.text('Renews on')).toBeVisible();
  const [store] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: /^Manage in the store/ }).click(),
  ]);
  await store.getByRole('button', { name: 'Cancel renewal' }).click();
  await store.getByRole('button', { name: 'Resume renewal' }).waitFor();
  await store.close();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.text('You keep everything until then.')).toBeVisible();
  await expect(app.text('of 50 left')).toBeVisible();

  await app.button('Dev panel').click();
  await app.button('Expire').click();
  await app.button('Close').click();
  await expect(app.text('Your membership ended on')).toBeVisible();
  await expect(app.text('of 3 left')).toBeVisible();
});

test('each way that a purchase can end is explained, and Restore finds only her own', async ({
  app,
}) => {
  await app.signIn(CONSENTED);
  await setStore(app.uid, { shop: 'unreachable', purchase: 'cancelled' });
  await openMembership(app);
  await app.button('See plans').click();
  await expect(app.text('We can’t reach the store')).toBeVisible();
  await setStore(app.uid, { shop: 'open' });
  await app.button('Try again').click();

  await app.button(SUBSCRIBE).click();
  await expect(app.text('you haven’t been charged')).toBeVisible();
  await setStore(app.uid, { purchase: 'fails' });
  await app.button(SUBSCRIBE).click();
  await expect(app.text('The store couldn’t finish the purchase')).toBeVisible();
  await app.button('Restore').click();
  await expect(app.text('We found no current membership')).toBeVisible();

  const other = await callStandIns('POST', '/logins', { email: `b${app.email}`, subscriber: true });
  await setStore(app.uid, { shopper: other.uid });
  await app.button('Restore').click();
  await expect(app.text('belongs to another Demilune account')).toBeVisible();

  const oldPhone = `old-${app.uid}`;
  await storeBilling(() => oldPhone).purchase('month');
  await setStore(app.uid, { shopper: oldPhone });
  await app.button('Restore').click();
  await app.button('Continue').click();
  await expect(app.text('of 50 left')).toBeVisible();
});

test('a pending payment, and one cut off before it was confirmed, finish at the next start', async ({
  app,
  page,
}) => {
  await app.signIn(CONSENTED);
  await setStore(app.uid, { purchase: 'pending' });
  await openMembership(app);
  await app.button('See plans').click();
  await app.button(SUBSCRIBE).click();
  await expect(app.text('Waiting for the store')).toBeVisible();
  await app.restart();
  await openMembership(app);
  await expect(app.text('Your payment needs approval first')).toBeVisible();
  await app.button('See plans').click();
  await app.button('Check again').click();
  await expect(app.text('The store hasn’t approved it yet.')).toBeVisible();
  await fireStoreEvent(app.uid, 'approve');
  await app.restart();
  await expect(app.text('Welcome to membership')).toBeVisible();

  await fireStoreEvent(app.uid, 'refund');
  await setStore(app.uid, { purchase: 'succeeds' });
  await openMembership(app);
  await expect(app.text('Your membership was refunded')).toBeVisible();
  await page.route('**/confirmPurchase', (route) => route.abort());
  await app.button('See plans').click();
  await app.button(SUBSCRIBE).click();
  await expect(app.text('there’s no need to buy again')).toBeVisible();
  await expect(app.button('Try again')).toBeVisible();

  // With the shop out of reach, only the receipt kept on the phone can finish it.
  await setStore(app.uid, { shop: 'unreachable' });
  await page.unroute('**/confirmPurchase');
  await app.restart();
  await expect(app.text('Welcome to membership')).toBeVisible();
});

test('a cancellation and a refund whose events are lost still reach her plan', async ({
  app,
  page,
}) => {
  await app.signIn({ subscriber: true });
  await setStore(app.uid, { events: 'lost' });
  await openMembership(app);
  await row(app, 'Restore purchase').click();
  await expect(app.text('Your membership is restored.')).toBeVisible();

  for (const [event, text] of [
    ['cancel', 'Won’t renew'],
    ['refund', 'Your membership was refunded'],
  ]) {
    await fireStoreEvent(app.uid, event);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(app.text(text)).toBeVisible();
  }
  await expect(app.text('of 3 left')).toBeVisible();
  await expect(app.text('Your membership is restored.')).toBeHidden();
});

test('offline, her uses return at midnight and she is a subscriber until her expiry', async ({
  app,
  page,
}) => {
  await app.signIn({ ...CONSENTED, subscriber: true, at: Date.now() });
  await useUpAllowance(app);
  await app.quickAdd('Ingredient scan');
  await expect(app.text('Yours start again at midnight.')).toBeVisible();

  await app.goOffline();
  await app.restart();
  await openMembership(app);
  const uses = (name) => page.getByRole('progressbar', { name, exact: true });
  await expect(uses('0 of 50 AI uses left today')).toBeVisible();
  await page.clock.fastForward(DAY);
  await expect(uses('50 of 50 AI uses left today')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 31 * DAY);
  await page.clock.fastForward(DAY);
  await expect(uses('3 of 3 AI uses left today')).toBeVisible();
  await expect(app.text('was due to renew')).toBeVisible();
});
