import assert from 'node:assert/strict';
import { it } from 'node:test';
import { analyze } from './day.js';

process.env.TZ = 'Europe/Berlin';

const MINIMAL = {
  now: '2027-01-12T13:00:00+01:00',
  profile: { heightCm: 165, startWeightKg: 60, birthYear: 1998, activity: 'light' },
  plan: { type: '16:8', eatWindowStart: '12:00' },
};

it('answers with no lists given', () => {
  assert.deepEqual(analyze(MINIMAL), {
    date: '2027-01-12',
    budget: 1422,
    remaining: 1422,
    plan: '16:8',
    eased: false,
    nextPeriod: null,
    state: 'eating',
    endsAt: '2027-01-12T20:00:00+01:00',
  });
});

it('takes the latest weigh-in by date, and the later listed of one date', () => {
  const weights = [
    ...Array(9).fill({ date: '2027-01-01', kg: 60 }),
    { date: '2027-01-11', kg: 58 },
    { date: '2027-01-11', kg: 56 },
    { date: '2027-01-02', kg: 59 },
  ];
  assert.equal(analyze({ ...MINIMAL, weights }).budget, 1367);
});

it('uses the defaults for null settings, and passes over unknown ones', () => {
  const profile = { ...MINIMAL.profile, avgCycleDays: null, dailyKcalBudget: 900 };
  const plan = { ...MINIMAL.plan, lowDays: [] };
  const day = analyze({ ...MINIMAL, profile, plan, periods: [{ startDate: '2027-01-01' }] });
  assert.deepEqual([day.budget, day.nextPeriod], [1422, '2027-01-29']);
});

it('names the field that is wrong', () => {
  for (const [path, fields] of Object.entries({
    now: { now: 'noon' },
    'profile.heightCm': { profile: { ...MINIMAL.profile, heightCm: null } },
    'plan.type': { plan: { type: '20:4' } },
    'periods.0': { periods: [{ startDate: '2027-01-05', endDate: '2027-01-01' }] },
  })) {
    assert.throws(
      () => analyze({ ...MINIMAL, ...fields }),
      ({ issues }) => issues[0].path.join('.') === path,
    );
  }
});
