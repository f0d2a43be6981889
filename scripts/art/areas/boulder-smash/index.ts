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
import { boneDrawings } from './bones';

const STRATA_COLORS = ['#E9955A', '#F2AE70', '#E08A55', '#F0B57C', '#E79A60', '#F5C38C'];
const CLIFF_PATH = 'M-10 620V470l34-14l8-84l26-12l6-112l34-32l150-8l134 10l32 34l6 104l28 18l8 92l34 12V620z';

function drawAmmonite(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})" stroke="#B4642F" stroke-width="1.8"><circle r="12" fill="#FBDDB0"/><path d="M0 0a2 2 0 0 1 4 0a4.5 4.5 0 0 1-9 0a7 7 0 0 1 14 0q0 8-7 11" fill="none"/></g>`;
}

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#38BDE0', '#8FE0EE', '#FFF0C9')}${defineGradient('sand', '#F7D9A0', '#E9B872')}${defineGradient('shade', '#8F4A2B', '#B9693C')}
  <rect width="480" height="620" fill="url(#sky)"/>${drawCloud(40, 290, 0.8)}${drawCloud(450, 320, 0.7)}${drawCloud(160, 130, 0.9)}
  <clipPath id="cliff"><path d="${CLIFF_PATH}"/></clipPath>
  <g clip-path="url(#cliff)">
    ${drawRepeated(6, (index) => `<path d="M-10 ${180 + index * 72}q90 ${index % 2 === 0 ? -22 : 20} 230 0t270 4V620H-10z" fill="${STRATA_COLORS[index]}"/>`)}
    ${drawRepeated(30, (index) => `<ellipse cx="${(index * 137) % 480}" cy="${240 + ((index * 71) % 340)}" rx="${3 + (index % 4) * 2}" ry="2.5" fill="#B4642F" opacity=".25"/>`)}
    <path d="${CLIFF_PATH}" fill="none" stroke="#B4642F" stroke-width="22" opacity=".3"/>
  </g>
  ${drawAmmonite(84, 404)}${drawAmmonite(398, 474)}
  <path d="M-10 584q130-14 250-6t250 2V612H-10z" fill="#FBE3B4"/>
  ${drawScenery('cactus', 66, 596, 62)}${drawScenery('cactus', 446, 596, 80)}${drawScenery('lizard', 406, 440, 30)}${drawScenery('rock', 16, 600, 40)}${drawScenery('rock', 408, 598, 22)}
  <rect y="606" width="480" height="80" fill="url(#shade)"/>
  <path d="M0 604H480v6${'l-14 6l-26-6'.repeat(12)}z" fill="#E9B872"/>
  <rect y="682" width="480" height="238" fill="url(#sand)"/>
  ${drawRepeated(16, (index) => `<rect x="${index * 32}" y="691" width="18" height="7" rx="2" fill="#8A5426"/>`)}<rect y="688" width="480" height="5" fill="#6C7899"/>
  ${drawRepeated(22, (index) => `<ellipse cx="${(index * 97) % 480}" cy="${730 + ((index * 53) % 180)}" rx="${7 + (index % 3) * 3}" ry="3.5" fill="#C99A57" opacity=".4"/>`)}
  ${drawScenery('pick', 392, 740, 36)}${drawScenery('bone', 28, 790, 34)}${drawScenery('cactus', 456, 850, 50)}
`);

const wheel = `<g transform="translate(17 73)"><circle r="11" fill="#FFD54A" stroke="#5C3418" stroke-width="3.5"/>
  ${drawRepeated(3, (index) => `<path d="M-10 0H10" transform="rotate(${index * 60})" stroke="#5C3418" stroke-width="2"/>`)}<circle r="3.5" fill="#E5484D"/></g>`;

const wagon = createSvg(
  172,
  86,
  `<path d="M3 43H169L163 76H9z" fill="#0E7672" stroke="#06403E" stroke-width="2.5"/>
  <path d="M7 55H165M9 66H163" stroke="#0A605D" stroke-width="1.5"/>
  <rect x="1.5" y="40" width="169" height="6" rx="3" fill="#3FC9BF" stroke="#06403E" stroke-width="2"/>${drawMirrored(86, wheel)}`,
);

const rubble = createSvg(
  240,
  36,
  drawRepeated(
    9,
    (
      index,
    ) => `<g transform="translate(${16 + index * 26} ${22 + ((index * 5) % 9)}) scale(${0.4 + ((index * 3) % 5) * 0.17})">
  <path d="M-14 3L-9-11L4-15L14-5L12 4z" fill="#85809B" stroke="#433D5C" stroke-width="2.5"/><path d="M-8-9L4-12L9-6L-4-3z" fill="#C9C5D8"/></g>`,
  ),
);

const tarp = createSvg(
  164,
  54,
  `${defineGradient('canvas', '#7FB2F0', '#3F72C4')}
  <path d="M6 54Q10 22 40 20Q60 10 84 16Q112 10 130 22Q154 26 158 54z" fill="url(#canvas)" stroke="#234785" stroke-width="2.5"/>
  <path d="M44 19Q36 36 38 54M122 18q10 18 8 36" fill="none" stroke="#FBE3B4" stroke-width="3"/><rect x="72" y="28" width="20" height="15" rx="2" fill="#FFD54A" stroke="#234785" stroke-dasharray="2 3" transform="rotate(-8 82 35)"/>`,
);

const chisel = createSvg(
  24,
  48,
  `<path d="M6 20H18V36L12 47L6 36z" fill="#E4EBF7" stroke="#39435F" stroke-width="2"/><path d="M12 22h5V36l-5 9z" fill="#9AA8C4"/>
  <rect x="4" y="4" width="16" height="19" rx="4" fill="#E5484D" stroke="#6E1226" stroke-width="2"/><rect x="2" y="1.5" width="20" height="6" rx="3" fill="#C7D1E4" stroke="#39435F" stroke-width="2"/>`,
);

const mallet = createSvg(
  56,
  30,
  `<rect x="14" y="12" width="40" height="6" rx="3" fill="#D9A15F" stroke="#5C3418" stroke-width="2"/>
  <rect x="2" y="1.5" width="19" height="27" rx="5" fill="#8E9BB8" stroke="#39435F" stroke-width="2"/><path d="M7 7V23" stroke="#E4EBF7" stroke-width="3"/>`,
);

export const area: ArtArea = { drawings: { backdrop, chisel, mallet, rubble, tarp, wagon, ...boneDrawings } };
