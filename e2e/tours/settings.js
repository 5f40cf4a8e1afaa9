import { test } from '../support/app.js';

test('Onboarding', async ({ app, page }) => {
  const goOn = () => app.button('Continue').click();
  await app.signIn({ onboarded: false });
  await app.field('Year of birth').fill(String(new Date().getFullYear() - 15));
  await app.shot('onboarding-about');
  await goOn();
  await app.shot('onboarding-minor');
  await app.button('I mistyped my year').click();
  await app.field('Year of birth').fill('1998');
  await goOn();
  await app.field('Height').fill('165');
  await goOn();
  await app.shot('onboarding-body');
  await app.field('Current weight').fill('60');
  await goOn();
  await app.shot('onboarding-care');
  await page.getByRole('radio', { name: 'Skip this question' }).click();
  await goOn();
  await app.field('Target weight').fill('45');
  await goOn();
  await app.shot('onboarding-goal');
  await app.button('Use 50.4 kg').click();
  await goOn();
  await page.getByRole('radio', { name: 'Lightly active' }).click();
  await app.shot('onboarding-activity');
  await goOn();
  await app.shot('onboarding-plan');
  await goOn();
  await page.getByRole('switch', { name: 'Track my cycle' }).click();
  await app.shot('onboarding-cycle');
  await goOn();
  await app.shot('onboarding-budget');
});

test('Settings', async ({ app }) => {
  await app.signIn();
  await app.button('Settings').click();
  await app.shot('settings');
  const pages = {
    Profile: 'Back',
    Goals: 'Back',
    Cycle: 'Back',
    What: 'Close',
    Appearance: 'Close',
    Privacy: 'Back',
    Terms: 'Back',
    Credits: 'Back',
  };
  for (const [name, wayOut] of Object.entries(pages)) {
    await app.button(new RegExp(`^${name}`)).click();
    await app.shot(`settings-${name.toLowerCase()}`);
    await app.button(wayOut).click();
  }
  await app.shot('settings-end');
});
