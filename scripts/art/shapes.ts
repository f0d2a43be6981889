import { hash } from 'node:crypto';

const OUTLINE_BRIGHTNESS = 0.62;

const SHADING_STOPS = `<stop stop-color="#fff" stop-opacity=".3"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/>
  <stop offset=".55" stop-color="#214" stop-opacity="0"/><stop offset="1" stop-color="#214" stop-opacity=".15"/>`;

function getOutlineColor(fillColor: string): string {
  const channels = [...Buffer.from(fillColor.slice(1), 'hex')];
  return `rgb(${channels.map((channel) => Math.round(channel * OUTLINE_BRIGHTNESS)).join(',')})`;
}

/** Draws a shaded, outlined path. `fillColor` is #RRGGBB, and `pattern` is clipped to the path. */
export function drawShape(path: string, fillColor: string, pattern = '', outlineWidth = 2.2): string {
  const id = hash('sha1', path);
  return `<clipPath id="clip-${id}"><path d="${path}"/></clipPath>
    <linearGradient id="shading-${id}" x1=".3" y1="0" x2=".7" y2="1">${SHADING_STOPS}</linearGradient>
    <path d="${path}" fill="${fillColor}"/><g clip-path="url(#clip-${id})">${pattern}</g>
    <path d="${path}" fill="url(#shading-${id})" stroke="${getOutlineColor(fillColor)}" stroke-width="${outlineWidth}"/>`;
}

export function drawBall(x: number, y: number, radius: number, fillColor: string): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return drawShape(
    `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}z`,
    fillColor,
    '',
    1.4,
  );
}

export function drawDot(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawStar(x: number, y: number, radius: number, color = '#FFE066'): string {
  return `<path transform="translate(${x} ${y}) scale(${radius / 10})" fill="${color}" stroke="${color}" stroke-width="1.5"
    d="M0-10L2.9-4L9.5-3.1L4.7 1.5L5.9 8.1L0 5L-5.9 8.1L-4.7 1.5L-9.5-3.1L-2.9-4z"/>`;
}

/** Applies `draw` to each value of `sources`, keeping the keys as asset names. */
export function mapDrawings<Source>(
  sources: Record<string, Source>,
  draw: (source: Source) => string,
): Record<string, string> {
  return Object.fromEntries(Object.entries(sources).map(([name, source]) => [name, draw(source)]));
}
