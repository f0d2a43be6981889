import type { ReactNode } from 'react';
import { columnRope, rowRope } from '../../assets/art/tile-pool';
import { Picture } from '../../components/Picture';
import { DragArea } from '../kit/DragArea';
import { getCenter, type Frame, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { getDistance } from '../kit/polygon';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import { getSiteY } from './layout';
import { EMPTY_MOVE, MAX_ROPED_COUNT, type AreaMove } from './model';

const MIN_SWIPE_LENGTH = 30;
const ROPE_BUTTONS = [
  { label: 'Add a rope across', source: rowRope, countName: 'rowCount' },
  { label: 'Add a rope down', source: columnRope, countName: 'columnCount' },
] as const;

interface RopeControlsProps {
  label: string;
  floorFrame: Frame;
  move: AreaMove;
  onChange(move: AreaMove): void;
}

/** A swipe over the pool, or a button, adds a rope. The ropes space themselves evenly. */
export function RopeControls({ label, floorFrame, move, onChange }: RopeControlsProps): ReactNode {
  const playEffect = useSoundEffect();
  const center = getCenter(floorFrame);
  const siteY = getSiteY(useSceneLayout().sceneHeight);
  const getButtonFrame = (index: number): Frame => ({ x: 304, y: siteY + index * 66, width: 52, height: 60 });
  const addRope = (countName: 'rowCount' | 'columnCount'): void => {
    playEffect('whoosh');
    onChange({ ...move, [countName]: Math.min(MAX_ROPED_COUNT, move[countName] + 1) });
  };
  const handleSwipe = (point: Point, start: Point): void => {
    if (getDistance(point, start) < MIN_SWIPE_LENGTH) return;
    addRope(Math.abs(point.x - start.x) > Math.abs(point.y - start.y) ? 'rowCount' : 'columnCount');
  };
  return (
    <>
      <DragArea label={label} frame={floorFrame} onRelease={handleSwipe} />
      {ROPE_BUTTONS.map(({ label: buttonLabel, source, countName }, index) => (
        <SceneButton
          key={countName}
          label={buttonLabel}
          variant="neutral"
          isLabelHidden
          soundEffect={null}
          frame={getButtonFrame(index)}
          onPress={() => addRope(countName)}
        >
          <Picture source={source} size={42} />
        </SceneButton>
      ))}
      <SceneButton
        label="Take the ropes out"
        icon="refresh"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        frame={getButtonFrame(2)}
        onPress={() => onChange(EMPTY_MOVE)}
      />
      <GuideHand
        controlId="tile-pool/rope"
        from={{ x: floorFrame.x + 10, y: center.y }}
        to={{ x: floorFrame.x + floorFrame.width - 10, y: center.y }}
      />
    </>
  );
}
