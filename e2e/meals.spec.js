import { addDays, atClock, dateOf, stampOf } from '@demilune/core/dates';
import { aMeal } from '@demilune/core/testing';
import { expect, test } from './support/app.js';

const SEARCH = 'Search or describe a meal';
const yesterday = () => addDays(dateOf(Date.now()), -1);
const yesterdaysLunch = () => aMeal(stampOf(atClock(yesterday(), '13:00')), 450);

const kcalLeft = async (app) =>
  Number((await app.text(/^[\d,]+ kcal left$/).innerText()).replace(/\D/g, ''));

async function typeMeal(app, text) {
  await app.field(SEARCH).fill(text);
  await app.button(/^Add (this food|these \d foods)$/).click();
}

test('check 2: a 450 kcal meal, added in 3 actions, lowers what is left by exactly 450', async ({
  app,
}) => {
  await app.signIn();
  await expect(app.text('Eaten 0')).toBeVisible();
  const before = await kcalLeft(app);

  await app.button('Quick calories').click();
  await app.field('Calories').fill('450');
  await app.button('Save').click();

  await expect(app.text('Eaten 450')).toBeVisible();
  expect(await kcalLeft(app)).toBe(before - 450);
});

test('check 7: a typed meal and water logged offline outlast a restart, then sync', async ({
  app,
}) => {
  await app.signIn();
  await app.goOffline();

  await test.step('two new foods with amounts, in 5 actions', async () => {
    await app.button('Quick add').click();
    await app.button(SEARCH).click();
    await app.field(SEARCH).fill('2 eggs and 150 g rice');
    await app.button('Add these 2 foods').click();
    await app.button('Save meal').click();
  });
  await app.button('Add 250 ml').click();
  await expect(app.text('2 records to sync')).toBeVisible();

  await app.restart();
  await expect(app.text('Eaten 337')).toBeVisible();
  await expect(app.text(/^250 of 2,000 ml/)).toBeVisible();
  expect(await app.serverRecords('meals')).toEqual([]);

  await app.goOnline();
  const items = [
    { name: 'Egg', grams: 100 },
    { name: 'Rice', grams: 150 },
  ];
  await expect.poll(() => app.serverRecords('meals')).toMatchObject([{ source: 'text', items }]);
  await expect.poll(() => app.serverRecords('water')).toMatchObject([{ ml: 250 }]);
});

test('a recent meal is repeated in 2 actions, and the log lets her put any day right', async ({
  app,
  page,
}) => {
  await app.signIn({ records: { meals: [yesterdaysLunch()] } });
  await app.button('Quick add').click();
  await app.button(/^Log \d+\sg Rice bowl again/).click();
  await expect(app.text('Eaten 450')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.text('Eaten 0')).toBeVisible();

  await app.button('Food log').click();
  await app.button('Previous day').click();
  await app.button(/^Rice bowl/).click();
  await page.getByRole('radio', { name: '1/2' }).click();
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Save changes').click();
  await expect(app.text('Eaten 225')).toBeVisible();

  await app.button(/^Rice bowl/).click();
  await app.button('Delete meal').click();
  await expect(app.text('Eaten 0')).toBeVisible();
  await app.button('Undo').click();

  await app.button('Add dinner').click();
  await typeMeal(app, '100 g rice');
  await app.button('Save meal').click();
  await expect(app.text('avg 354 kcal')).toBeVisible();
  await expect
    .poll(async () =>
      (await app.serverRecords('meals')).map(({ date, type }) => `${date} ${type}`).sort(),
    )
    .toEqual([`${yesterday()} dinner`, `${yesterday()} lunch`]);

  await app.button('Calendar').click();
  await app.button('Back to today').click();
  await expect(app.text('Eaten 0')).toBeVisible();
});

test('an unread word becomes her own food, and the draft outlasts a close and a restart', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.quickAdd(SEARCH);
  await app.field(SEARCH).fill('5000 g rice');
  await expect(app.text('Rice: “5000 g” is outside')).toBeVisible();
  await app.field(SEARCH).fill('rice '.repeat(201));
  await expect(app.text('longer than 1,000 characters')).toBeVisible();
  await app.field(SEARCH).fill('210 g rice and zorblax');
  await expect(app.text('Not understood: “zorblax”')).toBeVisible();
  await app.button('Add this food').click();

  await app.button('Back').click();
  await app.restart();
  await app.button('Finish logging').click();
  await app.button('zorblax').click();
  await app.button('New food').click();
  await app.field('Serving').fill('45,5');
  await app.field('Calories').fill('200');
  await app.button('Save').click();
  await expect(app.button(/^zorblax, 45.5 g, 200 kcal/)).toBeVisible();
  await expect(app.button('zorblax')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Favourite' }).click();
  await app.button('Save meal').click();
  await expect(app.text('Eaten 471')).toBeVisible();
  await expect(app.button('Finish logging')).toBeHidden();

  await app.quickAdd(SEARCH);
  await app.field(SEARCH).fill('ric');
  await expect(app.button(/^Add Rice, 210.g · 271.kcal/)).toBeVisible();
  await app.button('Clear').click();
  await app.openTab('Favourites');
  await app.button('Remove Rice, zorblax from favourites').click();
  await expect(app.text('No favourites yet')).toBeVisible();
  await app.openTab('My foods');
  await app.button('Edit zorblax').click();
  await app.field('Name').fill('Zorblax bar');
  await app.button('Save').click();
  await app.button('Edit Zorblax bar').click();
  await app.button('Delete food').click();
  await expect(app.text('Foods of your own')).toBeVisible();
});

test('left open over midnight, the log moves to the new day', async ({ app, page }) => {
  await app.signIn({ at: atClock(yesterday(), '23:50'), records: { meals: [yesterdaysLunch()] } });
  await app.button('Food log').click();
  await expect(app.button(/^Rice bowl/)).toBeVisible();
  await page.clock.fastForward('15:00');
  await expect(app.text('Eaten 0')).toBeVisible();
  await app.button('Previous day').click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(app.text('Eaten 450')).toBeVisible();
});
