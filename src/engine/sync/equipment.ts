import { advanceTimestamp } from '../explorer';
import type { Explorer, Ownership } from '../model';
import { hasSameContent } from './ordering';

type OwnedItems = Explorer['ownership'];

/** Each furniture item has its own slot; the other categories have one each. */
function getSlotId({ category, itemId }: Ownership): string {
  return category === 'furniture' ? `furniture/${itemId}` : category;
}

function listSlotItems(items: Ownership[], member: Ownership): Ownership[] {
  return items.filter((item) => getSlotId(item) === getSlotId(member));
}

function getLatestUpdate(items: Ownership[]): number {
  return Math.max(0, ...items.map(({ updatedAt }) => updatedAt));
}

function replaceItems(ownership: OwnedItems, items: Ownership[]): OwnedItems {
  if (items.length === 0) return ownership;
  return { ...ownership, ...Object.fromEntries(items.map((item) => [item.itemId, item])) };
}

/** Gives the items of one choice one `updatedAt`, later than the slot's previous choice even on a slow clock. */
export function timestampChoices(previous: OwnedItems, next: OwnedItems): OwnedItems {
  const changedItems = Object.values(next).filter((item) => !hasSameContent(item, previous[item.itemId]));
  const timestampedItems = changedItems.map((item) => {
    const previousChoiceAt = getLatestUpdate(listSlotItems(Object.values(previous), item));
    const choiceAt = getLatestUpdate(listSlotItems(changedItems, item));
    return { ...item, updatedAt: advanceTimestamp(previousChoiceAt, choiceAt) };
  });
  return replaceItems(next, timestampedItems);
}

function isLaterChoice(candidate: Ownership, item: Ownership): boolean {
  if (candidate.updatedAt !== item.updatedAt) return candidate.updatedAt > item.updatedAt;
  return candidate.equipped && candidate.itemId > item.itemId;
}

/** Unequips each item whose slot has a later choice. Taking an item off is a choice too. */
export function resolveSlots(ownership: OwnedItems): OwnedItems {
  const items = Object.values(ownership);
  const supersededItems = items
    .filter((item) => item.equipped && listSlotItems(items, item).some((other) => isLaterChoice(other, item)))
    .map((item) => ({ ...item, equipped: false }));
  return replaceItems(ownership, supersededItems);
}
