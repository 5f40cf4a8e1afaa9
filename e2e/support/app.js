import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { addDays, dateOf } from '@demilune/core/dates';
import { anOnboarding } from '@demilune/core/testing';
import { firebasePorts } from '@demilune/functions/src/platform/firebasePorts.js';
import { test as base, expect } from '@playwright/test';
import { callStandIns } from '../../dev/callStandIns.js';
import { sampleHistory } from '../../dev/logins/history.js';
import { takeShot } from './shots.js';
import { paceTaps } from './taps.js';

const SAMPLES = resolve(import.meta.dirname, '../../dev/samples');

// The browser's own line for a request that a test cut off, or that the server refused.
const isRefusedRequest = (text) => text.startsWith('Failed to load resource');

function recordsOf({
  onboarded = true,
  historyDays,
  at = Date.now(),
  profile,
  plan,
  records = {},
}) {
  const onboarding = anOnboarding({ date: addDays(dateOf(at), -1), profile, plan });
  const all = historyDays
    ? sampleHistory({ days: historyDays, now: at, profile, plan })
    : { changes: onboarded ? [onboarding] : [] };
  for (const [collection, list] of Object.entries(records)) (all[collection] ??= []).push(...list);
  return all;
}

/** The app on one phone, and the things that every test does with it. */
export function driveApp(page) {
  const context = page.context();
  const isTheAppItself = (url) => url.origin === new URL(page.url()).origin;
  page.addInitScript(paceTaps);
  const app = {
    page,
    uid: null,
    email: `${randomUUID()}@example.com`,

    /** Makes a member and opens the app as her. `at` is the instant that the phone's clock starts from. */
    async signIn(member = {}) {
      if (member.at) await page.clock.install({ time: member.at });
      const account = {
        email: app.email,
        records: recordsOf(member),
        subscriber: member.subscriber,
      };
      const [{ uid, token }] = await Promise.all([
        callStandIns('POST', '/logins', account),
        page.goto('/'),
      ]);
      await app.signInAs(uid, token);
      if (member.onboarded !== false) await expect(app.button('Quick add')).toBeVisible();
    },

    async signInAs(uid, token) {
      app.uid = uid;
      await app.button('Dev panel').waitFor();
      const customToken = token ?? (await firebasePorts().auth.createCustomToken(uid));
      await page.evaluate((given) => globalThis.signInWithToken(given), customToken);
    },

    /** Waits out the start's deferred drawing too, in which a prompt can move Home's buttons. */
    async restart() {
      await page.reload();
      await app.button('Dev panel').waitFor();
      await page.evaluate(() =>
        globalThis.scheduler.postTask(() => {}, { priority: 'background' }),
      );
    },

    /** Airplane mode. The app's own files still load, as they do on a phone. */
    async goOffline() {
      await context.route(isTheAppItself, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);
    },
    goOnline: () => context.setOffline(false),

    button: (name) => page.getByRole('button', { name, exact: true }),
    /** Text that is on show. Screens that she has left stay in the page, hidden. */
    text: (text) => page.getByText(text).and(page.locator(':visible:not([aria-hidden=true] *)')),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    openTab: (name) => page.getByRole('tab', { name, exact: true }).click(),

    async quickAdd(name) {
      await app.button('Quick add').click();
      await app.button(name).click();
    },

    /** Presses `opener` and picks a file: one of dev/samples, a path, or Playwright's payload. */
    async choosePhoto(file, opener = app.button('Photo library')) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
      await chooser.setFiles(typeof file === 'string' ? resolve(SAMPLES, file) : file);
    },

    switches: () => callStandIns('GET', `/switches/${app.uid}`),
    setSwitches: (switches) => callStandIns('PUT', `/switches/${app.uid}`, switches),

    async serverRecords(collection) {
      const { docs } = await firebasePorts().db.collection(`users/${app.uid}/${collection}`).get();
      return docs.map((doc) => doc.data()).filter((record) => !record.deleted);
    },

    shot: (name) => takeShot(page, name),
  };
  return app;
}

/** Playwright's `test` with an `app`. Any error or warning in the console fails the test. */
export const test = base.extend({
  async app({ page }, run) {
    const consoleErrors = [];
    page.on('pageerror', (error) => consoleErrors.push(error.stack));
    page.on('console', (message) => {
      const isError = ['error', 'warning'].includes(message.type());
      if (isError && !isRefusedRequest(message.text())) consoleErrors.push(message.text());
    });
    // Against `npm run dev`, saving a file must not reload the page under a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await run(driveApp(page));
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
