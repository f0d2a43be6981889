import { createRange } from '../../engine/arrays';
import { clampValue, MESSAGE_CLEARANCE, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import type { GraphData, Segment } from './model';

export const FOOTER_HEIGHT = 54;
export const WORM_BENCH_HEIGHT = 88;
/** Scene units per inch, for the worms and their ruler. */
export const INCH_WIDTH = 44;
const MARGIN = 6;
const TITLE_HEIGHT = 22;
const AXIS_WIDTH = 30;
const READING_BOARD_WIDTH = 266;
/** Height of the controls under the board. */
const CONTROLS_HEIGHT = { keypad: 143, button: 77 };

export interface GraphLayout {
  board: Frame;
  /** The area between the baseline and the top grid line. */
  plot: Frame;
  columnWidth: number;
  rowHeight: number;
  rowCount: number;
}

function getBoardTop({ graphType, critters, hasTallyChart }: GraphData, sceneHeight: number): number {
  if (graphType === 'line-plot' && critters.length > 0) return 0.7 * sceneHeight - 86;
  if (critters.length > 0) return 0.55 * sceneHeight - 60;
  return hasTallyChart ? 0.2 * sceneHeight + 70 : 0.2 * sceneHeight - 6;
}

export function computeGraphLayout(data: GraphData, sceneHeight: number): GraphLayout {
  const isReading = data.task === 'read';
  const y = getBoardTop(data, sceneHeight);
  const board = {
    x: MARGIN,
    y,
    width: isReading ? READING_BOARD_WIDTH : SCENE_WIDTH - 2 * MARGIN,
    height: sceneHeight - y - (isReading ? CONTROLS_HEIGHT.keypad : CONTROLS_HEIGHT.button),
  };
  const leftInset = data.graphType === 'bar' ? AXIS_WIDTH : 10;
  const plot = {
    x: board.x + leftInset,
    y: y + TITLE_HEIGHT,
    width: board.width - leftInset - 10,
    height: board.height - TITLE_HEIGHT - FOOTER_HEIGHT,
  };
  return {
    board,
    plot,
    columnWidth: plot.width / data.columns.length,
    rowHeight: plot.height / data.rowCount,
    rowCount: data.rowCount,
  };
}

export function getMeadowFrame({ graphType }: GraphData, { board }: GraphLayout): Frame {
  const bottom = board.y - 8 - (graphType === 'line-plot' ? WORM_BENCH_HEIGHT : 0);
  return { x: board.x, y: MESSAGE_CLEARANCE, width: board.width, height: bottom - MESSAGE_CLEARANCE };
}

export function getColumnFrame({ plot, columnWidth }: GraphLayout, columnIndex: number): Frame {
  return { ...plot, x: plot.x + columnIndex * columnWidth, width: columnWidth };
}

/** Returns the y of the grid line for `value`, which is also the top of a bar of that height. */
export function getValueY({ plot, rowHeight }: GraphLayout, value: number): number {
  return plot.y + plot.height - value * rowHeight;
}

export function snapBarHeight(layout: GraphLayout, y: number): number {
  return clampValue(Math.round((getValueY(layout, 0) - y) / layout.rowHeight), 0, layout.rowCount);
}

/** Lays `count` counters along `segments`, one per row. Extra ones continue up the last column to the top. */
export function listCounterCenters(layout: GraphLayout, segments: Segment[], count: number): Point[] {
  return segments
    .flatMap(({ columnIndex, start, end }, index) => {
      const rows = createRange((index === segments.length - 1 ? layout.rowCount : end) - start, start);
      const x = getColumnFrame(layout, columnIndex).x + layout.columnWidth / 2;
      return rows.map((row) => ({ x, y: getValueY(layout, row + 0.5) }));
    })
    .slice(0, count);
}

export function snapColumnIndex({ plot, columnWidth }: GraphLayout, x: number): number {
  return Math.floor(clampValue(x - plot.x, 0, plot.width - 1) / columnWidth);
}
