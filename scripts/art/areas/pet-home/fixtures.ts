import { drawDot, drawShape, drawStroke } from '../../shapes';
import { drawCloud, drawMirrored } from '../../svg';

function drawWindow(curtainColor: string): string {
  const view = `${drawDot(80, 84, 9, '#FFE066')}${drawCloud(52, 90, 0.3)}
    <path d="M30 116q20-16 40-4t40-6v24H30z" fill="#7FD67F"/>${drawStroke('M66 64v64M30 98h72M32 66h68v60H32z', '#fff', 4)}`;
  const curtain = drawShape(
    'M22 63h24q0 26-15 40q5 10 3 21H22z',
    curtainColor,
    drawStroke('M31 66q1 20-5 34', '#FFFFFF55', 2) + drawStroke('M20 103h12', '#FFE066', 4),
    1.4,
  );
  return (
    drawShape('M30 64h72v64H30z', '#9ADFFF', view, 1.4) +
    drawMirrored(66, curtain) +
    drawStroke('M18 63h96', '#9A6238', 3.5) +
    drawShape('M20 126h92q3 3 0 7H20q-3-4 0-7z', '#FFFAF0', '', 1.4)
  );
}

const SHELF =
  drawMirrored(300, drawShape('M266 108h7v5l-7 7z', '#B97D4A', '', 1.2)) +
  drawShape('M254 103h92q3 3 0 7h-92q-3-4 0-7z', '#DDA15E', '', 1.4);

/** The window and the shelf that every wallpaper shares, in room units. */
export const FIXTURES = drawWindow('#FF8F7A') + SHELF;
