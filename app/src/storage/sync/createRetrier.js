const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;

/**
 * Runs `work` on request, one run at a time, and again after a failure with a growing wait.
 * `onFailure(error)` says whether another try is worth making.
 */
export function createRetrier({ work, onFailure, random }) {
  let timer;
  let failures = 0;
  let running = Promise.resolve();
  let waiting = null;
  let isStopped = false;

  function runIn(delayMs) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runNow, delayMs);
  }

  async function attempt() {
    waiting = null;
    clearTimeout(timer);
    if (isStopped) return;
    try {
      await work();
      failures = 0;
    } catch (error) {
      if (isStopped || !onFailure(error)) return;
      // The jitter keeps every phone from coming back at once after an outage.
      runIn(Math.min(INITIAL_BACKOFF_MS * 2 ** failures, MAX_BACKOFF_MS) * (0.5 + random() / 2));
      failures += 1;
    }
  }

  /** Resolves after a run that began after this call. Callers in the meantime share that run. */
  function runNow() {
    waiting ??= running.then(attempt);
    running = waiting;
    return waiting;
  }

  return {
    runNow,
    runIn,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
