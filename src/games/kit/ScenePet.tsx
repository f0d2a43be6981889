import type { ReactNode } from 'react';
import { Pet } from '../../components/pet/Pet';
import type { PetMood } from '../../data/pets';
import type { Phase } from '../types';
import { useSceneState } from './SceneContext';

const MOOD_BY_PHASE: Record<Phase, PetMood> = {
  presenting: 'idle',
  asking: 'idle',
  right: 'cheering',
  wrong: 'thinking',
  'timed-out': 'thinking',
  solution: 'thinking',
};

interface ScenePetProps {
  /** The height is `width` × PET_ASPECT_RATIO. */
  width: number;
  /** Turns off bobbing and jumping, for a pet that sits in a vehicle. */
  isStill?: boolean;
}

/** The child's dressed pet, reacting to the round. Position it with a Box or a Tween. */
export function ScenePet({ width, isStill }: ScenePetProps): ReactNode {
  const { pet, phase } = useSceneState();
  return <Pet appearance={pet} width={width} mood={MOOD_BY_PHASE[phase]} isStill={isStill} />;
}
