import { atClock } from '@demilune/core/dates';
import { aPeriod } from '@demilune/core/testing';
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
  await app.button(/Start weight/).click();
  await app.shot('body-start-weight');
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

for (const [name, date] of Object.entries({
  late: '2027-01-05',
  missed: '2027-01-25',
  absent: '2027-03-06',
})) {
  test(`A period that is ${name}`, async ({ app }) => {
    const periods = [aPeriod('2026-12-01', '2026-12-05')];
    const at = atClock(date, '13:00');
    await app.signIn({ at, profile: { cycleTracking: true }, records: { periods } });
    await app.button('Period started').scrollIntoViewIfNeeded();
    await app.shot(`body-period-${name}`);
  });
}

test('A weigh-in under the healthy range', async ({ app }) => {
  await app.signIn();
  await app.quickAdd('Weight');
  await app.field('Weight').fill('46');
  await app.button('Save').click();
  await app.shot('body-low-weight');
  await app.button('Yes, that’s right').click();
  await app.openTab('Body');
  await app.shot('body-gentle');
});

test('A day of the cycle, and a drink', async ({ app, page }) => {
  await app.signIn({ at: atClock('2027-01-05', '13:00'), historyDays: 60 });
  await app.openTab('Body');
  await app.button('Calendar').click();
  await app.button(/^Monday 4 January/).click();
  for (const name of ['Spotting', 'Cramps', 'Tired'])
    await page.getByRole('checkbox', { name }).click();
  await app.shot('body-cycle-day');
  await app.button('Save').click();
  await app.shot('body-cycle-notes');
  await app.button('Back').click();
  await app.button(/ of 2,000 ml$/).click();
  await app.button('Previous day').click();
  await app.shot('body-water-yesterday');
  await app
    .button(/^250 ml/)
    .first()
    .click();
  await app.shot('body-drink');
});
