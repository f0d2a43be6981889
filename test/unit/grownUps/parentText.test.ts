import { SKILLS } from '../../../src/data/skills';
import { STANDARD_DESCRIPTIONS } from '../../../src/data/standardDescriptions';
import { GAME_TABLE } from '../../../src/games/gameTable';

test('exactly the standards that skills cite have a description', () => {
  expect(new Set(Object.keys(STANDARD_DESCRIPTIONS))).toEqual(
    new Set(SKILLS.flatMap(({ standards }) => standards)),
  );
});

test.each(Object.keys(GAME_TABLE))('%s: every slip has a description and an activity', async (skillId) => {
  const slips = Object.values((await GAME_TABLE[skillId].loadRules()).slips);
  expect(slips).not.toEqual([]);
  for (const slip of slips) {
    expect(slip).toMatchObject({
      description: expect.stringMatching(/^[A-Z].{9,}/),
      activity: expect.stringMatching(/.{40,}/),
    });
  }
});
