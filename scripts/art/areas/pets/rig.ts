import type { PetId, PetMood } from '../../../../src/data/pets';
import { createSvg, drawMirrored } from '../../svg';
import { SPECIES } from './species';

// Every pet shares this 200 × 240 rig, so one outfit drawing fits all of them.
export const TORSO_PATH = 'M76 146C64 164 60 186 64 202c4 16 20 20 36 20s32-4 36-20c4-16 0-38-12-56z';

/** The left arm is a vertical bar centered on x 72.5, from y `top`, which `transform` rotates into the pose. */
export interface ArmPose {
  top: number;
  length: number;
  transform: string;
}

export const RESTING_ARM: ArmPose = { top: 152, length: 48, transform: 'rotate(32 73 160)' };
export const RAISED_ARM: ArmPose = { top: 160, length: 56, transform: 'rotate(116 73 168)' };

const FEATURE_COLOR = '#33264A';

function drawOpenEyes(offsetX: number, offsetY: number): string {
  const drawEye = (x: number): string => `<g transform="translate(${x + offsetX} ${103 + offsetY})">
    <ellipse rx="9" ry="11" fill="${FEATURE_COLOR}"/><ellipse cy="5.5" rx="5.5" ry="3.5" fill="#6B55A0"/>
    <circle cx="3" cy="-4" r="3.8" fill="#fff"/><circle cx="-3.5" cy="3" r="1.6" fill="#fff"/></g>`;
  return drawEye(76) + drawEye(124);
}

function drawFace(mood: PetMood, eyelidColor = FEATURE_COLOR): string {
  const drawLine = (path: string, width = 2.6, color = FEATURE_COLOR): string =>
    `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
  switch (mood) {
    case 'idle':
      return drawOpenEyes(0, 0) + drawLine('M89 127q5.5 7 11 0q5.5 7 11 0');
    case 'cheering':
      return `${drawMirrored(100, drawLine('M67 106q9-14 18 0', 4, eyelidColor))}
        <path d="M88 126q12 3 24 0c0 22-24 22-24 0z" fill="#8E2444"/><path d="M93 138q7-7 14 0q-7 8-14 0z" fill="#FF8FA6"/>`;
    case 'thinking':
      return drawOpenEyes(2, -2) + drawLine('M68 84q8-5 16-3M118 79q8-4 16 2') + drawLine('M95 130q8 3 14-3');
    case 'asleep':
      return `${drawMirrored(100, drawLine('M67 103q9 10 18 0', 3.5, eyelidColor))}<ellipse cx="100" cy="131" rx="4" ry="4.5" fill="#8E2444"/>
        ${drawLine('M166 58h10l-10 12h10M178 30h15l-15 17h15', 3.5, '#5B8DEF')}`;
  }
}

function drawWithCoat(petId: PetId, body: string): string {
  const { coat, outline } = SPECIES[petId];
  return `<radialGradient id="${petId}" cx=".4" cy=".25" r=".85">
      <stop stop-color="${coat[0]}"/><stop offset=".55" stop-color="${coat[1]}"/><stop offset="1" stop-color="${coat[2]}"/>
    </radialGradient><g fill="url(#${petId})" stroke="${outline}" stroke-width="2.4">${body}</g>`;
}

export function drawLimbs({ top, length, transform }: ArmPose): string {
  const arm = `<rect x="62" y="${top}" width="21" height="${length}" rx="10.5" transform="${transform}"/>`;
  const foot = '<ellipse cx="79" cy="221" rx="18" ry="12"/><path d="M73 226v5M82 227v5" stroke-width="1.8"/>';
  return drawMirrored(100, arm + foot);
}

/** Lays out 200 × 240 `cells` in one row. */
export function createSpriteSheet(cells: string[], pixelsPerUnit = 2.2): string {
  const row = cells.map((cell, index) => `<g transform="translate(${index * 200} 0)">${cell}</g>`);
  return createSvg(cells.length * 200, 240, row.join(''), pixelsPerUnit);
}

export function drawPetBody(petId: PetId, areArmsRaised: boolean): string {
  const { tail, belly, limbs } = SPECIES[petId];
  const limbFill = limbs ? `fill="${limbs}"` : '';
  return drawWithCoat(
    petId,
    `${tail}<g ${limbFill}>${drawLimbs(areArmsRaised ? RAISED_ARM : RESTING_ARM)}</g><path d="${TORSO_PATH}"/>
    <ellipse cx="100" cy="191" rx="22" ry="24" fill="${belly}" stroke="none"/>
    <path d="M73 152q27 20 54 0z" fill="#000" opacity=".12" stroke="none"/>`,
  );
}

export function drawPetHead(petId: PetId, mood: PetMood): string {
  const { ears, markings, nose, eyelidColor } = SPECIES[petId];
  const skull = '<path d="M100 54c36 0 60 24 60 55c0 29-26 45-60 45s-60-16-60-45c0-31 24-55 60-55z"/>';
  const cheeks = drawMirrored(100, '<ellipse cx="61" cy="124" rx="9" ry="6" fill="#FF8FA8" opacity=".7"/>');
  return drawWithCoat(petId, ears + skull + markings) + cheeks + nose + drawFace(mood, eyelidColor);
}

export function drawPet(petId: PetId, mood: PetMood): string {
  return drawPetBody(petId, mood === 'cheering') + drawPetHead(petId, mood);
}
