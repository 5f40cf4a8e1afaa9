import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { navigationRef } from '@/shared/navigationRef';
import { publishFasting, publishFastingOnChange } from '@/startup/publishFasting';
import { openMembersLog, renderApp } from '@/testing/renderApp';
import { centre, resetCentre, tapNotification } from './testing/notificationCentre';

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
