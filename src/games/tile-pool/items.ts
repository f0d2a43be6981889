import { getElement, sumValues } from '../../engine/arrays';
import type { ItemContent, ItemRequest, Step } from '../types';
import {
  createRectangle,
  describeRows,
  EMPTY_MOVE,
  getColumnCount,
  listCells,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  type AreaData,
  type AreaMove,
} from './model';

type AreaContent = ItemContent<AreaData, AreaMove>;

function pickRectangle(
  { random, isEasy }: ItemRequest,
  maxRowCount = MAX_ROW_COUNT,
  maxColumnCount = MAX_COLUMN_COUNT,
): number[] {
  return createRectangle(
    random.pickInteger(2, isEasy ? 3 : maxRowCount),
    random.pickInteger(3, isEasy ? 4 : maxColumnCount),
  );
}

/** The long rows are at the top or at the bottom. */
function pickLShape(
  { random, isEasy }: ItemRequest,
  maxRowCount = MAX_ROW_COUNT,
  maxColumnCount = MAX_COLUMN_COUNT,
): number[] {
  const rowCount = random.pickInteger(3, isEasy ? 3 : maxRowCount);
  const columnCount = random.pickInteger(4, isEasy ? 4 : maxColumnCount);
  const shortRowCount = random.pickInteger(1, 2);
  const shortRows = createRectangle(shortRowCount, random.pickInteger(2, columnCount - 2));
  return random.shuffleElements([shortRows, createRectangle(rowCount - shortRowCount, columnCount)]).flat();
}

/** Tiles the first row, then all rows, and counts on by rows. */
function createRowSteps(rowLengths: number[], conclusion: string, baseMove = EMPTY_MOVE): Step<AreaMove>[] {
  const runningTotals = rowLengths.map((_, index) => sumValues(rowLengths.slice(0, index + 1)));
  const tiledMove = { ...baseMove, tiles: listCells(rowLengths) };
  return [
    {
      text: `Start with the top row. It takes ${getElement(rowLengths, 0)} tiles.`,
      move: { ...baseMove, tiles: listCells(rowLengths.slice(0, 1)) },
      focus: 'row-totals',
    },
    {
      text: `Count on, one row at a time: ${runningTotals.join(', ')}.`,
      move: tiledMove,
      focus: 'row-totals',
    },
    { text: conclusion, move: { ...tiledMove, digits: String(sumValues(rowLengths)) } },
  ];
}

export function createCoverItem(request: ItemRequest, outline: 'rectangle' | 'l-shape'): AreaContent {
  const rowLengths = outline === 'rectangle' ? pickRectangle(request, 3, 5) : pickLShape(request, 3, 5);
  const area = sumValues(rowLengths);
  return {
    text: 'Cover the floor with tiles.\nOrder a duck for each tile.',
    summary: `Cover a floor with ${describeRows(rowLengths)}, and count the tiles.`,
    hint: 'Count along each row, like reading a book. Count every tile just once.',
    steps: createRowSteps(
      rowLengths,
      `${area} tiles cover it, so order ${area} ducks. Its area is ${area} square units.`,
    ),
    answer: String(area),
    data: { task: 'cover', rowLengths },
    mathKey: rowLengths.join(),
  };
}

export function createPartitionItem(request: ItemRequest): AreaContent {
  const rowLengths = pickRectangle(request, MAX_ROW_COUNT, 5);
  const rowCount = rowLengths.length;
  const columnCount = getColumnCount(rowLengths);
  const area = sumValues(rowLengths);
  const ropedMove = { ...EMPTY_MOVE, rowCount, columnCount };
  return {
    text: 'Rope off squares the size of the tile. How many squares?',
    summary: `Split a ${rowCount} by ${columnCount} rectangle into same-size squares, and count them.`,
    hint: 'Add ropes across and down until the tile just fits its space. Then count the spaces.',
    steps: [
      {
        text: `Add ropes until each row is as tall as the tile. That makes ${rowCount} rows.`,
        move: { ...EMPTY_MOVE, rowCount },
      },
      {
        text: `Add ropes until each column is as wide as the tile. That makes ${columnCount} columns.`,
        move: ropedMove,
      },
      ...createRowSteps(rowLengths, `${describeRows(rowLengths)} make ${area} squares.`, ropedMove).slice(1),
    ],
    answer: `${describeRows(rowLengths)}, ${area} in all`,
    data: { task: 'partition', rowLengths },
    mathKey: `partition ${rowLengths.join()}`,
  };
}

