import { useEffect, useRef, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { duck } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { formatCount } from '../../engine/words';
import { DragArea } from '../kit/DragArea';
import { createCenteredFrame, getCenter, getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import { listWaitingDucks, pickDucks, type Flock } from './boarding';
import { getBankPose, type DuckPose, type RiverLayout } from './layout';

/** A sweep picks up ducks this close to the finger. A finger that travels less than this has only tapped. */
const SWEEP_RADIUS = 28;

function WaitingDuck({ x, y, size, bank }: DuckPose & { bank: Point }): ReactNode {
  return (
    <Picture
      source={duck}
      style={getFrameStyle(createCenteredFrame({ x: x - bank.x, y: y - bank.y }, size))}
    />
  );
}

interface BankProps {
  river: RiverLayout;
  flock: Flock;
  /** Ducks that board per touch. */
  groupSize: number;
  onBoard(boardedDucks: number[]): void;
}

/** The waiting ducks. A tap or a sweep sends the nearest ones aboard. */
export function Bank({ river, flock, groupSize, onBoard }: BankProps): ReactNode {
  const playEffect = useSoundEffect();
  // A fast sweep can report several points to one render's callback, and each must add to the last.
  const boardedDucksRef = useRef(flock.boardedDucks);
  useEffect(() => {
    boardedDucksRef.current = flock.boardedDucks;
  }, [flock.boardedDucks]);

  const boardDucks = useLatestCallback((point: Point, maxDistance: number): void => {
    const boardedDucks = boardedDucksRef.current;
    const pickedDucks = pickDucks(river, { ...flock, boardedDucks }, { point, maxDistance, groupSize });
    if (pickedDucks.length === 0) return;
    playEffect('pop');
    boardedDucksRef.current = [...boardedDucks, ...pickedDucks];
    onBoard(boardedDucksRef.current);
  });
  return (
    <>
      <Tween frame={river.bank} from={{ x: -SCENE_WIDTH }} durationMs={700} easing="decelerate">
        {listWaitingDucks(flock).map((duckIndex) => (
          <WaitingDuck key={duckIndex} {...getBankPose(river, flock.capacity, duckIndex)} bank={river.bank} />
        ))}
      </Tween>
      <DragArea
        label={`Bank: ${formatCount(flock.duckCount - flock.boardedDucks.length, 'duck')}`}
        frame={river.bank}
        moveStep={SWEEP_RADIUS}
        onPress={(point) => boardDucks(point, Infinity)}
        onMove={(point) => boardDucks(point, SWEEP_RADIUS)}
        onAdjust={(direction) =>
          direction > 0
            ? boardDucks(getCenter(river.bank), Infinity)
            : onBoard(flock.boardedDucks.slice(0, -groupSize))
        }
      />
    </>
  );
}
