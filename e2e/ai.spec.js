import { loseNextAnswer, withholdAnswer } from './support/ai.js';
import { spendUsesElsewhere, useUpAllowance } from './support/allowance.js';
import { driveApp, expect, test } from './support/app.js';

const profile = { aiConsent: true };
const SEARCH = 'Search or describe a meal';
const PLATE = ['Grilled salmon', 'White rice', 'Steamed broccoli', 'Sesame dressing'];

const savedFoods = async (app) =>
  (await app.serverRecords('meals')).map(({ items }) => items.map(({ name }) => name));

test('each of her three uses reaches her: after Cancel and a restart, while she types, and lost on the way', async ({
  app,
  page,
}) => {
  await app.signIn({ profile });
  const sendPhoto = () =>
    withholdAnswer(page, 'analyzeMeal', () => app.choosePhoto('meal-salmon.jpg'));

  await app.quickAdd('Meal camera');
  await sendPhoto();
  await app.button('Cancel').click();
  await expect(app.button('Photo library')).toBeVisible();
  await app.restart();
  await app.button(/^Your meal photo.*ready/).click();
  await app.button('Use these foods').click();
  await app.button('Save meal').click();
  await expect
    .poll(() => app.serverRecords('meals'))
    .toMatchObject([{ source: 'photo', photoKey: expect.any(String) }]);

  await app.button('Food log').click();
  await app.button('Add breakfast').click();
  await app.button('Add a photo').click();
  await app.field('Note').fill('salmon and rice');
  await sendPhoto();
  await app.button('Type it instead').click();
  await expect(app.text('Seen in your photo')).toBeVisible();
  await expect(app.field(SEARCH)).toHaveValue('salmon and rice');
  await app.button('Add these 2 foods').click();
  await app.button('Replace mine').click();
  await app.button('Save meal').click();
  await app.button('Back').click();

  await loseNextAnswer(page, 'analyzeMeal');
  await app.quickAdd('Meal camera');
  await expect(app.text('1 of 3 free')).toBeVisible();
  await app.choosePhoto('meal-salmon.jpg');
  await app.button('Save meal').click();
  await expect.poll(() => savedFoods(app)).toEqual([PLATE, PLATE, PLATE]);
  expect((await app.switches()).modelCalls).toBe(3);
  await expect(app.text('Your meal photo')).toBeHidden();
});

test('a photo joins a saved meal for free, and is read only when she asks and agrees', async ({
  app,
  page,
  browser,
}) => {
  await app.signIn();
  await app.quickAdd(SEARCH);
  await app.field(SEARCH).fill('salmon, rice and broccoli');
  await app.button('Add these 3 foods').click();
  await app.button('Save meal').click();
  await app.button('Food log').click();
  await app.button(/^Salmon/).click();
  await app.button('Add a photo').click();
  await app.choosePhoto('meal-salmon.jpg');
  await expect(page.getByRole('img', { name: 'Photo of your meal' })).toBeVisible();
  await expect
    .poll(() => app.serverRecords('meals'))
    .toMatchObject([{ source: 'text', photoKey: expect.any(String), items: { length: 3 } }]);
  expect((await app.switches()).modelCalls).toBe(0);

  await app.button('Read this photo with AI').click();
  await expect(app.text('run by Stand-in AI')).toBeVisible();
  await app.button('Agree and continue').click();
  await app.button('Add to mine').click();
  await app.button('Save changes').click();
  await expect.poll(async () => (await savedFoods(app))[0].slice(3)).toEqual(PLATE);

  await test.step('consent withdrawn on another phone stops this one', async () => {
    await app.button('Back').click();
    await app.quickAdd('Meal camera');
    const other = driveApp(await browser.newPage());
    await other.page.goto('/');
    await other.signInAs(app.uid);
    await other.button('Settings').click();
    await other.page.getByRole('switch', { name: /Use AI features/ }).click();
    await expect
      .poll(() => app.serverRecords('changes'))
      .toContainEqual(expect.objectContaining({ profile: { aiConsent: false } }));
    await other.page.close();

    await app.choosePhoto('meal-salmon.jpg');
    await expect(app.text('Before you use the AI')).toBeVisible();
    expect((await app.switches()).modelCalls).toBe(1);
  });
});

test('the fridge goes on after she buys, and its recipe outlasts the tab and a restart', async ({
  app,
  page,
}) => {
  const caughtUp = page.waitForResponse('**/getEntitlement', { timeout: 0 });
  await app.signIn({ profile });
  await caughtUp;
  await spendUsesElsewhere(app);
  await app.openTab('Recipes');
  await app.openTab('Fridge');
  await app.field('Ingredients').fill('egg, tomato');
  await app.button('Create a recipe').click();
  await app.button(/^Subscribe for/).click();
  await withholdAnswer(page, 'fridgeRecipe', () => app.button('Continue').click());
  await app.openTab('Library');
  await app.openTab('Fridge');
  await expect(app.text(/Writing your recipe|not saved yet/)).toBeVisible();

  await app.restart();
  await app.button(/^Your fridge recipe.*ready/).click();
  await app.button('Save recipe').click();
  await expect.poll(() => app.serverRecords('recipes')).toMatchObject([{ origin: 'ai' }]);
  expect((await app.switches()).modelCalls).toBe(1);
});

test('a scan on her last use arrives after a restart, and its second photo needs no other', async ({
  app,
  page,
}) => {
  await app.signIn({ profile });
  await useUpAllowance(app, { left: 1 });
  await app.quickAdd('Ingredient scan');
  await withholdAnswer(page, 'analyzeLabel', () => app.choosePhoto('label-cut-off.jpg'));
  await app.restart();
  await app.button(/^Your label photo.*ready/).click();

  await app.button('There’s more: add a photo').click();
  await expect(app.text('it costs no AI use')).toBeVisible();
  await app.choosePhoto('label-sweets.jpg');
  await expect
    .poll(() => app.serverRecords('scans'), { timeout: 30_000 })
    .toMatchObject([{ verdict: 'avoid' }]);

  await app.restart();
  await app.quickAdd('Ingredient scan');
  await expect(app.button(/^Restore/)).toBeVisible();
});
