import { DAY_MS, repeatAnswer } from '../../../dev/scenarios/simulatedChild';
import { getShopItem, type ShopItemId } from '../../../src/data/shop';
import { createRange, sumValues } from '../../../src/engine/arrays';
import { updateProfile } from '../../../src/engine/explorer';
import type { SessionLog } from '../../../src/engine/model';
import { createRandom, type Random } from '../../../src/engine/random';
import { buyItem, toggleItem } from '../../../src/store/petHomeThunks';
import { syncDevices, type DatabaseRequest, type TestDevice } from './testDevice';
import type { TestFamily } from './testFamily';

const STEP_COUNT = 14;
const CHEAP_ITEM_IDS: ShopItemId[] = ['partyHat', 'bow', 'wizardHat', 'stripedShirt', 'ball', 'fishbowl'];
const CLOCK_SKEWS_MS = [0, 0, 60_000, -3_600_000, 3 * DAY_MS, -40 * DAY_MS];

/** `logs` and `purchases` record what happened, independently of any merge. */
interface History {
  random: Random;
  devices: TestDevice[];
  shoppingDevices: TestDevice[];
  logs: SessionLog[];
  purchases: Set<ShopItemId>;
}

async function playRound({ random, logs }: History, device: TestDevice) {
  const results = createRange(random.pickElement([1, 2, 3, 10])).map(() => random.pickInteger(1, 12) > 1);
  logs.push(await device.playRound(results, random.pickElement(['place-value', 'compare', 'number-line'])));
}

async function restartDuringRound({ logs }: History, device: TestDevice) {
  await device.beginRound([true, false]);
  const { session, answers } = device.explorer.openSession;
  logs.push({ session, answers });
  await device.launchApp();
}

async function visitShop({ random, purchases, shoppingDevices }: History, device: TestDevice) {
  const itemId = random.pickElement(CHEAP_ITEM_IDS);
  const owned = device.explorer.ownership[itemId];
  if (owned) await device.dispatch(toggleItem(itemId));
  else if (shoppingDevices.includes(device)) await device.dispatch(buyItem(itemId));
  if (device.explorer.ownership[itemId]) purchases.add(itemId);
}

async function renameExplorer({ random }: History, device: TestDevice) {
  const nickname = `Mo ${random.pickInteger(1, 99)}`;
  await device.updateExplorer((explorer, { now }) => updateProfile(explorer, { nickname }, now));
}

async function changeClock({ random }: History, device: TestDevice) {
  device.now += random.pickElement(CLOCK_SKEWS_MS);
}

async function syncWithoutFault(_history: History, device: TestDevice) {
  expect(await device.runSync()).toBe('synced');
}

/** Injects one fault at a random request or storage write of a sync. */
async function syncWithFault(history: History, device: TestDevice) {
  const { random, devices } = history;
  const otherDevice = random.pickElement(devices.filter((candidate) => candidate !== device));
  let killApp: () => void;
  const killed = new Promise((resolve) => {
    killApp = () => {
      device.killApp();
      resolve('killed');
    };
  });
  const requestFaults: Record<string, (send: DatabaseRequest['send']) => Promise<unknown>> = {
    dropRequest: () => Promise.reject(new Error('Request dropped')),
    loseReply: (send) => send().then(() => Promise.reject(new Error('Reply lost'))),
    killBeforeReply: (send) => send().finally(killApp),
    playDuringRequest: async (send) => {
      await playRound(history, device);
      await visitShop(history, device);
      return send();
    },
    syncOtherDeviceDuringRequest: async (send) => {
      await playRound(history, otherDevice);
      await visitShop(history, otherDevice);
      await otherDevice.runSync();
      return send();
    },
    syncAgainBeforeReply: (send) => send().finally(() => device.runSync()),
  };

  // Most requests are reads, so half of the faults are aimed at cloud writes.
  const targetsWrite = random.pickBoolean();
  let remainingCount = random.pickInteger(0, targetsWrite ? 2 : 11);
  if (random.pickInteger(1, 5) === 1) {
    device.handleStorageWrite = () => remainingCount-- === 0 && killApp();
  } else {
    const injectFault = random.pickElement(Object.values(requestFaults));
    device.handleRequest = ({ method, send }) => {
      const isCandidate = !targetsWrite || method === 'writeDocuments';
      return isCandidate && remainingCount-- === 0 ? injectFault(send) : send();
    };
  }
  const outcome = await Promise.race([killed, device.runSync()]);
  device.clearFaults();
  if (outcome === 'killed') await device.launchApp();
}

// A step's chance is proportional to its weight.
const STEPS = (
  [
    [playRound, 4],
    [visitShop, 5],
    [syncWithFault, 5],
    [syncWithoutFault, 1],
    [restartDuringRound, 1],
    [renameExplorer, 1],
    [changeClock, 1],
  ] as const
).flatMap(([step, weight]) => Array(weight).fill(step));

function sumPrices(purchases: Set<ShopItemId>, currency: string) {
  const items = [...purchases].map(getShopItem);
  return sumValues(items.filter((item) => item.currency === currency).map(({ price }) => price));
}

async function expectConvergence({ devices, shoppingDevices, logs, purchases }: History) {
  const [state, ...otherStates] = await Promise.all(devices.map((device) => device.readSharedState()));
  expect(otherStates).toEqual([state, state]);
  expect(devices.map((device) => device.syncStatus)).toEqual(['synced', 'synced', 'synced']);

  const sumSessions = (field: string) => sumValues(logs.map(({ session }) => session[field]));
  expect(state.logs).toEqual(logs.sort((a, b) => (a.session.id < b.session.id ? -1 : 1)));
  const dailyCounts = state.days.flatMap((day) => Object.values(day.countsByDevice));
  expect(sumValues(dailyCounts.map(({ answerCount }) => answerCount))).toBe(sumSessions('itemCount'));

  expect(Object.keys(state.ownership).sort()).toEqual([...purchases].sort());
  const wornItems = Object.values(state.ownership).filter(
    (item) => item.equipped && item.category !== 'furniture',
  );
  expect(new Set(wornItems.map(({ category }) => category)).size).toBe(wornItems.length);

  const { coins, gems, forgivenCoins, forgivenGems } = state.profile;
  expect(coins).toBe(sumSessions('coinsEarned') - sumPrices(purchases, 'coin') + forgivenCoins);
  expect(gems).toBe(sumSessions('gemsEarned') - sumPrices(purchases, 'gem') + forgivenGems);
  // One device cannot spend the same coins twice.
  if (shoppingDevices.length === 1) expect([forgivenCoins, forgivenGems]).toEqual([0, 0]);
}

/** Plays the history of `seed` on three devices, syncs them, and checks that nothing is lost or invented. */
export async function checkRandomHistory(family: TestFamily, seed: number) {
  const random = createRandom(seed);
  const { phone, tablet } = await family.createDevicePair(0);
  const devices = [phone, tablet, await family.addEmptyDevice()];
  const shoppingDevices = random.pickBoolean() ? devices : [phone];
  const history: History = { random, devices, shoppingDevices, logs: [], purchases: new Set() };

  // Shared starting coins make double spending and competing hats common.
  history.logs.push(await phone.playRound(repeatAnswer(true, 10)));
  for (const device of devices) await device.runSync();
  for (const device of devices) await changeClock(history, device);
  for (let index = 0; index < STEP_COUNT; index++)
    await random.pickElement(STEPS)(history, random.pickElement(devices));
  await syncDevices(...random.shuffleElements(devices));
  await expectConvergence(history);
}
