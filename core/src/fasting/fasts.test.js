import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { aFast } from '../testing/index.js';
import { openFastOf, surplusOpenFasts } from './index.js';

const ended = aFast('2027-01-10T20:00:00+01:00', '2027-01-11T12:00:00+01:00');

it('finds nothing open among ended fasts', () => {
  assert.equal(openFastOf([ended]), null);
  assert.deepEqual(surplusOpenFasts([ended]), []);
});

it('settles on the earliest open fast, in whatever order they arrive', () => {
  const earliest = aFast('2027-01-13T02:00:00+08:00', null, { id: 'a' });
  const sameInstant = aFast('2027-01-12T19:00:00+01:00', null, { id: 'b' });
  const all = [ended, earliest, sameInstant, aFast('2027-01-12T20:00:00+01:00')];
  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (arrivals) => {
      let held = [];
      for (const fast of arrivals) {
        const surplus = surplusOpenFasts([...held, fast]);
        held = [...held, fast].filter((kept) => !surplus.includes(kept));
      }
      assert.deepEqual(new Set(held), new Set([ended, earliest]));
      assert.equal(openFastOf(arrivals), earliest);
    }),
    { seed: 168 },
  );
});
