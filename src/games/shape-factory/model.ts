import { getElement } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import { getDistance, isNearlyEqual, listEdges } from '../kit/polygon';
import type { ItemContent } from '../types';
import { SOLIDS, type SolidName } from './solids';

export const SIDE_COUNTS = [3, 4, 5, 6];
export const PIECE_COUNT = 4;

export type Figure = { type: 'flat'; corners: Point[] } | { type: 'solid'; name: SolidName };

export interface Piece {
  figure: Figure;
  /** Degrees clockwise. */
  rotation: number;
}

export type Trait = `${number}-sides` | `${number}-faces` | 'rectangle' | 'square' | SolidName;

/** The figures that have the `required` trait and lack the `excluded` one. */
export interface Category {
  label: string;
  required?: Trait;
  excluded?: Trait;
}

export interface SortData {
  task: 'sort';
  pieces: Piece[];
  bins: Category[];
}

export interface BuildData {
  task: 'build';
  target: Category;
}

export type ShapesData = SortData | BuildData;

export interface ShapesMove {
  /** Each piece's bin, or null while it is on the belt. */
  binIndices: (number | null)[];
  /** The pegs that the band joins, in order, in grid coordinates. */
  pegs: Point[];
}

export type ShapesContent = ItemContent<ShapesData, ShapesMove>;

export function getPolygonName(sideCount: number): string {
  return getElement(['triangle', 'quadrilateral', 'pentagon', 'hexagon'], sideCount - 3);
}

function hasOnlyRightAngles(corners: Point[]): boolean {
  return listEdges(corners).every(({ from, to }, index) => {
    const previous = getElement(corners, index - 1);
    const dotProduct = (previous.x - from.x) * (to.x - from.x) + (previous.y - from.y) * (to.y - from.y);
    return isNearlyEqual(dotProduct, 0);
  });
}

function hasEqualSides(corners: Point[]): boolean {
  const lengths = listEdges(corners).map(({ from, to }) => getDistance(from, to));
  return isNearlyEqual(Math.min(...lengths), Math.max(...lengths));
}

function listTraits(figure: Figure): Trait[] {
  if (figure.type === 'solid') return [figure.name, `${SOLIDS[figure.name].flatFaceCount}-faces`];
  const { corners } = figure;
  if (corners.length !== 4 || !hasOnlyRightAngles(corners)) return [`${corners.length}-sides`];
  return hasEqualSides(corners) ? ['4-sides', 'rectangle', 'square'] : ['4-sides', 'rectangle'];
}

export function hasTrait(figure: Figure, trait: Trait): boolean {
  return listTraits(figure).includes(trait);
}

export function isInCategory(figure: Figure, { required, excluded }: Category): boolean {
  return (!required || hasTrait(figure, required)) && !(excluded && hasTrait(figure, excluded));
}

/** The most specific name of a polygon with 3 to 6 corners. */
export function getSpecificName(corners: Point[]): string {
  const figure: Figure = { type: 'flat', corners };
  if (hasTrait(figure, 'square')) return 'square';
  return hasTrait(figure, 'rectangle') ? 'rectangle' : getPolygonName(corners.length);
}

/** What can be seen of a figure, without its name. Completes "It has …". */
export function describeFigure(figure: Figure): string {
  if (figure.type === 'solid') return SOLIDS[figure.name].description;
  if (hasTrait(figure, 'square')) return '4 equal sides and 4 square corners';
  if (hasTrait(figure, 'rectangle')) return '4 square corners and 4 sides that are not all equal';
  return `${figure.corners.length} sides and ${figure.corners.length} angles`;
}
