import { MINUTE } from '@demilune/core/dates';
import { test } from '../support/app.js';

test('Workouts', async ({ app, page }) => {
  await app.signIn({ at: Date.now() });
  await app.openTab('Workouts');
  await app.shot('workouts');
  await app.button('Calendar').click();
  await app.shot('workouts-calendar-empty');
  await app.button('Back').click();
  await app.button(/^Slow morning stretch/).click();
  await app.shot('workouts-routine');
  await app.button('Start workout').click();
  await app.button('Pause').waitFor();
  await page.clock.fastForward(3 * MINUTE);
  await app.shot('workouts-player');
  await app.button('Close').click();
  await app.shot('workouts-leave');
  await app.button('Carry on').click();
  await app.button('Pause').waitFor();
  await page.clock.fastForward(6 * MINUTE);
  await app.shot('workouts-finish');
  await app.button('Check in').click();
  await app.button('Calendar').click();
  await app.shot('workouts-calendar');
});
