import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawCloud,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';
import { critterDrawings } from './critters';

function drawDaisy(x: number, y: number, color: string): string {
  const petals = drawRepeated(
    5,
    (index) => `<circle transform="rotate(${index * 72})" cy="-3.6" r="2.6" fill="${color}"/>`,
  );
  return `<g transform="translate(${x} ${y})">${petals}<circle r="2" fill="#FFC928"/></g>`;
}

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#63C9F5', '#DDF6FF')}${defineGradient('meadow', '#D2F29A', '#B0E585', '#58B95F')}
  <rect width="480" height="260" fill="url(#sky)"/>
  ${drawCloud(110, 110, 1)}${drawCloud(370, 140, 0.8)}
  <path d="M0 215q90-60 190-10t290-14v90H0z" fill="#8ED39B"/>
  ${drawRepeated(9, (index) => drawScenery('deciduous-tree', 10 + index * 58, 239, 62 + (index % 3) * 12))}
  <rect y="232" width="480" height="688" fill="url(#meadow)"/>
  ${drawRepeated(9, (index) => `<ellipse cx="${(index * 173) % 480}" cy="${350 + index * 58}" rx="${70 + (index % 3) * 22}" ry="20" fill="#F2FFC9" opacity=".28"/>`)}
  ${drawRepeated(22, (index) => `<path transform="translate(${(index * 131) % 480} ${300 + ((index * 89) % 610)})" d="M-5 0l-3-7M0 0v-10M5 0l3-7" stroke="#4FAE55" stroke-width="2" opacity=".5"/>`)}
  ${drawRepeated(12, (index) => drawDaisy((index * 107 + 30) % 480, 325 + ((index * 151) % 580), index % 3 ? '#fff' : '#FFD3E4'))}
  ${drawScenery('mushroom', 394, 874, 40)}${drawScenery('mushroom', 28, 640, 44)}${drawScenery('rock', 452, 700, 44)}
  ${drawScenery('herb', 26, 860, 52)}
`);

const fence = createSvg(
  540,
  60,
  `<path d="M0 19h540M0 38h540" stroke="#DCCBA8" stroke-width="6"/>
  ${drawRepeated(27, (index) => `<path d="M${3 + index * 20} 52V9l7-8l7 8v43z" fill="#FFFDF5" stroke="#CDB98F" stroke-width="1.2"/>`)}
  <path d="M0 50${'q15-7 30 0'.repeat(18)}v6${'q-15 6-30 0'.repeat(18)}z" fill="#9A6538"/>`,
  1.5,
);

const net = createSvg(
  100,
  100,
  `<path d="M6 94l36-36" stroke="#8A5426" stroke-width="8"/><clipPath id="hoop"><circle cx="64" cy="36" r="32"/></clipPath>
  <g clip-path="url(#hoop)"><rect width="100" height="100" fill="#fff" opacity=".85"/>
  ${drawRepeated(12, (index) => `<path d="M${index * 12 - 36} 0l72 72m0-72l-72 72" stroke="#8FB4C4"/>`)}</g>
  <circle cx="64" cy="36" r="32" fill="none" stroke="#EF6A4C" stroke-width="6"/>`,
  1.5,
);

function drawBerry(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})"><path d="M0-8c14-4 13 14 0 19c-13-5-14-23 0-19z" fill="#E5214F" stroke="#fff" stroke-width="1.8"/>
  <path d="M-4-1v1M4-1v1M0 2v1M-3 5v.5M3 5v.5" stroke="#FFE9A8" stroke-width="1.4"/><path d="M-7-9l5 .5l2-3l2 3l5-.5l-3 4l-4-1l-4 1z" fill="#3FAE4E" stroke="#1E7F3C"/></g>`;
}

function drawLeafBoat(berries: string): string {
  return createSvg(
    84,
    56,
    `<ellipse cx="42" cy="49" rx="36" ry="6" fill="#fff" opacity=".55"/>${berries}
    <path d="M3 30q36 16 78 0q-8 22-39 22T3 30z" fill="#58C766" stroke="#1E7F3C" stroke-width="2"/><path d="M14 39q28 11 56 0" fill="none" stroke="#B9F0A8" stroke-width="1.5"/>`,
  );
}

