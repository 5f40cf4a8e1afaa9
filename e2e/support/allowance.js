import { dailyLimit, usageAt } from '@demilune/core/allowance';
import { firebasePorts } from '@demilune/functions/src/platform/firebasePorts.js';
import { expect } from '@playwright/test';

/** Spends today's AI uses on the server, all but `left`, as another phone of hers might. */
export async function spendUsesElsewhere(app, { left = 0 } = {}) {
  const { db } = firebasePorts();
  const entitlement = await db.doc(`entitlements/${app.uid}`).get();
  const limit = dailyLimit(entitlement.get('expiresAt') > Date.now());
  const today = usageAt(undefined, { now: Date.now(), zone: process.env.TZ });
  await db
    .doc(`aiUsage/${app.uid}`)
    .set({ ...today, count: limit - left, freeSuggestionUsed: true });
  return limit;
}

/** The same, and then leaves the app on Home, knowing of it. */
export async function useUpAllowance(app, { left = 0 } = {}) {
  const limit = await spendUsesElsewhere(app, { left });
  await app.restart();
  await app.button('Quick add').click();
  await expect(app.text(new RegExp(`^${left} of ${limit} .*left today$`))).toBeVisible();
  await app.button('Close').click();
  await expect(app.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}
