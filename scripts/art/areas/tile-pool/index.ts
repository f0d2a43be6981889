import { drawStar } from '../../shapes';
import {
  createBackdrop,
  defineGradient,
  drawCloud,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';
import { propDrawings } from './props';

const sea = `<rect y="418" width="480" height="44" fill="url(#sea)"/>
  ${drawRepeated(9, (index) => `<path d="M${index * 56 + 4} ${428 + (index % 2) * 11}q6-5 12 0t12 0" fill="none" stroke="#fff" stroke-width="2" opacity=".6"/>`)}`;

const hedge = drawRepeated(
  21,
  (index) =>
    `<circle cx="${index * 24}" cy="${466 + (index % 2) * 3}" r="15" fill="${index % 2 === 0 ? '#2F9E57' : '#45B56A'}"/>`,
);

const lawn = `<rect y="466" width="480" height="240" fill="url(#lawn)"/>
  ${drawRepeated(6, (index) => `<path d="M${index * 96 - 10} 466h44l-26 240h-44z" fill="#fff" opacity=".1"/>`)}
  ${drawRepeated(26, (index) => `<path d="M${(index * 131 + 30) % 480} ${492 + ((index * 71) % 190)}l-3-6m3 6v-8m0 8l3-6" stroke="#3F9F45" stroke-width="1.6"/>`)}
  ${drawRepeated(14, (index) => drawScenery('blossom', (index * 173 + 70) % 480, 500 + ((index * 53) % 185), 11))}`;

const road = `<rect y="700" width="480" height="44" fill="#7C869C"/><rect y="696" width="480" height="6" fill="#E9EEF5"/>
  <path d="M0 724h480" stroke="#fff" stroke-width="2.5" stroke-dasharray="18 16" opacity=".7"/>`;

const beach = `<rect y="742" width="480" height="178" fill="url(#sand)"/>
  ${drawStar(82, 850, 9, '#FF9D7A')}${drawStar(398, 764, 7, '#FF9D7A')}
  ${drawScenery('spiral-shell', 28, 810, 34)}${drawScenery('thong-sandal', 452, 830, 36)}`;

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#2FA5EE', '#7CD0FA', '#DDF6FF')}${defineGradient('sea', '#1E9BD7', '#5FD8E0')}
  ${defineGradient('lawn', '#8FDB66', '#62C254')}${defineGradient('sand', '#FFE7B0', '#F7CF86')}
  <rect width="480" height="420" fill="url(#sky)"/>${drawScenery('sun', 130, 322, 58)}
  ${drawCloud(90, 170, 0.9)}${drawCloud(390, 140, 0.8)}${drawCloud(226, 282, 0.6)}${drawCloud(186, 352, 0.4)}
  ${sea}${drawScenery('sailboat', 290, 426, 30)}
  ${drawScenery('palm-tree', 72, 466, 84)}${drawScenery('palm-tree', 16, 470, 110)}${drawScenery('palm-tree', 456, 470, 100)}${hedge}${lawn}
  ${drawScenery('umbrella-on-ground', 26, 600, 58)}${drawScenery('ring-buoy', 452, 660, 40)}${drawScenery('hibiscus', 454, 550, 32)}
  ${road}${beach}
`);

export const area: ArtArea = {
  drawings: { backdrop, ...propDrawings },
  emoji: {
    frog: '1f438',
    turtle: '1f422',
    crab: '1f980',
    penguin: '1f427',
    otter: '1f9a6',
    flamingo: '1f9a9',
    octopus: '1f419',
    seal: '1f9ad',
    dolphin: '1f42c',
    whale: '1f433',
  },
};
