import { withholdAnswer } from './support/ai.js';
import { expect, test } from './support/app.js';

const SEARCH = 'Search or describe a meal';

test('a typed meal shows its portions and guesses, and her words outrank her history', async ({
  app,
}) => {
  await app.signIn();
  await app.quickAdd(SEARCH);
  const heightOfField = async () => (await app.field(SEARCH).boundingBox()).height;
  const oneLine = await heightOfField();
  await app
    .field(SEARCH)
    .fill('2 eggs for breakfast, then 300g parsnip and fennel soup, Quavers and 两碗米饭');
  expect(await heightOfField()).toBeGreaterThan(oneLine);
  await expect(app.text(/^2 eggs, 100.g/)).toBeVisible();
  await expect(app.text(/Counted as Wotsits/)).toBeVisible();
  await expect(app.text('Check food')).toBeVisible();
  await app.field(SEARCH).press('Enter');
  await app.button('Add food').click();
  await app.field(SEARCH).fill('snack 150 calories');
  await app.button('Add this food').click();
  await app.button('Save meal').click();
  const items = [
    { grams: 100 },
    { grams: 300 },
    { name: 'Quavers' },
    { name: 'Rice' },
    { kcal: 150, unweighed: true },
  ];
  await expect.poll(() => app.serverRecords('meals')).toMatchObject([{ type: 'breakfast', items }]);

  await app.quickAdd(SEARCH);
  await app.field(SEARCH).fill('an egg and rice');
  await expect(app.text(/^1 egg, 50.g/)).toBeVisible();
  await expect(app.text(/^2 servings, 340.g/)).toBeVisible();
  await expect(app.text('Your usual amount')).toBeVisible();
});

test('the phone answers offline, and a chain’s menu comes once she is online', async ({ app }) => {
  await app.signIn();
  await app.goOffline();
  await app.quickAdd(SEARCH);
  await app.field(SEARCH).fill('an apple and a panera cobblestone');
  await expect(app.text(/Not understood: “.*cobblestone”/)).toBeVisible();
  await app.goOnline();
  await app.button('Add these 2 foods').click();
  await expect(app.button(/^Panera Cobblestone, .*560.kcal/)).toBeVisible();
});

test('Ask AI reads what the table cannot, even late, and she keeps it as her own food', async ({
  app,
  page,
}) => {
  await app.signIn({ profile: { aiConsent: true } });
  await app.quickAdd(SEARCH);
  await app.field(SEARCH).fill('100 g rice');
  await expect(app.button('Add this food')).toBeVisible();
  await expect(app.button('Ask AI')).toBeHidden();

  await app.field(SEARCH).fill('chakapuli');
  await withholdAnswer(page, 'analyzeMealText', () => app.button('Ask AI').click());
  await app.restart();
  await app.button(/^Your typed meal.*ready/).click();
  await app.button('Don’t use these foods').click();
  await expect(app.button('Add to my meal')).toBeHidden();
  await app.button('Undo').click();
  await app.button('Add and keep in My foods').click();
  await app.button('Add food').click();
  await app.field(SEARCH).fill('half a chakapuli');
  await app.button('Add this food').click();
  await app.button('Save meal').click();
  await expect(app.text('Eaten 450')).toBeVisible();
  await expect.poll(() => app.serverRecords('ownFoods')).toMatchObject([{ name: 'Chakapuli' }]);
  expect((await app.switches()).modelCalls).toBe(1);
});
