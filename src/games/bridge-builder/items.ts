import { getElement } from '../../engine/arrays';
import type { ItemContent, Step } from '../types';
import { measureGap, type LengthData, type LengthMove } from './model';
import { convertLength, formatLength, UNITS, type Tool } from './tools';

export type Content = ItemContent<LengthData, LengthMove>;
/** The tool with the longer unit comes first. */
export type ToolPair = [Tool, Tool];

const INCH_WIDTH = 28;
const SMALL_UNIT_WIDTH = 19;

export function createData(tool: Tool, length: number, overrides: Partial<LengthData>): LengthData {
  return {
    task: 'measure',
    tools: [tool],
    solutionToolIndex: 0,
    length,
    unit: tool.unit,
    unitWidth: tool.unit === 'inch' ? INCH_WIDTH : SMALL_UNIT_WIDTH,
    firstMark: 0,
    initialRulerOffset: 0,
    ...overrides,
  };
}

/** The solution's tool, lined up with the gap, with the saw at `cutLength`. */
export function createMove({ tools, solutionToolIndex }: LengthData, cutLength = 0): LengthMove {
  const cutLengths = tools.map((_, index) => (index === solutionToolIndex ? cutLength : 0));
  return { toolIndex: solutionToolIndex, rulerOffset: 0, cutLengths };
}

export function listMeasureSteps(data: LengthData): Step<LengthMove>[] {
  const tool = getElement(data.tools, data.solutionToolIndex);
  const length = measureGap(data, tool);
  const isExact = !(data.unit === 'inch' && tool.unit === 'centimeter');
  return [
    { text: 'Line up the 0 with the start of the gap.', move: createMove(data), focus: 'start' },
    {
      text: `Count the spaces. The gap ends ${isExact ? 'at' : 'nearest to'} ${length}.`,
      move: createMove(data),
      focus: 'spaces',
    },
    {
      text: `Cut the plank at ${formatLength(length, tool.unit)}. It fits!`,
      move: createMove(data, length),
      focus: 'bridge',
    },
  ];
}

export function createMeasureItem(tool: Tool, length: number, initialRulerOffset: number): Content {
  const data = createData(tool, length, { initialRulerOffset });
  const answer = formatLength(length, tool.unit);
  return {
    text: `Measure the gap in ${UNITS[tool.unit].plural}.\nCut a plank to fit!`,
    summary: `Measure a gap of ${answer} with a ruler.`,
    hint: 'Slide the ruler until 0 is at the start of the gap. Then look where the gap ends.',
    steps: listMeasureSteps(data),
    answer,
    mathKey: answer,
    data,
  };
}

export function createBrokenRulerItem(tool: Tool, length: number, firstMark: number): Content {
  const data = createData(tool, length, { firstMark });
  const answer = formatLength(length, tool.unit);
  const endMark = firstMark + length;
  return {
    text: 'Oh no, the ruler broke! Measure the gap and cut a plank.',
    summary: `How long is a gap from ${firstMark} to ${endMark} on a ruler?`,
    hint: 'You do not need a 0. Count the spaces from one side of the gap to the other.',
    steps: [
      { text: `The gap starts at ${firstMark}, not at 0.`, move: createMove(data), focus: 'start' },
      {
        text: `Count the spaces from ${firstMark} to ${endMark}. There are ${length}.`,
        move: createMove(data),
        focus: 'spaces',
      },
      {
        text: `${endMark} − ${firstMark} = ${length}. Cut the plank at ${answer}.`,
        move: createMove(data, length),
        focus: 'bridge',
      },
    ],
    answer,
    mathKey: `${firstMark} to ${endMark}`,
    data,
  };
}

