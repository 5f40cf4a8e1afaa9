import { addDays, atClock, dateOf, stampOf } from '@demilune/core/dates';
import { aMeal, aMealItem, aPeriod, aWorkoutLog } from '@demilune/core/testing';
import { expect, test } from '../support/app.js';

const showCard = (app) =>
  app.page.getByTestId('meal-tip').evaluate((tip) => tip.scrollIntoView({ block: 'center' }));

test('Today’s suggestion, from the planner and from the AI', async ({ app }) => {
  const periods = [aPeriod(addDays(dateOf(Date.now()), -2))];
  await app.signIn({ profile: { aiConsent: true }, records: { periods } });
  await showCard(app);
  await app.shot('suggestion');
  await app.button('Refresh suggestion').click();
  await expect(app.text('Picked by AI')).toBeVisible();
  await showCard(app);
  await app.shot('suggestion-by-ai');
});

test('Buying, and her usuals', async ({ app, page }) => {
  const items = [
    aMealItem('Chicken and avocado wrap', 210, 430, 26, 38, 19),
    aMealItem('Flat white', 200, 110, 6, 9, 6),
  ];
  const stamps = ['2026-12-22', '2026-12-29'].map((date) => stampOf(atClock(date, '18:00')));
  const records = {
    meals: [
      ...stamps.map((stamp) => aMeal(stamp, 0, { items, type: 'dinner' })),
      aMeal(stampOf(atClock('2027-01-05', '12:30')), 520),
    ],
    workoutLogs: stamps.map((stamp) =>
      aWorkoutLog(stamp, 150, { workoutId: 'pilates', minutes: 45 }),
    ),
  };
  await app.signIn({ at: atClock('2027-01-05', '17:30'), records });
  await page.getByRole('radio', { name: 'My usuals' }).click();
  await expect(app.button(/^Log Chicken/)).toBeVisible();
  await showCard(app);
  await app.shot('suggestion-usuals');
  await page.getByRole('radio', { name: 'Buying' }).click();
  await showCard(app);
  await app.shot('suggestion-buying');
  await page.getByTestId('meal-tip').click();
  await app.shot('suggestion-dish');
});

test('No usuals yet, with numbers hidden', async ({ app, page }) => {
  await app.signIn({ profile: { hideNumbers: true } });
  await page.getByRole('radio', { name: 'My usuals' }).click();
  await expect(app.text('become your usuals')).toBeVisible();
  await showCard(app);
  await app.shot('suggestion-no-usuals');
});
