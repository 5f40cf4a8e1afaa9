const MAX_WAIT_MS = 50;

/** Runs each of `steps` in an idle moment of its own. The result cancels those still to come. */
export function runWhenIdle(steps) {
  let handle;
  function schedule([step, ...rest]) {
    if (!step) return;
    const run = () => {
      step();
      schedule(rest);
    };
    handle = requestIdleCallback(run, { timeout: MAX_WAIT_MS });
  }
  schedule(steps);
  return () => cancelIdleCallback(handle);
}
