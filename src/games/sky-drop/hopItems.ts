import { formatBlockCount, splitIntoBlocks } from '../kit/baseTen';
import { clampValue } from '../kit/geometry';
import type { ItemContent, ItemRequest, Step } from '../types';
import {
  EMPTY_MOVE,
  formatHopEnds,
  getHopEnd,
  repeatHop,
  type NumberLine,
  type SkyDropData,
  type SkyDropMove,
} from './model';
import { createLine } from './landingItems';

type Content = ItemContent<SkyDropData, SkyDropMove>;

const LINE_SPAN = 50;

/** The line leaves room to overshoot by a ten and hop back, as in 38 + 29 = 38 + 30 − 1. */
function createHopLine(origin: number, target: number): NumberLine {
  const min = target > origin ? Math.floor(origin / 10) * 10 : Math.ceil(origin / 10) * 10 - LINE_SPAN;
  return createLine(clampValue(min, 0, 100 - LINE_SPAN), 1, [0, 10, 20, 30, 40, LINE_SPAN]);
}

/** Returns two numbers below 100 whose difference has both tens and ones. */
export function pickEndpoints({ random, isEasy }: ItemRequest): { low: number; high: number } {
  const distance = 10 * random.pickInteger(1, isEasy ? 2 : 3) + random.pickInteger(1, isEasy ? 3 : 8);
  const low = random.pickInteger(4, 99 - distance);
  return { low, high: low + distance };
}

function planHops(
  origin: number,
  target: number,
): { parts: string; hops: number[]; steps: Step<SkyDropMove>[] } {
  const sign = Math.sign(target - origin);
  const { tens, ones } = splitIntoBlocks(Math.abs(target - origin));
  const tenHops = repeatHop(10 * sign, tens);
  const oneHops = repeatHop(sign, ones);
  const hops = [...tenHops, ...oneHops];
  const verb = sign > 0 ? 'Hop forward' : 'Hop back';
  return {
    parts: `${formatBlockCount(tens, 'tens')} and ${formatBlockCount(ones, 'ones')}`,
    hops,
    steps: [
      {
        text: `${verb} ${formatBlockCount(tens, 'tens')}: ${formatHopEnds(origin, tenHops)}.`,
        move: { ...EMPTY_MOVE, hops: tenHops },
        focus: String(10 * sign),
      },
      {
        text: `${verb} ${formatBlockCount(ones, 'ones')}: ${formatHopEnds(getHopEnd(origin, tenHops), oneHops)}.`,
        move: { ...EMPTY_MOVE, hops },
        focus: String(sign),
      },
    ],
  };
}

export function createHopItem(origin: number, target: number): Content {
  const distance = Math.abs(target - origin);
  const expression = `${origin} ${target > origin ? '+' : '−'} ${distance}`;
  const { parts, hops, steps } = planHops(origin, target);
  return {
    text: `Hop ${expression}.\nWhere do you land?`,
    summary: `Show ${expression} on a number line.`,
    hint: `Split ${distance} into tens and ones. Say the number you land on after each hop.`,
    steps: [
      { text: `Start at ${origin}. Split ${distance} into ${parts}.`, move: EMPTY_MOVE },
      ...steps,
      {
        text: `We land on ${target}. ${expression} = ${target}.`,
        move: { ...EMPTY_MOVE, hops, digits: String(target) },
      },
    ],
    answer: String(target),
    mathKey: expression,
    data: { task: 'hop', line: createHopLine(origin, target), origin, target, flaggedValues: [origin] },
  };
}

export function createDistanceItem(origin: number, target: number): Content {
  const distance = target - origin;
  const { parts, hops, steps } = planHops(origin, target);
  return {
    text: `Hop from ${origin} to ${target}.\nHow far is it?`,
    hint: 'Take big hops while they fit, then small hops. Add up all your hops.',
    steps: [
      { text: `Start at ${origin}. Take big hops first, without passing ${target}.`, move: EMPTY_MOVE },
      ...steps,
      {
        text: `${parts} make ${distance}. So ${target} − ${origin} = ${distance}.`,
        move: { ...EMPTY_MOVE, hops, digits: String(distance) },
      },
    ],
    answer: String(distance),
    mathKey: `${target} − ${origin}`,
    data: {
      task: 'distance',
      line: createHopLine(origin, target),
      origin,
      target,
      flaggedValues: [origin, target],
    },
  };
}
