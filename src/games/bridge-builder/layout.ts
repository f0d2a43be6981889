import { getElement } from '../../engine/arrays';
import { clampValue, SCENE_WIDTH, type Frame } from '../kit/geometry';
import type { RulerScale } from '../kit/rulerScale';
import type { LengthData } from './model';
import { convertLength, type Tool, type Unit } from './tools';

export const PLANK_HEIGHT = 18;
const BOARD = { x: 26, width: 320 };
const MAX_BOARD_INTERVALS = 17;

/** Converts a length to scene units. The gap, the tools and the planks all use this scale. */
export function getDrawnWidth(data: LengthData, length: number, unit: Unit = data.unit): number {
  return convertLength(length, unit, data.unit) * data.unitWidth;
}

/** Returns the frame that a fitting plank fills. */
export function getGapFrame(data: LengthData, sceneHeight: number): Frame {
  const width = getDrawnWidth(data, data.length);
  return { x: (SCENE_WIDTH - width) / 2, y: 0.65 * sceneHeight - 143, width, height: PLANK_HEIGHT };
}

export function getBoardFrame(sceneHeight: number): Frame {
  return { ...BOARD, y: sceneHeight - 116, height: PLANK_HEIGHT };
}

export function getRulerScale(data: LengthData, { unit, step, intervalCount }: Tool): RulerScale {
  return {
    firstValue: data.firstMark,
    step,
    intervalCount: intervalCount - data.firstMark,
    spacing: getDrawnWidth(data, step, unit),
  };
}

/** Snaps a dragged tool to a whole interval, and keeps its first mark between the screen's edge and the gap's end. */
export function snapRulerOffset(offset: number, spacing: number, gap: Frame): number {
  return clampValue(Math.round(offset), -Math.floor(gap.x / spacing), Math.floor(gap.width / spacing));
}

/** Where the tools differ too much to share a scale, the board keeps one spacing, which reveals no answer. */
export function getBoardSpacing(data: LengthData, selectedTool: Tool | null): number {
  const hasSharedScale = data.task !== 'choose-tool' && data.task !== 'estimate';
  const tool = hasSharedScale && selectedTool ? selectedTool : getElement(data.tools, data.solutionToolIndex);
  return getRulerScale(data, tool).spacing;
}

/** Returns the nearest whole number of intervals that the board can supply. */
export function snapIntervalCount(intervalCount: number, spacing: number): number {
  return clampValue(
    Math.round(intervalCount),
    0,
    Math.min(MAX_BOARD_INTERVALS, Math.floor(BOARD.width / spacing)),
  );
}
