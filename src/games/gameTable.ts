import type { SkillId } from '../data/skills';
import { defineGame, type GameLoader } from './gameLoader';

// prettier-ignore
export const GAME_TABLE = {
  'place-value': defineGame(() => import('./block-castle/place-value/rules'), () => import('./block-castle/place-value/Scene')),
} as Record<SkillId, GameLoader>;
