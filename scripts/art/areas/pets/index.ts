import { PET_IDS, PET_MOODS, type PetId } from '../../../../src/data/pets';
import type { ArtArea } from '../../svg';
import { createSpriteSheet, drawPetBody, drawPetHead } from './rig';

/** One row of layers: resting body, cheering body, then a head for each of PET_MOODS. */
function drawSpriteSheet(petId: PetId): string {
  return createSpriteSheet([
    drawPetBody(petId, false),
    drawPetBody(petId, true),
    ...PET_MOODS.map((mood) => drawPetHead(petId, mood)),
  ]);
}

export const area: ArtArea = {
  drawings: Object.fromEntries(PET_IDS.map((petId) => [petId, drawSpriteSheet(petId)])),
};
