import { createRange } from '../../engine/arrays';
import type { Frame, Point } from '../kit/geometry';

/** A cut gem worth one, as an SVG path. */
export function createGemPath({ x, y }: Point, radius: number): string {
  const half = radius / 2;
  const girdleY = y - radius * 0.3;
  const outline = `M${x - half} ${y - radius}H${x + half}L${x + radius} ${girdleY}L${x} ${y + radius}L${x - radius} ${girdleY}z`;
  return `${outline}M${x - radius} ${girdleY}H${x + radius}`;
}

/** A crystal rod of ten segments, as an SVG path. */
export function createRodPath({ x, y, width, height }: Frame): string {
  const dividers = createRange(9, 1).map((segment) => `M${x} ${y + (segment * height) / 10}h${width}`);
  return `M${x} ${y}h${width}v${height}h${-width}z${dividers.join('')}`;
}
