import { atClock, MINUTE } from '@demilune/core/dates';
import { expect, test } from './support/app.js';

async function expectOutsideApp(app, { widget, reminder }) {
  const group = (name) => app.page.getByRole('group', { name, exact: true });
  await app.button('Dev panel').click();
  await expect(group('Widget')).toContainText(widget);
  await expect(group('Planned reminders')).toContainText(`Planned reminders${reminder}`);
  await app.button('Close').click();
}

test('the widget and the reminders follow her evening, and clear when she signs out', async ({
  app,
  page,
}) => {
  const preview = (summary) => page.getByRole('img', { name: `Wide widget: ${summary}` });
  const goalSwitch = page.getByRole('switch', { name: /^Goal reached/ });

  await app.signIn({ at: atClock('2027-01-07', '19:20') });
  await app.button('Settings').click();
  await app.button(/widget/i).click();
  await expect(preview('Eating until 20:00')).toBeVisible();
  await page.clock.fastForward(15 * MINUTE);
  await expect(preview('Window closes at 20:00')).toBeVisible();
  await app.button('Back').click();
  await app.button('Back').click();

  await page.clock.setFixedTime(atClock('2027-01-07', '20:00'));
  await app.button('Start fast').click();
  const widget = 'Fasting until 12:00';
  await expectOutsideApp(app, { widget, reminder: 'You reached your 16-hour goal' });

  await app.button('Settings').click();
  await app.button('Reminders').click();
  await goalSwitch.click();
  await expect(goalSwitch).not.toBeChecked();
  await expectOutsideApp(app, { widget, reminder: 'Your window opened at 12:00' });

  await app.button('Back').click();
  await app.button('Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect(app.button('Sign out')).toHaveCount(0);
  await expectOutsideApp(app, { widget: 'Sign in to Demilune', reminder: 'None planned' });
});
