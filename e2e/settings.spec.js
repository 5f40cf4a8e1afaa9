import { expect, test } from './support/app.js';

const row = (app, name) => app.page.getByRole('button', { name });
const toggle = (app, name) => app.page.getByRole('switch', { name });

test('her settings change her day, and outlast a restart', async ({ app, page }) => {
  await app.signIn({ at: Date.parse('2027-01-05T12:00:00Z') });
  await app.button('Settings').click();
  await row(app, 'Goals').click();
  await page.getByRole('radio', { name: 'Stay where I am' }).click();
  await app.field('Target weight').fill('40');
  await app.button('Save').click();
  await expect(app.text('The lowest we can set is 50.4 kg')).toBeVisible();
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.field('Target weight').fill('52,5');
  await app.button('Save').click();
  await expect(row(app, 'Goals')).toContainText('Stay where I am');

  await app.restart();
  await expect(app.text('Budget 1,822')).toBeVisible();

  await app.button('Settings').click();
  await toggle(app, 'Hide calorie numbers').click();
  await toggle(app, /^Gentle mode/).click();
  await expect(toggle(app, /^Gentle mode/)).toBeChecked();
  await app.button('Back').click();
  await expect(app.button('Quick add')).toBeVisible();
  await expect(app.button('Start fast')).toBeHidden();
  await expect(app.text(/\d kcal|1,822/)).toHaveCount(0);
});
