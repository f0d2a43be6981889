import { POTION_COLORS } from '../../../../src/games/potion-pour/potionColors';
import { createSvg, defineGradient, drawMirrored, drawRepeated } from '../../svg';

const BOTTLE_OUTLINES = [
  'M13 8h8v9c12-6 18 14-4 28C-5 31 1 11 13 17z',
  'M13 8h8v10a14 14 0 1 1-8 0z',
  'M13 8h8v11l11 21q1 5-4 5H6q-5 0-4-5l11-21z',
  'M13 8h8v8q8 1 8 7v18q0 4-4 4H9q-4 0-4-4V23q0-6 8-7z',
  'M13 8h8v9l11 10l-8 18H10L2 27l11-10z',
];

export function drawSparkle(x: number, y: number, size: number, color = '#fff'): string {
  return `<path transform="translate(${x} ${y}) scale(${size / 5})" d="M0-5Q1-1 5 0Q1 1 0 5Q-1 1-5 0Q-1-1 0-5" fill="${color}"/>`;
}

const bottles = BOTTLE_OUTLINES.map((outline, index) => [
  `bottle${index + 1}`,
  createSvg(
    34,
    46,
    `<clipPath id="glass"><path d="${outline}"/></clipPath><path d="${outline}" fill="#EEF3FF"/>
    <rect y="21" width="34" height="25" fill="${POTION_COLORS[index]}" clip-path="url(#glass)"/><path d="${outline}" fill="none" stroke="#fff" stroke-width="1.6"/>
    <rect x="12" y="1" width="10" height="8" rx="2" fill="#D99A5B"/>${drawSparkle(17, 32, 6)}`,
  ),
]);

const shelf = createSvg(
  360,
  68,
  `${drawRepeated(10, (index) => `<path transform="translate(${10 + index * 34})" d="${BOTTLE_OUTLINES[index % BOTTLE_OUTLINES.length]}" fill="#fff" fill-opacity=".1" stroke="#fff" stroke-opacity=".35"/>`)}
  ${drawMirrored(180, '<path d="M34 54h18q-2 12-18 13z" fill="#7C4416"/>')}
  <rect x="3" y="46" width="354" height="10" rx="4" fill="#B9772F"/><rect x="3" y="46" width="354" height="4" rx="2" fill="#E3A65B"/>`,
  2,
);

const cauldron = createSvg(
  106,
  86,
  `${defineGradient('iron', '#4A5578', '#1B2138')}${defineGradient('flame', '#FFE873', '#FF7A2E')}
  ${drawMirrored(53, '<path d="M26 68l-7 14" stroke="#1B2138" stroke-width="8"/><circle cx="8" cy="32" r="6" fill="none" stroke="#F4C24D" stroke-width="3"/>')}
  <path d="M16 18C-6 50 16 76 53 76s59-26 37-58z" fill="url(#iron)" stroke="#141A2E" stroke-width="2"/>
  <path d="M16 34q-4 14 4 24" fill="none" stroke="#fff" stroke-width="3" opacity=".25"/>
  <ellipse cx="53" cy="15" rx="45" ry="11" fill="#69769E" stroke="#141A2E" stroke-width="2"/><ellipse cx="53" cy="14" rx="37" ry="6.5" fill="#8CF5C0"/>
  ${drawRepeated(4, (index) => `<circle cx="${29 + index * 16}" cy="${11 + (index % 2) * 3}" r="${5 - (index % 2) * 2}" fill="#D3FFE8" stroke="#4CD494"/>`)}
  ${drawRepeated(3, (index) => `<path transform="translate(${39 + index * 14} 85)" d="M0 0c-12 0-8-11-3-${index === 1 ? 20 : 15}C8-9 11 0 0 0" fill="url(#flame)"/>`)}`,
);

const foam = createSvg(
  106,
  86,
  `<g fill="#DFFFEA" stroke="#6FDCA4" stroke-width="1.5">
  <path d="M8 38v30a6 6 0 0 0 12 0V48h66v28a6 6 0 0 0 12 0V38z"/>
  ${drawRepeated(5, (index) => `<circle cx="${23 + index * 15}" cy="${25 - (index % 2) * 4}" r="11"/>`)}
  ${drawRepeated(7, (index) => `<circle cx="${13 + index * 13.4}" cy="${38 + (index % 2) * 4}" r="11"/>`)}
  <circle cx="8" cy="12" r="5"/><circle cx="97" cy="8" r="6"/></g>`,
);

const smoke = createSvg(
  106,
  86,
  `<g fill="#B6BCCB" opacity=".92">${drawMirrored(
    53,
    drawRepeated(
      5,
      (index) =>
        `<circle cx="${[34, 21, 14, 12, 16][index]}" cy="${78 - index * 15}" r="${7 + index * 1.6}"/>`,
    ),
  )}</g>`,
);

// The spout's tip is the top left corner, on which the scene pivots the teapot.
const teapot = createSvg(
  84,
  56,
  `${defineGradient('gold', '#FFE58A', '#F0A02B')}<g stroke="#9A5B0A" stroke-width="2">
  <path d="M66 20c19-6 19 24-2 24" fill="none" stroke="#F4B942" stroke-width="6"/>
  <path d="M2 2c14 0 10 22 26 24v20C6 44 10 14 2 2z" fill="url(#gold)"/><circle cx="46" cy="6" r="4" fill="#FF7AB8"/>
  <ellipse cx="46" cy="34" rx="26" ry="21" fill="url(#gold)"/><path d="M32 16q14-14 28 0z" fill="#FFF0B8"/></g>${drawSparkle(46, 35, 11)}`,
);

const cup = createSvg(
  52,
  40,
  `<g stroke="#8FB8E8" stroke-width="3"><path d="M39 9c15-2 15 22 0 20" fill="none" stroke-width="4"/>
  <path d="M2 2h36v30q0 6-6 6H8q-6 0-6-6z" fill="#fff" fill-opacity=".22"/><path d="M9 10v18" stroke="#fff" opacity=".7"/></g>`,
);

const bubbles = createSvg(
  60,
  180,
  drawRepeated(
    11,
    (index) =>
      `<circle cx="${14 + ((index * 17) % 30)}" cy="${8 + index * 16}" r="${2.5 + (index % 3) * 1.5}" fill="#fff" fill-opacity=".3" stroke="#fff" stroke-opacity=".7"/>`,
  ),
  2,
);

export const propDrawings: Record<string, string> = {
  ...Object.fromEntries(bottles),
  shelf,
  cauldron,
  foam,
  smoke,
  teapot,
  cup,
  bubbles,
};
