import { useEffect, useRef, type ReactNode } from 'react';
import { formatCount } from '../../engine/words';
import { DragArea } from '../kit/DragArea';
import { getCenter, type Point } from '../kit/geometry';
import { useSoundEffect } from '../kit/useSoundEffect';
import { pickDucks, type Flock } from './boarding';
import type { HarborLayout } from './layout';

/** A sweep picks up ducks this close to the finger. A finger that travels less than this has only tapped. */
const SWEEP_RADIUS = 28;

interface PondProps {
  harbor: HarborLayout;
  flock: Flock;
  /** Ducks that board per touch. */
  groupSize: number;
  onBoard(boardedDucks: number[]): void;
}

/** The touch surface over the swimming ducks: a tap or a sweep sends the nearest ones to the boats. */
export function Pond({ harbor, flock, groupSize, onBoard }: PondProps): ReactNode {
  const playEffect = useSoundEffect();
  // A fast sweep can report several points to one render's callback, and each must add to the last.
  const boardedDucksRef = useRef(flock.boardedDucks);
  useEffect(() => {
    boardedDucksRef.current = flock.boardedDucks;
  }, [flock.boardedDucks]);

  const boardDucks = (point: Point, maxDistance = Infinity): void => {
    const boardedDucks = boardedDucksRef.current;
    const pickedDucks = pickDucks(harbor, { ...flock, boardedDucks }, { point, maxDistance, groupSize });
    if (pickedDucks.length === 0) return;
    playEffect('pop');
    boardedDucksRef.current = [...boardedDucks, ...pickedDucks];
    onBoard(boardedDucksRef.current);
  };
  return (
    <DragArea
      label={`Pond: ${formatCount(flock.duckCount - flock.boardedDucks.length, 'duck')}`}
      frame={harbor.pond}
      moveStep={SWEEP_RADIUS}
      onPress={(point) => boardDucks(point)}
      onMove={(point) => boardDucks(point, SWEEP_RADIUS)}
      onAdjust={(direction) =>
        direction > 0 ? boardDucks(getCenter(harbor.pond)) : onBoard(flock.boardedDucks.slice(0, -groupSize))
      }
    />
  );
}
