import { getElement } from '../../engine/arrays';
import type { ObjectName } from './objects';
import { convertLength, type Tool } from './tools';

export interface LengthData {
  /**
   * `measure`: cut a plank for the gap. `choose-tool` and `choose-unit`: select one of `tools` first.
   * `estimate`: the tool stays hidden. `compare`: cut what `oldPlank` lacks. `measure-twice`: a plank per tool.
   */
  task: 'measure' | 'choose-tool' | 'choose-unit' | 'estimate' | 'compare' | 'measure-twice';
  tools: Tool[];
  /** The tool that the worked solution selects first. */
  solutionToolIndex: number;
  /** The length of the gap or the object. */
  length: number;
  unit: Tool['unit'];
  /** Scene units per `unit`. */
  unitWidth: number;
  /** The value of the tool's first mark; greater than 0 on a broken ruler. */
  firstMark: number;
  initialRulerOffset: number;
  objectName?: ObjectName;
  /** `offset` is the distance from the start of the gap, in `unit`. */
  oldPlank?: { length: number; offset: number };
}

export interface LengthMove {
  toolIndex: number | null;
  /** From the start of the gap to the tool's first mark, in intervals of the tool. */
  rulerOffset: number;
  /** The saw's setting for each of `tools`, in that tool's unit. */
  cutLengths: number[];
}

export function getSelectedTool({ tools }: LengthData, { toolIndex }: LengthMove): Tool | null {
  return toolIndex === null ? null : getElement(tools, toolIndex);
}

export function getCutLength({ toolIndex, cutLengths }: LengthMove): number {
  return toolIndex === null ? 0 : getElement(cutLengths, toolIndex);
}

/** Returns the gap's length to the nearest whole unit of `tool`. */
export function measureGap({ length, unit }: LengthData, tool: Tool): number {
  return Math.round(convertLength(length, unit, tool.unit));
}

export function createInitialMove({ task, tools, initialRulerOffset }: LengthData): LengthMove {
  return {
    toolIndex: tools.length === 1 || task === 'measure-twice' ? 0 : null,
    rulerOffset: initialRulerOffset,
    cutLengths: tools.map(() => 0),
  };
}
