/** Builds a table on first use, so that importing the judge adds little to the app's start-up. */
export function once(build) {
  let built;
  return () => (built ??= build());
}
