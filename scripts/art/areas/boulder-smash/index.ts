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
const CLIFF_PATH = 'M-10 920V470l34-14l8-84l26-12l6-112l34-32l150-8l134 10l32 34l6 104l28 18l8 92l34 12V920z';

function drawAmmonite(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})" stroke="#B4642F" stroke-width="1.8"><circle r="12" fill="#FBDDB0"/><path d="M0 0a2 2 0 0 1 4 0a4.5 4.5 0 0 1-9 0a7 7 0 0 1 14 0q0 8-7 11" fill="none"/></g>`;
}

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#38BDE0', '#8FE0EE', '#FFF0C9')}
  <rect width="480" height="620" fill="url(#sky)"/>${drawCloud(40, 290, 0.8)}${drawCloud(450, 320, 0.7)}${drawCloud(160, 130, 0.9)}
  <clipPath id="cliff"><path d="${CLIFF_PATH}"/></clipPath>
  <g clip-path="url(#cliff)">
    ${drawRepeated(6, (index) => `<path d="M-10 ${180 + index * 72}q90 ${index % 2 === 0 ? -22 : 20} 230 0t270 4V920H-10z" fill="${STRATA_COLORS[index]}"/>`)}
    ${drawRepeated(30, (index) => `<ellipse cx="${(index * 137) % 480}" cy="${240 + ((index * 71) % 340)}" rx="${3 + (index % 4) * 2}" ry="2.5" fill="#B4642F" opacity=".25"/>`)}
    <path d="${CLIFF_PATH}" fill="none" stroke="#B4642F" stroke-width="22" opacity=".3"/>
  </g>
  ${drawAmmonite(84, 404)}${drawAmmonite(398, 474)}
  ${drawScenery('lizard', 406, 440, 30)}
