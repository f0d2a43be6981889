import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawMirrored,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';

function drawGlow(id: string, color: string, x: number, y: number, radius: number, opacity: number): string {
  return `<radialGradient id="${id}"><stop stop-color="${color}" stop-opacity="${opacity}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

/** Draws a banded planet of radius 12 around the origin. */
function drawPlanet(id: string, colors: readonly string[], hasRing: boolean): string {
  const drawRing = (sweepFlag: number): string =>
    hasRing
      ? `<path d="M-15 0A15 4.5 0 0 ${sweepFlag} 15 0" transform="rotate(-32)" fill="none" stroke="#FFF0B8" stroke-width="2.2"/>`
      : '';
  return `${defineGradient(id, ...colors)}<clipPath id="${id}-clip"><circle r="12"/></clipPath>${drawRing(1)}
    <g transform="scale(${hasRing ? 0.85 : 1})"><g clip-path="url(#${id}-clip)"><circle r="12" fill="url(#${id})"/>
      <path d="M-13-3q7 2 13-2t13-3M-13 6q8 1 14-2t12-3" fill="none" stroke="#fff" stroke-width="2.4" opacity=".3"/>
      <path d="M6-12A14 14 0 0 1-11 7L0 18L18 6z" fill="#1B1456" opacity=".25"/></g></g>${drawRing(0)}`;
}

const backdrop = createBackdrop(`
  ${defineGradient('space', '#120E3F', '#251A73', '#47249A', '#7A32A8')}${defineGradient('moon', '#B9A7F5', '#6F58C9')}
  <rect width="480" height="920" fill="url(#space)"/>
  ${drawGlow('pink', '#FF5FB0', 430, 560, 230, 0.45)}${drawGlow('teal', '#21D4E8', 30, 400, 220, 0.35)}${drawGlow('dawn', '#FFB36B', 240, 900, 260, 0.5)}
  ${drawRepeated(90, (index) => `<circle cx="${(index * index * 37 + index * 91) % 480}" cy="${(index * 173) % 800}" r="${0.7 + (index % 3) * 0.45}" fill="#fff" opacity="${0.35 + (index % 4) * 0.15}"/>`)}
  ${drawRepeated(10, (index) => `<path transform="translate(${(index * 197 + 40) % 480} ${(index * 263 + 90) % 760})" d="M0-7q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7" fill="#FFE9A3" opacity=".8"/>`)}
  <g transform="translate(424 590) scale(4.4)" opacity=".8">${drawPlanet('near', ['#FFB873', '#E2588F'], true)}</g>
  <g transform="translate(66 520) scale(2.2)" opacity=".75">${drawPlanet('far', ['#7BEAD8', '#2C8FD6'], false)}</g>
  <g opacity=".85">${drawScenery('flying-saucer', 100, 690, 40)}${drawScenery('satellite', 452, 380, 40)}${drawScenery('comet', 26, 300, 44)}</g>
  <path d="M0 836Q240 770 480 836V920H0z" fill="url(#moon)" stroke="#DCD2FF" stroke-width="3"/>
  ${drawRepeated(9, (index) => `<ellipse cx="${24 + index * 55}" cy="${846 + ((index * 29) % 52)}" rx="${13 + (index % 3) * 5}" ry="${4 + (index % 3) * 1.5}" fill="#5B45B3" stroke="#CBBEFB" stroke-width="1.5" opacity=".7"/>`)}
`);

const starTile = createSvg(
  480,
  480,
  drawRepeated(
    26,
    (index) =>
      `<path d="M${(index * index * 29 + index * 113 + 12) % 480} ${4 + ((index * 157) % 440)}v${6 + (index % 4) * 8}" stroke="${index % 3 ? '#fff' : '#8BEFFF'}" stroke-width="${1.4 + (index % 2)}" opacity=".45"/>`,
  ),
  1.5,
);

const HULL_OUTLINE = 'M46 2C70 18 79 44 76 70Q74 90 66 102H26Q18 90 16 70C13 44 22 18 46 2z';
const rocket = createSvg(
  92,
  116,
  `${defineGradient('hull', '#FFFFFF', '#D3DEF2')}${defineGradient('trim', '#FF7A6B', '#E23B4E')}${defineGradient('glass', '#C8F4FF', '#5CC6F0')}
  <clipPath id="hull-clip"><path d="${HULL_OUTLINE}"/></clipPath>
  ${drawMirrored(
    46,
    `<path d="M6 102h10l2 8H4z" fill="#77839E" stroke="#414B66" stroke-width="1.5"/>
    <path d="M11 60q10 8 14 22v21H2V82q1-14 9-22z" fill="url(#trim)" stroke="#9E2238" stroke-width="2"/><path d="M4 93h18" stroke="#FFD54A" stroke-width="4" stroke-linecap="butt"/>`,
  )}
  <path d="M34 100h24l4 11H30z" fill="#77839E" stroke="#414B66" stroke-width="2"/>
  <g clip-path="url(#hull-clip)"><rect width="92" height="116" fill="url(#hull)"/><path d="M0 0H92V30Q46 16 0 30zM0 90q46 8 92 0v20H0z" fill="url(#trim)"/></g>
  <path d="${HULL_OUTLINE}" fill="none" stroke="#5B6790" stroke-width="2"/><path d="M43 10q-5 4-8 8" stroke="#fff" stroke-width="3" opacity=".7"/>
  <circle cx="46" cy="56" r="25" fill="url(#glass)" stroke="#F5B321" stroke-width="4"/>`,
);

const flame = createSvg(
  32,
  56,
  `${defineGradient('fire', '#FFC93C', '#FF6A2B', '#FF3D7F')}
  <path d="M5 0H27Q36 22 16 56Q-4 22 5 0z" fill="url(#fire)"/><path d="M10 0H22Q26 16 16 34Q6 16 10 0z" fill="#FFF7CF"/>`,
);

const gate = createSvg(
  90,
  90,
  `${defineGradient('ring', '#8CF5FF', '#1E9BE8')}${defineGradient('portal', '#141046', '#33249A')}
  <circle cx="45" cy="45" r="42" fill="url(#ring)" stroke="#0F5FA8" stroke-width="2"/>
  <circle cx="45" cy="45" r="31" fill="url(#portal)" stroke="#0F5FA8" stroke-width="2"/>
  ${drawRepeated(4, (index) => `<g transform="rotate(${index * 90 + 45} 45 45)"><rect x="38" y="1" width="14" height="14" rx="4" fill="#F3F0FF" stroke="#6B5BD0" stroke-width="1.5"/><circle cx="45" cy="8" r="3.2" fill="#FF5FB0"/></g><circle transform="rotate(${index * 90} 45 45)" cx="45" cy="8.5" r="2.2" fill="#fff"/>`)}`,
);

const gateHalo = createSvg(
  116,
  116,
  `<circle cx="58" cy="58" r="56" fill="#FFD54A" opacity=".3"/><circle cx="58" cy="58" r="49" fill="#FFD54A"/>`,
);

function drawAsteroidHalf(clipOutline: string): string {
  const craters = [
    [38, 24, 8],
    [100, 20, 6],
    [112, 76, 8],
    [52, 82, 6],
    [15, 56, 4],
  ];
  return createSvg(
    144,
    100,
    `${defineGradient('rock', '#9A6A5C', '#5A3A4C')}<clipPath id="half"><path d="${clipOutline}"/></clipPath>
    <g clip-path="url(#half)">
      <path d="M4 48Q6 26 24 16Q40 2 66 5Q92-2 114 12Q138 22 139 46Q144 70 122 86Q102 100 74 95Q44 102 24 84Q2 72 4 48z" fill="url(#rock)" stroke="#F0B98F" stroke-width="3"/>
      ${craters.map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="#4A2E40" stroke="#B5836E" stroke-width="2" opacity=".7"/>`).join('')}
    </g>`,
  );
}

