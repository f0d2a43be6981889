import { PET_IDS, PET_MOODS, type PetId } from '../../../../src/data/pets';
import { createSvg, type ArtArea } from '../../svg';
import { drawPetBody, drawPetHead } from './rig';

/** One row of layers: resting body, cheering body, then a head for each of PET_MOODS. */
function drawSpriteSheet(petId: PetId): string {
  const cells = [
    drawPetBody(petId, false),
    drawPetBody(petId, true),
    ...PET_MOODS.map((mood) => drawPetHead(petId, mood)),
  ];
  const row = cells.map((cell, index) => `<g transform="translate(${index * 200} 0)">${cell}</g>`);
  return createSvg(cells.length * 200, 240, row.join(''), 2.2);
}

export const area: ArtArea = {
  drawings: Object.fromEntries(PET_IDS.map((petId) => [petId, drawSpriteSheet(petId)])),
};
