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
import { objectDrawings } from './objects';

// The board on the sawhorses matches getBoardFrame in src/games/bridge-builder/layout.ts.
const backdrop = createBackdrop(`
  ${defineGradient('sky', '#4DB8F2', '#A9E3FA', '#FFF1D2')}${defineGradient('river', '#8FE0F2', '#2FA4DD')}${defineGradient('bank', '#93DB6C', '#47A653')}
  <rect width="480" height="660" fill="url(#sky)"/>
  <circle cx="372" cy="286" r="44" fill="#FFF6C2" opacity=".5"/><circle cx="372" cy="286" r="27" fill="#FFE873"/>
  ${drawCloud(120, 284, 0.8)}${drawCloud(330, 306, 0.55)}
  <path d="M0 540l70-74l56 50l60-58l54 52l62-60l60 62l50-44l68 70v130H0z" fill="#B7D5EE"/>
  <path d="M0 580q110-50 222-8h36q110-44 222 8v90H0z" fill="#8CCFA0"/>
  <path d="M222 572h36l7 86h-50z" fill="#D7F5FF"/><path d="M231 580v46M241 596v54M250 578v40" stroke="#fff" stroke-width="3"/>
  ${drawRepeated(4, (index) => drawMirrored(240, drawScenery('evergreen-tree', 108 + index * 29, 654, 40 + (index % 2) * 14)))}
  <rect y="648" width="480" height="90" fill="url(#river)"/>${drawCloud(242, 648, 0.6)}
  ${drawRepeated(14, (index) => `<path d="M${(index * 83) % 470} ${668 + ((index * 19) % 48)}q6 4 12 0q6 4 12 0" fill="none" stroke="#fff" stroke-width="2" opacity=".6"/>`)}
  <path d="M0 722q120-12 240-2t240-2v30H0z" fill="#F4E0AE"/><path d="M0 732q120-12 240-2t240-2V920H0z" fill="url(#bank)"/>
  <ellipse cx="246" cy="806" rx="170" ry="7" fill="#2F8544" opacity=".35"/>
  ${drawMirrored(246, '<path d="M126 782l-13 23M126 782l13 23M119 796h14" stroke="#7C4416" stroke-width="6"/>')}
  <rect x="86" y="765" width="320" height="16" fill="#F7E6C4" stroke="#B58A52" stroke-width="2"/>
  <path d="M100 771h60M190 776h80M290 770h50M356 775h38" stroke="#E0C594" stroke-width="1.5"/>
  ${drawScenery('wood', 28, 800, 44)}${drawScenery('tulip', 446, 790, 28)}${drawScenery('mushroom', 456, 860, 28)}${drawScenery('blossom', 26, 866, 24)}
`);

const rockFace = `<rect width="280" height="166" fill="url(#rock)"/>
  ${drawRepeated(4, (index) => `<path d="M0 ${46 + index * 30}q50 ${index % 2 ? 12 : -10} 110 0t170 0v9q-90 8-170 0T0 ${57 + index * 30}z" fill="#7C4416" opacity=".16"/>`)}
  ${drawRepeated(12, (index) => `<ellipse cx="${(index * 71) % 250}" cy="${40 + ((index * 37) % 112)}" rx="${5 + (index % 3) * 2}" ry="3.5" fill="#FAD3A2" opacity=".55"/>`)}
  <path d="M0 0h280v14${'q-10 13-20 0'.repeat(14)}z" fill="#58BC57"/><rect width="280" height="6" fill="#93E070"/>
  ${drawScenery('herb', 226, 128, 26)}${drawScenery('blossom', 170, 108, 16)}`;
const surf = drawRepeated(
  14,
  (index) => `<ellipse cx="${10 + index * 20}" cy="165" rx="12" ry="${4 + (index % 2)}" fill="#E8FAFF"/>`,
);
const rockGradient = defineGradient('rock', '#EBA769', '#C4733F', '#98552F');

