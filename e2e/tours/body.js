import { addDays, dateOf } from '@demilune/core/dates';
import { aWeight } from '@demilune/core/testing';
import { expect, test } from '../support/app.js';

test('Body with nothing logged', async ({ app }) => {
  await app.signIn();
  await app.openTab('Body');
  await app.shot('body-empty');
  for (const name of ['Weight', 'Water', 'Measurement', 'Period']) {
    await app.button('Log something').click();
    await app.button(name).click();
    await app.shot(`body-sheet-${name.toLowerCase()}`);
    await app.button('Close').click();
  }
  await app.button('Weigh-ins').click();
  await app.shot('body-weigh-ins-empty');
});

test('Body with two months logged', async ({ app }) => {
  await app.signIn({ historyDays: 60 });
  await expect(app.text('Bringing back your history')).toBeHidden();
  await app.openTab('Body');
  await app.shot('body');
  const pages = {
    'weigh-ins': 'Weigh-ins',
    measurements: 'History',
    periods: 'Calendar',
    water: /ml$/,
  };
  for (const [name, opener] of Object.entries(pages)) {
    await app.button(opener).first().click();
    await app.shot(`body-${name}`);
    await app.button('Back').click();
  }
  await app.shot('body-end');
});

for (const count of [1, 2, 3650]) {
  test(`The trend of ${count} weigh-ins`, async ({ app }) => {
    const weights = Array.from({ length: count }, (_, ago) =>
      aWeight(
        addDays(dateOf(Date.now()), -ago),
        Math.round(580 + ago / 60 + 12 * Math.sin(ago / 150) + 5 * Math.sin(ago * 7)) / 10,
      ),
    );
    await app.signIn({ records: { weights }, profile: { gentleMode: count === 1 } });
    await expect(app.text('Bringing back your history')).toBeHidden({ timeout: 60_000 });
    await app.openTab('Body');
    await app.openTab('All');
    await app.shot(`body-trend-${count}`);
  });
}
