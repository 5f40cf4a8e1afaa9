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
  await page.getByLabel('Date').fill('2027-01-04');
  await app.button('Save').click();

  await app.openTab('Body');
  await app.button('Weigh-ins').click();
  await app.button('Yesterday 60.5 kg').click();
  await app.button('Delete').click();
  await app.button('Undo').click();
  await app.button('Yesterday 60.5 kg').click();
  await app.field('Weight').fill('55');
  await app.button('Save').click();
  await expect
    .poll(() => app.serverRecords('weights'))
    .toMatchObject([{ kg: 55, date: '2027-01-04' }]);

  await app.button('Back').click();
  await expect(app.button('Maintain')).toBeVisible();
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

test('her onboarding weight is a weigh-in that she can correct, and Goals previews what she types', async ({
  app,
  page,
}) => {
  await app.signIn({ at, profile: { startWeightKg: 62 } });
  await app.quickAdd('Weight');
  await app.field('Weight').fill('54.5');
  await page.getByLabel('Date').fill('2026-12-05');
  await app.button('Save').click();
  await app.openTab('Body');
  await expect(page.getByRole('img', { name: '62 kg, 0% of the way' })).toBeVisible();
  await expect(app.button('Maintain')).toBeHidden();

  await app.button('Weigh-ins').click();
  await app.button('Yesterday Start weight 62.0 kg').click();
  await app.field('Weight').fill('64');
  await app.button('Save').click();
  await app.button('Back').click();
  await app.openTab('Home');
  await expect(app.text('Budget 1,477')).toBeVisible();

  await app.button('Settings').click();
  await app.button(/^Goals/).click();
  await app.field('Start weight').fill('70');
  await expect(page.getByRole('radio', { name: 'Lose weight slowly' })).toContainText('1,560');
  await app.field('Target weight').fill('72');
  await expect(app.text('no deficit: 1,960 kcal a day')).toBeVisible();
  await app.field('Target weight').fill('60');
  await page.getByRole('radio', { name: 'A gentler pace' }).click();
  await app.field('Protein a day').fill('95');
  await app.button('Save').click();
  await expect(app.button(/^Goals/)).toContainText('A gentler pace');
  await app.button('Back').click();
  await expect(app.text('Budget 1,760')).toBeVisible();
});

test('a period’s last day follows its first, and a day takes flow and symptoms', async ({
  app,
  page,
}) => {
  await app.signIn({
    at,
    profile: { cycleTracking: true },
    records: { periods: [aPeriod('2026-12-12')] },
  });
  await expect(app.text('When did your period from 12 Dec end?')).toBeVisible();
  await app.quickAdd('Period');
  await page.getByLabel('First day').fill('2026-10-07');
  await expect(page.getByLabel('Last day')).toHaveValue('2026-10-11');
  await page.getByLabel('Last day').fill('2026-11-11');
  await app.button('Save').click();
  await expect(app.text('Did it last 36 days?')).toBeVisible();
  await app.button('Change the dates').click();
  await page.getByLabel('Last day').fill('2026-10-20');
  await page.getByLabel('First day').fill('2026-10-17');
  await app.button('Save').click();

  await expect(app.text('Did you have a period around 14 Nov')).toBeVisible();
  await app.button('Add it').click();
  await app.button('Save').click();
  await app.quickAdd('Period');
  await app.button('Start period').click();

  await app.openTab('Body');
  await app.button('Calendar').click();
  for (const row of [
    'Since 5 Jan',
    '12 Dec End not logged',
    '14 Nov – 18 Nov 5 days',
    '17 Oct – 20 Oct 4 days',
  ])
    await expect(app.button(row)).toBeVisible();

  await app.button(/^Tuesday 5 January/).click();
  for (const name of ['Light', 'Cramps']) await page.getByRole('checkbox', { name }).click();
  await app.button('Save').click();
  await expect(app.button('Today Light flow · Cramps')).toBeVisible();
  await expect
    .poll(() => app.serverRecords('cycleNotes'))
    .toMatchObject([{ date: '2027-01-05', flow: 'light', symptoms: ['cramps'] }]);
});

test('yesterday’s drinks can be added, edited and removed', async ({ app }) => {
  await app.signIn({ at });
  await app.button('0 of 2,000 ml').click();
  await app.button('Previous day').click();
  await app.button('Add water').click();
  await app.button('500 ml').click();
  await app.button('500 ml 12:00').click();
  await app.field('Amount').fill('400');
  await app.button('Save').click();
  await expect
    .poll(() => app.serverRecords('water'))
    .toMatchObject([{ date: '2027-01-04', ml: 400 }]);
  await app.button('Delete 400 ml at 12:00').click();
  await expect(app.text('No drinks logged')).toBeVisible();
});
