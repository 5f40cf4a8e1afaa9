import { anOnboarding } from '@demilune/core/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { featureCopy } from '../src/featureCopy';
import { useSession } from '../src/features/account';
import { useOnline } from '../src/services/network';
import { installPorts } from '../src/services/ports';
import { noBilling } from '../src/services/billing/noBilling';
import { setUpCopy } from '../src/shared/copy';
import { closeLog, openLog, saveSettings } from '../src/storage';

setUpCopy(featureCopy);
// A screen is compiled when it is first opened, which can outlast the usual second.
configure({ asyncUtilTimeout: 30_000 });

afterEach(async () => {
  await act(closeLog);
  await AsyncStorage.clear();
});

const rethrow = (error) => {
  throw error;
};

/** Opens a log for a member who has finished onboarding, on a phone that is offline. */
export async function openMembersLog({ profile, plan, ports } = {}) {
  installPorts({ crashReports: { report: rethrow }, billing: noBilling, ...ports });
  useOnline.setState(false, true);
  await openLog('member');
  const onboarding = anOnboarding({ profile, plan });
  await saveSettings({ profile: onboarding.profile, plan: onboarding.plan });
  useSession.setState({ status: 'open', uid: 'member' });
}

/** Draws the whole app for that member, as a phone would, and waits for Home. */
export async function renderApp(member) {
  await openMembersLog(member);
  render(<App />);
  await screen.findByRole('button', { name: 'Quick add' });
}
