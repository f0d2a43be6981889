import type { SoundEffect } from '../../assets/sounds';
import { useSceneState } from './SceneContext';
import { usePausableTimeout } from './usePausableTimeout';
import { useSoundEffect } from './useSoundEffect';

/** Plays `effect` `delayMs` after it changes from null, to coincide with the end of an animation. */
export function useDelayedSoundEffect(effect: SoundEffect | null, delayMs: number): void {
  const playEffect = useSoundEffect();
  const { isPaused } = useSceneState();
  usePausableTimeout(() => effect && playEffect(effect), {
    delayMs: effect ? delayMs : null,
    isPaused,
    resetKey: effect,
  });
}
