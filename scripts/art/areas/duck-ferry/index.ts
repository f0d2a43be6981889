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
import { pieceDrawings } from './pieces';

function drawLilyPad(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" d="M0 0L19-5A21 11 0 1 0 20 4z" fill="#58C26B" stroke="#2E8F4E" stroke-width="1.5"/>`;
}

function drawCattails(x: number, y: number): string {
  return drawRepeated(
    3,
    (index) => `<g transform="translate(${x + index * 7} ${y}) rotate(${index * 13 - 13})">
      <path d="M0 0V-54M0 0q2-20 10-32" fill="none" stroke="#2E8F4E" stroke-width="2.6"/><path d="M0-34V-47" stroke="#8A5426" stroke-width="7"/></g>`,
  );
}

const backdrop = createBackdrop(`
  ${defineGradient('afternoon', '#6CCBF8', '#BDECFC', '#FFEBD2')}${defineGradient('lake', '#93E3F2', '#45BFE8', '#2A9FDB')}${defineGradient('beach', '#FBE6B4', '#EFCB88')}
  <rect width="480" height="350" fill="url(#afternoon)"/>
  ${drawCloud(232, 268, 0.55)}${drawCloud(30, 230, 0.8)}${drawCloud(440, 200, 0.9)}${drawCloud(170, 170, 0.7)}
  <path d="M0 316q60-36 130-10t150-6t200 4v60H0z" fill="#A4DDA0"/>
  ${drawScenery('ferris-wheel', 140, 340, 92)}${drawScenery('circus-tent', 318, 340, 72)}${drawScenery('balloon', 384, 284, 26)}${drawScenery('kite', 270, 290, 24)}
  <rect y="340" width="480" height="580" fill="url(#lake)"/>
  <path d="M0 334H480v16q-110 12-240 6T0 354z" fill="#FBE6B4"/><path d="M0 332H480v10q-110 12-240 6T0 346z" fill="#72CB68"/>
  ${[24, 72, 214, 250, 390, 446].map((x, index) => drawScenery(index % 2 ? 'evergreen-tree' : 'deciduous-tree', x, 343, 52 - (index % 3) * 7)).join('')}
  ${drawRepeated(38, (index) => `<path d="M${(index * 149) % 470} ${378 + ((index * 83) % 420)}q6 5 12 0q6 5 12 0" fill="none" stroke="#fff" stroke-width="2" opacity=".3"/>`)}
  <g opacity=".22">${drawScenery('fish', 150, 690, 34)}${drawScenery('fish', 346, 640, 28)}</g>
  ${drawLilyPad(30, 560, 1.2)}${drawLilyPad(52, 690, 1)}${drawLilyPad(448, 610, 1.3)}${drawLilyPad(424, 740, 1)}${drawLilyPad(456, 480, 0.8)}
  ${drawScenery('frog', 448, 612, 28)}${drawScenery('lotus', 28, 562, 30)}${drawScenery('lotus', 420, 742, 24)}
  <path d="M0 800q110 30 240 24t240-24V920H0z" fill="url(#beach)" stroke="#fff" stroke-width="6" stroke-opacity=".7"/>
  ${drawMirrored(240, `${drawCattails(58, 818)}${drawCattails(16, 810)}`)}
  ${drawScenery('turtle', 30, 866, 38)}${drawScenery('spiral-shell', 450, 860, 26)}
`);

const bridge = createSvg(
  540,
  44,
  `${drawRepeated(16, (index) => `<ellipse cx="${index * 35 + 25}" cy="41" rx="8" ry="2.5" fill="#fff" opacity=".6"/><rect x="${index * 35 + 22}" y="2" width="6" height="39" rx="3" fill="#B97A3E" stroke="#7A4A20"/>`)}
  ${drawRepeated(17, (index) => `<path d="M${index * 35 - 10} 7q17.5 12 35 0" fill="none" stroke="#FFF6DD" stroke-width="2"/>`)}
  <rect x="-2" y="23" width="544" height="12" fill="#E2AC69" stroke="#7A4A20" stroke-width="1.5"/>
  ${drawRepeated(10, (index) => `<circle cx="${112.5 + index * 35}" cy="30" r="7.5" fill="#C2413F"/>${drawScenery('star', 112.5 + index * 35, 35.4, 13)}`)}`,
  2,
);

export const area: ArtArea = { drawings: { backdrop, bridge, ...pieceDrawings } };