`);

// The boulder rests at y 28, and the top of the rail is y 132.
const ledge = createSvg(
  540,
  330,
  `${defineGradient('sand', '#F7D9A0', '#E9B872')}${defineGradient('shade', '#6E3620', '#A85C34')}
  <path d="M0 10q150-14 280-6t260 2v40H0z" fill="#FBE3B4"/><rect y="36" width="540" height="96" fill="url(#shade)"/>
  ${drawRepeated(5, (index) => `<rect x="${index * 140 - 56}" y="36" width="14" height="92" fill="#C58A52" stroke="#5C3418" stroke-width="2"/>`)}
  <path d="M0 32H560v7${'l-14 6l-26-6'.repeat(14)}z" fill="#E9B872"/><rect y="126" width="540" height="204" fill="url(#sand)"/>
  ${drawRepeated(18, (index) => `<rect x="${index * 32}" y="135" width="18" height="7" rx="2" fill="#8A5426"/>`)}<rect y="131" width="540" height="5" fill="#6C7899"/>
  ${drawRepeated(22, (index) => `<ellipse cx="${(index * 97) % 540}" cy="${156 + ((index * 53) % 160)}" rx="${7 + (index % 3) * 3}" ry="3.5" fill="#C99A57" opacity=".4"/>`)}
  ${drawScenery('rock', 60, 28, 30)}${drawScenery('bone', 56, 200, 34)}${drawScenery('cactus', 486, 220, 56)}`,
  1.5,
);

function drawWheel(x: number): string {
  return `<g transform="translate(${x} 107)" stroke="#26304A"><circle r="13" fill="#AEB9D1" stroke-width="4"/>
  ${drawRepeated(3, (index) => `<path d="M-12 0H12" transform="rotate(${index * 60})" stroke-width="2"/>`)}<circle r="4" fill="#FFD54A"/></g>`;
}

// The ten-frame matches TEN_FRAME in Cargo.tsx.
const cart = createSvg(
  140,
  122,
  `${defineGradient('steel', '#35C4BA', '#0E7672')}<path d="M0 93h140" stroke="#26304A" stroke-width="5"/>
  <g stroke="#06403E" stroke-width="2.5"><path d="M4 40H136L130 92q-1 7-8 7H18q-7 0-8-7z" fill="url(#steel)"/>
  <rect x="1.5" y="34" width="137" height="8" rx="4" fill="#8BE8DF"/></g>
  ${drawRepeated(10, (index) => `<rect x="${15.8 + (index % 5) * 22}" y="${45.8 + Math.floor(index / 5) * 22}" width="20.4" height="20.4" rx="5" fill="#07383A"/>`)}
  ${drawMirrored(70, `<path d="M10 49v.1M11 62v.1M12 75v.1" stroke="#D5FFFA" stroke-width="3"/>${drawWheel(23)}`)}`,
);

const engine = createSvg(
  78,
  122,
  `${defineGradient('paint', '#FF6B62', '#C62F38')}<g fill="#fff" opacity=".9"><circle cx="54" cy="15" r="7"/><circle cx="42" cy="9" r="8.5"/><circle cx="28" cy="8" r="5"/></g>
  <g stroke="#5A1220" stroke-width="2.5"><path d="M49 58V42l-5-14h23l-5 14v16z" fill="#46506E"/><circle cx="70" cy="62" r="6" fill="#FFE680"/>
  <path d="M4 99V32h31v22h24q14 0 14 18v27z" fill="url(#paint)"/><rect x="1.5" y="25" width="38" height="8" rx="4" fill="#FFD54A"/>
  <rect x="11" y="39" width="17" height="19" rx="4" fill="#CFF3FF"/><path d="M62 100h9l6 17H62z" fill="#FFD54A"/></g>
  <path d="M7 82h63" stroke="#FFD54A" stroke-width="4"/>${drawWheel(18)}${drawWheel(48)}`,
);

const debris = createSvg(
  240,
  240,
  drawRepeated(
    11,
    (
      index,
    ) => `<g transform="rotate(${index * 33} 120 120) translate(120 ${24 + ((index * 17) % 46)}) scale(${0.5 + ((index * 3) % 5) * 0.16})">
  <circle cy="26" r="17" fill="#FFF6E3" opacity=".75"/>
  <path d="M-14 3L-9-11L4-15L14-5L12 4z" fill="#8F8AA8" stroke="#3A3452" stroke-width="2.5"/><path d="M-8-9L4-12L9-6L-4-3z" fill="#C9C5DB"/></g>`,
  ),
  1.5,
);

const tarp = createSvg(
  140,
  122,
  `${defineGradient('canvas', '#8FBEF5', '#3F72C4')}
  <path d="M7 88L3 40Q10 20 34 20Q52 8 72 15Q96 8 110 21Q132 22 137 40l-4 48q-16 8-32 2q-30 6-62 0q-16 6-32-2z" fill="url(#canvas)" stroke="#234785" stroke-width="2.5"/>
  <path d="M36 20Q26 50 32 91M106 19q10 30 4 72" fill="none" stroke="#FBE3B4" stroke-width="3"/><rect x="58" y="46" width="24" height="18" rx="2" fill="#FFD54A" stroke="#234785" stroke-dasharray="2 3" transform="rotate(-8 70 55)"/>`,
);

const chisel = createSvg(
  24,
  48,
  `<path d="M6 20H18V36L12 47L6 36z" fill="#E4EBF7" stroke="#39435F" stroke-width="2"/><path d="M12 22h5V36l-5 9z" fill="#9AA8C4"/>
  <rect x="4" y="4" width="16" height="19" rx="4" fill="#E5484D" stroke="#6E1226" stroke-width="2"/><rect x="2" y="1.5" width="20" height="6" rx="3" fill="#C7D1E4" stroke="#39435F" stroke-width="2"/>`,
  3.5,
);

const hammer = createSvg(
  84,
  48,
  `<rect x="20" y="19.5" width="62" height="9" rx="4" fill="#D9A15F" stroke="#5C3418" stroke-width="2.5"/>
  <g stroke="#39435F" stroke-width="2.5"><rect x="4" y="4" width="28" height="40" fill="#8E9BB8"/>
  <rect x="2" y="1.5" width="32" height="9" rx="3" fill="#FFD54A"/><rect x="2" y="37.5" width="32" height="9" rx="3" fill="#FFD54A"/></g><path d="M11 16V32" stroke="#E4EBF7" stroke-width="4"/>`,
);

export const area: ArtArea = {
  drawings: { backdrop, ledge, chisel, hammer, debris, tarp, cart, engine, ...boneDrawings },
};
