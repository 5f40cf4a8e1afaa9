const COUNTDOWN_SECONDS = 3;
const WARNING_SECONDS = 10;
// In a shorter step, the warning would cut off the cue.
const MIN_SECONDS_TO_WARN = 25;

/**
 * What the voice has to say for a `playbackView`, as a `kind` with the words that fill it in, or
 * null. It stays the same for as long as it is true, and is spoken when it changes.
 */
export function announcementOf({ step, next, secondsLeft, paused, finished }) {
  if (finished) return { kind: 'finished' };
  if (paused) return null;
  if (secondsLeft <= COUNTDOWN_SECONDS) return { kind: 'countdown', seconds: secondsLeft };
  if (step.rest) return { kind: 'rest', next: next.name };
  if (secondsLeft > WARNING_SECONDS || step.seconds < MIN_SECONDS_TO_WARN)
    return { kind: 'move', name: step.name, cue: step.cue };
  // If she resumes with six seconds left, it is too late to say ten.
  if (secondsLeft < WARNING_SECONDS - 1) return null;
  return next && !next.rest
    ? { kind: 'warningWithNext', seconds: WARNING_SECONDS, next: next.name }
    : { kind: 'warning', seconds: WARNING_SECONDS };
}
