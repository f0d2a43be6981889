import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawCloud,
  drawMirrored,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';

const RAINBOW_COLORS = ['#FF9AA8', '#FFD08A', '#FFF3A0', '#A9EDB0', '#A9C8FF'];

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#6F8CF0', '#7DB4FA', '#A9DCFF', '#FFE9D2')}${defineGradient('soil', '#9A6338', '#6E4122')}
  <rect width="480" height="740" fill="url(#sky)"/>
  ${drawRepeated(5, (index) => `<circle cx="330" cy="700" r="${230 - index * 11}" fill="none" stroke="${RAINBOW_COLORS[index]}" stroke-width="11" opacity=".55"/>`)}
  ${drawCloud(440, 440, 0.9, 0.7)}${drawCloud(30, 500, 0.9, 0.7)}${drawCloud(230, 372, 0.55, 0.5)}${drawCloud(330, 600, 0.6, 0.7)}
  <path d="M0 668q90-50 200-8t280-26V760H0z" fill="#A5D9B4"/>
  ${drawScenery('house-with-garden', 392, 672, 40)}${drawScenery('deciduous-tree', 430, 668, 34)}${drawScenery('deciduous-tree', 176, 660, 26)}
  <path d="M0 700q130-44 260-14t220-10V760H0z" fill="#F3DC8A"/>
  <path d="M0 722q150-30 280-14t200-6V760H0z" fill="#7FCB72"/>
  <path d="M0 712H480M0 724H480" stroke="#F4E9D8" stroke-width="3"/>
  ${drawRepeated(24, (index) => `<path d="M${index * 21} 734V706l4-5l4 5v28z" fill="#FFF9EE" stroke="#D9C7A8"/>`)}
  ${drawScenery('sunflower', 26, 738, 66)}${drawScenery('sunflower', 452, 738, 72)}${drawScenery('butterfly', 446, 560, 30)}${drawScenery('honeybee', 30, 600, 26)}
  <rect y="732" width="480" height="188" fill="url(#soil)"/>
  <path d="M0 728H480v8${'q-10 12-20 0'.repeat(24)}z" fill="#4FAE4E"/>
  ${drawRepeated(26, (index) => `<ellipse cx="${(index * 97) % 480}" cy="${760 + ((index * 53) % 150)}" rx="${5 + (index % 3) * 3}" ry="3" fill="#553016" opacity=".4"/>`)}
  ${drawScenery('mushroom', 446, 850, 38)}${drawScenery('mushroom', 30, 820, 30)}