export function createCompareItem(
  tool: Tool,
  length: number,
  oldPlank: { length: number; offset: number },
): Content {
  const data = createData(tool, length, { task: 'compare', oldPlank, initialRulerOffset: -1 });
  const difference = length - oldPlank.length;
  const gapText = formatLength(length, tool.unit);
  const plankText = formatLength(oldPlank.length, tool.unit);
  const answer = formatLength(difference, tool.unit);
  return {
    text: 'How much longer is the gap than the old plank? Cut that much.',
    summary: `Measure ${gapText} and ${plankText}. How much longer is the first?`,
    hint: 'Measure the gap. Slide the ruler and measure the old plank. How much is missing?',
    steps: [
      { text: `Measure the gap. It is ${gapText} long.`, move: createMove(data), focus: 'start' },
      {
        text: `Slide the 0 to the old plank. It is ${plankText} long.`,
        move: { ...createMove(data), rulerOffset: oldPlank.offset },
        focus: 'start',
      },
      {
        text: `${length} − ${oldPlank.length} = ${difference}. The gap is ${answer} longer.`,
        move: createMove(data, difference),
        focus: 'bridge',
      },
    ],
    answer,
    mathKey: `${length} - ${oldPlank.length}`,
    data,
  };
}

function createTwoUnitData(tools: ToolPair, length: number, overrides: Partial<LengthData>): LengthData {
  const [longTool, shortTool] = tools;
  const unitWidth = convertLength(SMALL_UNIT_WIDTH, longTool.unit, shortTool.unit);
  return createData(longTool, length, { tools, unitWidth, ...overrides });
}

export function createMeasureTwiceItem(tools: ToolPair, length: number): Content {
  const [{ unit: longUnit }, shortTool] = tools;
  const data = createTwoUnitData(tools, length, { task: 'measure-twice' });
  const shortLength = measureGap(data, shortTool);
  const longText = formatLength(length, longUnit);
  const isRounded = shortTool.unit === 'centimeter';
  const shortText = `${isRounded ? 'about ' : ''}${formatLength(shortLength, shortTool.unit)}`;
  const shortPlural = UNITS[shortTool.unit].plural;
  const finalMove = { toolIndex: 1, rulerOffset: 0, cutLengths: [length, shortLength] };
  return {
    text: `Measure twice: in ${UNITS[longUnit].plural}, then ${isRounded ? 'to the nearest centimeter' : `in ${shortPlural}`}.`,
    summary: `Measure one gap in ${UNITS[longUnit].plural} and in ${shortPlural}.`,
    hint: 'Set the saw for one unit. Then tap the other unit and measure the same gap again.',
    steps: [
      { text: `The gap is ${longText} long.`, move: createMove(data, length), focus: 'spaces' },
      { text: `Now switch units. The same gap is ${shortText} long.`, move: finalMove, focus: 'spaces' },
      {
        text: `Both planks fit! A ${shortTool.unit} is shorter, so it takes more ${shortPlural}.`,
        move: finalMove,
        focus: 'bridge',
      },
    ],
    answer: `${longText} and ${shortText}`,
    mathKey: `twice ${longText}`,
    data,
  };
}

export function createChooseUnitItem(tools: ToolPair, length: number, comparison: 'more' | 'fewer'): Content {
  const solutionToolIndex = comparison === 'more' ? 1 : 0;
  const data = createTwoUnitData(tools, length, { task: 'choose-unit', solutionToolIndex });
  const tool = tools[solutionToolIndex];
  const unitNames = tools.map(({ unit }) => UNITS[unit].plural).join(` or ${comparison} `);
  const answer = formatLength(measureGap(data, tool), tool.unit);
  const size = comparison === 'more' ? 'shorter' : 'longer';
  return {
    text: `Will it take ${comparison} ${unitNames}? Use that unit.`,
    summary: `Does one gap take ${comparison} ${unitNames}? Measure with that unit.`,
    hint: 'Think of crossing a room with tiny steps, then with giant steps. Which takes more steps?',
    steps: [
      {
        text: `The ${tool.unit} is the ${size} unit, so it takes ${comparison} ${UNITS[tool.unit].plural} to cross.`,
        move: createMove(data),
        focus: 'spaces',
      },
      ...listMeasureSteps(data).slice(1),
    ],
    answer,
    mathKey: `${comparison} ${answer}`,
    data,
  };
}
