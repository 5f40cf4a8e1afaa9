import { expect, test } from '../support/app.js';

const profile = { aiConsent: true };
const SEARCH = 'Search or describe a meal';

test('From a photo to the review', async ({ app, page, context }) => {
  await context.grantPermissions(['camera', 'local-network-access']);
  await app.signIn({ profile });
  await app.quickAdd('Meal camera');
  await expect(app.button('Take photo')).toBeEnabled();
  await app.shot('meals-camera');

  const heldCall = new Promise((hold) => page.route('**/analyzeMeal', hold));
  await app.choosePhoto('meal-salmon.jpg');
  const call = await heldCall;
  await app.shot('meals-reading');
  await call.continue();
  await app.button('Save meal').waitFor();
  await app.shot('meals-review');
  await app.field('Note').scrollIntoViewIfNeeded();
  await app.shot('meals-review-end');
  await app.button('Change time').click();
  await app.shot('meals-time');
});

test('A photo that is not read', async ({ app }) => {
  await app.signIn({ profile });
  await app.setSwitches({ model: 'invalid' });
  await app.quickAdd('Meal camera');
  await app.field('Note').fill('salmon and rice');
  await app.choosePhoto('meal-salmon.jpg');
  await app.button('Try again').waitFor();
  await app.shot('meals-failed');
  await app.button('Back').click();
  await app.shot('meals-home-unfinished');
  await app.quickAdd('Meal camera');
  await app.shot('meals-unfinished');
  await app.button('Discard it').click();
  await app.goOffline();
  await app.choosePhoto('meal-salmon.jpg');
  await app.button('Try again').waitFor();
  await app.shot('meals-offline');
});

test('Typing a meal', async ({ app }) => {
  await app.signIn();
  await app.quickAdd(SEARCH);
  await expect(app.text('What did you have?')).toBeVisible();
  await app.shot('meals-search-empty');
  await app.field(SEARCH).fill('yoghu');
  await app.shot('meals-search');
  await app.field(SEARCH).fill('zorblax');
  await app.shot('meals-search-no-match');
  await app.field(SEARCH).fill('2 eggs toast w butter and zorblax');
  await app.shot('meals-sentence');
  await app.button('Add these 3 foods').click();
  await app.shot('meals-review-typed');
  await app.button(/^Egg, /).click();
  await app.shot('meals-amount');
});

test('Shortcuts and her own foods', async ({ app }) => {
  await app.signIn({ historyDays: 10 });
  await app.button('Quick calories').click();
  await app.shot('meals-quick');
  await app.button('Close').click();
  await app.button('Quick add').click();
  await app.shot('meals-shortcuts');
  await app.button(SEARCH).click();
  await app.shot('meals-recent');
  await app.openTab('My foods');
  await app.button('New food').click();
  await app.field('Name').fill('Mum’s granola');
  await app.field('Serving').fill('45');
  await app.field('Calories').fill('2100');
  await app.button('Save').click();
  await app.shot('meals-own-food');
  await app.field('Calories').fill('210');
  await app.button('Save').click();
  await app.button('Add food').click();
  await app.openTab('My foods');
  await app.shot('meals-own-foods');
});

test('The food log', async ({ app }) => {
  await app.signIn({ profile, historyDays: 10 });
  await app.quickAdd('Meal camera');
  await app.choosePhoto('meal-salmon.jpg');
  await app.button('Save meal').click();
  await app.button('Food log').click();
  await app.button('Calendar').click();
  await app.shot('meals-calendar');
  await app.button('Close').click();
  await app.shot('meals-log');
  await app.text('Last 7 days').scrollIntoViewIfNeeded();
  await app.shot('meals-log-end');
  await app.button(/^Grilled salmon.*Sesame dressing/).click();
  await app.shot('meals-edit');
});

test('An empty log, with numbers hidden', async ({ app }) => {
  await app.signIn({ profile: { hideNumbers: true } });
  await app.button('Food log').click();
  await app.shot('meals-log-empty');
});

test('A food of her own, with numbers hidden', async ({ app }) => {
  await app.signIn({ profile: { hideNumbers: true } });
  await app.quickAdd(SEARCH);
  await app.button('New food').click();
  await app.field('Name').fill('Mum’s granola');
  await app.field('Serving').fill('45');
  await app.shot('meals-own-food-hidden');
});
