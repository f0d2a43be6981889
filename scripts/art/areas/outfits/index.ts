import { mapDrawings } from '../../shapes';
import type { ArtArea } from '../../svg';
import { createSpriteSheet, RAISED_ARM, RESTING_ARM } from '../pets/rig';
import { OUTFITS } from './outfits';

export const area: ArtArea = {
  drawings: mapDrawings(OUTFITS, (drawOutfit) =>
    createSpriteSheet([drawOutfit(RESTING_ARM), drawOutfit(RAISED_ARM)], 1.85),
  ),
};
