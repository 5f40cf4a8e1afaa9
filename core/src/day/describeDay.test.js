import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { clockOf, stampOf } from '../dates/index.js';
import {
  aChange,
  aDayInput,
  aFast,
  aMeal,
  aPeriod,
  aWeight,
  aWorkoutLog,
  inZone,
} from '../testing/index.js';
import { describeDay, describePastDay } from './index.js';

process.env.TZ = 'Europe/Berlin';

const MONDAY = '2027-01-11T10:00:00+01:00';
const TUESDAY = '2027-01-12T13:00:00+01:00';

const dayAt = (stamp, given) => describeDay(aDayInput(stamp, given));
const ringOf = ({ fasting }) => [fasting.state, fasting.endsAt && stampOf(fasting.endsAt)];

describe('the budget', () => {
  it('follows her latest weigh-in up to today', () => {
    const weights = [
      aWeight('2027-01-11', 59),
      aWeight('2027-01-11', 56),
      aWeight('2027-01-13', 70),
    ];
    assert.equal(dayAt(TUESDAY).budget, 1422);
    assert.equal(dayAt(TUESDAY, { weights }).budget, 1367);
  });

  it('loses meals, gains workouts, and may go below zero', () => {
    const day = dayAt(TUESDAY, {
      meals: [aMeal(MONDAY, 300), aMeal(TUESDAY, 700), aMeal(TUESDAY, 900.4)],
      workoutLogs: [aWorkoutLog(MONDAY, 50), aWorkoutLog(TUESDAY, 120)],
    });
    assert.deepEqual(day.eaten, { kcal: 1600, proteinG: 80, carbsG: 200.1, fatG: 53.3 });
    assert.deepEqual([day.burnedKcal, day.remaining], [120, -58]);
  });

  it('counts a meal on the date it was eaten, after a flight west', () => {
    const meals = [aMeal('2027-05-02T07:30:00+02:00', 450)];
    const day = inZone('America/Los_Angeles', () => dayAt('2027-05-02T15:00:00-07:00', { meals }));
    assert.equal(day.remaining, 972);
  });

  it('is the low-day allowance until she makes the day a normal one', () => {
    const plan = { type: '5:2', lowDayKcal: 650 };
    const changes = [aChange('2027-01-11', { normalDay: true })];
    const facts = (day) => [day.budget, day.lowDay, day.madeNormal, day.fasting.state];
    assert.deepEqual(facts(dayAt(MONDAY, { plan })), [650, true, false, 'low_day']);
    assert.deepEqual(facts(dayAt(MONDAY, { plan, changes })), [1422, false, true, 'normal_day']);
    assert.equal(dayAt('2027-01-14T10:00:00+01:00', { plan, changes }).budget, 650);
  });

  it('offers maintenance at her target, until she takes it', () => {
    const weights = [aWeight('2027-01-11', 55)];
    assert.equal(dayAt(TUESDAY).offerMaintenance, false);
    assert.equal(dayAt(TUESDAY, { weights }).offerMaintenance, true);
    const taken = dayAt(TUESDAY, { weights, profile: { maintaining: true } });
    assert.deepEqual([taken.offerMaintenance, taken.budget], [false, 1753]);
  });
});

describe('a past day', () => {
  it('keeps the weight, age and settings it had', () => {
    const input = aDayInput(TUESDAY, {
      changes: [aChange('2027-01-05', { profile: { activity: 'active' }, plan: { type: '5:2' } })],
      weights: [aWeight('2027-01-02', 56)],
      meals: [aMeal('2026-12-31T20:00:00+01:00', 429)],
    });
    const day = describePastDay({ ...input, date: '2026-12-31' });
    assert.deepEqual([day.plan, day.budget, day.remaining], ['16:8', 1429, 1000]);
  });

  it('stays eased though the period then came late', () => {
    const input = aDayInput('2027-02-10T10:00:00+01:00', {
      plan: { type: '5:2', cycleAdjust: true },
      periods: [aPeriod('2027-01-01', '2027-01-05'), aPeriod('2027-02-05', '2027-02-09')],
    });
    assert.equal(describePastDay({ ...input, date: '2027-01-28' }).budget, 1422);
    assert.equal(describePastDay({ ...input, date: '2027-02-04' }).budget, 500);
  });
});

