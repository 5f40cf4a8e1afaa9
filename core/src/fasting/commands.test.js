import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { atClock, HOUR, instantOf, minuteOfStamp, stampOf } from '../dates/index.js';
import { isProblem } from '../problems/index.js';
import { checkRecord } from '../records/index.js';
import { aChange, aDayInput, aFast, aPeriod } from '../testing/index.js';
import { forManyLives } from '../testing/lives.js';
import {
  addPastFast,
  editFast,
  endFast,
  hoursOf,
  openFastOf,
  resumeFast,
  startFast,
} from './index.js';

process.env.TZ = 'Europe/Berlin';

const stamp = (day, clock) => `2027-01-${day}T${clock}:00+01:00`;
const at = (day, clock) => atClock(`2027-01-${day}`, clock);
const inputWith = (given) => aDayInput(stamp(12, '20:00'), given);

const past = aFast(stamp(10, '20:00'), stamp(11, '12:00'));
const running = aFast(stamp(11, '22:00'));

describe('startFast', () => {
  it('starts now, or earlier, with the hours of the plan', () => {
    assert.deepEqual(startFast(inputWith()), {
      date: '2027-01-12',
      start: stamp(12, '20:00'),
      end: null,
      targetHours: 16,
      state: 'fasting',
    });
    const earlier = startFast(
      inputWith({ plan: { type: '14:10' }, fasts: [past] }),
      at(11, '12:00'),
    );
    assert.deepEqual([earlier.date, earlier.targetHours], ['2027-01-11', 14]);
  });

  it('may start in the minute that the last one ended, and is then the running one', () => {
    for (const start of [stamp(11, '20:00'), '2027-01-12T09:00:10+01:00']) {
      const fasts = [aFast(start, '2027-01-12T09:00:40+01:00')];
      const next = aFast(startFast(inputWith({ fasts }), at(12, '09:00')).start);
      assert.equal(openFastOf([...fasts, next]), next);
    }
  });

  it('aims at 14 hours on an eased day, and after an eased window that ran past midnight', () => {
    const hoursWith = (eatWindowStart, period) =>
      startFast(
        inputWith({ plan: { cycleAdjust: true, eatWindowStart }, periods: [period] }),
        at(12, '04:00'),
      ).targetHours;
    assert.equal(hoursWith('12:00', aPeriod('2026-12-17', '2026-12-21')), 14);
    assert.equal(hoursWith('18:00', aPeriod('2027-01-07', '2027-01-11')), 14);
    assert.equal(hoursWith('12:00', aPeriod('2027-01-07', '2027-01-11')), 16);
  });

  it('is back at 16 hours once the first usual window has opened', () => {
    const plan = { cycleAdjust: true, eatWindowStart: '15:00' };
    const periods = [aPeriod('2027-01-07', '2027-01-11')];
    assert.equal(startFast(inputWith({ plan, periods })).targetHours, 16);
  });

  for (const [kind, what, given, start] of [
    ['alreadyFasting', 'a second start', { fasts: [running] }],
    ['noTimedPlan', '5:2', { plan: { type: '5:2' } }],
    ['noTimedPlan', 'gentle mode', { profile: { gentleMode: true } }],
    ['inTheFuture', 'a time to come', {}, at(12, '20:01')],
    ['overlapsFast', 'a time inside a past fast', { fasts: [past] }, at(11, '11:59')],
    ['overlapsFast', 'a time before a past fast', { fasts: [past] }, at(10, '08:00')],
  ]) {
    it(`refuses ${what}`, () => assert.throws(() => startFast(inputWith(given), start), { kind }));
  }
});

describe('endFast', () => {
  const input = inputWith({ fasts: [past, running] });

  it('completes at the target, and is early a second before', () => {
    assert.equal(endFast(input).end, stamp(12, '20:00'));
    assert.equal(endFast(input, at(12, '14:00')).state, 'completed');
    assert.equal(endFast(input, at(12, '14:00') - 1000).state, 'broken_early');
  });

  it('refuses by name', () => {
    assert.throws(() => endFast(input, at(11, '21:59')), { kind: 'endsBeforeStart' });
    assert.throws(() => endFast(input, at(12, '20:01')), {
      kind: 'inTheFuture',
      details: { field: 'end' },
    });
    assert.throws(() => endFast(inputWith({ fasts: [past] })), { kind: 'notFasting' });
  });

  it('is not blocked by a fast from another phone', () => {
    const fasts = [running, aFast(stamp(11, '22:05'))];
    assert.equal(endFast(inputWith({ fasts })).state, 'completed');
  });

  it('can be undone, unless another fast has begun', () => {
    const resumed = resumeFast(inputWith({ fasts: [past] }), past);
    assert.deepEqual([resumed.start, resumed.end, resumed.state], [past.start, null, 'fasting']);
    assert.throws(() => resumeFast(input, past), { kind: 'alreadyFasting' });
  });
});

