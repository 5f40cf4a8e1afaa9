import { withholdAnswer } from '../support/ai.js';
import { test } from '../support/app.js';

test('A late answer, and a photo added to a meal', async ({ app, page }) => {
  await app.signIn();
  await app.quickAdd('Meal camera');
  await app.button('Agree and continue').waitFor();
  await app.shot('ai-consent');
  await Promise.all([
    page.waitForResponse('**/syncLogs'),
    app.button('Agree and continue').click(),
  ]);
  await app.field('Note').fill('salmon and rice');
  await page.route('**/aiAnswers', (route) => route.abort());
  await withholdAnswer(page, 'analyzeMeal', () => app.choosePhoto('meal-salmon.jpg'));
  await app.button('Type it instead').click();
  await app.shot('ai-late');

  await page.unroute('**/aiAnswers');
  await app.restart();
  const offer = app.button(/^Your meal photo.*ready/);
  await offer.waitFor();
  await app.shot('ai-home-offer');
  await offer.click();
  await app.shot('ai-found');
  await app.button('Add these 2 foods').click();
  await app.shot('ai-replace-or-add');
  await app.button('Save meal').click();

  await app.button('Food log').click();
  await app.button(/^Salmon/).click();
  await app.shot('ai-read-photo');
  await app.button('Retake photo').click();
  await app.shot('ai-attach');
});
