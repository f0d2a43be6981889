import type { SkillId } from '../data/skills';
import { defineGame, type GameLoader } from './gameLoader';

// prettier-ignore
export const GAME_TABLE: Record<SkillId, GameLoader> = {
  'place-value': defineGame(() => import('./block-castle/place-value/rules'), () => import('./block-castle/place-value/Scene')),
  'number-line': defineGame(() => import('./sky-drop/rules'), () => import('./sky-drop/Scene')),
  compare: defineGame(() => import('./seesaw-circus/compare/rules'), () => import('./seesaw-circus/compare/Scene')),
  rounding: defineGame(() => import('./snowball-hills/rules'), () => import('./snowball-hills/Scene')),
  'add-facts': defineGame(() => import('./coin-dash/rules'), () => import('./coin-dash/Scene')),
  'fact-families': defineGame(() => import('./fact-vine/rules'), () => import('./fact-vine/Scene')),
  'break-apart': defineGame(() => import('./boulder-smash/rules'), () => import('./boulder-smash/Scene')),
  'regrouping': defineGame(() => import('./block-castle/regrouping/rules'), () => import('./block-castle/regrouping/Scene')),
  'stories': defineGame(() => import('./story-stage/rules'), () => import('./story-stage/Scene')),
  'odd-even': defineGame(() => import('./duck-ferry/rules'), () => import('./duck-ferry/Scene')),
  'arrays': defineGame(() => import('./array-garden/rules'), () => import('./array-garden/Scene')),
  'times-tables': defineGame(() => import('./rocket-streak/rules'), () => import('./rocket-streak/Scene')),
  'length': defineGame(() => import('./bridge-builder/rules'), () => import('./bridge-builder/Scene')),
  'time': defineGame(() => import('./clock-station/rules'), () => import('./clock-station/Scene')),
  'coins': defineGame(() => import('./piggy-bank/rules'), () => import('./piggy-bank/Scene')),
  'shopping': defineGame(() => import('./market-stall/rules'), () => import('./market-stall/Scene')),
  graphs: defineGame(() => import('./critter-count/rules'), () => import('./critter-count/Scene')),
  capacity: defineGame(() => import('./potion-pour/rules'), () => import('./potion-pour/Scene')),
  weight: defineGame(() => import('./seesaw-circus/weight/rules'), () => import('./seesaw-circus/weight/Scene')),
  'shapes': defineGame(() => import('./shape-factory/rules'), () => import('./shape-factory/Scene')),
  'fractions': defineGame(() => import('./pizza-party/rules'), () => import('./pizza-party/Scene')),
  'area': defineGame(() => import('./tile-pool/rules'), () => import('./tile-pool/Scene')),
};
