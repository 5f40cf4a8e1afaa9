/**
 * A workout in progress is plain data that holds when its step ends, never a count of ticks, so
 * it reads right however unevenly the player draws. It runs until it is paused.
 */
import { estimateKcal, minutesOf } from './energy.js';

const SECOND = 1000;

const lengthOf = (step) => (step ? step.seconds * SECOND : 0);
const totalLength = (steps) => steps.reduce((sum, step) => sum + lengthOf(step), 0);
const timerAt = (session, now) => session.pausedAt ?? now;

function timeLeft(session, now) {
  const left = Math.max(0, session.endsAt - timerAt(session, now));
  return Math.min(left, lengthOf(session.steps[session.index]));
}

/** Credits the time spent in the current step, and begins step `index` from its start. */
function enter(session, index, now) {
  const spent = lengthOf(session.steps[session.index]) - timeLeft(session, now);
  return {
    ...session,
    index,
    endsAt: timerAt(session, now) + lengthOf(session.steps[index]),
    doneMs: session.doneMs.map((done, at) =>
      at === session.index ? Math.min(done + spent, lengthOf(session.steps[at])) : done,
    ),
  };
}

const isFinished = ({ index, steps }) => index === steps.length;

function catchUp(session, now) {
  if (isFinished(session) || session.endsAt > timerAt(session, now)) return session;
  return catchUp(enter(session, session.index + 1, session.endsAt), now);
}

function moveBy(offset, session, now) {
  const current = catchUp(session, now);
  const index = Math.min(Math.max(current.index + offset, 0), current.steps.length);
  return enter(current, index, now);
}

export const beginPlayback = ({ steps }, now) => ({
  steps,
  index: 0,
  endsAt: now + lengthOf(steps[0]),
  pausedAt: null,
  doneMs: steps.map(() => 0),
});

export const pausePlayback = (session, now) => ({
  ...catchUp(session, now),
  pausedAt: timerAt(session, now),
});

export const resumePlayback = (session, now) => ({
  ...session,
  endsAt: session.endsAt + now - timerAt(session, now),
  pausedAt: null,
});

export const skipStep = (session, now) => moveBy(1, session, now);
export const previousStep = (session, now) => moveBy(-1, session, now);

/** What the player shows at `now`. Both kinds of progress run from 0 to 1. */
export function playbackView(session, now) {
  const current = catchUp(session, now);
  const { steps, index } = current;
  const finished = isFinished(current);
  const left = timeLeft(current, now);
  const totalLeft = left + totalLength(steps.slice(index + 1));
  return {
    index,
    step: steps[index] ?? null,
    next: steps[index + 1] ?? null,
    secondsLeft: Math.ceil(left / SECOND),
    stepProgress: finished ? 1 : 1 - left / lengthOf(steps[index]),
    totalSecondsLeft: Math.ceil(totalLeft / SECOND),
    progress: 1 - totalLeft / totalLength(steps),
    paused: !finished && current.pausedAt !== null,
    finished,
  };
}

/** What she has really done by `now`: nothing for a skipped step, and no step more than once. */
export function playbackSummary(session, now, kg) {
  const { steps, doneMs } = skipStep(session, now);
  const done = steps.map(({ met }, at) => ({ met, seconds: doneMs[at] / SECOND }));
  return { minutes: minutesOf(done), estKcal: estimateKcal({ steps: done }, kg) };
}
