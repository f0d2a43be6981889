import { getCenter, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';

/** Scene units per pizza unit, for the pizza on the cutting board. */
export const BOARD_PIZZA_RADIUS = 110;

/** The far edge of the table, behind which the guests sit. */
export function getTableTop(sceneHeight: number): number {
  return sceneHeight - 340;
}

/** Wider than the pizza, because swipes often start beside it. */
export function getCuttingFrame(sceneHeight: number): Frame {
  return { x: 0, y: getTableTop(sceneHeight) + 6, width: SCENE_WIDTH, height: 258 };
}

/** The x of the centre of element `index`, in a centred row of `count` elements that are `pitch` apart. */
export function getRowCenterX(index: number, count: number, pitch: number): number {
  return SCENE_WIDTH / 2 + (index - (count - 1) / 2) * pitch;
}

export function convertToPizzaPoint(cuttingFrame: Frame, { x, y }: Point): Point {
  const center = getCenter(cuttingFrame);
  return { x: (x - center.x) / BOARD_PIZZA_RADIUS, y: (y - center.y) / BOARD_PIZZA_RADIUS };
}
