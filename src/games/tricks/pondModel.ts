import { getElement } from '../../engine/arrays';
import type { Phase, SceneProps } from '../types';
import type { TrickMove } from './trickRules';

export type TrickSceneProps<Data, Action> = SceneProps<Data, TrickMove<Action>>;

export const LANTERN_COUNT = 10;

/** A miss stays on show until the first step, which, like every step of a trick, has a `focus`. */
export function getShownPhase({ phase, focus }: { phase: Phase; focus?: string }): Phase {
  return phase === 'solution' && focus === undefined ? 'wrong' : phase;
}

/** A right answer plays the whole trick out, even when the child did not touch the pieces. */
export function getShownActions<Data, Action>({
  phase,
  item,
  move,
}: TrickSceneProps<Data, Action>): Action[] {
  return phase === 'right' ? getElement(item.steps, -1).move.actions : move.actions;
}

/** A full string of lanterns stays lit while its last answer plays out, and then becomes a star. */
export function getLanternProgress(
  solvedCount: number,
  phase: Phase,
): { litCount: number; starCount: number } {
  const remainder = solvedCount % LANTERN_COUNT;
  return {
    litCount: phase === 'right' && remainder === 0 ? LANTERN_COUNT : remainder,
    starCount: Math.floor(solvedCount / LANTERN_COUNT),
  };
}
