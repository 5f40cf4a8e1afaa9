import { atClock, stampOf } from '@demilune/core/dates';
import { aFast } from '@demilune/core/testing';
import { expect, test } from '../support/app.js';

const thursday = (clock) => atClock('2027-01-07', clock);
const MEMBERS = {
  fasting: {
    at: thursday('05:55'),
    records: { fasts: [aFast(stampOf(atClock('2027-01-06', '20:00')))] },
  },
  closed: { at: thursday('21:00') },
  'low-day': { at: thursday('13:00'), plan: { type: '5:2' } },
};

for (const [name, member] of Object.entries(MEMBERS))
  test(`Widget guide and reminders, ${name}`, async ({ app, page }) => {
    await app.signIn(member);
    await app.button('Settings').click();
    await app.button('Reminders').click();
    if (name === 'closed') {
      await page.getByRole('switch', { name: /^Weigh in/ }).click();
      await app.button(/^Weigh-in time/).click();
      await page.getByLabel('Remind me at').fill('05:45');
      await page.getByRole('checkbox', { name: 'Sun' }).click();
      await app.shot('reminders-weigh-in');
      await app.button('Save').click();
      await expect(app.button(/^Weigh-in time/)).toContainText('05:45');
    }
    await app.shot(`reminders-${name}`);
    await app.button('Back').click();
    await app.button(/widget/i).click();
    if (name === 'low-day') await page.getByRole('tab', { name: 'Lock Screen' }).click();
    await app.shot(`widgets-${name}`);
  });
