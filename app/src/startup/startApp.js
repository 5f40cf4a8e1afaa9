import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/App';
import {
  restoreSession,
  useSession,
  watchSessionExpiry,
  wipeDeletedAccount,
} from '@/features/account';
import { startFetchingAiAnswers } from '@/features/ai';
import { undoInterruptedImport } from '@/features/importExport';
import { startMembershipSync } from '@/features/membership';
import { upgradeTarget } from '@/features/settings';
import { handleWidgetRequests } from '@/features/widgets';
import { repeatInBackground } from '@/services/backgroundTask';
import { installPorts } from '@/services/ports';
import { pollTimeZone } from '@/services/timeZone';
import { setUpCopy } from '@/shared/copy';
import { startSync } from '@/storage';
import { featureCopy } from './featureCopy';
import { publishFasting, publishFastingOnChange, publishOnLogging } from './publishFasting';

/** Starts the app on the given ports. `Overlay`, if any, is drawn over every screen. */
export function startApp(ports, { Overlay } = {}) {
  installPorts(ports);
  setUpCopy(featureCopy);
  preventAutoHideAsync();
  pollTimeZone();

  // The system also starts the app with no screen, so none of this may wait for a component.
  publishFastingOnChange();
  repeatInBackground(publishFasting);
  handleWidgetRequests(publishFasting);

  whileSignedIn(startAccountWork);
  restoreSession();
  registerRootComponent(() => <App>{Overlay && <Overlay />}</App>);
}

/** All that runs in the background for one account. Each returns the function that stops it. */
const startAccountWork = (uid) => [
  watchSessionExpiry(uid),
  startSync({ onAccountDeleted: () => wipeDeletedAccount(uid) }),
  startMembershipSync(),
  undoInterruptedImport(),
  upgradeTarget(),
  startFetchingAiAnswers(),
  publishOnLogging(),
];

function whileSignedIn(start) {
  let stops = [];
  useSession.subscribe(({ status, uid }, previous) => {
    if (status === previous.status) return;
    for (const stop of stops) stop();
    stops = status === 'open' ? start(uid) : [];
  });
}
