import { test } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { area as hatArea } from '../../scripts/art/areas/hats';
import { OUTFITS } from '../../scripts/art/areas/outfits/outfits';
import { drawPetBody, drawPetHead, RAISED_ARM, RESTING_ARM } from '../../scripts/art/areas/pets/rig';
import { createSvg } from '../../scripts/art/svg';
import { getHatStyle } from '../../src/components/pet/hatLayout';
import { PET_IDS, PET_MOODS } from '../../src/data/pets';

const hatSvgs = Object.values(hatArea.drawings);
const outfits = Object.values(OUTFITS);

function drawHat(petId, hatSvg) {
  const { left, top, width, height, transform }: any = getHatStyle(petId, 200);
  const [{ rotate }, { scale }] = transform;
  const frame = `x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"`;
  return `<g transform="translate(${left + width / 2} ${top + height / 2}) rotate(${parseFloat(rotate)}) scale(${scale})">
    ${hatSvg.replace(/width="\d+" height="\d+"/, frame)}</g>`;
}

function drawDressedPet(petId, mood, hatSvg, drawOutfit) {
  const isCheering = mood === 'cheering';
  return (
    drawPetBody(petId, isCheering) +
    drawOutfit(isCheering ? RAISED_ARM : RESTING_ARM) +
    drawPetHead(petId, mood) +
    drawHat(petId, hatSvg)
  );
}

// One sheet a mood: a row for each pet, and every hat and outfit across the columns.
for (const mood of PET_MOODS) {
  test(`wardrobe-${mood}`, async () => {
    const cells = PET_IDS.flatMap((petId, rowIndex) =>
      hatSvgs.map((hatSvg, columnIndex) => {
        const pet = drawDressedPet(petId, mood, hatSvg, outfits[columnIndex % outfits.length]);
        return `<g transform="translate(${columnIndex * 200} ${rowIndex * 240})">${pet}</g>`;
      }),
    );
    const sheet = createSvg(hatSvgs.length * 200, PET_IDS.length * 240, cells.join(''), 0.75);
    await mkdir('screenshots', { recursive: true });
    await sharp(Buffer.from(sheet))
      .flatten({ background: '#DDEBF5' })
      .toFile(`screenshots/wardrobe-${mood}.png`);
  });
}
