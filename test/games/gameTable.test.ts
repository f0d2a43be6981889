import { getSkill, SKILL_IDS } from '../../src/data/skills';
import { GAME_TABLE } from '../../src/games/gameTable';
import { loadGameSpec } from './gameSpec';
import { defineRulesSuite } from './rulesSuite';

describe.each(SKILL_IDS)('%s', (skillId) => {
  defineRulesSuite(GAME_TABLE[skillId].loadRules, loadGameSpec(skillId));

  test("levels 1 to 4 cover exactly the skill's standards", async () => {
    const { levels } = await GAME_TABLE[skillId].loadRules();
    const covered = levels.flatMap(({ kinds }) => kinds.flatMap(({ standards }) => standards));
    expect(new Set(covered)).toEqual(new Set(getSkill(skillId).standards));
  });
});
