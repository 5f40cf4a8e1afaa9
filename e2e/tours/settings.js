import { test } from '../support/app.js';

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
  for (const [name, dismissLabel] of Object.entries(pages)) {
    await app.button(new RegExp(`^${name}`)).click();
    await app.shot(`settings-${name.toLowerCase()}`);
    await app.button(dismissLabel).click();
  }
  await app.shot('settings-end');
});
