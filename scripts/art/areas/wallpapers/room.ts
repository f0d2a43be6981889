import { drawShape, drawStroke } from '../../shapes';
import { defineGradient, drawRepeated } from '../../svg';
import type { Wallpaper } from './wallpapers';

function drawRoof(color: string): string {
  const drawTileRow = (index: number): string => {
    const path = `M${-105 - (index % 2) * 15} -160V${38 - index * 22}${'a15 11 0 0 0 30 0'.repeat(20)}V-160z`;
    return `<path d="${path}" transform="translate(0 3)" fill="#214" opacity=".14"/><path d="${path}" fill="${color}"/>`;
  };
  return drawRepeated(4, drawTileRow);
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

/** Draws the empty room. Furniture stands within 360 × 270 units; the drawing spans x −90 to 450 and y −150 to 270. */
export function drawRoom({ wallColors, roofColor, floorColor, mural }: Wallpaper): string {
  return `${defineGradient('wall', ...wallColors)}<rect x="-90" y="30" width="540" height="160" fill="url(#wall)"/>
    ${mural}${drawFloor(floorColor)}${drawRoof(roofColor)}`;
}
