import assert from 'node:assert/strict';
import { it } from 'node:test';
import { datesOfMonth } from '../dates/index.js';
import { aDayInput, aPeriod } from '../testing/index.js';
import { cycleCalendar } from './index.js';

process.env.TZ = 'UTC';

function januaryOn(day, given, marks = ['logged', 'predicted']) {
  const input = aDayInput(`2027-01-${day}T12:00:00Z`, {
    profile: { cycleTracking: true },
    ...given,
  });
  const calendar = cycleCalendar(input, datesOfMonth('2027-01'));
  const daysWith = (mark) => calendar.flatMap((entry, place) => (entry[mark] ? place + 1 : []));
  return Object.fromEntries(marks.map((mark) => [mark, daysWith(mark)]));
}

it('marks the last period, and the next while she tracks her cycle', () => {
  const given = { periods: [aPeriod('2027-01-01', '2027-01-03')] };
  assert.deepEqual(januaryOn('12', given), {
    logged: [1, 2, 3],
    predicted: [29, 30, 31],
  });
  assert.deepEqual(januaryOn('12', { ...given, profile: { cycleTracking: false } }), {
    logged: [1, 2, 3],
    predicted: [],
  });
});

it('shows the rest of a running period as predicted', () => {
  assert.deepEqual(januaryOn('11', { periods: [aPeriod('2027-01-10')] }), {
    logged: [10, 11],
    predicted: [12, 13, 14],
  });
});

it('drops predicted days that passed with nothing logged', () => {
  assert.deepEqual(
    januaryOn('12', { periods: [aPeriod('2026-12-12', '2026-12-16')] }).predicted,
    [12, 13],
  );
});

it('is blank with nothing logged', () => {
  assert.deepEqual(januaryOn('12'), { logged: [], predicted: [] });
});

it('marks the days to come on which it may start early', () => {
  const given = { periods: [aPeriod('2026-12-20', '2026-12-24')] };
  assert.deepEqual(januaryOn('15', given, ['possible']), { possible: [15, 16] });
});
