export type ChapterId = 1 | 2 | 3 | 4 | 5;

export const GAME_TITLES = {
  'block-castle': 'Block Castle',
  'sky-drop': 'Sky Drop',
  'seesaw-circus': 'Seesaw Circus',
  'snowball-hills': 'Snowball Hills',
  'coin-dash': 'Coin Dash',
  'fact-vine': 'Fact Vine',
  'boulder-smash': 'Boulder Smash',
  'story-stage': 'Story Stage',
  'duck-ferry': 'Duck Ferry',
  'array-garden': 'Array Garden',
  'rocket-streak': 'Rocket Streak',
  'bridge-builder': 'Bridge Builder',
  'clock-station': 'Clock Station',
  'piggy-bank': 'Piggy Bank',
  'market-stall': 'Market Stall',
  'critter-count': 'Critter Count',
  'potion-pour': 'Potion Pour',
  'shape-factory': 'Shape Factory',
  'pizza-party': 'Pizza Party',
  'tile-pool': 'Tile Pool',
} as const;

export type GameId = keyof typeof GAME_TITLES;

// Columns: id, chapterId, name, gameId, gradeLevel, standards. Rows are in Map order.
const SKILL_ROWS = [
  ['place-value', 1, 'Hundreds, Tens and Ones', 'block-castle', 2, ['2.NBT.1', '2.NBT.3']],
  ['number-line', 1, 'Number Line Landing', 'sky-drop', 2, ['2.MD.6', '2.NBT.2', '2.NBT.8']],
  ['compare', 1, 'Greater, Less or Equal', 'seesaw-circus', 2, ['2.NBT.4']],
  ['rounding', 1, 'Rounding', 'snowball-hills', 3, ['3.NBT.1']],
  ['add-facts', 2, 'Facts to 20', 'coin-dash', 2, ['2.OA.2']],
  ['fact-families', 2, 'Fact Families', 'fact-vine', 2, ['2.OA.2', '2.NBT.5']],
  ['break-apart', 2, 'Break Numbers Apart', 'boulder-smash', 2, ['2.NBT.5', '2.NBT.9']],
  ['regrouping', 2, 'Add and Subtract Big Numbers', 'block-castle', 2, ['2.NBT.5', '2.NBT.6', '2.NBT.7']],
  ['stories', 2, 'Math Stories', 'story-stage', 2, ['2.OA.1', '2.MD.5']],
  ['odd-even', 3, 'Odd and Even', 'duck-ferry', 2, ['2.OA.3']],
  ['arrays', 3, 'Rows and Columns', 'array-garden', 2, ['2.OA.4', '3.OA.1']],
  ['times-tables', 3, 'Times Tables', 'rocket-streak', 3, ['3.OA.7']],
  ['length', 4, 'Measuring Length', 'bridge-builder', 2, ['2.MD.1', '2.MD.2', '2.MD.3', '2.MD.4']],
  ['time', 4, 'Telling Time', 'clock-station', 2, ['2.MD.7']],
  ['coins', 4, 'Counting Coins', 'piggy-bank', 2, ['2.MD.8']],
  ['shopping', 4, 'Paying with Money', 'market-stall', 2, ['2.MD.8']],
  ['graphs', 4, 'Graphs', 'critter-count', 2, ['2.MD.9', '2.MD.10']],
  ['capacity', 4, 'Liquid Measure', 'potion-pour', 3, ['3.MD.2']],
  ['weight', 4, 'Heavier and Lighter', 'seesaw-circus', 3, ['3.MD.2']],
  ['shapes', 5, 'Shapes', 'shape-factory', 2, ['2.G.1']],
  ['fractions', 5, 'Fair Shares', 'pizza-party', 2, ['2.G.3', '3.NF.1']],
  ['area', 5, 'Area', 'tile-pool', 3, ['2.G.2', '3.MD.5', '3.MD.6', '3.MD.7']],
] as const;

export type SkillId = (typeof SKILL_ROWS)[number][0];

export interface Skill {
  id: SkillId;
  chapterId: ChapterId;
  name: string;
  gameId: GameId;
  gradeLevel: 2 | 3;
  standards: readonly string[];
}

export const MAX_LEVEL = 5;

export const SKILLS: readonly Skill[] = SKILL_ROWS.map(
  ([id, chapterId, name, gameId, gradeLevel, standards]) => ({
    id,
    chapterId,
    name,
    gameId,
    gradeLevel,
    standards,
  }),
);

export const SKILL_IDS: readonly SkillId[] = SKILLS.map((skill) => skill.id);

export function getSkill(skillId: SkillId): Skill {
  const skill = SKILLS.find(({ id }) => id === skillId);
  if (!skill) throw new Error(`Unknown skillId: ${skillId}`);
  return skill;
}
