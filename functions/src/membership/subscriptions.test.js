import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY } from '@demilune/core/dates';
import { perform } from '../platform/callable.js';
import { db, markDeleted, newUid, testPorts } from '../testing/index.js';
import * as confirmPurchase from './confirmPurchase.js';
import * as membership from './membership.js';
import { recordSubscription } from './subscriptions.js';

const NOW = Date.now();

const aSubscription = (fields) => ({
  id: `tokens/${randomUUID()}`,
  plan: 'week',
  state: 'renewing',
  paidUntil: NOW + 7 * DAY,
  manageUrl: 'https://store.example/subscriptions',
  asOf: NOW,
  ...fields,
});
const later = (subscription, fields) => ({ ...subscription, asOf: NOW + 1, ...fields });

/** Her receipts are subscriptions written as JSON, which this port believes. */
function aMember() {
  const her = { uid: newUid(), now: NOW + 1, acknowledged: 0 };
  const receipts = {
    verify: (receipt) => ({ ...JSON.parse(receipt), ...her.sinceBought }),
    acknowledge: () => (her.acknowledged += 1),
  };
  const call = (operation, data) =>
    perform(
      operation,
      { uid: her.uid, data: { zone: 'UTC', ...data } },
      testPorts({ receipts, now: () => her.now }),
    );
  her.confirm = (subscription) => call(confirmPurchase, { receipt: JSON.stringify(subscription) });
  her.entitlement = async (data) => (await call(membership, data)).entitlement;
  return her;
}

const hear = (subscription) => recordSubscription(subscription, {}, testPorts());

describe('a subscription', { concurrency: true }, () => {
  test('ends at its expiry with no word from the store', async () => {
    const [her, bought] = [aMember(), aSubscription()];
    const { entitlement, allowance } = await her.confirm(bought);
    assert.deepEqual([entitlement.active, allowance.limit, her.acknowledged], [true, 50, 1]);
    her.now = bought.paidUntil;
    assert.equal((await her.entitlement()).active, false);
  });

  test('whose refund was never announced ends when any of her phones has the store asked', async () => {
    const her = aMember();
    assert.equal((await her.entitlement({ askStore: true })).active, false);
    await her.confirm(aSubscription());
    her.sinceBought = later({}, { state: 'refunded', refundedAt: NOW });
    assert.equal((await her.entitlement()).state, 'renewing');
    assert.equal((await her.entitlement({ askStore: true })).state, 'refunded');
  });

  test('claimed by two accounts at once goes to one, and only that is acknowledged', async () => {
    const [both, bought] = [[aMember(), aMember()], aSubscription()];
    const claims = await Promise.allSettled(both.map((her) => her.confirm(bought)));
    assert.deepEqual(claims.map(({ reason }) => reason?.kind).sort(), ['receiptTaken', undefined]);
    for (const [place, her] of both.entries()) {
      const won = claims[place].status === 'fulfilled';
      assert.deepEqual([(await her.entitlement()).active, her.acknowledged], [won, Number(won)]);
    }
  });

  test('whose refund overtakes its receipt grants nothing', async () => {
    const [her, bought] = [aMember(), aSubscription()];
    await hear(later(bought, { state: 'refunded' }));
    await assert.rejects(her.confirm(bought), { kind: 'receiptExpired' });
    assert.deepEqual(await her.entitlement(), { active: false });
  });

  test('that ends leaves her other one standing', async () => {
    const her = aMember();
    const monthly = aSubscription({ plan: 'month', paidUntil: NOW + 30 * DAY });
    await her.confirm(monthly);
    assert.equal((await her.confirm(aSubscription())).entitlement.plan, 'month');
    await hear(later(monthly, { state: 'refunded' }));
    const { active, plan } = await her.entitlement();
    assert.deepEqual({ active, plan }, { active: true, plan: 'week' });
  });

  test('of a deleted account brings nothing back, and is free before the purge', async () => {
    const [her, next, bought] = [aMember(), aMember(), aSubscription()];
    await her.confirm(bought);
    await markDeleted(her.uid);
    const entitlement = db.doc(`entitlements/${her.uid}`);
    await entitlement.delete();

    await assert.rejects(her.confirm(bought), { kind: 'accountDeleted' });
    await hear(later(bought, { paidUntil: NOW + 14 * DAY }));
    assert.equal((await entitlement.get()).exists, false);
    assert.equal((await next.confirm(bought)).entitlement.expiresAt, NOW + 14 * DAY);
  });

  test('that an adapter describes wrongly is a fault, and grants nothing', async () => {
    const her = aMember();
    for (const wrong of [{ plan: 'year' }, { paidUntil: '2099-01-01' }, { state: 'grace' }])
      await assert.rejects(her.confirm(aSubscription(wrong)), { name: 'ZodError' });
    assert.deepEqual(await her.entitlement(), { active: false });
  });
});
