import { expiryOf } from '@demilune/core/membership';
import { Problem } from '@demilune/core/problems';
import { SignJWT } from 'jose';
import { STORE_SWITCHES } from '../controls.js';
import { openLedger } from './ledger.js';
import { bought, CHANGES } from './lifecycle.js';

const OFFERS = [
  { plan: 'week', price: 2.99, currency: 'GBP', displayPrice: '£2.99' },
  { plan: 'month', price: 7.99, currency: 'GBP', displayPrice: '£7.99' },
];

const DEFAULT_SWITCHES = Object.fromEntries(
  Object.entries(STORE_SWITCHES).map(([name, [first]]) => [name, first]),
);

/**
 * A small app store. Each account has a phone of its own, with its switches and its `shopper`, the
 * store account that pays. `notify(body)` delivers an event to the app's server.
 */
export async function openStore({ dataFolder, notify }) {
  const { key, phones, shoppers, save } = await openLedger(dataFolder);
  const { d: _, ...publicKey } = key;
  const sign = (claims, audience) =>
    new SignJWT(claims).setProtectedHeader({ alg: 'ES256' }).setAudience(audience).sign(key);

  function phoneOf(uid) {
    const switches = (phones[uid] ??= { ...DEFAULT_SWITCHES, shopper: uid });
    const shopper = (shoppers[switches.shopper] ??= { history: [], pendingPlan: null });
    const latest = () => shopper.history.at(-1);
    const receiptOf = ({ id }) => sign({ sub: id }, 'receipt');

    async function send(subscription) {
      const body = JSON.stringify({ signedPayload: await sign({ subscription }, 'event') });
      if (switches.events === 'delivered') await notify(body);
      return body;
    }

    function record(subscription) {
      const asOf = Math.max(Date.now(), (latest()?.asOf ?? 0) + 1);
      shopper.history.push({ ...subscription, asOf });
      save();
      return latest();
    }

    const change = (event) => record({ ...latest(), ...CHANGES[event](latest(), Date.now()) });

    function sell(plan) {
      shopper.pendingPlan = null;
      return record(bought(switches.shopper, plan, Date.now()));
    }

    function running() {
      if (switches.shop === 'unreachable') throw new Problem('storeUnavailable');
      // The store is off between runs, so a renewal that fell due is made when the phone next asks.
      if (latest()?.state === 'renewing' && latest().paidUntil <= Date.now()) change('renew');
      return latest() && expiryOf(latest()) > Date.now() ? latest() : null;
    }

    return {
      describe: () => ({ ...switches, pendingPlan: shopper.pendingPlan, subscription: latest() }),

      set(positions) {
        Object.assign(switches, positions);
        save();
      },

      async fire(event) {
        if (event === 'approve') return shopper.pendingPlan && send(sell(shopper.pendingPlan));
        if (event !== 'replay') return latest() && send(change(event));
        for (const subscription of shopper.history.toReversed()) await send(subscription);
      },

      billing: {
        getOffers() {
          if (switches.shop === 'unreachable') throw new Problem('storeUnavailable');
          return switches.shop === 'empty' ? [] : OFFERS;
        },
        async purchase(plan) {
          if (switches.purchase === 'fails' || !OFFERS.some((offer) => offer.plan === plan))
            throw new Problem('purchaseFailed');
          if (switches.purchase === 'pending') shopper.pendingPlan = plan;
          if (switches.purchase !== 'succeeds') return { outcome: switches.purchase };
          return { outcome: 'purchased', receipt: await receiptOf(running() ?? sell(plan)) };
        },
        restore: async () => (running() ? [await receiptOf(latest())] : []),
        async getEntitlement() {
          const owned = running();
          if (!owned) return { active: false };
          const receipt = await receiptOf(owned);
          return {
            active: true,
            plan: owned.plan,
            expiresAt: expiryOf(owned),
            willRenew: owned.state !== 'cancelled',
            receipt,
          };
        },
      },
    };
  }

  function subscription(id) {
    const found = Object.values(shoppers)
      .flatMap(({ history }) => history)
      .findLast((sold) => sold.id === id);
    if (!found) throw new Problem('receiptInvalid');
    return found;
  }

  function acknowledge(id) {
    subscription(id).acknowledged = true;
    save();
  }

  return { publicKey, phoneOf, subscription, acknowledge };
}
