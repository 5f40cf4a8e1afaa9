import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { allowanceOf, withUse } from '../allowance/index.js';
import { atClock, DAY, HOUR } from '../dates/index.js';
import { allowanceAt, allowanceChangesAt, limitReached, membershipStateAt } from './index.js';

const noon = atClock('2027-01-07', '12:00');
const midnight = atClock('2027-01-08');
const tally = (fields) => ({
  count: 3,
  resetsAt: midnight,
  freeSuggestionUsed: true,
  pending: {},
  scans: [],
  ...fields,
});
const subscribed = (entitlement) => ({
  entitlement: { state: 'renewing', expiresAt: noon + HOUR, ...entitlement },
  allowance: allowanceOf(tally({ count: 10 }), true),
});

test('with nothing heard from the server, she has a free member’s whole day', () => {
  assert.deepEqual(allowanceAt(null, noon), {
    subscriber: false,
    used: 0,
    limit: 3,
    left: 3,
    resetsAt: midnight,
    freeSuggestionUsed: false,
    coveredScans: [],
  });
  assert.equal(membershipStateAt(null, noon), 'free');
});

test('her uses and her suggestion come back at midnight', () => {
  const status = { allowance: allowanceOf(tally(), false) };
  assert.equal(allowanceChangesAt(status, noon), midnight);
  assert.equal(allowanceAt(status, midnight - 1).left, 0);
  assert.deepEqual(allowanceAt(status, midnight), allowanceAt(null, midnight));
});

test('a subscriber stays one until her expiry, and what she used still counts after it', () => {
  const expiry = noon + HOUR;
  assert.equal(allowanceChangesAt(subscribed(), noon), expiry);
  assert.equal(allowanceAt(subscribed(), expiry - 1).left, 40);
  assert.equal(allowanceAt(subscribed(), expiry).left, 0);
  assert.equal(allowanceChangesAt(subscribed(), expiry), midnight);
});

test('a phone clock set back does not undo a refund', () => {
  const refunded = { ...subscribed({ state: 'refunded' }), allowance: allowanceOf(tally(), false) };
  assert.equal(allowanceAt(refunded, noon - DAY).subscriber, false);
  assert.equal(membershipStateAt(refunded, noon - DAY), 'refunded');
});

test('a state that runs out with no word from the store becomes its likeliest sequel', () => {
  const sequels = { renewing: 'renewalDue', cancelled: 'expired', grace: 'onHold' };
  for (const [state, sequel] of Object.entries(sequels)) {
    assert.equal(membershipStateAt(subscribed({ state }), noon), state);
    assert.equal(membershipStateAt(subscribed({ state }), noon + DAY), sequel);
  }
});

test('the phone stops her exactly when the server would', () => {
  const cases = fc.record({
    count: fc.constantFrom(0, 2, 3, 4, 49, 50),
    freeSuggestionUsed: fc.boolean(),
    subscriber: fc.boolean(),
    asked: fc.constantFrom(
      ...['meal', 'fridge', 'suggestion'].map((purpose) => ({ purpose })),
      ...['open', 'full', 'new'].map((scanId) => ({ purpose: 'label', scanId })),
    ),
    scans: fc.constant([
      { id: 'open', paidBy: 'a', at: noon, photos: 2 },
      { id: 'full', paidBy: 'b', at: noon, photos: 3 },
    ]),
  });
  fc.assert(
    fc.property(cases, ({ subscriber, asked, ...fields }) => {
      const status = { ...subscribed(), allowance: allowanceOf(tally(fields), subscriber) };
      const kind = limitReached(allowanceAt(status, noon), asked);
      const ask = () =>
        withUse(tally(fields), {
          subscriber,
          scanId: asked.scanId,
          isSuggestion: asked.purpose === 'suggestion',
        });
      if (kind) assert.throws(ask, { kind });
      else assert.doesNotThrow(ask);
    }),
    { seed: 6, numRuns: 500 },
  );
});
