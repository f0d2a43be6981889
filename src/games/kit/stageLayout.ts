import { SCENE_WIDTH } from './geometry';

const MIN_STAGE_HEIGHT = 640;

export interface StageLayout {
  /** Density-independent pixels per stage unit. */
  scale: number;
  /** In stage units. */
  height: number;
  /** The stage's top left corner in window coordinates. */
  left: number;
  top: number;
}

/** Fits a stage of SCENE_WIDTH by at least MIN_STAGE_HEIGHT units into the window's safe area. */
export function computeStageLayout(
  windowSize: { width: number; height: number },
  insets: { top: number; bottom: number },
): StageLayout {
  const safeHeight = windowSize.height - insets.top - insets.bottom;
  const scale = Math.min(windowSize.width / SCENE_WIDTH, safeHeight / MIN_STAGE_HEIGHT);
  return {
    scale,
    height: safeHeight / scale,
    left: (windowSize.width - SCENE_WIDTH * scale) / 2,
    top: insets.top,
  };
}
