import { drawDot, drawShape, drawStroke } from '../../shapes';
import { defineGradient, drawCloud, drawMirrored, drawRepeated } from '../../svg';
import type { Wallpaper } from './wallpapers';

function drawRoof(color: string): string {
  const drawTileRow = (index: number): string => {
    const path = `M${-105 - (index % 2) * 15} -160V${38 - index * 22}${'a15 11 0 0 0 30 0'.repeat(20)}V-160z`;
    return `<path d="${path}" transform="translate(0 3)" fill="#214" opacity=".14"/><path d="${path}" fill="${color}"/>`;
  };
  return drawRepeated(9, drawTileRow);
}

function drawFloor(color: string): string {
  const seams = drawRepeated(17, (index) =>
    drawStroke(`M${index * 36 - 108} 190L${index * 52 - 236} 270`, '#22114418', 1.5),
  );
  return `${defineGradient('floor-shadow', '#22114430', '#22114408', '#22114400')}
    <rect x="-90" y="190" width="540" height="80" fill="${color}"/>${seams}
    <rect x="-90" y="190" width="540" height="80" fill="url(#floor-shadow)"/>
    ${drawShape('M-95 182h550v10H-95z', '#FFFAF0', '', 1)}`;
}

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

/** Draws the empty room. Furniture stands within 360 × 270 units; the drawing spans x −90 to 450 and y −150 to 270. */
export function drawRoom({ wallColors, trimColor, floorColor, mural }: Wallpaper): string {
  return `${defineGradient('wall', ...wallColors)}<rect x="-90" y="30" width="540" height="160" fill="url(#wall)"/>
    ${mural}${drawFloor(floorColor)}${drawWindow(trimColor)}${SHELF}${drawRoof(trimColor)}`;
}
