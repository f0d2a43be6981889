import { createSvg, drawRepeated } from '../../svg';

const INK = '#33263A';

function drawHead(x: number, y: number, color: string): string {
  const eyes = drawRepeated(
    2,
    (index) =>
      `<ellipse cx="${index * 10 - 6}" cy="-2" rx="4.6" ry="5.4" fill="#fff" stroke-width="1"/><circle cx="${index * 10 - 7}" cy="-1.5" r="2.7" fill="${INK}" stroke="none"/>`,
  );
  return `<g transform="translate(${x} ${y})"><circle r="14.5" fill="${color}"/>${eyes}<path d="M-6 6q5 8 10 0z" fill="#E0446A" stroke-width="1.2"/></g>`;
}

function drawAntennae(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})"><path d="M-4-13q-1-7-6-9M4-13q1-7 6-9" fill="none"/><path d="M-10-22h.1M10-22h.1" stroke-width="5.5"/></g>`;
}

/** Every critter faces left and stands on the bottom edge. */
function drawCritter(body: string): string {
  return createSvg(64, 64, `<g stroke="${INK}" stroke-width="2">${body}</g>`);
}

const LEGS = '<path d="M28 50l-2 12h-4M39 50v12h-4M50 50l3 12h-4" fill="none" stroke-width="3"/>';
const WORM_SPINE = 'M57 52q-4 7-9 1t-8-8t-8 7t-14-2V32';

export const critterDrawings = {
  ladybug: drawCritter(`${LEGS}<path d="M15 54q-2-36 24-36t23 36z" fill="#F5453F"/>
    <path d="M40 28h.1M52 38h.1M40 44h.1" stroke-width="9"/>${drawAntennae(17, 40)}${drawHead(17, 40, '#6B5C7A')}`),
  bee: drawCritter(`<g fill="#DFF6FF" stroke="#4A93B8"><ellipse cx="49" cy="19" rx="8" ry="13" transform="rotate(30 49 19)"/><ellipse cx="38" cy="16" rx="8" ry="13"/></g>
    ${LEGS}<path d="M56 38l7 4l-7 4z" fill="${INK}"/><ellipse cx="38" cy="42" rx="20" ry="16" fill="#FFCE2E"/>
    <path d="M37 29q4 13 0 26M48 31q4 11 0 22" fill="none" stroke-width="5.5"/>${drawAntennae(17, 37)}${drawHead(17, 37, '#FFDF66')}`),
  snail:
    drawCritter(`<path d="M8 40q-2 22 12 22h42q-6-9-20-12z" fill="#FFE0A8"/><circle cx="42" cy="37" r="19" fill="#4DB5F2"/>
    <path d="M42 37a3 3 0 0 1 6 0a7 7 0 0 1-14 0a10.5 10.5 0 0 1 21 0q0 13-13 18" fill="none" stroke="#0B5A8C"/>${drawAntennae(16, 33)}${drawHead(16, 33, '#FFE0A8')}`),
  ant: drawCritter(`${LEGS}<ellipse cx="50" cy="42" rx="12.5" ry="12" fill="#8E62E8"/><circle cx="32" cy="45" r="8.5" fill="#8E62E8"/>
    <path d="M47 35q6-2 10 3" fill="none" stroke="#D9C8FF"/>${drawAntennae(17, 31)}${drawHead(17, 31, '#A882F5')}`),
  turtle:
    drawCritter(`<path d="M24 48h11v14H22zM46 48h11v14H44z" fill="#A9E77F"/><path d="M18 50q0-30 22-30t21 30z" fill="#35A457"/>
    <path d="M36 30h10l5 8l-5 7H36l-5-7zM46 30l4-6M51 38h7" fill="#63C978" stroke="#17632F" stroke-width="1.5"/>
    <rect x="17" y="48" width="45" height="6" rx="3" fill="#F3DE8A"/>${drawHead(16, 35, '#A9E77F')}`),
  worm: drawCritter(`<g fill="none"><path d="${WORM_SPINE}" stroke-width="14"/><path d="${WORM_SPINE}" stroke="#F9A1BC" stroke-width="10"/>
    <path d="${WORM_SPINE}" stroke="#E9799F" stroke-width="10" stroke-dasharray="1.5 6" stroke-linecap="butt"/></g>${drawHead(18, 25, '#F9A1BC')}`),
};
