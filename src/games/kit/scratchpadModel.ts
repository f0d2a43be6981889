import type { Point } from './geometry';

export interface Stroke {
  color: string;
  points: [Point, ...Point[]];
}

/** The drawing is a history of actions, so that clearing can be undone like a stroke. */
export type ScratchpadAction = Stroke | 'clear';

export function listVisibleStrokes(history: readonly ScratchpadAction[]): Stroke[] {
  return history.slice(history.lastIndexOf('clear') + 1).filter((action) => action !== 'clear');
}

export function extendLastStroke(history: ScratchpadAction[], point: Point): ScratchpadAction[] {
  const stroke = history.at(-1);
  if (!stroke || stroke === 'clear') return history;
  return [...history.slice(0, -1), { ...stroke, points: [...stroke.points, point] }];
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns an SVG path that curves through the midpoints of the samples. A single point draws a dot. */
export function formatStrokePath({ points }: Stroke): string {
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return `Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return `M${formatPoint(points[0])}l0 0.1${curves.join('')}`;
}
