import { audit } from './support/accessibility.js';
import { expect, test } from './support/app.js';

for (const colorScheme of ['light', 'dark']) {
  test(`the main screens pass axe and the 44-point check, in ${colorScheme}`, async ({
    app,
    page,
  }) => {
    test.slow();
    async function check(name, sign) {
      await sign.first().click({ trial: true });
      expect.soft(await audit(page), name).toEqual([]);
    }
    const heading = (name) => page.getByRole('heading', { name, exact: true });

    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await check('Sign-in', page.getByRole('button', { name: /^Continue with/ }));
    await app.signIn({ historyDays: 30 });
    await check('Home', heading('Today'));

    await app.button('Quick add').click();
    await check('Quick add', app.button('Meal camera'));
    await app.button('Close').click();
    for (const name of ['Food log', 'Settings']) {
      await app.button(name).click();
      await check(name, heading(name));
      await app.button('Back').click();
    }
    for (const name of ['Fasting', 'Recipes', 'Workouts', 'Body']) {
      await app.openTab(name);
      await check(name, heading(name));
    }
  });
}
