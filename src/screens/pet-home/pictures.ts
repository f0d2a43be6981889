import * as badges from '../../assets/art/badges';
import { coin, gem } from '../../assets/art/common';
import * as furniture from '../../assets/art/furniture';
import * as wallpapers from '../../assets/art/wallpapers';
import type { BadgeId } from '../../data/badges';
import type { Currency, ShopItemId } from '../../data/shop';
import type { Explorer } from '../../engine/model';

export const BADGE_PICTURES: Record<BadgeId, number> = badges;
export const CURRENCY_PICTURES: Record<Currency, number> = { coin, gem };
export const FURNITURE_PICTURES: Record<ShopItemId<'furniture'>, number> = furniture;

const ROOM_PICTURES: Record<string, number> = wallpapers;

export function getRoomPicture(ownership: Explorer['ownership']): number {
  const wallpaper = Object.values(ownership).find(
    ({ category, equipped }) => equipped && category === 'wallpaper',
  );
  return (wallpaper && ROOM_PICTURES[wallpaper.itemId]) ?? wallpapers.plain;
}
