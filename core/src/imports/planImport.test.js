import assert from 'node:assert/strict';
import { it } from 'node:test';
import { deletionOf } from '../records/index.js';
import { aFast, aMeal, anOnboarding, aPeriod, aWeight, aWorkoutLog } from '../testing/index.js';
import { CLUE, CRONOMETER, MY_FITNESS_PAL, planFor, ZERO } from './testing/index.js';

process.env.TZ = 'Europe/London';

const ALL = { ...MY_FITNESS_PAL, ...CRONOMETER, ...ZERO, ...CLUE };

const idsOf = ({ records }) => Object.values(records).flatMap((list) => list.map(({ id }) => id));
const heldAfter = ({ records, summary }) => ({ ...records, imports: [summary] });
const heldAfterUndo = ({ records, summary }) => ({
  ...Object.fromEntries(
    Object.entries(records).map(([name, list]) => [name, list.map(deletionOf)]),
  ),
  imports: [{ ...summary, undone: true }],
});

it('adds nothing the second time', async () => {
  const again = await planFor(ALL, { held: heldAfter(await planFor(ALL)) });
  assert.deepEqual(again.records, {});
});

it('makes the same ids on a phone in another zone', async () => {
  const here = idsOf(await planFor(ALL));
  process.env.TZ = 'Pacific/Auckland';
  const there = idsOf(await planFor(ALL));
  process.env.TZ = 'Europe/London';
  assert.deepEqual(there, here);
});

it('brings everything in again after an undo, under ids that were never deleted', async () => {
  const first = await planFor(ALL);
  const second = await planFor(ALL, { held: heldAfterUndo(first) });
  assert.deepEqual(second.summary.added, first.summary.added);
  assert.notEqual(second.summary.id, first.summary.id);
  assert.deepEqual(
    idsOf(second).filter((id) => idsOf(first).includes(id)),
    [],
  );
});

it('does not bring back a record that she deleted or moved herself', async () => {
  const held = heldAfter(await planFor(MY_FITNESS_PAL));
  held.meals[0] = deletionOf(held.meals[0]);
  held.meals[1] = { ...held.meals[1], date: '2024-02-20' };
  const { records, reasons } = await planFor(MY_FITNESS_PAL, { held });
  assert.deepEqual(records, {});
  assert.deepEqual(reasons.slice(0, 2), ['deletedHere', 'alreadyHere']);
});

it('lets what she logged here win, and takes the rest of that day', async () => {
  const held = {
    changes: [anOnboarding({ date: '2024-03-14' })],
    meals: [aMeal('2024-03-01T12:10:00Z', 500)],
    weights: [aWeight('2024-03-01', 70)],
    workoutLogs: [aWorkoutLog('2024-03-01T18:00:00Z', 90)],
    fasts: [aFast('2024-05-02T01:00:00+01:00', '2024-05-02T15:00:00+01:00')],
    periods: [aPeriod('2024-02-04', '2024-02-08')],
  };
  const { records, reasons } = await planFor({ ...MY_FITNESS_PAL, ...ZERO, ...CLUE }, { held });
  assert.equal(reasons.filter((reason) => reason === 'loggedHere').length, 6);
  assert.deepEqual(
    records.meals.map(({ type }) => type),
    ['breakfast', 'dinner', 'snack'],
  );
  assert.deepEqual(
    records.weights.map(({ date }) => date),
    ['2024-05-02', '2024-01-20'],
  );
  assert.deepEqual(
    records.periods.map(({ date }) => date),
    ['2024-01-03'],
  );
});

it('never counts a day’s food twice, whichever of its files came first', async () => {
  const { 'servings.csv': servings, 'dailysummary.csv': summary } = CRONOMETER;
  for (const [first, second] of [
    [servings, summary],
    [summary, servings],
  ]) {
    const held = heldAfter(await planFor({ first }));
    assert.deepEqual((await planFor({ second }, { held })).records, {});
  }
});

it('takes one weigh-in once when two apps both have it', async () => {
  const { records } = await planFor({
    scale: 'Date,Weight (kg)\n2024-03-01 07:10,63.94\n2024-03-01 21:00,64.6\n',
    diary: 'Date,Weight (lb)\n2024-03-01,141\n',
  });
  assert.deepEqual(
    records.weights.map(({ kg }) => kg),
    [63.94, 64.6],
  );
});
