import { SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';

export const WIDE_BAY_WIDTH = 171;
export const NARROW_BAY_WIDTH = 112;
export const STACK_HEIGHT = 144;
export const PLINTH_HEIGHT = 32;
export const BAY_HEIGHT = STACK_HEIGHT + PLINTH_HEIGHT;
/** How far a bay's picture rises above its frame. */
export const BATTLEMENT_HEIGHT = 14;
/** Height of the controls under the building site. */
const CONTROLS_HEIGHT = 152;
const BAY_GAP = 6;

export function getSiteTop(sceneHeight: number): number {
  return sceneHeight - CONTROLS_HEIGHT - BAY_HEIGHT;
}

/** Where a right answer is displayed once the blocks have left, clear of the castle. */
export function getSiteCenter(sceneHeight: number): Point {
  return { x: SCENE_WIDTH / 2, y: getSiteTop(sceneHeight) + STACK_HEIGHT / 2 };
}

export function getBayFrame(bayIndex: number, bayCount: number, sceneHeight: number): Frame {
  const width = bayCount === 2 ? WIDE_BAY_WIDTH : NARROW_BAY_WIDTH;
  const siteLeft = (SCENE_WIDTH - bayCount * width - (bayCount - 1) * BAY_GAP) / 2;
  return {
    x: siteLeft + bayIndex * (width + BAY_GAP),
    y: getSiteTop(sceneHeight),
    width,
    height: BAY_HEIGHT,
  };
}
