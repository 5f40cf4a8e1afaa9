import { t } from 'i18next';
import { onForeground } from '@/services/appState';
import { onReconnect } from '@/services/network';
import { reportUnexpected, showProblem, showToast } from '@/shared/overlays';
import { isPaywallOpen } from './openPaywall';
import {
  isRefusal,
  reconcileWithStore,
  retryUnconfirmedReceipts,
  unconfirmedReceipts,
} from './purchases';
import { membershipStatus } from './status';

// The first call loads Firebase, which must not compete with the drawing of Home.
const STARTUP_DELAY_MS = 1500;

const welcome = () => isPaywallOpen() || showToast(t('membership:welcome.title'));

// She paid for this one, so she is told if it is refused.
const explain = (error) => (isRefusal(error) ? showProblem(error) : reportUnexpected(error));

async function sync() {
  if (unconfirmedReceipts.get().length > 0) await retryUnconfirmedReceipts().then(welcome, explain);
  await reconcileWithStore().then((joined) => joined && welcome(), reportUnexpected);
}

/** Keeps her membership in step with the server and the store, until the result is called. */
export function startMembershipSync() {
  // With nothing known she has only just signed in, and Firebase is loaded already.
  const timer = setTimeout(sync, membershipStatus.get() ? STARTUP_DELAY_MS : 0);
  const stops = [() => clearTimeout(timer), onForeground(sync), onReconnect(sync)];
  return () => stops.forEach((stop) => stop());
}
