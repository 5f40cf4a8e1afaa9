import { atClock } from '@demilune/core/dates';
import { expect, test } from './support/app.js';
import { memberOnAPlateau } from './support/plateau.js';

test('after 70 flat days, Progress names the plateau and offers a budget from her log', async ({
  app,
  page,
}) => {
  await app.signIn(memberOnAPlateau());
  await expect(app.text('your week still sits close to your budget')).toBeVisible();
  await app.button('Got it').click();
  await app.button('See my week').click();
  await expect(app.text('Sunday was bigger, and the week evened it out.')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button('See my week')).toBeHidden();

  await app.button(/^Progress/).click();
  await expect(app.text('You’re on a plateau')).toBeVisible();
  await expect(app.text('1.5 cm smaller than on 31 Oct')).toBeVisible();
  await expect(app.text('From 70 full days')).toBeVisible();
  await app.button('Use this for my budget').click();
  await expect(app.text('from 1,697 to 1,547 kcal')).toBeVisible();
  await app.button('Change my budget').click();
  await expect(app.text('It can move again from 18 Jan.')).toBeVisible();
  await app.restart();
  await expect(app.text('Budget 1,547')).toBeVisible();

  async function progressWith(setting) {
    await app.button('Settings').click();
    await page.getByRole('switch', { name: setting }).click();
    await expect(page.getByRole('switch', { name: setting })).toBeChecked();
    await app.button('Back').click();
    await app.button(/^Progress/).click();
    await expect(app.text('protein a day, on average')).toBeVisible();
  }
  await progressWith('Hide calorie numbers');
  await expect(app.text(/kcal|\d,\d{3}/)).toHaveCount(0);
  await app.button('Back').click();
  await progressWith(/^Gentle mode/);
  await expect(app.text(/kg|weigh|plateau|fast/i)).toHaveCount(0);
});

test('her own exercise is logged in three taps, then edited, repeated and deleted', async ({
  app,
  page,
}) => {
  await app.signIn({ at: atClock('2027-01-05', '13:00') });
  await app.quickAdd('Swim');
  await app.button('Save').click();
  await expect(app.text('1,566').first()).toBeVisible();

  await app.openTab('Workouts');
  await app.button('Calendar').click();
  await app.button(/^Swim Today/).click();
  await app.field('How long').fill('40');
  await app.openTab('Brisk');
  await page.getByLabel('Date').fill('2027-01-04');
  await app.button('Save').click();
  await app.button(/^Swim Yesterday · 40 min/).click();
  await app.button('Log it again today').click();
  await expect(app.button('Delete Swim')).toHaveCount(2);
  await app.button('Delete Swim').last().click();
  await expect
    .poll(() => app.serverRecords('workoutLogs'))
    .toMatchObject([
      { date: '2027-01-05', workoutId: 'swim', effort: 'brisk', minutes: 40, estKcal: 280 },
    ]);
});
