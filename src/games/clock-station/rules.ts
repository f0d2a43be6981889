import type { GameRules, ItemContent, ItemKind, ItemRequest, Verdict } from '../types';
import { createRange } from '../../engine/arrays';
import {
  addDailyEvent,
  createReadItem,
  createSetFromWordsItem,
  createSetItem,
  createWriteItem,
  type ItemTimes,
} from './items';
import { DAILY_EVENTS, type TimeData, type TimeMove } from './model';
import {
  createTime,
  formatTime,
  getMinuteNumeral,
  getNextHour,
  isSameTime,
  MINUTES_PER_HOUR,
  MINUTES_PER_NUMERAL,
  readTime,
} from './time';

type ItemFactory = (times: ItemTimes) => ItemContent<TimeData, TimeMove>;

const STANDARDS = ['2.MD.7'];
const ALL_HOURS = createRange(12, 1);
// Each list of minutes runs from easiest to hardest.
const WHOLE_HOURS = [0];
const QUARTER_HOURS = [30, 15, 45];
const FIVE_MINUTES = [5, 10, 20, 25, 35, 40];
const JUST_BEFORE_HOUR = [50, 55];

function findSlipId({ task, targetTime, isInWords }: TimeData, time: number): string | undefined {
  const expected = readTime(targetTime);
  const actual = readTime(time);
  if (isSameTime(time, targetTime)) return 'period-swapped';
  const isNextHour = actual.hour === getNextHour(targetTime);
  if (isInWords && expected.minute === 45 && isNextHour && [15, 45].includes(actual.minute))
    return 'to-as-past';
  // The remaining slips are about the hands, which the child neither reads nor sets when writing a time.
  if (task === 'write') return undefined;
  if (isSameTime(time, targetTime + MINUTES_PER_HOUR) && expected.minute > 0) return 'next-hour';
  if (isSameTime(time, targetTime - MINUTES_PER_HOUR) && expected.minute > 0) return 'previous-hour';
  if (actual.hour === getMinuteNumeral(targetTime) && getMinuteNumeral(time) === expected.hour)
    return 'hands-swapped';
  const isNumeralTakenAsMinutes =
    actual.minute * MINUTES_PER_NUMERAL === expected.minute ||
    expected.minute * MINUTES_PER_NUMERAL === actual.minute;
  return actual.hour === expected.hour && isNumeralTakenAsMinutes ? 'numeral-as-minutes' : undefined;
}

function judgeMove(data: TimeData, { time, period }: TimeMove): Verdict {
  if (time === null) {
    const prompt =
      data.task === 'set' ? 'Turn the hands of the clock first.' : 'Roll the numbers on the board first.';
    return { outcome: 'incomplete', prompt };
  }
  if (data.event && period === null)
    return { outcome: 'incomplete', prompt: 'One more thing! Tap a.m. or p.m.' };
  const isPeriodRight = data.event === null || period === data.event.period;
  if (isSameTime(time, data.targetTime) && isPeriodRight) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: formatTime(time, period), slipId: findSlipId(data, time) };
}

function pickTimes({ random, isEasy }: ItemRequest, hours: readonly number[], minutes: number[]): ItemTimes {
  const hour = random.pickElement(hours);
  const minute = random.pickElement(isEasy ? minutes.slice(0, Math.ceil(minutes.length / 2)) : minutes);
  const startHour = random.pickElement(ALL_HOURS.filter((candidate) => candidate !== hour));
  return { targetTime: createTime(hour, minute), startTime: createTime(startHour, 0) };
}

function defineKind(id: string, createItem: ItemFactory, minutes: number[]): ItemKind<TimeData, TimeMove> {
  return {
    id,
    standards: STANDARDS,
    generate: (request) => createItem(pickTimes(request, ALL_HOURS, minutes)),
  };
}

