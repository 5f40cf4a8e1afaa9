import {
  addDays,
  atClock,
  clockOf,
  dateOf,
  HOUR,
  instantOf,
  MINUTE,
  stampOf,
} from '@demilune/core/dates';
import { aFast, aMeal } from '@demilune/core/testing';
import { expect, test } from './support/app.js';
import { comeBackAt, logCalories } from './support/days.js';

// The 7th is a Thursday.
const january = (day, clock) => atClock(`2027-01-0${day}`, clock);
const stamp = (day, clock) => stampOf(january(day, clock));
const ring = (page, name) => page.getByRole('img', { name });

async function pick(app, fields) {
  for (const [label, value] of Object.entries(fields)) await app.field(label).fill(value);
}

test('check 3: Start at 20:00 on 16:8 counts down from 16:00:00, and the widget says until 12:00', async ({
  app,
  page,
}) => {
  await app.signIn({ at: january(7, '19:58') });
  await page.clock.setFixedTime(january(7, '20:00'));
  await app.button('Start fast').click();
  await expect(app.text('16:00:00')).toBeVisible();
  await page.clock.setFixedTime(january(7, '20:00:05'));
  await expect(app.text('15:59:55')).toBeVisible();

  await app.goOffline();
  await page.clock.setSystemTime(january(7, '23:55'));
  await app.restart();
  await expect(ring(page, /^Fasting, 12 h \d min left/)).toBeVisible();
  await page.clock.fastForward(10 * MINUTE);
  await expect(app.text('Friday 8 January')).toBeVisible();
  await expect(ring(page, /^Fasting, 11 h 5\d min left/)).toBeVisible();

  await app.goOnline();
  await app.button('Dev panel').click();
  await expect(page.getByRole('group', { name: 'Widget' })).toContainText('Fasting until 12:00');
});

test('check 4: a fast ended after 10 hours is broken_early, and the history shows it', async ({
  app,
  page,
}) => {
  await app.signIn({
    at: january(7, '20:30'),
    records: { meals: [aMeal(stamp(7, '20:00'), 450)] },
  });
  await app.openTab('Fasting');
  await app.button('Start fast').click();
  await app.button('Undo').click();
  await app.button('Since last meal, 20:00').click();
  await expect(app.button('Change start, Today, 20:00')).toBeVisible();

  await page.clock.setSystemTime(january(8, '06:00'));
  await app.button('End fast').click();
  await expect(app.text('Fast ended after 10 h')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.text('No fasts yet')).toBeVisible();

  await app.button('End fast').click();
  await expect(ring(page, 'Fast ended, Free to eat')).toBeVisible();
  await expect(app.button('Yesterday 20:00 – 06:00 10 h Ended early')).toBeVisible();
  await expect
    .poll(() => app.serverRecords('fasts'))
    .toMatchObject([{ state: 'broken_early', targetHours: 16, date: '2027-01-07' }]);
});

test('check 8: with cycle adjust on, a period logged today shows the 14:10 window and a note', async ({
  app,
  page,
}) => {
  await app.signIn({ at: january(7, '08:00'), records: { fasts: [aFast(stamp(6, '20:00'))] } });
  await app.openTab('Fasting');
  await page.getByRole('switch', { name: /^Adjust to my cycle/ }).click();
  await expect(app.text('Log a period to see')).toBeVisible();
  await app.openTab('Home');
  await expect(app.text('12:00 – 20:00')).toBeVisible();

  await app.quickAdd('Period');
  await app.button('Start period').click();
  await expect(app.text('14:10 today')).toBeVisible();
  await expect(app.text('12:00 – 22:00')).toBeVisible();
  await expect(app.text('Eased from 16:8 while you’re on your period.')).toBeVisible();
  // The lower goal is worked out, and stored only at End.
  expect(await app.serverRecords('fasts')).toMatchObject([{ targetHours: 16 }]);

  await app.openTab('Fasting');
  await expect(page.getByRole('radio', { name: 'Eased to 14:10' })).toHaveCount(5);
});

