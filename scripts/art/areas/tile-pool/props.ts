import { drawBall, drawDot, drawShape, drawStar, drawStroke } from '../../shapes';
import { createSvg, drawMirrored, drawRepeated, drawScenery } from '../../svg';

const INK = '#26304A';
const TILE_COLORS = {
  pinkTile: '#FF9EC4',
  yellowTile: '#FFD966',
  greenTile: '#7FE3B0',
  blueTile: '#7ACBFA',
  purpleTile: '#BBA2FA',
};

const tiles = Object.entries(TILE_COLORS).map(([name, color]) => [
  name,
  createSvg(
    60,
    60,
    `${drawShape('M3 1h54l2 2v54l-2 2H3l-2-2V3z', color, '', 2)}
    <rect x="7" y="7" width="46" height="46" rx="6" fill="#fff" opacity=".22"/>
    <g opacity=".75">${drawStar(30, 31, 10, '#fff')}${drawStroke('M11 21q0-10 10-10', '#fff', 3)}</g>`,
  ),
]);

const rubberDuck = createSvg(
  48,
  48,
  `${drawShape('M38 14q9-1 8 3t-9 4z', '#FF8A2B', '', 1.4)}
  ${drawShape('M3 22q7 6 18 4h14q9 5 6 12t-18 7S1 38 3 22z', '#FFD52E', '', 1.8)}${drawBall(29, 15, 11, '#FFD52E')}
  ${drawStroke('M13 32q7 9 15 2', '#D99A00', 2)}${drawDot(33, 13, 2.1, INK)}${drawDot(29, 19, 2.4, '#FFA25C')}`,
  3,
);

const mole = createSvg(
  48,
  48,
  `<ellipse cx="24" cy="37" rx="21" ry="9" fill="#5B3716"/>${drawShape('M11 40V22a13 14 0 0 1 26 0v18z', '#8D7B8F', '', 1.6)}
  ${drawMirrored(24, `${drawDot(18.5, 19, 1.9, INK)}${drawStroke('M17 26l-8-2m8 4l-8 2', INK, 0.9)}`)}
  <ellipse cx="24" cy="26" rx="6.5" ry="5" fill="#F6DDD0"/><rect x="22" y="28" width="4" height="4.5" rx="1" fill="#fff"/>${drawDot(24, 23.5, 3.2, '#FF7FA3')}
  ${drawShape('M2 42q3-8 10-5q6-3 12 0q6-3 12 0q7-3 10 5q-22 8-44 0z', '#A66B35', '', 1.4)}
  ${drawMirrored(24, '<ellipse cx="14" cy="36" rx="4.5" ry="3" fill="#FFB5C4"/>')}`,
  3,
);

// The trunk's tip is at (54, 6).
const elephant = createSvg(
  62,
  72,
  `${drawShape('M9 70V50q0-12 18-12t18 12v20H32v-9H22v9z', '#A9B8E0', '', 1.8)}
  ${drawMirrored(27, drawShape('M17 22C2 10-3 44 15 43z', '#A9B8E0', '<ellipse cx="10" cy="31" rx="4" ry="7" fill="#FFC2D6"/>', 1.8))}
  ${drawBall(27, 32, 16, '#B9C6EA')}
  ${drawStroke('M28 37c8 12 26 6 26-28', '#737B91', 11)}${drawStroke('M27 36c9 13 27 7 27-27', '#B9C6EA', 8)}
  <ellipse cx="54" cy="6" rx="5.5" ry="3" fill="#737B91"/>
  ${drawMirrored(27, `${drawDot(21, 29, 2.2, INK)}${drawDot(21.7, 28.3, 0.7, '#fff')}`)}${drawDot(17, 36, 2.8, '#FFB0C8')}
  ${drawShape('M14 21q1-13 13-13t13 13h3v3H11v-3z', '#FFC933', '', 1.5)}`,
  3,
);