describe('editFast', () => {
  const input = inputWith({ fasts: [past, running] });

  it('works out the state and the date again', () => {
    const edited = editFast(input, past, { start: at(11, '02:00') });
    assert.deepEqual(
      [edited.date, edited.end, edited.state],
      ['2027-01-11', past.end, 'broken_early'],
    );
    assert.equal(editFast(input, running, { start: at(11, '21:00'), end: null }).state, 'fasting');
  });

  it('judges in the whole minutes that she sees', () => {
    const fast = aFast('2027-01-10T20:00:23+01:00', stamp(11, '09:00'));
    const edited = editFast(inputWith({ fasts: [fast] }), fast, { end: at(11, '12:00') });
    assert.deepEqual([hoursOf(edited), edited.state], [16, 'completed']);
  });

  it('takes the goal of the day that it is moved to, but never raises a running one', () => {
    const eased = { plan: { cycleAdjust: true }, periods: [aPeriod('2027-01-06', '2027-01-10')] };
    const goalAfter = (fast, times) => {
      const { targetHours, state } = editFast(inputWith({ ...eased, fasts: [fast] }), fast, times);
      return [targetHours, state];
    };
    const night = (day) => ({ start: at(day, '20:00'), end: at(day, '20:00') + 14 * HOUR });
    const fastOn = (day, fields) => aFast(stamp(day, '20:00'), stampOf(night(day).end), fields);
    assert.deepEqual(goalAfter(fastOn('02'), night('07')), [14, 'completed']);
    assert.deepEqual(goalAfter(fastOn('02'), night('05')), [14, 'completed']);
    assert.deepEqual(goalAfter(fastOn('07', { targetHours: 14 }), night('02')), [
      16,
      'broken_early',
    ]);
    const open = aFast(stamp(10, '23:50'), null, { targetHours: 14 });
    assert.deepEqual(goalAfter(open, { start: at(11, '00:10') }), [14, 'fasting']);
  });

  it('leaves a start logged abroad on its own date', () => {
    const abroad = aFast('2027-01-05T01:00:00+08:00', '2027-01-05T15:00:00+08:00');
    const times = { start: instantOf(abroad.start), end: instantOf(abroad.end) + 2 * HOUR };
    const edited = editFast(input, abroad, times);
    assert.deepEqual(
      [edited.date, edited.start, edited.state],
      ['2027-01-05', abroad.start, 'completed'],
    );
  });

  it('refuses by name', () => {
    const edit = (times) => () => editFast(input, past, times);
    assert.throws(edit({ end: at(10, '19:00') }), { kind: 'endsBeforeStart' });
    assert.throws(edit({ end: at(10, '20:00') }), { kind: 'endsAtStart' });
    assert.throws(edit({ start: at('07', '20:00') }), {
      kind: 'fastTooLong',
      details: { days: 3 },
    });
    const longAgo = { start: atClock('1926-01-10', '20:00'), end: atClock('1926-01-11', '12:00') };
    assert.throws(edit(longAgo), { kind: 'tooLongAgo' });
    assert.throws(edit({ start: at(13, '19:00') }), { kind: 'inTheFuture' });
    assert.throws(edit({ end: at(11, '22:01') }), {
      kind: 'overlapsFast',
      details: { start: running.start, end: null },
    });
  });
});

describe('addPastFast', () => {
  const times = { start: at(10, '20:00'), end: at(11, '11:00') };
  const changes = [aChange('2027-01-12', { plan: { type: '16:8' } })];

  it('is held to the plan of its day, or else to the one of today', () => {
    const stateAfter = (type) => addPastFast(inputWith({ plan: { type }, changes }), times).state;
    assert.equal(stateAfter('14:10'), 'completed');
    assert.equal(stateAfter('5:2'), 'broken_early');
  });

  it('refuses an overlap', () => {
    assert.throws(() => addPastFast(inputWith({ fasts: [past] }), times), { kind: 'overlapsFast' });
  });
});

describe('a period logged during a fast', () => {
  const given = { plan: { cycleAdjust: true }, periods: [aPeriod('2027-01-12')] };

  it('completes it after 14 hours', () => {
    const ended = endFast(inputWith({ ...given, fasts: [running] }), at(12, '12:00'));
    assert.deepEqual([ended.targetHours, ended.state], [14, 'completed']);
  });
});

const COMMANDS = {
  start: (input, { start }) => ({ ...aFast(running.start), ...startFast(input, start) }),
  add: (input, times) => ({ ...aFast(running.start), ...addPastFast(input, times) }),
  end: (input, { end }) => ({ ...input.fasts.find((fast) => !fast.end), ...endFast(input, end) }),
  edit: (input, times, fast) => ({ ...fast, ...editFast(input, fast, times) }),
  resume: (input, _, fast) => ({ ...fast, ...resumeFast(input, fast) }),
};

it('any run of commands leaves valid fasts that do not overlap, with one open at most', () => {
  const hours = (min, max) => fc.noBias(fc.integer({ min: min * HOUR, max: max * HOUR }));
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(COMMANDS)),
    hours(0, 30),
    hours(-2, 30),
    hours(-2, 10),
    fc.nat(),
  );

  forManyLives(
    (input, steps) => {
      for (const [name, wait, startedAgo, endedAgo, pick] of steps) {
        input.now += wait;
        const times = { start: input.now - startedAgo, end: input.now - endedAgo };
        try {
          const saved = COMMANDS[name](
            input,
            times,
            input.fasts[pick % input.fasts.length] ?? past,
          );
          assert.ok(checkRecord('fasts', saved).success);
          input.fasts = [...input.fasts.filter(({ id }) => id !== saved.id), saved];
        } catch (error) {
          if (!isProblem(error)) throw error;
        }
        input.fasts.sort((a, b) => instantOf(a.start) - instantOf(b.start));
        assert.ok(input.fasts.filter(({ end }) => end === null).length <= 1);
        input.fasts.slice(1).forEach(({ start }, index) => {
          assert.ok(minuteOfStamp(input.fasts[index].end) <= minuteOfStamp(start));
        });
      }
    },
    fc.array(step, { minLength: 10, maxLength: 20 }),
  );
});
