// The test store and the dev entry's functions, together over HTTP.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { callOverHttp, db, signedIn } from '@demilune/functions/src/testing/index.js';
import { decodeJwt, jwtVerify, UnsecuredJWT } from 'jose';
import { FUNCTIONS_URL } from '../addresses.js';
import { fireStoreEvent, setStore } from './askStore.js';
import { openStore } from './store/openStore.js';
import { storeBilling } from './storeBilling.js';

const zone = 'Europe/Berlin';

async function aMember() {
  const her = await signedIn();
  const billing = storeBilling(() => her.uid);
  return {
    ...her,
    pay: async (plan = 'week') => (await billing.purchase(plan)).receipt,
    confirm: (receipt, more) => callOverHttp('confirmPurchase', { receipt, zone, ...more }, her),
    status: (more) => callOverHttp('membership', { zone, ...more }, her),
    fire: (event) => fireStoreEvent(her.uid, event),
  };
}

async function aStoreOfItsOwn(t) {
  const dataFolder = await mkdtemp(join(tmpdir(), 'demilune-store-'));
  t.after(() => rm(dataFolder, { recursive: true }));
  const store = await openStore({ dataFolder });
  return { dataFolder, ...(await store.phoneOf('her').billing.purchase('month')) };
}

describe('buying from the test store', { concurrency: true }, () => {
  test('paying grants nothing until the server has checked the receipt', async () => {
    const her = await aMember();
    const receipt = await her.pay();
    assert.equal((await her.status()).allowance.limit, 3);
    assert.equal((await setStore(her.uid)).subscription.acknowledged, false);

    const granted = await her.confirm(receipt, { plan: 'month', expiresAt: 9e12 });
    const { paidUntil, acknowledged } = (await setStore(her.uid)).subscription;
    const { entitlement, allowance } = granted;
    assert.deepEqual(
      [entitlement.plan, entitlement.expiresAt, allowance.limit, acknowledged],
      ['week', paidUntil, 50, true],
    );
    assert.deepEqual(await her.confirm(receipt), granted);
  });

  test('every event reaches her entitlement, and replaying them backwards changes nothing', async () => {
    const her = await aMember();
    const receipt = await her.pay();
    let status = await her.confirm(receipt);
    for (const [event, state, limit, expiryMoves] of [
      ['renew', 'renewing', 50, 1],
      ['cancel', 'cancelled', 50, 0],
      ['resume', 'renewing', 50, 0],
      ['changePlan', 'renewing', 50, 0],
      ['grace', 'grace', 50, -1],
      ['hold', 'onHold', 3, -1],
      ['renew', 'renewing', 50, 1],
      ['pause', 'paused', 3, -1],
      ['renew', 'renewing', 50, 1],
      ['expire', 'expired', 3, -1],
      ['renew', 'renewing', 50, 1],
      ['refund', 'refunded', 3, -1],
    ]) {
      const { expiresAt } = status.entitlement;
      await her.fire(event);
      status = await her.status();
      const { entitlement, allowance } = status;
      assert.deepEqual(
        [event, entitlement.state, allowance.limit, Math.sign(entitlement.expiresAt - expiresAt)],
        [event, state, limit, expiryMoves],
      );
    }
    assert.equal(status.entitlement.plan, 'month');

    await her.fire('replay');
    await assert.rejects(her.confirm(receipt), { kind: 'receiptExpired' });
    assert.deepEqual((await her.status()).entitlement, status.entitlement);
  });

  test('a made-up, altered, expired or other account’s receipt grants nothing', async (t) => {
    const [her, other] = [await aMember(), await aMember()];
    const others = await other.pay();
    await other.confirm(others);
    const expired = await her.pay();
    await her.fire('expire');
    const spliced = expired.split('.').with(1, others.split('.')[1]).join('.');

    for (const [receipt, kind] of [
      ['paid in full', 'receiptInvalid'],
      [(await aStoreOfItsOwn(t)).receipt, 'receiptInvalid'],
      [new UnsecuredJWT(decodeJwt(others)).encode(), 'receiptInvalid'],
      [spliced, 'receiptInvalid'],
      [expired, 'receiptExpired'],
      [others, 'receiptTaken'],
      [{ active: true }, 'badRequest'],
      ['x'.repeat(70_000), 'tooLarge'],
    ])
      await assert.rejects(her.confirm(receipt), { kind });

    const claimed = { uid: other.uid, entitlement: { active: true }, role: 'subscriber' };
    assert.deepEqual((await her.status(claimed)).entitlement, { active: false });
    assert.equal((await other.status()).entitlement.active, true);
    await assert.rejects(callOverHttp('confirmPurchase', { receipt: others, zone }), {
      kind: 'signedOut',
    });
  });

  test('deleting her account frees its receipt', async () => {
    const [her, next] = [await aMember(), await aMember()];
    const receipt = await her.pay();
    await her.confirm(receipt);
    await callOverHttp('deleteAccount', {}, her);
    await her.fire('renew');
    assert.equal((await db.doc(`entitlements/${her.uid}`).get()).exists, false);
    assert.equal((await next.confirm(receipt)).entitlement.active, true);
  });

  test('showing the receipt again makes up for a lost renewal', async () => {
    const her = await aMember();
    const receipt = await her.pay();
    const { entitlement } = await her.confirm(receipt);
    await setStore(her.uid, { events: 'lost' });
    const { subscription } = await her.fire('renew');
    assert.deepEqual((await her.status()).entitlement, entitlement);
    assert.equal((await her.confirm(receipt)).entitlement.expiresAt, subscription.paidUntil);
  });

  test('storeEvents takes nothing but a signed event', async () => {
    const statusOf = async (request) =>
      (await fetch(`${FUNCTIONS_URL}/storeEvents`, { method: 'POST', ...request })).status;
    const unsigned = new UnsecuredJWT({ aud: 'event', subscription: {} }).encode();
    assert.equal(await statusOf({ body: JSON.stringify({ signedPayload: unsigned }) }), 400);
    assert.equal(await statusOf({}), 400);
    assert.equal(await statusOf({ body: 'x'.repeat(200_000) }), 413);
    assert.equal(await statusOf({ method: 'GET' }), 405);
  });

  test('receipts outlast a restart of the store', async (t) => {
    const { dataFolder, receipt } = await aStoreOfItsOwn(t);
    const restarted = await openStore({ dataFolder });
    const { payload } = await jwtVerify(receipt, restarted.publicKey);
    assert.equal(restarted.subscription(payload.sub).plan, 'month');
  });
});
