import { atClock, stampOf } from '@demilune/core/dates';
import { mealItemOf, RECIPES } from '@demilune/core/recipes';
import { aMeal, aWorkoutLog } from '@demilune/core/testing';
import { expect, test } from '../support/app.js';
import { comeBackAt } from '../support/days.js';

const january = (day, clock) => atClock(`2027-01-${day}`, clock);
const stamp = (day, clock) => stampOf(january(day, clock));

test('Home on her first day', async ({ app }) => {
  await app.signIn();
  await app.shot('home-empty');
  await app.goOffline();
  await app.restart();
  await expect(app.text('Offline')).toBeVisible();
  await app.shot('home-offline');
});

test('Home with two months behind her', async ({ app }) => {
  await app.signIn({ historyDays: 60 });
  await expect(app.text('Bringing back your history')).toBeHidden();
  await app.shot('home');
  await app.button('Quick add').click();
  await app.shot('home-quick-add');
});

test('Home after a forgotten Start, and after days away', async ({ app, page }) => {
  const served = (clock, dish) =>
    aMeal(stamp(22, clock), 0, { source: 'recipe', items: [mealItemOf(dish)] });
  await app.signIn({
    at: january(20, '08:10'),
    records: {
      meals: [
        aMeal(stamp(19, '16:00'), 600),
        aMeal(stamp(21, '19:10'), 600),
        served('12:10', RECIPES[0]),
        aMeal(stamp(22, '15:00'), 180, { type: 'snack' }),
        served('18:20', RECIPES.at(-20)),
      ],
      workoutLogs: [aWorkoutLog(stamp(22, '08:00'), 120)],
    },
  });
  await expect(app.button('Since 20:00')).toBeVisible();
  await app.shot('home-missed-start');
  await app.button(/^Since last meal/).click();
  await app.button('End fast').click();
  await app.shot('home-fast-done');
  await comeBackAt(page, january(22, '18:40'));
  await expect(app.button('Count it')).toBeVisible();
  await app.shot('home-meals');
  await comeBackAt(page, january(28, '13:00'));
  await expect(app.text('Welcome back')).toBeVisible();
  await app.shot('home-welcome-back');
});
