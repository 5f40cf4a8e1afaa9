import { DAY, HOUR, stampOf } from '@demilune/core/dates';
import { withEdit } from '@demilune/core/records';
import { aFast, aMeal } from '@demilune/core/testing';
import { test } from '../support/app.js';
import { cutRestoreShort, damageDrinks, deleteElsewhere } from '../support/storage.js';

test('A restore that was cut short', async ({ app }) => {
  await cutRestoreShort(app);
  await app.button('Quick add').waitFor();
  await app.shot('storage-incomplete');
  await app.button('Food log').click();
  await app.shot('storage-incomplete-log');
});

test('What another phone or damage left behind', async ({ app }) => {
  const now = Date.now();
  const meal = aMeal(stampOf(now - DAY), 400);
  const edited = withEdit('meals', meal, { note: 'Half' }, { now, nonce: 'touredit' });
  const fasts = [
    aFast(stampOf(now - 5 * DAY)),
    aFast(stampOf(now - 40 * HOUR), stampOf(now - DAY)),
  ];
  await app.signIn({ records: { meals: [edited], fasts } });
  await deleteElsewhere(app, 'meals', meal);
  await app.restart();
  await app.button('Keep my version').waitFor();
  await app.shot('storage-deleted-elsewhere');

  await app.button('Leave it deleted').click();
  await app.goOffline();
  await app.button('Add 250 ml').click();
  await app.button('250 of 2,000 ml').waitFor();
  await damageDrinks(app);
  await app.button('Got it').waitFor();
  await app.shot('storage-lost');
});
