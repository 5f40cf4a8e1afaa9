import { atClock } from '@demilune/core/dates';
import { simulateMembers } from '@demilune/core/progress/testing';
import { expect, test } from '../support/app.js';
import { memberOnAPlateau } from '../support/plateau.js';

const TODAY = '2027-01-06';
const at = atClock(TODAY, '13:00');

const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('Progress on her first day', async ({ app }) => {
  await app.signIn({ at });
  await app.button(/^Progress/).click();
  await app.shot('progress-empty');
  await scrollTo(app.text('What your log suggests'));
  await app.shot('progress-empty-end');
});

test('Progress after four months', async ({ app }) => {
  const lifestyle = { days: 120, exercises: 0.4 };
  const [{ input }] = simulateMembers(lifestyle, { count: 1, seed: 40028, today: TODAY });
  const { date: _, ...records } = input;
  await app.signIn({ at, onboarded: false, records });
  await app.openTab('Body');
  await expect(app.text('Gently on your way')).toBeVisible();
  await app.shot('progress-body');
  await app.button('See your progress').click();
  await app.button('When might I arrive?').click();
  await app.shot('progress');
  await scrollTo(app.text('What your log suggests'));
  await app.shot('progress-end');
});

test('A plateau, on a Monday after a big day', async ({ app }) => {
  await app.signIn(memberOnAPlateau());
  await app.button('Got it').scrollIntoViewIfNeeded();
  await app.shot('progress-home');
  await app.button(/^Progress/).click();
  await expect(app.text('From 70 full days')).toBeVisible();
  await app.shot('progress-plateau');
  await app.button('Earlier weeks').click();
  await app.shot('progress-week');
});

test('Her own exercise', async ({ app }) => {
  await app.signIn({ at, historyDays: 14 });
  await app.button('Quick add').click();
  await app.shot('exercise-shortcuts');
  await app.button('Run').click();
  await app.shot('exercise-sheet');
  await app.button('Save').click();
  await app.openTab('Workouts');
  await app.shot('exercise-workouts');
  await app.button('Calendar').click();
  await app.shot('exercise-check-ins');
});
