import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { announcementOf, beginPlayback, pausePlayback, playbackView, ROUTINES } from './index.js';
import { rest, step } from './steps.js';

// An unhurried voice says about 150 words a minute.
const WORDS_PER_SECOND = 2.5;

/** Each announcement of a routine that is played straight through, with the second it begins. */
function transcript(routine) {
  const session = beginPlayback(routine, 0);
  const said = [];
  let last;
  for (let at = 0; last?.kind !== 'finished'; at += 1) {
    const current = announcementOf(playbackView(session, at * 1000));
    if (current && !isDeepStrictEqual(current, last)) said.push({ at, ...current });
    last = current;
  }
  return said;
}

test('each move is named, then its last seconds and what follows it', () => {
  const steps = [step('squat', 30), rest(10), step('plank', 30), step('breathe', 20)];
  const [squat, , plank, breathe] = steps.map(({ name }) => name);
  const countdown = (end) => [3, 2, 1].map((left) => [end - left, 'countdown', left]);
  assert.deepEqual(
    transcript({ steps }).map(({ at, kind, name, next, seconds }) => [
      at,
      kind,
      name ?? next ?? seconds,
    ]),
    [
      [0, 'move', squat],
      [20, 'warning', 10],
      ...countdown(30),
      [30, 'rest', plank],
      ...countdown(40),
      [40, 'move', plank],
      [60, 'warningWithNext', breathe],
      ...countdown(70),
      [70, 'move', breathe],
      ...countdown(90),
      [90, 'finished', undefined],
    ],
  );
});

test('in every routine, every cue is spoken and has time to finish', () => {
  for (const routine of ROUTINES) {
    const said = transcript(routine);
    assert.deepEqual(
      said.flatMap(({ cue }) => cue ?? []),
      routine.steps.filter((move) => !move.rest).map(({ cue }) => cue),
    );
    said.forEach(({ at, name, cue }, index) => {
      const seconds = `${name} ${cue}`.split(' ').length / WORDS_PER_SECOND;
      if (cue) assert.ok(at + seconds <= said[index + 1].at, `${routine.id}: ${name}`);
    });
  }
});

test('nothing is said while paused, and no warning once it is out of date', () => {
  const session = beginPlayback({ steps: [step('squat', 30)] }, 0);
  assert.equal(announcementOf(playbackView(pausePlayback(session, 28_000), 28_000)), null);
  assert.equal(announcementOf(playbackView(session, 24_000)), null);
});
