import { sofa } from '../../assets/art/furniture';
import { heart } from '../../assets/art/pet-home';
import { hatIcon, outfitIcon, rainbow } from '../../assets/art/thumbnails';
import { SHOP_CATEGORIES, type ShopCategory } from '../../data/shop';
import { BADGE_PICTURES } from './pictures';

export type SectionId = ShopCategory | 'pets' | 'badges';

export const SECTION_IDS: readonly SectionId[] = [...SHOP_CATEGORIES, 'pets', 'badges'];

export const SECTIONS: Record<SectionId, { title: string; picture: number; color: string }> = {
  hat: { title: 'Hats', picture: hatIcon, color: '#5FB8FF' },
  outfit: { title: 'Outfits', picture: outfitIcon, color: '#B9A3FF' },
  wallpaper: { title: 'Wallpaper', picture: rainbow, color: '#6FD36B' },
  furniture: { title: 'Furniture', picture: sofa, color: '#FFA94D' },
  pets: { title: 'Pets', picture: heart, color: '#FF9EC4' },
  badges: { title: 'Badges', picture: BADGE_PICTURES.champion, color: '#FFD54A' },
};
