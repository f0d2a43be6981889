import { DAY_MS } from '../../../dev/scenarios/simulatedChild';
import { MAX_SESSION_ANSWERS } from '../../../src/engine/sessions';
import { hasPendingUploads, MAX_QUEUED_SESSIONS } from '../../../src/engine/sync/queue';
import { RefusedError } from '../../../src/services/cloud/types';
import { signOut } from '../../../src/store/accountThunks';
import { explorerRemoved } from '../../../src/store/familySlice';
import { addExplorer } from '../../../src/store/familyThunks';
import { beginSession, endSession, submitAnswer } from '../../../src/store/playThunks';
import { syncDevices, type TestDevice } from '../../support/sync/testDevice';
import { createTestFamily } from '../../support/sync/testFamily';

function refuseWrites(device: TestDevice, pathPattern: RegExp) {
  device.handleRequest = ({ method, paths, send }) =>
    method === 'writeDocuments' && paths.some((path) => pathPattern.test(path))
      ? Promise.reject(new RefusedError('Denied'))
      : send();
}

test('a guest keeps no queue', async () => {
  expect(hasPendingUploads((await createTestFamily().createGuestDevice()).explorer)).toBe(false);
});

test('the queue survives a restart', async () => {
  const { phone, tablet } = await createTestFamily().createDevicePair();
  const log = await phone.playRound([true]);
  await syncDevices(await phone.launchApp(), tablet);
  expect((await tablet.readSharedState()).logs).toContainEqual(log);
});

describe('a refused session', () => {
  async function syncWithRefusal() {
    const { phone, tablet } = await createTestFamily().createDevicePair(0);
    const logs = [await phone.playRound([true]), await phone.playRound([true])];
    refuseWrites(phone, new RegExp(`answers/${logs[0].session.id}$`));
    await syncDevices(phone, tablet);
    return { phone, tablet, logs };
  }

  test('shows a notice', async () => {
    expect((await syncWithRefusal()).phone.syncStatus).toBe('refused');
  });

  test('does not block the others', async () => {
    const { tablet, logs } = await syncWithRefusal();
    expect(await tablet.readSharedState()).toMatchObject({ logs: [logs[1]], profile: { coins: 2 } });
  });

  test('reaches other devices once it is accepted', async () => {
    const { phone, tablet, logs } = await syncWithRefusal();
    phone.clearFaults();
    await syncDevices(phone, tablet);
    expect((await tablet.readSharedState()).logs).toEqual(logs);
  });
});

describe('after months of signed-out play', () => {
  const roundCount = MAX_QUEUED_SESSIONS + 20;
  const family = createTestFamily();
  let devices: { phone: TestDevice; tablet: TestDevice };
  let queuedSessionCount: number;

  beforeAll(async () => {
    devices = await family.createDevicePair(0);
    const { phone } = devices;
    await phone.dispatch(signOut());
    for (let index = 0; index < roundCount; index++) {
      phone.now += DAY_MS / 4;
      await phone.playRound([index % 2 === 0]);
    }
    queuedSessionCount = phone.explorer.sync.queue.sessions.length;
    await family.joinAccount(phone);
    await devices.tablet.runSync();
  });

  test('the queue has stayed bounded', () => {
    expect(queuedSessionCount).toBeLessThanOrEqual(MAX_QUEUED_SESSIONS);
  });

  test('every session and day reaches the other device', async () => {
    const state = await devices.tablet.readSharedState();
    expect(state.logs).toHaveLength(roundCount);
    expect(state).toEqual(await devices.phone.readSharedState());
  });
});

test('a long history arrives over a connection that fails every few pages', async () => {
  const family = createTestFamily();
  const phone = await family.addDeviceWithHistory({ dayCount: 120, roundsPerDay: 10 });
  const tablet = await family.createDevice().launchApp();
  let pageCount = 0;
  tablet.handleRequest = ({ paths, send }) =>
    paths[0].endsWith('/sessions') && ++pageCount % 4 === 0
      ? Promise.reject(new Error('Request dropped'))
      : send();
  await family.joinAccount(tablet);
  expect(tablet.syncStatus).toBe('waiting');
  await syncDevices(tablet, tablet);
  expect(await tablet.readSharedState()).toEqual(await phone.readSharedState());
});

