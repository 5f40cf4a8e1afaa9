import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, instantOf, MINUTE } from '../dates/index.js';
import { ZONES } from '../testing/index.js';
import { ABANDONED_AFTER_MS, isZone, usageAt, withoutUse, withUse } from './index.js';

const noon = instantOf('2027-01-07T12:00:00+01:00');
const fresh = usageAt(undefined, { now: noon, zone: 'Europe/Berlin' });
const spend = (usage, fields) =>
  withUse(usage, { key: `k${Object.keys(usage.pending).length}`, at: noon, ...fields });
const spendTimes = (times, fields) =>
  Array.from({ length: times }).reduce((usage) => spend(usage, fields), fresh);
const answered = (usage) => ({ ...usage, pending: {} });
const later = (usage, now) => usageAt(usage, { now, zone: 'Europe/Berlin' });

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
  assert.throws(() => spend(spendTimes(3)), { kind: 'freeLimit' });
  assert.equal(spend(spendTimes(3), { subscriber: true }).count, 4);
  assert.throws(() => spend(spendTimes(50, { subscriber: true }), { subscriber: true }), {
    kind: 'fairUse',
  });
});

test('the first suggestion is apart from her uses, and only a subscriber can refresh it', () => {
  assert.equal(spend(spendTimes(3), { isSuggestion: true }).count, 3);
  const suggested = spend(fresh, { isSuggestion: true });
  assert.throws(() => spend(suggested, { isSuggestion: true }), { kind: 'freeLimit' });
  assert.equal(spend(suggested, { isSuggestion: true, subscriber: true }).count, 1);
});

test('five failures a day are given back, each once', () => {
  const failed = { key: 'k0', at: noon };
  let usage = fresh;
  const counts = Array.from({ length: 7 }, () => {
    usage = withoutUse(withoutUse(spend(usage), failed), failed);
    return usage.count;
  });
  assert.deepEqual(counts, [0, 0, 0, 0, 0, 1, 2]);
  assert.equal(withoutUse(spend(fresh, { isSuggestion: true }), failed).freeSuggestionUsed, false);
});

test('a use that fails after midnight is not given back to the new day', () => {
  const at = fresh.resetsAt - 1000;
  const tomorrow = spend(later(spend(fresh, { at }), fresh.resetsAt));
  assert.equal(withoutUse(tomorrow, { key: 'k0', at }).count, 1);
});

test('a call that died is given back with no word from anyone, and only once', () => {
  const dying = spend(answered(spend(fresh)));
  assert.equal(later(dying, noon + ABANDONED_AFTER_MS).count, 2);
  const after = later(dying, noon + ABANDONED_AFTER_MS + 1);
  assert.deepEqual([after.count, after.givenBack], [1, 1]);
  assert.deepEqual(withoutUse(after, { key: 'k0', at: noon }), after);
});

test('a tally stored by the first release keeps its count', () => {
  const { pending: _, scans: __, ...day } = fresh;
  const stored = { ...day, count: 2, requests: [{ key: 'old', at: noon, charge: 'use' }] };
  assert.equal(spend(later(stored, noon + HOUR)).count, 3);
});

test('one use covers three photos of a scan for ten minutes, past midnight too', () => {
  const countsAfter = (photos, start = noon) => {
    let usage = fresh;
    return photos.map(([scanId, minutes], place) => {
      const at = start + minutes * MINUTE;
      usage = answered(spend(later(usage, at), { key: `photo${place}`, scanId, at }));
      return usage.count;
    });
  };
  const of = (scanId, ...minutes) => minutes.map((minute) => [scanId, minute]);
  assert.deepEqual(countsAfter(of('a', 0, 1, 2, 3)), [1, 1, 1, 2]);
  assert.deepEqual(countsAfter(of('a', 0, 9, 11)), [1, 1, 2]);
  assert.deepEqual(countsAfter([...of('a', 0), ...of('b', 1), ...of('a', 2)]), [1, 2, 2]);
  assert.deepEqual(countsAfter(of('a', 0, 5), fresh.resetsAt - MINUTE), [1, 0]);
});

test('a scan whose use is pending or given back covers nothing', () => {
  const first = spend(fresh, { scanId: 'a' });
  assert.equal(spend(first, { scanId: 'a' }).count, 2);
  assert.equal(spend(withoutUse(first, { key: 'k0', at: noon }), { scanId: 'a' }).count, 1);
});

test('however photos overlap, fail or die, a free day reaches the reader at most 14 times', () => {
  const step = fc.record({
    scanId: fc.constantFrom('a', 'b'),
    ending: fc.constantFrom('answered', 'failed', 'none'),
    wait: fc.nat(20_000),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 40, maxLength: 60 }), (steps) => {
      let [at, usage, readings] = [noon, fresh, 0];
      for (const [place, { scanId, ending, wait }] of steps.entries()) {
        at += wait;
        const key = `photo${place}`;
        try {
          usage = spend(later(usage, at), { key, at, scanId });
        } catch ({ kind }) {
          assert.equal(kind, 'freeLimit');
          continue;
        }
        readings += 1;
        if (ending === 'answered') delete usage.pending[key];
        if (ending === 'failed') usage = withoutUse(usage, { key, at });
      }
      assert(readings <= 3 * 3 + 5 && usage.count >= 0);
    }),
    { seed: 6, numRuns: 300 },
  );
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
        if (next.resetsAt !== usage.resetsAt) {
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
