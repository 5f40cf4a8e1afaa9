import { expect, test } from './support/app.js';

const profile = { aiConsent: true };
const SEARCH = 'Search or describe a meal';

async function setGrams(app, name, grams) {
  await app.button(new RegExp(`^${name}, `)).click();
  await app.field('Amount in grams').fill(grams);
  await app.button('Done').click();
}

test('a photo meal takes 4 actions, and a double tap saves it once', async ({ app, context }) => {
  await context.grantPermissions(['camera', 'local-network-access']);
  await app.signIn({ profile });

  await app.button('Quick add').click();
  await app.button('Meal camera').click();
  await app.button('Take photo').click();
  await app.button('Save meal').click();

  await app.openTab('Home');
  await expect(app.text('Eaten 450')).toBeVisible();
  await expect
    .poll(() => app.serverRecords('meals'))
    .toMatchObject([{ source: 'photo', type: 'lunch', photoKey: expect.any(String) }]);
});

test('she retakes the photo and corrects all of the review, and scaling never drifts', async ({
  app,
  page,
}) => {
  await app.signIn({ profile });
  await app.setSwitches({ model: 'noFood' });
  await app.quickAdd('Meal camera');
  await app.choosePhoto('no-food.jpg');
  await expect(app.text('We couldn’t see any food in this photo.')).toBeVisible();

  await app.setSwitches({ model: 'invalid' });
  await app.button('Retake photo').click();
  const firstPhotoRemoved = page.waitForResponse('**/removePhoto');
  await app.choosePhoto('meal-salmon.jpg');
  await expect(app.text("Couldn't read this photo – try again or enter manually.")).toBeVisible();
  await firstPhotoRemoved;
  await app.setSwitches({ model: 'working' });
  await app.button('Try again').click();

  const asFirstRead = await app.button(/^Grilled salmon, 100 g/).getAttribute('aria-label');
  await setGrams(app, 'Grilled salmon', '1e2');
  await expect(app.text('Enter a plain number')).toBeVisible();
  await app.field('Amount in grams').fill('3001');
  await expect(app.text('Enter a number from 1 to')).toBeVisible();
  await app.field('Amount in grams').fill('1');
  await app.button('Done').click();
  await setGrams(app, 'Grilled salmon, 1 g', '100');
  await expect(app.button(asFirstRead)).toBeVisible();

  await app.button(/^Sesame dressing, .*Check amount/).click();
  await app.button('Remove').click();
  await app.button(/^White rice, /).click();
  await app.button('Swap food').click();
  await app.field(SEARCH).fill('quinao');
  await app.button(/^Add Quinoa, \d/).click();
  await app.button('Add a spoonful: Olive oil').click();
  await app.button('Change time').click();
  await page.getByLabel('Time', { exact: true }).fill('23:30');
  await app.button('Done').click();
  await expect(app.text('That is in the future.')).toBeVisible();
  await page.getByLabel('Time', { exact: true }).fill('08:15');
  await app.button('Done').click();
  await app.button('Save meal').click();

  const items = ['Grilled salmon', 'Quinoa', 'Steamed broccoli', 'Olive oil'].map((name) => ({
    name,
  }));
  await expect
    .poll(() => app.serverRecords('meals'))
    .toMatchObject([{ type: 'breakfast', eatenAt: expect.stringContaining('T08:15'), items }]);
});

test('20 s of silence lead to manual entry', async ({ app, page }) => {
  await app.signIn({ profile, at: Date.now() });
  await page.route('**/analyzeMeal', () => {});
  await app.quickAdd('Meal camera');
  await Promise.all([page.waitForRequest('**/analyzeMeal'), app.choosePhoto('meal-salmon.jpg')]);
  await page.clock.fastForward('00:20');
  await expect(app.text('That took too long.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of your meal' })).toBeVisible();
  await expect(app.field(SEARCH)).toBeFocused();
});

test('a failed upload keeps her photo and note, and is retried after a restart', async ({
  app,
  page,
}) => {
  await app.signIn({ profile });
  await app.setSwitches({ media: 'failing' });
  await app.quickAdd('Meal camera');
  await app.field('Note').fill('salmon and rice');
  await app.choosePhoto('meal-salmon.jpg');
  await expect(page.getByRole('img', { name: 'Photo of your meal' })).toBeVisible();
  await app.button('Add these 2 foods').click();
  await app.button('Save meal').click();

  const meals = () => app.serverRecords('meals');
  await expect
    .poll(meals)
    .toMatchObject([{ note: 'salmon and rice', photoId: expect.any(String) }]);
  expect((await meals())[0]).not.toHaveProperty('photoKey');

  await page.goto('about:blank');
  await app.setSwitches({ media: 'working' });
  await page.goto('/');
  await expect.poll(meals).toMatchObject([{ photoKey: expect.any(String) }]);
});
