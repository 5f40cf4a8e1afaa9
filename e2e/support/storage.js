import { deletionOf, withEdit } from '@demilune/core/records';
import { firebasePorts } from '@demilune/functions/src/platform/firebasePorts.js';
import { storePush } from '@demilune/functions/src/sync/push.js';

/** Restarts the app with every stored drink unreadable. */
export async function damageDrinks({ page, restart }) {
  await page.evaluate(() => {
    for (const [key, text] of Object.entries(localStorage))
      if (key.includes('/log/water/') && text.includes('"ml"'))
        localStorage.setItem(key, '[{"id":');
  });
  await restart();
}

/** Signs in with months of history, lets only its first page through, and restarts offline. */
export async function cutRestoreShort(app) {
  const isFirstPage = (route) => route.request().postData().includes('homeDate');
  await app.page.route('**/syncLogs', (route) =>
    isFirstPage(route) ? route.continue() : route.abort(),
  );
  const refused = app.page.waitForEvent('requestfailed', {
    predicate: (request) => request.url().endsWith('syncLogs'),
    timeout: 0,
  });
  await Promise.all([app.signIn({ historyDays: 60 }), refused]);
  await app.goOffline();
  await app.restart();
  await app.page.unroute('**/syncLogs');
}

const sendFromAnotherPhone = ({ uid }, collection, record) =>
  storePush(firebasePorts(), uid, [{ collection, record }]);

export const editElsewhere = (app, collection, record, fields) =>
  sendFromAnotherPhone(
    app,
    collection,
    withEdit(collection, record, fields, { now: Date.now(), nonce: 'herother' }),
  );

export const deleteElsewhere = (app, collection, record) =>
  sendFromAnotherPhone(app, collection, deletionOf(record));
