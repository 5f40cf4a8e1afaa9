import { dishById } from '@demilune/core/recipes/menu';
import { expect, test } from './support/app.js';

const cardsOf = ({ page }) => page.getByTestId('recipe-card');
const filter = ({ page }, name) => page.getByRole('checkbox', { name, exact: true }).click();

async function fillFridge(app, text) {
  await app.openTab('Fridge');
  await app.field('Ingredients').fill(text);
  await app.field('Ingredients').press('Enter');
}

test('check 11: fridge chips give a recipe with those ingredients, saved with origin ai', async ({
  app,
}) => {
  await app.signIn({ profile: { aiConsent: true } });
  await app.openTab('Recipes');
  await fillFridge(app, 'egg, tomato, spinach');
  await expect(app.page.getByRole('button', { name: /^Remove (egg|tomato|spinach)$/ })).toHaveCount(
    3,
  );

  await app.button('Create a recipe').click();
  for (const name of [/^Egg$/, /^Tomato$/, /^Spinach$/]) await expect(app.text(name)).toBeVisible();
  await app.button('Back').click();
  await app.button(/not saved yet/).click();
  await app.button('Save recipe').click();
  await expect(app.button('Log as meal')).toBeVisible();
  await app.button('Back').click();
  await expect(app.text('2 of 3 free')).toBeVisible();

  await app.openTab('Library');
  await expect(cardsOf(app).filter({ hasText: 'From your fridge' })).toContainText(
    'Tomato and spinach scramble',
  );
  await expect.poll(() => app.serverRecords('recipes')).toMatchObject([{ origin: 'ai' }]);

  await cardsOf(app).filter({ hasText: 'From your fridge' }).click();
  await app.button('Delete recipe').click();
  await expect(app.text('From your fridge')).toBeHidden();
  await app.button('Undo').click();
  await expect(app.text('From your fridge')).toBeVisible();
});

test('she finds a recipe, keeps it as a favourite and logs half of it', async ({ app }) => {
  const { title, kcal } = dishById('ginger-prawn-noodle-soup');
  const half = Math.round(kcal / 2);
  await app.signIn({ profile: { exclusions: ['meat'] } });
  await app.openTab('Recipes');
  await app.button('Search recipes').click();
  await app.field('Dish or ingredient').fill('steak');
  await expect(app.text('2 recipes with food you don’t eat are hidden.')).toBeVisible();
  await app.field('Dish or ingredient').fill('shrimp soup');
  await cardsOf(app).filter({ hasText: title }).click();

  await app.button('Add to favourites').click();
  await app.button('More servings').click();
  await expect(app.text('260 g')).toBeVisible();
  await app.button('Log as meal').click();
  await app.page.getByRole('radio', { name: '½', exact: true }).click();
  await app.button(`Log ${half} kcal`).click();
  await expect
    .poll(() => app.serverRecords('meals'))
    .toMatchObject([{ source: 'recipe', items: [{ name: title, kcal: half }] }]);

  await app.button('Back').click();
  await app.button('Close search').click();
  await filter(app, 'Favourites');
  await expect(cardsOf(app)).toHaveText([new RegExp(title)]);
  await filter(app, 'Under 250 kcal');
  await expect(app.text('Nothing matches')).toBeVisible();
});

test('the fridge keeps her entry through bad input, an unkind model and no network', async ({
  app,
}) => {
  await app.signIn({ profile: { aiConsent: true } });
  await app.openTab('Recipes');
  await app.openTab('Fridge');
  await app.button('Create a recipe').click();
  await expect(app.text('Add at least one ingredient first.')).toBeVisible();

  await fillFridge(app, 'Lentils; avocado; soap');
  await expect(app.text('We don’t know “soap” as a food.')).toBeVisible();
  await expect(app.field('Ingredients')).toHaveValue('soap');
  await app.field('Ingredients').fill('spin');
  await app.button('Add spinach').click();

  await app.setSwitches({ model: 'unkind' });
  await app.button('Create a recipe').click();
  await expect(app.text('The AI didn’t come up with a good recipe.')).toBeVisible();
  await expect(app.text('3 of 3 free')).toBeVisible();

  await app.goOffline();
  await expect(app.text('The library still works.')).toBeVisible();
  await app.text('Uses lentils, avocado, spinach').click();
  await expect(app.page.getByRole('heading', { name: 'Lentil and spinach bowl' })).toBeVisible();
});
