import { stampOf } from '@demilune/core/dates';
import { aMeal } from '@demilune/core/testing';
import { expect, test } from './support/app.js';
import {
  cutRestoreShort,
  damageDrinks,
  deleteElsewhere,
  editElsewhere,
} from './support/storage.js';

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
  await page.waitForFunction(() => !Object.values(localStorage).join().includes('"pending":true'));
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

test('her edit joins another phone’s, and is offered back if that phone deleted the meal', async ({
  app,
  page,
}) => {
  const onServer = () => app.serverRecords('meals');
  const openMeal = () => page.getByRole('button', { name: /^Rice bowl/ }).click();
  async function saveAs(type) {
    await page.getByRole('radio', { name: type }).click();
    await app.button('Save changes').click();
  }
  const meal = aMeal(stampOf(Date.now() - 60_000), 400);
  await app.signIn({ records: { meals: [meal] } });
  await app.button('Food log').click();

  await openMeal();
  const items = [{ ...meal.items[0], grams: 200 }];
  await editElsewhere(app, 'meals', meal, { items });
  await saveAs('Snack');
  await expect.poll(onServer).toMatchObject([{ type: 'snack', items }]);

  // The deletion arrives while she has the meal open.
  await openMeal();
  await app.goOffline();
  await deleteElsewhere(app, 'meals', (await onServer())[0]);
  await app.goOnline();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"deleted":true'));
  await saveAs('Breakfast');
  await app.button('Keep my version').click();
  await expect.poll(onServer).toMatchObject([{ type: 'breakfast' }]);

  // And now only after she has saved.
  await openMeal();
  await app.goOffline();
  await deleteElsewhere(app, 'meals', (await onServer())[0]);
  await saveAs('Dinner');
  await app.button('Previous day').waitFor();
  await app.button('Back').click();
  await app.goOnline();
  await expect(app.text(/You edited a meal .* deleted on another phone/)).toBeVisible();
  await app.button('Keep my version').click();
  await expect.poll(onServer).toMatchObject([{ type: 'dinner' }]);
});
