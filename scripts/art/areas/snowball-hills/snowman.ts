import { createSvg, drawMirrored, drawRepeated } from '../../svg';

const PIXELS_PER_UNIT = 3.5;
const BUTTON_COLORS = ['#EF4F5F', '#21B38A', '#FFB020'];

function drawPart(width: number, height: number, body: string): string {
  return createSvg(width, height, body, PIXELS_PER_UNIT);
}

export const snowmanDrawings = {
  face: drawPart(
    32,
    24,
    `${drawMirrored(16, '<circle cx="8.5" cy="5" r="3" fill="#2B3350"/><circle cx="9.3" cy="4" r="1" fill="#fff"/><circle cx="4" cy="14" r="3.5" fill="#FFB3C1"/>')}
    <path d="M9 18q7 6 14 0" fill="none" stroke="#2B3350" stroke-width="2"/>`,
  ),
  carrot: drawPart(
    24,
    10,
    '<path d="M4 1L23 6L4 9a4 4 0 0 1 0-8z" fill="#FF8A24" stroke="#C45A00"/><path d="M8 2.5v3M13 4v2" stroke="#C45A00"/>',
  ),
  arms: drawPart(
    110,
    36,
    drawMirrored(
      55,
      '<path d="M30 32L6 8M13 15L3 17M13 15L14 3" fill="none" stroke="#7A4A1E" stroke-width="3.5"/>',
    ),
  ),
  buttons: drawPart(
    10,
    54,
    drawRepeated(
      3,
      (index) =>
        `<circle cx="5" cy="${6 + index * index * 5 + index * 11}" r="4" fill="${BUTTON_COLORS[index]}"/>`,
    ),
  ),
  scarf: drawPart(
    48,
    38,
    `<g fill="#EF4F5F" stroke="#A82638" stroke-width="1.2"><path d="M29 10l4 26l13-3L39 7z"/><path d="M4 2q18 9 36 0q5 3 2 8q-20 10-40 0q-2-5 2-8z"/></g>
    <path d="M33 24l9-2M34 30l10-2" stroke="#fff" stroke-width="2.2"/>`,
  ),
  hat: drawPart(
    46,
    33,
    '<path d="M9 2h28l-2 25H11z" fill="#2B3350" stroke="#151A2E"/><path d="M10.5 19h25l-.5 7H11z" fill="#FFC93C"/><rect x="1" y="25" width="44" height="7" rx="3.5" fill="#2B3350" stroke="#151A2E"/>',
  ),
};
