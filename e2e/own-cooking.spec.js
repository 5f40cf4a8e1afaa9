import { addDays, dateOf, DAY, stampOf } from '@demilune/core/dates';
import { aFridgeRecipe } from '@demilune/core/testing';
import { expect, test } from './support/app.js';

const SEARCH = 'Search or describe a meal';
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const kcalOf = ({ items }) => items.reduce((sum, { kcal }) => sum + kcal, 0);

async function typeMeal(app, text) {
  await app.field(SEARCH).fill(text);
  await app.button(/^Add (this food|these \d foods)$/).click();
}

test('a pasted recipe is logged by the serving, and editing it leaves that meal alone', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openTab('Recipes');
  await app.button('New recipe').click();
  await app
    .field('Ingredients')
    .fill(
      'Sunday dal\nServes 5\nIngredients\n• 500 g red lentils\n• 100 g butter\nMethod\n1. Simmer.',
    );
  await app.button('Add these ingredients').click();
  await expect(app.field('Name')).toHaveValue('Sunday dal');
  await expect(app.field('Servings')).toHaveValue('5');
  await app.field('Servings').fill('0');
  await app.button('Save recipe').click();
  await expect(app.text('Enter a number from 1 to 100.')).toBeVisible();
  await app.field('Servings').fill('5');
  await app.button('Save recipe').click();
  await expect(app.text('Serves 5')).toBeVisible();
  await app.button('Back').click();

  await app.openTab('Home');
  await app.quickAdd(SEARCH);
  await typeMeal(app, 'I had sunday dal with 100 g rice');
  await app.button('Save meal').click();
  await expect
    .poll(() => app.serverRecords('meals'))
    .toMatchObject([{ items: [{ name: 'Sunday dal', grams: 120 }, { grams: 100 }] }]);
  const [meal] = await app.serverRecords('meals');
  expect(meal.items[0].kcal).toBeCloseTo(490, -2);

  await app.openTab('Recipes');
  await page.getByTestId('recipe-card').filter({ hasText: 'Sunday dal' }).click();
  await app.button('Edit recipe').click();
  await app.field('Servings').fill('10');
  await app.button('Save recipe').click();
  await expect(app.text('Serves 10')).toBeVisible();
  await app.button('Back').click();
  await app.openTab('Home');
  await expect(app.text(`Eaten ${kcalOf(meal)}`)).toBeVisible();
  await app.button('Quick add').click();
  await expect(app.button('Log 60 g Sunday dal, 100 g Rice again')).toBeVisible();
});

test('a half-written recipe outlives a restart, and its grams are a guess until it is weighed', async ({
  app,
}) => {
  await app.signIn();
  await app.openTab('Recipes');
  await app.button('New recipe').click();
  await app.field('Ingredients').fill('Sunday dal\nServes 5\n500 g red lentils');
  await app.button('Add these ingredients').click();
  await app.field('Ingredients').fill('100 g butter');
  await app.restart();
  await app.openTab('Recipes');
  await expect(app.text('You have an unsaved recipe: Sunday dal')).toBeVisible();
  await app.button('Finish it').click();
  await app.button('Add these ingredients').click();
  await app.button('Save recipe').click();
  await expect
    .poll(() => app.serverRecords('recipes'))
    .toMatchObject([
      { title: 'Sunday dal', servings: 5, ingredients: [{ grams: 500 }, { grams: 100 }] },
    ]);

  await app.button('Edit recipe').click();
  await app.field('Servings').fill('6');
  await app.restart();
  await app.openTab('Recipes');
  await app.button('Finish it').click();
  await expect(app.field('Servings')).toHaveValue('6');
  await app.button('Back').click();
  await app.button('Discard').click();
  await expect(app.button('New recipe')).toBeVisible();
  await expect(app.button('Finish it')).toBeHidden();

  await app.openTab('Home');
  await app.quickAdd(SEARCH);
  await typeMeal(app, '300 g of sunday dal');
  await app.button(/^Sunday dal.*Check amount/).click();
  await expect(app.text(/ingredients before cooking/)).toBeVisible();
  await expect(app.text(/1\sportion · 120\sg/)).toBeVisible();
});

