import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { loadFirebase } from '../firebase';
import { appleProvider } from './appleProvider';
import { signInProviders } from './signInProviders';

const mockHash = (algorithm, text) => createHash(algorithm).update(text).digest('hex');

jest.mock('../firebase', () => ({ loadFirebase: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => mockHash(algorithm, text),
  randomUUID: () => 'raw',
}));

const CANCELLED = Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' });

function signedInWith(providerId) {
  const currentUser = { providerData: [{ providerId }], getIdToken: async () => 'firebase' };
  loadFirebase.mockResolvedValue({ auth: { currentUser, config: { apiKey: 'key' } } });
}

beforeEach(() => {
  signInAsync.mockReset().mockResolvedValue({ identityToken: 'apple', authorizationCode: 'code' });
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
});

it('is offered on iOS exactly when Google is', () => {
  expect(signInProviders({ ios: 'client' }).map(({ name }) => name)).toEqual(['Apple', 'Google']);
  expect(signInProviders({ android: 'client' })).toEqual([]);
});

it('gives Apple the hash of the nonce that it gives Firebase', async () => {
  expect(await appleProvider.requestCredential()).toEqual({ idToken: 'apple', rawNonce: 'raw' });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(mockHash('sha256', 'raw'));
});

it('revokes with a fresh code, and only for an account that used Apple', async () => {
  signedInWith('google.com');
  expect(await appleProvider.revoke()).toBe(true);
  expect(signInAsync).not.toHaveBeenCalled();

  signedInWith('apple.com');
  expect(await appleProvider.revoke()).toBe(true);
  expect(JSON.parse(fetch.mock.lastCall[1].body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'firebase',
  });
});

it('does nothing when she closes Apple’s sheet', async () => {
  signedInWith('apple.com');
  signInAsync.mockRejectedValue(CANCELLED);
  expect(await appleProvider.requestCredential()).toBeNull();
  expect(await appleProvider.revoke()).toBe(false);
  expect(fetch).not.toHaveBeenCalled();
});
