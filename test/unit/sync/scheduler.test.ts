import { createAppStore } from '../../../src/store/createStore';
import { explorerRemoved } from '../../../src/store/familySlice';
import { addExplorer } from '../../../src/store/familyThunks';
import { buyItem } from '../../../src/store/petHomeThunks';
import { countPlayTime } from '../../../src/store/playThunks';
import { CHANGE_DELAY_MS, MAX_RETRY_DELAY_MS } from '../../../src/store/sync/syncScheduler';
import { syncRequested } from '../../../src/store/sync/syncSlice';
import { RefusedError } from '../../../src/services/cloud/types';
import type { TestDevice } from '../../support/sync/testDevice';
import { createTestFamily, type TestFamily } from '../../support/sync/testFamily';

const HOUR_MS = 3_600_000;

let family: TestFamily;
let device: TestDevice;
let syncStartTimes: number[];

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  family = createTestFamily();
  device = await family.createDevice(createAppStore).launchApp();
  await device.dispatch(addExplorer('Mo', 'fox'));
  await device.playRound(Array(10).fill(true));
  const { getUserId } = device.cloud;
  syncStartTimes = [];
  device.cloud.getUserId = () => {
    syncStartTimes.push(Date.now());
    return getUserId();
  };
});

afterEach(() => jest.clearAllTimers());

test('a guest never syncs', async () => {
  await device.dispatch(syncRequested());
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(syncStartTimes).toEqual([]);
});

describe('signed in', () => {
  beforeEach(async () => {
    await device.signIn(family.email);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    syncStartTimes = [];
  });

  const listDelaysMs = () => syncStartTimes.slice(1).map((time, index) => time - syncStartTimes[index]);

  test.each([
    ['a round', () => device.playRound([false])],
    ['a purchase', () => device.dispatch(buyItem('ball'))],
    ['a new explorer', () => device.dispatch(addExplorer('Bo', 'bear'))],
    ['a deleted explorer', () => device.dispatch(explorerRemoved(device.explorer.profile.id))],
  ])('%s is uploaded without a request', async (_name, makeChange) => {
    await makeChange();
    expect(device.syncStatus).toBe('waiting');
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
    expect(device.syncStatus).toBe('synced');
  });

  test('a round starts exactly one sync', async () => {
    await device.playRound([true]);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(syncStartTimes).toHaveLength(1);
  });

  test.each([
    ['an answer inside a round', () => device.beginRound([true])],
    ['video time', () => device.dispatch(countPlayTime(5))],
  ])('%s starts no sync', async (_name, makeChange) => {
    await makeChange();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(syncStartTimes).toEqual([]);
  });

  test('a round that ends during a sync is uploaded by another one', async () => {
    device.runBeforeRequest('writeDocuments', /skillProgress/, () => device.playRound([true]));
    await device.playRound([true]);
    for (let index = 0; index < 5; index++) await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
    expect((await family.addEmptyDevice()).explorer.recentSessions).toHaveLength(3);
  });

  test.each([new Error('Request dropped'), new RefusedError('Denied')])(
    'retries back off after "%s"',
    async (error) => {
      device.handleRequest = ({ method, send }) =>
        method === 'writeDocuments' ? Promise.reject(error) : send();
      await device.playRound([true]);
      await jest.advanceTimersByTimeAsync(HOUR_MS);
      expect(listDelaysMs().slice(0, 4)).toEqual([5000, 10_000, 20_000, 40_000]);
      expect(listDelaysMs().at(-1)).toBe(MAX_RETRY_DELAY_MS);
    },
  );

  test('one refused record does not keep syncs running back to back', async () => {
    device.handleRequest = ({ method, paths, send }) =>
      method === 'writeDocuments' && paths.join().includes('skillProgress')
        ? Promise.reject(new RefusedError('Denied'))
        : send();
    await device.playRound([true]);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(listDelaysMs().at(-1)).toBe(MAX_RETRY_DELAY_MS);
  });

  test('a request does not wait for the back-off', async () => {
    device.isOnline = false;
    await device.playRound([true]);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    device.isOnline = true;
    await device.dispatch(syncRequested());
    await jest.advanceTimersByTimeAsync(0);
    expect(device.syncStatus).toBe('synced');
  });
});