test('a favourite keeps its amounts, and a repeat follows her corrected food', async ({
  app,
  page,
}) => {
  const heart = page.getByRole('checkbox', { name: 'Favourite' });
  await app.signIn();
  await app.quickAdd(SEARCH);
  await typeMeal(app, '80g oats, 300g milk');
  await heart.click();
  await app.button('Save meal').click();
  await app.quickAdd(SEARCH);
  await typeMeal(app, '30g oats, 100g milk');
  await expect(heart).not.toBeChecked();
  await app.button('Save meal').click();
  await app.quickAdd('Log 80 g Oats, 300 g Milk again');
  await expect(app.text('logged: 80 g Oats, 300 g Milk')).toBeVisible();

  await app.quickAdd(SEARCH);
  await app.button('New food').click();
  await app.field('Name').fill('Café wrap');
  await app.openTab('Per 100 g');
  await app.field('Calories').fill('413');
  await app.button('Save').click();
  await app.button('Save meal').click();
  await app.quickAdd(SEARCH);
  await app.openTab('My foods');
  await app.button('Edit Café wrap').click();
  await app.field('Calories').fill('520');
  await app.button('Save').click();
  await app.openTab('Recent');
  await expect(app.button(/^Add Café wrap.*520\skcal/)).toBeVisible();
  await app.openTab('My foods');
  await app.button('Edit Café wrap').click();
  await app.button('Delete food').click();
  await app.button('Back').click();
  await app.button('Quick add').click();
  await expect(app.button(/^Log 80.* again/)).toBeVisible();
  await expect(app.button(/Café wrap again/)).toBeHidden();
});

test('an unsaved meal is offered and kept, a share is hers, and Log again asks about edits', async ({
  app,
  page,
}) => {
  const today = dateOf(Date.now());
  await app.signIn();
  await app.quickAdd(SEARCH);
  await typeMeal(app, '150 g apple');
  await app.button('Back').click();

  await app.button('Food log').click();
  await app.button('Previous day').click();
  await app.button('Add dinner').click();
  await expect(app.text(/unsaved meal \(Today · Lunch\): Apple/)).toBeVisible();
  await typeMeal(app, '600 g rice');
  await radio(page, 'Other').click();
  await app.field('Or any share').fill('2/5');
  await app.button('Done').click();
  await app.button('Save meal').click();

  await app.button(/^Rice/).click();
  await radio(page, '1/3').click();
  await app.button('Log again').click();
  await app.button('Log again, leave this as it was').click();
  await expect(app.text('logged: 80 g Rice')).toBeVisible();
  await app.restart();
  await app.button('Finish logging').click();
  await app.button('Save meal').click();

  const summaryOf = ({ date, type, items }) =>
    `${date} ${type} ${items.map(({ name, grams }) => `${name} ${grams}`)}`;
  await expect
    .poll(async () => (await app.serverRecords('meals')).map(summaryOf).sort())
    .toEqual([
      `${addDays(today, -1)} dinner Rice 240`,
      `${today} lunch Apple 150`,
      `${today} lunch Rice 80`,
    ]);
});

test('her version of a library recipe is weighed out, and All shows every one she saved', async ({
  app,
  page,
}) => {
  const recipes = [1, 2, 3, 4, 5].map((age) =>
    aFridgeRecipe(stampOf(Date.now() - age * DAY), { title: `Omelette ${age}` }),
  );
  const card = (hasText) => page.getByTestId('recipe-card').filter({ hasText });
  await app.signIn({ records: { recipes } });
  await app.openTab('Recipes');
  await expect(card('Omelette 5')).toBeVisible();
  await card('Lentil and spinach bowl').click();
  await app.button('Make your own version').click();
  await app.button(/^Avocado/).click();
  await app.button('Remove').click();
  await app.field('Servings').fill('');
  await app.field('Cooked weight').fill('400');
  await app.button('Save recipe').click();
  await app.button('Log as meal').click();
  await radio(page, 'Other').click();
  await app.field('Amount').fill('250');
  await app.button('Done').click();
  await app.button(/^Log \d+ kcal/).click();

  await expect.poll(() => app.serverRecords('meals')).toMatchObject([{ items: [{ grams: 250 }] }]);
  const [meal] = await app.serverRecords('meals');
  const { ingredients } = (await app.serverRecords('recipes')).find(
    ({ origin }) => origin === 'own',
  );
  expect(ingredients.map(({ name }) => name)).not.toContain('Avocado');
  expect(Math.abs(kcalOf(meal) - (kcalOf({ items: ingredients }) * 250) / 400)).toBeLessThan(1);
});
