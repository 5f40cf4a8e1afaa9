import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../dates/index.js';
import {
  estimateKcal,
  pausePlayback,
  previousStep,
  resumePlayback,
  ROUTINES,
  playbackSummary,
  playbackView,
  skipStep,
  beginPlayback,
} from './index.js';

// At this weight a minute earns MET − 1 kcal: 2, 7 and 1 for the three steps.
const KG = 60;
const steps = [3, 8, 2].map((met) => ({ met, seconds: 60 }));
const started = beginPlayback({ steps }, 0);

function place(session, now) {
  const { index, secondsLeft } = playbackView(session, now);
  return [index, secondsLeft];
}

test('the view is right at any later instant', () => {
  assert.deepEqual(playbackView(started, 1.5 * MINUTE), {
    index: 1,
    step: steps[1],
    next: steps[2],
    secondsLeft: 30,
    stepProgress: 0.5,
    totalSecondsLeft: 90,
    progress: 0.5,
    paused: false,
    finished: false,
  });
  assert.deepEqual(place(started, MINUTE - 1), [0, 1]);
  assert.deepEqual(place(started, MINUTE), [1, 60]);
});

test('a workout finishes by itself and earns nothing afterwards', () => {
  const { step, next, finished } = playbackView(started, 3 * MINUTE);
  assert.deepEqual([step, next, finished], [null, null, true]);
  assert.deepEqual(playbackSummary(started, 500 * MINUTE, KG), { minutes: 3, estKcal: 10 });
});

test('a pause holds the timer and earns nothing, even when asked for twice', () => {
  const paused = pausePlayback(pausePlayback(started, 70_000), 5 * MINUTE);
  assert.deepEqual(place(paused, 9 * MINUTE), [1, 50]);
  assert.deepEqual(playbackSummary(paused, 9 * MINUTE, KG), { minutes: 1, estKcal: 3 });
  assert.deepEqual(place(resumePlayback(paused, 9 * MINUTE), 9.5 * MINUTE), [1, 20]);
});

test('a skip while paused waits at the start of the next step', () => {
  const session = skipStep(pausePlayback(started, 10_000), MINUTE);
  assert.deepEqual(place(session, 9 * MINUTE), [1, 60]);
});

test('a skipped step earns nothing', () => {
  assert.deepEqual(playbackSummary(skipStep(started, MINUTE), 9 * MINUTE, KG), {
    minutes: 2,
    estKcal: 3,
  });
});

test('a repeated step earns no more than its length', () => {
  const repeated = previousStep(started, 2 * MINUTE);
  assert.deepEqual(place(repeated, 2 * MINUTE), [1, 60]);
  assert.deepEqual(playbackSummary(repeated, 9 * MINUTE, KG), { minutes: 3, estKcal: 10 });
});

test('back on the first step starts it again', () => {
  assert.deepEqual(place(previousStep(started, 20_000), 20_000), [0, 60]);
});

test('a clock set back shows no more than the step and earns nothing', () => {
  assert.deepEqual(place(started, -MINUTE), [0, 60]);
  assert.deepEqual(playbackSummary(started, -MINUTE, KG), { minutes: 0, estKcal: 0 });
});

test('whatever she taps, credit only grows, within the routine and the time that passed', () => {
  const tap = fc.tuple(
    fc.constantFrom(pausePlayback, resumePlayback, skipStep, previousStep),
    fc.nat(2 * MINUTE),
  );
  const holds = (routine, taps) => {
    let session = beginPlayback(routine, 0);
    let now = 0;
    let earned = 0;
    for (const [action, wait] of taps) {
      now += wait;
      const summary = playbackSummary(session, now, KG);
      session = action(session, now);
      assert.deepEqual(playbackSummary(session, now, KG), summary);
      assert.ok(summary.estKcal >= earned && summary.estKcal <= estimateKcal(routine, KG));
      assert.ok(summary.minutes <= Math.min(routine.minutes, Math.round(now / MINUTE)));
      const { progress, finished, secondsLeft } = playbackView(session, now);
      assert.ok(progress >= 0 && progress <= 1);
      assert.equal(finished, secondsLeft === 0);
      earned = summary.estKcal;
    }
  };
  const taps = fc.array(tap, { maxLength: 60, size: 'max' });
  fc.assert(fc.property(fc.constantFrom(...ROUTINES), taps, holds), { seed: 8, numRuns: 300 });
});