`);

function createLeaf(light: string, fill: string, edge: string): string {
  return createSvg(
    306,
    68,
    `${defineGradient('blade', light, fill)}
    <path d="M3 50Q10 36 30 34" fill="none" stroke="${edge}" stroke-width="6"/>
    <path d="M30 34C14 16 44-2 104 2l-5 4Q130 0 162 2l-5 4Q190 0 220 3l-5 4C262 4 280 26 304 38C276 42 262 64 215 61l5 4Q190 68 157 62l5 4Q130 68 99 62l5 4C44 70 14 52 30 34z" fill="url(#blade)" stroke="${edge}" stroke-width="2.5"/>
    <g fill="none" stroke="${edge}" stroke-width="1.6" opacity=".28"><path d="M24 35H186M228 34Q276 32 298 37"/>
    ${drawRepeated(5, (index) => `<path d="M${84 + index * 44} 9q-10 18-32 26q22 8 32 24"/>`)}</g>`,
    2,
  );
}

function createSeed(light: string, fill: string, edge: string): string {
  return createSvg(
    64,
    64,
    `${defineGradient('coat', light, fill)}
    <path d="M32 7C40 2 60 6 61 31C62 52 48 61 32 61S2 52 3 31C4 8 22 2 32 7z" fill="url(#coat)" stroke="${edge}" stroke-width="2.5"/>
    <path d="M10 26q2-11 11-14" fill="none" stroke="#fff" stroke-width="3.5"/>
    <path d="M32 9q0-8 10-8q0 8-10 8" fill="#6CCB5A" stroke="#2B7A33" stroke-width="1.4"/>`,
  );
}

function createFlower(petal: string, edge: string, center: string, centerRadius: number): string {
  return createSvg(
    64,
    64,
    `<g transform="translate(32 32)">
    ${drawRepeated(8, (index) => `<circle cy="-19" r="9" transform="rotate(${index * 45})" fill="${petal}" stroke="${edge}" stroke-width="1.6"/>`)}
    <circle r="${centerRadius}" fill="${center}" stroke="${edge}" stroke-width="1.2"/></g>`,
  );
}

const STALK_PATH = `M50 44${'q-14 35 0 70t0 70'.repeat(4)}`;
const TWINE_PATH = `M50 70${'q24 35 0 70t0 70'.repeat(4)}`;
const TIP_PATH = 'M50 50C58 30 60 8 42 6C28 6 26 24 38 24q6 0 5-7';

const stalk = createSvg(
  96,
  600,
  `
  ${drawRepeated(
    8,
    (
      index,
    ) => `<g transform="translate(46 ${84 + index * 68}) rotate(${index % 2 === 0 ? 14 : -16})" stroke="#2B7A33" stroke-width="2">
    <path d="M0 0C-8-22-30-22-42-12C-34 8-14 12 0 0z" fill="#6CCB5A"/><path d="M0 0L-30-9" stroke-width="1.2"/></g>`,
  )}
  <g fill="none"><path d="${TWINE_PATH}${TIP_PATH}" stroke="#2B7A33" stroke-width="9"/><path d="${STALK_PATH}" stroke="#2B7A33" stroke-width="22"/>
  <path d="${TWINE_PATH}${TIP_PATH}" stroke="#7FD864" stroke-width="5"/><path d="${STALK_PATH}" stroke="#52B84E" stroke-width="17"/>
  <path d="${STALK_PATH}" transform="translate(-3)" stroke="#9BE57F" stroke-width="4"/></g>`,
  2,
);

const pod = createSvg(
  232,
  76,
  `${defineGradient('shell', '#8FDC6E', '#3FA447')}
  <path d="M2 22Q14 22 28 8Q36 2 60 2H176C206 2 216 22 230 26C224 60 206 74 176 74H60C22 74 8 56 2 22z" fill="url(#shell)" stroke="#1F5F28" stroke-width="2.5"/>
  <rect x="18" y="7" width="196" height="60" rx="30" fill="#24702F"/>`,
  2,
);

const cloudCastle = createSvg(
  360,
  78,
  `${defineGradient('cloud', '#FFFFFF', '#FFFFFF', '#DCE8FF')}
  <g stroke="#7460B8" stroke-width="1.4"><rect x="308" y="22" width="34" height="36" fill="#EFE7FF"/>
  <rect x="318" y="14" width="14" height="20" fill="#EFE7FF"/><path d="M315 15L325 1l10 14z" fill="#FF8AC4"/>
  ${drawMirrored(325, '<rect x="299" y="22" width="13" height="36" fill="#DDD0FF"/><path d="M296 23l9.5-15l9.5 15z" fill="#FF8AC4"/><path d="M305.5 29v5" stroke-width="3"/>')}
  <path d="M319 58V44a6 6 0 0 1 12 0v14z" fill="#FFD54A"/></g>
  ${drawRepeated(8, (index) => `<ellipse cx="${32 + index * 34}" cy="${50 - (index % 2) * 6}" rx="29" ry="${22 + (index % 2) * 6}" fill="url(#cloud)"/>`)}
  ${drawRepeated(3, (index) => `<ellipse cx="${290 + index * 24}" cy="63" rx="21" ry="11" fill="url(#cloud)"/>`)}`,
  2,
);

const goldenEgg = createSvg(
  22,
  28,
  `${defineGradient('gold', '#FFF09A', '#FFB300')}
  <path d="M11 1.5C17 1.5 20.5 11 20.5 17a9.5 9.5 0 0 1-19 0C1.5 11 5 1.5 11 1.5z" fill="url(#gold)" stroke="#B96A00" stroke-width="1.5"/>
  <path d="M6 13q1-5 4-7" fill="none" stroke="#fff" stroke-width="2"/>`,
);

export const area: ArtArea = {
  drawings: {
    backdrop,
    cloudCastle,
    goldenEgg,
    pod,
    stalk,
    youngLeaf: createLeaf('#E4F9C8', '#BDEB98', '#4C9A43'),
    grownLeaf: createLeaf('#8FE26C', '#45B84C', '#1F6E2B'),
    wiltedLeaf: createLeaf('#EBD49A', '#C9A15E', '#7D5A26'),
    yellowSeed: createSeed('#FFF3BD', '#FFD54A', '#B07C00'),
    pinkSeed: createSeed('#FFE6F1', '#FFA8CE', '#C2447F'),
    blueSeed: createSeed('#E3F5FF', '#93D4FF', '#2878B8'),
    signFlower: createFlower('#D9C8FF', '#7460B8', '#FFFFFF', 19),
    blossom: createFlower('#FF8AC4', '#B83280', '#FFE873', 12),
    goose: createSvg(
      46,
      46,
      `<circle cx="23" cy="23" r="22" fill="#FFD54A" stroke="#B96A00" stroke-width="1.5"/>${drawScenery('goose', 23, 39, 34)}`,
    ),
  },
};
