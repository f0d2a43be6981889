import { sumValues } from '../../engine/arrays';
import { findMinimum } from '../kit/findMinimum';
import { clampValue, getCenter, type Frame, type Point } from '../kit/geometry';
import { getDistance } from '../kit/polygon';
import { getColumnCount } from './model';

export interface FloorLayout extends Frame {
  tileSize: number;
}

const MAX_TILE_SIZE = 72;
/** Leaves a strip of deck on the left for the pet. */
const SITE = { x: 58, width: 288 };
const CONTROLS_HEIGHT = 206;

/** The part of the deck in which the pool is centred. */
export function getSiteFrame(sceneHeight: number): Frame {
  const height = clampValue(sceneHeight - 308, 192, 216);
  return { ...SITE, y: sceneHeight - CONTROLS_HEIGHT - height, height };
}

export function getFloorLayout(sceneHeight: number, rowLengths: number[]): FloorLayout {
  const site = getSiteFrame(sceneHeight);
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
