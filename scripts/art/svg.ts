import fluentFlat from '@iconify-json/fluent-emoji-flat/icons.json';

/** What an area's `index.ts` exports. Keys are camelCase and become the asset's export name. */
export interface ArtArea {
  drawings?: Record<string, string>;
  /** Fluent 3D emoji by code point, as named in @lobehub/fluent-emoji-3d. */
  emoji?: Record<string, string>;
}

const PIXELS_PER_UNIT = 2.5;
const BACKDROP_PIXELS_PER_UNIT = 2;

export function createSvg(
  width: number,
  height: number,
  body: string,
  pixelsPerUnit = PIXELS_PER_UNIT,
): string {
  const size = `width="${Math.round(width * pixelsPerUnit)}" height="${Math.round(height * pixelsPerUnit)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${body}</svg>`;
}

/** A game backdrop of 480 × 920 units. The stage spans x 60 to 420, and its bottom edge is y 880. */
export function createBackdrop(body: string): string {
  return createSvg(480, 920, body, BACKDROP_PIXELS_PER_UNIT);
}

/** Defines a top-to-bottom gradient for `fill="url(#id)"`. */
export function defineGradient(id: string, ...colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

export function drawRepeated(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Draws `body` and its reflection in the vertical line x = `axisX`. */
export function drawMirrored(axisX: number, body: string): string {
  return `${body}<g transform="translate(${axisX * 2} 0) scale(-1 1)">${body}</g>`;
}

/** Draws a flat Fluent emoji with the centre of its bottom edge at (x, y). */
export function drawScenery(name: string, x: number, y: number, size: number): string {
  const icons: Record<string, { body: string }> = fluentFlat.icons;
  const icon = icons[name];
  if (!icon) throw new Error(`Unknown fluent-emoji-flat icon: ${name}`);
  return `<g transform="translate(${x - size / 2} ${y - size * 0.94}) scale(${size / 32})">${icon.body}</g>`;
}

export function drawCloud(x: number, y: number, scale = 1, opacity = 0.95): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="#fff" opacity="${opacity}"
    d="M-38 14a15 15 0 0 1 2-30a22 22 0 0 1 40-10a18 18 0 0 1 28 12a14 14 0 0 1 4 28z"/>`;
}
