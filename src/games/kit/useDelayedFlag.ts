import { useState } from 'react';
import { useSceneState } from './SceneContext';
import { usePausableTimeout } from './usePausableTimeout';

/** Returns true once `isActive` has held for `delayMs`. Unlike an animation delay, it also waits under Reduce Motion. */
export function useDelayedFlag(isActive: boolean, delayMs: number): boolean {
  const { isPaused } = useSceneState();
  const [hasElapsed, setHasElapsed] = useState(false);
  if (hasElapsed && !isActive) setHasElapsed(false);
  usePausableTimeout(() => setHasElapsed(true), {
    delayMs: isActive ? delayMs : null,
    isPaused,
    resetKey: isActive,
  });
  return isActive && hasElapsed;
}
