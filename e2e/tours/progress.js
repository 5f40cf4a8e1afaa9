import { addDays, atClock } from '@demilune/core/dates';
import { simulateMembers } from '@demilune/core/progress/testing';
import { aWeight } from '@demilune/core/testing';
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

test('Progress after four months', async ({ app, page }) => {
  const lifestyle = { days: 120, exercises: 0.4 };
  const [{ input }] = simulateMembers(lifestyle, { count: 1, seed: 40036, today: TODAY });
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
  await app.goOffline();
  await page.getByRole('radio', { name: 'Moving' }).click();
  await page.getByRole('tab', { name: '1Y' }).last().click();
  await page.getByRole('img', { name: 'Moving from' }).click({ position: { x: 280, y: 80 } });
  await app.shot('progress-year');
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

test('Ten years of weigh-ins, the last of them falling too fast', async ({ app }) => {
  const kgAt = (ago) =>
    60 + Math.min(ago, 35) / 7 + ago / 600 + 1.2 * Math.sin(ago / 150) + 0.4 * Math.sin(ago * 7);
  const weights = Array.from({ length: 1825 }, (_, index) =>
    aWeight(addDays(TODAY, -2 * index), Number(kgAt(2 * index).toFixed(1))),
  );
  await app.signIn({ at, records: { weights } });
  await app.button(/^Progress/).click();
  await expect(app.text('What your log suggests')).toBeVisible({ timeout: 60_000 });
  await app.openTab('All');
  await app.shot('progress-too-fast');
});

test('Progress in gentle mode, with numbers hidden', async ({ app }) => {
  await app.signIn({ at, historyDays: 40, profile: { gentleMode: true, hideNumbers: true } });
  await app.button(/^Progress/).click();
  await expect(app.text('on average')).toBeVisible();
  await app.shot('progress-gentle');
});

test('Progress when her records cannot be read', async ({ app, page }) => {
  await app.signIn({ at, historyDays: 100 });
  await app.button(/^Progress/).click();
  await expect(app.text('What your log suggests')).toBeVisible();
  await app.restart();
  await app.button(/^Progress/).waitFor();
  const restoreStorage = await page.evaluateHandle(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = () => {
      throw new Error('The disk is busy');
    };
    return () => Object.assign(Storage.prototype, { getItem });
  });
  await app.button(/^Progress/).click();
  await app.button('Try again').waitFor();
  await app.shot('progress-failed');
  await restoreStorage.evaluate((mend) => void mend());
  await app.button('Try again').click();
  await expect(app.text('on average')).toBeVisible();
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
