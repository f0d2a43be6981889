import { getElement } from '../../../../src/engine/arrays';
import { drawBall, drawDot, drawShape, drawStar, drawStroke } from '../../shapes';
import { createSvg, drawMirrored, drawRepeated, type ArtArea } from '../../svg';

const PARTY_COLORS = ['#FF7A90', '#FFD54A', '#5FD6A0', '#5FB8FF', '#B9A3FF'];

/** One 120-unit swag of five flags. */
export const BUNTING_SWAG =
  drawStroke('M0 1Q60 17 120 1', '#8A6A4A', 1.4) +
  PARTY_COLORS.map((color, index) => {
    const offset = index - 2;
    return `<g transform="translate(${60 + offset * 22} ${9 - offset ** 2 * 1.1}) rotate(${offset * -6})">${drawShape('M-9 0H9L0 16z', color, '', 1)}</g>`;
  }).join('');

const rug = drawRepeated(
  5,
  (index) =>
    `<ellipse cx="80" cy="21" rx="${78 - index * 14}" ry="${20 - index * 3.7}" fill="${getElement(PARTY_COLORS, index)}" stroke="#fff" stroke-width="1.4" stroke-dasharray="3 3"/>`,
);

const bed =
  drawShape('M3 68V12h8v56zM93 68V30h8v38z', '#D99A5B', '', 1.5) +
  drawBall(7, 9, 6, '#F2BC7E') +
  drawBall(97, 27, 6, '#F2BC7E') +
  drawShape('M11 38h82v14H11z', '#FFFFFF', '', 1.5) +
  drawShape('M13 38q-4-16 10-15q18 1 17 15z', '#FFF3C4', '', 1.5) +
  drawShape('M11 51h82v9H11z', '#D99A5B', '', 1.5) +
  drawShape(
    'M38 32q26-6 48 0q7 2 7 10v14q-7 5-14 0q-7 5-14 0q-7 5-14 0q-7 5-14 0z',
    '#6C8CFF',
    drawStroke('M41 28v32', '#fff', 9) + drawStar(58, 41, 4.5) + drawStar(72, 49, 3.5) + drawStar(83, 40, 4),
    1.5,
  );

const sofa =
  drawMirrored(52, drawShape('M14 56h8l-2 8h-5z', '#B97D4A', '', 1.3)) +
  drawShape(
    'M12 44V18Q12 4 30 4Q52-1 74 4Q92 4 92 18V44z',
    '#FF7F73',
    drawRepeated(3, (index) => drawDot(34 + index * 18, 16, 1.8, '#C9524A')),
    1.5,
  ) +
  drawShape('M10 46h84v11H10z', '#F06A60', '', 1.5) +
  drawMirrored(
    52,
    drawShape('M16 48V40q0-5 8-5h22q6 0 6 5v8z', '#FF9C8F', '', 1.5) +
      drawShape('M6 54V38C-2 30 6 22 13 25q6 2 6 10v22H9z', '#FF7F73', '', 1.5),
  ) +
  drawShape(
    'M62 18q11 3 21 2q-3 9-2 19q-10-3-21-2q3-9 2-19z',
    '#FFD54A',
    drawStar(71.5, 28.5, 5, '#fff'),
    1.3,
  );

const fishbowl = drawShape(
  'M17 6h30q2 3-1 6C68 24 64 52 46 60H18C0 52-4 24 18 12q-3-3-1-6z',
  '#E3F8FF',
  `<path d="M0 22q8-4 16 0t16 0t16 0t16 0v40H0z" fill="#6FD0F7"/><path d="M0 54q32-6 64 0v10H0z" fill="#F7DFA5"/>
  ${drawStroke('M50 54q-4-6 0-11t0-9', '#2FBF7B', 3)}${drawShape('M36 37l10-8v16zM14 37C20 24 36 28 39 37C36 46 20 50 14 37z', '#FF9330', '', 1.2)}
  ${drawDot(21, 35, 1.8, '#33264A')}${drawDot(13, 28, 1.8, '#fff')}`,
);

export const area: ArtArea = {
  drawings: {
    bunting: createSvg(
      600,
      28,
      drawRepeated(5, (index) => `<g transform="translate(${index * 120} 0)">${BUNTING_SWAG}</g>`),
      2,
    ),
    rug: createSvg(160, 42, rug),
    bed: createSvg(104, 70, bed),
    sofa: createSvg(104, 66, sofa),
    fishbowl: createSvg(64, 62, fishbowl),
  },
  emoji: {
    ball: '26bd',
    plant: '1fab4',
    teddy: '1f9f8',
    books: '1f4da',
    painting: '1f5bc-fe0f',
    clock: '1f570-fe0f',
    drum: '1f941',
    train: '1f682',
    guitar: '1f3b8',
    telescope: '1f52d',
    discoBall: '1faa9',
  },
};
