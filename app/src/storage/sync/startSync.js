import { isProblem } from '@demilune/core/problems';
import { onForeground } from '../../services/appState';
import { onReconnect } from '../../services/network';
import { ports } from '../../services/ports';
import { currentAccount } from '../openLog';
import { createRetrier } from './createRetrier';

// Long enough for a few taps on the water cups to travel together.
const SAVE_DEBOUNCE_MS = 800;
// The first call loads Firebase, which must not compete with the drawing of Home.
const STARTUP_DELAY_MS = 1500;

let retriers = null;

/** Keeps the open account in step with the server, until it is closed or the result is called. */
export function startSync({ onAccountDeleted }) {
  const { log, sync, photos, stops: stopFunctions } = currentAccount();

  function onFailure(error) {
    if (!isProblem(error)) ports.crashReports.report(error);
    if (isProblem(error, 'accountDeleted')) onAccountDeleted();
    return !isProblem(error, 'accountDeleted', 'appOutdated');
  }

  // Photos have retries of their own, so that a slow or failing upload never holds up her records.
  const forPhotos = createRetrier({ work: photos.catchUp, onFailure, random: Math.random });
  const forRecords = createRetrier({
    async work() {
      await sync.run();
      forPhotos.runNow();
    },
    onFailure,
    random: Math.random,
  });

  function syncIn(delayMs) {
    // If the count cannot be read, the run that follows meets the same failure and reports it.
    sync.countUnsent().catch(() => {});
    forRecords.runIn(delayMs);
  }

  const stops = [
    forRecords.stop,
    forPhotos.stop,
    log.subscribe(({ fromServer }) => fromServer || syncIn(SAVE_DEBOUNCE_MS)),
    log.damage.subscribe(() => syncIn(SAVE_DEBOUNCE_MS)),
    onReconnect(forRecords.runNow),
    onForeground(forRecords.runNow),
  ];
  const stop = () => stops.splice(0).forEach((stopOne) => stopOne());
  stopFunctions.push(stop);
  retriers = { forRecords, forPhotos };

  if (sync.status.getState().firstPageLoaded) syncIn(STARTUP_DELAY_MS);
  else forRecords.runNow();
  return stop;
}

/** Syncs at once. It resolves when the try is over; `useSyncStatus` says how it went. */
export const syncNow = async () => retriers?.forRecords.runNow();

/** Resolves once the server has her settings, or a try has failed, even in the midst of a restore. */
export async function sendSettings() {
  const { log, sync } = currentAccount();
  const areSent = () => Object.keys(log.catalogueOf('changes').unsent).length === 0;
  if (areSent()) return;
  let unsubscribe;
  const sent = new Promise((resolve) => {
    unsubscribe = sync.status.subscribe(() => areSent() && resolve());
  });
  await Promise.race([sent, syncNow()]).finally(unsubscribe);
}

/** Does `work` while no record is sent or fetched. */
export const withSyncPaused = async (work) => currentAccount().sync.betweenExchanges(work);

export const syncPhotosNow = () => retriers?.forPhotos.runNow();
