import { blueTile, greenTile, pinkTile, purpleTile, yellowTile } from '../../assets/art/tile-pool';
import { getElement } from '../../engine/arrays';

const TILE_IMAGES = [blueTile, pinkTile, greenTile, purpleTile, yellowTile];

/** Each row has its own colour, so that a floor reads as rows. */
export function getTileImage(rowIndex: number): number {
  return getElement(TILE_IMAGES, rowIndex % TILE_IMAGES.length);
}
