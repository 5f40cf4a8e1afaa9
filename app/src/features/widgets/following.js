import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { ports } from '../../services/ports';
import { rereadTimeZone } from '../../services/timeZone';
import { todayInput, useToday } from '../../storage';
import { useSession } from '../account';

// Long enough for the screen to answer a tap first, and for a burst of changes to count as one.
const SETTLE_MS = 250;
const BEARS_ON_FASTING = ['date', 'fasting', 'plan', 'settingsPlan', 'cycle', 'profile'];

const inTurn = pLimit(1);
const followers = [];
let timer;

const sessionIsKnown = () =>
  new Promise((resolve) => {
    const stop = useSession.subscribe(check);
    function check() {
      if (useSession.getState().status === 'starting') return;
      stop();
      resolve();
    }
    check();
  });

async function tell(follower) {
  const { status, expired } = useSession.getState();
  // A log that failed to open, or waits for her to sign in again, is still hers: nothing changes.
  if (status === 'open') await follower(useToday.getState() && todayInput());
  else if (status === 'signedOut' && !expired) await follower(null);
}

/** Brings every follower up to date. One that fails is reported, and holds up no other. */
export const refreshFollowers = () =>
  inTurn(async () => {
    await sessionIsKnown();
    clearTimeout(timer);
    // A background task or a widget's redraw may be the first thing to run after a flight.
    rereadTimeZone();
    for (const follower of followers)
      await tell(follower).catch((error) => ports.crashReports.report(error));
  });

function refreshSoon() {
  clearTimeout(timer);
  timer = setTimeout(refreshFollowers, SETTLE_MS);
}

function watchForChanges() {
  useSession.subscribe(({ status }, before) => status !== before.status && refreshSoon());
  useToday.subscribe((today, before) => {
    if (BEARS_ON_FASTING.some((part) => today?.[part] !== before?.[part])) refreshSoon();
  });
  // On her return the zone or a permission may have changed. As she leaves, timers stop.
  AppState.addEventListener('change', (state) =>
    state === 'active' ? refreshSoon() : refreshFollowers(),
  );
}

/**
 * For what shows her fast outside the app. `follower` is given the input of `describeDay`, or null
 * when there is no member, at start and whenever her fasting may have changed.
 */
export function followFasting(follower) {
  if (followers.length === 0) watchForChanges();
  followers.push(follower);
}
