import {
  BATTLEMENT_HEIGHT,
  BAY_HEIGHT,
  NARROW_BAY_WIDTH,
  STACK_HEIGHT,
  WIDE_BAY_WIDTH,
} from '../../../../src/games/block-castle/layout';
import { BLOCK_COLORS, type Place } from '../../../../src/games/kit/baseTen';
import { drawDot, drawShape } from '../../shapes';
import { createSvg, drawRepeated } from '../../svg';

const STONE_COLOR = '#E4D3B8';
const BRICK = { width: 28, height: 16 };

function drawMortar(width: number, height: number, color: string, opacity: number): string {
  const joints = drawRepeated(Math.ceil(height / BRICK.height), (row) => {
    const y = row * BRICK.height;
    const getX = (column: number): number => (column + (row % 2) / 2) * BRICK.width;
    return `M0 ${y}H${width}${drawRepeated(Math.ceil(width / BRICK.width), (column) => `M${getX(column)} ${y}v${BRICK.height}`)}`;
  });
  return `<path d="${joints}" stroke="${color}" opacity="${opacity}" fill="none"/>`;
}

/** A tower cut open to show its store room. The room's joints are faint, so that they are not counted as blocks. */
function drawBay(place: Place, width: number): string {
  const { fill, edge, tint } = BLOCK_COLORS[place];
  const height = BATTLEMENT_HEIGHT + BAY_HEIGHT;
  const floorY = BATTLEMENT_HEIGHT + STACK_HEIGHT;
  const merlonCount = Math.round(width / 30);
  const pitch = (width - 20) / (merlonCount - 1);
  const merlons = drawRepeated(merlonCount - 1, () => `h18v8h${pitch - 18}v-8`);
  const room = `M4 ${floorY}V${BATTLEMENT_HEIGHT + 8}q0-7 8-7H${width - 12}q8 0 8 7V${floorY}z`;
  const banner = `M1 ${floorY + 3}H${width - 1}l-3 12.5l3 12.5H1l3-12.5z`;
  return createSvg(
    width,
    height,
    `${drawShape(`M1 ${height - 1}V1${merlons}h18V${height - 1}z`, STONE_COLOR, drawMortar(width, height, '#A88B68', 0.6), 1.6)}
    <clipPath id="room"><path d="${room}"/></clipPath>
    <g clip-path="url(#room)"><path d="${room}" fill="${tint}"/>${drawMortar(width, floorY, edge, 0.09)}
      <path d="${room}" fill="none" stroke="${edge}" stroke-width="9" opacity=".1"/></g>
    <path d="${room}" fill="none" stroke="#8D7250" stroke-width="1.4"/>
    <rect x="2" y="${floorY - 4}" width="${width - 4}" height="5" rx="2" fill="#B57A42" stroke="#6B3F22"/>
    <path d="${banner}" fill="${edge}" stroke="${fill}" stroke-width="1.5"/>`,
  );
}

function drawCrate(width: number): string {
  const corners = [5, width - 5].flatMap((x) => [5, 61].map((y) => drawDot(x, y, 1.4, '#5A3417')));
  return createSvg(
    width,
    66,
    `${drawShape(`M1 5q0-4 4-4H${width - 5}q4 0 4 4V61q0 4-4 4H5q-4 0-4-4z`, '#C98A4B', '', 1.6)}
    <rect x="7" y="6" width="${width - 14}" height="54" rx="3" fill="#FFF0D2" stroke="#8A5426" stroke-width="1.4"/>
    <path d="M8 24H${width - 8}M8 42H${width - 8}" stroke="#E6C995"/>${corners.join('')}`,
  );
}

export const siteDrawings = {
  hundredsBay: drawBay('hundreds', NARROW_BAY_WIDTH),
  tensBay: drawBay('tens', NARROW_BAY_WIDTH),
  onesBay: drawBay('ones', NARROW_BAY_WIDTH),
  wideTensBay: drawBay('tens', WIDE_BAY_WIDTH),
  wideOnesBay: drawBay('ones', WIDE_BAY_WIDTH),
  crate: drawCrate(90),
};
