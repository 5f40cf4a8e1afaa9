import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateKcal, MOVES, routineById, ROUTINES } from './index.js';

const JUMPS = ['jumpingJack', 'highKnees'];
const tagged = (tag) => ROUTINES.filter(({ tags }) => tags.includes(tag));

test('a dozen routines or more use every move, and each is found by its id', () => {
  assert.ok(ROUTINES.length >= 12);
  const used = ROUTINES.flatMap(({ steps }) => steps.map(({ moveId }) => moveId));
  assert.deepEqual(new Set(used), new Set(Object.keys(MOVES)));
  for (const routine of ROUTINES) assert.equal(routineById(routine.id), routine);
  assert.equal(routineById('constructor'), undefined);
});

for (const { title, minutes, steps } of ROUTINES) {
  test(`${title} lasts as long as it says, eases in and out, and works both sides`, () => {
    assert.ok(minutes >= 5 && minutes <= 30);
    assert.equal(
      steps.reduce((sum, { seconds }) => sum + seconds, 0),
      minutes * 60,
    );
    assert.ok(steps[0].met <= 3.5 && steps.at(-1).met <= 2.5);
    steps.forEach(({ name, moveId, seconds }, index) => {
      if (!name.endsWith('first side')) return;
      const other = steps[index + 1];
      assert.deepEqual([other.moveId, other.seconds, other.mirrored], [moveId, seconds, true]);
    });
  });
}

test('every occasion has a choice', () => {
  for (const tag of [
    'quiet',
    'desk',
    'strength',
    'cardio',
    'period',
    'fasting',
    'morning',
    'evening',
  ]) {
    assert.ok(tagged(tag).length >= 2, tag);
  }
});

test('quiet routines have no jumps', () => {
  for (const { id, steps } of tagged('quiet'))
    assert.ok(
      steps.every(({ moveId }) => !JUMPS.includes(moveId)),
      id,
    );
});

test('routines for a period or a fast are gentle throughout', () => {
  for (const { id, effort, steps } of [...tagged('period'), ...tagged('fasting')]) {
    assert.ok(effort === 'gentle' && steps.every(({ met }) => met <= 3.5), id);
  }
});

test('no words speak of burning off food or fixing a body', () => {
  const unkind = /\b(burn|earn|fat|tone|slim|sculpt|shred|melt|guilt|fix|calorie|weight|tummy)/i;
  assert.doesNotMatch(JSON.stringify(ROUTINES), unkind);
});

test('the estimate leaves out what she would use at rest', () => {
  const steps = [
    { met: 5, seconds: 1800 },
    { met: 1, seconds: 600 },
  ];
  assert.equal(estimateKcal({ steps }, 60), 120);
});
