import { expect, test } from '../support/app.js';

test('The library and a recipe', async ({ app }) => {
  await app.signIn();
  await app.openTab('Recipes');
  await app.shot('recipes');
  await app.page.getByRole('checkbox', { name: 'Favourites' }).click();
  await app.shot('recipes-no-favourites');
  await app.button('Show all recipes').click();
  await app.button('Search recipes').click();
  await app.field('Dish or ingredient').fill('lemon');
  await app.shot('recipes-search');
  await app.page.getByTestId('recipe-card').filter({ hasText: 'Lentil and spinach bowl' }).click();
  await app.button('Add to favourites').click();
  await app.shot('recipes-recipe');
  await app.text('Top with the halved').scrollIntoViewIfNeeded();
  await app.shot('recipes-method');
  await app.button('Log as meal').click();
  await app.shot('recipes-log');
  await app.button(/^Log \d+ kcal/).click();
  await app.button('Back').click();
  await app.field('Dish or ingredient').fill('gluten free lunch');
  await app.shot('recipes-favourite');
  await app.openTab('Home');
  await app.button('Food log').click();
  await app.shot('recipes-logged');
});

test('The fridge', async ({ app }) => {
  await app.signIn({ profile: { aiConsent: true, exclusions: ['pork'] } });
  await app.openTab('Recipes');
  await app.openTab('Fridge');
  await app.shot('recipes-fridge-empty');
  await app.field('Ingredients').fill('egg, tomato, spinach, bacon, brocoli');
  await app.button('Add ingredients').click();
  await app.shot('recipes-fridge-not-food');
  await app.button('Add broccoli').click();
  await app.button('Remove bacon').click();
  await app.shot('recipes-fridge');

  await app.setSwitches({ model: 'invalid' });
  await app.button('Create a recipe').click();
  await expect(app.text('The AI didn’t come up')).toBeVisible();
  await app.shot('recipes-fridge-failed');
  await app.setSwitches({ model: 'working' });
  await app.button('Create a recipe').click();
  await expect(app.button('Save recipe')).toBeVisible();
  await app.shot('recipes-draft');
  await app.button('Save recipe').click();
  await app.button('Log as meal').waitFor();
  await app.button('Back').click();
  await app.openTab('Library');
  await app.shot('recipes-own');
  await app.openTab('Fridge');

  await app.setSwitches({ model: 'slow' });
  await app.button('Create a recipe').click();
  await app.shot('recipes-fridge-writing');
  await app.goOffline();
  await app.shot('recipes-fridge-offline');
});