describe('the eating window', () => {
  for (const [clock, state, endsAt, changesAt] of [
    ['11:59:59', 'window_closed', '12T12:00', '12T12:00'],
    ['12:00:00', 'eating', '12T20:00', '12T19:30'],
    ['19:29:59', 'eating', '12T20:00', '12T19:30'],
    ['19:30:00', 'closing_soon', '12T20:00', '12T20:00'],
    ['20:00:00', 'window_closed', '13T12:00', '13T00:00'],
  ]) {
    it(`is ${state} at ${clock}`, () => {
      const day = dayAt(`2027-01-12T${clock}+01:00`);
      assert.deepEqual(ringOf(day), [state, `2027-01-${endsAt}:00+01:00`]);
      assert.equal(stampOf(day.changesAt), `2027-01-${changesAt}:00+01:00`);
    });
  }

  it('crosses midnight and a clock change by the wall clock', () => {
    const day = dayAt('2027-03-28T00:30:00+01:00', { plan: { eatWindowStart: '20:00' } });
    assert.deepEqual(ringOf(day), ['eating', '2027-03-28T04:00:00+02:00']);
    assert.equal(stampOf(day.fasting.startedAt), '2027-03-27T20:00:00+01:00');
  });

  it('keeps past midnight the length that it opened with', () => {
    const day = dayAt('2027-01-06T03:00:00+01:00', {
      plan: { eatWindowStart: '18:00', cycleAdjust: true },
      periods: [aPeriod('2027-01-01', '2027-01-05')],
    });
    assert.deepEqual([day.plan, ...ringOf(day)], ['16:8', 'eating', '2027-01-06T04:00:00+01:00']);
  });
});

describe('an open fast', () => {
  const fasts = [aFast('2027-01-11T22:00:00+01:00')];

  it('wins over the window, and over a change of plan', () => {
    for (const type of ['16:8', '14:10', '5:2']) {
      const day = dayAt(TUESDAY, { fasts, plan: { type } });
      assert.deepEqual(ringOf(day), ['fasting', '2027-01-12T14:00:00+01:00']);
    }
  });

  it('lasts 16 real hours across a clock change', () => {
    const day = dayAt('2027-03-28T09:00:00+02:00', { fasts: [aFast('2027-03-27T20:00:00+01:00')] });
    assert.deepEqual(ringOf(day), ['fasting', '2027-03-28T13:00:00+02:00']);
  });

  it('names the window she will next eat in, not the one she left early', () => {
    const { window } = dayAt(TUESDAY, { fasts: [aFast(TUESDAY)] }).fasting;
    assert.equal(stampOf(window.opensAt), '2027-01-13T12:00:00+01:00');
  });

  it('stays open past its target, and asks when she ate after 24 hours', () => {
    assert.deepEqual(ringOf(dayAt('2027-01-12T14:00:00+01:00', { fasts })), ['goal_reached', null]);
    assert.equal(dayAt('2027-01-12T21:59:59+01:00', { fasts }).fasting.isForgotten, false);
    assert.equal(dayAt('2027-01-12T22:00:00+01:00', { fasts }).fasting.isForgotten, true);
  });

  it('aims at 14 hours from the first eased day that it meets', () => {
    const targetWith = (period, { stamp = TUESDAY, ...plan } = {}) =>
      dayAt(stamp, { fasts, periods: [period], plan: { cycleAdjust: true, ...plan } }).fasting
        .targetHours;
    const dueOnFriday = aPeriod('2026-12-18', '2026-12-22');
    assert.equal(targetWith(aPeriod('2027-01-12')), 14);
    assert.equal(targetWith(aPeriod('2027-01-07', '2027-01-11')), 14);
    assert.equal(targetWith(aPeriod('2027-01-12'), { cycleAdjust: false }), 16);
    assert.equal(targetWith(dueOnFriday, { stamp: '2027-01-11T23:59:00+01:00' }), 16);
    for (const type of ['16:8', '14:10', '5:2'])
      assert.equal(targetWith(dueOnFriday, { type }), 14);
  });
});

describe('when she can really eat', () => {
  const on = (day, clock) => `2027-01-${day}T${clock}+01:00`;
  function eatingAt(stamp, fast) {
    const given = { plan: { eatWindowStart: '10:00' }, fasts: [fast] };
    const { eatsAt, runsLate, lateWindow } = dayAt(stamp, given).fasting;
    const offer = lateWindow && Object.values(lateWindow).map(clockOf).join('–');
    return [eatsAt && clockOf(eatsAt), runsLate, offer];
  }

  for (const [what, now, start, end, expected] of [
    ['on time', '10:00:10', on(11, '18:00:23'), null, ['10:00', false, null]],
    ['a little late', '08:00:00', on(11, '18:20:00'), null, ['10:20', true, null]],
    ['after a late dinner', '10:30:00', on(11, '22:40:23'), null, ['14:40', true, '14:40–22:40']],
    ['past the whole window', '09:00:00', on(12, '03:00:00'), null, ['19:00', true, '19:00–03:00']],
    ['begun in the morning', '09:00:00', on(12, '07:30:00'), null, ['23:30', true, null]],
    ['ended late', '15:00:00', on(11, '22:40:00'), '14:50:00', [null, false, '14:40–22:40']],
    ['kept on past its goal', '13:00:00', on(11, '18:00:00'), '12:30:00', [null, false, null]],
    ['ended before the window', '09:10:00', on(11, '17:00:00'), '09:05:00', [null, false, null]],
    ['a false start', '08:10:00', on(12, '08:00:00'), '08:01:00', ['10:00', false, null]],
  ]) {
    it(`follows a fast that is ${what}`, () =>
      assert.deepEqual(eatingAt(on(12, now), aFast(start, end && on(12, end))), expected));
  }
});

