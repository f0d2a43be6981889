import type { ReactNode } from 'react';
import { formatBlockCount } from '../kit/baseTen';
import { DragArea } from '../kit/DragArea';
import { clampValue, SCENE_WIDTH, type Point } from '../kit/geometry';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import { findCutIndex, type BoulderLayout } from './layout';
import { MINER_HEIGHT } from './Miner';

interface ChiselControlsProps {
  layout: BoulderLayout;
  crystals: number[];
  cutIndex: number;
  onAim(cutIndex: number): void;
  onSmash(): void;
}

/** Slide or tap along the boulder, or nudge the chisel with the arrows; then strike. */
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
  const nudgeChisel = (direction: number): void =>
    aimChisel(clampValue(cutIndex + direction, 1, crystals.length - 1));
  const tenCount = crystals.filter((value) => value === 10).length;
  const contents = `${formatBlockCount(tenCount, 'tens')}, then ${formatBlockCount(crystals.length - tenCount, 'ones')}`;
  const arrowFrame = { y: sceneHeight - 106, width: 72, height: 76 };
  return (
    <>
      <DragArea
        label={`Boulder: ${contents}. Crystals left of the chisel: ${cutIndex}`}
        frame={{
          x: 0,
          y: layout.frame.y - MINER_HEIGHT,
          width: SCENE_WIDTH,
          height: layout.frame.height + MINER_HEIGHT,
        }}
        onPress={handleTouch}
        onMove={handleTouch}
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
        soundEffect={cutIndex > 0 ? 'smash' : 'thud'}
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
