import { getShopItem } from '../../../src/data/shop';
import { createExplorer } from '../../../src/engine/explorer';
import { createSkillProgress } from '../../../src/engine/skillProgress';
import { applyCloudDays, applyCloudState } from '../../../src/engine/sync/cloudChanges';
import { resolveSlots } from '../../../src/engine/sync/equipment';
import {
  mergeDailyPlay,
  mergeOwnership,
  mergeProfiles,
  mergeSkillProgress,
} from '../../../src/engine/sync/merge';

const EXPLORER = createExplorer({ id: 'mo', nickname: 'Mo', petId: 'fox' }, 100);

const createProfile = (changes) => ({ ...EXPLORER.profile, ...changes });
const createProgress = (changes) => ({ ...createSkillProgress('time'), ...changes });
const createItem = (itemId, changes = {}) => ({
  category: getShopItem(itemId).category,
  currency: 'coin',
  pricePaid: 25,
  itemId,
  equipped: true,
  acquiredAt: 1,
  updatedAt: 1,
  ...changes,
});
const createDay = (changes) => ({
  date: '2026-03-10',
  nudge15Shown: false,
  nudge30Shown: false,
  countsByDevice: {},
  ...changes,
});
const createCounts = (answerCount, coinsEarnedToday) => ({
  answerCount,
  coinsEarnedToday,
  correctCount: answerCount,
  activeSeconds: 60,
});
const createEarnings = (coins) => ({ coins, gems: 0, revision: coins });

function mergeBothWays(mergeRecords, a, b) {
  const merged = mergeRecords(a, b);
  expect(mergeRecords(b, a)).toEqual(merged);
  return merged;
}

describe('skill progress', () => {
  test('greater attempts win over a later update', () => {
    const expected = createProgress({ attempts: 12, level: 2, updatedAt: 1 });
    expect(
      mergeBothWays(mergeSkillProgress, expected, createProgress({ attempts: 11, level: 3, updatedAt: 9 })),
    ).toEqual(expected);
  });

  test('the later update wins on equal attempts', () => {
    const expected = createProgress({ level: 2, updatedAt: 9 });
    expect(mergeBothWays(mergeSkillProgress, expected, createProgress({ level: 3, updatedAt: 1 }))).toEqual(
      expected,
    );
  });

  test('content breaks a full tie, whatever the key order', () => {
    const reversed = Object.fromEntries(Object.entries(createProgress({ level: 3 })).reverse());
    expect(mergeBothWays(mergeSkillProgress, createProgress({ level: 2 }), reversed).level).toBe(3);
  });
});

describe('profiles', () => {
  test('a later rename does not overwrite the last written balance', () => {
    const renamed = createProfile({ nickname: 'Max', updatedAt: 900, coins: 70 });
    const spent = createProfile({ coins: 7, balanceUpdatedAt: 200 });
    expect(mergeBothWays(mergeProfiles, renamed, spent)).toMatchObject({ nickname: 'Max', coins: 7 });
  });

  test.each([
    ['petIds', ['fox', 'kitty', 'puppy'], ['fox', 'bear'], ['fox', 'kitty', 'puppy', 'bear']],
    ['badgeIds', ['first', 'streak'], ['shopper'], ['first', 'streak', 'shopper']],
    ['openChapterIds', [1, 2], [1], [1, 2]],
  ])('%s merge as a union', (field, a, b, expected) => {
    expect(
      mergeBothWays(mergeProfiles, createProfile({ [field]: a }), createProfile({ [field]: b }))[field],
    ).toEqual(expected);
  });

  test("a guessing refund lowers that device's earnings", () => {
    const earningsByDevice = { phone: { coins: 0, gems: 0, revision: 5 } };
    const beforeRefund = createProfile({ earningsByDevice: { phone: createEarnings(4) } });
    expect(mergeBothWays(mergeProfiles, beforeRefund, createProfile({ earningsByDevice }))).toMatchObject({
      earningsByDevice,
    });
  });
});

