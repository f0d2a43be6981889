import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { FIREBASE_OPTIONS, GOOGLE_CLIENT_IDS } from '../../src/services/environment';
import { appleProvider } from '../../src/services/signIn/apple';
import { googleProvider } from '../../src/services/signIn/google';
import { listSignInProviders } from '../../src/services/signIn/providers';

jest.mock('../../src/services/environment', () => ({
  FIREBASE_OPTIONS: {},
  GOOGLE_CLIENT_IDS: {},
  APPLE_CLIENT_ID: 'app.numberpaw',
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => crypto.randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));

const listProviderIds = () => listSignInProviders().map(({ id }) => id);

beforeEach(() => {
  Object.assign(FIREBASE_OPTIONS, { apiKey: 'key', projectId: 'demo-numberpaw', appId: 'app' });
  Object.assign(GOOGLE_CLIENT_IDS, { webClientId: 'web-client', iosClientId: 'ios-client' });
});

describe('the providers on offer', () => {
  test('include Apple only on iOS', () => {
    expect(listProviderIds()).toEqual(Platform.OS === 'ios' ? ['apple.com', 'google.com'] : ['google.com']);
  });

  test('are none without a Firebase project', () => {
    FIREBASE_OPTIONS.projectId = '';
    expect(listProviderIds()).toEqual([]);
  });

  test('exclude Google without its web client id', () => {
    GOOGLE_CLIENT_IDS.webClientId = undefined;
    expect(listProviderIds()).not.toContain('google.com');
  });

  test("need Google's iOS client id only on iOS", () => {
    GOOGLE_CLIENT_IDS.iosClientId = undefined;
    expect(listProviderIds().includes('google.com')).toBe(Platform.OS === 'android');
  });
});

describe('Apple', () => {
  test('gets the SHA-256 of the nonce that Firebase gets', async () => {
    jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
    const { rawNonce } = await appleProvider.requestCredential();
    const nonce = createHash('sha256').update(rawNonce).digest('hex');
    expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce }));
  });

  test('resolves with null when cancelled', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await appleProvider.requestCredential()).toBeNull();
  });

  test('rejects when the request fails', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    await expect(appleProvider.requestCredential()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });
});

describe('Google', () => {
  test('resolves with its ID token', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
    expect(await googleProvider.requestCredential()).toEqual({ providerId: 'google.com', idToken: 'token' });
  });

  test('resolves with null when cancelled', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });
    expect(await googleProvider.requestCredential()).toBeNull();
  });
});
