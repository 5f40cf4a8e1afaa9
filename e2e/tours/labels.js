import { readFile } from 'node:fs/promises';
import { HOUR, stampOf } from '@demilune/core/dates';
import { aScan, LISTS } from '../../app/src/features/labels/testing/scans.js';
import { folderMedia } from '../../dev/fakeMediaStore/server.js';
import { expect, test } from '../support/app.js';

const profile = { aiConsent: true };
const hoursAgo = (hours) => stampOf(Date.now() - hours * HOUR);
const row = (page, name, role = 'button') => page.getByRole(role, { name: new RegExp(`^${name}`) });

async function openHistory(app) {
  const scans = [
    aScan(hoursAgo(1), LISTS.granola, { name: 'Almond granola', photoKey: 'label-granola' }),
    aScan(hoursAgo(2), LISTS.muesli),
    aScan(hoursAgo(24), LISTS.sweets, { name: 'Fruit gums', photoKey: 'label-sweets' }),
    aScan(hoursAgo(25), LISTS.crackers, { complete: false, photoKey: 'label-cut-off' }),
    aScan(hoursAgo(96), LISTS.french, { name: 'Brioche from the bakery by the station' }),
  ];
  await app.signIn({ profile, records: { scans } });
  for (const { photoKey } of scans.filter((scan) => scan.photoKey)) {
    const jpeg = await readFile(new URL(`../../dev/samples/${photoKey}.jpg`, import.meta.url));
    await folderMedia(process.env.DEMILUNE_DATA).write(app.uid, photoKey, jpeg);
  }
  await app.quickAdd('Ingredient scan');
  await app.button('History').click();
}

test('The camera, and readings that fail', async ({ app, page, context }) => {
  await app.signIn({ profile });
  await app.quickAdd('Ingredient scan');
  await expect(app.text('Demilune needs the camera')).toBeVisible();
  await app.shot('labels-camera-denied');

  await context.grantPermissions(['camera']);
  await app.button('Allow camera').click();
  await page.getByRole('switch', { name: 'Torch' }).click();
  await app.shot('labels-camera');

  const heldCall = new Promise((hold) => page.route('**/analyzeLabel', hold));
  await app.choosePhoto('label-granola.jpg');
  const call = await heldCall;
  await app.shot('labels-reading');
  await call.abort();
  await expect(app.text('This label wasn’t read')).toBeVisible();
  await app.shot('labels-failed');

  await app.button('Retake photo').click();
  await page.unroute('**/analyzeLabel');
  await app.choosePhoto('no-food.jpg');
  await expect(app.text('No ingredient list found')).toBeVisible({ timeout: 25_000 });
  await app.shot('labels-no-list');

  await app.button('Retake photo').click();
  await app.goOffline();
  await app.shot('labels-camera-offline');
});

test('Questions', async ({ app }) => {
  await app.signIn({ profile });
  await app.quickAdd('Ingredient scan');
  await app.choosePhoto('label-ham-blurred.jpg');
  await expect(app.text('Does the list end at')).toBeVisible({ timeout: 25_000 });
  await app.shot('labels-question');
  await app.button('There’s more: add a photo').click();
  await app.choosePhoto('label-ham-rest.jpg');
  await expect(app.text('Choose with caution')).toBeVisible({ timeout: 25_000 });
  await app.shot('labels-joined');

  await app.button('Edit').click();
  await app.field('Ingredients').fill('Water, sugar, lemon juice, salt, aspartane, dried zorbex');
  await app.shot('labels-type-question');
  await app.button('Save').click();
  await app.shot('labels-result-question');
  await app.text('Not recognised').scrollIntoViewIfNeeded();
  await app.shot('labels-result-unrecognised');
});

test('Typing a list', async ({ app }) => {
  await app.signIn({ profile });
  await app.quickAdd('Ingredient scan');
  await app.button('History').click();
  await app.shot('labels-history-empty');
  await app.button('Scan a label').click();
  await app.button('Type the list').click();
  await app.shot('labels-type-empty');
  await app.field('Ingredients').fill(LISTS.sweets);
  await app.shot('labels-type');
  await app.button('Save').click();
  await app.shot('labels-result-occasional');
  await app.button('Name this product').click();
  await app.shot('labels-name');
});

test('Results', async ({ app, page }) => {
  await openHistory(app);
  await row(page, 'Almond granola').click();
  await app.shot('labels-result');
  await app.button('Delete scan').scrollIntoViewIfNeeded();
  await app.shot('labels-result-end');
  await app.button('View photo').click();
  await app.button('Zoom in').click();
  await app.shot('labels-photo');
  await app.button('Close').click();
  await app.button('Back').click();
  await row(page, 'Wholegrain oats').click();
  await app.shot('labels-result-friendly');
  await app.button('Back').click();
  await row(page, 'Brioche').click();
  await app.shot('labels-result-foreign');
  await app.button('Back').click();
  await row(page, 'Wholemeal').click();
  await app.shot('labels-result-partial');
  await app.button('Correct the text').click();
  await app.shot('labels-correct');
});

test('History and comparing', async ({ app, page }) => {
  await openHistory(app);
  await app.shot('labels-history');
  await app.field('Search scans').fill('aspartame');
  await app.shot('labels-history-no-match');
  await app.button('Show all scans').click();
  await app.button('Compare').click();
  await row(page, 'Almond granola', 'checkbox').click();
  await app.shot('labels-history-picking');
  await row(page, 'Fruit gums', 'checkbox').click();
  await app.shot('labels-compare');
});
