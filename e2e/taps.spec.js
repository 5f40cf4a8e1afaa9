import { expect, test } from './support/app.js';
import { doubleTap } from './support/taps.js';

test('a double tap acts once, but twice on a cup or a stepper', async ({ app, page }) => {
  await app.signIn();
  await doubleTap(app.button('Add 250 ml'));
  await app.button('500 of 2,000 ml').click();
  const bins = page.getByRole('button', { name: /^(Delete|Remove)/ });
  await expect(bins).toHaveCount(2);
  await doubleTap(bins.first());
  await expect(app.button('Undo')).toBeVisible();
  await expect(bins).toHaveCount(1);
  await app.button('Back').click();

  await doubleTap(app.button('Quick calories'));
  await app.field('Calories').fill('450');
  await doubleTap(app.button('Save'));
  await expect(app.text('Eaten 450')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

  await app.quickAdd('Weight');
  await app.field('Weight').fill('60');
  await doubleTap(page.getByRole('button', { name: /more/i }));
  await expect(app.field('Weight')).toHaveValue('60.2');
});

test('on a small phone, a toast and "+" cover nothing that she cannot scroll clear', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signIn({ at: Date.now() });
  await app.button('Start fast').click();
  // Holds the toast on screen.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));
  await expect(app.button('Undo')).toBeVisible();

  const cups = app.button('Add 250 ml');
  await cups.evaluate((last) => last.scrollIntoView({ block: 'start' }));
  const [last, toast, plus] = await Promise.all(
    [cups, page.getByRole('status').filter({ hasText: 'Undo' }), app.button('Quick add')].map(
      (part) => part.boundingBox(),
    ),
  );
  expect(last.y + last.height).toBeLessThan(Math.min(toast.y, plus.y));
  expect(toast.x + toast.width).toBeLessThan(plus.x);
});
