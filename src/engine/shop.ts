import { getShopItem, type ShopItem, type ShopItemId } from '../data/shop';
import { advanceTimestamp } from './explorer';
import type { Explorer, Ownership, Profile } from './model';
import { resolveSlots, timestampChoices } from './sync/equipment';

const BALANCE_FIELDS = { coin: 'coins', gem: 'gems' } as const;

/** Returns how many more coins or gems `item` needs; 0 when it is affordable. */
export function getShortfall(profile: Profile, item: ShopItem): number {
  return Math.max(0, item.price - profile[BALANCE_FIELDS[item.currency]]);
}

/** Stores `choice` as the latest in its slot. The merge's own rule then unequips the slot's other items. */
function applyChoice(explorer: Explorer, choice: Ownership): Explorer {
  const ownership = timestampChoices(explorer.ownership, { ...explorer.ownership, [choice.itemId]: choice });
  return { ...explorer, ownership: resolveSlots(ownership) };
}

function createOwnership({ id, category, currency, price }: ShopItem, now: number): Ownership {
  return {
    itemId: id,
    category,
    currency,
    pricePaid: price,
    equipped: true,
    acquiredAt: now,
    updatedAt: now,
  };
}

/** Debits, owns and equips in one step. Returns `explorer` itself when the item is owned or unaffordable. */
export function purchaseItem(explorer: Explorer, itemId: ShopItemId, now: number): Explorer {
  const { profile, ownership } = explorer;
  const item = getShopItem(itemId);
  if (ownership[itemId] || getShortfall(profile, item) > 0) return explorer;
  const balanceField = BALANCE_FIELDS[item.currency];
  const debitedProfile = {
    ...profile,
    [balanceField]: profile[balanceField] - item.price,
    balanceUpdatedAt: advanceTimestamp(profile.balanceUpdatedAt, now),
  };
  return applyChoice({ ...explorer, profile: debitedProfile }, createOwnership(item, now));
}

/** Equips or unequips an owned item. Returns `explorer` itself when the item is not owned. */
export function toggleEquipped(explorer: Explorer, itemId: ShopItemId, now: number): Explorer {
  const owned = explorer.ownership[itemId];
  return owned ? applyChoice(explorer, { ...owned, equipped: !owned.equipped, updatedAt: now }) : explorer;
}

/** Returns `explorer` with `item` equipped and not paid for. For display only; never store the result. */
export function previewItem(explorer: Explorer, item: ShopItem): Explorer {
  return applyChoice(explorer, createOwnership(item, 0));
}
