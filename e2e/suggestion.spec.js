import { addDays, atClock, DAY, stampOf } from '@demilune/core/dates';
import { aFast, aMeal, aWorkoutLog } from '@demilune/core/testing';
import { loseNextAnswer } from './support/ai.js';
import { expect, test } from './support/app.js';

const BY_AI = 'Picked by AI';
const TUESDAY = '2027-01-05';

const daysAgo = (days, clock) => stampOf(atClock(addDays(TUESDAY, -days), clock));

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
  await expect(meal).toContainText(/fast ends (overnight|at 06:\d\d tomorrow)/);
  await expect(exercise).toContainText('while you fast');
  expect((await app.switches()).modelCalls).toBe(1);
});

test('she buys one lunch, logs a usual in a tap, and is remembered on that weekday', async ({
  app,
  page,
}) => {
  const mode = (name) => page.getByRole('radio', { name });
  const meal = page.getByTestId('meal-tip');
  const lunchtime = atClock(TUESDAY, '12:30');
  const meals = [3, 2].map((days) => aMeal(daysAgo(days, '13:00'), 450));
  await app.signIn({ at: lunchtime, records: { meals } });

  await mode('Buying').click();
  await expect(meal).toContainText(/about \d+ kcal/);
  await meal.click();
  await app.button('Log it').click();
  await expect(meal).toContainText('dinner');
  await expect(mode('Cooking')).toBeChecked();
  await app.button('Undo').click();
  await expect(mode('Buying')).toBeChecked();

  await mode('My usuals').click();
  await expect(app.text('Remembered for Tuesday lunches')).toBeVisible();
  await app.button('Log Rice bowl').click();
  await expect(app.text('972').first()).toBeVisible();

  for (const [days, name] of [
    [1, 'Cooking'],
    [7, 'My usuals'],
  ]) {
    await page.clock.setSystemTime(lunchtime + days * DAY);
    await app.restart();
    await expect(meal).toContainText('lunch');
    await expect(mode(name)).toBeChecked();
  }
});

test('food is on offer once she ends her fast, and her own walk opens ready to log', async ({
  app,
  page,
}) => {
  const exercise = page.getByTestId('exercise-tip');
  const routines = ['desk-break', 'morning-stretch', 'back-comfort', 'easy-flow'];
  const workoutLogs = [
    aWorkoutLog(daysAgo(6, '12:00'), 60, { minutes: 25 }),
    ...routines.map((workoutId) => aWorkoutLog(daysAgo(1, '12:00'), 10, { workoutId })),
  ];
  const records = { fasts: [aFast(daysAgo(1, '18:00'))], workoutLogs };
  await app.signIn({ at: atClock(TUESDAY, '10:05'), records });
  await app.button('End fast').click();
  await expect(app.button('End fast')).toBeHidden();
  await expect(page.getByTestId('meal-tip')).toContainText(/time to eat|Fast finished/);
  await expect(exercise).toContainText('Your usual walk25 min');
  await expect(exercise).not.toContainText('while you fast');

  await exercise.click();
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(exercise).not.toContainText('walk');
  const [routine] = (await exercise.innerText()).split('\n');
  await exercise.click();
  await expect(page.getByRole('heading', { name: routine })).toBeVisible();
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
