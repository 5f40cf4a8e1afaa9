import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { entitlementAt, entitlementOf, expiryOf, latestOf } from './index.js';

const aSubscription = (fields) => ({
  plan: 'month',
  state: 'renewing',
  paidUntil: 300,
  asOf: 100,
  ...fields,
});

test('a cancelled plan runs to its end, grace runs past it, and the rest stop at once', () => {
  const expiry = (fields) => expiryOf(aSubscription(fields));
  assert.equal(expiry({ state: 'renewing' }), 300);
  assert.equal(expiry({ state: 'cancelled' }), 300);
  assert.equal(expiry({ state: 'grace', graceUntil: 360 }), 360);
  assert.equal(expiry({ state: 'refunded', refundedAt: 90 }), 90);
  for (const state of ['onHold', 'paused', 'expired', 'refunded']) {
    assert.equal(expiry({ state, graceUntil: 360 }), 100);
    assert.equal(expiry({ state, asOf: 400 }), 300);
  }
});

test('of several subscriptions, the one that runs longest counts', () => {
  const refunded = aSubscription({ state: 'refunded', paidUntil: 900 });
  const weekly = aSubscription({ plan: 'week' });
  for (const both of [
    [refunded, weekly],
    [weekly, refunded],
  ]) {
    const { plan, expiresAt } = entitlementOf(both);
    assert.deepEqual({ plan, expiresAt }, { plan: 'week', expiresAt: 300 });
  }
});

test('whether it is active comes from its expiry alone', () => {
  assert.equal(entitlementAt({ expiresAt: 300 }, 299).active, true);
  assert.equal(entitlementAt({ expiresAt: 300, active: true }, 300).active, false);
  assert.deepEqual(entitlementAt(undefined, 0), { active: false });
});

test('events in any order, with any repeats, leave the latest', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 }), (times) => {
      const incoming = times.map((asOf) => aSubscription({ asOf }));
      assert.equal(incoming.reduce(latestOf, undefined).asOf, Math.max(...times));
    }),
    { seed: 6 },
  );
});
