import { HOUR, stampOf } from '@demilune/core/dates';
import { aWorkoutLog } from '@demilune/core/testing';
import { aScan, LISTS } from '../app/src/features/labels/testing/scans.js';
import { expect, test } from './support/app.js';
import { answer } from './support/onboarding.js';
import { doubleTap } from './support/taps.js';

test('a double tap acts once, but twice on a cup or a stepper', async ({ app, page }) => {
  test.slow();
  const stamps = [1, 2, 3].map((hours) => stampOf(Date.now() - hours * HOUR));
  await app.signIn({
    records: {
      scans: stamps.map((stamp) => aScan(stamp, LISTS.muesli)),
      workoutLogs: stamps.map((stamp) => aWorkoutLog(stamp, 10)),
    },
  });

  async function deleteOneOf(count) {
    const bins = app.button(/^Delete /);
    await expect(bins).toHaveCount(count);
    await doubleTap(bins.first());
    await expect(bins).toHaveCount(count - 1);
    await doubleTap(app.button('Back'));
  }

  await test.step('on a bin', async () => {
    await doubleTap(app.button('Add 250 ml'));
    await app.button('500 of 2,000 ml').click();
    await deleteOneOf(2);
    await app.button('Your scans').click();
    await deleteOneOf(3);
    await app.openTab('Workouts');
    await app.button('Calendar').click();
    await deleteOneOf(3);
    await app.openTab('Home');
  });

  await test.step('on a Save that lies over another control', async () => {
    await doubleTap(app.button('Quick calories'));
    await app.field('Calories').fill('150');
    await doubleTap(app.button('Save'));
    await expect(app.text('Eaten 150')).toBeVisible();

    await page.getByTestId('meal-tip').click();
    await doubleTap(app.button('Log as meal'));
    await doubleTap(app.button(/^Log \d+ kcal$/));
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.button('Back').click();

    await app.quickAdd('Search or describe a meal');
    await app.button('New food').click();
    await app.field('Name').fill('Café wrap');
    await app.openTab('Per 100 g');
    await app.field('Calories').fill('213');
    await doubleTap(app.button('Save'));
    await doubleTap(app.button('Save meal'));
    await expect.poll(() => app.serverRecords('meals')).toHaveLength(3);
  });

  await app.quickAdd('Weight');
  await app.field('Weight').fill('60');
  await doubleTap(page.getByRole('button', { name: /more/i }));
  await expect(app.field('Weight')).toHaveValue('60.2');
});

test('a double tap skips no step of onboarding', async ({ app, page }) => {
  await app.signIn({ onboarded: false });
  await answer(app, { 'Year of birth': '1998' });
  await answer(app, { Height: '165', 'Current weight': '60' });
  await doubleTap(app.button('Back'));
  await expect(app.field('Height')).toBeVisible();
  await doubleTap(app.button('Continue'));
  await expect(page.getByRole('radio', { name: 'None of these' })).toBeVisible();
});

test('on a small phone, a toast and "+" cover nothing that she cannot scroll clear', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signIn();
  await app.button('Start fast').click();

  // Measured in one turn of the page, since the toast leaves after a few seconds.
  const [last, plus] = await Promise.all(
    [app.button(/^Progress/), app.button('Quick add')].map((part) => part.elementHandle()),
  );
  const boxes = await page
    .getByRole('status')
    .filter({ hasText: 'Undo' })
    .evaluate(
      (toast, others) => {
        others[0].scrollIntoView({ block: 'start' });
        return [toast, ...others].map((part) => part.getBoundingClientRect().toJSON());
      },
      [last, plus],
    );
  const [toastBox, lastBox, plusBox] = boxes;
  expect(lastBox.bottom).toBeLessThan(Math.min(toastBox.top, plusBox.top));
  expect(toastBox.right).toBeLessThan(plusBox.left);
});
