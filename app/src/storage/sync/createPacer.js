import { PAGE_LIMITS } from '@demilune/core/sync';

// Three seconds at 250 kbit/s, and room for all that Home needs after ten years.
const FIRST_BYTES = 96_000;
const MIN_BYTES = 12_000;
// A call is given up after 20 s, so this leaves room for the connection to get four times worse.
const TARGET_MS = 5000;
const MAX_GROWTH = 4;

/** Sizes requests and pages to the connection, so that each arrives however slow that is. */
export function createPacer() {
  let bytes = FIRST_BYTES;
  return {
    bytes: () => bytes,

    /** A large exchange, of `bytesMoved`, took `elapsedMs`. A small one would measure only latency. */
    measured(bytesMoved, elapsedMs) {
      const fitting = Math.max((bytesMoved * TARGET_MS) / Math.max(elapsedMs, 1), MIN_BYTES);
      bytes = Math.round(Math.min(fitting, bytes * MAX_GROWTH, PAGE_LIMITS.bytes));
    },

    timedOut() {
      bytes = MIN_BYTES;
    },
  };
}
