import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { atClock, HOUR, instantOf } from '../dates/index.js';
import { inZone } from '../testing/index.js';
import { pickedTimes, timesToPick } from './pickedTimes.js';

it('moving one end leaves the other to the second, in the hour that the clocks repeat too', () => {
  const clocksGoBack = instantOf('2026-10-25T01:00:00Z');
  const starts = fc.integer({ min: clocksGoBack - 2 * HOUR, max: clocksGoBack + 2 * HOUR });
  inZone('Europe/London', () =>
    fc.assert(
      fc.property(starts, (start) => {
        const initial = { start, end: start + 5 * HOUR };
        const picked = { ...timesToPick(initial), end: { date: '2026-10-25', clock: '17:30' } };
        assert.deepEqual(pickedTimes(initial, picked), {
          start,
          end: atClock('2026-10-25', '17:30'),
        });
      }),
      { seed: 5 },
    ),
  );
});