function defineDailyEventKind(
  id: string,
  createItem: ItemFactory,
  minutes: number[],
): ItemKind<TimeData, TimeMove> {
  return {
    id,
    standards: STANDARDS,
    generate: (request) => {
      const event = request.random.pickElement(DAILY_EVENTS);
      return addDailyEvent(createItem(pickTimes(request, event.hours, minutes)), event);
    },
  };
}

export const rules: GameRules<TimeData, TimeMove> = {
  levels: [
    {
      objective: 'Tell time to the hour.',
      kinds: [
        defineKind('set', createSetItem, WHOLE_HOURS),
        defineKind('set-from-words', createSetFromWordsItem, WHOLE_HOURS),
        defineKind('read', createReadItem, WHOLE_HOURS),
      ],
    },
    {
      objective: 'Tell time to the half hour and quarter hour.',
      kinds: [
        defineKind('set', createSetItem, QUARTER_HOURS),
        defineKind('set-from-words', createSetFromWordsItem, [30, 15]),
        defineKind('read', createReadItem, QUARTER_HOURS),
      ],
    },
    {
      objective: 'Count by fives to tell the minutes.',
      kinds: [
        defineKind('set', createSetItem, FIVE_MINUTES),
        defineKind('read', createReadItem, FIVE_MINUTES),
        defineKind('write', createWriteItem, [10, 20, 25, 5]),
      ],
    },
    {
      objective: 'Use a.m. and p.m., and times just before the hour.',
      kinds: [
        defineDailyEventKind('read-with-period', createReadItem, [15, 30, ...FIVE_MINUTES]),
        defineDailyEventKind('write-with-period', createWriteItem, QUARTER_HOURS),
        defineKind('quarter-to', createSetFromWordsItem, [45]),
        defineKind('read-before-hour', createReadItem, JUST_BEFORE_HOUR),
        defineKind('set-before-hour', createSetItem, JUST_BEFORE_HOUR),
      ],
    },
  ],
  slips: {
    'hands-swapped': {
      hint: 'The hands traded jobs! The short hand shows the hour. The long hand shows the minutes.',
      description: 'Swapping the hour hand and the minute hand',
      activity:
        'Write 1 to 12 around a paper plate. Use a teaspoon for hours and a long spoon for minutes: short word, short hand. Take turns setting times.',
    },
    'next-hour': {
      hint: 'That is one hour too late. The hour is the number the short hand passed, not the one coming next.',
      description: 'Using the hour that is coming instead of the one that has passed',
      activity:
        'Slide a spoon slowly from 4 to 5 on a paper-plate clock. Your child keeps saying “still 4” until it points right at the 5.',
    },
    'previous-hour': {
      hint: 'That is one hour too early. The short hand moves past its hour as the minutes go by.',
      description: 'Expecting the hour hand to stay on its number all hour',
      activity:
        'Wind a watch from 4:00 to 4:50 together and watch only the short hand. Ask where it will be at 7:50, then check.',
    },
    'numeral-as-minutes': {
      hint: 'For the long hand, each big number is 5 more minutes. Count by fives from the top.',
      description: 'Taking the number under the minute hand as the minutes',
      activity:
        'Lay 5 beans between each pair of numbers on a paper-plate clock. Point to a number and count the beans up to it by fives.',
    },
    'to-as-past': {
      hint: 'Quarter to means that hour has not come yet. Go back a quarter of the way around from it.',
      description: 'Taking “quarter to” as a time after the hour',
      activity:
        'Say “quarter to six” 15 minutes before a six o’clock dinner and set a timer. Look at the clock then, and again when it rings.',
    },
    'period-swapped': {
      hint: 'Your numbers are right! Now think: does this happen before noon or after noon?',
      description: 'Mixing up a.m. and p.m.',
      activity:
        'Label two plates a.m. and p.m. Name things your child does in a day, and have them drop a raisin on the plate for each.',
    },
  },
  createInitialMove: () => ({ time: null, period: null }),
  createRetryMove: (_data, wrongMove) => wrongMove,
  judgeMove,
};
