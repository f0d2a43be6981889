import type { Point } from '../../kit/geometry';
import { getLoadFrame, getPivot, type Side } from '../layout';
import { BLANK, splitStatement } from './model';

export const DRUM_SIZE = { width: 124, height: 72 };
export const DIGIT_WIDTH = 29;
export const HOOP_SIZE = 84;

export function getHoopCenter(sceneHeight: number): Point {
  const pivot = getPivot(sceneHeight);
  return { x: pivot.x, y: pivot.y - 60 };
}

/** Returns the centre of each blank of `template` on the pinned seesaw, from left to right. */
export function listBlankCenters(template: string, sceneHeight: number): Point[] {
  const statement = splitStatement(template);
  if (statement.sign === BLANK) return [getHoopCenter(sceneHeight)];
  const listDrumBlanks = (side: Side): Point[] => {
    const { x, y, width, height } = getLoadFrame(side, 0, sceneHeight);
    return [...statement[side]].flatMap((digit, index, { length }) =>
      digit === BLANK
        ? [
            {
              x: x + width / 2 + (index - (length - 1) / 2) * DIGIT_WIDTH,
              y: y + height - DRUM_SIZE.height / 2,
            },
          ]
        : [],
    );
  };
  return [...listDrumBlanks('left'), ...listDrumBlanks('right')];
}
