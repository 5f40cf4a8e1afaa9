import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { stampField } from '../records/index.js';
import { inZone, ZONES } from '../testing/index.js';
import {
  addDays,
  addMonths,
  atClock,
  clockOf,
  clockOfStamp,
  dateOf,
  dateOfStamp,
  datesBetween,
  datesOfMonth,
  daysBetween,
  instantOf,
  likelyDateOf,
  monthOf,
  stampOf,
  weekdayOf,
  yearOf,
} from './index.js';

it('counts on the calendar, the same in every zone', () => {
  for (const zone of ZONES) {
    inZone(zone, () => {
      assert.equal(addDays('2028-02-28', 2), '2028-03-01');
      assert.equal(addDays('2027-01-01', -1), '2026-12-31');
      assert.equal(daysBetween('2027-03-01', '2027-05-01'), 61);
      assert.equal(weekdayOf('2027-01-10'), 0);
      assert.equal(addMonths('2027-01', -2), '2026-11');
      assert.equal(datesOfMonth('2028-02').at(-1), '2028-02-29');
    });
  }
});

it('takes a date apart', () => {
  assert.deepEqual([yearOf('2027-03-09'), monthOf('2027-03-09')], [2027, '2027-03']);
});

it('lists both ends of a range, and nothing for one that runs backwards', () => {
  assert.deepEqual(datesBetween('2027-01-31', '2027-02-01'), ['2027-01-31', '2027-02-01']);
  assert.deepEqual(datesBetween('2027-01-31', '2027-01-20'), []);
});

it('moves a skipped clock time forward, and takes the first of a repeated one', () => {
  inZone('Europe/Berlin', () => {
    assert.equal(stampOf(atClock('2027-03-28', '02:30')), '2027-03-28T03:30:00+02:00');
    assert.equal(stampOf(atClock('2027-10-31', '02:30')), '2027-10-31T02:30:00+02:00');
  });
  inZone('America/Santiago', () => {
    assert.equal(stampOf(atClock('2027-09-05')), '2027-09-05T01:00:00-03:00');
  });
});

it('keeps the second, the date and the clock in a stamp', () => {
  const seconds = fc.integer({ min: Date.UTC(2020) / 1000, max: Date.UTC(2036) / 1000 });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), seconds, (zone, second) =>
      inZone(zone, () => {
        const instant = second * 1000;
        const stamp = stampField.parse(stampOf(instant));
        const date = dateOf(instant);
        assert.deepEqual(
          [instantOf(stamp), dateOfStamp(stamp), clockOfStamp(stamp)],
          [instant, date, clockOf(instant)],
        );
        assert.ok(atClock(date) <= instant && instant < atClock(addDays(date, 1)));
      }),
    ),
    { seed: 24, numRuns: 300 },
  );
});

it('dates a time that she picks across midnight, either way', () => {
  const now = atClock('2027-01-08', '00:30');
  const dateFor = (date, movedFrom, clock) => likelyDateOf({ date, movedFrom, clock }, now, 12);
  assert.equal(dateFor('2027-01-08', '00:30', '21:30'), '2027-01-07');
  assert.equal(dateFor('2027-01-07', '23:30', '00:10'), '2027-01-08');
  assert.equal(dateFor('2027-01-07', '23:30', '00:45'), '2027-01-07');
  assert.equal(dateFor('2027-01-07', '08:00', '00:10'), '2027-01-07');
});
