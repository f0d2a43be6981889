import { useState } from 'react';
import { useSceneState } from './SceneContext';
import { usePausableTimeout } from './usePausableTimeout';

const KEYPAD_DELAY_MS = 400;

/**
 * For a keypad that replaces other controls: returns true shortly after `isKeypadDue` turns true,
 * so that a repeated tap on the last of those controls does not key in a digit.
 */
export function useKeypadDelay(isKeypadDue: boolean): boolean {
  const { phase, isPaused } = useSceneState();
  const [hasElapsed, setHasElapsed] = useState(false);
  if (hasElapsed && !isKeypadDue) setHasElapsed(false);
  usePausableTimeout(() => setHasElapsed(true), {
    delayMs: isKeypadDue ? KEYPAD_DELAY_MS : null,
    isPaused,
    resetKey: isKeypadDue,
  });
  return isKeypadDue && (hasElapsed || phase !== 'asking');
}
