import type { GameRules, ItemKind, ItemRequest } from '../types';
import {
  createBrokenRulerItem,
  createChooseUnitItem,
  createCompareItem,
  createMeasureItem,
  createMeasureTwiceItem,
  type ToolPair,
} from './items';
import { createChooseToolItem, createEstimateItem } from './objectItems';
import { judgeMove } from './judge';
import { createInitialMove, type LengthData, type LengthMove } from './model';
import { FAMILIAR_OBJECTS, type FamiliarObject } from './objects';
import { CENTIMETER_RULER, FOOT_TAPE, INCH_RULER, UNITS, YARD_TAPE, type Tool, type Unit } from './tools';

type Kind = ItemKind<LengthData, LengthMove>;

const RULERS = [INCH_RULER, CENTIMETER_RULER];
const YARDS_AND_FEET: ToolPair = [YARD_TAPE, FOOT_TAPE];
const TOOL_PAIRS: ToolPair[] = [YARDS_AND_FEET, [INCH_RULER, CENTIMETER_RULER]];
const MAX_EASY_LENGTH = 6;

function pickGapLength({ random, isEasy }: ItemRequest, tool: Tool, minLength: number): number {
  const maxLength = tool.unit === 'inch' ? 9 : 13;
  return random.pickInteger(minLength, isEasy ? MAX_EASY_LENGTH : maxLength);
}

/** Returns a length in the pair's longer unit. */
function pickPairLength({ random, isEasy }: ItemRequest, tools: ToolPair): number {
  const minLength = tools === YARDS_AND_FEET ? 1 : 2;
  return random.pickInteger(minLength, minLength + (isEasy ? 2 : 3));
}

function pickObject({ random, isEasy }: ItemRequest, objects: FamiliarObject[]): FamiliarObject {
  return random.pickElement(
    objects.filter(({ typicalLength }) => !isEasy || typicalLength <= MAX_EASY_LENGTH),
  );
}

/** Varies the scale, so that the saw's position on the screen does not predict the answer. */
function pickDrawnWidth({ random }: ItemRequest): number {
  return random.pickInteger(150, 230);
}

function defineMeasureKind(tool: Tool): Kind {
  return {
    id: UNITS[tool.unit].plural,
    standards: ['2.MD.1'],
    generate: (request) =>
      createMeasureItem(tool, pickGapLength(request, tool, 2), request.random.pickElement([-1, 1])),
  };
}

const chooseToolKind: Kind = {
  id: 'choose-tool',
  standards: ['2.MD.1'],
  generate: (request) => {
    const object = pickObject(request, FAMILIAR_OBJECTS);
    const { step } = object.tool;
    const length = step * request.random.pickInteger(object.minLength / step, object.maxLength / step);
    return createChooseToolItem(object, length, pickDrawnWidth(request));
  },
};

function defineEstimateKind(id: string, units: Unit[]): Kind {
  const objects = FAMILIAR_OBJECTS.filter(({ tool }) => tool.step === 1 && units.includes(tool.unit));
  return {
    id,
    standards: ['2.MD.3'],
    generate: (request) => createEstimateItem(pickObject(request, objects), pickDrawnWidth(request)),
  };
}

function defineCompareKind(tool: Tool): Kind {
  return {
    id: `compare-${UNITS[tool.unit].plural}`,
    standards: ['2.MD.4'],
    generate: (request) => {
      const gapLength = pickGapLength(request, tool, 4);
      const length = request.random.pickInteger(2, gapLength - 2);
      const offset = request.random.pickInteger(1, gapLength - length - 1);
      return createCompareItem(tool, gapLength, { length, offset });
    },
  };
}

function defineBrokenRulerKind(tool: Tool): Kind {
  return {
    id: `broken-ruler-${UNITS[tool.unit].plural}`,
    standards: ['2.MD.1'],
    generate: (request) => {
      const length = pickGapLength(request, tool, 3);
      const maxFirstMark = Math.min(request.isEasy ? 2 : 5, tool.intervalCount - length);
      return createBrokenRulerItem(tool, length, request.random.pickInteger(1, maxFirstMark));
    },
  };
}

function defineMeasureTwiceKind(tools: ToolPair): Kind {
  return {
    id: tools.map(({ unit }) => UNITS[unit].plural).join('-and-'),
    standards: ['2.MD.2'],
    generate: (request) => createMeasureTwiceItem(tools, pickPairLength(request, tools)),
  };
}

function defineChooseUnitKind(comparison: 'more' | 'fewer'): Kind {
  return {
    id: `${comparison}-units`,
    standards: ['2.MD.2'],
    generate: (request) => {
      const tools = request.random.pickElement(TOOL_PAIRS);
      return createChooseUnitItem(tools, pickPairLength(request, tools), comparison);
    },
  };
}

export const rules: GameRules<LengthData, LengthMove> = {
  levels: [
    { objective: 'Measure gaps in inches and centimeters.', kinds: RULERS.map(defineMeasureKind) },
    {
      objective: 'Pick the right tool, and estimate real things.',
      kinds: [
        chooseToolKind,
        defineEstimateKind('estimate-customary', ['inch', 'foot']),
        defineEstimateKind('estimate-metric', ['centimeter', 'meter']),
      ],
    },
    {
      objective: 'Find how much longer, and use a broken ruler.',
      kinds: [...RULERS.map(defineCompareKind), ...RULERS.map(defineBrokenRulerKind)],
    },
    {
      objective: 'Measure one gap with two different units.',
      kinds: [
        ...TOOL_PAIRS.map(defineMeasureTwiceKind),
        defineChooseUnitKind('more'),
        defineChooseUnitKind('fewer'),
      ],
    },
  ],
  slips: {
    'reads-end-mark': {
      hint: 'The gap ends at that number, but it does not start at 0. Count the spaces across the gap.',
      description: 'Reading the end mark when the ruler does not start at 0',
      activity:
        'Lay a spoon on a ruler starting at 0, then at 2. Did the spoon grow? Count the spaces under it both times.',
    },
    'counts-marks': {
      hint: 'A bit too long! Did you count the marks? Count the spaces between the marks.',
      description: "Counting a ruler's marks instead of its spaces",
      activity:
        'Lay a carrot along a ruler and put one raisin in each inch space beside it. Count the raisins, then the marks. Which tells the length?',
    },
    'length-for-difference': {
      hint: 'That is one whole length. We only need the part that the old plank is missing.',
      description: 'Giving one of the lengths when asked how much longer',
      activity:
        'Line up a fork and a teaspoon at one end. Measure both, then measure only the part that sticks out.',
    },
    'unsuitable-tool': {
      hint: 'That tool does not fit this job. Find one that reaches across and has a mark at the end of the gap.',
      description: 'Choosing a tool that is too short or too coarse',
      activity:
        'Put out a ruler and a measuring tape. Name a cracker, the table and the room, and let your child pick a tool for each and try it.',
    },
    'unsuitable-unit': {
      hint: 'Whoa, look at that plank! Show the real size with your hands. Which unit fits that size?',
      description: 'Estimating with a unit that is far too big or too small',
      activity:
        'Find one thing in the kitchen about an inch long and one about a foot long. Use them to guess three more things, then measure.',
    },
    'unit-size': {
      hint: 'Look at the size of each unit. The shorter the unit, the more of them it takes to cross.',
      description: 'Expecting a longer unit to give a bigger number',
      activity:
        'Measure the table in teaspoons, then in wooden spoons. Ask first which count will be bigger, and afterward why.',
    },
  },
  createInitialMove,
  createRetryMove: (_data, wrongMove) => wrongMove,
  judgeMove,
};
