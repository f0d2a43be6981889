import { createRange } from '../../engine/arrays';
import { clampValue, MESSAGE_CLEARANCE, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import type { GraphData, Segment } from './model';

/** The critter that stands on top of a bar. */
export const RIDER_SIZE = 54;
export const WORM_BENCH_HEIGHT = 88;
/** Scene units per inch, for the worms and their ruler. */
export const INCH_WIDTH = 44;
const MARGIN = 6;
const AXIS_WIDTH = 32;
const BUTTON_ROW_HEIGHT = 77;
const BROOK_HEIGHT = 60;
/** Space above the top grid line, and for the labels under the baseline. */
const INSETS = {
  picture: { top: 16, bottom: 40 },
  bar: { top: 52, bottom: 28 },
  'line-plot': { top: 16, bottom: 50 },
};
/** For a bar graph of caught critters, which has tallies under it and never reaches its top row. */
const TALLIED_INSETS = { top: 26, bottom: 50 };
/** Where a berry lands across a column: before a critter's mouth, on a bar, or beside an X. */
const BERRY_X_FRACTIONS = { picture: 0.12, bar: 0.5, 'line-plot': 0.8 };

export interface GraphLayout {
  board: Frame;
  /** The area between the baseline and the top grid line. */
  plot: Frame;
  columnWidth: number;
  rowHeight: number;
  rowCount: number;
  footerHeight: number;
  berryXFraction: number;
}

function getBoardTop({ graphType, critters, hasTallyChart }: GraphData, sceneHeight: number): number {
  if (graphType === 'line-plot' && critters.length > 0) return 0.7 * sceneHeight - 86;
  if (critters.length > 0) return 0.55 * sceneHeight - 60;
  if (hasTallyChart) return 0.2 * sceneHeight + 74;
  // A bar graph's top inset holds no math, so a hint may cover it.
  return 0.3 * sceneHeight - (graphType === 'bar' ? 94 : 84);
}

export function getBrookFrame(sceneHeight: number): Frame {
  return {
    x: 0,
    y: sceneHeight - BUTTON_ROW_HEIGHT - BROOK_HEIGHT - 3,
    width: SCENE_WIDTH,
    height: BROOK_HEIGHT,
  };
}

export function computeGraphLayout(data: GraphData, sceneHeight: number): GraphLayout {
  const y = getBoardTop(data, sceneHeight);
  const bottom = data.task === 'read' ? getBrookFrame(sceneHeight).y - 2 : sceneHeight - BUTTON_ROW_HEIGHT;
  const board = { x: MARGIN, y, width: SCENE_WIDTH - 2 * MARGIN, height: bottom - y };
  const hasTallies = data.task === 'pull' && data.critters.length > 0;
  const insets = hasTallies ? TALLIED_INSETS : INSETS[data.graphType];
  const leftInset = data.graphType === 'bar' ? AXIS_WIDTH : 10;
  const plot = {
    x: board.x + leftInset,
    y: y + insets.top,
    width: board.width - leftInset - 10,
    height: board.height - insets.top - insets.bottom,
  };
  return {
    board,
    plot,
    columnWidth: plot.width / data.columns.length,
    rowHeight: plot.height / data.rowCount,
    rowCount: data.rowCount,
    footerHeight: insets.bottom,
    berryXFraction: BERRY_X_FRACTIONS[data.graphType],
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

/**
 * Where `berryCount` flung berries land: one on each row of `segments`. An overload falls into the brook whole,
 * because filling the rows first would count out the answer before the second try.
 */
export function listBerryTargets(
  layout: GraphLayout,
  segments: Segment[],
  berryCount: number,
  brook: Frame,
): Point[] {
  const rowTargets = segments.flatMap(({ columnIndex, start, end }) => {
    const x = getColumnFrame(layout, columnIndex).x + layout.columnWidth * layout.berryXFraction;
    return createRange(end - start, start).map((row) => ({ x, y: getValueY(layout, row + 0.5) }));
  });
  if (berryCount <= rowTargets.length) return rowTargets.slice(0, berryCount);
  return createRange(berryCount).map((index) => ({
    x: brook.x + ((index + 0.5) * brook.width) / berryCount,
    y: brook.y + brook.height - 12,
  }));
}

export function snapColumnIndex({ plot, columnWidth }: GraphLayout, x: number): number {
  return Math.floor(clampValue(x - plot.x, 0, plot.width - 1) / columnWidth);
}
