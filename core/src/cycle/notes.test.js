import assert from 'node:assert/strict';
import { it } from 'node:test';
import { notesByDate } from './index.js';

it('shows what two phones noted for one day as one note', () => {
  const date = '2027-01-05';
  const { flow, symptoms, records } = notesByDate([
    { date, flow: 'light', symptoms: ['tired'] },
    { date, flow: null, symptoms: ['cramps', 'tired'] },
  ]).get(date);
  assert.deepEqual([flow, symptoms, records.length], ['light', ['cramps', 'tired'], 2]);
});