describe('from 100 coins, with 5 earned on this device', () => {
  const earningsByDevice = { phone: createEarnings(100), tablet: createEarnings(5) };
  const local = {
    ...EXPLORER,
    profile: createProfile({ coins: 105, earningsByDevice, balanceUpdatedAt: 300 }),
  };

  function applyDownload(explorer, profileChanges, changedItems = []) {
    const profile = createProfile({
      earningsByDevice: { phone: createEarnings(100) },
      balanceUpdatedAt: 400,
      ...profileChanges,
    });
    return applyCloudState(explorer, { profile, changedSkills: [], changedItems }, 0).profile;
  }

  test('50 earned on another gives 155, as the newest balance', () => {
    expect(
      applyDownload(local, { coins: 150, earningsByDevice: { phone: createEarnings(150) } }),
    ).toMatchObject({ coins: 155, balanceUpdatedAt: 401 });
  });

  test('a 25-coin hat bought on another gives 80', () => {
    expect(applyDownload(local, { coins: 75 }, [createItem('cap')]).coins).toBe(80);
  });

  test('the same hat bought on both is paid for once', () => {
    const withHat = { ...local, ownership: { cap: createItem('cap', { acquiredAt: 5 }) } };
    expect(applyDownload(withHat, { coins: 75 }, [createItem('cap')]).coins).toBe(80);
  });
});

test('skills mastered on different devices open the next chapter together', () => {
  const [first, ...others] = ['place-value', 'number-line', 'compare'].map((skillId) =>
    createProgress({ skillId, mastered: true }),
  );
  const cloudState = { profile: EXPLORER.profile, changedSkills: others, changedItems: [] };
  const merged = applyCloudState({ ...EXPLORER, skillProgress: { 'place-value': first } }, cloudState, 0);
  expect(merged.profile.openChapterIds).toEqual([1, 2]);
});

describe('equipment', () => {
  function listEquippedIds(...items) {
    const resolved = resolveSlots(Object.fromEntries(items.map((item) => [item.itemId, item])));
    return Object.keys(resolved).filter((itemId) => resolved[itemId].equipped);
  }

  test.each([true, false])("an item's later choice wins when equipped is %s", (equipped) => {
    const expected = createItem('cap', { equipped, updatedAt: 9 });
    expect(mergeBothWays(mergeOwnership, expected, createItem('cap', { equipped: !equipped }))).toEqual(
      expected,
    );
  });

  test('the latest choice wins its slot only', () => {
    expect(
      listEquippedIds(createItem('cap'), createItem('beanie', { updatedAt: 2 }), createItem('heroSuit')),
    ).toEqual(['beanie', 'heroSuit']);
  });

  test('a hat taken off last leaves the slot empty', () => {
    expect(
      listEquippedIds(createItem('cap'), createItem('beanie', { equipped: false, updatedAt: 2 })),
    ).toEqual([]);
  });

  test('one of two simultaneous choices wins', () => {
    expect(listEquippedIds(createItem('cap'), createItem('beanie'))).toEqual(['cap']);
  });

  test('each furniture item has its own slot', () => {
    expect(listEquippedIds(createItem('ball'), createItem('rug', { updatedAt: 2 }))).toEqual(['ball', 'rug']);
  });
});

describe('daily play', () => {
  test("keeps each device's latest counts, even when a refund lowered its coins", () => {
    const earlier = createDay({ countsByDevice: { phone: createCounts(4, 4), tablet: createCounts(7, 7) } });
    const later = createDay({ countsByDevice: { phone: createCounts(5, 0) } });
    expect(mergeBothWays(mergeDailyPlay, earlier, later).countsByDevice).toEqual({
      phone: createCounts(5, 0),
      tablet: createCounts(7, 7),
    });
  });

  test('a nudge shown on any device counts as shown', () => {
    expect(mergeBothWays(mergeDailyPlay, createDay({ nudge15Shown: true }), createDay({}))).toMatchObject({
      nudge15Shown: true,
      nudge30Shown: false,
    });
  });

  test("today stays the most recent day after another device's future dates arrive", () => {
    const explorer = { ...EXPLORER, dailyPlay: [createDay({})] };
    const cloudDays = [createDay({ date: '2030-01-01' }), createDay({ date: '2026-01-01' })];
    const { dailyPlay } = applyCloudDays(explorer, cloudDays, Date.UTC(2026, 2, 10, 17));
    expect(dailyPlay.map(({ date }) => date)).toEqual(['2026-01-01', '2030-01-01', '2026-03-10']);
  });
});
