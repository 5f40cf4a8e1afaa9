import { driveApp, expect, test } from './support/app.js';

const BEYOND_HOME = '**/beyondHome-*.js';

test('Home is drawn before the rest of the app arrives, and an early press is kept', async ({
  app,
  page,
}) => {
  await app.signIn();
  let letArrive;
  let arrival;
  await page.route(BEYOND_HOME, (route) => arrival.then(() => route.continue()));

  for (const [press, opened] of [
    [() => app.button('Food log').click(), app.button('Back')],
    [() => app.button('Quick add').click(), app.button('Meal camera')],
    [() => app.openTab('Recipes'), app.text(/^Fridge$/)],
  ]) {
    arrival = new Promise((resolve) => (letArrive = resolve));
    await app.restart();
    await expect(app.text('kcal left').first()).toBeVisible();
    await press();
    await expect(opened).toBeHidden();
    letArrive();
    await expect(opened).toBeVisible();
  }
});

test('if the rest of the app cannot be fetched, she can try again', async ({ page }) => {
  // Without the `app` fixture, which would object to the crash report in the console.
  const app = driveApp(page);
  await page.route(BEYOND_HOME, (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await app.button('Try again').click();
  await expect(page.getByRole('button', { name: /^Continue with/ }).first()).toBeVisible();
});

test('Home’s file holds no food table, lexicon or animation library', async ({ page }) => {
  const [first, rest] = await Promise.all([
    page.waitForResponse('**/index-*.js').then((response) => response.text()),
    page.waitForResponse(BEYOND_HOME).then((response) => response.text()),
    page.goto('/'),
  ]);
  const marks = [/sauerkraut/i, /azodicarbonamide/i, /\[Reanimated\]/];
  expect(marks.filter((mark) => mark.test(first))).toEqual([]);
  expect(marks.filter((mark) => mark.test(rest))).toEqual(marks);
});
