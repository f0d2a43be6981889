import { SCENE_WIDTH, type Frame } from '../kit/geometry';

export const WIDE_BAY_WIDTH = 171;
const NARROW_BAY_WIDTH = 112;
const BAY_HEIGHT = 176;
/** Height of the controls under the building site. */
const CONTROLS_HEIGHT = 152;
const BAY_GAP = 6;

export function getSiteTop(sceneHeight: number): number {
  return sceneHeight - CONTROLS_HEIGHT - BAY_HEIGHT;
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
