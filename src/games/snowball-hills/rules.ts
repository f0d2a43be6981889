import { createRange } from '../../engine/arrays';
import type { GameRules, ItemKind, Verdict } from '../types';
import { createRoundingItem, pickRoundingData, type RoundingOptions } from './items';
import { isHalfway, roundToUnit, type RoundingData, type RoundingMove, type Valley } from './model';

/** Returns ±`step`, ±2 × `step` and so on, `count` of each sign. */
function listOffsets(count: number, step = 1): number[] {
  return createRange(count, 1).flatMap((multiple) => [-multiple * step, multiple * step]);
}

function defineKind(id: string, options: RoundingOptions): ItemKind<RoundingData, RoundingMove> {
  return {
    id,
    standards: ['3.NBT.1'],
    generate: (request) => createRoundingItem(pickRoundingData(request, options)),
  };
}

function findSlipId({ value, range: { unit } }: RoundingData, valley: Valley): string | undefined {
  const below = value - (value % unit);
  if (valley.unit !== unit) return 'wrong-place';
  if (valley.value === below) return isHalfway(value, unit) ? 'halfway-down' : 'always-down';
  return valley.value === below + unit ? 'always-up' : undefined;
}

/** A multiple of 100 can be a valley of both ranges, and is right in either. */
function judgeMove(data: RoundingData, { valley }: RoundingMove): Verdict {
  if (!valley) return { outcome: 'incomplete', prompt: 'Put the sled in a valley first.' };
  if (valley.value === roundToUnit(data.value, data.range.unit)) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: String(valley.value), slipId: findSlipId(data, valley) };
}

export const rules: GameRules<RoundingData, RoundingMove> = {
  levels: [
    {
      objective: 'Find the nearest ten, up to 50.',
      kinds: [defineKind('tens', { unit: 10, min: 0, max: 50, offsets: listOffsets(4) })],
    },
    {
      objective: 'Round to tens up to 100, even from halfway.',
      kinds: [
        defineKind('tens', { unit: 10, min: 40, max: 100, offsets: listOffsets(3) }),
        defineKind('near-halfway', { unit: 10, min: 10, max: 100, offsets: [-4, 4] }),
        defineKind('halfway', { unit: 10, min: 0, max: 100, offsets: [-5] }),
      ],
    },
    {
      objective: 'Find the nearest hundred.',
      kinds: [
        defineKind('whole-tens', { unit: 100, min: 100, max: 1000, offsets: [...listOffsets(4, 10), -50] }),
        defineKind('hundreds', { unit: 100, min: 100, max: 1000, offsets: listOffsets(40) }),
        defineKind('near-halfway', {
          unit: 100,
          min: 100,
          max: 1000,
          offsets: [...createRange(9, -50), ...createRange(9, 41)],
        }),
      ],
    },
    {
      objective: 'Round big numbers to tens or to hundreds.',
      kinds: [
        defineKind('to-tens', {
          unit: 10,
          min: 100,
          max: 1000,
          offsets: [...listOffsets(4), -5],
          hasDistractorRange: true,
        }),
        defineKind('to-hundreds', {
          unit: 100,
          min: 100,
          max: 1000,
          offsets: listOffsets(49),
          hasDistractorRange: true,
        }),
      ],
    },
  ],
  slips: {
    'always-down': {
      hint: 'Numbers do not always round down. Has your snowball passed the top of its hill?',
      description: 'Always rounding down',
      activity:
        'Put a raisin at 28 on a tape measure. Have your child count the steps to 20, then to 30, and eat it at the closer one.',
    },
    'always-up': {
      hint: 'Numbers do not always round up. Has your snowball reached the top of its hill?',
      description: 'Rounding up before the halfway point',
      activity:
        'Stand a cup at 25 on a tape measure as the hilltop. Put a raisin at 22, 27 and 24. Which side of the cup is it on each time?',
    },
    'halfway-down': {
      hint: 'Your snowball is exactly halfway! Look at the flags. Which way does the wind blow?',
      description: 'Rounding a halfway number down',
      activity:
        'Put 15 beans between a pile of 10 and a pile of 20. It is a tie, so everyone agrees on a rule: ties go up. Try 25 and 35.',
    },
    'wrong-place': {
      hint: 'Tens or hundreds? Check the question again, then look at what each row of hills counts by.',
      description: 'Rounding to the wrong place',
      activity:
        'Find a three-digit number on a food label. Have your child name the two tens around it, then the two hundreds, and round it both ways.',
    },
  },
  createInitialMove: () => ({ valley: null }),
  judgeMove,
};
