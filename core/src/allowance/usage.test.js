import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, instantOf } from '../dates/index.js';
import { ZONES } from '../testing/index.js';
import { isZone, usageAt, withoutUse, withUse } from './index.js';

const noon = instantOf('2027-01-07T12:00:00+01:00');
const fresh = usageAt(undefined, { now: noon, zone: 'Europe/Berlin' });
const use = (usage, fields) =>
  withUse(usage, { key: `k${usage.requests.length}`, at: noon, ...fields });
const useTimes = (times, fields) =>
  Array.from({ length: times }).reduce((usage) => use(usage, fields), fresh);

test('a day ends at her midnight, whatever the clocks do', () => {
  for (const [zone, stamp, midnight] of [
    ['Europe/Berlin', '2027-01-07T23:59:59+01:00', '2027-01-08T00:00:00+01:00'],
    ['Europe/Berlin', '2027-03-28T00:00:00+01:00', '2027-03-29T00:00:00+02:00'],
    ['America/Havana', '2027-03-13T12:00:00-05:00', '2027-03-14T01:00:00-04:00'],
    ['Asia/Kathmandu', '2027-01-07T00:10:00+05:45', '2027-01-08T00:00:00+05:45'],
    ['Pacific/Kiritimati', '2027-01-07T12:00:00+14:00', '2027-01-08T00:00:00+14:00'],
  ])
    assert.equal(usageAt(undefined, { now: instantOf(stamp), zone }).resetsAt, instantOf(midnight));
});

test('a year in one zone resets at each of its midnights', () => {
  for (const zone of ['Europe/Berlin', 'America/Santiago']) {
    let usage = usageAt(undefined, { now: noon, zone });
    for (let day = 0; day < 365; day += 1) {
      const at = { now: usage.resetsAt, zone };
      usage = usageAt(usage, at);
      assert.deepEqual(usage, usageAt(undefined, at));
    }
  }
});

test('a free member has 3 uses and a subscriber 50, each refused by its own name', () => {
  assert.throws(() => use(useTimes(3)), { kind: 'freeLimit' });
  assert.equal(use(useTimes(3), { subscriber: true }).count, 4);
  assert.throws(() => use(useTimes(50, { subscriber: true }), { subscriber: true }), {
    kind: 'fairUse',
  });
});

test('the first suggestion is apart from her uses, and only a subscriber can refresh it', () => {
  assert.equal(use(useTimes(3), { isSuggestion: true }).count, 3);
  const suggested = use(fresh, { isSuggestion: true });
  assert.throws(() => use(suggested, { isSuggestion: true }), { kind: 'freeLimit' });
  assert.equal(use(suggested, { isSuggestion: true, subscriber: true }).count, 1);
});

test('five failures a day are given back, each once', () => {
  const failed = { key: 'k0', at: noon };
  let usage = fresh;
  const counts = Array.from({ length: 7 }, () => {
    usage = withoutUse(withoutUse(use(usage), failed), failed);
    return usage.count;
  });
  assert.deepEqual(counts, [0, 0, 0, 0, 0, 1, 2]);
  assert.equal(withoutUse(use(fresh, { isSuggestion: true }), failed).freeSuggestionUsed, false);
});

test('a use that fails after midnight is not given back to the new day', () => {
  const tomorrow = use(usageAt(use(fresh), { now: fresh.resetsAt, zone: 'Europe/Berlin' }));
  assert.equal(withoutUse(tomorrow, { key: 'k0', at: noon }).count, 1);
});

test('no tour of zones repeats a date, shortens a day or outruns the calendar', () => {
  const hop = fc.record({
    zone: fc.constantFrom(...ZONES),
    wait: fc.integer({ min: 0, max: 26 * HOUR }),
  });
  fc.assert(
    fc.property(fc.array(hop, { minLength: 30, maxLength: 60 }), (hops) => {
      let [now, usage, days] = [noon, fresh, 0];
      for (const { zone, wait } of hops) {
        now += wait;
        const next = usageAt(usage, { now, zone });
        if (next !== usage) {
          days += 1;
          assert(now >= usage.resetsAt && next.resetsAt > now);
          assert(next.date > usage.date && next.resetsAt - usage.resetsAt >= 23 * HOUR);
        }
        usage = next;
      }
      assert(days <= Math.ceil((now - noon) / DAY) + 1);
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('only real zones are zones', () => {
  assert.deepEqual(['Asia/Shanghai', 'Mars/Olympus', ''].map(isZone), [true, false, false]);
});
