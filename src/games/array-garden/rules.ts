import { createRange } from '../../engine/arrays';
import type { GameRules, ItemKind } from '../types';
import {
  createColumnsItem,
  createFromPlanItem,
  createFromProductItem,
  createFromSumItem,
  createFromTotalItem,
  createRowsItem,
  createShareIntoRowsItem,
  createWriteSumItem,
  type ArraysContent,
} from './items';
import { judgeMove, matchesBed } from './judge';
import {
  countPlants,
  CROPS,
  EMPTY_MOVE,
  FIELD_SIZE,
  type ArraysData,
  type ArraysMove,
  type Bed,
  type Crop,
} from './model';

const SIDE_LENGTHS = createRange(FIELD_SIZE - 1, 2);
const ALL_BEDS = SIDE_LENGTHS.flatMap((rowCount) =>
  SIDE_LENGTHS.map((columnCount) => ({ rowCount, columnCount })),
);
const SMALL_BEDS = ALL_BEDS.filter(({ rowCount, columnCount }) => rowCount <= 3 && columnCount <= 4);
const SMALL_RANGE = { standard: SMALL_BEDS, easy: SMALL_BEDS.filter((bed) => countPlants(bed) <= 8) };
const FULL_RANGE = {
  standard: ALL_BEDS.filter((bed) => countPlants(bed) >= 8),
  easy: ALL_BEDS.filter((bed) => countPlants(bed) >= 6 && countPlants(bed) <= 12),
};
const ADDING = ['2.OA.4'];
const MULTIPLYING = ['2.OA.4', '3.OA.1'];

function createKind(
  id: string,
  createItem: (bed: Bed, crop: Crop) => ArraysContent,
  { bedRange = FULL_RANGE, standards = ADDING } = {},
): ItemKind<ArraysData, ArraysMove> {
  return {
    id,
    standards,
    generate: ({ random, isEasy }) =>
      createItem(random.pickElement(isEasy ? bedRange.easy : bedRange.standard), random.pickElement(CROPS)),
  };
}

export const rules: GameRules<ArraysData, ArraysMove> = {
  levels: [
    {
      objective: 'Plant small gardens in equal rows.',
      kinds: [
        createKind('plant-rows', createRowsItem, { bedRange: SMALL_RANGE }),
        createKind('from-plan', createFromPlanItem, { bedRange: SMALL_RANGE }),
      ],
    },
    {
      objective: 'Plant up to 5 rows and 5 columns.',
      kinds: [
        createKind('plant-rows', createRowsItem),
        createKind('plant-columns', createColumnsItem),
        createKind('from-plan', createFromPlanItem),
      ],
    },
    {
      objective: 'Turn gardens into sums, and sums into gardens.',
      kinds: [createKind('from-sum', createFromSumItem), createKind('write-sum', createWriteSumItem)],
    },
    {
      objective: 'Plan a garden from its total, and meet the times sign.',
      kinds: [
        createKind('from-total', createFromTotalItem, { standards: MULTIPLYING }),
        createKind('share-into-rows', createShareIntoRowsItem, { standards: MULTIPLYING }),
        createKind('from-product', createFromProductItem, { standards: MULTIPLYING }),
      ],
    },
  ],
  slips: {
    'adds-sides': {
      hint: 'You added the number of rows to the number of columns. Add every whole row instead.',
      description: 'Adding the number of rows to the number of columns',
      activity:
        'Put a grape in each cup of a muffin tin. Ask whether 3 + 4 counts them all. Then empty it a row at a time, saying 4 + 4 + 4.',
    },
    'rows-columns-swapped': {
      hint: 'Your garden is turned sideways! Rows go across. Columns go up and down.',
      description: 'Mixing up rows and columns',
      activity:
        'Sweep a finger across each row of an egg carton, then down each column. Turn the carton sideways and ask: how many rows now? Did the total change?',
    },
    'row-miscounted': {
      hint: 'You are off by one whole row. Point to each row as you add it, just once.',
      description: 'Skipping a row, or adding one twice',
      activity:
        'Lay out 4 rows of 3 crackers under a napkin. Slide it down a row at a time while your child counts on: 3, 6, 9, 12.',
    },
  },
  createInitialMove: () => EMPTY_MOVE,
  createRetryMove: (data, { bed }) => ({ ...EMPTY_MOVE, bed, isGrown: matchesBed(data, bed) }),
  judgeMove,
};