// The right edge is the edge of the gap, so it is straight, boldly capped, and touches the image's border.
const cliff = createSvg(
  280,
  170,
  `${rockGradient}${rockFace}
  ${drawRepeated(9, (index) => `<path d="M279 ${1 + index * 18}h${index % 2 ? -16 : -24}v18H279z" fill="${index === 0 ? '#4B5675' : '#A9B2C3'}" stroke="#353E57" stroke-width="2"/>`)}${surf}`,
  2,
);
const ground = createSvg(558, 170, rockGradient + drawMirrored(279, rockFace + surf), 1.5);

const ARCH_COLORS = ['#F87171', '#FB923C', '#FACC15', '#4ADE80', '#A78BFA'];
const viaduct = createSvg(
  360,
  66,
  `${drawRepeated(10, (index) => `<path transform="translate(${index * 36})" d="M0 4h36v62h-6V30a12 12 0 0 0-24 0v36H0z" fill="${ARCH_COLORS[index % ARCH_COLORS.length]}"/>`)}
  <rect y="1" width="360" height="5" fill="#7C4416"/><path d="M2 11h358" stroke="#fff" stroke-width="2" stroke-dasharray="2 7" opacity=".8"/>`,
  2,
);

const clouds = createSvg(
  540,
  110,
  `${drawRepeated(11, (index) => drawCloud(90 + index * 36, 76 + (index % 2) * 2, 0.52 + (index % 3) * 0.07, 1))}
  ${drawMirrored(270, drawCloud(54, 68, 1.1, 1) + drawCloud(60, 44, 0.8, 1) + drawCloud(68, 24, 0.55, 1))}`,
  2,
);

const saw = createSvg(
  52,
  70,
  `<path d="M26 48v21" stroke="#B91C1C" stroke-width="3"/>
  ${drawRepeated(14, (index) => `<path transform="rotate(${(index * 360) / 14} 26 26)" d="M20 7l9-6v7z" fill="#E2E8F0" stroke="#475569" stroke-width="1.2"/>`)}
  <circle cx="26" cy="26" r="20" fill="#E2E8F0"/><circle cx="26" cy="26" r="16.5" fill="#fff" stroke="#EF4444" stroke-width="3.5"/>`,
);

function drawBalloon(x: number, y: number, color: string): string {
  return `<path d="M${x} ${y + 16}L30 84" stroke="#475569"/><ellipse cx="${x}" cy="${y}" rx="14" ry="17" fill="${color}"/><ellipse cx="${x - 5}" cy="${y - 7}" rx="3" ry="5" fill="#fff" opacity=".6"/>`;
}

function drawStraightedge(x: number, width: number, height: number, color: string): string {
  const top = 14 - height / 2;
  return `<rect x="${x}" y="${top}" width="${width}" height="${height}" rx="2" fill="${color}" stroke="#7A5A1E" stroke-width="1.5"/>
    <path d="M${x + 4} ${top + 3}h${width - 6}" stroke="#1F2937" stroke-width="5" stroke-dasharray="1 4" stroke-linecap="butt"/>`;
}

export const area: ArtArea = {
  drawings: {
    backdrop,
    cliff,
    ground,
    viaduct,
    clouds,
    saw,
    balloons: createSvg(
      60,
      84,
      drawBalloon(30, 18, '#FACC15') + drawBalloon(15, 32, '#F472B6') + drawBalloon(45, 34, '#8B5CF6'),
    ),
    ruler: createSvg(96, 28, drawStraightedge(30, 36, 14, '#FFE27A')),
    stick: createSvg(96, 28, drawStraightedge(2, 92, 11, '#F5B25E')),
    tape: createSvg(
      96,
      28,
      `${drawStraightedge(30, 56, 10, '#FFF3A8')}<rect x="8" y="1" width="30" height="26" rx="11" fill="#EF4444" stroke="#991B1B" stroke-width="1.5"/><circle cx="23" cy="14" r="6" fill="#fff"/><path d="M87 9v14" stroke="#475569" stroke-width="3"/>`,
    ),
    ...objectDrawings,
  },
  emoji: { train: '1f682', duck: '1f986' },
};
