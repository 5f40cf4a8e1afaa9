import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, NativeModules } from 'react-native';
import { App } from '@/App';
import { notifications } from '@/services/notifications';
import { navigationRef } from '@/shared/navigationRef';
import { publishFasting, publishFastingOnChange } from '@/startup/publishFasting';
import { deviceValue } from '@/storage';
import { openMembersLog, renderApp } from '@/testing/renderApp';
import { centre, resetCentre, tapNotification } from './testing/notificationCentre';

jest.mock('expo-application', () => ({ applicationId: 'app.demilune' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'exact alarms' },
  startActivityAsync: jest.fn(),
}));
NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const open = (route) => act(async () => navigationRef.navigate(route));
const expectRoute = (name) =>
  waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));

beforeAll(publishFastingOnChange);
beforeEach(() => {
  resetCentre();
});
afterAll(publishFasting);

it('asks for permission at her first fast, not at launch', async () => {
  await renderApp();
  await publishFasting();
  expect(centre.timesAsked).toBe(0);
  await press('button', 'Start fast');
  await waitFor(() => expect(JSON.stringify([...centre.scheduled])).toContain('16-hour goal'));
  expect(centre.timesAsked).toBe(1);
});

it('opens Fasting for the tap that launched the app, and for one from any screen', async () => {
  tapNotification();
  await openMembersLog();
  render(<App />);
  await screen.findByRole('button', { name: 'Change plan' });
  await expectRoute('Fasting');
  expect(centre.lastTap).toBeNull();

  await open('WidgetGuide');
  expect(await screen.findByText('How to add it')).toBeOnTheScreen();
  await act(async () => tapNotification());
  await expectRoute('Fasting');
  expect(navigationRef.getRootState().routes).toHaveLength(1);
});

it('lets her allow them from Settings, and switch each off', async () => {
  await renderApp();
  await open('Reminders');
  await press('button', 'Allow notifications');
  await waitFor(() => expect(centre.scheduled.size).toBe(60));
  await waitFor(() => expect(screen.queryByText(/needs your permission/)).toBeNull());

  for (const name of [/^Window opens/, /^Closing soon/, /^Window closes/])
    await press('switch', name);
  await publishFasting();
  expect(centre.scheduled.size).toBe(0);
});

it('points to the phone’s settings once only they can allow reminders', async () => {
  resetCentre({ permission: { granted: false, canAskAgain: false } });
  await renderApp();
  await open('Reminders');
  await press('button', 'Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('opens the screen that a logging reminder is about', async () => {
  await renderApp();
  for (const [kind, route] of Object.entries({ drink: 'Water', weighIn: 'Body' })) {
    await act(async () => tapNotification(kind));
    await expectRoute(route);
  }
});

it('offers exact alarms after the permission, and sets every alarm again on her return', async () => {
  const needsExactAlarms = jest.spyOn(notifications, 'needsExactAlarms').mockReturnValue(true);
  await deviceValue('askedForNotifications').set(false);
  await renderApp();
  await open('Reminders');
  await press('switch', /^Drink water/);
  await press('button', 'Open the setting');
  await waitFor(() => expect(centre.timesScheduled).toBeGreaterThanOrEqual(120));
  expect(startActivityAsync).toHaveBeenCalledWith('exact alarms', {
    data: 'package:app.demilune',
  });
  expect(await screen.findByRole('button', { name: /^Get reminders on time/ })).toBeOnTheScreen();
  needsExactAlarms.mockRestore();
});
