import { createRange, getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import type { ItemContent, Step } from '../types';
import {
  countSegmentRows,
  createData,
  createInitialMove,
  type Column,
  type GraphData,
  type GraphMove,
  type Segment,
} from './model';
import { formatColumn, formatColumns, formatInches } from './phrases';

type Content = ItemContent<GraphData, GraphMove>;

const ROW_COUNTS: Record<GraphData['graphType'], number> = { picture: 6, bar: 10, 'line-plot': 5 };

interface Question extends Pick<GraphData, 'graphType' | 'columns' | 'segments'> {
  text: string;
  hint: string;
  /** The columns that the worked solution reads, in order. */
  columnIndices: number[];
  conclusion: string;
  slipValues?: GraphData['slipValues'];
}

function describeReading(graphType: GraphData['graphType'], { species, inches, count }: Column): string {
  if (inches !== undefined)
    return `Look above ${formatInches(inches)}. Each X is one worm, so that is ${formatCount(count, 'worm')}.`;
  if (graphType === 'picture')
    return `Find the ${species} sign. Each picture above it stands for one ${species}.`;
  return `Follow the top of the ${species} bar across to the numbers. It reaches ${count}.`;
}

function createReadItem({ text, hint, columnIndices, conclusion, ...fields }: Question): Content {
  const { graphType, columns, segments } = fields;
  const data = createData({ task: 'read', rowCount: ROW_COUNTS[graphType], ...fields });
  const move = createInitialMove(data);
  const berryCount = countSegmentRows(segments);
  const answer = String(berryCount);
  const readColumns = columnIndices.map((index) => getElement(columns, index));
  const readingSteps = columnIndices.map((index): Step<GraphMove> => ({
    text: describeReading(graphType, getElement(columns, index)),
    move,
    focus: `column-${index}`,
  }));
  return {
    // Picture graphs come first, so their question says what to fling.
    text: graphType === 'picture' ? `${text}\nFling that many berries!` : `${text} Fling that many!`,
    summary: `A graph shows ${formatColumns(readColumns)}. ${text}`,
    hint,
    steps: [...readingSteps, { text: conclusion, move: { ...move, berryCount } }],
    answer,
    mathKey: `${readColumns.map(({ count }) => count).join()} gives ${answer}`,
    data,
  };
}

function listWholeColumns(columns: Column[], columnIndices: number[]): Segment[] {
  return columnIndices.map((columnIndex) => ({
    columnIndex,
    start: 0,
    end: getElement(columns, columnIndex).count,
  }));
}

function formatSum(segments: Segment[]): string {
  return `${segments.map(({ end }) => end).join(' + ')} = ${countSegmentRows(segments)}`;
}

export function createValueItem(
  graphType: GraphData['graphType'],
  columns: Column[],
  columnIndex: number,
): Content {
  const { species, inches, count } = getElement(columns, columnIndex);
  const hints = {
    picture: `Find the ${species} sign. Count the pictures above the line, not the sign.`,
    bar: `Put a finger on top of the ${species} bar. Slide it straight across to the numbers.`,
    'line-plot': 'Find that length on the line. Each X above it is one worm.',
  };
  return createReadItem({
    graphType,
    columns,
    columnIndices: [columnIndex],
    segments: listWholeColumns(columns, [columnIndex]),
    text:
      inches === undefined
        ? `How many ${species}s are there?`
        : `How many worms are ${formatInches(inches)} long?`,
    hint: hints[graphType],
    conclusion:
      inches === undefined
        ? `Count up from the line: ${createRange(count, 1).join(', ')}. The graph shows ${formatCount(count, species)}.`
        : `We found ${formatCount(count, 'worm')} of that length.`,
    slipValues: inches === undefined ? [] : [{ value: inches, slipId: 'length-for-count' }],
  });
}

/** The two columns must differ in height. */
export function createCompareItem(columns: Column[], subjectIndex: number, otherIndex: number): Content {
  const subject = getElement(columns, subjectIndex);
  const other = getElement(columns, otherIndex);
  const comparison = subject.count > other.count ? 'more' : 'fewer';
  const start = Math.min(subject.count, other.count);
  const end = Math.max(subject.count, other.count);
  return createReadItem({
    graphType: 'bar',
    columns,
    columnIndices: [subjectIndex, otherIndex],
    segments: [{ columnIndex: comparison === 'more' ? subjectIndex : otherIndex, start, end }],
    text: `How many ${comparison} ${subject.species}s than ${other.species}s?`,
    hint: 'Start at the top of the shorter bar. Count up until you are level with the taller bar.',
    conclusion: `Count up from ${start} to ${end}. That is ${formatCount(end - start, `${comparison} ${subject.species}`)}. ${end} − ${start} = ${end - start}.`,
    slipValues: [
      { value: start, slipId: 'bar-for-difference' },
      { value: end, slipId: 'bar-for-difference' },
      { value: start + end, slipId: 'sum-for-difference' },
    ],
  });
}

export function createTotalItem(columns: Column[], firstIndex: number, secondIndex: number): Content {
  const columnIndices = [firstIndex, secondIndex];
  const segments = listWholeColumns(columns, columnIndices);
  return createReadItem({
    graphType: 'bar',
    columns,
    columnIndices,
    segments,
    text: `How many ${getElement(columns, firstIndex).species}s and ${getElement(columns, secondIndex).species}s in all?`,
    hint: 'Read the number for each of the two bars. Then put the numbers together.',
    conclusion: `Put them together: ${formatSum(segments)}.`,
  });
}

export function createTakeApartItem(columns: Column[], columnIndex: number, asleepCount: number): Content {
  const column = getElement(columns, columnIndex);
  const end = column.count - asleepCount;
  return createReadItem({
    graphType: 'bar',
    columns,
    columnIndices: [columnIndex],
    segments: [{ columnIndex, start: 0, end }],
    text: `${asleepCount} ${column.species}s are asleep. How many ${column.species}s are awake?`,
    hint: `The bar shows all the ${column.species}s. Start at its top and count down for the sleepy ones.`,
    conclusion: `Of ${formatColumn(column)}, ${asleepCount} are asleep. The rest are awake: ${column.count} − ${asleepCount} = ${end}.`,
  });
}

export function createLengthRangeItem(
  columns: Column[],
  comparison: 'longer' | 'shorter',
  limit: number,
): Content {
  const columnIndices = columns.flatMap(({ inches = 0 }, index) =>
    (comparison === 'longer' ? inches > limit : inches < limit) ? index : [],
  );
  const segments = listWholeColumns(columns, columnIndices);
  return createReadItem({
    graphType: 'line-plot',
    columns,
    columnIndices,
    segments,
    text: `How many worms are ${comparison} than ${formatInches(limit)}?`,
    hint: `Count every X to the ${comparison === 'longer' ? 'right' : 'left'} of the ${limit}. Skip the ones above the ${limit}.`,
    conclusion: `A worm of exactly ${formatInches(limit)} does not count. ${formatSum(segments)}.`,
  });
}
