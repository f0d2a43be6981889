import { createRange, sumValues } from '../../engine/arrays';
import { findMinimum } from '../kit/findMinimum';
import { getCenter, type Frame, type Point } from '../kit/geometry';
import { getDistance } from '../kit/polygon';
import { getColumnCount, getLengthUnit, type AreaData } from './model';

export interface FloorLayout extends Frame {
  tileSize: number;
}

const MAX_TILE_SIZE = 72;
/** The lawn in which the pool is centred. The diving board and the elephant stand to its left. */
const SITE = { x: 58, width: 288, height: 196 };
/** Room inside the site for rope buttons or a side length on the right, and for a side length on top. */
const SIDE_MARGIN = 56;
const TOP_MARGIN = 16;
const TRUCK = { x: 4, width: 352, height: 62 };
/** Distances from the bottom of the scene. */
const SITE_ELEVATION = 406;
const TRUCK_ELEVATION = 198;

/** Relative to the truck. */
export const CARGO_FRAME = { x: 9, y: 3, width: 156, height: 40 };
const MAX_CARGO_ROW_COUNT = 4;
const MAX_CARGO_PIECE_SIZE = 36;
/** A full truck, which is well above the largest area. */
const MAX_SHOWN_CARGO_COUNT = 60;

export function getSiteY(sceneHeight: number): number {
  return sceneHeight - SITE_ELEVATION;
}

export function getTruckFrame(sceneHeight: number): Frame {
  return { ...TRUCK, y: sceneHeight - TRUCK_ELEVATION };
}

/** In scene coordinates. */
export function getCargoFrame(sceneHeight: number): Frame {
  const { x, y } = getTruckFrame(sceneHeight);
  return { ...CARGO_FRAME, x: x + CARGO_FRAME.x, y: y + CARGO_FRAME.y };
}

/** Stacks `count` squares from the bottom of CARGO_FRAME, as large as they fit. */
export function listCargoFrames(count: number): Frame[] {
  const { width, height } = CARGO_FRAME;
  const shownCount = Math.min(count, MAX_SHOWN_CARGO_COUNT);
  const sizes = createRange(MAX_CARGO_ROW_COUNT, 1).map((rowCount) =>
    Math.min(MAX_CARGO_PIECE_SIZE, height / rowCount, width / Math.ceil(shownCount / rowCount)),
  );
  const size = Math.max(...sizes);
  const columnCount = Math.ceil(shownCount / (sizes.indexOf(size) + 1));
  return createRange(shownCount).map((index) => ({
    x: (index % columnCount) * size,
    y: height - (Math.floor(index / columnCount) + 1) * size,
    width: size,
    height: size,
  }));
}

export function getFloorLayout(sceneHeight: number, data: AreaData): FloorLayout {
  const { task, rowLengths } = data;
  const hasSideLengths = getLengthUnit(data) !== null;
  const topMargin = hasSideLengths ? TOP_MARGIN : 0;
  const site = {
    x: SITE.x,
    y: getSiteY(sceneHeight) + topMargin,
    width: SITE.width - (hasSideLengths || task === 'partition' ? SIDE_MARGIN : 0),
    height: SITE.height - topMargin,
  };
  const columnCount = getColumnCount(rowLengths);
  const tileSize = Math.min(MAX_TILE_SIZE, site.width / columnCount, site.height / rowLengths.length);
  const width = tileSize * columnCount;
  const height = tileSize * rowLengths.length;
  return {
    x: site.x + (site.width - width) / 2,
    y: site.y + (site.height - height) / 2,
    width,
    height,
    tileSize,
  };
}

/** The result may lie outside the floor. */
export function getCellAtPoint({ x, y, tileSize }: FloorLayout, point: Point): Point {
  return { x: Math.floor((point.x - x) / tileSize), y: Math.floor((point.y - y) / tileSize) };
}

export function getCellFrame({ x, y, tileSize }: FloorLayout, cell: Point): Frame {
  return { x: x + cell.x * tileSize, y: y + cell.y * tileSize, width: tileSize, height: tileSize };
}

/** In tiles, clockwise from the top left corner. */
export function getFloorOutline(rowLengths: number[]): Point[] {
  const rightSide = rowLengths.flatMap((x, y) => [
    { x, y },
    { x, y: y + 1 },
  ]);
  return [{ x: 0, y: 0 }, ...rightSide, { x: 0, y: rowLengths.length }];
}

/** The centre of the most central of `cells`, which is in the water even when the pool is L-shaped. */
export function findSwimPoint(layout: FloorLayout, cells: Point[]): Point {
  const centralCell = findMinimum(cells, (cell) => sumValues(cells.map((other) => getDistance(cell, other))));
  return getCenter(getCellFrame(layout, centralCell));
}
