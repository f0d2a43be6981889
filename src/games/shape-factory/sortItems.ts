import { getElement } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { formatList } from '../../engine/words';
import type { ItemRequest, Step } from '../types';
import { ALL_POLYGONS, createSolids, FAMILIAR_POLYGONS } from './figures';
import {
  describeFigure,
  getPolygonName,
  hasTrait,
  isInCategory,
  PIECE_COUNT,
  SIDE_COUNTS,
  type Category,
  type Figure,
  type ShapesContent,
  type ShapesMove,
  type Trait,
} from './model';

interface SortOptions {
  text: string;
  hint: string;
  /** The last step: the idea to remember. */
  conclusion: string;
  bins: Category[];
  candidates: Figure[];
  rotations: number[];
}

const UPRIGHT = [0];
const TURNED = [20, 45, 70, 135, 160, 205, 315];
const TILTED = [-20, 0, 0, 15, 90];

/** Breaks the line after the first name, because long names would otherwise wrap onto a third line. */
function formatSortQuestion(pluralNames: string[]): string {
  return `Sort the ${formatList(pluralNames).replace(' ', '\n')}.`;
}

/** Mentions square corners and equal sides only where `bins` depend on them. */
function describeForBins(figure: Figure, bins: Category[]): string {
  const needsSquareCorners = bins.some(({ required }) => required === 'rectangle' || required === 'square');
  if (!hasTrait(figure, '4-sides')) return describeFigure(figure);
  if (!needsSquareCorners) return '4 sides and 4 angles';
  return hasTrait(figure, 'rectangle') ? describeFigure(figure) : '4 sides, but not 4 square corners';
}

function createSortItem(
  random: Random,
  { text, hint, conclusion, bins, candidates, rotations }: SortOptions,
): ShapesContent {
  const onePerBin = bins.map((bin) =>
    random.pickElement(candidates.filter((figure) => isInCategory(figure, bin))),
  );
  const extras = random.shuffleElements(candidates.filter((figure) => !onePerBin.includes(figure)));
  const figures = random.shuffleElements([...onePerBin, ...extras].slice(0, PIECE_COUNT));
  const pieces = figures.map((figure) => ({ figure, rotation: random.pickElement(rotations) }));
  const binIndices = figures.map((figure) => bins.findIndex((bin) => isInCategory(figure, bin)));
  const steps = figures.map((figure, pieceIndex): Step<ShapesMove> => {
    const { label } = getElement(bins, getElement(binIndices, pieceIndex));
    const stepText = `This has ${describeForBins(figure, bins)}. It goes in "${label}."`;
    return {
      text: stepText,
      spoken: stepText.replaceAll('"', ''),
      move: {
        pegs: [],
        binIndices: binIndices.map((binIndex, index) => (index < pieceIndex ? binIndex : null)),
      },
      focus: String(pieceIndex),
    };
  });
  return {
    text,
    summary: `Sort ${PIECE_COUNT} shapes into ${formatList(bins.map(({ label }) => `"${label}"`))}.`,
    hint,
    steps: [...steps, { text: conclusion, move: { pegs: [], binIndices } }],
    answer: bins
      .map(
        ({ label }, binIndex) =>
          `${binIndices.filter((index) => index === binIndex).length} under "${label}"`,
      )
      .join(', '),
    data: { task: 'sort', pieces, bins },
    mathKey: JSON.stringify([bins, pieces]),
  };
}

function createSideCountBins(
  { random, isEasy }: ItemRequest,
  formatLabel: (sideCount: number) => string,
): Category[] {
  return random
    .shuffleElements(SIDE_COUNTS)
    .slice(0, isEasy ? 2 : 3)
    .sort((first, second) => first - second)
    .map((sideCount) => ({ label: formatLabel(sideCount), required: `${sideCount}-sides` }));
}

function createYesNoBins(label: string, trait: Trait): Category[] {
  return [
    { label, required: trait },
    { label: `not ${label}`, excluded: trait },
  ];
}

function listSortableFigures(figures: Figure[], bins: Category[]): Figure[] {
  return figures.filter((figure) => bins.some((bin) => isInCategory(figure, bin)));
}

export function createCountSortItem(request: ItemRequest, attribute: 'sides' | 'angles'): ShapesContent {
  const bins = createSideCountBins(request, (sideCount) => `${sideCount} ${attribute}`);
  return createSortItem(request.random, {
    text: `Count the ${attribute}.\nSort the shapes.`,
    hint:
      attribute === 'sides'
        ? 'Tap a shape to stop the belt. Count its straight sides, all the way around.'
        : 'An angle is a corner where two sides meet. Tap a shape to stop the belt, then count.',
    conclusion: 'All sorted! Each shape has as many angles as sides.',
    bins,
    candidates: listSortableFigures(FAMILIAR_POLYGONS, bins),
    rotations: UPRIGHT,
  });
}

