import { createRandom } from '../../../src/engine/random';
import { createRoundModel } from '../../../src/games/round/roundModel';
import { createEchoRules, SLIP_MOVE } from '../../support/echoRules';

function getStateAfterMiss(advanceCount: number) {
  const model = createRoundModel({
    rules: { ...createEchoRules(), skipsSecondTry: true },
    random: createRandom(1),
    itemLimit: null,
    getMonotonicTime: () => 0,
    getDifficulty: () => ({ level: 1, isReview: false, factResults: {} }),
    onAnswer: jest.fn(),
    onComplete: jest.fn(),
  });
  model.advancePhase();
  model.commitMove(SLIP_MOVE);
  for (let index = 0; index < advanceCount; index++) model.advancePhase();
  return model.getState();
}

test("the solution opens on the wrong move and its slip's hint", () => {
  expect(getStateAfterMiss(1)).toMatchObject({
    phase: 'solution',
    move: SLIP_MOVE,
    message: { text: 'That was negative.' },
  });
});

test('the first step of the same item follows the hint', () => {
  expect(getStateAfterMiss(2)).toMatchObject({ phase: 'solution', itemIndex: 0, message: { text: 'Look.' } });
});

test('the next item follows the last step', () => {
  expect(getStateAfterMiss(4)).toMatchObject({ phase: 'presenting', itemIndex: 1, results: [false] });
});
