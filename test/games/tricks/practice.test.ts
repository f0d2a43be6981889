import { createRandom } from '../../../src/engine/random';
import { createRoundModel } from '../../../src/games/round/roundModel';
import { createHopRules } from '../../../src/games/tricks/hop/rules';
import { getPracticeLevel } from '../../../src/games/tricks/practiceLevel';
import { readHistory } from '../../../src/services/storage/history';
import { createAppStore } from '../../../src/store/createStore';
import { addExplorer } from '../../../src/store/familyThunks';
import { beginSession, endSession, submitAnswer } from '../../../src/store/playThunks';
import { readTrickDifficulty } from '../../../src/store/trickThunks';
import { parseAnswers, START_TIME } from '../../support/children';
import { createTestServices } from '../../support/testServices';
import { createTypedMove, solveQuestion } from './spec';

test.each([
  ['starts at level 1', '', 1],
  ['stays after four right answers', '1111', 1],
  ['rises after five right answers in a row', '11111', 2],
  ['needs five more right answers at the new level', '11111 1111', 2],
  ['stays after one miss', '11111 0', 2],
  ['drops after two misses among five answers', '11111 0110', 1],
  ['forgets a miss after five answers', '11111 011110', 2],
  ['does not drop again on a third miss', '11111 11111 000', 2],
  ['never drops below level 1', '0000', 1],
  ['never rises above level 5', '1'.repeat(40), 5],
])('the practice level %s', (_title, pattern, expectedLevel) => {
  const answers = [];
  for (const correct of parseAnswers(pattern)) answers.push({ correct, level: getPracticeLevel(answers) });
  expect(getPracticeLevel(answers)).toBe(expectedLevel);
});

describe('a thousand items in a row', () => {
  const stateSizes: number[] = [];
  let sessions;

  beforeAll(async () => {
    let time = START_TIME;
    const services = createTestServices({ clock: { getTime: () => time, getMonotonicTime: () => time } });
    const { dispatch, getState } = createAppStore(services);
    const waitForWrites = () => new Promise(setImmediate);
    dispatch(addExplorer('Mo', 'fox'));
    dispatch(beginSession({ skillId: null, trickId: 'plus-9' }));
    const model = createRoundModel({
      rules: createHopRules(9),
      random: createRandom(1),
      itemLimit: null,
      getMonotonicTime: () => time,
      getDifficulty: () => dispatch(readTrickDifficulty()),
      onAnswer: (report) => dispatch(submitAnswer(report)),
      onComplete: jest.fn(),
    });
    for (let index = 0; index < 1000; index++) {
      model.advancePhase();
      time += 2000;
      model.commitMove(createTypedMove(solveQuestion(model.getState().item.text)));
      model.advancePhase();
      await waitForWrites();
      stateSizes.push(JSON.stringify([getState(), model.getState()]).length);
    }
    dispatch(endSession());
    await waitForWrites();
    ({ sessions } = await readHistory(services.storage, getState().family.device.activeProfileId, '2027-05'));
  });

  // The list of recent sessions is full after 500 items.
  test('stop growing the store and the round state', () => {
    expect(Math.max(...stateSizes.slice(600))).toBeLessThan(1.02 * Math.max(...stateSizes.slice(0, 600)));
  });

  test('are stored as 20 trick sessions of 50 answers', () => {
    expect(sessions.map(({ session, answers }) => [session.mode, answers.length])).toEqual(
      Array(20).fill(['trick', 50]),
    );
  });

  test('keep their level when a session splits', () => {
    expect(sessions[1].answers.map(({ level }) => level)).toEqual(Array(50).fill(5));
  });
});
