import { getElement } from '../../engine/arrays';
import { formatList } from '../../engine/words';
import type { Verdict } from '../types';
import { getCutLength, getSelectedTool, measureGap, type LengthData, type LengthMove } from './model';
import { formatLength, UNITS, type Tool } from './tools';

/** An estimate may be off by this fraction of the length, and always by 1 unit. */
const ESTIMATE_TOLERANCE = 0.3;

function findSelectionSlipId(data: LengthData, move: LengthMove, tool: Tool): string | undefined {
  const hasGapUnit = tool.unit === data.unit;
  const spansGap = tool.step * tool.intervalCount >= data.length && data.length % tool.step === 0;
  if (data.task === 'choose-tool' && !(hasGapUnit && spansGap)) return 'unsuitable-tool';
  if (data.task === 'estimate' && !hasGapUnit) return 'unsuitable-unit';
  if (data.task === 'choose-unit' && move.toolIndex !== data.solutionToolIndex) return 'unit-size';
  return undefined;
}

function findReadingSlipId(data: LengthData, move: LengthMove, tool: Tool): string | undefined {
  const cutLength = getCutLength(move);
  const gapLength = measureGap(data, tool);
  if (data.task === 'estimate') return undefined;
  if (data.oldPlank)
    return [gapLength, data.oldPlank.length].includes(cutLength) ? 'length-for-difference' : undefined;
  if (cutLength === data.firstMark + gapLength - move.rulerOffset * tool.step) return 'reads-end-mark';
  return cutLength === gapLength + 1 ? 'counts-marks' : undefined;
}

function judgeBothPlanks(data: LengthData, { cutLengths }: LengthMove): Verdict {
  const planks = data.tools.map((tool, index) => ({ tool, length: getElement(cutLengths, index) }));
  const uncutPlank = planks.find(({ length }) => length === 0);
  if (uncutPlank) {
    const { plural } = UNITS[uncutPlank.tool.unit];
    return {
      outcome: 'incomplete',
      prompt: `We need a plank in ${plural} too. Tap ${plural}, then slide the saw.`,
    };
  }
  if (planks.every(({ tool, length }) => length === measureGap(data, tool))) return { outcome: 'right' };
  return {
    outcome: 'wrong',
    childAnswer: formatList(planks.map(({ tool, length }) => formatLength(length, tool.unit))),
    slipId: getElement(cutLengths, 0) >= getElement(cutLengths, 1) ? 'unit-size' : undefined,
  };
}

export function judgeMove(data: LengthData, move: LengthMove): Verdict {
  const tool = getSelectedTool(data, move);
  if (!tool)
    return {
      outcome: 'incomplete',
      prompt: `Pick a ${data.task === 'choose-tool' ? 'tool' : 'unit'} first.`,
    };
  if (data.task === 'measure-twice' && move.cutLengths.some((length) => length > 0))
    return judgeBothPlanks(data, move);
  const cutLength = getCutLength(move);
  if (cutLength === 0) return { outcome: 'incomplete', prompt: 'Slide the saw along the wood first.' };

  const childAnswer = formatLength(cutLength, tool.unit);
  const selectionSlipId = findSelectionSlipId(data, move, tool);
  if (selectionSlipId) return { outcome: 'wrong', childAnswer, slipId: selectionSlipId };
  const expectedLength = measureGap(data, tool) - (data.oldPlank?.length ?? 0);
  const tolerance = data.task === 'estimate' ? Math.max(1, expectedLength * ESTIMATE_TOLERANCE) : 0;
  if (Math.abs(cutLength - expectedLength) <= tolerance) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer, slipId: findReadingSlipId(data, move, tool) };
}