const PLANET_COLORS = [
  ['#F2F2FA', '#A5A9C9'],
  ['#FF9B6B', '#D9443C'],
  ['#FFD98A', '#E08E3C'],
  ['#8FF0D8', '#1FA79A'],
  ['#8EC5FF', '#3A62E0'],
  ['#FFA8DA', '#DB4A9B'],
  ['#C9F27A', '#4DAE45'],
  ['#D2B0FF', '#8250E0'],
  ['#A5F1FF', '#2CAAD8'],
];

const planets = createSvg(
  290,
  60,
  `${PLANET_COLORS.map((colors, index) => {
    const direction = index % 2 ? 1 : -1;
    return `<g transform="translate(${14.5 + index * 29} ${30 - direction * 13})">
      <path d="M0 0l29 ${direction * 26}" stroke="#fff" stroke-width="2" stroke-dasharray="0.1 4.5"/>${drawPlanet(`planet${index}`, colors, index % 3 === 2)}</g>`;
  }).join('')}${drawScenery('sun-with-face', 275.5, 31, 31)}`,
  3,
);

export const area: ArtArea = {
  drawings: {
    backdrop,
    starTile,
    rocket,
    flame,
    gate,
    gateHalo,
    planets,
    // The halves overlap by two units, so that no seam shows while they are joined.
    asteroidLeft: drawAsteroidHalf('M0 0H77L65 24L81 44L65 66L77 100H0z'),
    asteroidRight: drawAsteroidHalf('M144 0H75L63 24L79 44L63 66L75 100H144z'),
  },
};
