import { getElement } from '../../engine/arrays';
import type { GameRules, ItemKind, Verdict } from '../types';
import { generateOneStepItem, generateTwoStepItem, type StoryOptions } from './items';
import type { StoryData, StoryMove } from './model';
import {
  createEmptyMove,
  fitsStory,
  formatSentence,
  isSentenceComplete,
  isSentenceTrue,
  listPlacedUnknowns,
  listRunningTotals,
} from './sentence';
import type { SituationId } from './situations';

/** Returns what the opposite of the needed operation makes of a one-step story's two numbers. */
function getOppositeAnswer({ quantities }: StoryData): number {
  const [first = 0, second = 0] = quantities.filter(({ isUnknown }) => !isUnknown).map(({ value }) => value);
  const isSumNeeded = quantities.some(({ value }) => value === first + second);
  return isSumNeeded ? Math.abs(first - second) : first + second;
}

function findSlipId(data: StoryData, move: StoryMove, answer: number): string {
  const storyTotals = listRunningTotals(
    data.quantities.map(({ value }) => value),
    data.operators,
  );
  if (storyTotals.length === 2 && answer === storyTotals[0]) return 'stops-after-one-step';
  if (data.hasMisleadingKeyword && answer === getOppositeAnswer(data)) return 'follows-keyword';
  return fitsStory(data, move) ? 'miscalculated' : 'sentence-mismatch';
}

function judgeMove(data: StoryData, move: StoryMove): Verdict {
  if (!isSentenceComplete(move))
    return { outcome: 'incomplete', prompt: 'Fill every space in your number sentence.' };
  const entries = listPlacedUnknowns(data, move).map((quantityIndex) => move.entries[quantityIndex] ?? '');
  if (entries.includes(''))
    return { outcome: 'incomplete', prompt: 'Tap the number keys to fill in the mystery card.' };
  if (entries.length > 1 && entries.includes('0'))
    return { outcome: 'incomplete', prompt: 'They each have some, so nobody has zero.' };
  if (fitsStory(data, move) && isSentenceTrue(data, move)) return { outcome: 'right' };
  return {
    outcome: 'wrong',
    childAnswer: formatSentence(data, move),
    slipId: findSlipId(data, move, Number(getElement(entries, 0))),
  };
}

const RESULTS_TO_20: StoryOptions = {
  wholeRange: [6, 20],
  easyWholeRange: [4, 10],
  minPart: 1,
  topics: ['counts'],
};
// "Some" stands for at least two.
const PARTS_TO_20: StoryOptions = {
  wholeRange: [8, 20],
  easyWholeRange: [5, 10],
  minPart: 2,
  topics: ['counts'],
};
const MIXED_TO_100: StoryOptions = {
  wholeRange: [21, 99],
  easyWholeRange: [12, 30],
  minPart: 4,
  topics: ['counts', 'counts', 'lengths'],
};
const LENGTHS_TO_100: StoryOptions = { ...MIXED_TO_100, topics: ['lengths'] };

function defineKinds(options: StoryOptions, situationIds: SituationId[]): ItemKind<StoryData, StoryMove>[] {
  const standards = options.topics.includes('counts') ? ['2.OA.1'] : ['2.OA.1', '2.MD.5'];
  return situationIds.map((id) => ({
    id,
    standards,
    generate: (request) => generateOneStepItem(request, id, options),
  }));
}

export const rules: GameRules<StoryData, StoryMove> = {
  levels: [
    {
      objective: 'Tell a story with numbers, and find how it ends.',
      kinds: defineKinds(RESULTS_TO_20, ['add-to/result', 'take-from/result', 'put-together/total']),
    },
    {
      objective: 'Find the missing part of a story.',
      kinds: defineKinds(PARTS_TO_20, [
        'add-to/change',
        'take-from/change',
        'put-together/addend',
        'put-together/both-addends',
      ]),
    },
    {
      objective: 'Compare amounts and lengths to 100.',
      kinds: [
        ...defineKinds(MIXED_TO_100, [
          'compare/difference/more',
          'compare/difference/fewer',
          'compare/bigger/more',
          'compare/smaller/fewer',
        ]),
        ...defineKinds(LENGTHS_TO_100, ['take-from/change']),
      ],
    },
    {
      objective: 'Solve tricky stories, and stories with two steps.',
      kinds: [
        ...defineKinds(MIXED_TO_100, [
          'add-to/start',
          'take-from/start',
          'compare/bigger/fewer',
          'compare/smaller/more',
        ]),
        { id: 'two-step', standards: ['2.OA.1'], generate: generateTwoStepItem },
      ],
    },
  ],
  slips: {
    'follows-keyword': {
      hint: 'One word can trick you! Think of the whole story. Is the mystery the biggest amount, or just a part?',
      description: 'Choosing the operation from one word, such as "more", instead of the whole story',
      activity:
        'Say: "I have 7 crackers. That is 2 more than you." Before any math, ask who has more. Then lay out both rows to check.',
    },
    'stops-after-one-step': {
      hint: 'That is just the first step. One more thing happens in the story. Keep going!',
      description: 'Stopping after the first step of a two-step story',
      activity:
        'Put 8 grapes on a plate. Add 4, then eat 3. Have your child retell it with "first" and "then", giving the count after each step.',
    },
    'sentence-mismatch': {
      hint: 'Your cards tell a different story. Which amount is the biggest? Check your sign and the order.',
      description: 'Writing a number sentence that does not match the story',
      activity:
        'Act out a short story with spoons, hiding the unknown amount under a towel. Have your child write it down with a box for the towel.',
    },
    miscalculated: {
      hint: 'Your cards fit the story! Now check your number. Are both sides equal?',
      description: 'Setting up the story correctly, then slipping in the calculation',
      activity:
        'Write 9 + ? = 14. Have your child guess, then test the guess with beans: are there as many on each side of the equals sign?',
    },
  },
  createInitialMove: createEmptyMove,
  createRetryMove: (data, wrongMove) => {
    const { terms, operators } = fitsStory(data, wrongMove) ? wrongMove : createEmptyMove(data);
    return { terms, operators, entries: {}, isSecondTry: true };
  },
  judgeMove,
};
