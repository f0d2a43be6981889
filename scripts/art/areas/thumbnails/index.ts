import { drawShape, drawStroke, mapDrawings } from '../../shapes';
import { createSvg, type ArtArea } from '../../svg';
import { BUNTING_SWAG } from '../furniture';
import { HATS } from '../hats/hats';
import { OUTFITS } from '../outfits/outfits';
import { RESTING_ARM } from '../pets/rig';
import { drawRoom } from '../wallpapers/room';
import { WALLPAPERS } from '../wallpapers/wallpapers';

const HAT_STAND = drawShape('M-4-14h8V26q18 1 20 9H-24q2-8 20-9z', '#E8B67C');
const HANGER = drawStroke('M100 146v-8c12-4 8-16 0-16q-6 0-7 6M76 149l24-9l24 9', '#B97D4A', 4);

function createThumbnail(transform: string, body: string): string {
  return createSvg(128, 128, `<g transform="${transform}">${body}</g>`, 1.25);
}

/** Shop pictures for the items whose own art is unreadable in a small square. */
export const area: ArtArea = {
  drawings: {
    ...mapDrawings(HATS, (hat) => createThumbnail('translate(64 80) scale(.95)', HAT_STAND + hat)),
    ...mapDrawings(OUTFITS, (drawOutfit) =>
      createThumbnail('translate(-31 -106) scale(.95)', HANGER + drawOutfit(RESTING_ARM)),
    ),
    ...mapDrawings(WALLPAPERS, (wallpaper) => createThumbnail('translate(-116 -53)', drawRoom(wallpaper))),
    bunting: createThumbnail(
      'translate(4 32)',
      `${BUNTING_SWAG}<g transform="translate(120 36) scale(-1 1)">${BUNTING_SWAG}</g>`,
    ),
  },
};
