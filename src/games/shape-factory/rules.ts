import type { GameRules, ItemKind } from '../types';
import { createCountBuildItem, createNameBuildItem, createQuadrilateralBuildItem } from './buildItems';
import { judgeMove } from './judge';
import type { ShapesData, ShapesMove } from './model';
import {
  createCountSortItem,
  createEqualFacesItem,
  createFaceCountItem,
  createNameSortItem,
  createQuadrilateralSortItem,
  createSolidNameItem,
  createTurnedSortItem,
} from './sortItems';

type ShapesKind = ItemKind<ShapesData, ShapesMove>;

function createKind(id: string, generate: ShapesKind['generate']): ShapesKind {
  return { id, standards: ['2.G.1'], generate };
}

export const rules: GameRules<ShapesData, ShapesMove> = {
  levels: [
    {
      objective: 'Sort shapes by their sides and angles.',
      kinds: [
        createKind('sort-by-sides', (request) => createCountSortItem(request, 'sides')),
        createKind('sort-by-angles', (request) => createCountSortItem(request, 'angles')),
      ],
    },
    {
      objective: 'Build shapes on the pegboard, and learn their names.',
      kinds: [
        createKind('build-from-sides', (request) => createCountBuildItem(request, 'sides')),
        createKind('build-from-angles', (request) => createCountBuildItem(request, 'angles')),
        createKind('sort-by-name', (request) => createNameSortItem(request, 'familiar')),
      ],
    },
    {
      objective: 'Spot turned shapes, tricky shapes and quadrilaterals.',
      kinds: [
        createKind('sort-irregular', (request) => createNameSortItem(request, 'irregular')),
        createKind('sort-turned', createTurnedSortItem),
        createKind('sort-quadrilaterals', createQuadrilateralSortItem),
        createKind('build-from-name', createNameBuildItem),
        createKind('build-quadrilateral', createQuadrilateralBuildItem),
      ],
    },
    {
      objective: 'Sort solids by their names and faces.',
      kinds: [
        createKind('solids-by-name', createSolidNameItem),
        createKind('solids-by-faces', createFaceCountItem),
        createKind('equal-faces', createEqualFacesItem),
      ],
    },
  ],
  slips: {
    'square-excluded': {
      hint: 'A shape can have more than one name. Look at the square again. Check its sides and corners.',
      description: 'Thinking that a square is not a rectangle or a quadrilateral',
      activity:
        'Test a square cracker and a cereal box front with the corner of a card. Both have 4 sides and 4 square corners, so both are rectangles. Ask what is special about the cracker.',
    },
    'upright-only': {
      hint: 'You left out a shape that is turned. Turning does not change its name. Tilt your head and look again!',
      description: 'Recognizing a shape only when it stands upright',
      activity:
        'Turn a square napkin slowly on the table. Stop now and then to ask: did the sides or corners change? Fold it into a triangle and play again.',
    },
    'counts-pegs': {
      hint: 'Three pegs in a line make just one side. Count only the pegs where the band turns.',
      description: 'Counting a point on a straight side as a corner',
      activity:
        'Lay a loop of string around three cups. Add a fourth cup along one side and ask whether there is a new corner. Then push it outward until there is.',
    },
    'names-swapped': {
      hint: 'Pentagons and hexagons are easy to mix up. A hexagon has one more side than a pentagon.',
      description: 'Mixing up pentagons and hexagons',
      activity:
        'Make one shape from 5 pretzel sticks and one from 6, and name them. Point out that "six" and "hexagon" both have an x.',
    },
    'box-as-cube': {
      hint: 'One of those solids has 6 faces, but they are not all equal. Look for long faces.',
      description: 'Taking any box for a cube',
      activity:
        'Trace each face of a cereal box and of a die or sugar cube. Ask which one made 6 matching squares.',
    },
  },
  createInitialMove: (data) => ({
    pegs: [],
    binIndices: data.task === 'sort' ? data.pieces.map(() => null) : [],
  }),
  judgeMove,
};
