// The real Firebase SDK, over a `fetch` that answers as its servers do.
import { acceptCustomToken } from './auth/credentials';
import { callFunction } from './functions';
import { installPorts } from './ports';

jest.mock('./network', () => ({ isOnline: () => true }));

const ID_TOKEN = `e30.${Buffer.from('{"sub":"ana"}').toString('base64url')}.`;

const reply = (body, status = 200) => ({ ok: status === 200, status, json: async () => body });
const refusal = (message, status) => () => reply({ error: { message } }, status);

let refresh;
let called;

global.fetch = async (url, { headers }) => {
  if (url.includes('signInWithCustomToken'))
    return reply({ idToken: ID_TOKEN, refreshToken: 'kept', expiresIn: '1' });
  if (url.includes('accounts:lookup')) return reply({ users: [{ localId: 'ana' }] });
  if (url.includes('/v1/token')) return refresh();
  called.push(url);
  return reply({ result: { withToken: 'Authorization' in headers } });
};

const renewal = () => reply({ access_token: ID_TOKEN, refresh_token: 'kept', expires_in: '3600' });

installPorts({
  firebase: { options: { apiKey: 'key', projectId: 'test' }, functionsUrl: 'https://server.test' },
});

// Each test starts with a token that is due to be refreshed.
beforeEach(async () => {
  jest.useFakeTimers();
  called = [];
  refresh = () => reply({ access_token: ID_TOKEN, refresh_token: 'kept', expires_in: '1' });
  await acceptCustomToken('custom');
});
afterEach(() => jest.clearAllTimers());

it('calls with a fresh token', async () => {
  refresh = renewal;
  expect(await callFunction('membership')).toEqual({ withToken: true });
  expect(called).toEqual(['https://server.test/membership']);
});

it.each(['TOKEN_EXPIRED', 'USER_NOT_FOUND', 'USER_DISABLED', 'INVALID_REFRESH_TOKEN'])(
  'can still ask whether her account was deleted after %s',
  async (message) => {
    refresh = refusal(message, 400);
    expect(await callFunction('accountStatus')).toEqual({ withToken: false });
  },
);

it.each([
  ['serverTrouble', refusal('UNAVAILABLE', 503)],
  ['offline', () => Promise.reject(new TypeError('Network request failed'))],
])('does not take %s for an ended session', async (kind, failing) => {
  refresh = failing;
  await expect(callFunction('syncLogs')).rejects.toMatchObject({ kind });
  expect(called).toEqual([]);
});

it('counts the wait for a token in its 20 seconds, and sends nothing after giving up', async () => {
  refresh = () => new Promise((resolve) => setTimeout(() => resolve(renewal()), 25_000));
  const outcome = callFunction('deleteAccount').catch(({ kind }) => kind);
  await jest.advanceTimersByTimeAsync(26_000);
  expect(await outcome).toBe('tooSlow');
  expect(called).toEqual([]);
});
