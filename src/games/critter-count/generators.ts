import { createRange, getElement, sumValues } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import type { ItemContent, ItemRequest } from '../types';
import {
  createCatchAndPullItem,
  createLinePlotItem,
  createMissingBarItem,
  createPictureGraphItem,
  createTallyChartItem,
} from './buildItems';
import type { Column, Critter, GraphData, GraphMove, Species } from './model';
import {
  createCompareItem,
  createLengthRangeItem,
  createTakeApartItem,
  createTotalItem,
  createValueItem,
} from './readItems';

type Content = ItemContent<GraphData, GraphMove>;

const MEADOW_SPECIES: Species[] = ['ladybug', 'bee', 'snail', 'ant', 'turtle'];
const PLOT_INCHES = createRange(6, 1);
const COLUMN_COUNT = 4;
const MAX_CRITTER_COUNT = 10;
/** Far enough from a half that the nearest inch is plain to see. */
const LENGTH_DEVIATIONS = [-0.3, -0.2, 0.2, 0.3];

function createColumns(random: Random, counts: number[]): Column[] {
  const species = random.shuffleElements(MEADOW_SPECIES);
  return counts.map((count, index) => ({ species: getElement(species, index), count }));
}

/** Returns columns of distinct heights. */
function pickColumns({ random, isEasy }: ItemRequest, maxCount: number): Column[] {
  return createColumns(
    random,
    random.shuffleElements(createRange(isEasy ? 5 : maxCount, 1)).slice(0, COLUMN_COUNT),
  );
}

/** Returns columns whose critters all fit in the meadow. */
function pickMeadowColumns(random: Random, maxCount: number): Column[] {
  const counts: number[] = [];
  while (counts.length < COLUMN_COUNT) {
    const available = MAX_CRITTER_COUNT - sumValues(counts) - (COLUMN_COUNT - counts.length - 1);
    counts.push(random.pickInteger(1, Math.min(maxCount, available)));
  }
  return createColumns(random, random.shuffleElements(counts));
}

function listCritters(random: Random, columns: Column[]): Critter[] {
  return random.shuffleElements(
    columns.flatMap(({ count }, columnIndex) => createRange(count).map(() => ({ columnIndex }))),
  );
}

/** Returns the indices of two columns that differ by `minDifference` or more, the shorter column's first. */
function pickColumnPair(random: Random, columns: Column[], minDifference = 1): [number, number] {
  const pairs = columns.flatMap((shorter, shorterIndex) =>
    columns.flatMap((taller, tallerIndex): [number, number][] =>
      taller.count - shorter.count >= minDifference ? [[shorterIndex, tallerIndex]] : [],
    ),
  );
  return random.pickElement(pairs);
}

export function generatePictureGraph({ random, isEasy }: ItemRequest): Content {
  const counts = [
    random.pickInteger(1, 2),
    random.pickInteger(1, isEasy ? 2 : 3),
    random.pickInteger(2, isEasy ? 3 : 4),
  ];
  const columns = createColumns(random, random.shuffleElements(counts));
  return createPictureGraphItem(columns, listCritters(random, columns));
}

export function generatePictureReading(request: ItemRequest): Content {
  return createValueItem('picture', pickColumns(request, 6), request.random.pickInteger(0, COLUMN_COUNT - 1));
}

export function generateCatchAndPull({ random, isEasy }: ItemRequest): Content {
  const columns = pickMeadowColumns(random, isEasy ? 3 : 5);
  return createCatchAndPullItem(columns, listCritters(random, columns));
}

export function generateTallyChart(request: ItemRequest): Content {
  return createTallyChartItem(pickColumns(request, 8));
}

export function generateBarReading(request: ItemRequest): Content {
  return createValueItem('bar', pickColumns(request, 10), request.random.pickInteger(0, COLUMN_COUNT - 1));
}

export function generateComparison(request: ItemRequest, comparison: 'more' | 'fewer'): Content {
  const columns = pickColumns(request, 10);
  const [shorter, taller] = pickColumnPair(request.random, columns);
  return comparison === 'more'
    ? createCompareItem(columns, taller, shorter)
    : createCompareItem(columns, shorter, taller);
}

export function generateTotal(request: ItemRequest): Content {
  const columns = pickColumns(request, 10);
  const indices = pickColumnPair(request.random, columns);
  return createTotalItem(columns, Math.min(...indices), Math.max(...indices));
}

export function generateTakeApart(request: ItemRequest): Content {
  const { random } = request;
  const columns = pickColumns(request, 10);
  const column = random.pickElement(columns.filter(({ count }) => count >= 4));
  return createTakeApartItem(columns, columns.indexOf(column), random.pickInteger(2, column.count - 1));
}

export function generateMissingBar(request: ItemRequest): Content {
  const columns = pickColumns(request, 10);
  // A difference of 1 would read "1 fewer bee than ants".
  const [shorter, taller] = pickColumnPair(request.random, columns, 2);
  return request.random.pickBoolean()
    ? createMissingBarItem(columns, taller, shorter)
    : createMissingBarItem(columns, shorter, taller);
}

export function generateLinePlot({ random, isEasy }: ItemRequest, precision: 'whole' | 'nearest'): Content {
  const distinctLengths = random.shuffleElements(PLOT_INCHES.slice(1)).slice(0, isEasy ? 2 : 3);
  const lengths = [
    ...distinctLengths,
    ...createRange(isEasy ? 1 : 2).map(() => random.pickElement(distinctLengths)),
  ];
  const columns = PLOT_INCHES.map((inches): Column => ({
    species: 'worm',
    inches,
    count: lengths.filter((length) => length === inches).length,
  }));
  const critters = random.shuffleElements(lengths).map((length) => ({
    columnIndex: PLOT_INCHES.indexOf(length),
    inches: length + (precision === 'nearest' ? random.pickElement(LENGTH_DEVIATIONS) : 0),
  }));
  return createLinePlotItem(columns, critters);
}

export function generatePlotReading({ random, isEasy }: ItemRequest): Content {
  const columns = PLOT_INCHES.map((inches): Column => ({
    species: 'worm',
    inches,
    count: random.pickInteger(1, 5),
  }));
  const question = isEasy ? 'exactly' : random.pickElement(['exactly', 'longer', 'shorter'] as const);
  if (question === 'exactly')
    return createValueItem('line-plot', columns, random.pickInteger(0, columns.length - 1));
  return createLengthRangeItem(columns, question, random.pickInteger(3, 4));
}
