import type { GameRules } from '../types';
import {
  createCoverItem,
  createDesignItem,
  createLShapeItem,
  createOrderItem,
  createPartitionItem,
  createSideLengthsItem,
} from './items';
import { judgeMove } from './judge';
import { EMPTY_MOVE, type AreaData, type AreaMove } from './model';

const UNIT_SQUARES = ['3.MD.5', '3.MD.6'];

export const rules: GameRules<AreaData, AreaMove> = {
  levels: [
    {
      objective: 'Cover a floor with tiles and count them.',
      kinds: [
        {
          id: 'cover-rectangle',
          standards: ['2.G.2', ...UNIT_SQUARES],
          generate: (request) => createCoverItem(request, 'rectangle'),
        },
        {
          id: 'cover-l-shape',
          standards: UNIT_SQUARES,
          generate: (request) => createCoverItem(request, 'l-shape'),
        },
      ],
    },
    {
      objective: 'Split a floor into rows and columns of squares.',
      kinds: [
        { id: 'partition', standards: ['2.G.2'], generate: createPartitionItem },
        {
          id: 'finish-rows',
          standards: ['2.G.2', '3.MD.6'],
          generate: (request) => createOrderItem(request, 'first-tiles'),
        },
      ],
    },
    {
      objective: 'Find the area from the edges, and order the tiles.',
      kinds: [
        {
          id: 'order-from-marks',
          standards: ['3.MD.6', '3.MD.7'],
          generate: (request) => createOrderItem(request, 'ticks'),
        },
        { id: 'order-from-lengths', standards: ['3.MD.6', '3.MD.7'], generate: createSideLengthsItem },
      ],
    },
    {
      objective: 'Tile L-shaped pools, and design your own.',
      kinds: [
        { id: 'order-l-shape', standards: ['3.MD.7'], generate: createLShapeItem },
        {
          id: 'design-any-shape',
          standards: UNIT_SQUARES,
          generate: (request) => createDesignItem(request, false),
        },
        {
          id: 'design-rectangle',
          standards: ['3.MD.7'],
          generate: (request) => createDesignItem(request, true),
        },
      ],
    },
  ],
  slips: {
    'counts-edge': {
      hint: 'That is the count around the edge. Area is the whole floor, so count the tiles row by row.',
      description: 'Counting around the edge instead of covering the inside',
      activity:
        'Line the edge of a napkin with square crackers and ask whether it is covered. Fill the middle, then count every cracker a row at a time.',
    },
    'adds-sides': {
      hint: 'You added the two sides. Every row needs its own tiles, so add up all the rows.',
      description: 'Adding length and width to find an area',
      activity:
        'Lay one row of 4 crackers and one column of 3, sharing a corner. Ask how many the full rectangle needs, then fill it in to check.',
    },
    'counts-missing-corner': {
      hint: 'That many tiles would fill a whole rectangle. This pool has a corner missing.',
      description: 'Treating an L shape as a full rectangle',
      activity:
        'Make a rectangle of crackers and eat a corner. Slide what is left apart into two rectangles, count each and add.',
    },
    'not-unit-squares': {
      hint: 'Your spaces do not match the tile. Each one must be just as tall and just as wide.',
      description: 'Splitting a rectangle into parts that do not match the square unit',
      activity:
        'Put one square cracker in the corner of an index card. Have your child draw lines to show where the rest would go, then check with more crackers.',
    },
    'uneven-rows': {
      hint: 'The area is right, but that is not a rectangle. Make equal rows that line up.',
      description: 'Building a rectangle from uneven rows',
      activity:
        'Hand over 12 square crackers and ask for a rectangle with none left over. How many different ones can your child find?',
    },
  },
  createInitialMove: () => EMPTY_MOVE,
  createRetryMove: (_data, move) => ({ ...move, digits: '' }),
  judgeMove,
};
