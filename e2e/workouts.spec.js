import { MINUTE } from '@demilune/core/dates';
import { estimateKcal, routineById } from '@demilune/core/workouts';
import { expect, test } from './support/app.js';

async function startDeskBreak(app) {
  await app.signIn({ at: Date.parse('2027-01-05T13:00:00') });
  await app.openTab('Workouts');
  await app.page.getByRole('radio', { name: 'Gentle' }).click();
  await expect(app.button(/^Morning spark/)).toBeHidden();
  await app.button(/^Desk break/).click();
  await app.button('Start workout').click();
  await expect
    .poll(() => app.page.locator('video').evaluate((clip) => clip.currentTime))
    .toBeGreaterThan(0);
}

test('a whole workout ends in one check-in, which raises her remaining kcal', async ({
  app,
  page,
}) => {
  const estKcal = estimateKcal(routineById('desk-break'), 60);
  await startDeskBreak(app);
  await app.button('Pause').click();
  await page.clock.fastForward(10 * MINUTE);
  await app.button('Resume').click();
  await expect(app.text('Step 1 of 9')).toBeVisible();

  await page.clock.fastForward(5 * MINUTE);
  await app.button('Check in').click();
  await app.openTab('Home');
  await expect(app.text((1422 + estKcal).toLocaleString('en')).first()).toBeVisible();
  await expect
    .poll(() => app.serverRecords('workoutLogs'))
    .toMatchObject([{ workoutId: 'desk-break', minutes: 5, estKcal }]);
});

test('a workout outlasts a restart, and leaving early keeps what she did', async ({
  app,
  page,
}) => {
  await startDeskBreak(app);
  await page.clock.fastForward(1.75 * MINUTE);
  await app.button('Pause').click();
  await app.restart();
  await app.openTab('Workouts');
  await app.button(/^Pick up where you left off/).click();
  await app.button('Close').click();
  await app.button('Check in what I did').click();

  await app.button('Calendar').click();
  await expect(app.text('Today · 2 min')).toBeVisible();
  await app.button('Delete Desk break').click();
  await expect(app.text('No check-ins this month')).toBeVisible();
  await app.button('Undo').click();
  await expect(page.getByRole('img', { name: 'Tuesday 5 January, checked in' })).toBeVisible();
});
