import { createRange, getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import type { ItemContent, Step } from '../types';
import {
  belongsInColumn,
  createData,
  createInitialMove,
  type Column,
  type Critter,
  type GraphData,
  type GraphMove,
} from './model';
import { formatColumn, formatColumns, formatInches } from './phrases';

type Content = ItemContent<GraphData, GraphMove>;

/** Returns the move in which the critters at `critterIndices` are in their own columns. */
function catchCritters(data: GraphData, critterIndices: number[]): GraphMove {
  const caughtCritters = data.columns.map((_, columnIndex) =>
    critterIndices.filter((index) => belongsInColumn(data, index, columnIndex)),
  );
  return { ...createInitialMove(data), caughtCritters };
}

/** Returns steps that complete the graph one column at a time. */
function listColumnSteps(data: GraphData, describeColumn: (column: Column) => string): Step<GraphMove>[] {
  return data.columns.map((column, lastIndex) => {
    const critterIndices = data.critters.flatMap(({ columnIndex }, index) =>
      columnIndex <= lastIndex ? index : [],
    );
    const barHeights = data.columns.map(({ count }, index) => (index <= lastIndex ? count : 0));
    return {
      text: describeColumn(column),
      move: { ...catchCritters(data, critterIndices), barHeights },
      focus: `column-${lastIndex}`,
    };
  });
}

function describeGraph(data: GraphData): Pick<Content, 'answer' | 'mathKey' | 'data'> {
  return {
    answer: formatColumns(data.columns),
    mathKey: data.columns.map(({ count }) => count).join(),
    data,
  };
}

export function createPictureGraphItem(columns: Column[], critters: Critter[]): Content {
  const data = createData({ task: 'sort', graphType: 'picture', columns, rowCount: 4, critters });
  return {
    text: 'Catch the critters!\nPut each one in its column.',
    summary: `Make a picture graph of ${formatColumns(columns)}.`,
    hint: 'Tap a critter. Then tap the column that has the same critter under it.',
    steps: listColumnSteps(
      data,
      (column) =>
        `Put every ${column.species} above the ${column.species} sign. The column shows ${formatColumn(column)}.`,
    ),
    ...describeGraph(data),
  };
}

export function createCatchAndPullItem(columns: Column[], critters: Critter[]): Content {
  const data = createData({ task: 'pull', graphType: 'bar', columns, rowCount: 6, critters });
  return {
    text: 'Tap the critters to count them. Then pull up the bars.',
    summary: `Make a bar graph of ${formatColumns(columns)}.`,
    hint: 'Each critter you tap makes one tally mark. Count the marks, and pull the bar to that number.',
    steps: listColumnSteps(
      data,
      ({ species, count }) =>
        `Catch every ${species}: ${formatCount(count, 'tally mark')}. Pull the ${species} bar up to ${count}.`,
    ),
    ...describeGraph(data),
  };
}

export function createTallyChartItem(columns: Column[]): Content {
  const data = createData({ task: 'pull', graphType: 'bar', columns, rowCount: 8, hasTallyChart: true });
  const describeTally = ({ species, count }: Column): string => {
    const tally = count > 5 ? `5 and ${count - 5} more` : count;
    return `The ${species} tally shows ${tally}. Pull the ${species} bar up to ${count}.`;
  };
  return {
    text: 'Pull up the bars to match the tally chart.',
    summary: `Make a bar graph from tallies of ${formatColumns(columns)}.`,
    hint: 'A bundle with a line across it is 5. Count on from there. The top of a bar lines up with its number.',
    steps: listColumnSteps(data, describeTally),
    ...describeGraph(data),
  };
}

export function createMissingBarItem(
  columns: Column[],
  missingColumnIndex: number,
  givenIndex: number,
): Content {
  const missing = getElement(columns, missingColumnIndex);
  const given = getElement(columns, givenIndex);
  const difference = Math.abs(missing.count - given.count);
  const [comparison, direction, operator] =
    missing.count > given.count ? ['more', 'up', '+'] : ['fewer', 'down', '−'];
  const clue = `${formatCount(difference, `${comparison} ${missing.species}`)} than ${given.species}s`;
  const slipValues = [{ value: difference, slipId: 'difference-for-bar' }];
  const data = createData({
    task: 'pull',
    graphType: 'bar',
    columns,
    rowCount: 10,
    missingColumnIndex,
    slipValues,
  });
  const createMove = (height: number): GraphMove => ({
    ...createInitialMove(data),
    barHeights: columns.map((column) => (column === missing ? height : column.count)),
  });
  const focus = `column-${missingColumnIndex}`;
  return {
    text: `We saw ${clue}. Pull up the ${missing.species} bar.`,
    summary: `We saw ${formatColumn(given)}, and ${clue}. How many ${missing.species}s?`,
    hint: `First make it as tall as the ${given.species} bar. Should it go up or down from there? How far?`,
    steps: [
      {
        text: `The ${given.species} bar reaches ${given.count}.`,
        move: createMove(0),
        focus: `column-${givenIndex}`,
      },
      { text: `Make the ${missing.species} bar just as tall.`, move: createMove(given.count), focus },
      {
        text: `For ${difference} ${comparison}, go ${direction} ${difference}. ${given.count} ${operator} ${difference} = ${missing.count}.`,
        move: createMove(missing.count),
        focus,
      },
    ],
    answer: formatColumn(missing),
    mathKey: `${given.count} ${operator} ${difference}`,
    data,
  };
}

export function createLinePlotItem(columns: Column[], critters: Critter[]): Content {
  const data = createData({ task: 'sort', graphType: 'line-plot', columns, rowCount: 4, critters });
  const isRounded = critters.some(({ inches }) => !Number.isInteger(inches));
  const listWormSteps = ({ columnIndex, inches = 0 }: Critter, index: number): Step<GraphMove>[] => [
    {
      text: `This worm starts at 0 and ends ${Number.isInteger(inches) ? 'at' : 'nearest to'} ${formatInches(Math.round(inches))}.`,
      move: { ...catchCritters(data, createRange(index)), heldCritterIndex: index },
    },
    {
      text: `Put an X above the ${Math.round(inches)}. One X stands for one worm.`,
      move: catchCritters(data, createRange(index + 1)),
      focus: `column-${columnIndex}`,
    },
  ];
  return {
    text: isRounded
      ? 'Measure each worm to the nearest inch. Plot its length.'
      : 'Tap a worm to measure it. Then tap that number on the line plot.',
    summary: `Measure ${critters.length} worms and show their lengths on a line plot.`,
    hint: 'Tap a worm. Which mark is nearest its nose? Tap that same number on the line plot.',
    steps: [
      ...critters.slice(0, 2).flatMap(listWormSteps),
      {
        text: 'Do the same for the rest. Now every worm has its own X.',
        move: catchCritters(data, createRange(critters.length)),
      },
    ],
    ...describeGraph(data),
  };
}