const divingBoard = createSvg(
  58,
  76,
  `${drawStroke(`M8 8v64M30 8v64${drawRepeated(5, (index) => `M8 ${18 + index * 11}h22`)}`, '#7E91AB', 5.5)}
  ${drawStroke(`M8 8v64M30 8v64${drawRepeated(5, (index) => `M8 ${18 + index * 11}h22`)}`, '#fff', 3)}
  ${drawShape('M2 2h50q5 3 0 7H2z', '#FF6B5E', '', 1.5)}`,
  3,
);

function drawWheel(x: number): string {
  return `${drawDot(x, 52, 9.5, INK)}${drawDot(x, 52, 4.5, '#D9E1EE')}`;
}

const truck = createSvg(
  352,
  62,
  `${drawShape('M4 9h170v36H4z', '#FFF3DC', drawStroke('M4 21h170M4 33h170', '#E8CFA0', 1.4), 1.4)}
  ${drawShape('M2 5h5v38h285v9H2z', '#F0564F', '', 1.6)}
  ${drawShape('M288 52V9q0-7 7-7h27q6 0 9 6l8 19q11 1 11 10v15z', '#F0564F', '', 1.8)}
  <path d="M295 8h27l10 22h-37z" fill="#CFF1FF" stroke="#95352F" stroke-width="1.4"/>${drawScenery('bear', 311, 30, 24)}
  <path d="M290 36h50" stroke="#FFD54A" stroke-width="4"/>${drawDot(346, 37, 3.5, '#FFF3B0')}
  ${[34, 58, 232, 320].map(drawWheel).join('')}`,
);

const splash = createSvg(
  140,
  100,
  `<g fill="#E6FAFF" stroke="#4CC3F5" stroke-width="2">${drawMirrored(
    70,
    `<path d="M56 96Q34 70 6 66Q26 52 42 64Q36 42 22 28Q54 34 62 76z"/>
    <circle cx="10" cy="42" r="6"/><circle cx="20" cy="10" r="5"/><circle cx="48" cy="14" r="7"/>`,
  )}</g>`,
  2,
);

// The platform's floor is the bottom edge.
const slideTower = createSvg(
  46,
  44,
  `${drawStroke('M7 16v26M39 16v26', '#fff', 3.5)}
  ${drawShape('M1 20L23 3l22 17z', '#FFFFFF', '<path d="M23 3L1 20h9zM23 3l-5 17h10zM23 3l13 17h9z" fill="#F0564F"/>', 1.4)}
  ${drawShape('M2 36h42v7H2z', '#FFD54A', '', 1.4)}`,
  3,
);

const swimRing = createSvg(
  48,
  20,
  `<g fill="none"><path d="M7 7q17 12 34 0" stroke="#B3205A" stroke-width="13"/><path d="M7 7q17 12 34 0" stroke="#FF7FAE" stroke-width="10.5"/>
  <path d="M7 7q17 12 34 0" stroke="#fff" stroke-width="10.5" stroke-dasharray="5 10.5" stroke-linecap="butt"/></g>`,
  4,
);

function drawRopeIcon(ropePath: string): string {
  return createSvg(
    42,
    42,
    `<rect x="3" y="6" width="32" height="32" rx="5" fill="#F3DDAE" stroke="#7A5220" stroke-width="2"/>
    <path d="${ropePath}" stroke="#E0352F" stroke-width="7"/><path d="${ropePath}" stroke="#fff" stroke-width="4.5" stroke-dasharray="5 5" stroke-linecap="butt"/>
    <circle cx="33" cy="9" r="8.5" fill="#0A8A60"/><path d="M29 9h8M33 5v8" stroke="#fff" stroke-width="2.6"/>`,
    3.5,
  );
}

export const propDrawings: Record<string, string> = {
  ...Object.fromEntries(tiles),
  rubberDuck,
  mole,
  elephant,
  divingBoard,
  truck,
  splash,
  slideTower,
  swimRing,
  rowRope: drawRopeIcon('M4 22h30'),
  columnRope: drawRopeIcon('M19 7v30'),
};
