import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDays, atClock, clockOf, dateOf, stampOf } from '../dates/index.js';
import { aChange, aDayInput, aFast, aMeal, aWeight } from '../testing/index.js';
import { plannedReminders } from './index.js';

const TUESDAY = '2027-01-12';
const ALL_ON = { remindWeighIn: true, remindWater: true, remindLogMeal: true };

const stamp = (clock, date = TUESDAY) => stampOf(atClock(date, clock));
const aDrink = (clock, ml) => ({ date: TUESDAY, at: stamp(clock), ml });

const ofKind = (kind, { clock = '07:10', plan, ...given } = {}) =>
  plannedReminders(aDayInput(stamp(clock), { plan: { ...ALL_ON, ...plan }, ...given })).filter(
    ({ kinds }) => kinds.includes(kind),
  );
const today = (...question) =>
  ofKind(...question)
    .filter(({ at }) => dateOf(at) === TUESDAY)
    .map(({ at }) => clockOf(at));

it('plans none of them until she asks', () => {
  const kinds = plannedReminders(aDayInput(stamp('07:00'))).flatMap((each) => each.kinds);
  assert.deepEqual([...new Set(kinds)], ['windowOpens', 'closingSoon', 'windowCloses']);
});

it('asks for a weigh-in at her time on her days, until she has, and never in gentle mode', () => {
  assert.deepEqual(today('weighIn'), ['07:30']);
  const [next] = ofKind('weighIn', { weights: [aWeight(TUESDAY, 60)] });
  assert.equal(stampOf(next.at), stamp('07:30', '2027-01-13'));
  const [weekly] = ofKind('weighIn', { plan: { weighInDays: [6], weighInClock: '09:15' } });
  assert.equal(stampOf(weekly.at), stamp('09:15', '2027-01-16'));
  assert.deepEqual(ofKind('weighIn', { profile: { gentleMode: true } }), []);
});

it('offers water three times a day, but not after a drink or once she has met her goal', () => {
  assert.deepEqual(today('drink'), ['11:00', '15:00', '19:00']);
  assert.deepEqual(today('drink', { clock: '09:00', water: [aDrink('08:30', 250)] }), [
    '15:00',
    '19:00',
  ]);
  assert.deepEqual(today('drink', { water: [aDrink('07:05', 2000)] }), []);
  const answered = { clock: '11:10', water: [aDrink('11:05', 250)] };
  assert.deepEqual(today('drink', answered), ['15:00', '19:00']);
});

it('asks about meals around her own window, unless she has logged one or was fasting', () => {
  const changed = (fields) => ({
    changes: [aChange(TUESDAY, { exception: { date: TUESDAY, ...fields } })],
  });
  assert.deepEqual(today('logMeal'), ['14:00', '20:30']);
  assert.deepEqual(today('logMeal', changed({ eatWindowStart: '14:00' })), ['16:00', '22:30']);
  const lunch = { clock: '13:00', meals: [aMeal(stamp('12:30'), 500)] };
  assert.deepEqual(today('logMeal', lunch), ['20:30']);
  assert.deepEqual(today('logMeal', { fasts: [aFast(stamp('22:40', '2027-01-11'))] }), ['20:30']);
  assert.deepEqual(today('logMeal', { clock: '20:05', fasts: [aFast(stamp('20:00'))] }), ['20:30']);
});

it('follows a night window, aloud, and leaves her to sleep by day', () => {
  const night = ofKind('drink', { plan: { eatWindowStart: '22:00' } }).slice(0, 3);
  assert.deepEqual(
    night.map(({ at, silent }) => [stampOf(at), silent]),
    [
      [stamp('22:30'), false],
      [stamp('02:00', addDays(TUESDAY, 1)), false],
      [stamp('05:30', addDays(TUESDAY, 1)), false],
    ],
  );
});
