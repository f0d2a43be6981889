import type { ReactNode } from 'react';
import { machine, tread } from '../../assets/art/shape-factory';
import { Picture } from '../../components/Picture';
import { Conveyor, type ConveyorPiece } from '../kit/Conveyor';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { getBeltFrame, getPieceLeft, SLOT_SIZE } from './layout';

/** Slow enough to count the sides of a moving shape. */
const UNITS_PER_MS = 0.026;
const RELAXED_TIME_SCALE = 2;
const TREAD = { source: tread, period: 30 };
const MACHINE_FRAMES = [-94, SCENE_WIDTH - 6].map((x) => ({ x, y: -14, width: 100, height: 140 }));

interface BeltProps {
  pieces: (ConveyorPiece | null)[];
  isStopped: boolean;
}

/** A conveyor of shapes. A phase change brings every piece into view, as a worked solution needs. */
export function Belt({ pieces, isStopped }: BeltProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { phase, timeScale } = useSceneState();
  return (
    <Conveyor
      frame={getBeltFrame(sceneHeight)}
      pieces={pieces}
      slotSize={{ width: SLOT_SIZE, height: SLOT_SIZE }}
      getSlotLeft={getPieceLeft}
      unitsPerMs={UNITS_PER_MS / (timeScale ?? RELAXED_TIME_SCALE)}
      tread={TREAD}
      isStopped={isStopped}
      resetKey={phase}
    >
      {MACHINE_FRAMES.map((frame) => (
        <Picture key={frame.x} source={machine} style={getFrameStyle(frame)} />
      ))}
    </Conveyor>
  );
}
