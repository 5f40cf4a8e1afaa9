import { addDays, dateOf } from '@demilune/core/dates';
import { aPeriod } from '@demilune/core/testing';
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
