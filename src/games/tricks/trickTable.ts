import type { TrickId } from '../../data/tricks';
import { defineGame, type GameLoader } from '../gameLoader';

function defineHopTrick(change: number): GameLoader {
  return defineGame(
    async () => ({ rules: (await import('./hop/rules')).createHopRules(change) }),
    () => import('./hop/Scene'),
  );
}

// prettier-ignore
export const TRICK_TABLE: Record<TrickId, GameLoader> = {
  'plus-9': defineHopTrick(9),
  'plus-8': defineHopTrick(8),
  'minus-9': defineHopTrick(-9),
  'minus-8': defineHopTrick(-8),
  doubles: defineGame(() => import('./rafts/doubles'), () => import('./rafts/Scene')),
  'near-doubles': defineGame(() => import('./rafts/nearDoubles'), () => import('./rafts/Scene')),
  'make-10': defineGame(() => import('./rafts/makeTen'), () => import('./rafts/Scene')),
};
