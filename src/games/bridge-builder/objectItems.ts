import { clampValue } from '../kit/geometry';
import { createData, createMove, listMeasureSteps, type Content } from './items';
import type { FamiliarObject } from './objects';
import {
  CENTIMETER_RULER,
  FOOT_TAPE,
  formatLength,
  INCH_RULER,
  METER_STICK,
  METER_TAPE,
  UNITS,
  YARDSTICK,
  type Tool,
} from './tools';

const MARK_SPACING = { min: 18, max: 60 };

function isMetric({ unit }: Tool): boolean {
  return unit === 'centimeter' || unit === 'meter';
}

/** Returns the scale at which `length` is nearest to `drawnWidth` while the marks stay readable. */
function fitUnitWidth({ step }: Tool, length: number, drawnWidth: number): number {
  return clampValue(Math.floor((drawnWidth * step) / length), MARK_SPACING.min, MARK_SPACING.max) / step;
}

export function createChooseToolItem(
  { name, tool }: FamiliarObject,
  length: number,
  drawnWidth: number,
): Content {
  const tools = isMetric(tool)
    ? [CENTIMETER_RULER, METER_STICK, METER_TAPE]
    : [INCH_RULER, YARDSTICK, FOOT_TAPE];
  const data = createData(tool, length, {
    task: 'choose-tool',
    tools,
    solutionToolIndex: tools.indexOf(tool),
    unitWidth: fitUnitWidth(tool, length, drawnWidth),
    objectName: name,
  });
  const toolName = tool.name.toLowerCase();
  return {
    text: `This gap is as long as a ${name}. Pick a tool and measure it.`,
    summary: `Choose a tool and measure a ${name}.`,
    hint: `Think of a real ${name}. Small things need a short tool. Big things need a long one.`,
    steps: [
      { text: `Think of a real ${name}. A ${toolName} is a good size for it.`, move: createMove(data) },
      ...listMeasureSteps(data),
    ],
    answer: `${formatLength(length, tool.unit)} (${toolName})`,
    mathKey: `${name} in ${tool.unit}`,
    data,
  };
}

export function createEstimateItem(
  { name, tool, typicalLength }: FamiliarObject,
  drawnWidth: number,
): Content {
  const tools = isMetric(tool) ? [CENTIMETER_RULER, METER_TAPE] : [INCH_RULER, FOOT_TAPE];
  const data = createData(tool, typicalLength, {
    task: 'estimate',
    tools,
    solutionToolIndex: tools.findIndex(({ unit }) => unit === tool.unit),
    unitWidth: fitUnitWidth(tool, typicalLength, drawnWidth),
    objectName: name,
  });
  const { plural, benchmark } = UNITS[tool.unit];
  const answer = `about ${formatLength(typicalLength, tool.unit)}`;
  return {
    text: `About how long is a real ${name}?\nCut a plank to match.`,
    summary: `About how long is a ${name}?`,
    hint: tools.map(({ unit }) => UNITS[unit].benchmark).join(' '),
    steps: [
      { text: `${benchmark} Use ${plural} for a ${name}.`, move: createMove(data) },
      {
        text: `This piece stands for 1 ${tool.unit}. Picture how many fit along the ${name}.`,
        move: createMove(data, 1),
        focus: 'spaces',
      },
      {
        text: `About ${typicalLength} fit. A ${name} is ${answer} long.`,
        move: createMove(data, typicalLength),
        focus: 'bridge',
      },
    ],
    answer,
    mathKey: `${name} in ${tool.unit}`,
    data,
  };
}
