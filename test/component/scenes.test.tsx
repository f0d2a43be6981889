import { SKILL_IDS } from '../../src/data/skills';
import { GAME_TABLE } from '../../src/games/gameTable';
import { DEFAULT_QUESTION_HEIGHT } from '../../src/games/round/layout';
import { doesQuestionFit, selectFontSize } from '../../src/games/round/questionText';
import { loadGameSpec } from '../games/gameSpec';
import { dealRounds } from '../games/rulesSuite';
import { rendererDriver } from './support/rendererDriver';
import { renderRound, waitForInput } from './support/renderRound';

describe.each(SKILL_IDS)('%s', (skillId) => {
  test.each([1, 2, 3, 4])('the scene takes a right answer for each kind of level %i', async (level) => {
    const game = await GAME_TABLE[skillId].loadGame();
    const { kinds } = game.rules.levels[level - 1];
    const { onAnswer } = await renderRound(game, { level });

    for (let index = 0; index < kinds.length; index++) {
      await waitForInput();
      await loadGameSpec(skillId).playItem(rendererDriver, true);
    }

    expect(jest.mocked(onAnswer).mock.calls.map(([report]) => report.correct)).toEqual(kinds.map(() => true));
  });

  test('every question fits its card', async () => {
    const { rules, view } = await GAME_TABLE[skillId].loadGame();
    const height = view.questionHeight ?? DEFAULT_QUESTION_HEIGHT;
    const texts = [1, 2, 3, 4, 5].flatMap((level) => dealRounds(rules, level).flat()).map(({ text }) => text);

    expect(texts.filter((text) => !doesQuestionFit(text, selectFontSize(text, height), height))).toEqual([]);
  });
});
