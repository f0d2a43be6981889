import { getElement } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import type { GameRules, ItemKind, ItemRequest, Verdict } from '../types';
import {
  createDoublesItem,
  createFromDifferenceItem,
  createHiddenPartItem,
  createHiddenWholeItem,
  createTurnaroundItem,
  createTwoDifferencesItem,
  createTwoSumsItem,
  createWholeFamilyItem,
  type Content,
  type Parts,
} from './items';
import {
  formatLeaf,
  isHiddenSeedWrong,
  listEmptySlots,
  listLeafStatuses,
  type FactVineData,
  type FactVineMove,
} from './model';

interface NumberRange {
  standard: string;
  pickParts(request: ItemRequest): Parts;
}

function pickUnequalParts(random: Random, whole: number, maxPart: number): Parts {
  const larger = random.pickInteger(Math.floor(whole / 2) + 1, maxPart);
  return random.pickBoolean() ? [larger, whole - larger] : [whole - larger, larger];
}

const TO_10: NumberRange = {
  standard: '2.OA.2',
  pickParts: ({ random, isEasy }) => {
    const whole = random.pickInteger(3, isEasy ? 7 : 10);
    return pickUnequalParts(random, whole, whole - 1);
  },
};

const TO_20: NumberRange = {
  standard: '2.OA.2',
  pickParts: ({ random, isEasy }) => pickUnequalParts(random, random.pickInteger(11, isEasy ? 13 : 17), 9),
};

const DOUBLES: NumberRange = {
  standard: '2.OA.2',
  pickParts: ({ random, isEasy }) => {
    const part = random.pickInteger(4, isEasy ? 7 : 10);
    return [part, part];
  },
};

const TO_100: NumberRange = {
  standard: '2.NBT.5',
  pickParts: ({ random, isEasy }) => {
    if (isEasy) return [10 * random.pickInteger(1, 4), random.pickInteger(11, 19)];
    const whole = random.pickInteger(30, 100);
    return pickUnequalParts(random, whole, whole - 11);
  },
};

function defineKind(
  id: string,
  range: NumberRange,
  createItem: (parts: Parts, random: Random) => Content,
): ItemKind<FactVineData, FactVineMove> {
  return {
    id,
    standards: [range.standard],
    generate: (request) => createItem(range.pickParts(request), request.random),
  };
}

/** The result of applying the given sentence's own sign to the two visible seeds. */
function computeWithGivenSign({ seeds, hiddenSeed, leaves }: FactVineData): number {
  const visibleSeeds = seeds.filter((seed) => seed !== hiddenSeed);
  const larger = Math.max(...visibleSeeds);
  const smaller = Math.min(...visibleSeeds);
  return getElement(leaves, 0).sign === '+' ? larger + smaller : larger - smaller;
}

function judgeMove(data: FactVineData, move: FactVineMove): Verdict {
  const { leaves, digits } = move;
  if (listEmptySlots(leaves).length > 0)
    return { outcome: 'incomplete', prompt: 'Fill every empty spot on the leaves first.' };
  if (data.hiddenSeed !== null && digits === '')
    return { outcome: 'incomplete', prompt: 'What number is the mystery seed? Tap the number keys.' };
  const statuses = listLeafStatuses(data.seeds, leaves);
  const wrongIndex = statuses.findIndex((status) => status !== 'true');
  if (wrongIndex >= 0) {
    const childAnswer = formatLeaf(getElement(leaves, wrongIndex), data.hiddenSeed, digits);
    return { outcome: 'wrong', childAnswer, slipId: statuses[wrongIndex] };
  }
  if (!isHiddenSeedWrong(data, move)) return { outcome: 'right' };
  const slipId = Number(digits) === computeWithGivenSign(data) ? 'operation-not-reversed' : undefined;
  return { outcome: 'wrong', childAnswer: digits, slipId };
}

/** Keeps the true leaves, so the child rebuilds only the ones that wilted. */
function createRetryMove(data: FactVineData, { leaves }: FactVineMove): FactVineMove {
  const statuses = listLeafStatuses(data.seeds, leaves);
  return {
    leaves: leaves.map((leaf, index) => (statuses[index] === 'true' ? leaf : getElement(data.leaves, index))),
    digits: '',
  };
}

export const rules: GameRules<FactVineData, FactVineMove> = {
  levels: [
    {
      objective: 'Grow two adding facts from three seeds.',
      kinds: [
        defineKind('two-sums', TO_10, createTwoSumsItem),
        defineKind('turnaround', TO_10, createTurnaroundItem),
      ],
    },
    {
      objective: 'Grow all four facts in a family.',
      kinds: [
        defineKind('two-differences', TO_10, createTwoDifferencesItem),
        defineKind('whole-family', TO_10, createWholeFamilyItem),
      ],
    },
    {
      objective: 'Grow families to 20, and doubles too.',
      kinds: [
        defineKind('whole-family', TO_20, createWholeFamilyItem),
        defineKind('two-differences', TO_20, createTwoDifferencesItem),
        defineKind('from-difference', TO_20, createFromDifferenceItem),
        defineKind('doubles', DOUBLES, createDoublesItem),
      ],
    },
    {
      objective: 'Find mystery seeds, up to 100.',
      kinds: [
        defineKind('hidden-part-to-20', TO_20, createHiddenPartItem),
        defineKind('hidden-part', TO_100, createHiddenPartItem),
        defineKind('hidden-whole', TO_100, createHiddenWholeItem),
        defineKind('from-difference', TO_100, createFromDifferenceItem),
      ],
    },
  ],
  slips: {
    'part-minus-whole': {
      hint: 'We take away from the whole, not from a part. Which seed is the whole?',
      description: 'Subtracting from a part instead of from the whole',
      activity:
        'Put out 3 crackers and ask your child to hand you 8. Why not? Now put out 8 and ask for 3. Say the number sentence together.',
    },
    'whole-as-addend': {
      hint: 'We add the parts to make the whole. Which two seeds are the parts?',
      description: 'Adding the whole to one of its parts',
      activity:
        'Put 3 grapes on one plate and 5 on another, then tip both into a bowl. Which numbers were the parts, and which is the whole?',
    },
    'sentence-repeated': {
      hint: 'Two leaves say the same thing! Every leaf needs its own fact. What could you change?',
      description: 'Writing the same fact twice',
      activity:
        'Write 4, 5, 9, +, − and = on scraps of paper. Take turns sliding them into a true sentence that nobody has made yet.',
    },
    'seed-reused': {
      hint: 'One leaf left a seed out. Every fact in a family uses all three seeds.',
      description: 'Leaving one of the three numbers out of a fact',
      activity:
        'Label three cups 2, 6 and 8. Line them up to tell an adding story, then a take-away story. All three cups must be in each one.',
    },
    'operation-not-reversed': {
      hint: 'The bottom leaf can fool you! Find a leaf that ends with the mystery seed, and work that one out.',
      description: 'Following the sign in a missing-number sentence instead of undoing it',
      activity:
        'Count 12 beans together, then hide some under a cup and leave 7 out. How many are hiding? Could it be more than 12?',
    },
  },
  createInitialMove: ({ leaves }) => ({ leaves, digits: '' }),
  createRetryMove,
  judgeMove,
};
