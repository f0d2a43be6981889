import { createRandom } from '../../../src/engine/random';
import { createRoundModel } from '../../../src/games/round/roundModel';
import { createEchoRules, SLIP_MOVE, WRONG_MOVE } from '../../support/echoRules';

function startRound() {
  const environment = { time: 0, level: 1 };
  const onAnswer = jest.fn();
  const onComplete = jest.fn();
  const model = createRoundModel({
    rules: createEchoRules(20),
    random: createRandom(1),
    itemLimit: 2,
    getMonotonicTime: () => environment.time,
    getDifficulty: () => ({ level: environment.level, isReview: false, factResults: {} }),
    onAnswer,
    onComplete,
  });
  environment.time = 400;
  model.advancePhase();
  const commitAndAdvance = (move = model.getState().item.data) => {
    model.commitMove(move);
    model.advancePhase();
  };
  return { model, environment, onAnswer, onComplete, commitAndAdvance };
}

test('five quick commits are one answer', () => {
  const { model, onAnswer } = startRound();
  for (let tap = 0; tap < 5; tap++) model.commitMove(model.getState().item.data);
  expect(onAnswer).toHaveBeenCalledTimes(1);
});

test('a commit before input opens is ignored', () => {
  const { model, onAnswer, commitAndAdvance } = startRound();
  commitAndAdvance();
  model.commitMove(WRONG_MOVE);
  expect(onAnswer).toHaveBeenCalledTimes(1);
});

test('response time runs from when input opens', () => {
  const { environment, onAnswer, commitAndAdvance } = startRound();
  environment.time += 650;
  commitAndAdvance();
  expect(onAnswer).toHaveBeenCalledWith(expect.objectContaining({ responseMs: 650 }));
});

test('an unfinished move gets a prompt and is no answer', () => {
  const { model, onAnswer } = startRound();
  model.commitMove(null);
  expect(model.getState()).toMatchObject({ phase: 'asking', message: { text: 'Pick a number.' } });
  expect(onAnswer).not.toHaveBeenCalled();
});

test('only the first try is reported', () => {
  const { onAnswer, commitAndAdvance } = startRound();
  commitAndAdvance(WRONG_MOVE);
  commitAndAdvance();
  expect(onAnswer.mock.calls).toEqual([[expect.objectContaining({ correct: false })]]);
});

test("a named slip's hint stays up for the second try", () => {
  const { model, commitAndAdvance } = startRound();
  commitAndAdvance(SLIP_MOVE);
  expect(model.getState()).toMatchObject({ phase: 'asking', message: { text: 'That was negative.' } });
});

test("a named slip is reported with its question and the child's answer", () => {
  const { model, onAnswer } = startRound();
  const { text, answer } = model.getState().item;
  model.commitMove(SLIP_MOVE);
  expect(onAnswer.mock.calls[0][0].slip).toEqual({
    slipId: 'negative',
    question: text,
    childAnswer: '-1',
    correctAnswer: answer,
  });
});

test('a second miss starts the worked solution', () => {
  const { model, commitAndAdvance } = startRound();
  commitAndAdvance(WRONG_MOVE);
  commitAndAdvance(WRONG_MOVE);
  expect(model.getState()).toMatchObject({ phase: 'solution', message: { text: 'Look.' } });
});

test('a level change applies to the very next item', () => {
  const { model, environment, commitAndAdvance } = startRound();
  environment.level = 2;
  commitAndAdvance();
  expect(model.getState().item.level).toBe(2);
});

test('the round completes once, after its last item', () => {
  const { model, onComplete, commitAndAdvance } = startRound();
  commitAndAdvance();
  model.advancePhase();
  commitAndAdvance();
  model.advancePhase();
  expect(onComplete).toHaveBeenCalledTimes(1);
});
