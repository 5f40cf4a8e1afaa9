import { loseNextAnswer } from './support/ai.js';
import { expect, test } from './support/app.js';

const BY_AI = 'Picked by AI';

async function logSuggestedMeal(app) {
  await app.page.getByTestId('meal-tip').click();
  await app.button('Log as meal').click();
  await app.button(/^Log \d+ kcal$/).click();
  await expect(app.button('Undo')).toBeVisible();
  await app.button('Back').click();
}

test('the card changes after a meal and after Start, and never asks the AI by itself', async ({
  app,
}) => {
  await app.signIn({ subscriber: true, profile: { aiConsent: true } });
  const meal = app.page.getByTestId('meal-tip');
  const exercise = app.page.getByTestId('exercise-tip');
  await expect(meal).toContainText('lunch');
  await app.button('Refresh suggestion').click();
  await expect(app.text(BY_AI)).toBeVisible();

  await logSuggestedMeal(app);
  await expect(meal).toContainText('dinner');
  await expect(app.text(BY_AI)).toBeHidden();

  await app.button('Start fast').click();
  await expect(meal).toContainText(/fast ends at \d\d:\d\d tomorrow/);
  await expect(exercise).toContainText('while you fast');
  expect((await app.switches()).modelCalls).toBe(1);

  const [routine] = (await exercise.innerText()).split('\n');
  await exercise.click();
  await expect(app.page.getByRole('heading', { name: routine })).toBeVisible();
});

test('her free refresh outlasts a bad model and a lost answer, and the next opens the Paywall', async ({
  app,
}) => {
  await app.signIn();
  await app.setSwitches({ model: 'unkind' });
  await app.button('Refresh suggestion').click();
  await app.button('Agree and continue').click();
  await expect(app.text('The AI had nothing to add')).toBeVisible();
  await expect(app.page.getByText('skip dinner')).toHaveCount(0);

  await app.setSwitches({ model: 'working' });
  await loseNextAnswer(app.page, 'suggestion');
  await app.button('Refresh suggestion').click();
  await expect(app.text(BY_AI)).toBeVisible();
  await app.restart();
  await expect(app.text(BY_AI)).toBeVisible();

  await app.button('Refresh suggestion').click();
  await expect(app.button(/^Restore/)).toBeVisible();
  expect((await app.switches()).modelCalls).toBe(3);
});
