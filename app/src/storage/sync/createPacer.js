import { PAGE_LIMITS } from '@demilune/core/sync';

// Three seconds at 250 kbit/s, and room for all that Home needs after ten years.
const FIRST_BYTES = 96_000;
const FEWEST_BYTES = 12_000;
// A call is given up after 20 s, so this leaves room for the connection to get four times worse.
const TARGET_MS = 5000;
const MOST_GROWTH_FACTOR = 4;

/** Sizes requests and pages to the connection, so that each arrives however slow that is. */
export function createPacer() {
  let bytes = FIRST_BYTES;
  return {
    bytes: () => bytes,

    /** An exchange that was as large as it was allowed to be took `elapsedMs`. */
    measured(elapsedMs) {
      const factor = Math.min(TARGET_MS / Math.max(elapsedMs, 1), MOST_GROWTH_FACTOR);
      bytes = Math.round(Math.min(Math.max(bytes * factor, FEWEST_BYTES), PAGE_LIMITS.bytes));
    },

    timedOut() {
      bytes = FEWEST_BYTES;
    },
  };
}
