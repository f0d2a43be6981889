import { createRange, getElement, sumValues } from '../../engine/arrays';
import { clampValue, SCENE_WIDTH, type Frame } from '../kit/geometry';
import type { Equation, Quantity } from './model';

export const BALCONY_HEIGHT = 72;
export const CARD_HEIGHT = 56;
/** Heights above the bottom of the scene. They match the backdrop. */
export const ELEVATIONS = { trunk: 137, sentence: 201, downstage: 209, upstage: 272, scenery: 290 };

const PUPPET_SIZE = { width: 76, height: 100 };
const PILE_COLUMN_COUNT = 5;
const MAX_PILE_ROW_COUNT = 5;

/** Puppets grow with the height of the stage. */
export function getPuppetFrame(side: 'left' | 'right', sceneHeight: number): Frame {
  const floorY = sceneHeight - ELEVATIONS.upstage;
  const scale = clampValue((floorY - 160) / PUPPET_SIZE.height, 1, 1.45);
  const width = PUPPET_SIZE.width * scale;
  const height = PUPPET_SIZE.height * scale;
  const margin = 2 + (scale - 1) * 36;
  return { x: side === 'left' ? margin : SCENE_WIDTH - margin - width, y: floorY - height, width, height };
}

/** Returns a centred row of card-high frames with the given widths. */
export function layOutRow(widths: number[], gap: number, y: number): Frame[] {
  const left = (SCENE_WIDTH - sumValues(widths) - gap * (widths.length - 1)) / 2;
  return widths.map((width, index) => ({
    x: left + sumValues(widths.slice(0, index)) + gap * index,
    y,
    width,
    height: CARD_HEIGHT,
  }));
}

interface SentenceLayout {
  termFrames: Frame[];
  operatorFrames: Frame[];
  equalsFrame: Frame;
}

export function computeSentenceLayout(operatorCount: number, sceneHeight: number): SentenceLayout {
  const y = sceneHeight - ELEVATIONS.sentence;
  const frames =
    operatorCount === 1
      ? layOutRow([72, 56, 72, 28, 72], 7, y)
      : layOutRow([53, 48, 53, 48, 53, 20, 53], 3, y);
  const signFrames = frames.filter((_, index) => index % 2 === 1);
  return {
    termFrames: frames.filter((_, index) => index % 2 === 0),
    operatorFrames: signFrames.slice(0, -1),
    equalsFrame: getElement(signFrames, -1),
  };
}

interface PileCell {
  /** 10 for a crate, 1 for a loose prop. */
  value: number;
  column: number;
  row: number;
}

/** Lays a pile out in rows of five. With `hasCrates`, each ten takes one cell. A pile far above 100 is cut off. */
export function listPileCells(count: number, hasCrates: boolean): PileCell[] {
  const crateCount = hasCrates ? Math.floor(count / 10) : 0;
  const createCells = (cellCount: number, value: number, firstRow: number): PileCell[] =>
    createRange(cellCount).map((index) => ({
      value,
      column: index % PILE_COLUMN_COUNT,
      row: firstRow + Math.floor(index / PILE_COLUMN_COUNT),
    }));
  return [
    ...createCells(crateCount, 10, 0),
    ...createCells(count - 10 * crateCount, 1, Math.ceil(crateCount / PILE_COLUMN_COUNT)),
  ].filter(({ row }) => row < MAX_PILE_ROW_COUNT);
}

/** Returns the two rows of a bar model. Their totals are equal, and the row with fewer bars comes first. */
export function listBarRows({ quantities, operators }: Equation): Quantity[][] {
  const listTerms = (operator: string): Quantity[] =>
    quantities.slice(1).filter((_, index) => operators[index] === operator);
  return [
    [getElement(quantities, 0), ...listTerms('+')],
    [getElement(quantities, -1), ...listTerms('−')],
  ].sort((a, b) => a.length - b.length);
}
