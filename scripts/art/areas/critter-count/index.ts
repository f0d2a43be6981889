import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawCloud,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';

function drawDaisy(x: number, y: number, color: string): string {
  const petals = drawRepeated(
    5,
    (index) => `<circle transform="rotate(${index * 72})" cy="-3.6" r="2.6" fill="${color}"/>`,
  );
  return `<g transform="translate(${x} ${y})">${petals}<circle r="2" fill="#FFC928"/></g>`;
}

const POND_OUTLINE = 'M-74 0q0-26 44-28q30-14 66-4q42 6 38 32q-2 30-62 28q-86 6-86-28z';
const pond = `<g transform="translate(338 508)"><path d="${POND_OUTLINE}" fill="#A5E4F5" stroke="#EAD9A6" stroke-width="9"/>
  <path d="M-48 0q6 4 12 0t12 0M4 14q6 4 12 0t12 0M-8-16q6 4 12 0" fill="none" stroke="#fff" stroke-width="2"/>
  <path d="M42-8l12-4a14 7 0 1 0 0 7z" fill="#62C372"/>${drawDaisy(38, -11, '#FFB8D4')}
  ${drawRepeated(3, (index) => `<g transform="translate(${60 + index * 6} -20) rotate(${index * 10 - 8})"><path d="M0 0v-30" stroke="#3E9B4C" stroke-width="2"/><path d="M0-18v-8" stroke="#9A6538" stroke-width="5"/></g>`)}</g>`;
const steppingStones = drawRepeated(
  8,
  (index) =>
    `<ellipse cx="${150 + 34 * Math.sin(index * 0.8)}" cy="${338 + index * 33}" rx="${17 + index}" ry="${8 + index / 2}" fill="#F1E9CF" stroke="#CFC9A0" stroke-width="2"/>`,
);

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#63C9F5', '#DDF6FF')}${defineGradient('meadow', '#D2F29A', '#B0E585', '#58B95F')}
  <rect width="480" height="260" fill="url(#sky)"/>
  ${drawCloud(110, 110, 1)}${drawCloud(370, 140, 0.8)}
  <path d="M0 215q90-60 190-10t290-14v90H0z" fill="#8ED39B"/>
  ${drawRepeated(9, (index) => drawScenery('deciduous-tree', 10 + index * 58, 239, 62 + (index % 3) * 12))}
  <rect y="232" width="480" height="688" fill="url(#meadow)"/>
  ${drawRepeated(9, (index) => `<ellipse cx="${(index * 173) % 480}" cy="${350 + index * 58}" rx="${70 + (index % 3) * 22}" ry="20" fill="#F2FFC9" opacity=".28"/>`)}
  ${drawRepeated(60, (index) => `<path transform="translate(${(index * 131) % 480} ${300 + ((index * 89) % 610)})" d="M-5 0l-3-7M0 0v-10M5 0l3-7" stroke="#4FAE55" stroke-width="2" opacity=".5"/>`)}
  ${drawRepeated(34, (index) => drawDaisy((index * 107 + 30) % 480, 325 + ((index * 151) % 580), index % 3 ? '#fff' : '#FFD3E4'))}
  ${steppingStones}${pond}${drawScenery('mushroom', 84, 520, 28)}
  ${drawScenery('mushroom', 394, 874, 40)}${drawScenery('mushroom', 28, 640, 44)}${drawScenery('rock', 452, 700, 44)}
  ${drawScenery('herb', 26, 860, 52)}${drawScenery('four-leaf-clover', 452, 560, 32)}${drawScenery('wood', 456, 860, 46)}
`);

const fence = createSvg(
  540,
  60,
  `<path d="M0 19h540M0 38h540" stroke="#DCCBA8" stroke-width="6"/>
  ${drawRepeated(27, (index) => `<path d="M${3 + index * 20} 52V9l7-8l7 8v43z" fill="#FFFDF5" stroke="#CDB98F" stroke-width="1.2"/>`)}
  <path d="M0 50${'q15-7 30 0'.repeat(18)}v6${'q-15 6-30 0'.repeat(18)}z" fill="#9A6538"/>`,
  2,
);

const net = createSvg(
  58,
  58,
  `<path d="M4 55l22-26" stroke="#8A5426" stroke-width="5"/>
  <path d="M27 28q22 26 28 12q4-14-8-35z" fill="#fff" opacity=".85"/>
  <path d="M33 32l17-20M40 38l13-17M46 42l9-12M34 20l19 21M41 12l14 20" stroke="#8FB4C4" stroke-width="1"/>
  <ellipse cx="36" cy="17" rx="17" ry="9" transform="rotate(-50 36 17)" fill="#E4F7FF" stroke="#EF6A4C" stroke-width="3.5"/>`,
);

const basket = createSvg(
  58,
  58,
  `${drawRepeated(7, (index) => `<circle cx="${11 + index * 6}" cy="${index % 2 ? 23 : 28}" r="7" fill="#C2185B" stroke="#fff" stroke-width="1.2"/>`)}
  <path d="M5 33h48l-6 23H11z" fill="#E3A65B" stroke="#8A5426" stroke-width="2"/>
  <path d="M8 42h42M10 49h38M19 35l2 20M29 35v20M39 35l-2 20" stroke="#B9772F" stroke-width="1.5"/>
  <rect x="2" y="29" width="54" height="7" rx="3.5" fill="#C9853F" stroke="#8A5426" stroke-width="2"/>`,
);

const VINE_LEAVES = [
  [12, 15, -150],
  [22, 15, -50],
  [28, 17, 120],
  [44, 28, 10],
  [44, 38, 60],
];
const vine = createSvg(
  54,
  54,
  `<path d="M4 17q14-6 26 0t14 22" fill="none" stroke="#2F8F46" stroke-width="2.5"/>
  ${VINE_LEAVES.map(([x, y, angle]) => `<path transform="translate(${x} ${y}) rotate(${angle})" d="M0 0q4-7 11 0q-7 7-11 0" fill="#4FC061" stroke="#2F8F46"/>`).join('')}
  <g transform="translate(41 17) scale(1.5)">${drawDaisy(0, 0, '#FF9EC4')}</g>`,
);

// It faces left, like the emoji critters.
const WORM_SPINE = 'M41 30q-3 9-9 6t-7-10q-3-6-7 2t-7-4V14';
const worm = createSvg(
  48,
  48,
  `<g fill="none"><path d="${WORM_SPINE}" stroke="#A8325E" stroke-width="12"/><circle cx="11" cy="13" r="9.5" fill="#A8325E"/>
  <path d="${WORM_SPINE}" stroke="#F9A1BC" stroke-width="9"/><path d="${WORM_SPINE}" stroke="#E9799F" stroke-width="9" stroke-dasharray="1 5" stroke-linecap="butt"/></g>
  <circle cx="11" cy="13" r="8" fill="#F9A1BC"/>
  ${drawRepeated(2, (index) => `<circle cx="${7.5 + index * 6}" cy="11" r="2.8" fill="#fff"/><circle cx="${7 + index * 6}" cy="11" r="1.6" fill="#1F2937"/>`)}
  <path d="M8 16q2.5 2.5 5 0" fill="none" stroke="#A8325E" stroke-width="1.2"/>`,
  4,
);

export const area: ArtArea = {
  drawings: { backdrop, fence, net, basket, vine, worm },
  emoji: {
    ladybug: '1f41e',
    bee: '1f41d',
    snail: '1f40c',
    ant: '1f41c',
    turtle: '1f422',
    butterfly: '1f98b',
    sunflower: '1f33b',
    tulip: '1f337',
    rose: '1f339',
  },
};
