/** Runs each of `steps` in an idle moment of its own. The result cancels those still to come. */
export function runWhenIdle(steps) {
  let handle;
  function schedule([step, ...rest]) {
    if (!step) return;
    handle = requestIdleCallback(() => {
      step();
      schedule(rest);
    });
  }
  schedule(steps);
  return () => cancelIdleCallback(handle);
}
