import { DAY, HOUR } from '@demilune/core/dates';
import fc from 'fast-check';
import { aDrink, anOpenFast } from '../phones.js';

/** For each collection in play, the fields of a save from a date and a number below 100. */
export const FIELDS = {
  water: (date, amount) => aDrink(date, 100 + amount),
  weights: (date, amount) => ({ date, createdAt: `${date}T07:00:00Z`, kg: 50 + amount }),
  fasts: (date, amount) => ({
    ...anOpenFast(date),
    ...(amount % 2 && { end: `${date}T20:00:00Z`, state: 'broken_early' }),
  }),
};

// Few enough that phones keep meeting in one partition, and in three months so that records move.
const DATES = ['2027-01-31', '2027-02-01', '2027-03-23', '2027-03-24'];
const CLOCK_ERRORS = [0, 0, HOUR, -HOUR, 400 * DAY, -400 * DAY];

const below = (limit) => fc.nat({ max: limit - 1 });
const oneIn = (count) => below(count).map((roll) => roll === 1);
const collection = fc.constantFrom(...Object.keys(FIELDS));
const edit = { collection, date: fc.constantFrom(...DATES), amount: below(100) };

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
  step(4, 'add', edit),
  step(6, 'update', { ...edit, pick: below(100) }),
  step(1, 'remove', { collection, pick: below(100) }),
  step(5, 'sync'),
  step(18, 'carry', { pick: below(4), isDropped: oneIn(7), isRepeated: oneIn(6) }),
  step(2, 'killSoon', { writes: below(8) }),
  step(1, 'fillDiskSoon', { writes: below(6) }),
  step(2, 'freeDisk'),
  step(1, 'restart', { collection, losesCatalogue: oneIn(4) }),
  step(1, 'setClock', { error: fc.constantFrom(...CLOCK_ERRORS) }),
  step(1, 'look'),
);

/** Everything that happens in one run. */
export const scripts = fc.noBias(
  fc.record({
    pageSize: fc.constantFrom(2, 5, 1000),
    steps: fc.array(steps, { maxLength: 400, size: 'max' }),
  }),
);
