import { useRef, type ReactNode } from 'react';
import { createRange } from '../../engine/arrays';
import { DragArea } from '../kit/DragArea';
import { getCenter, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { interpolatePoint, isSamePoint } from '../kit/polygon';
import { useSoundEffect } from '../kit/useSoundEffect';
import { getCellAtPoint, getCellFrame, type FloorLayout } from './layout';
import { includesCell, MAX_ROW_COUNT } from './model';

/** Points tested between two touch events, so that a fast sweep skips no cell. */
const SAMPLE_COUNT = 16;

interface Stroke {
  lastPoint: Point;
  /** Kept here because touch events can arrive faster than `tiles` re-renders. */
  tiles: Point[];
  hasLaidTile: boolean;
}

/** For screen readers, which step the count: a rectangle where one fits, and otherwise reading order. */
function arrangeTiles(cells: Point[], tileCount: number): Point[] {
  const rectangles = createRange(MAX_ROW_COUNT, 1).map((rowCount) =>
    cells.filter(({ x, y }) => y < rowCount && x < Math.floor(tileCount / rowCount)),
  );
  return rectangles.find(({ length }) => length === tileCount) ?? cells.slice(0, Math.max(0, tileCount));
}

interface TileSweeperProps {
  label: string;
  layout: FloorLayout;
  cells: Point[];
  tiles: Point[];
  /** Off where the child counts the laid tiles, since children touch what they count. */
  canRemoveTiles: boolean;
  onChange(tiles: Point[]): void;
}

/** A tap or a sweep lays tiles. A tap on a laid tile removes it. */
export function TileSweeper({
  label,
  layout,
  cells,
  tiles,
  canRemoveTiles,
  onChange,
}: TileSweeperProps): ReactNode {
  const playEffect = useSoundEffect();
  const strokeRef = useRef<Stroke>({ lastPoint: layout, tiles, hasLaidTile: false });

  const continueStroke = (point: Point): void => {
    const stroke = strokeRef.current;
    const sweptCells = createRange(SAMPLE_COUNT, 1).map((index) =>
      getCellAtPoint(layout, interpolatePoint({ from: stroke.lastPoint, to: point }, index / SAMPLE_COUNT)),
    );
    const nextTiles = cells.filter(
      (cell) => includesCell(stroke.tiles, cell) || includesCell(sweptCells, cell),
    );
    const hasNewTile = nextTiles.length > stroke.tiles.length;
    strokeRef.current = { lastPoint: point, tiles: nextTiles, hasLaidTile: stroke.hasLaidTile || hasNewTile };
    if (!hasNewTile) return;
    playEffect('clink');
    onChange(nextTiles);
  };
  const startStroke = (point: Point): void => {
    strokeRef.current = { lastPoint: point, tiles, hasLaidTile: false };
    continueStroke(point);
  };
  const finishStroke = (point: Point, start: Point): void => {
    const cell = getCellAtPoint(layout, point);
    const isTapOnTile = !strokeRef.current.hasLaidTile && isSamePoint(cell, getCellAtPoint(layout, start));
    if (!isTapOnTile) return;
    playEffect(canRemoveTiles ? 'undo' : 'tap');
    if (canRemoveTiles) onChange(tiles.filter((tile) => !isSamePoint(tile, cell)));
  };

  return (
    <>
      <DragArea
        label={label}
        frame={layout}
        onPress={startStroke}
        onMove={continueStroke}
        onRelease={finishStroke}
        onAdjust={(direction) => onChange(arrangeTiles(cells, tiles.length + direction))}
      />
      <GuideHand
        controlId="tile-pool/sweep"
        from={getCenter(getCellFrame(layout, { x: 0, y: 0 }))}
        to={getCenter(getCellFrame(layout, { x: 1, y: 0 }))}
      />
    </>
  );
}
