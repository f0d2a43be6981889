/** Scene coordinates: the origin is the top left of the area under the question card. */
export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

export const SCENE_WIDTH = 360;
/** Hints and worked steps cover the scene down to this y. Keep controls and math below it. */
export const MESSAGE_CLEARANCE = 80;

export function getFrameStyle({ x, y, width, height }: Frame): {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
} {
  return { position: 'absolute', left: x, top: y, width, height };
}

export function createCenteredFrame({ x, y }: Point, width: number, height = width): Frame {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getCenter({ x, y, width, height }: Frame): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function containsPoint(frame: Frame, { x, y }: Point, margin = 0): boolean {
  return (
    x >= frame.x - margin &&
    x <= frame.x + frame.width + margin &&
    y >= frame.y - margin &&
    y <= frame.y + frame.height + margin
  );
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
