import type { ShopItemId } from '../../../../src/data/shop';
import { drawBall, drawDot, drawShape, drawStar, drawStroke } from '../../shapes';
import { drawMirrored, drawRepeated } from '../../svg';

const DOME_PATH = 'M-42 1C-44-50 44-50 42 1Q0-5-42 1z';

function drawFlower(x: number, y: number, scale: number, color: string): string {
  const petals = drawRepeated(
    5,
    (index) => `<g transform="rotate(${index * 72})">${drawBall(0, -7.5, 5.5, color)}</g>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">${petals}${drawBall(0, 0, 4.5, '#FFD54A')}</g>`;
}

/** The origin is the middle of the hat's base. A hat stays within x −68 to 68 and y −72 to 14. */
export const HATS: Record<ShopItemId<'hat'>, string> = {
  partyHat:
    drawShape('M-27-4Q0 6 27-4L0-60z', '#FF6FAE', drawStroke('M-30-8L30-26M-30-26L30-44', '#FFE066', 7)) +
    drawRepeated(6, (index) => drawBall(-25 + index * 10, -1 - (index - 2.5) ** 2 * 0.7, 6, '#6FDDF2')) +
    drawBall(0, -60, 8, '#6FDDF2'),
  bow: `<g transform="translate(0 -15) rotate(-6)">${drawMirrored(
    0,
    drawShape('M-3 0L-22 17l10 0l4 6L3 2z', '#E23D74') +
      drawShape(
        'M-4-4C-16-24-42-32-43-10C-46 20-18 14-4 4z',
        '#FF5C93',
        drawDot(-32, -13, 3.5, '#fff') +
          drawDot(-33, 3, 3, '#fff') +
          drawDot(-20, -11, 2.4, '#fff') +
          drawStroke('M-6 0l-14-1', '#C93468', 2),
      ),
  )}${drawBall(0, 0, 9, '#FF7FAB')}</g>`,
  cap:
    drawBall(0, -38, 4.5, '#FFD54A') +
    drawShape(DOME_PATH, '#3D9BFF', drawMirrored(0, drawStroke('M0-38Q-22-30-23 0', '#2B74C9', 1.6))) +
    drawStar(0, -21, 9) +
    drawShape('M-42 1Q-2-14 40-6Q62-3 64 5Q56 11 30 5Q-6-2-42 1z', '#FF5F57'),
  beanie:
    drawBall(0, -50, 11, '#FFF6E6') +
    drawShape(
      'M-40-6C-42-56 42-56 40-6z',
      '#F2545B',
      drawStroke(`M-40-24${'l8-7l8 7'.repeat(5)}`, '#FFF6E6', 4),
    ) +
    drawShape(
      'M-43-12Q0-23 43-12Q49-4 44 5Q0-5-44 5Q-49-4-43-12z',
      '#FFF6E6',
      drawRepeated(11, (index) => drawStroke(`M${index * 8 - 40}-22v28`, '#E6CFB0', 2)),
    ),
  flowerCrown:
    drawStroke('M-44 1Q0-18 44 1', '#3E9B4F', 5) +
    drawMirrored(
      0,
      drawShape('M-42 0Q-58-8-58 8Q-46 12-42 0zM-28-10Q-42-16-34-28Q-22-22-28-10z', '#6FD36B', '', 1.5),
    ) +
    drawMirrored(0, drawFlower(-39, -2, 0.85, '#B9A3FF') + drawFlower(-21, -8, 0.95, '#FFFFFF')) +
    drawFlower(0, -12, 1.15, '#FF8AC4'),
  topHat:
    drawShape('M-48-8Q0-18 48-8Q54 5 0 5Q-54 5-48-8z', '#4B4470') +
    drawShape(
      'M-27-7L-32-56Q0-66 32-56L27-7Q0 1-27-7z',
      '#57507F',
      drawStroke('M-32-17Q0-7 32-17', '#FF5F7E', 12) + drawStroke('M-21-50l2 22', '#8B84B5', 4),
    ),
  chefHat:
    drawShape(
      'M-29-14L-32-30C-58-32-52-64-26-57C-18-74 18-74 26-57C52-64 58-32 32-30L29-14z',
      '#FFFFFF',
      drawStroke('M-14-18l-3-18M0-18v-22M14-18l3-18', '#D5DAE8', 2.5),
    ) +
    drawShape('M-32-17Q0-23 32-17V0Q0-5-32 0z', '#FFFFFF', drawStroke('M-32-8Q0-14 32-8', '#FF6B6B', 3.5)),
  propellerCap:
    drawStroke('M0-36v-16', '#6B7280', 4) +
    drawShape('M0-53Q-30-68-36-56Q-32-45 0-53z', '#FF5F57') +
    drawShape('M0-53Q30-38 36-50Q32-61 0-53z', '#3D9BFF') +
    drawBall(0, -53, 4.5, '#FFD54A') +
    drawShape(
      DOME_PATH,
      '#FFD54A',
      '<path d="M0-38Q-18-26-17 2H-50V-40z" fill="#FF5F57"/><path d="M0-38Q18-26 17 2H50V-40z" fill="#3D9BFF"/>',
    ) +
    drawShape('M-43-3Q0-14 43-3Q48 2 44 5Q0-3-44 5Q-48 2-43-3z', '#4CCB78'),
  sheriffHat:
    drawShape(
      'M-32-6C-32-36-26-56-13-51Q0-44 13-51C26-56 32-36 32-6z',
      '#C98A4B',
      drawStroke('M-34-15Q0-7 34-15', '#7A4522', 9),
    ) +
    drawStar(0, -30, 9) +
    drawShape('M-64-22Q-44-8 0-8T64-22C68 0 34 6 0 6S-68 0-64-22z', '#DDA15E'),
  pirateHat:
    drawShape('M22-40Q34-68 58-64Q56-42 30-30z', '#FF5F57') +
    drawShape(
      'M-62-6Q-44-14-36-32C-22-58 22-58 36-32Q44-14 62-6Q58 6 44 4Q0-6-44 4Q-58 6-62-6z',
      '#453F66',
      drawStroke('M-62-3Q-54 2-44 0Q0-10 44 0Q54 2 62-3', '#FFD54A', 4),
    ) +
    drawStroke('M-15-32L15-15M15-32L-15-15', '#fff', 3.5) +
    `<path d="M-5-20a10 10 0 1 1 10 0v4h-10z" fill="#fff" stroke="#453F66" stroke-width="1.5"/>` +
    drawMirrored(0, drawDot(-3.8, -28, 2.4, '#453F66')),
  wizardHat:
    drawShape('M-58-3Q0-24 58-3Q50 6 0 5Q-50 6-58-3z', '#6A4BD8') +
    drawShape(
      'M-31-8Q-20-40-6-62Q8-78 34-56Q18-58 15-50Q20-28 31-8Q0 1-31-8z',
      '#7F5FF0',
      drawStroke('M-32-13Q0-4 32-13', '#FFD54A', 7) +
        drawStar(-6, -27, 7) +
        drawStar(5, -47, 4.5) +
        drawStar(13, -25, 3),
    ) +
    drawStar(36, -53, 7, '#FFC933'),
  crown:
    drawShape('M-33-2L-42-40L-19-24L0-50L19-24L42-40L33-2z', '#FFD13D') +
    drawMirrored(0, drawBall(-42, -42, 5, '#FFF1A8') + drawBall(-23, -15, 3.8, '#4FC3F7')) +
    drawBall(0, -52, 5.5, '#FFF1A8') +
    drawShape('M0-32l8 10l-8 10l-8-10z', '#FF4D79', '', 1.5) +
    drawShape(
      'M-35-8Q0-11 35-8Q42-3 35 3Q0 0-35 3Q-42-3-35-8z',
      '#FFFFFF',
      drawRepeated(5, (index) => drawDot(index * 13 - 26, -3.5, 1.6, '#453F66')),
    ),
};
