import { atClock } from '@demilune/core/dates';
import { aPeriod } from '@demilune/core/testing';
import { expect, test } from './support/app.js';

const at = atClock('2027-01-05', '13:00');

async function weighIn(app, typed) {
  await app.quickAdd('Weight');
  await app.field('Weight').fill(typed);
  await app.button('Save').click();
}

async function needleFraction(page) {
  const dial = await page.getByRole('img', { name: 'of the way' }).boundingBox();
  const needle = await page.getByTestId('gauge-needle').boundingBox();
  const left = dial.x + dial.width / 2 - (needle.x + needle.width / 2);
  const up = dial.y + dial.width / 2 - (needle.y + needle.height / 2);
  return Math.atan2(up, left) / Math.PI;
}

test('check 9: two weigh-ins put the needle at 2/7 of the arc', async ({ app, page }) => {
  await app.signIn({ profile: { startWeightKg: 62, targetWeightKg: 55 } });
  await weighIn(app, '62');
  await weighIn(app, '60');
  await app.openTab('Body');
  await expect.poll(() => needleFraction(page)).toBeCloseTo(2 / 7, 3);
});

test('a weigh-in can be corrected and deleted, and reaching her target offers maintenance', async ({
  app,
  page,
}) => {
  await app.signIn({ at });
  await weighIn(app, '600');
  await expect(app.text('Enter a number from 30 to 250 kg.')).toBeVisible();
  await app.field('Weight').fill('60,5');
  await page.getByLabel('Date').fill('2027-01-03');
  await app.button('Save').click();

  await app.openTab('Body');
  await app.button('Weigh-ins').click();
  await app.button('Sun 3 Jan 60.5 kg').click();
  await app.button('Delete').click();
  await app.button('Undo').click();
  await app.button('Sun 3 Jan 60.5 kg').click();
  await app.field('Weight').fill('55');
  await app.button('Save').click();
  await expect
    .poll(() => app.serverRecords('weights'))
    .toMatchObject([{ kg: 55, date: '2027-01-03' }]);

  await app.button('Back').click();
  await app.openTab('Home');
  await app.button('Maintain').click();
  await expect(app.text('Budget 1,753')).toBeVisible();
});

test('water, measurements and periods are logged from Home', async ({ app, page }) => {
  await app.signIn({
    at,
    profile: { cycleTracking: true },
    records: { periods: [aPeriod('2026-12-08', '2026-12-12')] },
  });
  await app.button('Add 250 ml').click();
  await app.quickAdd('Water');
  await app.field('Another amount').fill('1,000');
  await app.button('Add').click();
  await expect(app.button('1,250 of 2,000 ml')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button('250 of 2,000 ml')).toBeVisible();

  await app.quickAdd('Measurement');
  await app.button('Save').click();
  await expect(app.text('Fill in at least one measurement.')).toBeVisible();
  await app.field('Hip').fill('95,5');
  await app.button('Save').click();
  await expect.poll(() => app.serverRecords('measurements')).toMatchObject([{ hipCm: 95.5 }]);

  await app.button('Period started').click();
  await app.quickAdd('Period');
  await page.getByLabel('Last day').fill('2027-01-02');
  await app.button('Save').click();
  await expect(app.text('The end can’t come before the start.')).toBeVisible();
  await page.getByLabel('First day').fill('2026-12-11');
  await app.button('Save').click();
  await expect(app.text('That overlaps another period.')).toBeVisible();
  await page.getByLabel('First day').fill('2026-12-30');
  await app.button('Save').click();
  await app.openTab('Body');
  await expect(app.text('Cycle day 7')).toBeVisible();
  await expect(app.text('Next period expected around 27 Jan')).toBeVisible();
});
