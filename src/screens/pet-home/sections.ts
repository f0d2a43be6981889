import { heart } from '../../assets/art/pet-home';
import { SHOP_CATEGORIES, type ShopCategory } from '../../data/shop';
import { BADGE_PICTURES, ITEM_THUMBNAILS } from './pictures';

export type SectionId = ShopCategory | 'pets' | 'badges';

export const SECTION_IDS: readonly SectionId[] = [...SHOP_CATEGORIES, 'pets', 'badges'];

export const SECTIONS: Record<SectionId, { title: string; picture: number; color: string }> = {
  hat: { title: 'Hats', picture: ITEM_THUMBNAILS.wizardHat, color: '#5FB8FF' },
  outfit: { title: 'Outfits', picture: ITEM_THUMBNAILS.overalls, color: '#B9A3FF' },
  wallpaper: { title: 'Wallpaper', picture: ITEM_THUMBNAILS.rainbow, color: '#6FD36B' },
  furniture: { title: 'Furniture', picture: ITEM_THUMBNAILS.sofa, color: '#FFA94D' },
  pets: { title: 'Pets', picture: heart, color: '#FF9EC4' },
  badges: { title: 'Badges', picture: BADGE_PICTURES.champion, color: '#FFD54A' },
};
