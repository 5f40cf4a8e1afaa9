import { atClock } from '@demilune/core/dates';
import { useUpAllowance } from './support/allowance.js';
import { expect, test } from './support/app.js';
import { comeBackAt, logCalories } from './support/days.js';

// With no zone fixed by Playwright, the test can change it. She also prefers reduced motion.
test.use({ timezoneId: '', contextOptions: { reducedMotion: 'reduce' } });

test('a week with the free limit, a purchase, a period, a day offline and a flight', async ({
  app,
  page,
}) => {
  await test.step('Monday: she reaches the free limit, joins, and starts a fast', async () => {
    await app.signIn({
      at: atClock('2026-03-09', '20:00'),
      profile: { aiConsent: true, cycleTracking: true },
      plan: { cycleAdjust: true },
    });
    await useUpAllowance(app);
    await app.quickAdd('Meal camera');
    await app.button(/^Subscribe/).click();
    await app.button('Continue').click();
    await app.choosePhoto('meal-salmon.jpg');
    await app.button('Save meal').click();
    await app.button('Start fast').click();
    await expect(app.button('End fast')).toBeEnabled();
  });

  await test.step('Tuesday: her period lowers the running fast to 14 hours', async () => {
    await comeBackAt(page, atClock('2026-03-10', '10:30'));
    await expect(app.text('Eaten 0')).toBeVisible();
    await app.quickAdd('Period');
    await app.button('Start period').click();
    await expect(app.text('14:10 today')).toBeVisible();
    await app.button('End fast').click();
    await expect
      .poll(() => app.serverRecords('fasts'))
      .toMatchObject([{ targetHours: 14, state: 'completed' }]);
  });

  await test.step('Thursday: she is offline all day', async () => {
    await app.goOffline();
    await comeBackAt(page, atClock('2026-03-12', '21:00'));
    await logCalories(app, '620');
    await expect(app.text('1 record to sync')).toBeVisible();
  });

  await test.step('Sunday: she lands in Auckland, and each meal keeps its own date', async () => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
    await comeBackAt(page, Date.parse('2026-03-15T08:00:00+13:00'));
    await app.goOnline();
    await expect(app.text('Sunday 15 March')).toBeVisible();
    await logCalories(app, '300');
    const datesOnServer = async () =>
      (await app.serverRecords('meals')).map(({ date }) => date).sort();
    await expect.poll(datesOnServer).toEqual(['2026-03-09', '2026-03-12', '2026-03-15']);
  });
});
