import { anOnboarding } from '@demilune/core/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { useSession } from '@/features/account';
import { noBilling } from '@/services/billing/noBilling';
import { useOnline } from '@/services/network';
import { installPorts } from '@/services/ports';
import { setUpCopy } from '@/shared/copy';
import { featureCopy } from '@/startup/featureCopy';
import { closeLog, openLog, saveSettings } from '@/storage';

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

/** Stores the log of a member who has finished onboarding, on a phone that is offline. */
export async function storeMembersLog({ profile, plan, ports } = {}) {
  installPorts({
    crashReports: { report: rethrow },
    billing: noBilling,
    signInProviders: [],
    ...ports,
  });
  useOnline.setState(false, true);
  await openLog('member');
  const onboarding = anOnboarding({ profile, plan });
  await saveSettings({ profile: onboarding.profile, plan: onboarding.plan });
}

/** The same, with her signed in. */
export async function openMembersLog(member) {
  await storeMembersLog(member);
  useSession.setState({ status: 'open', uid: 'member' });
}

/** Draws the whole app for that member, as a phone would, and waits for Home's last row. */
export async function renderApp(member) {
  await openMembersLog(member);
  render(<App />);
  await screen.findByRole('button', { name: /^Progress/ });
}
