// What a store adapter must do, on the phone (`billing`) and on the server (`receipts`).
// To try a new one, add it to ADAPTERS with a `newShopper` that drives its store's sandbox.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { noBilling } from '@demilune/app/src/services/billing/noBilling.js';
import { expiryOf, PLANS } from '@demilune/core/membership';
import { noReceipts } from '@demilune/functions/src/membership/noReceipts.js';
import { subscriptionSchema } from '@demilune/functions/src/membership/subscriptions.js';
import { fireStoreEvent, setStore } from './askStore.js';
import { fakeReceipts } from './fakeReceipts.js';
import { storeBilling } from './storeBilling.js';

const testStore = {
  receipts: fakeReceipts(),
  async newShopper() {
    const uid = randomUUID();
    await setStore(uid, { events: 'lost' });
    return {
      billing: storeBilling(() => uid),
      nextPurchase: (purchase) => setStore(uid, { purchase }),
      cutOff: () => setStore(uid, { shop: 'unreachable' }),
      /** Makes it happen in the store, and gives the request that the store sends about it. */
      fire: async (event) => ({ body: (await fireStoreEvent(uid, event)).sent }),
    };
  },
};

const ADAPTERS = { 'the test store': testStore };

function altered(text) {
  const middle = Math.floor(text.length / 2);
  return text.slice(0, middle) + (text[middle] === 'A' ? 'B' : 'A') + text.slice(middle + 1);
}

for (const [name, { receipts, newShopper }] of Object.entries(ADAPTERS)) {
  const verify = async (receipt) => subscriptionSchema.parse(await receipts.verify(receipt));
  const readEvent = async (event) => subscriptionSchema.parse(await receipts.readEvent(event));

  async function aSubscriber(plan = 'week') {
    const shopper = await newShopper();
    const { outcome, receipt } = await shopper.billing.purchase(plan);
    assert.deepEqual([outcome, typeof receipt], ['purchased', 'string']);
    return { ...shopper, receipt };
  }

  describe(`Billing: ${name}`, { concurrency: true }, () => {
    test('offers each plan once, at the store’s own price', async () => {
      const offers = await (await newShopper()).billing.getOffers();
      assert.deepEqual(
        offers.map(({ plan }) => plan),
        PLANS,
      );
      for (const { price, currency, displayPrice } of offers) {
        assert(price > 0);
        assert.match(currency, /^[A-Z]{3}$/);
        assert.match(displayPrice, /\p{Nd}/u);
      }
    });

    for (const plan of PLANS) {
      test(`buying by the ${plan} gives a receipt on which both halves agree`, async () => {
        const { billing, receipt } = await aSubscriber(plan);
        const bought = await verify(receipt);
        assert.deepEqual([bought.plan, bought.state], [plan, 'renewing']);
        assert(bought.paidUntil > Date.now());
        await receipts.acknowledge(receipt);
        await receipts.acknowledge(receipt);

        const {
          receipt: held,
          expiresAt,
          willRenew,
          ...entitlement
        } = await billing.getEntitlement();
        assert.deepEqual(entitlement, { active: true, plan });
        assert([undefined, bought.paidUntil].includes(expiresAt));
        assert.notEqual(willRenew, false);
        const [restored] = await billing.restore();
        const boughtAgain = (await billing.purchase(plan)).receipt;
        for (const same of [held, restored, boughtAgain])
          assert.equal((await verify(same)).id, bought.id);
      });
    }

    test('a purchase that is cancelled, fails or is pending owns nothing until approved', async () => {
      const { billing, nextPurchase, fire } = await newShopper();
      await nextPurchase('cancelled');
      assert.deepEqual(await billing.purchase('week'), { outcome: 'cancelled' });
      await nextPurchase('fails');
      await assert.rejects(billing.purchase('week'), { kind: 'purchaseFailed' });
      await nextPurchase('pending');
      assert.deepEqual(await billing.purchase('week'), { outcome: 'pending' });
      assert.deepEqual(await billing.getEntitlement(), { active: false });
      assert.deepEqual(await billing.restore(), []);

      await fire('approve');
      assert.equal((await verify((await billing.getEntitlement()).receipt)).state, 'renewing');
    });

    test('a store out of reach is named as such, and never reads as owning nothing', async () => {
      const { billing, cutOff } = await newShopper();
      await cutOff();
      for (const call of ['getOffers', 'purchase', 'restore'])
        await assert.rejects(billing[call]('week'), { kind: 'storeUnavailable' });
    });

    test('each event holds the whole state, and the first receipt gives it too', async () => {
      const { receipt, fire } = await aSubscriber('week');
      let before = await verify(receipt);
      for (const [event, state, plan, nextPlan, runs] of [
        ['cancel', 'cancelled', 'week', null, true],
        ['resume', 'renewing', 'week', null, true],
        ['changePlan', 'renewing', 'week', 'month', true],
        ['renew', 'renewing', 'month', null, true],
        ['grace', 'grace', 'month', null, true],
        ['hold', 'onHold', 'month', null, false],
        ['renew', 'renewing', 'month', null, true],
        ['expire', 'expired', 'month', null, false],
        ['refund', 'refunded', 'month', null, false],
      ]) {
        const heard = await readEvent(await fire(event));
        assert(heard.asOf > before.asOf, event);
        for (const told of [heard, await verify(receipt)])
          assert.deepEqual(
            [told.id, told.state, told.plan, told.nextPlan, expiryOf(told) > told.asOf],
            [before.id, state, plan, nextPlan, runs],
          );
        before = heard;
      }
    });

    test('what is made up or altered is refused, as a receipt and as an event', async () => {
      const { receipt, fire } = await aSubscriber();
      const event = await fire('renew');
      for (const wrong of ['paid', altered(receipt), receipt.slice(0, -9), event.body])
        await assert.rejects(receipts.verify(wrong), { kind: 'receiptInvalid' });
      for (const body of ['paid', '{}', 'null', altered(event.body), receipt])
        await assert.rejects(receipts.readEvent({ body }), { kind: 'receiptInvalid' });
    });
  });
}

test('with no adapter, nothing is offered and no receipt or event is believed', async () => {
  const unavailable = { kind: 'membershipUnavailable' };
  assert.deepEqual(await noBilling.getOffers(), []);
  assert.deepEqual(await noBilling.getEntitlement(), { active: false });
  await assert.rejects(noBilling.purchase('week'), unavailable);
  await assert.rejects(noBilling.restore(), unavailable);

  const { billing, fire } = await testStore.newShopper();
  await assert.rejects(noReceipts.verify((await billing.purchase('week')).receipt), unavailable);
  await assert.rejects(noReceipts.readEvent(await fire('renew')), unavailable);
});
