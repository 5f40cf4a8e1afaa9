import { stampOf } from '@demilune/core/dates';
import { aMeal } from '@demilune/core/testing';
import { expect, test } from './support/app.js';
import { cutRestoreShort, damageDrinks, deleteElsewhere } from './support/storage.js';

test('a full phone keeps her entry, and a damaged day comes back or says what it lost', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.button('Add 250 ml').click();
  await expect.poll(() => app.serverRecords('water')).toHaveLength(1);

  await app.quickAdd('Weight');
  await app.field('Weight').fill('59,5');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Setting the value exceeded the quota.', 'QuotaExceededError');
    };
  });
  await app.button('Save').click();
  await expect(app.text('this phone is full')).toBeVisible();
  await expect(app.field('Weight')).toHaveValue('59,5');

  await app.restart();
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes('pending\\":true'));
  await damageDrinks(app);
  await expect(app.text('Some records on this phone were damaged')).toBeVisible();
  await expect(app.button('250 of 2,000 ml')).toBeVisible();

  await app.goOffline();
  await app.button('Add 250 ml').click();
  await expect(app.button('500 of 2,000 ml')).toBeVisible();
  await damageDrinks(app);
  await expect(app.text(/^Drinks from .* before they had synced/)).toBeVisible();
  await app.goOnline();
  await expect(app.button('250 of 2,000 ml')).toBeVisible();
  await app.button('Got it').click();
  await expect(app.text('before they had synced')).toBeHidden();
});

test('a restore that was cut short says so after a restart, and finishes later', async ({
  app,
  page,
}) => {
  await cutRestoreShort(app);
  await expect(app.text('Part of your history isn’t on this phone yet')).toBeVisible();
  await app.button('Food log').click();
  await expect(app.text('some of it may be missing here')).toBeVisible();
  await app.button('Back').click();
  await app.button('Settings').click();
  await page.getByRole('button', { name: /^Export my records/ }).click();
  await expect(app.text('Export once it is all here')).toBeVisible();

  await app.button('Back').click();
  await app.goOnline();
  await expect(app.text(/your history/)).toBeHidden();
});

test('her edit of a meal that another phone deleted is offered as a new one', async ({
  app,
  page,
}) => {
  const at = new Date().setHours(14, 0, 0, 0);
  const meal = aMeal(stampOf(at - 60_000), 400);
  await app.signIn({ at, records: { meals: [meal] } });
  await app.button('Food log').click();
  await page.getByRole('button', { name: /^Rice bowl/ }).click();
  await app.goOffline();
  await deleteElsewhere(app, 'meals', meal);
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await app.button('Save changes').click();
  await expect(app.text('Meal updated')).toBeVisible();
  await app.button('Back').click();

  await app.goOnline();
  await expect(app.text(/You edited a meal .* deleted on another phone/)).toBeVisible();
  await app.button('Keep my version').click();
  await expect.poll(() => app.serverRecords('meals')).toMatchObject([{ type: 'dinner' }]);
});
