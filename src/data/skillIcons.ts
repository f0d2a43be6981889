import * as icons from '../assets/art/skills';
import type { SkillId } from './skills';

export const SKILL_ICONS: Record<SkillId, number> = {
  'place-value': icons.castle,
  'number-line': icons.parachute,
  compare: icons.circusTent,
  rounding: icons.snowman,
  'add-facts': icons.pickaxe,
  'fact-families': icons.herb,
  'break-apart': icons.rock,
  regrouping: icons.bricks,
  stories: icons.theaterMasks,
  'odd-even': icons.duck,
  arrays: icons.carrot,
  'times-tables': icons.rocket,
  length: icons.ruler,
  time: icons.alarmClock,
  coins: icons.pig,
  shopping: icons.basket,
  graphs: icons.ladybug,
  capacity: icons.testTube,
  weight: icons.scales,
  shapes: icons.robot,
  fractions: icons.pizza,
  area: icons.lifeRing,
};