test('wrong times are refused by name and change nothing; right ones are judged again', async ({
  app,
  page,
}) => {
  // A half-hour offset, which the zone that the tests run in never has.
  const inDarwin = aFast('2026-06-10T20:00:30+09:30', '2026-06-11T12:00:30+09:30');
  const early = aFast(stamp(5, '20:00:30'), stamp(6, '06:00'));
  await app.signIn({ at: january(7, '13:00'), records: { fasts: [inDarwin, early] } });
  await app.openTab('Fasting');
  await app.button(/^Tue 5 Jan/).click();
  const refusals = [
    [{ 'End date': '2027-01-05' }, 'The end can’t come before the start.'],
    [{ 'End date': '2027-01-08' }, 'That is in the future.'],
    [{ 'End date': '2027-01-05', 'End time': '20:00' }, 'The end is the same as the start.'],
    [{ 'Start date': '1926-01-05' }, 'That is more than 10 years ago.'],
    [{ 'Start date': '2026-06-09' }, 'That is longer than 3 days.'],
    [{ 'End date': '2026-06-12', 'End time': '06:00' }, 'That overlaps another fast'],
  ];
  for (const [fields, message] of refusals) {
    await pick(app, fields);
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await app.button('Close').click();
  await app.button('Discard').click();

  await app.button(/^Tue 5 Jan 20:00 – 06:00/).click();
  await pick(app, { 'End time': '12:00' });
  await app.button('Save').click();
  await expect
    .poll(() => app.serverRecords('fasts'))
    .toContainEqual(expect.objectContaining({ start: early.start, state: 'completed' }));

  await app.button(/^10 Jun 2026 20:00 – 12:00/).click();
  await expect(app.text('another time zone')).toBeVisible();
  const laterEnd = instantOf(inDarwin.end) + HOUR;
  await pick(app, { 'End date': dateOf(laterEnd), 'End time': clockOf(laterEnd) });
  await app.button('Save').click();
  await expect(app.button(/^10 Jun 2026 20:00 – .* 17 h Completed/)).toBeVisible();

  await app.button('Add a past fast').click();
  await app.button('Save').click();
  const added = app.button('Yesterday 20:00 – 12:00 16 h Completed');
  await added.click();
  await app.button('Delete fast').click();
  await expect(app.text('Fast deleted')).toBeVisible();
  await expect(added).toBeHidden();
  await app.button('Undo').click();
  await expect(added).toBeVisible();
});

test('a forgotten fast ends when she says, history pages back, and 5:2 lets a low day go', async ({
  app,
  page,
}) => {
  const past = Array.from({ length: 70 }, (_, ago) => {
    const start = atClock(addDays('2027-01-03', -ago), '20:00');
    return aFast(stampOf(start), stampOf(start + 16 * HOUR));
  });
  await app.signIn({
    at: january(7, '13:00'),
    records: { fasts: [...past, aFast(stamp(5, '20:00'))], meals: [aMeal(stamp(6, '12:40'), 450)] },
  });
  await app.openTab('Fasting');
  await app.button('Set the time I ate').click();
  await page.getByRole('dialog').getByRole('button', { name: 'End fast' }).click();
  await expect(app.text('Fast ended after 16 h 40 min')).toBeVisible();

  await app.button('Change plan').click();
  await page.getByRole('radio', { name: /^5:2/ }).click();
  await app.button('Save plan').click();
  await expect(ring(page, /^Low day/)).toBeVisible();
  await expect(app.button('Start fast')).toBeHidden();
  await app.button('Make today a normal day').click();
  await expect(ring(page, /^Normal day/)).toBeVisible();

  await app.button('See all').click();
  await app.button('Previous month').click();
  await expect(page.getByLabel('Tuesday 1 December, 16 h, Completed')).toBeVisible();
  await app.openTab('All fasts');
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.button(/^26 Oct 2026/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a real week: a late dinner, a forgotten Start, a fast that her meals show, a weekend off', async ({
  app,
  page,
}) => {
  const dialog = page.getByRole('dialog');
  await app.signIn({ at: january(4, '22:40'), plan: { eatWindowStart: '10:00' } });

  await test.step('Tuesday: dinner ran late, so she moves the window', async () => {
    await app.button('Start fast').click();
    await expect(app.button('End fast')).toBeEnabled();
    await comeBackAt(page, january(5, '10:30'));
    await expect(app.text('14:40 – 18:00')).toBeVisible();

    await app.button('Take today off').click();
    await dialog.getByRole('button', { name: 'End fast' }).click();
    await expect(ring(page, /^Day off/)).toBeVisible();
    await app.button('Undo').click();
    await expect(ring(page, /^Fasting, 4 h/)).toBeVisible();

    await app.button('14:40 – 22:40').click();
    await expect(app.text('Dinner ran late')).toBeHidden();
    await comeBackAt(page, january(5, '14:45'));
    await app.button('End fast').click();
    await expect(app.text('until 22:40')).toBeVisible();
  });

  await test.step('Wednesday: she forgot Start', async () => {
    await comeBackAt(page, january(5, '19:10'));
    await logCalories(app, '600');
    await comeBackAt(page, january(6, '08:10'));
    await expect(app.button('Since 22:40')).toBeVisible();
    await app.button('Since last meal, 19:10').click();
    await expect(app.text('11:10 – 18:00')).toBeVisible();
    await app.button('Undo').click();
  });

  await test.step('and her lunch shows the fast all the same', async () => {
    await comeBackAt(page, january(6, '12:20'));
    await logCalories(app, '500');
    await expect(app.text('Your meals show a fast of 17 h 10 min')).toBeVisible();
    await expect.poll(() => app.serverRecords('fasts')).toHaveLength(1);
    await app.button('Count it').click();
    await expect.poll(() => app.serverRecords('fasts')).toHaveLength(2);
  });

  await test.step('she gives weekends their own window, and takes Friday off', async () => {
    await app.openTab('Fasting');
    await app.button('Change plan').click();
    await page.getByRole('switch', { name: /^Different at weekends/ }).click();
    await app.field('Weekend window opens at').fill('13:00');
    await app.button('Save plan').click();
    await page.getByRole('radio', { name: 'Friday 8 January' }).click();
    await page.getByRole('switch', { name: /^Day off/ }).click();
    await expect(page.getByRole('radio', { name: 'Friday 8 January, Day off' })).toBeVisible();

    await app.openTab('Home');
    await comeBackAt(page, january(7, '18:30'));
    await app.button('Start fast').click();
    await expect(app.button('End fast')).toBeEnabled();
    await comeBackAt(page, january(8, '08:00'));
    await app.button('End it now').click();
    await expect(ring(page, /^Day off/)).toBeVisible();
    await comeBackAt(page, january(9, '13:05'));
    await expect(app.text('13:00 – 21:00')).toBeVisible();
  });
});
