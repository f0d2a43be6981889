import { useSceneState } from './SceneContext';
import { useDelayedFlag } from './useDelayedFlag';

const KEYPAD_DELAY_MS = 400;

/**
 * For a keypad that replaces other controls: returns true shortly after `isKeypadDue` turns true,
 * so that a repeated tap on the last of those controls does not key in a digit.
 */
export function useKeypadDelay(isKeypadDue: boolean): boolean {
  const { phase } = useSceneState();
  const hasDelayElapsed = useDelayedFlag(isKeypadDue, KEYPAD_DELAY_MS);
  return phase === 'asking' ? hasDelayElapsed : isKeypadDue;
}
