import { doesQuestionFit, selectFontSize } from '../../../src/games/round/questionText';

const CARD_HEIGHT = 82;

test('a short question gets the largest size', () => {
  expect(selectFontSize('Build 25.', CARD_HEIGHT)).toBe(30);
});

test('a question shrinks when wrapping at words adds a line', () => {
  expect(selectFontSize('What number do these blocks make?', CARD_HEIGHT)).toBe(26);
});

test('an equation that is wider than the card does not fit, because it cannot wrap', () => {
  expect(doesQuestionFit('38 + 28 + 26 + 24 = ?', 30, CARD_HEIGHT)).toBe(false);
});

test('a question with written line breaks shrinks until none of its lines wraps', () => {
  expect(selectFontSize("The train leaves at 5 o'clock.\nSet the clock.", CARD_HEIGHT)).toBe(18);
});
