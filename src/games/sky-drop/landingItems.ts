import { getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import type { ItemContent, ItemRequest, Step } from '../types';
import {
  EMPTY_MOVE,
  formatHopEnds,
  listTickValues,
  repeatHop,
  type NumberLine,
  type SkyDropData,
  type SkyDropMove,
} from './model';

type Content = ItemContent<SkyDropData, SkyDropMove>;

const STEP_NAMES: Record<number, string> = { 1: 'ones', 5: 'fives', 10: 'tens', 100: 'hundreds' };

/** The last of `labelledIndices` is the line's last tick. */
export function createLine(min: number, step: number, labelledIndices: readonly number[]): NumberLine {
  const labelledValues = labelledIndices.map((index) => min + index * step);
  return { min, max: getElement(labelledValues, -1), step, labelledValues };
}

function findPreviousLabel({ labelledValues }: NumberLine, value: number): number {
  return Math.max(...labelledValues.filter((label) => label <= value));
}

/** Picks an unlabelled tick. An easy one is at most two ticks past a label. */
function pickTarget({ random, isEasy }: ItemRequest, line: NumberLine): number {
  const candidates = listTickValues(line).filter((value) => {
    const tickCount = (value - findPreviousLabel(line, value)) / line.step;
    return tickCount > 0 && (!isEasy || tickCount <= 2);
  });
  return random.pickElement(candidates);
}

function listCountingSteps(
  { line, origin, target }: SkyDropData,
  opening: string,
  conclusion: string,
): Step<SkyDropMove>[] {
  const hops = repeatHop(Math.sign(target - origin) * line.step, Math.abs(target - origin) / line.step);
  const finalMove = { ...EMPTY_MOVE, aimedValue: target, hops };
  const direction = target > origin ? 'on' : 'back';
  return [
    { text: opening, move: { ...EMPTY_MOVE, aimedValue: origin } },
    {
      text: `Each hop is worth ${line.step}. Start at ${origin} and count ${direction}: ${formatHopEnds(origin, hops)}.`,
      move: finalMove,
    },
    { text: conclusion, move: finalMove, focus: 'landing' },
  ];
}

export function createLocateItem(request: ItemRequest, line: NumberLine): Content {
  const target = pickTarget(request, line);
  const origin = findPreviousLabel(line, target);
  const data: SkyDropData = { task: 'land', line, origin, target, flaggedValues: [] };
  return {
    text: `Land on ${target}.`,
    summary: `Find ${target} on a number line from ${line.min} to ${line.max} that counts by ${STEP_NAMES[line.step]}.`,
    hint:
      line.step === 1
        ? 'Find a number that is close to yours. Count the hops from there.'
        : 'Look at the first two numbers. How much is one hop worth? Skip count by that much.',
    steps: listCountingSteps(
      data,
      `Start at a number you can see. ${origin} comes before ${target}.`,
      `This raft is ${target}. Drop!`,
    ),
    answer: String(target),
    mathKey: `locate ${target}`,
    data,
  };
}

/** Presents a number as a length from 0. */
export function createLengthItem(request: ItemRequest): Content {
  const line = createLine(0, 1, [0, 10]);
  const target = request.random.pickInteger(2, request.isEasy ? 5 : 9);
  const data: SkyDropData = { task: 'land', line, origin: 0, target, flaggedValues: [0] };
  return {
    text: `Land\n${target} hops from 0.`,
    summary: `Find the point ${target} spaces from 0 on a number line.`,
    hint: 'Put your finger on 0. Count each hop to the next raft.',
    steps: listCountingSteps(
      data,
      'Start at 0. We have not hopped yet.',
      `${target} hops from 0 is the number ${target}. Drop!`,
    ),
    answer: String(target),
    mathKey: `locate ${target}`,
    data,
  };
}

function formatEquation(origin: number, target: number): string {
  return `${origin} ${target > origin ? '+' : '−'} ${Math.abs(target - origin)} = ${target}`;
}

export function createCountOnItem({ random, isEasy }: ItemRequest): Content {
  const line = createLine(random.pickElement([0, 10]), 1, [0, 10]);
  const hopCount = random.pickInteger(2, isEasy ? 3 : 4);
  const origin = random.pickInteger(line.min + 1, line.max - hopCount - 1);
  const target = origin + hopCount;
  const data: SkyDropData = { task: 'land', line, origin, target, flaggedValues: [origin] };
  return {
    text: `Land on\n${hopCount} more than ${origin}.`,
    hint: `Start at the flag. Count ${formatCount(hopCount, 'hop')} toward the bigger numbers.`,
    steps: listCountingSteps(
      data,
      `Start at ${origin}. More means we go to the right.`,
      `${formatEquation(origin, target)}. Drop!`,
    ),
    answer: String(target),
    mathKey: formatEquation(origin, target),
    data,
  };
}

/** 10 or 100 more or less than a number from 100 to 900. The origin has no flag, so the sum is done mentally. */
export function createMoreOrLessItem({ random, isEasy }: ItemRequest): Content {
  const step = random.pickElement([10, 100]);
  const firstTens = step === 10 ? random.pickInteger(10, 81) : random.pickInteger(1, 19);
  const line = createLine(10 * firstTens + (isEasy ? 0 : random.pickInteger(1, 9)), step, [0, 1, 8]);
  const target = line.min + step * random.pickInteger(2, 6);
  const isMore = random.pickBoolean();
  const origin = isMore ? target - step : target + step;
  const data: SkyDropData = { task: 'land', line, origin, target, flaggedValues: [] };
  const opening = `Find ${origin} first. ${isMore ? 'More is to the right' : 'Less is to the left'}.`;
  return {
    text: `Land on\n${step} ${isMore ? 'more' : 'less'} than ${origin}.`,
    hint: `Look at the ${STEP_NAMES[step]} in ${origin}. ${isMore ? 'Add' : 'Take away'} 1 ${step === 10 ? 'ten' : 'hundred'}, then find your new number on the line.`,
    steps: listCountingSteps(data, opening, `${formatEquation(origin, target)}. Drop!`),
    answer: String(target),
    mathKey: formatEquation(origin, target),
    data,
  };
}
