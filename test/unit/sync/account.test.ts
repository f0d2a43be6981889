import { deleteAccount, LAST_UPLOAD_TIMEOUT_MS, signIn, signOut } from '../../../src/store/accountThunks';
import { createTestProvider, flushPromises } from '../../support/sync/testDevice';
import { createTestFamily } from '../../support/sync/testFamily';

const rejectRequest = () => Promise.reject(new Error('Request failed'));

afterEach(() => jest.useRealTimers());

test.each([
  ['the sheet is cancelled', { requestCredential: async () => null }, {}],
  ['the sheet fails', { requestCredential: rejectRequest }, {}],
  ['Firebase rejects the credential', {}, { signIn: rejectRequest }],
])('a sign-in changes nothing when %s', async (_name, providerOverrides, cloudOverrides) => {
  const family = createTestFamily();
  const device = await family.createGuestDevice();
  const expected = new Map(device.storedEntries);
  Object.assign(device.cloud, cloudOverrides);
  expect(await device.dispatch(signIn({ ...createTestProvider(family.email), ...providerOverrides }))).toBe(
    false,
  );
  expect(device.storedEntries).toEqual(expected);
});

test('a lost Firebase session asks for a new sign-in and removes nothing', async () => {
  const { phone } = await createTestFamily().createDevicePair();
  await phone.cloud.signOut();
  await phone.runSync();
  expect([phone.syncStatus, phone.nicknames]).toEqual(['sign-in-required', ['Mo']]);
});

test('signing out does not wait for an upload that hangs', async () => {
  const { phone } = await createTestFamily().createDevicePair();
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  phone.handleRequest = () => new Promise(() => {});
  void phone.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(LAST_UPLOAD_TIMEOUT_MS);
  expect(phone.syncStatus).toBe('guest');
});

describe('deleting the account', () => {
  test.each([
    ['offline', (device) => (device.isOnline = false)],
    ['the function fails', (device) => (device.cloud.deleteAccount = rejectRequest)],
  ])('changes nothing on the device when %s', async (_name, injectFault) => {
    const { phone } = await createTestFamily().createDevicePair();
    const expected = new Map(phone.storedEntries);
    injectFault(phone);
    expect(await phone.dispatch(deleteAccount())).toBe('failed');
    expect(phone.storedEntries).toEqual(expected);
  });

  test('pauses sync while it runs', async () => {
    const { phone } = await createTestFamily().createDevicePair();
    phone.cloud.deleteAccount = () => new Promise(() => {});
    void phone.dispatch(deleteAccount());
    await flushPromises();
    expect(await phone.runSync()).toBeNull();
  });

  test('resumes sync after a failure', async () => {
    const { phone } = await createTestFamily().createDevicePair();
    phone.cloud.deleteAccount = rejectRequest;
    await phone.dispatch(deleteAccount());
    expect(await phone.runSync()).toBe('synced');
  });
});

describe('deleting an Apple account', () => {
  async function signInWithApple() {
    const family = createTestFamily();
    const device = await family.createGuestDevice();
    const provider = createTestProvider(family.email, 'apple.com');
    device.signInProviders.push(provider);
    await device.dispatch(signIn(provider));
    return { device, provider };
  }

  test('revokes the token while the user still exists', async () => {
    const { device } = await signInWithApple();
    const calls = [];
    device.cloud.revokeAppleToken = async (code) => void calls.push(`revoke ${code}`);
    device.cloud.deleteAccount = async () => void calls.push('delete');
    await device.dispatch(deleteAccount());
    expect(calls).toEqual(['revoke sample-code', 'delete']);
  });

  test('continues when the revocation fails', async () => {
    const { device } = await signInWithApple();
    device.cloud.revokeAppleToken = rejectRequest;
    expect(await device.dispatch(deleteAccount())).toBe('deleted');
  });

  test("stops when the parent cancels Apple's sheet", async () => {
    const { device, provider } = await signInWithApple();
    provider.requestCredential = async () => null;
    expect([await device.dispatch(deleteAccount()), device.nicknames]).toEqual(['cancelled', ['Mo']]);
  });
});
