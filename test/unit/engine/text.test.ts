import { parseNickname } from '../../../src/engine/nickname';
import { convertToSpeech, spellNumber } from '../../../src/engine/words';

test.each(['Mo', 'Zoë', '李明', '🦊', '<b>Mo</b>', 'M'.repeat(20), '🦊'.repeat(20)])(
  'the nickname %s is kept as typed',
  (nickname) => {
    expect(parseNickname(nickname)).toEqual({ isValid: true, nickname });
  },
);

test('a nickname is trimmed', () => {
  expect(parseNickname('  Mo Jo \n')).toEqual({ isValid: true, nickname: 'Mo Jo' });
});

test.each(['', '   ', '\u200B', 'M'.repeat(21)])('the nickname %j is refused', (nickname) => {
  expect(parseNickname(nickname).isValid).toBe(false);
});

test.each([
  [0, 'zero'],
  [13, 'thirteen'],
  [40, 'forty'],
  [99, 'ninety-nine'],
  [305, 'three hundred five'],
  [1000, 'one thousand'],
])('%i is spelled "%s"', (value, expected) => {
  expect(spellNumber(value)).toBe(expected);
});

test.each([
  ['9 − 2', 'nine minus two'],
  ['4 + ? = 9', 'four plus what equals nine'],
  ['Is it 6 × 7?', 'Is it six times seven?'],
  ['8 + 5 = ?', 'eight plus five equals what?'],
  ['3:05', 'three oh five'],
  ['4:00', "four o'clock"],
  ['$1 and 25¢', 'one dollar and twenty-five cents'],
])('"%s" is spoken as "%s"', (text, expected) => {
  expect(convertToSpeech(text)).toBe(expected);
});
