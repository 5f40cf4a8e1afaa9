import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { featureCopy } from './featureCopy';
import { openStoredSession } from './openStoredSession';
import { startReminders } from './features/reminders';
import { startWidgets } from './features/widgets';
import { installPorts } from './services/ports';
import { followTimeZone } from './services/timeZone';
import { setUpCopy } from './shared/copy';

/** Starts the app on the given ports. `Overlay`, if any, is drawn over every screen. */
export function startApp(ports, { Overlay } = {}) {
  followTimeZone();
  installPorts(ports);
  setUpCopy(featureCopy);
  preventAutoHideAsync();
  openStoredSession();
  startReminders();
  startWidgets();
  registerRootComponent(() => <App>{Overlay && <Overlay />}</App>);
}