const berry = createSvg(26, 26, drawBerry(13, 13, 1), 4);
const berryLeaf = drawLeafBoat(drawBerry(42, 26, 1.25));
const bunchLeaf = drawLeafBoat(
  drawRepeated(5, (index) => drawBerry(20 + index * 11, index % 2 === 0 ? 29 : 13, 1)),
);

const brook = createSvg(
  540,
  72,
  `${defineGradient('water', '#8FDDF7', '#45B2E8')}
  <path d="M-30 7${'q25-6 50 0t50 0'.repeat(6)}v58${'q-25 6-50 0t-50 0'.repeat(6)}z" fill="url(#water)" stroke="#EAD9A6" stroke-width="5"/>
  ${drawRepeated(12, (index) => `<path d="M${index * 46} ${20 + ((index * 13) % 36)}q6 4 12 0t12 0" fill="none" stroke="#fff" stroke-width="2" opacity=".7"/>`)}`,
  1,
);

const catapult = createSvg(
  160,
  74,
  `<path d="M36 38l16 5l-20 6l20 6l-20 6l16 6M112 38l12 5l-16 6l16 6l-16 6l12 6" fill="none" stroke="#4E5A78" stroke-width="3.5"/>
  <g stroke="#6B3E19" stroke-width="2"><rect x="20" y="65" width="120" height="8" rx="4" fill="#C9853F"/>
  <rect x="2" y="2" width="156" height="38" rx="13" fill="#E3A65B"/><rect x="7" y="4" width="146" height="31" rx="10" fill="#7A4A22"/>
  <rect x="58" y="41" width="44" height="30" rx="10" fill="#FFF6DD"/></g>
  ${drawRepeated(20, (index) => `<circle cx="${16 + (index % 10) * 13.5 + (index % 10 < 5 ? 0 : 7)}" cy="${index < 10 ? 27 : 12}" r="4.5" fill="#563013"/>`)}`,
  2,
);

function drawLeaf(x: number, y: number, degrees: number): string {
  return `<path transform="translate(${x} ${y}) rotate(${degrees})" d="M0 0q6-10 17 0q-11 10-17 0" fill="#4FC061" stroke="#237A3A" stroke-width="1.2"/>`;
}

const garland = createSvg(
  360,
  40,
  `<rect x="2" y="14" width="356" height="11" rx="5" fill="#C9853F" stroke="#6B3E19" stroke-width="2"/>
  <path d="M4 20${'q11-14 22 0t22 0'.repeat(8)}" fill="none" stroke="#237A3A" stroke-width="2.5"/>
  ${drawRepeated(22, (index) => drawLeaf(12 + index * 15.5, 20, index % 2 === 0 ? -60 - (index % 3) * 25 : 55 + (index % 3) * 25))}
  ${drawRepeated(10, (index) => `<g transform="translate(${16 + index * 36.5} ${17 + (index % 2) * 5}) scale(1.6)">${drawDaisy(0, 0, index % 2 === 0 ? '#FF9EC4' : '#fff')}</g>`)}`,
  1.5,
);

const stalk = createSvg(
  56,
  400,
  `<g opacity=".45" stroke="#fff" fill="#fff"><path d="M28 0${'q8 12 0 25t0 25'.repeat(8)}" fill="none" stroke-width="3"/>
  ${drawRepeated(16, (index) => `<path transform="translate(28 ${20 + index * 25}) rotate(${index % 2 === 0 ? -30 : -150})" d="M2 0q8-10 20 0q-12 10-20 0"/>`)}</g>`,
  1,
);

export const area: ArtArea = {
  drawings: {
    backdrop,
    fence,
    net,
    berry,
    berryLeaf,
    bunchLeaf,
    brook,
    catapult,
    garland,
    stalk,
    ...critterDrawings,
  },
  emoji: {
    butterfly: '1f98b',
    sunflower: '1f33b',
    tulip: '1f337',
    rose: '1f339',
  },
};