export function createNameSortItem(request: ItemRequest, style: 'familiar' | 'irregular'): ShapesContent {
  const bins = createSideCountBins(request, (sideCount) => `${getPolygonName(sideCount)}s`);
  return createSortItem(request.random, {
    text: formatSortQuestion(bins.map(({ label }) => label)),
    hint: 'Count the sides. Tri means 3, quad means 4, penta means 5 and hexa means 6.',
    conclusion: 'All sorted! The number of sides gives a shape its name.',
    bins,
    candidates: listSortableFigures(style === 'familiar' ? FAMILIAR_POLYGONS : ALL_POLYGONS, bins),
    rotations: style === 'familiar' ? UPRIGHT : TURNED,
  });
}

export function createTurnedSortItem({ random, isEasy }: ItemRequest): ShapesContent {
  const sideCount = random.pickElement(SIDE_COUNTS);
  const name = getPolygonName(sideCount);
  return createSortItem(random, {
    text: `Which are ${name}s?\nSort the shapes.`,
    hint: 'A shape can be turned, thin or dented. Only the number of sides matters.',
    conclusion: `Every closed shape with ${sideCount} straight sides is a ${name}, even when it is turned.`,
    bins: createYesNoBins(`${name}s`, `${sideCount}-sides`),
    candidates: isEasy ? FAMILIAR_POLYGONS : ALL_POLYGONS,
    rotations: TURNED,
  });
}

export function createQuadrilateralSortItem({ random }: ItemRequest): ShapesContent {
  const name = random.pickElement(['rectangle', 'rectangle', 'square'] as const);
  return createSortItem(random, {
    text: `Which are ${name}s?\nSort the shapes.`,
    hint:
      name === 'square'
        ? 'Check two things. Are all the corners square? Are all the sides equal?'
        : 'Look at the corners. Is each one square, like the corner of a book?',
    conclusion:
      name === 'square'
        ? 'A square has 4 equal sides and 4 square corners, even when it is turned.'
        : 'A rectangle has 4 sides and 4 square corners. So a square is a rectangle too!',
    bins: createYesNoBins(`${name}s`, name),
    candidates: ALL_POLYGONS.filter((figure) => hasTrait(figure, '4-sides')),
    rotations: [...UPRIGHT, ...TURNED],
  });
}

export function createSolidNameItem({ random, isEasy }: ItemRequest): ShapesContent {
  const otherNames = random.shuffleElements(['cylinder', 'cone', 'sphere', 'pyramid'] as const);
  const names = random.shuffleElements(['cube' as const, ...otherNames.slice(0, isEasy ? 1 : 2)]);
  return createSortItem(random, {
    text: formatSortQuestion(names.map((name) => `${name}s`)),
    hint: 'Look at the flat faces. Are they squares, triangles or circles? Are there any at all?',
    conclusion: 'All sorted! The faces of a solid tell you its name.',
    bins: names.map((name) => ({ label: `${name}s`, required: name })),
    candidates: createSolids(...names, ...names),
    rotations: TILTED,
  });
}

export function createFaceCountItem({ random, isEasy }: ItemRequest): ShapesContent {
  const bins = (isEasy ? [5, 6] : [4, 5, 6]).map((count): Category => ({
    label: `${count} faces`,
    required: `${count}-faces`,
  }));
  return createSortItem(random, {
    text: 'Count the faces.\nSort the solids.',
    hint: 'A face is a flat side. The dotted lines show the faces at the back and on the bottom.',
    conclusion: 'All sorted! The hidden faces count too.',
    bins,
    candidates: listSortableFigures(createSolids('cube', 'box', 'pyramid', 'wedge', 'tetrahedron'), bins),
    rotations: UPRIGHT,
  });
}

export function createEqualFacesItem({ random }: ItemRequest): ShapesContent {
  return createSortItem(random, {
    text: 'Which solids have 6 equal faces? Sort them.',
    hint: 'Count the faces, the hidden ones too. Then check that they are all the same size.',
    conclusion: 'A solid with 6 equal square faces is a cube.',
    bins: [
      { label: '6 equal faces', required: 'cube' },
      { label: 'other solids', excluded: 'cube' },
    ],
    candidates: createSolids('cube', 'cube', 'box', 'box', 'pyramid', 'wedge'),
    rotations: TILTED,
  });
}
