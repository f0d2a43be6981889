import {
  addDailyEvent,
  createReadItem,
  createSetFromWordsItem,
  createSetItem,
  createWriteItem,
} from '../../../src/games/clock-station/items';
import { DAILY_EVENTS } from '../../../src/games/clock-station/model';
import { rules } from '../../../src/games/clock-station/rules';
import { createTime } from '../../../src/games/clock-station/time';
import { convertToSpeech } from '../../../src/engine/words';
import { parseNumbers } from '../gameSpec';

function parseTime(text: string) {
  const [hour, minute] = parseNumbers(text);
  return createTime(hour, minute);
}

const createTimes = (target: string) => ({ targetTime: parseTime(target), startTime: parseTime('1:00') });
const breakfastItem = addDailyEvent(
  createReadItem(createTimes('7:30')),
  DAILY_EVENTS.find(({ id }) => id === 'breakfast'),
);

test.each([
  ['3:00', '12:15', 'hands-swapped', createSetItem],
  ['4:50', '5:50', 'next-hour', createReadItem],
  ['12:55', '1:55', 'next-hour', createReadItem],
  ['4:50', '3:50', 'previous-hour', createSetItem],
  ['3:10', '3:50', 'numeral-as-minutes', createSetItem],
  ['3:25', '3:05', 'numeral-as-minutes', createReadItem],
  ['4:45', '5:15', 'to-as-past', createSetFromWordsItem],
])('%s answered as %s is the %s slip', (target, childAnswer, slipId, createItem) => {
  const { data } = createItem(createTimes(target));
  expect(rules.judgeMove(data, { time: parseTime(childAnswer), period: null })).toEqual({
    outcome: 'wrong',
    childAnswer,
    slipId,
  });
});

test('a written time that is an hour late is no slip about the hands', () => {
  const { data } = createWriteItem(createTimes('3:05'));
  expect(rules.judgeMove(data, { time: parseTime('4:05'), period: null })).toEqual({
    outcome: 'wrong',
    childAnswer: '4:05',
  });
});

test('12:45 is asked as quarter to 1', () => {
  expect(createSetFromWordsItem(createTimes('12:45')).text).toContain('quarter to 1.');
});

test('3:05 is spoken as three oh five', () => {
  expect(convertToSpeech(createSetItem(createTimes('3:05')).text)).toContain('three oh five');
});

test('breakfast at 7:30 p.m. is the period-swapped slip', () => {
  expect(rules.judgeMove(breakfastItem.data, { time: parseTime('7:30'), period: 'p.m.' })).toMatchObject({
    slipId: 'period-swapped',
  });
});

test('a time without its a.m. or p.m. is not yet an answer', () => {
  expect(rules.judgeMove(breakfastItem.data, { time: parseTime('7:30'), period: null }).outcome).toBe(
    'incomplete',
  );
});
