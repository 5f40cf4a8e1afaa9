import { expect, test } from './support/app.js';
import { pointCameraAt } from './support/camera.js';

const profile = { aiConsent: true };
const READ = { timeout: 45_000 };
const radio = (page, name) => page.getByRole('radio', { name });

test('a panel is read once, and then its barcode logs it offline in 3 actions', async ({
  app,
  page,
}) => {
  const hosts = new Set();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).hostname),
  );
  await app.signIn({ profile });
  await app.quickAdd('Scan a pack');
  await app.choosePhoto('panel-granola.jpg');
  await expect(app.text('the figures add up')).toBeVisible(READ);
  await expect(app.button('Enlarge the photo').locator('polygon')).toHaveCount(1);
  await expect(radio(page, '1 serving, 45 g')).toBeChecked();
  await app.field('Name').fill('Almond granola');
  await app.button('Only save to My foods').click();
  await expect(app.text('Eaten 0')).toBeVisible();
  await expect
    .poll(() => app.serverRecords('ownFoods'))
    .toMatchObject([{ grams: 45, kcal: 203.4, fatG: 7.65, barcode: '9520123456788' }]);

  await pointCameraAt(page, 'panel-granola.jpg');
  await app.goOffline();
  await app.restart();
  await app.button('Quick add').click();
  await app.button('Scan a pack').click();
  await app.button('Log it').click();
  await expect(app.text('Eaten 203')).toBeVisible();
  await expect(app.text('logged: 45 g Almond granola')).toBeVisible();

  await test.step('scanned into another day’s meal', async () => {
    await app.button('Food log').click();
    await app.button('Previous day').click();
    await app.button('Add breakfast').click();
    await app.button('Scan a pack').click();
    await radio(page, 'Other').click();
    await app.openTab('Servings');
    await app.field('Amount').fill('0');
    await app.button('Done').click();
    await expect(app.text('Enter from 0.1 to 20 servings.')).toBeVisible();
    await app.field('Amount').fill('2');
    await app.button('Done').click();
    await app.button('Add it').click();
    await app.button('Save meal').click();
    await expect(app.button(/^Almond granola.*90\sg/)).toBeVisible();
    await expect(app.text('Eaten 407')).toBeVisible();
  });
  expect([...hosts].filter((host) => !['localhost', '127.0.0.1'].includes(host))).toEqual([]);
});

test('a bad barcode, no panel and an unread figure are each explained, and her typing is kept', async ({
  app,
  page,
}) => {
  await app.signIn({ profile });
  await app.quickAdd('Scan a pack');
  await app.button('Barcode won’t scan?').click();
  await app.field('The digits under the bars').fill('9520123456780');
  await app.button('Done').click();
  await expect(app.text('That isn’t a barcode')).toBeVisible();
  await app.field('The digits under the bars').fill('9 520123 456788');
  await app.button('Done').click();
  await expect(app.text('This one is new')).toBeVisible();

  await app.choosePhoto('no-food.jpg');
  await expect(app.text('We couldn’t find a nutrition panel')).toBeVisible(READ);
  await expect(app.button('Enlarge the photo')).toBeVisible();
  await app.field('Name').fill('Granola');
  await app.button('Take it again').click();
  await app.choosePhoto('panel-smudged.jpg');
  await expect(app.text('We couldn’t read the fat')).toBeVisible(READ);
  await expect(app.field('Name')).toHaveValue('Granola');
  await expect(app.field('Fat')).toHaveValue('');

  await app.button('Log it').click();
  await expect(app.text('Needed, even if 0.')).toBeVisible();
  await app.field('Fat').fill('71');
  await expect(app.text('add up to more than 100 g')).toBeVisible();
  await app.field('Fat').fill('1.7');
  await expect(app.text('These don’t quite add up')).toBeVisible();
  await app.field('Fat').fill('17');
  await radio(page, '100 g').click();
  await app.button('Log it').click();
  await expect(app.text('Eaten 452')).toBeVisible();
  await expect(app.text('Your nutrition panel')).toBeHidden();
  await expect
    .poll(() => app.serverRecords('ownFoods'))
    .toMatchObject([{ barcode: '9520123456788' }]);
  await app.button('Quick add').click();
  await expect(app.text('2 of 3 free AI uses')).toBeVisible();
});

test('a scan is logged within its use, and its verdict follows the food', async ({ app, page }) => {
  await app.signIn({ profile });
  await app.quickAdd('Ingredient scan');
  await app.choosePhoto('label-granola.jpg');
  await app.button('Log this').click(READ);
  await expect(app.text('the figures add up')).toBeVisible(READ);
  await app.field('Name').fill('Almond granola');
  await app.button('Log it').click();

  await app.button('Scan another').click();
  await expect(app.text('2 of 3 free AI uses')).toBeVisible();
  await app.choosePhoto('label-plain-yoghurt.jpg');
  await app.button('Compare').click(READ);
  await page.getByRole('checkbox', { name: /^Almond granola/ }).click();
  await app.button(/^Add figures for Pasteurised/).click();
  await app.field('Name').fill('Plain yoghurt', READ);
  await app.button('Only save to My foods').click();
  await expect(page.getByRole('group', { name: /^Figures for Almond/ })).toContainText('452 kcal');
  await expect(page.getByRole('group', { name: /^Figures for Past/ })).toContainText('96 kcal');

  await app.restart();
  await app.button('Food log').click();
  await expect(app.button(/^Almond granola/)).toContainText('Choose with caution');
  await app.button('Add a snack').click();
  await app.field('Search or describe a meal').fill('plain yog');
  await expect(app.button(/^Add Plain yoghurt.*Ingredient-friendly/)).toBeVisible();
});
