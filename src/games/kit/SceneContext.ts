import { createContext, useContext } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { PetAppearance } from '../../data/pets';
import type { Phase } from '../types';

export interface SceneState {
  pet: PetAppearance;
  phase: Phase;
  /** True under a modal and in the background. Nothing may move or expire meanwhile. */
  isPaused: boolean;
  /** The parent's timer setting as a multiplier of durations: 1, 2, or null for off. */
  timeScale: number | null;
  /** The item timer, from 0 to 1. Null when the item is untimed or timers are off. */
  timerProgress: DerivedValue<number> | null;
}

export const SceneContext = createContext<SceneState | null>(null);

export function useSceneState(): SceneState {
  const state = useContext(SceneContext);
  if (!state) throw new Error('useSceneState requires a SceneContext provider');
  return state;
}
