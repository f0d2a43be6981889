import { formatMultiples } from '../kit/multiples';
import type { ItemContent, Step } from '../types';
import {
  countPlants,
  EMPTY_MOVE,
  formatBed,
  formatProduct,
  formatSum,
  listRowAddends,
  type ArraysData,
  type ArraysMove,
  type Bed,
  type Crop,
} from './model';

export type ArraysContent = ItemContent<ArraysData, ArraysMove>;
type Focus = 'first-row' | 'first-column' | 'rows' | 'totals';

function createStep(text: string, focus: Focus, move: Partial<ArraysMove>): Step<ArraysMove> {
  const isGrown = focus === 'rows' || focus === 'totals';
  return { text, focus, move: { ...EMPTY_MOVE, isGrown, ...move } };
}

function listTotalSteps(bed: Bed, crop: Crop): Step<ArraysMove>[] {
  const addends = listRowAddends(bed);
  const total = countPlants(bed);
  return [
    createStep(`Add ${bed.columnCount} for each row: ${formatSum(bed)}.`, 'rows', { bed, addends }),
    createStep(
      `Count on, row by row: ${formatMultiples(bed.columnCount, bed.rowCount)}. That is ${total} ${crop}!`,
      'totals',
      { bed, addends, isSumClosed: true, digits: String(total) },
    ),
  ];
}

function listPlantSteps(bed: Bed, crop: Crop, firstRowText: string, allRowsText: string): Step<ArraysMove>[] {
  return [
    createStep(firstRowText, 'first-row', { bed: { ...bed, rowCount: 1 } }),
    createStep(allRowsText, 'first-column', { bed }),
    ...listTotalSteps(bed, crop),
  ];
}

export function createRowsItem(bed: Bed, crop: Crop): ArraysContent {
  return {
    text: `Plant ${formatBed(bed)}.\nHow many ${crop}?`,
    hint: 'Rows go across. Check your rows, then add them up one row at a time.',
    steps: listPlantSteps(
      bed,
      crop,
      `A row goes across. Plant ${bed.columnCount} in the first row.`,
      `Pull down until there are ${bed.rowCount} equal rows.`,
    ),
    answer: String(countPlants(bed)),
    mathKey: formatProduct(bed),
    data: { task: 'plant', bed, crop, isOrientationFixed: true, showsProduct: false },
  };
}

export function createColumnsItem(bed: Bed, crop: Crop): ArraysContent {
  return {
    ...createRowsItem(bed, crop),
    text: `Plant ${bed.columnCount} columns of ${bed.rowCount}.\nHow many ${crop}?`,
    hint: 'Columns go up and down. Check your columns, then add up the rows.',
    steps: [
      createStep(`A column goes up and down. Plant ${bed.rowCount} in the first column.`, 'first-column', {
        bed: { ...bed, columnCount: 1 },
      }),
      createStep(
        `Pull across to make ${bed.columnCount} columns. That also makes ${formatBed(bed)}.`,
        'first-row',
        { bed },
      ),
      ...listTotalSteps(bed, crop),
    ],
  };
}

export function createFromPlanItem(bed: Bed, crop: Crop): ArraysContent {
  const item = createRowsItem(bed, crop);
  return {
    ...item,
    text: `Copy the seed packet.\nHow many ${crop}?`,
    summary: `How many plants are in ${formatBed(bed)}?`,
    hint: 'Match the rows on the packet. Every row has the same number, so add it again for each row.',
    steps: listPlantSteps(
      bed,
      crop,
      `Count across the packet. Plant ${bed.columnCount} in the first row.`,
      `Count the rows on the packet. Make ${bed.rowCount} equal rows.`,
    ),
    data: { ...item.data, showsPlan: true },
  };
}

export function createWriteSumItem(bed: Bed, crop: Crop): ArraysContent {
  const item = createFromPlanItem(bed, crop);
  return {
    ...item,
    text: 'Copy the seed packet. Add\na basket for each row.',
    summary: `Write ${formatBed(bed)} as a sum of equal numbers.`,
    hint: 'Match the packet, then count one row. Tap the basket with that number once for every row.',
    answer: `${formatSum(bed)} = ${countPlants(bed)}`,
    data: { ...item.data, task: 'write-sum' },
  };
}

export function createFromSumItem(bed: Bed, crop: Crop): ArraysContent {
  const item = createRowsItem(bed, crop);
  return {
    ...item,
    text: `Plant ${formatSum(bed)}.\nHow many ${crop}?`,
    hint: 'Each number is one row. How long is a row? How many rows do you need?',
    steps: listPlantSteps(
      bed,
      crop,
      `Each ${bed.columnCount} is one row. Plant a row of ${bed.columnCount}.`,
      `There are ${bed.rowCount} numbers to add, so make ${bed.rowCount} rows.`,
    ),
    data: { ...item.data, isOrientationFixed: false },
  };
}

export function createFromProductItem(bed: Bed, crop: Crop): ArraysContent {
  const item = createRowsItem(bed, crop);
  return {
    ...item,
    text: `Plant ${formatProduct(bed)}.\nHow many ${crop}?`,
    hint: `${formatProduct(bed)} means ${formatBed(bed)}. Plant them, then add up the rows.`,
    steps: listPlantSteps(
      bed,
      crop,
      `${formatProduct(bed)} means ${formatBed(bed)}. Start with one row of ${bed.columnCount}.`,
      `Pull down until there are ${bed.rowCount} equal rows.`,
    ),
    data: { ...item.data, isOrientationFixed: false, showsProduct: true },
  };
}

export function createFromTotalItem(bed: Bed, crop: Crop): ArraysContent {
  const total = countPlants(bed);
  return {
    text: `Plant ${total} ${crop}\nin equal rows.`,
    hint: `Try counting by twos, threes, fours or fives. Which count lands right on ${total}?`,
    steps: [
      createStep(`Try rows of ${bed.columnCount}.`, 'first-row', { bed: { ...bed, rowCount: 1 } }),
      createStep(
        `Add rows until you reach ${total}. Count ${formatMultiples(bed.columnCount, bed.rowCount)}.`,
        'rows',
        { bed },
      ),
      createConclusionStep(bed),
    ],
    answer: formatBed(bed),
    mathKey: `total ${total}`,
    data: { task: 'arrange', bed, crop, isOrientationFixed: false, showsProduct: true },
  };
}

export function createShareIntoRowsItem(bed: Bed, crop: Crop): ArraysContent {
  const item = createFromTotalItem(bed, crop);
  return {
    ...item,
    text: `Plant ${countPlants(bed)} ${crop}\nin ${bed.rowCount} equal rows.`,
    hint: `Start ${bed.rowCount} rows with one plant each. Make all the rows longer until you have enough.`,
    steps: [
      createStep(`Start ${bed.rowCount} rows with 1 plant in each.`, 'first-column', {
        bed: { ...bed, columnCount: 1 },
      }),
      createStep(
        `Each new column adds ${bed.rowCount}. Count ${formatMultiples(bed.rowCount, bed.columnCount)}.`,
        'first-row',
        { bed },
      ),
      createConclusionStep(bed),
    ],
    mathKey: formatProduct(bed),
    data: { ...item.data, isOrientationFixed: true },
  };
}

function createConclusionStep(bed: Bed): Step<ArraysMove> {
  const total = countPlants(bed);
  return createStep(
    `${formatBed(bed)} make ${total}. We can write ${formatProduct(bed)} = ${total}.`,
    'totals',
    { bed },
  );
}
