import { drawShape, drawStroke, mapDrawings } from '../../shapes';
import { createSvg, type ArtArea } from '../../svg';
import { BUNTING_SWAG } from '../furniture';
import { HATS } from '../hats/hats';
import { OUTFITS } from '../outfits/outfits';
import { RESTING_ARM } from '../pets/rig';
import { drawRoom } from '../wallpapers/room';
import { WALLPAPERS } from '../wallpapers/wallpapers';

function createThumbnail(transform: string, body: string): string {
  return createSvg(128, 128, `<g transform="${transform}">${body}</g>`, 1.25);
}

/** Square shop pictures: crops of art that is too wide for a tile, the props that display clothes, and tab icons. */
export const area: ArtArea = {
  drawings: {
    ...mapDrawings(WALLPAPERS, (wallpaper) => createThumbnail('translate(-136 -53)', drawRoom(wallpaper))),
    bunting: createThumbnail(
      'translate(4 32)',
      `${BUNTING_SWAG}<g transform="translate(120 36) scale(-1 1)">${BUNTING_SWAG}</g>`,
    ),
    hatStand: createThumbnail(
      'translate(64 80)',
      drawShape('M-4-14h8V26q18 1 20 9H-24q2-8 20-9z', '#E8B67C'),
    ),
    hanger: createThumbnail(
      'translate(64 32)',
      drawStroke('M0 0v-8c12-4 8-16 0-16q-6 0-7 6M-24 3l24-9l24 9', '#B97D4A', 4),
    ),
    hatIcon: createThumbnail('translate(64 100) scale(1.3)', HATS.crown),
    outfitIcon: createThumbnail('translate(-46 -138) scale(1.1)', OUTFITS.overalls(RESTING_ARM)),
  },
};
