import { createRange } from '../../engine/arrays';
import { SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import { listRanges, VALLEY_COUNT, type HillRange, type RoundingData } from './model';

export const VALLEY_SPACING = SCENE_WIDTH / VALLEY_COUNT;
export const HILL_HEIGHT = 48;
export const SNOWBALL_RADIUS = 21;
/** The art is wider than the scene, for tablets, and extends above the crests and below the valley floors. */
export const HILL_ART = { width: 540, headroom: 24, depth: 90 };
/** From the valley floors down to the number line. */
export const AXIS_OFFSET = 13;
export const FALL_DURATION_MS = 330;
export const ROLL_DURATION_MS = 470;

/** From the bottom of the scene to the valley floors of the front range. */
const FRONT_ELEVATION = 142;
const SINGLE_RANGE_ELEVATION = 176;
const RANGE_SPACING = 126;
const OUTLINE_SAMPLE_COUNT = 21;

/** Returns the y of the valley floors of `range`. */
export function getFloorY(data: RoundingData, range: HillRange, sceneHeight: number): number {
  if (!data.distractorRange) return sceneHeight - SINGLE_RANGE_ELEVATION;
  const isInFront = listRanges(data).at(-1)?.unit === range.unit;
  return sceneHeight - FRONT_ELEVATION - (isInFront ? 0 : RANGE_SPACING);
}

export function getValueX({ min, unit }: HillRange, value: number): number {
  return VALLEY_SPACING * (0.5 + (value - min) / unit);
}

/** Returns the snow's height above the valley floors: 0 in a valley, and HILL_HEIGHT halfway between two. */
export function getSurfaceHeight(x: number): number {
  return HILL_HEIGHT * Math.cos((Math.PI * x) / VALLEY_SPACING) ** 2;
}

/** Returns the centre of a snowball that rests on the snow directly above `x`. */
export function getSnowballCenter(x: number, floorY: number): Point {
  const clearances = createRange(OUTLINE_SAMPLE_COUNT).map((index) => {
    const angle = (Math.PI * index) / (OUTLINE_SAMPLE_COUNT - 1);
    return getSurfaceHeight(x + SNOWBALL_RADIUS * Math.cos(angle)) + SNOWBALL_RADIUS * Math.sin(angle);
  });
  return { x, y: floorY - Math.max(...clearances) };
}

/** The touch area of a valley: from crest to crest, with its signpost. */
export function getValleyFrame(range: HillRange, value: number, floorY: number): Frame {
  return {
    x: getValueX(range, value) - VALLEY_SPACING / 2,
    y: floorY - 62,
    width: VALLEY_SPACING,
    height: RANGE_SPACING - 2,
  };
}
