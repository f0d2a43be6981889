import { storeChildren } from '../../dev/scenarios/loadScenario';
import { repeatAnswer } from '../../dev/scenarios/simulatedChild';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createRange, sumValues } from '../../src/engine/arrays';
import { readHistory } from '../../src/services/storage/history';
import { settingsChanged } from '../../src/store/familySlice';
import { addExplorer } from '../../src/store/familyThunks';
import { SAVE_RETRY_DELAY_MS } from '../../src/store/persistence';
import { buyItem } from '../../src/store/petHomeThunks';
import { beginSession, endSession, submitAnswer } from '../../src/store/playThunks';
import { selectStorageProblem } from '../../src/store/selectors';
import { createChild, START_TIME } from '../support/children';
import { flushWrites, launchStore } from '../support/launchStore';

const INITIAL_COINS = 30;
/** The session's start, ten answers, its close, the history page, and the record without the archived session. */
const WRITES_PER_ROUND = 14;
const clock = { getTime: () => START_TIME, getMonotonicTime: () => 0 };

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

async function setUpDevice() {
  const child = createChild();
  child.playSession({ skillId: null, trickId: 'doubles' }, repeatAnswer(true, INITIAL_COINS));
  const entries = new Map<string, string>();
  const storage = createMemoryStorage(entries);
  await storeChildren(storage, [child]);
  return {
    entries,
    storage,
    findKey: (kind: string) => [...entries.keys()].find((key) => key.includes(`/${kind}/`)),
    launch: (overrides = {}) => launchStore({ storage: { ...storage, ...overrides }, clock }),
    countArchivedAnswers: async () =>
      sumValues(
        (await readHistory(storage, child.explorer.profile.id, '2027-05')).sessions.map(
          ({ answers }) => answers.length,
        ),
      ),
    /** After `writeCount` writes, no write completes. */
    createKilledWriter: (writeCount: number) => ({
      setItem: (key, value) => (writeCount-- > 0 ? storage.setItem(key, value) : new Promise(() => {})),
    }),
  };
}

async function playRound({ dispatch }) {
  const answers = createRange(10).map(() => submitAnswer({ correct: true, responseMs: 2000, level: 1 }));
  for (const thunk of [beginSession({ skillId: 'compare', trickId: null }), ...answers, endSession()]) {
    dispatch(thunk);
    await flushWrites();
  }
}

test(`a round takes ${WRITES_PER_ROUND} writes`, async () => {
  const device = await setUpDevice();
  const setItem = jest.fn(device.storage.setItem);
  await playRound(await device.launch({ setItem }));
  expect(setItem).toHaveBeenCalledTimes(WRITES_PER_ROUND);
});

test.each(createRange(WRITES_PER_ROUND + 1))(
  'a kill after write %i of a round keeps each saved answer exactly once',
  async (writeCount) => {
    const device = await setUpDevice();
    await playRound(await device.launch(device.createKilledWriter(writeCount)));

    const { getExplorer } = await device.launch();

    const expectedTotal = INITIAL_COINS + Math.min(10, Math.max(0, writeCount - 1));
    expect([getExplorer().profile.coins, await device.countArchivedAnswers()]).toEqual([
      expectedTotal,
      expectedTotal,
    ]);
  },
);

test.each([
  [0, 30, []],
  [1, 5, ['cap']],
])(
  'a kill after write %i of a purchase leaves %i coins and the items %j',
  async (writeCount, expectedCoins, expectedItemIds) => {
    const device = await setUpDevice();
    (await device.launch(device.createKilledWriter(writeCount))).dispatch(buyItem('cap'));

    const { profile, ownership } = (await device.launch()).getExplorer();

    expect([profile.coins, Object.keys(ownership)]).toEqual([expectedCoins, expectedItemIds]);
  },
);

test('a round played on a full disk is saved once there is room', async () => {
  const device = await setUpDevice();
  const setItem = jest.fn().mockRejectedValue(new Error('Disk full'));
  await playRound(await device.launch({ setItem }));

  setItem.mockImplementation(device.storage.setItem);
  await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

  expect(await device.countArchivedAnswers()).toBe(INITIAL_COINS + 10);
});

describe.each([
  ['truncated', (text) => text.slice(0, 60), 'corrupt'],
  ['garbled', () => '{"version":1,"data":{"profile":7}}', 'corrupt'],
  ['empty', () => '', 'corrupt'],
  ['newer', (text) => text.replace('"version":1', '"version":2'), 'newer-version'],
])('a %s record', (_title, damageRecord, expectedProblem) => {
  async function launchDamaged(kind: string) {
    const device = await setUpDevice();
    const key = device.findKey(kind);
    const damagedText = damageRecord(device.entries.get(key));
    device.entries.set(key, damagedText);
    return {
      device,
      store: await device.launch(),
      isRecordIntact: () => device.entries.get(key) === damagedText,
    };
  }

  test.each(['explorer', 'device'])('of the %s is reported', async (kind) => {
    const { store } = await launchDamaged(kind);
    expect(selectStorageProblem(store.getState())).toBe(expectedProblem);
  });

  test.each(['explorer', 'device', 'history'])('of the %s is never overwritten', async (kind) => {
    const { store, isRecordIntact } = await launchDamaged(kind);
    store.dispatch(settingsChanged({ music: false }));
    await playRound(store);
    store.dispatch(addExplorer('Zoë', 'bear'));
    await flushWrites();
    expect(isRecordIntact()).toBe(true);
  });

  test('of history does not stop new rounds from being archived', async () => {
    const { store, device } = await launchDamaged('history');
    await playRound(store);
    expect(await device.countArchivedAnswers()).toBe(10);
  });
});

test.each(['getItem', 'getAllKeys'])(
  'a failing %s is a read failure, not a first launch',
  async (methodName) => {
    const store = await (
      await setUpDevice()
    ).launch({ [methodName]: jest.fn().mockRejectedValue(new Error('I/O error')) });
    expect(selectStorageProblem(store.getState())).toBe('read-failed');
  },
);

test('start-up reads no history', async () => {
  const device = await setUpDevice();
  const getItem = jest.fn(device.storage.getItem);
  await device.launch({ getItem });
  expect(getItem.mock.calls.flat().sort()).toEqual([device.findKey('device'), device.findKey('explorer')]);
});
