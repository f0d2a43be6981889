import { createSvg, drawMirrored, drawRepeated } from '../../svg';

interface PuppetLook {
  skin: string;
  shirt: string;
  /** Drawn behind the head. */
  backHair?: string;
  frontHair: string;
  hairColor: string;
  hasDress?: boolean;
}

const OUTLINE = 'stroke="#4A2C22" stroke-width="1.2"';
const PARTED_HAIR = '<path d="M18 29C15 2 61 2 58 29Q46 26 38 16Q30 26 18 29z"/>';

/** A jointed marionette. Its strings meet the hands at x 8 and 68. */
function drawPuppet({ skin, shirt, backHair = '', frontHair, hairColor, hasDress }: PuppetLook): string {
  const limbs = `<rect x="28" y="76" width="7" height="18" rx="3" fill="${skin}" ${OUTLINE}/><circle cx="31.5" cy="87" r="1.2" fill="#4A2C22"/>
    <path d="M22 98q0-7 8-6h6v6z" fill="#E5484D" ${OUTLINE}/>
    <path d="M28 55L17 63L9 56" fill="none" stroke="#4A2C22" stroke-width="8.4"/><path d="M28 55L17 63L9 56" fill="none" stroke="${shirt}" stroke-width="6"/>
    <circle cx="8" cy="54" r="5" fill="${skin}" ${OUTLINE}/><circle cx="18.5" cy="32" r="4" fill="${skin}" ${OUTLINE}/>`;
  const body = hasDress
    ? `<path d="M28 50h20l10 31q-20 6-40 0z" fill="${shirt}" ${OUTLINE}/>`
    : `<path d="M25 72h26v12H40l-2-4l-2 4H25z" fill="#3B5BA9" ${OUTLINE}/><path d="M27 50h22l4 27H23z" fill="${shirt}" ${OUTLINE}/>`;
  const halfFace = `<ellipse cx="30.5" cy="32" rx="3.6" ry="4.2" fill="#fff"/><circle cx="31" cy="32.4" r="2.7" fill="#2B1B17"/><circle cx="31.8" cy="31.2" r=".9" fill="#fff"/>
    <circle cx="25" cy="39" r="3.4" fill="#FF6F7D" opacity=".55"/>`;
  return createSvg(
    76,
    100,
    `<g fill="${hairColor}" ${OUTLINE}>${backHair}</g>${drawMirrored(38, limbs)}${body}
    <circle cx="38" cy="31" r="20" fill="${skin}" ${OUTLINE}/>${drawMirrored(38, halfFace)}
    <path d="M32.5 40q5.5 9 11 0z" fill="#8E2433"/><g fill="${hairColor}" ${OUTLINE}>${frontHair}</g>`,
    2.3,
  );
}

export const puppetDrawings = {
  puppetPuffs: drawPuppet({
    skin: '#A86B45',
    shirt: '#FFC83D',
    hairColor: '#2E1D1A',
    backHair: drawMirrored(38, '<circle cx="19" cy="12" r="10"/>'),
    frontHair: PARTED_HAIR,
    hasDress: true,
  }),
  puppetBraids: drawPuppet({
    skin: '#FFD9BC',
    shirt: '#34C48B',
    hairColor: '#D9662B',
    backHair: drawMirrored(
      38,
      drawRepeated(3, (index) => `<circle cx="${18 - index}" cy="${36 + index * 6}" r="4.5"/>`),
    ),
    frontHair: PARTED_HAIR,
    hasDress: true,
  }),
  puppetBob: drawPuppet({
    skin: '#EDBB8E',
    shirt: '#FF7FAE',
    hairColor: '#33262E',
    backHair: '<path d="M14 47C6-6 70-6 62 47q-24 6-48 0z"/>',
    frontHair: '<path d="M18 25C18 3 58 3 58 25q-20-4-40 0z"/><circle cx="54" cy="15" r="4" fill="#FFD54A"/>',
    hasDress: true,
  }),
  puppetCurls: drawPuppet({
    skin: '#96593A',
    shirt: '#FF8A3D',
    hairColor: '#2E1D1A',
    frontHair: drawRepeated(
      7,
      (index) => `<circle cx="${20 + index * 6}" cy="${11 + (index - 3) ** 2 * 1.2}" r="7" stroke="none"/>`,
    ),
  }),
  puppetCap: drawPuppet({
    skin: '#FFD9BC',
    shirt: '#4FB4F7',
    hairColor: '#E0A93B',
    frontHair: `${PARTED_HAIR}<path d="M18 21C19-1 57-1 58 21z" fill="#E5484D"/><path d="M18 19h44q7 4 0 5H18z" fill="#B92F3A"/>`,
  }),
  puppetFringe: drawPuppet({
    skin: '#D9A06F',
    shirt: '#A78BFA',
    hairColor: '#4A2E20',
    frontHair: '<path d="M18 29Q14 8 34 8l4-5l2 5q22-1 18 21l-5-9q-14 7-29 1z"/>',
  }),
};
