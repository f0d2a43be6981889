import { storeChildren } from '../../../dev/scenarios/loadScenario';
import { DAY_MS, repeatAnswer, SimulatedChild } from '../../../dev/scenarios/simulatedChild';
import { SKILL_IDS } from '../../../src/data/skills';
import { SUBCOLLECTIONS } from '../../../src/services/cloud/format';
import { addExplorer } from '../../../src/store/familyThunks';
import { createMemoryBackend, type TestBackend } from './memoryBackend';
import { TestDevice } from './testDevice';

/** One account on `backend`, and builders for its devices. */
export function createTestFamily(backend: TestBackend = createMemoryBackend()) {
  const email = `${crypto.randomUUID()}@example.com`;
  const { adminDatabase } = backend;
  let deviceCount = 0;

  const createDevice = (createStore?) =>
    new TestDevice(`device${++deviceCount}`, backend.createCloud(), createStore);

  /** Each round earns 10 coins and a gem. */
  async function createGuestDevice(nickname = 'Mo', roundCount = 1) {
    const device = await createDevice().launchApp();
    await device.dispatch(addExplorer(nickname, 'fox'));
    for (const skillId of SKILL_IDS.slice(0, roundCount))
      await device.playRound(repeatAnswer(true, 10), skillId);
    return device;
  }

  async function joinAccount(device: TestDevice) {
    expect(await device.signIn(email)).toBe(true);
    await device.runSync();
    return device;
  }

  const addEmptyDevice = async () => joinAccount(await createDevice().launchApp());

  /** Two synced devices that share the explorer Mo. */
  async function createDevicePair(roundCount = 1) {
    const phone = await joinAccount(await createGuestDevice('Mo', roundCount));
    const tablet = await addEmptyDevice();
    tablet.now = phone.now;
    return { phone, tablet };
  }

  async function addDeviceWithHistory({ dayCount, roundsPerDay = 1, intervalDays = 1 }) {
    const device = createDevice();
    const child = new SimulatedChild('Mo', 'fox', device.now - dayCount * DAY_MS);
    for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= intervalDays) {
      child.now = device.now - daysAgo * DAY_MS;
      for (const skillId of SKILL_IDS.slice(0, roundsPerDay)) child.playRound(skillId, [true, false, true]);
    }
    await storeChildren(device.storage, [child]);
    return joinAccount(await device.launchApp());
  }

  /** Counts the cloud documents in all subcollections of a profile. */
  async function countRecords(profilePath: string) {
    const lists = Object.keys(SUBCOLLECTIONS).map((name) =>
      adminDatabase.listDocuments(`${profilePath}/${name}`),
    );
    return (await Promise.all(lists)).flat().length;
  }

  /** Changes fields of a cloud document, bypassing the rules, and gives it a new `syncedAt`. */
  async function patchDocument(path: string, changes = {}) {
    const stored = await adminDatabase.getDocument(path);
    // Fetched arrays come from outside Jest's sandbox, and the SDK refuses to write those.
    const fields = JSON.parse(JSON.stringify({ ...stored?.fields, ...changes }));
    await adminDatabase.writeDocuments([{ path, fields }]);
  }

  return {
    email,
    adminDatabase,
    createDevice,
    createGuestDevice,
    joinAccount,
    addEmptyDevice,
    createDevicePair,
    addDeviceWithHistory,
    countRecords,
    patchDocument,
  };
}

export type TestFamily = ReturnType<typeof createTestFamily>;
