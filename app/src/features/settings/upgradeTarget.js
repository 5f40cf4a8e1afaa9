import { dateTargetWasSet, targetUpgrade } from '@demilune/core/profile';
import { reportUnexpected } from '@/shared/overlays';
import { log, saveSettings, useSyncStatus, useToday } from '@/storage';

async function upgrade() {
  if (useToday.getState().profile.targetSetAtKg) return;
  const changes = await log.read('changes');
  const weights = await log.read('weights', { to: dateTargetWasSet(changes), latest: 1 });
  const profile = targetUpgrade({ changes, weights });
  if (profile) await saveSettings({ profile });
}

/** For start-up: saves `targetUpgrade` once her history is on this phone. Gives a stop function. */
export function upgradeTarget() {
  const stop = useSyncStatus.subscribe(check);
  function check() {
    if (!useToday.getState() || useSyncStatus.getState().restoring !== null) return;
    stop();
    upgrade().catch(reportUnexpected);
  }
  check();
  return stop;
}
