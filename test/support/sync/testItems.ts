import { advanceTimestamp } from '../../../src/engine/explorer';
import type { ExplorerUpdate } from '../../../src/store/familyThunks';

/** Independent of the shop's catalogue, so that a price change does not change the sync tests. */
export const TEST_ITEMS = {
  cap: { category: 'hat', currency: 'coin', pricePaid: 25 },
  crown: { category: 'hat', currency: 'gem', pricePaid: 1 },
  beanie: { category: 'hat', currency: 'coin', pricePaid: 3 },
  cape: { category: 'outfit', currency: 'coin', pricePaid: 90 },
  scarf: { category: 'outfit', currency: 'coin', pricePaid: 6 },
  lamp: { category: 'furniture', currency: 'coin', pricePaid: 10 },
  rug: { category: 'furniture', currency: 'gem', pricePaid: 2 },
} as const;

export type TestItemId = keyof typeof TEST_ITEMS;

export function setItemEquipped(itemId: string, equipped: boolean): ExplorerUpdate {
  return (explorer, { now }) => {
    const { category } = explorer.ownership[itemId];
    const items = Object.values(explorer.ownership).map((item) => {
      if (item.itemId === itemId) return { ...item, equipped, updatedAt: now };
      const isReplaced = equipped && item.equipped && item.category === category && category !== 'furniture';
      return isReplaced ? { ...item, equipped: false, updatedAt: now } : item;
    });
    return { ...explorer, ownership: Object.fromEntries(items.map((item) => [item.itemId, item])) };
  };
}

/** Does nothing if the item is owned or too expensive. */
export function buyItem(itemId: TestItemId): ExplorerUpdate {
  return (explorer, context) => {
    const { profile, ownership } = explorer;
    const item = {
      ...TEST_ITEMS[itemId],
      itemId,
      equipped: false,
      acquiredAt: context.now,
      updatedAt: context.now,
    };
    const balanceField = item.currency === 'coin' ? 'coins' : 'gems';
    if (ownership[itemId] || profile[balanceField] < item.pricePaid) return explorer;
    const debitedProfile = {
      ...profile,
      [balanceField]: profile[balanceField] - item.pricePaid,
      balanceUpdatedAt: advanceTimestamp(profile.balanceUpdatedAt, context.now),
    };
    return setItemEquipped(itemId, true)(
      { ...explorer, profile: debitedProfile, ownership: { ...ownership, [itemId]: item } },
      context,
    );
  };
}
