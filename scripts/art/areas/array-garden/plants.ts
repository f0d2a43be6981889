import { createSvg, defineGradient, drawMirrored, drawRepeated } from '../../svg';

const LEAF_STYLE = 'fill="url(#leaf)" stroke="#2C7A2E" stroke-width="1.4"';
const MOUND = '<path d="M11 43q15-13 30 0q-15 5-30 0z" fill="#B27B45" stroke="#5E3718" stroke-width="1.2"/>';

/** Repeats `plant` in five cells of 52 × 48 units. */
function createStrip(plant: string, ...cropColors: string[]): string {
  const cells = drawRepeated(5, (index) => `<g transform="translate(${index * 52} 0)">${plant}</g>`);
  return createSvg(
    260,
    48,
    `${defineGradient('leaf', '#B4F26B', '#4DBB45')}${defineGradient('crop', ...cropColors)}${cells}`,
    2,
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
  sprouts: createStrip(
    `<path d="M26 39V24" stroke="#7ED957" stroke-width="4"/>${drawMirrored(26, `<path d="M26 27Q10 28 9 12Q25 10 26 27z" ${LEAF_STYLE}/>`)}${MOUND}`,
  ),
  carrots: createStrip(
    `<g transform="rotate(18 26 26)">${drawMirrored(26, `<path d="M26 17Q14 15 14 5Q24 5 26 17z" ${LEAF_STYLE}/>`)}<path d="M26 17Q19 8 26 1Q33 8 26 17z" ${LEAF_STYLE}/>
    <path d="M16 21q0-7 10-7t10 7q-2 15-10 26q-8-11-10-26z" fill="url(#crop)" stroke="#B5500A" stroke-width="1.5"/><path d="M18 24h6M28 30h5M22 36h4" stroke="#C95F10" stroke-width="1.5"/></g>`,
    '#FFB347',
    '#FF7A1A',
  ),
  pumpkins: createStrip(
    `<path d="M26 16q-1-7 4-9" fill="none" stroke="#59B847" stroke-width="4.5"/>
    <g fill="url(#crop)" stroke="#B5500A" stroke-width="1.5">${drawMirrored(26, '<ellipse cx="17" cy="30" rx="12" ry="14.5"/>')}<ellipse cx="26" cy="30" rx="9.5" ry="15.5"/></g>
    <path d="M10 27q1-5 4-7" fill="none" stroke="#FFE2A8" stroke-width="2.2"/><path d="M25 14Q16 16 13 8Q22 5 25 14z" ${LEAF_STYLE}/>`,
    '#FFC247',
    '#F57F17',
  ),
  tomatoes: createStrip(
    `<ellipse cx="26" cy="29" rx="19" ry="16.5" fill="url(#crop)" stroke="#9E1F22" stroke-width="1.5"/><path d="M12 28q1-5 4-7" fill="none" stroke="#FFD0C7" stroke-width="2.6"/>
    <path d="M24 12l1-7h3v7l10-1l-6 5l4 6l-9-3l-7 4l1-7l-7-4z" ${LEAF_STYLE}/>`,
    '#FF7461',
    '#E22F32',
  ),
  cabbages: createStrip(
    `<circle cx="26" cy="24" r="16" fill="url(#crop)" stroke="#3F9440" stroke-width="1.5"/><path d="M17 12q13 4 13 24M36 13q-6 2-9 7" fill="none" stroke="#6DBF5A" stroke-width="1.5"/>
    ${drawMirrored(26, `<path d="M28 45Q4 46 4 21Q22 20 28 45z" ${LEAF_STYLE}/><path d="M23 41L10 27" stroke="#E3FBC0" stroke-width="1.4"/>`)}`,
    '#EEFFCB',
    '#9EE07A',
  ),
  sunflower: createFlower(12, 3.8, '#FFD02E', '#D98E04'),
  pinkFlower: createFlower(7, 6, '#FF8FC2', '#CF3F86'),
};
