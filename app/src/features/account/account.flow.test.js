import { Problem } from '@demilune/core/problems';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { get as getPasskey } from 'react-native-passkeys';
import { App } from '@/App';
import { forgetCredentials } from '@/services/auth/credentials';
import { callFunction } from '@/services/functions';
import { startApp } from '@/startup/startApp';
import { closeLog, deviceValue, log, syncNow } from '@/storage';
import { storeMembersLog } from '@/testing/renderApp';
import { deleteAccount, restoreSession, useSession } from './session';

jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: async () => {},
}));
jest.mock('@/services/functions', () => ({ callFunction: jest.fn() }));
// Its timer never ends, and would keep Jest running.
jest.mock('@/services/timeZone');
jest.mock('@/services/auth/credentials', () => ({
  acceptCustomToken: async (uid) => ({ uid, contact: 'ana@example.com' }),
  forgetCredentials: jest.fn(),
}));

const HER_SESSION = { uid: 'member', contact: 'ana@example.com' };

const refuse = (kind, details) => () => Promise.reject(new Problem(kind, details));
const button = (name) => screen.findByRole('button', { name });
const press = async (name) => userEvent.press(await button(name));
const hasLog = async () => (await AsyncStorage.getAllKeys()).some((key) => key.includes('member'));

beforeAll(() => startApp({}));

/** Restarts the app on a phone that holds her log and this `session`. Unlisted functions are offline. */
async function start(session, functions, mishap) {
  const server = { signInMethods: async () => ({ email: true, passkey: true }), ...functions };
  callFunction.mockImplementation((name, data) => (server[name] ?? refuse('offline'))(data));
  forgetCredentials.mockClear();
  await storeMembersLog();
  await mishap?.();
  await closeLog();
  useSession.setState(useSession.getInitialState());
  await deviceValue('session').set(session);
  await restoreSession();
  await renderAsync(<App />);
  return server;
}

it('signs her in by code, offering only the ways that are configured', async () => {
  await start(null, {
    requestCode: async () => ({ resendInSeconds: 30 }),
    verifyCode: async ({ to, code }) =>
      `${to} ${code}` === 'ana@example.com 042917'
        ? { token: 'member' }
        : refuse('wrongCode', { triesLeft: 4 })(),
  });
  await button('Use passkey');
  expect(screen.queryByText('Use phone')).toBeNull();
  await press(/Continue with/);
  await userEvent.paste(screen.getByLabelText('Email address'), ' Ana@Example.com ');
  await press('Send code');

  await userEvent.type(await screen.findByLabelText('Code'), '111111');
  await screen.findByText(/Tries left: 4/);
  fireEvent.changeText(screen.getByLabelText('Code'), '042 917');
  expect(await button('Quick add')).toBeOnTheScreen();
});

it('tells her how long a limit on codes lasts', async () => {
  await start(null, { requestCode: refuse('tooManyRequests', { retryAfterSeconds: 3290 }) });
  await press('Continue with email');
  await userEvent.paste(screen.getByLabelText('Email address'), 'ana@example.com');
  await press('Send code');
  expect(await screen.findByText(/again in 55 min/)).toBeOnTheScreen();
});

it('says nothing when she closes the passkey prompt, and explains when it fails', async () => {
  await start(null, { passkeySignIn: async () => ({ options: {} }) });
  // As the library's Kotlin and Swift reject.
  const fails = (code, message) =>
    getPasskey.mockRejectedValueOnce(Object.assign(new Error(message), { code }));
  fails('ERR_USER_CANCELLED', 'User cancelled the passkey interaction');
  await press('Use passkey');
  expect(screen.queryByText(/with a code/)).toBeNull();
  for (const [code, message, explained] of [
    ['Passkey Get', 'NoCredentials', /no Demilune passkey.*with a code/],
    ['ERR_BIOMETRIC', 'Biometrics must be enabled', /face or fingerprint.*with a code/],
    ['Passkey Get', 'NotConfigured', /aren’t available.*with a code/],
    ['Passkey Get', 'Interrupted', /didn’t go through.*with a code/],
  ]) {
    fails(code, message);
    await press('Use passkey');
    expect(await screen.findByText(explained)).toBeOnTheScreen();
  }
});

it('wipes after a refused token only when the server says that the account is deleted', async () => {
  const server = await start(HER_SESSION, { syncLogs: refuse('signedOut') });
  await act(syncNow);
  expect(screen.queryByText('Sign in again')).toBeNull();

  server.accountStatus = async () => ({ deleted: false });
  await act(syncNow);
  await button('Sign in again');
  expect(await hasLog()).toBe(true);

  server.accountStatus = async () => ({ deleted: true });
  await act(syncNow);
  await screen.findByText(/has been deleted/);
  expect(await hasLog()).toBe(false);
});

it('keeps her log when a deletion fails, and wipes it when only the reply was lost', async () => {
  const server = await start(HER_SESSION, {
    deleteAccount: refuse('tooSlow'),
    accountStatus: async () => ({ deleted: false }),
  });
  await button('Quick add');
  await expect(deleteAccount()).rejects.toMatchObject({ kind: 'tooSlow' });
  expect(await hasLog()).toBe(true);

  server.accountStatus = async () => ({ deleted: true });
  await act(deleteAccount);
  expect(await hasLog()).toBe(false);
});

it('wipes a phone that is too full to note that it has begun', async () => {
  await start(HER_SESSION, { deleteAccount: async () => ({ deleted: true }) });
  await button('Quick add');
  jest.spyOn(deviceValue('session'), 'set').mockImplementationOnce(refuse('storageFull'));
  await act(deleteAccount);
  expect([await hasLog(), deviceValue('session').get()]).toEqual([false, null]);
});

it('counts what is unsent before she signs out while her profile is being fetched again', async () => {
  await start(HER_SESSION, {}, async () => {
    await log.add('water', { at: new Date().toISOString(), ml: 250 });
    for (const key of await AsyncStorage.getAllKeys())
      if (key.includes('log/changes')) await AsyncStorage.setItem(key, 'damaged');
  });
  await button('Try again');
  await press('Sign out');
  expect(await button('Sign out anyway')).toBeOnTheScreen();
  expect(await hasLog()).toBe(true);
});

it('finishes a wipe that a kill cut short', async () => {
  await start({ ...HER_SESSION, step: 'leaving' });
  await button('Continue with email');
  expect([await hasLog(), deviceValue('session').get()]).toEqual([false, null]);
});

it('reopens her log without any token after a kill while signing in again', async () => {
  await start({ ...HER_SESSION, step: 'signingIn' });
  await button('Quick add');
  expect(forgetCredentials).toHaveBeenCalled();
});
