import { formatCount } from '../../engine/words';
import type { GameRules, Level, Verdict } from '../types';
import {
  CUP_GENERATORS,
  LITER_GENERATORS,
  SKIP_SCALE_GENERATORS,
  STORY_GENERATORS,
  type Generators,
} from './generators';
import { createMove, getAnswerValue, type CapacityData, type CapacityMove } from './model';

const PROMPTS: Record<CapacityData['task'], string> = {
  pour: 'Pour some potion into the jug first.',
  bottle: 'Tap some bottles first, to put them under the pipe.',
  count: 'Tap the jar to fill it. Then tap the number of cups.',
  choose: 'Tap the star under a jar to pick it.',
};

function judgeMove(data: CapacityData, move: CapacityMove): Verdict {
  const childValue = getAnswerValue(data, move);
  if (childValue === null) return { outcome: 'incomplete', prompt: PROMPTS[data.task] };
  if (Math.abs(childValue - data.target) <= data.tolerance) return { outcome: 'right' };
  return {
    outcome: 'wrong',
    childAnswer: formatCount(childValue, data.unit),
    slipId: data.slipValues.find(({ value }) => value === childValue)?.slipId,
  };
}

function defineLevel(objective: string, generators: Generators): Level<CapacityData, CapacityMove> {
  return {
    objective,
    kinds: Object.entries(generators).map(([id, generate]) => ({ id, standards: ['3.MD.2'], generate })),
  };
}

export const rules: GameRules<CapacityData, CapacityMove> = {
  levels: [
    defineLevel('Count cups, and find which jar holds the most.', CUP_GENERATORS),
    defineLevel('Pour, read and estimate liters.', LITER_GENERATORS),
    defineLevel('Add and take away liters.', STORY_GENERATORS),
    defineLevel('Use jugs that count by 2, 5 and 10.', SKIP_SCALE_GENERATORS),
  ],
  slips: {
    'judges-by-height': {
      hint: 'Height can trick you! A wide jar has lots of room too. Fill each jar and compare the cups.',
      description: 'Thinking that the taller container holds more',
      activity:
        'Set out a tall glass and a wide bowl. Guess which holds more, then fill each with the same small cup and count.',
    },
    'mark-as-one': {
      hint: 'On this jug, each space is more than 1 liter. Try skip counting from one number to the next.',
      description: 'Counting each mark of a scale as 1',
      activity:
        'On a measuring jug, point to two numbered marks. Skip count together to find what the marks between them mean, then pour to one.',
    },
    'total-for-part': {
      hint: 'That is the amount we need in all. We already have some, so pour only the missing part.',
      description: 'Giving the total when asked for the missing part',
      activity:
        'Put 2 cups of water in a pot and say that the soup needs 5. Ask how many more, then pour and count on to check.',
    },
    'opposite-operation': {
      hint: 'Think about the story. Should we end up with more potion, or with less?',
      description: 'Adding when the story takes away, or the reverse',
      activity:
        'Tell a short pouring story with a pitcher. Before working it out, have your child point up or down to show which way the water will go.',
    },
  },
  createInitialMove: ({ vessels }) => createMove(vessels.map(({ initialAmount }) => initialAmount)),
  createRetryMove: (_data, { amounts }) => createMove(amounts),
  judgeMove,
};
