import { expect, test } from './support/app.js';

test('a full phone keeps her entry, and a damaged day comes back from the server', async ({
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

  await page.addInitScript(() => {
    const key = Object.keys(localStorage).find((each) => each.includes('/log/water/'));
    localStorage.setItem(key, '[{"id":');
  });
  await app.restart();
  await expect(app.text('Some records on this phone were damaged')).toBeVisible();
  await expect(app.button('250 of 2,000 ml')).toBeVisible();
});