test('an explorer deleted during its download leaves nothing on the device', async () => {
  const family = createTestFamily();
  await family.joinAccount(await family.createGuestDevice());
  const tablet = await family.createDevice().launchApp();
  tablet.runBeforeRequest('listRange', /answers/, () =>
    tablet.dispatch(explorerRemoved(tablet.explorer.profile.id)),
  );
  await family.joinAccount(tablet);
  expect([...tablet.storedEntries.keys()]).toEqual([expect.stringContaining('numberpaw/device/')]);
});

describe('a sync during a round', () => {
  const ANSWER = { correct: true, responseMs: 2000, level: 1 };

  test('does not hand the round to an older sibling that it downloads', async () => {
    const { phone, tablet } = await createTestFamily().createDevicePair(0);
    phone.now -= DAY_MS;
    await phone.dispatch(addExplorer('Bo', 'bear'));
    await tablet.beginRound([true]);
    await syncDevices(phone, tablet);
    await tablet.dispatch(submitAnswer(ANSWER));
    expect(tablet.explorer.profile).toMatchObject({ nickname: 'Mo', coins: 2 });
  });

  test("does not give a deleted player's answers to a sibling", async () => {
    const { phone, tablet } = await createTestFamily().createDevicePair(0);
    await phone.dispatch(explorerRemoved(phone.explorer.profile.id));
    await phone.dispatch(addExplorer('Bo', 'bear'));
    await tablet.beginRound([true]);
    await syncDevices(phone, tablet);
    await tablet.dispatch(submitAnswer(ANSWER));
    expect(tablet.explorer.profile).toMatchObject({ nickname: 'Bo', coins: 0 });
  });
});

test('a malformed session is skipped', async () => {
  const family = createTestFamily();
  const phone = await family.joinAccount(await family.createGuestDevice());
  const [session] = phone.explorer.recentSessions;
  await family.patchDocument(`${phone.profilePath}/sessions/malformed`, {
    ...session,
    id: 'malformed',
    startedAt: 1e20,
  });
  expect(await (await family.addEmptyDevice()).readSharedState()).toEqual(await phone.readSharedState());
});

describe('a stored explorer that cannot be opened', () => {
  async function syncWithStoredRecord(serialized: string) {
    const { phone } = await createTestFamily().createDevicePair();
    phone.storedEntries.set(`numberpaw/explorer/${phone.explorer.profile.id}`, serialized);
    await syncDevices(await phone.launchApp());
    return phone;
  }

  test.each(['{"version":2,"data":{}}', '{"vers'])('is kept when it holds %s', async (serialized) => {
    expect([...(await syncWithStoredRecord(serialized)).storedEntries.values()]).toContain(serialized);
  });

  test('is restored from the cloud when it is corrupt', async () => {
    expect((await syncWithStoredRecord('{"vers')).explorer.profile).toMatchObject({
      nickname: 'Mo',
      coins: 10,
    });
  });
});

test('a guessing run at the end of a full trick session leaves every session valid', async () => {
  const { phone, tablet } = await createTestFamily().createDevicePair(0);
  const slowAnswerCount = MAX_SESSION_ANSWERS - 4;
  await phone.dispatch(beginSession({ skillId: null, trickId: 'doubles' }));
  for (const responseMs of [...Array(slowAnswerCount).fill(2000), ...Array(6).fill(300)])
    await phone.dispatch(submitAnswer({ correct: true, responseMs, level: 1 }));
  await phone.dispatch(endSession());
  await syncDevices(await phone.launchApp(), tablet);
  expect((await tablet.readSharedState()).logs.map(({ session }) => session.coinsEarned)).toEqual([
    slowAnswerCount,
    0,
  ]);
});
