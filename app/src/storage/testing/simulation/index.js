import fc from 'fast-check';
import { scripts } from './scripts.js';
import { play } from './world.js';

/** Plays seeded runs, and counts what happened in them. A failure is cut down to a short script. */
export async function simulate({ runs, seed = 1410, shrinks = true }) {
  const counts = {};
  const tally = (event) => Object.assign(counts, { [event]: (counts[event] ?? 0) + 1 });
  await fc.assert(
    fc.asyncProperty(scripts, (script) => play(script, tally)),
    { numRuns: runs, seed, endOnFailure: !shrinks },
  );
  return counts;
}
