import { getElement } from '../../engine/arrays';
import type { GameRules, Verdict } from '../types';
import {
  generateBarReading,
  generateCatchAndPull,
  generateComparison,
  generateLinePlot,
  generateMissingBar,
  generatePictureGraph,
  generatePictureReading,
  generatePlotReading,
  generateTakeApart,
  generateTallyChart,
  generateTotal,
} from './generators';
import {
  belongsInColumn,
  countSegmentRows,
  createInitialMove,
  isBarGiven,
  isColumnWrong,
  listColumnHeights,
  type GraphData,
  type GraphMove,
} from './model';
import { formatColumns } from './phrases';

function findValueSlipId({ slipValues }: GraphData, childValue: number): string | undefined {
  return slipValues.find(({ value }) => value === childValue)?.slipId;
}

function judgeReading(data: GraphData, berryCount: number): Verdict {
  if (berryCount === 0) return { outcome: 'incomplete', prompt: 'Catch some berries from the brook first.' };
  if (berryCount === countSegmentRows(data.segments)) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: String(berryCount), slipId: findValueSlipId(data, berryCount) };
}

function findGraphSlipId(data: GraphData, heights: number[]): string | undefined {
  if (data.task === 'sort') return data.graphType === 'picture' ? 'wrong-column' : 'misread-ruler';
  if (data.missingColumnIndex === undefined) return undefined;
  return findValueSlipId(data, getElement(heights, data.missingColumnIndex));
}

function judgeMove(data: GraphData, move: GraphMove): Verdict {
  if (data.task === 'read') return judgeReading(data, move.berryCount);
  const heights = listColumnHeights(data, move);
  if (data.task === 'sort' && move.caughtCritters.flat().length < data.critters.length)
    return { outcome: 'incomplete', prompt: 'Someone is not on the graph yet. Catch them all!' };
  if (data.task === 'pull' && heights.includes(0))
    return {
      outcome: 'incomplete',
      prompt: `Pull up the ${getElement(data.columns, heights.indexOf(0)).species} bar first.`,
    };
  if (!data.columns.some((_, index) => isColumnWrong(data, move, index))) return { outcome: 'right' };
  const builtColumns = data.columns
    .map((column, index) => ({ ...column, count: getElement(heights, index) }))
    .filter((_, index) => !isBarGiven(data, index));
  return {
    outcome: 'wrong',
    childAnswer: formatColumns(builtColumns),
    slipId: findGraphSlipId(data, heights),
  };
}

/** Misplaced critters escape to the meadow; everything else that the child built stays. */
function createRetryMove(data: GraphData, wrongMove: GraphMove): GraphMove {
  const caughtCritters = wrongMove.caughtCritters.map((indices, columnIndex) =>
    indices.filter((index) => belongsInColumn(data, index, columnIndex)),
  );
  return { ...wrongMove, caughtCritters, berryCount: 0 };
}

const GRAPHING = ['2.MD.10'];
const PLOTTING = ['2.MD.9'];

export const rules: GameRules<GraphData, GraphMove> = {
  levels: [
    {
      objective: 'Catch critters to make a picture graph.',
      kinds: [
        { id: 'build-picture-graph', standards: GRAPHING, generate: generatePictureGraph },
        { id: 'read-picture-graph', standards: GRAPHING, generate: generatePictureReading },
      ],
    },
    {
      objective: 'Make and read bar graphs.',
      kinds: [
        { id: 'bars-from-critters', standards: GRAPHING, generate: generateCatchAndPull },
        { id: 'bars-from-tallies', standards: GRAPHING, generate: generateTallyChart },
        { id: 'read-bar-graph', standards: GRAPHING, generate: generateBarReading },
      ],
    },
    {
      objective: 'Find how many more, fewer and in all.',
      kinds: [
        {
          id: 'how-many-more',
          standards: GRAPHING,
          generate: (request) => generateComparison(request, 'more'),
        },
        {
          id: 'how-many-fewer',
          standards: GRAPHING,
          generate: (request) => generateComparison(request, 'fewer'),
        },
        { id: 'put-together', standards: GRAPHING, generate: generateTotal },
        { id: 'take-apart', standards: GRAPHING, generate: generateTakeApart },
        { id: 'missing-bar', standards: GRAPHING, generate: generateMissingBar },
      ],
    },
    {
      objective: 'Measure worms to make a line plot.',
      kinds: [
        {
          id: 'plot-whole-inches',
          standards: PLOTTING,
          generate: (request) => generateLinePlot(request, 'whole'),
        },
        {
          id: 'plot-nearest-inch',
          standards: PLOTTING,
          generate: (request) => generateLinePlot(request, 'nearest'),
        },
        { id: 'read-line-plot', standards: PLOTTING, generate: generatePlotReading },
      ],
    },
  ],
  slips: {
    'bar-for-difference': {
      hint: 'That is one whole bar. Count only the part where one bar sticks up past the other.',
      description: 'Reading one bar when asked how many more or fewer',
      activity:
        'Line up 7 grapes beside 4 crackers, pair by pair. Ask how many grapes have no partner. That is "how many more".',
    },
    'sum-for-difference': {
      hint: 'You put the two bars together. This time, find how far apart their tops are.',
      description: 'Adding two bars when asked to compare them',
      activity:
        'Stack two towers of crackers. Ask "how many in all?" and then "how many more?", and have your child point to the crackers that answer each.',
    },
    'difference-for-bar': {
      hint: 'That number tells how far apart the two bars are. Start level with the other bar, then move.',
      description: 'Taking "3 more" to mean 3',
      activity:
        'Lay out 5 raisins and ask for a row with 2 more. Have your child match your row first, and then add on.',
    },
    'wrong-column': {
      hint: 'Someone is in the wrong column! Match each critter to the sign under the line.',
      description: 'Mixing categories in a picture graph',
      activity:
        'Sort a handful of forks and spoons into straight columns that start at the edge of the table. Which column is longer?',
    },
    'misread-ruler': {
      hint: "Let's measure again. Find the mark nearest the worm's nose, then tap that number on the plot.",
      description: 'Plotting a measurement above the wrong number',
      activity:
        'Measure five green beans or pretzel sticks to the nearest inch. Write 1 to 6 along a line and draw an X for each.',
    },
    'length-for-count': {
      hint: 'The number under the line tells how long. To find how many, count each X above it.',
      description: "Reading a line plot's length as the count",
      activity:
        "Plot the lengths of your family's thumbs. Ask what one X stands for, and what the number under it means.",
    },
  },
  createInitialMove,
  createRetryMove,
  judgeMove,
};
