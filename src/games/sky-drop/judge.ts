import { splitIntoBlocks } from '../kit/baseTen';
import { clampValue } from '../kit/geometry';
import type { SlipDefinition, Verdict } from '../types';
import { getHopEnd, type SkyDropData, type SkyDropMove } from './model';

export const SLIPS: Record<string, SlipDefinition> = {
  'counts-the-start': {
    hint: 'So close! Do not count the spot where you start. Count the hops.',
    description: 'Counting the starting mark instead of the spaces',
    activity:
      'Lay ten spoons in a row. Hop a raisin along them, and count aloud only when it lands. Ask why the first spoon gets no count.',
  },
  'tick-as-one': {
    hint: 'These rafts do not count by ones. Look at the first two numbers. How big is one hop?',
    description: 'Taking every mark on a number line as 1',
    activity:
      'Line up cups with five beans in each. Touch each cup and count the beans so far: 5, 10, 15. Then try ten in a cup.',
  },
  'wrong-direction': {
    hint: 'You went the other way! Numbers get bigger to the right and smaller to the left.',
    description: 'Moving the wrong way for more or less',
    activity:
      'Write 20 to 30 along a strip of paper. Put a cup on 25 and call out "2 more" or "3 less". Your child points the way before moving it.',
  },
  'tens-as-ones': {
    hint: 'Tens and ones are different hops. A big hop is worth 10, and a small hop is worth 1.',
    description: 'Counting a jump of ten as a jump of one',
    activity:
      'Cross the kitchen in giant steps worth 10 and baby steps worth 1. Call out 23, and count together: 10, 20, 21, 22, 23.',
  },
};

/** Classifies a count that started at `origin` and ended on `value` instead of `target`. */
function findSlipId({ task, line, origin, target }: SkyDropData, value: number): string | undefined {
  const offset = target - origin;
  const sign = Math.sign(offset);
  const { tens, ones } = splitIntoBlocks(Math.abs(offset));
  if (value === origin - offset) return 'wrong-direction';
  if (value === target - sign * line.step) return 'counts-the-start';
  if (task !== 'land' && value === origin + sign * (tens + ones)) return 'tens-as-ones';
  if (value === clampValue(origin + offset * line.step, line.min, line.max)) return 'tick-as-one';
  return undefined;
}

function judgeLanding(data: SkyDropData, { aimedValue }: SkyDropMove): Verdict {
  if (aimedValue === null) return { outcome: 'incomplete', prompt: 'Steer over a raft first.' };
  if (aimedValue === data.target) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: String(aimedValue), slipId: findSlipId(data, aimedValue) };
}

function judgeHops(data: SkyDropData, { hops, digits }: SkyDropMove): Verdict {
  const { task, origin, target } = data;
  if (hops.length === 0)
    return { outcome: 'incomplete', prompt: 'Tap the clouds to hop along the line first.' };
  if (digits === '') return { outcome: 'incomplete', prompt: 'Now tap the number keys to give your answer.' };
  const keyedEnd = task === 'distance' ? origin + Number(digits) : Number(digits);
  if (keyedEnd !== target)
    return { outcome: 'wrong', childAnswer: digits, slipId: findSlipId(data, keyedEnd) };
  // The arithmetic is right, so unfinished hops are not recorded as a miss.
  if (getHopEnd(origin, hops) !== target)
    return { outcome: 'incomplete', prompt: 'Your hops do not match your number yet. Check your hops.' };
  return { outcome: 'right' };
}

export function judgeMove(data: SkyDropData, move: SkyDropMove): Verdict {
  return data.task === 'land' ? judgeLanding(data, move) : judgeHops(data, move);
}
