import { DAY, HOUR } from '@demilune/core/dates';
import fc from 'fast-check';
import { IN_PLAY } from './records.js';

// Few enough that phones keep meeting in one partition, and in three months so that records move.
const DATES = ['2027-01-31', '2027-02-01', '2027-03-23', '2027-03-24'];
const CLOCK_ERRORS = [0, 0, HOUR, -HOUR, 400 * DAY, -400 * DAY];

const below = (limit) => fc.nat({ max: limit - 1 });
const oneIn = (count) => below(count).map((roll) => roll === 1);
const collection = fc.constantFrom('meals', ...IN_PLAY);
const choice = {
  collection,
  pick: below(100),
  date: fc.constantFrom(...DATES),
  amount: below(100),
};

const step = (weight, action, fields) => ({
  weight,
  arbitrary: fc.record({
    action: fc.constant(action),
    phone: below(3),
    // How many turns of the promise queue pass before the next step; null waits for quiet.
    turns: fc.option(below(60), { freq: 2 }),
    ...fields,
  }),
});

const steps = fc.oneof(
  step(3, 'add', choice),
  step(2, 'openEditor', choice),
  step(8, 'edit', choice),
  step(1, 'remove', choice),
  step(1, 'undo'),
  step(2, 'changeSettings', choice),
  step(2, 'uploadPhotos', { isFailing: oneIn(2) }),
  step(6, 'sync'),
  step(20, 'carry', { pick: below(4), isDropped: oneIn(7), isRepeated: oneIn(6) }),
  step(2, 'killSoon', { writes: below(8) }),
  step(1, 'fillDiskSoon', { writes: below(6) }),
  step(2, 'freeDisk'),
  step(1, 'restart', { collection, losesCatalogue: oneIn(4) }),
  step(1, 'setClock', { error: fc.constantFrom(...CLOCK_ERRORS) }),
  step(1, 'wait', { ms: fc.constantFrom(HOUR, 12 * HOUR) }),
  step(1, 'look'),
);

/** Everything that happens in one run. In half of them the clocks stay right, which promises more. */
export const scripts = fc.noBias(
  fc.record({
    pageSize: fc.constantFrom(2, 5, 1000),
    areClocksRight: fc.boolean(),
    steps: fc.array(steps, { maxLength: 400, size: 'max' }),
  }),
);
