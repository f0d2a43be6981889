/** Island geometry in art units, shared by the island drawings and the Map's skill stones. */
export const ISLAND_WIDTH = 360;

const FIRST_STONE_Y = 150;
const STONE_SPACING_Y = 104;
const BOTTOM_MARGIN = 150;

export function getIslandHeight(skillCount: number): number {
  return FIRST_STONE_Y + (skillCount - 1) * STONE_SPACING_Y + BOTTOM_MARGIN;
}

export function getStoneCenter(skillIndex: number): { x: number; y: number } {
  return { x: skillIndex % 2 === 0 ? 112 : 248, y: FIRST_STONE_Y + skillIndex * STONE_SPACING_Y };
}
