import type { ReactNode } from 'react';
import { formatBlockCount } from '../kit/baseTen';
import { DragArea } from '../kit/DragArea';
import { clampValue, MESSAGE_CLEARANCE, SCENE_WIDTH, type Point } from '../kit/geometry';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import { findCutIndex, type BoulderLayout } from './layout';

/** A downward swipe of this length swings the hammer. */
const SWIPE_DISTANCE = 70;

interface ChiselControlsProps {
  layout: BoulderLayout;
  crystals: number[];
  cutIndex: number;
  onAim(cutIndex: number): void;
  onSmash(): void;
}

/** Slide or tap along the boulder, or nudge the chisel with the arrows; then swipe down or press Smash. */
export function ChiselControls({
  layout,
  crystals,
  cutIndex,
  onAim,
  onSmash,
}: ChiselControlsProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const aimChisel = (nextIndex: number): void => {
    if (nextIndex === cutIndex) return;
    playEffect('tap');
    onAim(nextIndex);
  };
  const handleTouch = ({ x }: Point): void => aimChisel(findCutIndex(layout, x));
  // The chisel holds still once a swipe has begun, so that the swing does not spoil the aim.
  const handleMove = (point: Point, start: Point): void => {
    if (point.y - start.y < SWIPE_DISTANCE) handleTouch(point);
  };
  const handleRelease = (point: Point, start: Point): void => {
    if (point.y - start.y >= SWIPE_DISTANCE) onSmash();
  };
  const nudgeChisel = (direction: number): void =>
    aimChisel(clampValue(cutIndex + direction, 1, crystals.length - 1));
  const tenCount = crystals.filter((value) => value === 10).length;
  const contents = `${formatBlockCount(tenCount, 'tens')}, then ${formatBlockCount(crystals.length - tenCount, 'ones')}`;
  const arrowFrame = { y: sceneHeight - 69, width: 72, height: 64 };
  return (
    <>
      <DragArea
        label={`Boulder: ${contents}. Crystals left of the chisel: ${cutIndex}`}
        frame={{
          x: 0,
          y: MESSAGE_CLEARANCE,
          width: SCENE_WIDTH,
          height: layout.frame.y + layout.frame.height - MESSAGE_CLEARANCE,
        }}
        onPress={handleTouch}
        onMove={handleMove}
        onRelease={handleRelease}
        onAdjust={nudgeChisel}
      />
      <SceneButton
        label="Move the chisel left"
        icon="caret-back"
        variant="neutral"
        isLabelHidden
        soundEffect={null}
        frame={{ ...arrowFrame, x: 8 }}
        onPress={() => nudgeChisel(-1)}
      />
      <SceneButton
        label="Smash!"
        icon="hammer"
        soundEffect={cutIndex > 0 ? 'whoosh' : 'thud'}
        frame={{ ...arrowFrame, x: 90, width: 180 }}
        onPress={onSmash}
      />
      <SceneButton
        label="Move the chisel right"
        icon="caret-forward"
        variant="neutral"
        isLabelHidden
        soundEffect={null}
        frame={{ ...arrowFrame, x: 280 }}
        onPress={() => nudgeChisel(1)}
      />
    </>
  );
}
