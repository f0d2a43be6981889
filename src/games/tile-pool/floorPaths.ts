import { createRange } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import { formatPolygonPath, scalePoints } from '../kit/polygon';
import { includesCell, listCells } from './model';

/** In tiles. */
const TICK_LENGTH = 0.24;

/** `inset` is the margin inside each cell, in tiles. */
export function formatSquaresPath(cells: Point[], tileSize: number, inset: number): string {
  const side = tileSize * (1 - 2 * inset);
  return cells
    .map(({ x, y }) => `M${(x + inset) * tileSize} ${(y + inset) * tileSize}h${side}v${side}h${-side}z`)
    .join('');
}

export function formatWavesPath(cells: Point[], tileSize: number): string {
  const step = tileSize * 0.15;
  return cells
    .filter(({ x, y }) => (x + y) % 2 === 0)
    .map(
      ({ x, y }) =>
        `M${(x + 0.2) * tileSize} ${(y + 0.82) * tileSize}q${step} ${-step} ${2 * step} 0t${2 * step} 0`,
    )
    .join('');
}

/** A short segment of every grid line, wherever that line meets the floor's edge. */
export function formatTicksPath(rowLengths: number[], tileSize: number): string {
  const cells = listCells(rowLengths);
  const hasCell = (x: number, y: number): boolean => includesCell(cells, { x, y });
  const hasLineOnLeft = (x: number, y: number): boolean => hasCell(x, y) && hasCell(x - 1, y);
  const hasLineOnTop = (x: number, y: number): boolean => hasCell(x, y) && hasCell(x, y - 1);
  const ticks: Point[][] = [];
  for (const { x, y } of cells) {
    if (hasLineOnLeft(x, y) && !hasLineOnLeft(x, y - 1))
      ticks.push([
        { x, y },
        { x, y: y + TICK_LENGTH },
      ]);
    if (hasLineOnLeft(x, y) && !hasLineOnLeft(x, y + 1))
      ticks.push([
        { x, y: y + 1 },
        { x, y: y + 1 - TICK_LENGTH },
      ]);
    if (hasLineOnTop(x, y) && !hasLineOnTop(x - 1, y))
      ticks.push([
        { x, y },
        { x: x + TICK_LENGTH, y },
      ]);
    if (hasLineOnTop(x, y) && !hasLineOnTop(x + 1, y))
      ticks.push([
        { x: x + 1, y },
        { x: x + 1 - TICK_LENGTH, y },
      ]);
  }
  return ticks.map((tick) => formatPolygonPath(scalePoints(tick, tileSize))).join('');
}

export function formatRopesPath(
  { width, height }: { width: number; height: number },
  rowCount: number,
  columnCount: number,
): string {
  const horizontalRopes = createRange(rowCount - 1, 1).map(
    (index) => `M0 ${(height * index) / rowCount}h${width}`,
  );
  const verticalRopes = createRange(columnCount - 1, 1).map(
    (index) => `M${(width * index) / columnCount} 0v${height}`,
  );
  return [...horizontalRopes, ...verticalRopes].join('');
}
