import {
  CLUE,
  CRONOMETER,
  FLO,
  keenYears,
  MY_FITNESS_PAL,
  ZERO,
} from '@demilune/core/imports/testing';
import { expect, test } from '../support/app.js';
import { chooseFiles, openFromSettings } from '../support/imports.js';

test('Import and export', async ({ app, page }) => {
  await app.signIn({ at: Date.parse('2024-06-03T12:00:00Z') });
  await openFromSettings(app, 'Export my records');
  await app.shot('export');
  await app.button('Back').click();
  await app.button(/^Import my history/).click();

  await chooseFiles(app, { 'empty.csv': '', 'servings.csv': 'Day,Food Name\n2024-04-02,Rice\n' });
  await expect(app.text('Nothing to add')).toBeVisible();
  await app.shot('import-nothing');

  const mine = { 'My weight.csv': 'Date,Weight (kg)\n02/03/2023,64.2\n' };
  const lately = { 'May.csv': keenYears(0.02, '2024-06-01')['servings.csv'] };
  await chooseFiles(app, {
    ...MY_FITNESS_PAL,
    ...CRONOMETER,
    ...ZERO,
    ...CLUE,
    ...FLO,
    ...mine,
    ...lately,
  });
  await expect(app.text('Which date')).toBeVisible();
  await app.shot('import-question');
  await app.button(/^2 March 2023/).click();
  await expect(app.text('Ready to add')).toBeVisible();
  await app.shot('import-preview');
  await page.getByText('Spotting does not count').scrollIntoViewIfNeeded();
  await app.shot('import-skipped');

  await app.button(/^Add \d+ records/).click();
  await expect(app.text('Your history is in')).toBeVisible();
  await app.shot('import-done');
  await app.button('Back').click();
  await app.button(/^Import my history/).click();
  await app.shot('import-start');

  for (const name of ['Back', 'Back', 'Food log', 'Previous day', 'Previous day'])
    await app.button(name).click();
  await app.shot('import-food-log');
});
