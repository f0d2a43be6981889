import type { Random } from '../../engine/random';
import type { ItemRequest } from '../types';
import { EXAMPLE_BANDS } from './figures';
import { getPolygonName, isInCategory, type Category, type ShapesContent } from './model';

/** `label` completes "Build …". */
interface BuildTarget extends Category {
  /** The first worked step. */
  definition: string;
  /** What every right answer has. Completes "It has …". */
  attributes: string;
}

function formatPolygonAttributes(sideCount: number): string {
  return `${sideCount} sides and ${sideCount} angles`;
}

function createBuildItem(
  random: Random,
  { definition, attributes, ...target }: BuildTarget,
  hint: string,
): ShapesContent {
  const pegs = random.pickElement(
    EXAMPLE_BANDS.filter((corners) => isInCategory({ type: 'flat', corners }, target)),
  );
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
      { text: `Count to check. It has ${attributes}.`, move: { binIndices: [], pegs }, focus: 'corners' },
    ],
    answer: `a shape with ${attributes}`,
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
    {
      label: `a shape with ${count} ${attribute}`,
      required: `${count}-sides`,
      definition: `A shape with ${count} ${attribute} needs ${count} corners.`,
      attributes: formatPolygonAttributes(count),
    },
    'Each time the band turns, it makes one angle and starts one new side.',
  );
}

export function createNameBuildItem({ random, isEasy }: ItemRequest): ShapesContent {
  const count = random.pickInteger(3, isEasy ? 4 : 6);
  const name = getPolygonName(count);
  return createBuildItem(
    random,
    {
      label: `a ${name}`,
      required: `${count}-sides`,
      definition: `A ${name} has ${count} sides and ${count} corners.`,
      attributes: formatPolygonAttributes(count),
    },
    'Triangle, quadrilateral, pentagon, hexagon: each has one more side than the one before.',
  );
}

const QUADRILATERAL_TARGETS: BuildTarget[] = [
  {
    label: 'a rectangle',
    required: 'rectangle',
    definition: 'A rectangle has 4 sides and 4 square corners.',
    attributes: '4 sides and 4 square corners',
  },
  {
    label: 'a square',
    required: 'square',
    definition: 'A square has 4 equal sides and 4 square corners.',
    attributes: '4 equal sides and 4 square corners',
  },
  {
    label: 'a quadrilateral with 4 square corners',
    required: 'rectangle',
    definition: 'A quadrilateral with 4 square corners is a rectangle.',
    attributes: '4 sides and 4 square corners',
  },
  {
    label: 'a rectangle that is not a square',
    required: 'rectangle',
    excluded: 'square',
    definition: 'It needs 4 square corners, with 2 long sides and 2 short sides.',
    attributes: '4 square corners, 2 long sides and 2 short sides',
  },
  {
    label: 'a quadrilateral that is not a rectangle',
    required: '4-sides',
    excluded: 'rectangle',
    definition: 'It needs 4 sides, and some corners that are not square.',
    attributes: '4 sides, but not 4 square corners',
  },
];

export function createQuadrilateralBuildItem({ random, isEasy }: ItemRequest): ShapesContent {
  const target = random.pickElement(isEasy ? QUADRILATERAL_TARGETS.slice(0, 2) : QUADRILATERAL_TARGETS);
  return createBuildItem(
    random,
    target,
    'How many sides does it need? Must they be equal? Must the corners be square?',
  );
}