describe('one day of her own', () => {
  const changes = (fields) => [
    aChange('2027-01-10', { exception: { date: '2027-01-12', ...fields } }),
  ];
  const hoursOf = (day) => Object.values(day.fasting.window).map(clockOf);

  it('can be moved and eased, and the next is as usual', () => {
    const given = { changes: changes({ eatWindowStart: '13:00', eased: true }) };
    const day = dayAt(TUESDAY, given);
    assert.deepEqual(
      [day.plan, day.easedBy, ...hoursOf(day)],
      ['14:10', 'choice', '13:00', '23:00'],
    );
    assert.deepEqual(hoursOf(dayAt('2027-01-13T08:00:00+01:00', given)), ['12:00', '20:00']);
  });

  it('can be a day off with the usual budget, from which she can start the next fast', () => {
    const day = dayAt(TUESDAY, { changes: changes({ dayOff: true }) });
    assert.deepEqual(ringOf(day), ['normal_day', '2027-01-13T00:00:00+01:00']);
    assert.deepEqual([day.budget, day.fasting.window, day.fasting.canStart], [1422, null, true]);
  });

  it('is any Saturday or Sunday, with a weekend window', () => {
    const openings = [15, 16, 17, 18].map(
      (date) =>
        hoursOf(
          dayAt(`2027-01-${date}T08:00:00+01:00`, { plan: { weekendWindowStart: '14:00' } }),
        )[0],
    );
    assert.deepEqual(openings, ['12:00', '14:00', '14:00', '12:00']);
  });
});

describe('cycle adjustment', () => {
  const periods = [aPeriod('2027-01-11')];
  const dayOn = (stamp, type, cycleAdjust = true) =>
    dayAt(stamp, { periods, plan: { type, cycleAdjust } });

  it('keeps the opening of 16:8 and closes 2 hours later', () => {
    const day = dayOn(TUESDAY, '16:8');
    assert.deepEqual([day.plan, day.settingsPlan.type, day.easedBy], ['14:10', '16:8', 'period']);
    assert.deepEqual(Object.values(day.fasting.window).map(stampOf), [
      '2027-01-12T12:00:00+01:00',
      '2027-01-12T22:00:00+01:00',
    ]);
  });

  it('turns a low day into a normal one', () => {
    const day = dayOn(MONDAY, '5:2');
    assert.deepEqual([day.eased, day.lowDay, day.budget], [true, false, 1422]);
  });

  it('is not reported where it changes nothing', () => {
    assert.equal(dayOn(TUESDAY, '14:10').eased, false);
    assert.equal(dayOn(TUESDAY, '5:2').eased, false);
    assert.equal(dayOn(TUESDAY, '16:8', false).eased, false);
  });
});

describe('gentle mode', () => {
  it('has no deficit, no plan and no low day', () => {
    const day = dayAt(MONDAY, { profile: { gentleMode: true }, plan: { type: '5:2' } });
    assert.deepEqual([day.budget, day.plan, day.lowDay], [1822, null, false]);
    assert.deepEqual([...ringOf(day), day.fasting.canStart], ['off', null, false]);
  });

  it('comes on below a healthy weight, and stops counting a fast that she can still end', () => {
    const fasts = [aFast(TUESDAY)];
    const day = dayAt(TUESDAY, { weights: [aWeight('2027-01-12', 48)], fasts });
    assert.deepEqual([day.gentle, day.fasting.state, day.offerMaintenance], [true, 'off', false]);
    assert.equal(day.fasting.openFast, fasts[0]);
  });
});

it('makes no low day of a day before she joined', () => {
  const input = aDayInput(MONDAY, { plan: { type: '5:2' } });
  const [before, after] = ['2025-12-29', '2026-01-05'].map((date) =>
    describePastDay({ ...input, date }),
  );
  assert.deepEqual([before.lowDay, after.lowDay], [false, true]);
});
