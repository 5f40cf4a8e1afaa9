import { atClock, MINUTE } from '@demilune/core/dates';
import { expect, test } from './support/app.js';
import { comeBackAt } from './support/days.js';

const SEARCH = 'Search or describe a meal';

const comeBack = ({ page }, day, clock) => comeBackAt(page, atClock(`2026-03-${day}`, clock));
const daysSaved = (app, collection, field) => async () =>
  (await app.serverRecords(collection)).map((record) => record[field].slice(8)).sort();

test('a meal begun before midnight stays on its day, and an empty one left overnight moves on', async ({
  app,
}) => {
  await app.signIn({ at: atClock('2026-03-10', '23:57'), profile: { aiConsent: true } });
  async function typeAndSave() {
    await app.field(SEARCH).fill('2 eggs and toast');
    await app.button('Add these 2 foods').click();
    await app.button('Save meal').click();
  }

  await app.quickAdd(SEARCH);
  await app.field(SEARCH).waitFor();
  await comeBack(app, 11, '00:02');
  await typeAndSave();
  await expect(app.text('Snack logged for 10 Mar')).toBeVisible();
  await expect(app.text('Eaten 0')).toBeVisible();

  await app.quickAdd(SEARCH);
  await app.field(SEARCH).waitFor();
  await comeBack(app, 12, '08:00');
  await typeAndSave();

  await app.quickAdd('Meal camera');
  await app.button('Photo library').waitFor();
  await comeBack(app, 13, '13:00');
  await app.choosePhoto('meal-salmon.jpg');
  await app.button('Save meal').click();
  await expect.poll(daysSaved(app, 'meals', 'date')).toEqual(['10', '12', '13']);
});

test('an entry left open overnight is for the new day, unless she had begun it', async ({
  app,
}) => {
  await app.signIn({ at: atClock('2026-03-10', '23:00') });
  await app.quickAdd('Weight');
  await comeBack(app, 11, '07:00');
  await expect(app.field('Date')).toHaveValue('2026-03-11');
  await app.field('Weight').fill('59.6');
  await comeBack(app, 12, '00:02');
  await app.button('Save').click();
  await expect.poll(daysSaved(app, 'weights', 'date')).toEqual(['11']);

  await app.quickAdd('Period');
  await comeBack(app, 13, '07:00');
  await expect(app.field('First day')).toHaveValue('2026-03-13');
  await app.button('Start period').click();
  await expect.poll(daysSaved(app, 'periods', 'startDate')).toEqual(['13']);

  await comeBack(app, 13, '19:00');
  await app.openTab('Recipes');
  await app.button(/Lentil and spinach bowl/).click();
  await app.button('Log as meal').click();
  await comeBack(app, 14, '13:00');
  await expect(app.page.getByRole('radio', { name: 'Lunch' })).toBeChecked();
  await app.button(/^Log \d/).click();
  await expect.poll(daysSaved(app, 'meals', 'date')).toEqual(['14']);
});

test('calories, a drink and a run opened just before midnight are saved to that day', async ({
  app,
}) => {
  await app.signIn({ at: atClock('2026-03-10', '23:00') });
  for (const [day, collection, shortcut, field, action] of [
    ['10', 'meals', 'Calories', 'Calories', 'Save'],
    ['11', 'water', 'Water', 'Another amount', 'Add'],
    ['12', 'workoutLogs', 'Run', 'How long', 'Save'],
  ]) {
    await comeBack(app, day, '23:57');
    await app.quickAdd(shortcut);
    await app.field(field).waitFor();
    await app.page.clock.fastForward(5 * MINUTE);
    await app.field(field).fill('60');
    await app.button(action).click();
    await expect.poll(daysSaved(app, collection, 'date')).toEqual([day]);
  }
});

test('in the morning, a start at 21:30 means last night', async ({ app }) => {
  await app.signIn({ at: atClock('2026-03-10', '08:00') });
  await app.openTab('Fasting');
  await app.button('Start earlier').click();
  for (const [clock, date] of [
    ['21:30', '2026-03-09'],
    ['01:00', '2026-03-10'],
    ['21:30', '2026-03-09'],
  ]) {
    await app.field('Start time').fill(clock);
    await expect(app.field('Start date')).toHaveValue(date);
  }
  await comeBack(app, 10, '09:30');
  await expect(app.page.getByRole('dialog')).toContainText('12 h');
  await app.field('Start date').fill('2026-03-08');
  await app.field('Start time').fill('22:00');
  await expect(app.field('Start date')).toHaveValue('2026-03-08');
});
