import { useState } from 'react';
import { useSceneState } from '../kit/SceneContext';
import { usePausableTimeout } from '../kit/usePausableTimeout';
import { useSoundEffect } from '../kit/useSoundEffect';
import { pourStep, type CapacityData, type CapacityMove } from './model';

/** Slow enough to count along with, and longer than a young child's tap. */
const POUR_INTERVAL_MS = 520;

interface Pour {
  vesselIndex: number;
  direction: 1 | -1;
}

export interface Pouring {
  /** The step that is flowing now. */
  activePour: Pour | null;
  startPour(pour: Pour): void;
  stopPour(): void;
}

/** Pours one step at once, and another every POUR_INTERVAL_MS until `stopPour`. A tap therefore pours one step. */
export function usePouring(
  data: CapacityData,
  move: CapacityMove,
  onChange: (move: CapacityMove) => void,
): Pouring {
  const { phase, isPaused } = useSceneState();
  const playEffect = useSoundEffect();
  const [activePour, setActivePour] = useState<Pour | null>(null);
  const [isHeld, setIsHeld] = useState(false);

  const applyPour = ({ vesselIndex, direction }: Pour): void => {
    const nextMove = pourStep(data, move, vesselIndex, direction);
    if (nextMove === move) {
      playEffect('clink');
      setActivePour(null);
      return;
    }
    playEffect(direction === 1 ? 'splash' : 'undo');
    // A new object restarts the timeout below.
    setActivePour({ vesselIndex, direction });
    onChange(nextMove);
  };
  const finishStep = (): void => {
    if (activePour && isHeld && phase === 'asking') applyPour(activePour);
    else setActivePour(null);
  };
  usePausableTimeout(finishStep, { delayMs: activePour && POUR_INTERVAL_MS, isPaused, resetKey: activePour });

  return {
    activePour,
    startPour: (pour) => {
      setIsHeld(true);
      applyPour(pour);
    },
    stopPour: () => setIsHeld(false),
  };
}
