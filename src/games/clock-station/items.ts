import { createRange } from '../../engine/arrays';
import type { ItemContent, Step } from '../types';
import type { Hand } from './dial';
import type { DailyEvent, TimeData, TimeMove } from './model';
import {
  createTime,
  describeHourHand,
  describeTime,
  formatTime,
  getMinuteNumeral,
  getNextHour,
  MINUTES_PER_NUMERAL,
  readTime,
} from './time';

type Content = ItemContent<TimeData, TimeMove>;
export type ItemTimes = Pick<TimeData, 'targetTime' | 'startTime'>;

const WHOLE_HOUR_SECONDS = 20;
const WITH_MINUTES_SECONDS = 35;
const WITH_PERIOD_SECONDS = 45;

function createStep(text: string, time: number | null, focus?: Hand): Step<TimeMove> {
  return { text, focus, move: { time, period: null } };
}

function listFives(minute: number): string {
  return createRange(minute / MINUTES_PER_NUMERAL, 1)
    .map((numeral) => numeral * MINUTES_PER_NUMERAL)
    .join(', ');
}

function explainWords(time: number): string {
  const { hour, minute } = readTime(time);
  switch (minute) {
    case 0:
      return `At ${hour} o'clock, the hour is ${hour} and no minutes have gone by.`;
    case 15:
      return `A quarter of an hour is 15 minutes. Quarter past ${hour} is ${formatTime(time)}.`;
    case 30:
      return `Half an hour is 30 minutes. Half past ${hour} is ${formatTime(time)}.`;
    case 45:
      return `Quarter to ${getNextHour(time)} is 15 minutes before ${getNextHour(time)} o'clock. That is ${formatTime(time)}.`;
    default:
      return `Past means after. ${minute} minutes after ${hour} o'clock is ${formatTime(time)}.`;
  }
}

function getWordsHint(time: number): string {
  switch (readTime(time).minute) {
    case 0:
      return "O'clock means a new hour is just starting. The short hand shows which hour.";
    case 15:
    case 45:
      return 'Picture the clock cut into four quarters. Quarter past is after the hour. Quarter to is before it.';
    case 30:
      return 'Half past means the long hand has gone halfway around since the hour began.';
    default:
      return 'Past means after. The words say the minutes first, but we write the hour first.';
  }
}

function createSharedContent(
  task: TimeData['task'],
  times: ItemTimes,
): Omit<Content, 'text' | 'hint' | 'steps'> {
  const answer = formatTime(times.targetTime);
  return {
    answer,
    mathKey: `${task}/${answer}`,
    timeLimitSeconds: readTime(times.targetTime).minute === 0 ? WHOLE_HOUR_SECONDS : WITH_MINUTES_SECONDS,
    data: { task, ...times, isInWords: false, event: null },
  };
}

function listSetSteps(time: number): Step<TimeMove>[] {
  const { hour, minute } = readTime(time);
  const hourStep = createStep(
    `The short hand shows the hour. Point it at ${hour}.`,
    createTime(hour, 0),
    'hour',
  );
  if (minute === 0)
    return [
      hourStep,
      createStep(`The long hand points straight up at 12. It is ${formatTime(time)}.`, time, 'minute'),
    ];
  return [
    hourStep,
    createStep(`Turn the long hand and count by fives: ${listFives(minute)}.`, time, 'minute'),
    createStep(
      `The short hand moved too! At ${formatTime(time)} it is ${describeHourHand(time)}.`,
      time,
      'hour',
    ),
  ];
}

export function createSetItem(times: ItemTimes): Content {
  const isWholeHour = readTime(times.targetTime).minute === 0;
  return {
    ...createSharedContent('set', times),
    text: `The train leaves at ${formatTime(times.targetTime)}.\nSet the clock.`,
    hint: isWholeHour
      ? 'The first number is the hour. The short hand shows the hour, and the long hand shows minutes.'
      : 'Set the hour with the short hand. Then turn the long hand and count by fives from the top.',
    steps: listSetSteps(times.targetTime),
  };
}

export function createSetFromWordsItem(times: ItemTimes): Content {
  const item = createSetItem(times);
  return {
    ...item,
    text: `The train leaves at ${describeTime(times.targetTime)}.\nSet the clock.`,
    hint: getWordsHint(times.targetTime),
    steps: [createStep(explainWords(times.targetTime), null), ...item.steps],
    data: { ...item.data, isInWords: true },
  };
}

export function createReadItem(times: ItemTimes): Content {
  const time = times.targetTime;
  const { hour, minute } = readTime(time);
  const hourText =
    minute === 0
      ? `The short hand points at ${hour}, so the hour is ${hour}.`
      : `The short hand has passed ${hour}, but it is not at ${getNextHour(time)} yet. The hour is ${hour}.`;
  const minuteText =
    minute === 0
      ? 'The long hand is on 12, so no minutes have gone by.'
      : `Count by fives to the long hand: ${listFives(minute)}.`;
  return {
    ...createSharedContent('read', times),
    text: 'What time is it?\nShow it on the board.',
    summary: `Read a clock with the short hand ${describeHourHand(time)} and the long hand on ${getMinuteNumeral(time)}.`,
    hint:
      minute === 0
        ? 'The short hand points at the hour. Has the long hand moved away from the top?'
        : 'Which number did the short hand pass last? Then count by fives to the long hand.',
    steps: [
      createStep(hourText, createTime(hour, 0), 'hour'),
      createStep(`${minuteText} It is ${formatTime(time)}.`, time, 'minute'),
    ],
  };
}

export function createWriteItem(times: ItemTimes): Content {
  const time = times.targetTime;
  const { hour, minute } = readTime(time);
  const content = createSharedContent('write', times);
  const minuteText =
    minute < 10
      ? `The minutes always have two digits. Roll them to a 0 and a ${minute}.`
      : `The minutes go after the two dots. Roll them to ${minute}.`;
  return {
    ...content,
    text: `Show ${describeTime(time)} on the board.`,
    summary: `Write “${describeTime(time)}” as a digital time.`,
    hint: getWordsHint(time),
    steps: [
      createStep(explainWords(time), null),
      createStep(`The hour goes first. Roll it to ${hour}.`, createTime(hour, 0), 'hour'),
      createStep(minuteText, time, 'minute'),
    ],
    data: { ...content.data, isInWords: true },
  };
}

/** Extends a `read` or `write` item to ask for a.m. or p.m. as well. */
export function addDailyEvent(item: Content, { id, period, situation, schedule }: DailyEvent): Content {
  const { task, targetTime } = item.data;
  const answer = formatTime(targetTime, period);
  const context = task === 'read' ? situation : `${schedule} at ${describeTime(targetTime)}.`;
  const span = period === 'a.m.' ? 'midnight and noon' : 'noon and midnight';
  const periodStep = {
    text: `This happens between ${span}, so it is ${answer}`,
    focus: 'period',
    move: { time: targetTime, period },
  };
  const text = `${context} Show the time with a.m. or p.m.`;
  return {
    ...item,
    text,
    summary: task === 'read' ? `${item.summary} ${text}` : text,
    hint: 'Find the hour, then the minutes. Before noon is a.m., and after noon is p.m.',
    steps: [...item.steps, periodStep],
    answer,
    timeLimitSeconds: WITH_PERIOD_SECONDS,
    data: { ...item.data, event: { id, period } },
  };
}
