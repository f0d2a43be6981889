import type { PetId } from '../../src/data/pets';
import type { ShopItemId } from '../../src/data/shop';
import { awardBadges } from '../../src/engine/badges';
import { purchaseItem } from '../../src/engine/shop';
import type { SimulatedChild } from './simulatedChild';

// prettier-ignore
const COMMON_ITEM_IDS: ShopItemId[] = [
  'partyHat', 'stripedShirt', 'polkaDots', 'ball', 'plant', 'rug', 'teddy', 'books', 'clock', 'bed', 'sofa', 'fishbowl',
];

/** Bought last, so these are the equipped ones. */
const FAVORITE_ITEM_IDS: Partial<Record<PetId, ShopItemId[]>> = {
  fox: ['propellerCap', 'overalls', 'rainbow', 'train', 'drum'],
  unicorn: [
    'crown',
    'tutu',
    'castle',
    'bunting',
    'painting',
    'discoBall',
    'guitar',
    'drum',
    'train',
    'telescope',
  ],
  dragon: ['wizardHat', 'spaceSuit', 'space', 'telescope'],
  panda: ['pirateHat', 'raincoat', 'ocean', 'guitar'],
};

/** Buys the listed items that the child's earnings cover, and awards the badges that are due. */
export function furnishHome(child: SimulatedChild): void {
  const favoriteIds = FAVORITE_ITEM_IDS[child.explorer.profile.petId] ?? [];
  for (const itemId of [...COMMON_ITEM_IDS, ...favoriteIds]) {
    child.applyUpdate((explorer, { now }) => purchaseItem(explorer, itemId, now));
  }
  child.applyUpdate(awardBadges);
}
