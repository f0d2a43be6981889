import { createSvg, defineGradient, drawRepeated, drawScenery } from '../../svg';

const PASSENGER_HEADS = [
  'frog',
  'pig-face',
  'monkey-face',
  'koala',
  'lion',
  'mouse-face',
  'tiger-face',
  'cow-face',
  'hamster',
  'chicken',
];
const TRAIN_WIDTH = 320;

/** Must match getWindowLeft in Train.tsx. */
function getWindowLeft(index: number): number {
  return 6 + index * 21 + Math.floor(index / 5) * 11;
}

function drawWheel(x: number, radius: number): string {
  return `<circle cx="${x}" cy="${79 - radius}" r="${radius}" fill="#39405A" stroke="#1F2437" stroke-width="1.5"/>
    <circle cx="${x}" cy="${79 - radius}" r="${radius * 0.45}" fill="#FFD54A"/>`;
}

function drawCoach(x: number, color: string, edgeColor: string): string {
  return `<rect x="${x + 2}" y="30" width="111" height="40" rx="6" fill="${color}" stroke="${edgeColor}" stroke-width="2"/>
    <rect x="${x}" y="25" width="115" height="8" rx="4" fill="${edgeColor}"/><path d="M${x + 6} 63h103" stroke="#FFF3C4" stroke-width="2"/>
    ${[18, 36, 79, 97].map((offset) => drawWheel(x + offset, 7)).join('')}`;
}

const train = createSvg(
  TRAIN_WIDTH,
  80,
  `${defineGradient('boiler', '#FF7A6B', '#D9342B')}<path d="M100 64h150" stroke="#1F2437" stroke-width="4"/>
  ${drawCoach(0, '#3FA7E0', '#1F6A9C')}${drawCoach(116, '#FFC13B', '#B87700')}
  ${drawRepeated(PASSENGER_HEADS.length, (index) => `<rect x="${getWindowLeft(index)}" y="36" width="19" height="23" rx="5" fill="#EAF8FF"/>`)}
  <g stroke="#8C1D17" stroke-width="2"><path d="M291 40l-4-22h20l-4 22z" fill="#39405A" stroke="#1F2437"/><rect x="285" y="14" width="24" height="6" rx="3" fill="#FFD54A" stroke="#B87700"/>
  <rect x="268" y="36" width="45" height="30" rx="13" fill="url(#boiler)"/><rect x="234" y="42" width="46" height="26" rx="5" fill="url(#boiler)"/>
  <path d="M302 65h8l8 12h-16z" fill="#FFD54A" stroke="#B87700"/><circle cx="313" cy="49" r="5" fill="#FFF3A0" stroke="#B87700"/></g>
  <path d="M288 38v26M238 48h38" stroke="#FFD54A" stroke-width="3"/>${drawWheel(254, 13)}${drawWheel(280, 8)}${drawWheel(296, 7)}`,
);

const passengers = createSvg(
  TRAIN_WIDTH,
  80,
  PASSENGER_HEADS.map((name, index) => drawScenery(name, getWindowLeft(index) + 9.5, 58, 21)).join(''),
  3,
);

const steam = createSvg(
  44,
  40,
  '<g fill="#fff" opacity=".92"><circle cx="35" cy="33" r="6"/><circle cx="27" cy="21" r="9"/><circle cx="13" cy="13" r="12"/></g>',
);

export const trainDrawings = { train, passengers, steam };
