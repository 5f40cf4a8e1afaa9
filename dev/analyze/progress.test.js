import assert from 'node:assert/strict';
import { it } from 'node:test';
import { datesBetween } from '@demilune/core/dates';
import { analyze } from './progress.js';

process.env.TZ = 'UTC';

const logSince = (from) => {
  const dates = datesBetween(from, '2027-02-28');
  return {
    now: '2027-03-01T08:00:00Z',
    profile: { heightCm: 165, startWeightKg: 70, birthYear: 1998, activity: 'light' },
    plan: { type: '14:10' },
    weights: dates.map((date) => ({ date, kg: 64 })),
    meals: dates.flatMap((date) =>
      ['13', '19'].map((hour) => ({ eatenAt: `${date}T${hour}:00:00Z`, items: [{ kcal: 850 }] })),
    ),
  };
};

it('gives only her weight while the log is thin, and takes the start weight for no weigh-in', () => {
  const { trendKg, ...rest } = analyze(logSince('2027-02-27'));
  assert.deepEqual([trendKg.toFixed(1), rest], ['64.0', {}]);
});

it('gives the intake that has held her weight, inside its range', () => {
  const { steadyKcal, steadyRange } = analyze(logSince('2027-01-01'));
  assert.ok(Math.abs(steadyKcal - 1700) < 10);
  assert.ok(steadyRange[0] < 1700 && steadyRange[1] > 1700);
});
