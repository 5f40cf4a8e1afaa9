import { greatest } from 'd3-array';
import { currentSettings } from './settings.js';
import { weighInsOf, weightOn } from './weighIns.js';

export function dateTargetWasSet(changes) {
  const targets = changes.filter(({ profile }) => profile?.targetWeightKg);
  return greatest(targets, ({ order }) => order)?.date;
}

/**
 * Format 1 did not store what she weighed when she set her target. This gives the profile change
 * that adds it, or null where it would change nothing. Saved today, it leaves past budgets alone.
 */
export function targetUpgrade({ changes, weights }) {
  const { profile } = currentSettings(changes);
  const { targetWeightKg, targetSetAtKg, startWeightKg } = profile;
  if (targetWeightKg === null || targetSetAtKg) return null;

  const kg = weightOn(
    { weighIns: weighInsOf({ changes, weights }), profile },
    dateTargetWasSet(changes),
  );
  return targetWeightKg >= Math.min(kg, startWeightKg) ? { targetSetAtKg: kg } : null;
}
