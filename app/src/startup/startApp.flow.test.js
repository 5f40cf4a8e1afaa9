import { Problem } from '@demilune/core/problems';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { signOut } from '@/features/account';
import { centre, resetCentre } from '@/features/reminders/testing/notificationCentre';
import { callFunction } from '@/services/functions';
import { useOnline } from '@/services/network';
import { ports } from '@/services/ports';
import { closeLog, deviceValue } from '@/storage';
import { storeMembersLog } from '@/testing/renderApp';
import { publishFasting } from './publishFasting';
import { startApp } from './startApp';

jest.mock('@/services/functions', () => ({ callFunction: jest.fn() }));
// Its timer never ends, and would keep Jest running.
jest.mock('@/services/timeZone');
jest.mock('@/services/auth/credentials', () => ({ forgetCredentials: jest.fn() }));
jest.mock('react-native-passkeys', () => ({ isSupported: () => false }));

const ACCOUNT_CALLS = ['membership', 'syncLogs'];

const accountCalls = () =>
  ACCOUNT_CALLS.filter((name) => callFunction.mock.calls.some(([called]) => called === name));

it('works for her with no screen, opens Home, and stops all of it when she signs out', async () => {
  callFunction.mockRejectedValue(new Problem('offline'));
  resetCentre({ permission: { granted: true } });
  await storeMembersLog();
  await closeLog();
  await deviceValue('session').set({ uid: 'member' });

  jest.spyOn(AppRegistry, 'registerComponent');
  startApp(ports);
  const [, runBackgroundTask] = defineTask.mock.lastCall;
  await runBackgroundTask();
  expect(deviceValue('widgetSnapshot').get()).toMatchObject({ plan: '16:8' });
  expect(centre.scheduled.size).toBeGreaterThan(0);
  await waitFor(() => expect(accountCalls()).toEqual(ACCOUNT_CALLS));

  const Root = AppRegistry.registerComponent.mock.lastCall[1]();
  render(<Root />);
  await screen.findByRole('button', { name: 'Quick add' });

  await act(signOut);
  callFunction.mockClear();
  await act(async () => useOnline.setState(true, true));
  await publishFasting();
  expect(accountCalls()).toEqual([]);
  expect(deviceValue('widgetSnapshot').get()).toBeNull();
  expect(centre.scheduled.size).toBe(0);
});
