import { SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';

export function getBeltFrame(sceneHeight: number): Frame {
  return { x: 0, y: sceneHeight - 156, width: SCENE_WIDTH, height: 76 };
}

export function getPigFrame(sceneHeight: number): Frame {
  return { x: 2, y: sceneHeight - 378, width: 292, height: 216 };
}

export function getSignFrame(sceneHeight: number): Frame {
  return { x: 68, y: getPigFrame(sceneHeight).y - 38, width: 130, height: 48 };
}

/** The centre of the toy in the pet's thought bubble. */
export function getGoalCenter(sceneHeight: number): Point {
  return { x: 309, y: sceneHeight - 345 };
}
