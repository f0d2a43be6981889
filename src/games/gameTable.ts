import type { SkillId } from '../data/skills';
import { defineGame, type GameLoader } from './gameLoader';

// prettier-ignore
export const GAME_TABLE = {
  'place-value': defineGame(() => import('./block-castle/place-value/rules'), () => import('./block-castle/place-value/Scene')),
  'regrouping': defineGame(() => import('./block-castle/regrouping/rules'), () => import('./block-castle/regrouping/Scene')),
  'stories': defineGame(() => import('./story-stage/rules'), () => import('./story-stage/Scene')),
} as Record<SkillId, GameLoader>;
