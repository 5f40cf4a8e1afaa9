import { t } from 'i18next';
import { useEffect } from 'react';
import { onForeground, onReconnect } from '../../../services/network';
import { reportIfFault, showProblem, showToast } from '../../../shared/overlays';
import { isPaywallOpen } from '../paywallVisit';
import { catchUpWithStore, finishUnconfirmed, isRefusal, unconfirmed } from '../purchases';
import { standing } from '../standing';

// The first call loads Firebase, which must not compete with the drawing of Home.
const AFTER_HOME_MS = 1500;

const welcome = () => isPaywallOpen() || showToast(t('membership:welcome.title'));

// She paid for this one, so she is told if it is refused.
const explain = (error) => (isRefusal(error) ? showProblem(error) : reportIfFault(error));

async function keepUp() {
  if (unconfirmed.get().length > 0) await finishUnconfirmed().then(welcome, explain);
  await catchUpWithStore().then((joined) => joined && welcome(), reportIfFault);
}

/** Keeps her membership in step with the server and the store. What fails is tried at the next turn. */
export function useMembershipUpkeep() {
  useEffect(() => {
    // With nothing known she has only just signed in, and Firebase is loaded already.
    const timer = setTimeout(keepUp, standing.get() ? AFTER_HOME_MS : 0);
    const stops = [() => clearTimeout(timer), onForeground(keepUp), onReconnect(keepUp)];
    return () => stops.forEach((stop) => stop());
  }, []);
}
