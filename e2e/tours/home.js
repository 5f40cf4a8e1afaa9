import { expect, test } from '../support/app.js';

test('Home on her first day', async ({ app }) => {
  await app.signIn();
  await app.shot('home-empty');
  await app.goOffline();
  await app.restart();
  await expect(app.text('Offline')).toBeVisible();
  await app.shot('home-offline');
});

test('Home with two months behind her', async ({ app }) => {
  await app.signIn({ historyDays: 60 });
  await expect(app.text('Bringing back your history')).toBeHidden();
  await app.shot('home');
  await app.button('Quick add').click();
  await app.shot('home-quick-add');
});
