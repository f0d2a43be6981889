import { createSvg, defineGradient, drawMirrored, drawRepeated } from '../../svg';

const LEAF_STYLE = 'fill="url(#leaf)" stroke="#2C7A2E" stroke-width="1.4"';

/** Draws `body` in a square of 52 units, with a smiling face centered at (26, `faceY`). */
function createCrop(body: string, faceY: number, ...cropColors: string[]): string {
  return createSvg(
    52,
    52,
    `${defineGradient('leaf', '#B4F26B', '#4DBB45')}${defineGradient('crop', ...cropColors)}
    <g transform="translate(-2.6 -.8) scale(1.1)">${body}<g transform="translate(0 ${faceY})">
    ${drawMirrored(26, '<ellipse cx="21" cy="-1" rx="2" ry="2.5" fill="#3B2012"/><circle cx="21.5" cy="-2" r=".8" fill="#fff"/><ellipse cx="18" cy="3" rx="2.2" ry="1.4" fill="#FFB3A6" opacity=".85"/>')}
    <path d="M23 2.4h6q-.5 4-3 4t-3-4z" fill="#6B1F14"/></g></g>`,
    3.5,
  );
}

function createFlower(petalCount: number, petalWidth: number, petalColor: string, edgeColor: string): string {
  return createSvg(
    44,
    44,
    `${drawRepeated(petalCount, (index) => `<ellipse transform="rotate(${(index * 360) / petalCount} 22 22)" cx="22" cy="9" rx="${petalWidth}" ry="8" fill="${petalColor}" stroke="${edgeColor}"/>`)}
    <circle cx="22" cy="22" r="9.5" fill="#FFE9A8" stroke="#B9772A" stroke-width="1.4"/>
    ${drawMirrored(22, '<circle cx="18.5" cy="20.5" r="1.3" fill="#5A3416"/>')}<path d="M18.5 25q3.5 3 7 0" fill="none" stroke="#5A3416" stroke-width="1.3"/>`,
  );
}

export const plantDrawings = {
  carrots: createCrop(
    `${drawMirrored(26, `<path d="M26 16Q12 15 11 4Q24 4 26 16z" ${LEAF_STYLE}/>`)}<path d="M26 16Q18 8 26 1.5Q34 8 26 16z" ${LEAF_STYLE}/>
    <path d="M12.5 22q0-9 13.5-9t13.5 9q-2 15-13.5 25q-11.5-10-13.5-25z" fill="url(#crop)" stroke="#B5500A" stroke-width="1.5"/><path d="M29 34h4M22 38h4" stroke="#C95F10" stroke-width="1.5"/>`,
    23,
    '#FFB347',
    '#FF7A1A',
  ),
  pumpkins: createCrop(
    `<path d="M26 16q-1-7 4-9" fill="none" stroke="#59B847" stroke-width="4.5"/>
    <g fill="url(#crop)" stroke="#B5500A" stroke-width="1.5">${drawMirrored(26, '<ellipse cx="17" cy="30" rx="12" ry="14.5"/>')}<ellipse cx="26" cy="30" rx="9.5" ry="15.5"/></g>
    <path d="M10 27q1-5 4-7" fill="none" stroke="#FFE2A8" stroke-width="2.2"/><path d="M25 14Q16 16 13 8Q22 5 25 14z" ${LEAF_STYLE}/>`,
    30,
    '#FFC247',
    '#F57F17',
  ),
  tomatoes: createCrop(
    `<ellipse cx="26" cy="29" rx="19" ry="16.5" fill="url(#crop)" stroke="#9E1F22" stroke-width="1.5"/><path d="M12 28q1-5 4-7" fill="none" stroke="#FFD0C7" stroke-width="2.6"/>
    <path d="M24 12l1-7h3v7l10-1l-6 5l4 6l-9-3l-7 4l1-7l-7-4z" ${LEAF_STYLE}/>`,
    31,
    '#FF7461',
    '#E22F32',
  ),
  cabbages: createCrop(
    `<circle cx="26" cy="24" r="16" fill="url(#crop)" stroke="#3F9440" stroke-width="1.5"/><path d="M18 11q6 0 9 4M34 11q-4 1-7 4" fill="none" stroke="#6DBF5A" stroke-width="1.5"/>
    ${drawMirrored(26, `<path d="M28 45Q4 46 4 23Q22 26 28 45z" ${LEAF_STYLE}/><path d="M22 41L10 30" stroke="#E3FBC0" stroke-width="1.4"/>`)}`,
    20,
    '#EEFFCB',
    '#9EE07A',
  ),
  sunflower: createFlower(12, 3.8, '#FFD02E', '#D98E04'),
  pinkFlower: createFlower(7, 6, '#FF8FC2', '#CF3F86'),
};