export function createOrderItem(request: ItemRequest, marking: 'first-tiles' | 'ticks'): AreaContent {
  const rowLengths = pickRectangle(request, 5, marking === 'ticks' ? 7 : 5);
  const area = sumValues(rowLengths);
  return {
    text:
      marking === 'ticks'
        ? 'Order just enough tiles to cover the floor.'
        : 'How many tiles will the whole floor have?',
    summary: `How many tiles cover a floor that is ${getColumnCount(rowLengths)} tiles by ${rowLengths.length} tiles?`,
    hint: 'How many tiles fit in one row? How many rows are there? Add up the rows.',
    steps: createRowSteps(
      rowLengths,
      `${rowLengths.join(' + ')} = ${area}. The area is ${area} square units.`,
    ),
    answer: String(area),
    data: { task: 'order', marking, rowLengths },
    mathKey: rowLengths.join(),
  };
}

export function createSideLengthsItem(request: ItemRequest): AreaContent {
  const rowLengths = pickRectangle(request, 5, 7);
  const [unit, singularUnit] = request.random.pickElement([
    ['meters', 'meter'],
    ['feet', 'foot'],
  ] as const);
  const rowCount = rowLengths.length;
  const columnCount = getColumnCount(rowLengths);
  const area = sumValues(rowLengths);
  return {
    text: `The pool is ${rowCount} ${unit} by ${columnCount} ${unit}.\nWhat is its area?`,
    hint: `Each tile is 1 square ${singularUnit}. One side tells how many rows. The other tells how many in a row.`,
    steps: createRowSteps(
      rowLengths,
      `${describeRows(rowLengths)} is ${rowCount} × ${columnCount} = ${area}. The area is ${area} square ${unit}.`,
    ),
    answer: `${area} square ${unit}`,
    data: { task: 'order', marking: unit, rowLengths },
    mathKey: rowLengths.join(),
  };
}

export function createLShapeItem(request: ItemRequest): AreaContent {
  const rowLengths = pickLShape(request, 5);
  const topRows = rowLengths.filter((length) => length === rowLengths[0]);
  const bottomRows = rowLengths.slice(topRows.length);
  const area = sumValues(rowLengths);
  const tiledMove = { ...EMPTY_MOVE, tiles: listCells(rowLengths) };
  return {
    text: 'Order just enough tiles for this L-shaped pool.',
    summary: `How many tiles cover an L shape with ${describeRows(rowLengths)}?`,
    hint: 'Split the floor into two rectangles. Find the tiles for each one, then add.',
    steps: [
      {
        text: `Split it into two rectangles. The top one has ${describeRows(topRows)}. That is ${sumValues(topRows)}.`,
        move: { ...EMPTY_MOVE, tiles: listCells(topRows) },
        focus: 'parts',
      },
      {
        text: `The bottom one has ${describeRows(bottomRows)}. That is ${sumValues(bottomRows)}.`,
        move: tiledMove,
        focus: 'parts',
      },
      {
        text: `${sumValues(topRows)} + ${sumValues(bottomRows)} = ${area}. The area is ${area} square units.`,
        move: { ...tiledMove, digits: String(area) },
        focus: 'parts',
      },
    ],
    answer: String(area),
    data: { task: 'order', marking: 'ticks', rowLengths },
    mathKey: rowLengths.join(),
  };
}

export function createDesignItem(request: ItemRequest, isRectangleRequired: boolean): AreaContent {
  const fullRows = pickRectangle(request, isRectangleRequired ? MAX_ROW_COUNT : 3, 5);
  const extraTileCount = isRectangleRequired ? 0 : request.random.pickInteger(1, 2);
  const exampleRows = extraTileCount === 0 ? fullRows : [...fullRows, extraTileCount];
  const targetArea = sumValues(exampleRows);
  const tiledMove = { ...EMPTY_MOVE, tiles: listCells(exampleRows) };
  return {
    text: `Make ${isRectangleRequired ? 'a rectangle' : 'any pool'} with an area of ${targetArea} square units.`,
    hint: isRectangleRequired
      ? 'A rectangle has equal rows. What can you skip count by to land on the area?'
      : 'Each tile is 1 square unit. Count the tiles as you lay them. Tap a tile to take it back.',
    steps: [
      { text: `Each tile is 1 square unit, so we need ${targetArea} tiles.`, move: EMPTY_MOVE },
      {
        text: `${describeRows(fullRows)} make ${sumValues(fullRows)}.`,
        move: { ...EMPTY_MOVE, tiles: listCells(fullRows) },
        focus: 'row-totals',
      },
      {
        text: isRectangleRequired
          ? `The rows are equal, so it is a rectangle. Its area is ${targetArea} square units.`
          : `Add ${extraTileCount} more to make ${targetArea}. Other shapes can have this area too!`,
        move: tiledMove,
        focus: 'row-totals',
      },
    ],
    answer: isRectangleRequired ? describeRows(fullRows) : `${targetArea} tiles`,
    data: {
      task: 'design',
      targetArea,
      isRectangleRequired,
      rowLengths: createRectangle(MAX_ROW_COUNT, MAX_COLUMN_COUNT),
    },
    mathKey: `design ${targetArea} ${isRectangleRequired}`,
  };
}
