// The samples are what release 1.0 wrote. Every later release must open them, so never regenerate them.
import { readFileSync } from 'node:fs';
import { createTestFamily } from '../../support/sync/testFamily';

function readSample(name: string, userId: string) {
  const json = readFileSync(`test/fixtures/format-1/${name}.json`, 'utf8');
  return Object.entries(JSON.parse(json.replaceAll('USER_ID', userId)));
}

/** The device is one queued round and one unfinished round ahead of the cloud. */
async function loadSamples() {
  const family = createTestFamily();
  const device = await family.addEmptyDevice();
  const { userId } = device.account;
  await family.adminDatabase.writeDocuments(
    readSample('cloud', userId).map(([path, fields]) => ({ path, fields })),
  );
  device.storedEntries.clear();
  for (const [key, record] of readSample('device', userId))
    device.storedEntries.set(key, JSON.stringify(record));
  return { family, device: await device.launchApp() };
}

const COMMON_STATE = {
  profile: { nickname: 'Zoë', petIds: ['fox', 'kitty'], pinnedSkillId: 'time', gems: 2 },
  skillProgress: {
    'place-value': { level: 5, mastered: true, nextReviewAt: '2026-03-12' },
    'times-tables': { factResults: { '2x7': [false] }, recentSlips: [{ childAnswer: '9' }] },
  },
  ownership: { cap: { equipped: true, pricePaid: 25 } },
  days: [{ date: '2026-03-10' }, { date: '2026-03-11' }],
};

const countAnswers = ({ logs }) => logs.flatMap(({ answers }) => answers).length;

test('cloud format 1 opens on a new device', async () => {
  const { family } = await loadSamples();
  const state = await (await family.addEmptyDevice()).readSharedState();
  expect(state).toMatchObject(COMMON_STATE);
  expect([state.profile.coins, countAnswers(state)]).toEqual([2, 28]);
});

test("device format 1 opens with the explorer's progress", async () => {
  const state = await (await loadSamples()).device.readSharedState();
  expect(state).toMatchObject(COMMON_STATE);
  expect([state.profile.coins, countAnswers(state)]).toEqual([5, 32]);
});

test('device format 1 opens with its settings and account', async () => {
  expect((await loadSamples()).device.store.getState().family.device).toMatchObject({
    settings: { music: false, timers: 'relaxed' },
    account: { email: 'alex@example.com' },
  });
});

test('the queue of device format 1 still uploads', async () => {
  const { family, device } = await loadSamples();
  await device.runSync();
  expect(await (await family.addEmptyDevice()).readSharedState()).toEqual(await device.readSharedState());
});
