import { createSvg, defineGradient, drawMirrored, drawRepeated, type ArtArea } from '../../svg';

// The paw print and saturated gold keep the reward coin distinct from the US coins in the money games.
const coin = createSvg(
  48,
  48,
  `${defineGradient('gold', '#FFE873', '#FFB300')}<circle cx="24" cy="25.5" r="21.5" fill="#D98400"/>
  <circle cx="24" cy="23" r="21.5" fill="url(#gold)"/><circle cx="24" cy="23" r="16.5" fill="#FFC72C" stroke="#E99C00" stroke-width="1.5"/>
  <g fill="#B96A00"><path d="M24 21c4 0 8 5 8 8c0 5-5 3.5-8 3.5s-8 1.5-8-3.5c0-3 4-8 8-8z"/>
  ${drawMirrored(24, '<ellipse cx="20.5" cy="16" rx="2.7" ry="3.4"/><ellipse cx="14.8" cy="21" rx="2.4" ry="3"/>')}</g>`,
  3,
);

const BURST_COLORS = ['#FFD54A', '#FF8AC4', '#FFFFFF', '#7FD4FF'];

const burst = createSvg(
  160,
  160,
  drawRepeated(
    16,
    (
      index,
    ) => `<path d="M0-10l3 6.5l7 1l-5 5l1.2 7L0 6l-6.2 3.5L-5 2.5l-5-5l7-1z" fill="${BURST_COLORS[index % BURST_COLORS.length]}" stroke="#C98A00" stroke-width=".8"
      transform="translate(80 80) rotate(${index * 22.5}) translate(0 ${index % 2 === 0 ? -66 : -46}) scale(${index % 2 === 0 ? 1.2 : 0.7})"/>`,
  ),
  2,
);

export const area: ArtArea = {
  drawings: { coin, burst },
  emoji: {
    gem: '1f48e',
    star: '2b50',
    lock: '1f512',
    pointingHand: '1f446',
    sparkles: '2728',
    lightBulb: '1f4a1',
    trophy: '1f3c6',
    island: '1f3dd-fe0f',
    seedling: '1f331',
  },
};
