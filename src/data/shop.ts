export type ShopCategory = 'hat' | 'outfit' | 'wallpaper' | 'furniture';
export type Currency = 'coin' | 'gem';

// Columns: id, name, price, currency. An id is stored in Ownership and names the item's art, so it never changes.
const ITEM_ROWS = {
  hat: [
    ['partyHat', 'Party Hat', 8, 'coin'],
    ['bow', 'Big Bow', 15, 'coin'],
    ['cap', 'Blue Cap', 25, 'coin'],
    ['beanie', 'Beanie', 30, 'coin'],
    ['flowerCrown', 'Flowers', 35, 'coin'],
    ['topHat', 'Top Hat', 40, 'coin'],
    ['chefHat', 'Chef Hat', 45, 'coin'],
    ['propellerCap', 'Propeller', 50, 'coin'],
    ['sheriffHat', 'Sheriff Hat', 60, 'coin'],
    ['pirateHat', 'Pirate Hat', 75, 'coin'],
    ['wizardHat', 'Wizard Hat', 2, 'gem'],
    ['crown', 'Crown', 6, 'gem'],
  ],
  outfit: [
    ['stripedShirt', 'Sailor Shirt', 10, 'coin'],
    ['overalls', 'Overalls', 20, 'coin'],
    ['raincoat', 'Raincoat', 30, 'coin'],
    ['jersey', 'Jersey', 35, 'coin'],
    ['pajamas', 'Pajamas', 40, 'coin'],
    ['tutu', 'Tutu', 50, 'coin'],
    ['tuxedo', 'Tuxedo', 60, 'coin'],
    ['heroSuit', 'Superhero', 80, 'coin'],
    ['wizardRobe', 'Magic Robe', 3, 'gem'],
    ['spaceSuit', 'Space Suit', 5, 'gem'],
  ],
  wallpaper: [
    ['polkaDots', 'Polka Dots', 12, 'coin'],
    ['candy', 'Candy', 20, 'coin'],
    ['rainbow', 'Rainbow', 35, 'coin'],
    ['jungle', 'Jungle', 50, 'coin'],
    ['ocean', 'Ocean', 65, 'coin'],
    ['snow', 'Snow Day', 80, 'coin'],
    ['castle', 'Castle', 2, 'gem'],
    ['space', 'Space', 4, 'gem'],
  ],
  furniture: [
    ['ball', 'Ball', 6, 'coin'],
    ['plant', 'Plant', 12, 'coin'],
    ['bunting', 'Party Flags', 15, 'coin'],
    ['rug', 'Round Rug', 18, 'coin'],
    ['teddy', 'Teddy', 20, 'coin'],
    ['books', 'Books', 20, 'coin'],
    ['painting', 'Painting', 25, 'coin'],
    ['clock', 'Clock', 30, 'coin'],
    ['drum', 'Drum', 35, 'coin'],
    ['bed', 'Cozy Bed', 40, 'coin'],
    ['train', 'Toy Train', 50, 'coin'],
    ['sofa', 'Sofa', 60, 'coin'],
    ['guitar', 'Guitar', 70, 'coin'],
    ['fishbowl', 'Goldfish', 1, 'gem'],
    ['telescope', 'Telescope', 3, 'gem'],
    ['discoBall', 'Disco Ball', 4, 'gem'],
  ],
} as const;

export type ShopItemId<Category extends ShopCategory = ShopCategory> =
  (typeof ITEM_ROWS)[Category][number][0];

export interface ShopItem {
  id: ShopItemId;
  category: ShopCategory;
  name: string;
  price: number;
  currency: Currency;
}

export const SHOP_CATEGORIES: readonly ShopCategory[] = ['hat', 'outfit', 'wallpaper', 'furniture'];

export const SHOP_ITEMS: readonly ShopItem[] = SHOP_CATEGORIES.flatMap((category) =>
  ITEM_ROWS[category].map(([id, name, price, currency]) => ({ id, category, name, price, currency })),
);

export function getShopItem(itemId: ShopItemId): ShopItem {
  const item = SHOP_ITEMS.find(({ id }) => id === itemId);
  if (!item) throw new Error(`Unknown itemId: ${itemId}`);
  return item;
}
