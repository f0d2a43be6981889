import { getElement, sumValues } from '../../engine/arrays';
import type { Point } from './geometry';

export interface Segment {
  from: Point;
  to: Point;
}

const EPSILON = 1e-6;

export function isNearlyEqual(first: number, second: number): boolean {
  return Math.abs(first - second) < EPSILON;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function isSamePoint(first: Point, second: Point): boolean {
  return isNearlyEqual(getDistance(first, second), 0);
}

/** The point on the unit circle at `degrees` clockwise from the top. */
export function getCirclePoint(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.sin(radians), y: -Math.cos(radians) };
}

/** The distance from `point` to the line through the segment. The sign tells the two sides apart. */
export function getSignedDistance({ from, to }: Segment, point: Point): number {
  const crossProduct = (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
  return crossProduct / getDistance(from, to);
}

export function interpolatePoint({ from, to }: Segment, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function listEdges(polygon: readonly Point[]): Segment[] {
  return polygon.map((from, index) => ({ from, to: getElement(polygon, (index + 1) % polygon.length) }));
}

export function getPolygonArea(polygon: readonly Point[]): number {
  return Math.abs(sumValues(listEdges(polygon).map(({ from, to }) => from.x * to.y - to.x * from.y))) / 2;
}

/** Returns SVG path data. */
export function formatPolygonPath(polygon: readonly Point[]): string {
  return `M${polygon.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}z`;
}

/** Returns SVG path data for a circle around each of `centers`. */
export function formatCirclesPath(centers: readonly Point[], radius: number): string {
  const arcs = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return centers.map(({ x, y }) => `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arcs}`).join('');
}

export function scalePoints(points: readonly Point[], factor: number): Point[] {
  return points.map(({ x, y }) => ({ x: x * factor, y: y * factor }));
}
