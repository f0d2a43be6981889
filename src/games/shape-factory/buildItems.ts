import type { Random } from '../../engine/random';
import type { ItemRequest } from '../types';
import { EXAMPLE_BANDS } from './figures';
import { describeFigure, getPolygonName, isInCategory, type Category, type ShapesContent } from './model';

/** `target.label` completes "Build …". `definition` is the first worked step. */
function createBuildItem(random: Random, target: Category, hint: string, definition: string): ShapesContent {
  const pegs = random.pickElement(
    EXAMPLE_BANDS.filter((corners) => isInCategory({ type: 'flat', corners }, target)),
  );
  const description = describeFigure({ type: 'flat', corners: pegs });
  return {
    text: `Build ${target.label.replace(/ (?=with|that)/, '\n')}.`,
    summary: `Build ${target.label}.`,
    hint,
    steps: [
      { text: definition, move: { binIndices: [], pegs: [] } },
      {
        text: 'Stretch the band between two pegs. That makes one side.',
        move: { binIndices: [], pegs: pegs.slice(0, 2) },
      },
      {
        text: 'Go on around the board. Turn at each new peg to make a corner.',
        move: { binIndices: [], pegs },
      },
      { text: `Count to check. It has ${description}.`, move: { binIndices: [], pegs }, focus: 'corners' },
    ],
    answer: `a shape with ${description}`,
    data: { task: 'build', target },
    mathKey: target.label,
  };
}

export function createCountBuildItem(
  { random, isEasy }: ItemRequest,
  attribute: 'sides' | 'angles',
): ShapesContent {
  const count = random.pickInteger(3, isEasy ? 4 : 6);
  return createBuildItem(
    random,
    { label: `a shape with ${count} ${attribute}`, required: `${count}-sides` },
    'Each time the band turns, it makes one angle and starts one new side.',
    `A shape with ${count} ${attribute} needs ${count} corners.`,
  );
}

export function createNameBuildItem({ random, isEasy }: ItemRequest): ShapesContent {
  const count = random.pickInteger(3, isEasy ? 4 : 6);
  const name = getPolygonName(count);
  return createBuildItem(
    random,
    { label: `a ${name}`, required: `${count}-sides` },
    'Triangle, quadrilateral, pentagon, hexagon: each has one more side than the one before.',
    `A ${name} has ${count} sides and ${count} corners.`,
  );
}

const QUADRILATERAL_TARGETS: (Category & { definition: string })[] = [
  {
    label: 'a rectangle',
    required: 'rectangle',
    definition: 'A rectangle has 4 sides and 4 square corners.',
  },
  { label: 'a square', required: 'square', definition: 'A square has 4 equal sides and 4 square corners.' },
  {
    label: 'a quadrilateral with 4 square corners',
    required: 'rectangle',
    definition: 'A quadrilateral with 4 square corners is a rectangle.',
  },
  {
    label: 'a rectangle that is not a square',
    required: 'rectangle',
    excluded: 'square',
    definition: 'It needs 4 square corners, with 2 long sides and 2 short sides.',
  },
  {
    label: 'a quadrilateral that is not a rectangle',
    required: '4-sides',
    excluded: 'rectangle',
    definition: 'It needs 4 sides, and some corners that are not square.',
  },
];

export function createQuadrilateralBuildItem({ random, isEasy }: ItemRequest): ShapesContent {
  const { definition, ...target } = random.pickElement(
    isEasy ? QUADRILATERAL_TARGETS.slice(0, 2) : QUADRILATERAL_TARGETS,
  );
  return createBuildItem(
    random,
    target,
    'How many sides does it need? Must they be equal? Must the corners be square?',
    definition,
  );
}
