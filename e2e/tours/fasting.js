import { atClock, HOUR, stampOf } from '@demilune/core/dates';
import { aFast, aMeal, aPeriod } from '@demilune/core/testing';
import { expect, test } from '../support/app.js';

const january = (day, clock) => atClock(`2027-01-${day}`, clock);
const stamp = (day, clock) => stampOf(january(day, clock));
const scrollTo = (text) => text.evaluate((element) => element.scrollIntoView({ block: 'center' }));

async function onBothScreens(app, name) {
  await app.openTab('Home');
  await app.shot(`fasting-home-${name}`);
  await app.openTab('Fasting');
  await app.shot(`fasting-${name}`);
}

test('A running fast and its history', async ({ app }) => {
  const ends = ['12:05', '12:30', '06:40', '12:10', '12:00', '12:20'];
  const fasts = ends.map((end, day) => aFast(stamp(14 + day, '20:00'), stamp(15 + day, end)));
  await app.signIn({
    at: january(21, '05:55'),
    profile: { cycleTracking: true },
    plan: { cycleAdjust: true },
    records: {
      fasts: [...fasts, aFast(stamp(20, '20:00'))],
      periods: [aPeriod('2027-01-19', '2027-01-23')],
    },
  });
  await onBothScreens(app, 'running');
  await scrollTo(app.text('Next 14 days'));
  await app.shot('fasting-cycle');
  await scrollTo(app.text('Fasting widget'));
  await app.shot('fasting-links');
  await app.button('See all').click();
  await app.shot('fasting-calendar');
  await app.openTab('All fasts');
  await app.shot('fasting-list');
  await app.button(/^Sat 16 Jan/).click();
  await app.shot('fasting-edit');
  await app.field('End time').fill('21:00');
  await app.button('Save').click();
  await expect(app.text('overlaps another fast')).toBeVisible();
  await app.shot('fasting-edit-refused');
});

test('A first day around the eating window', async ({ app, page }) => {
  await app.signIn({
    at: january(21, '14:30'),
    records: { meals: [aMeal(stamp(21, '13:10'), 450)] },
  });
  await onBothScreens(app, 'eating');
  await page.clock.fastForward(5.1 * HOUR);
  await onBothScreens(app, 'closing');
  await page.clock.fastForward(3 * HOUR);
  await onBothScreens(app, 'closed');
  await app.button('Start earlier').click();
  await app.field('Start time').fill('12:00');
  await app.shot('fasting-start-earlier');
  await app.button('Start from that meal').click();
  await expect(app.field('Start time')).toHaveValue('13:10');
  await app.button('Close').click();
  await app.button('Discard').click();
  await page.getByRole('switch', { name: /Adjust to my cycle/ }).click();
  await scrollTo(app.text('No fasts yet'));
  await app.shot('fasting-empty');
  await app.button('See all').click();
  await app.shot('fasting-calendar-empty');
  await app.openTab('All fasts');
  await app.shot('fasting-list-empty');
});

test('A late dinner and days of her own', async ({ app, page }) => {
  await app.signIn({
    at: january(21, '10:30'),
    plan: { eatWindowStart: '10:00' },
    records: { fasts: [aFast(stamp(20, '02:00'), stamp(20, '09:00')), aFast(stamp(20, '22:40'))] },
  });
  await onBothScreens(app, 'late');
  for (const [day, choice] of [
    ['Friday 22', /^Eating late/],
    ['Sunday 24', /^Day off/],
    ['Tuesday 26', /^Go easier/],
  ]) {
    await page.getByRole('radio', { name: day }).click();
    await page.getByRole('switch', { name: choice }).click();
  }
  await scrollTo(app.text('Tue 26 Jan'));
  await app.shot('fasting-days-ahead');
  await app.button(/^Tue 26 Jan/).click();
  await app.shot('fasting-move-window');
  await app.button('Close').click();
  await scrollTo(app.text('so far'));

  await app.openTab('Home');
  await app.button(/change today$/).click();
  await app.shot('fasting-today');
  await page.getByRole('switch', { name: /^Day off/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'End fast' }).click();
  await onBothScreens(app, 'day-off');
  await app.button('See all').click();
  await app.button(/^Wednesday 20 January/).click();
  await app.shot('fasting-two-in-a-day');
});

test('A forgotten fast', async ({ app, page }) => {
  await app.signIn({ at: january(21, '13:00'), records: { fasts: [aFast(stamp(19, '20:00'))] } });
  await onBothScreens(app, 'forgotten');
  await app.button('Set the time I ate').click();
  await app.shot('fasting-when-she-ate');
  await app.button('Close').click();
  await app.button('Change plan').click();
  await page.getByRole('switch', { name: /^Different at weekends/ }).click();
  await app.shot('fasting-plan');
});

test('5:2', async ({ app }) => {
  await app.signIn({ at: january(21, '13:00'), plan: { type: '5:2' } });
  await onBothScreens(app, 'low-day');
  await app.button('Make today a normal day').click();
  await onBothScreens(app, 'normal-day');
  await app.button('Change plan').click();
  await app.shot('fasting-plan-weekly');
});

test('Gentle mode', async ({ app }) => {
  await app.signIn({
    at: january(21, '09:00'),
    profile: { gentleMode: true },
    records: { fasts: [aFast(stamp(20, '20:00'))] },
  });
  await onBothScreens(app, 'gentle');
});
