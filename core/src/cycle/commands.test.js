import assert from 'node:assert/strict';
import { it } from 'node:test';
import { atClock } from '../dates/index.js';
import { aPeriod } from '../testing/index.js';
import { addPeriod, editPeriod, onboardingPeriod, startPeriod } from './index.js';

const inputWith = (...periods) => ({ now: atClock('2027-01-12', '09:00'), periods });
const fields = (startDate, endDate) => ({ date: startDate, startDate, endDate });

const december = aPeriod('2026-12-10', '2026-12-14');
const running = aPeriod('2027-01-08');
const endPeriod = (input, period, endDate = '2027-01-12') => editPeriod(input, period, { endDate });

it('starts today unless told otherwise, and may end on its first day', () => {
  assert.deepEqual(startPeriod(inputWith(december)), fields('2027-01-12', null));
  assert.deepEqual(startPeriod(inputWith(december), '2027-01-10'), fields('2027-01-10', null));
  assert.deepEqual(endPeriod(inputWith(running), running), fields('2027-01-08', '2027-01-12'));
  assert.deepEqual(
    endPeriod(inputWith(running), running, '2027-01-08'),
    fields('2027-01-08', '2027-01-08'),
  );
});

it('moves one date and keeps the other, or reopens', () => {
  const edit = (edits) => editPeriod(inputWith(december), december, edits);
  assert.deepEqual(edit({ startDate: '2026-12-09' }), fields('2026-12-09', '2026-12-14'));
  assert.deepEqual(edit({ endDate: null }), fields('2026-12-10', null));
});

it('refuses by name', () => {
  const input = inputWith(december, running);
  assert.throws(() => startPeriod(inputWith(), '2027-01-13'), { kind: 'inTheFuture' });
  assert.throws(() => endPeriod(input, running, '2027-01-13'), {
    kind: 'inTheFuture',
    details: { field: 'endDate' },
  });
  assert.throws(() => endPeriod(input, running, '2027-01-07'), { kind: 'endsBeforeStart' });
  assert.throws(() => endPeriod(input, december, '2027-01-08'), { kind: 'overlapsPeriod' });
  assert.throws(() => addPeriod(input, { startDate: '2026-12-14', endDate: '2026-12-16' }), {
    kind: 'overlapsPeriod',
    details: { startDate: '2026-12-10', endDate: '2026-12-14' },
  });
});

it('lets a period never ended block a new one for 10 days only', () => {
  assert.throws(() => startPeriod(inputWith(aPeriod('2027-01-03'))), { kind: 'overlapsPeriod' });
  assert.equal(startPeriod(inputWith(aPeriod('2027-01-02'))).startDate, '2027-01-12');
});

it('ends a period that two phones both logged', () => {
  assert.equal(endPeriod(inputWith(aPeriod('2027-01-08'), running), running).endDate, '2027-01-12');
});

it('gives the period from onboarding her usual length, and lets her correct it while it runs', () => {
  const given = onboardingPeriod(inputWith(), { startDate: '2027-01-11' });
  assert.deepEqual(given, fields('2027-01-11', '2027-01-15'));

  const stored = aPeriod(given.startDate, given.endDate);
  assert.equal(
    editPeriod(inputWith(stored), stored, { startDate: '2027-01-10' }).date,
    '2027-01-10',
  );
  assert.equal(endPeriod(inputWith(stored), stored).endDate, '2027-01-12');
  assert.throws(() => onboardingPeriod(inputWith(), { startDate: '2027-01-13' }), {
    kind: 'inTheFuture',
  });
});
