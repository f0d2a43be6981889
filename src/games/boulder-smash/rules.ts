import type { GameRules, ItemKind, ItemRequest, Verdict } from '../types';
import { createAcrossTenItem, createPartnersItem, createTensAndOnesItem } from './items';
import {
  applyToCart,
  getAnswer,
  INITIAL_MOVE,
  splitBoulder,
  type BoulderData,
  type BoulderMove,
  type Split,
} from './model';

type Kind = ItemKind<BoulderData, BoulderMove>;

const CALCULATING = ['2.NBT.5'];
const EXPLAINING = ['2.NBT.5', '2.NBT.9'];

function definePartnersKind(id: string, pickBoulder: (request: ItemRequest) => number): Kind {
  return {
    id,
    standards: CALCULATING,
    generate: (request) => {
      const boulder = pickBoulder(request);
      return createPartnersItem(
        boulder,
        request.random.pickInteger(request.isEasy ? boulder - 3 : 1, boulder - 1),
      );
    },
  };
}

function defineTensAndOnesKind(id: 'all-tens' | 'all-ones' | 'some-tens'): Kind {
  return {
    id,
    standards: CALCULATING,
    generate: ({ random, isEasy }) => {
      const tens = random.pickInteger(2, isEasy ? 3 : 7);
      // More than 13 crystals would be too narrow to aim between.
      const ones = random.pickInteger(1, isEasy ? 5 : Math.min(9, 13 - tens));
      const pieces = {
        'all-tens': 10 * tens,
        'all-ones': ones,
        'some-tens': 10 * random.pickInteger(1, tens - 1),
      };
      return createTensAndOnesItem(10 * tens + ones, pieces[id]);
    },
  };
}

/** Ones digits whose sum passes ten, or whose difference passes zero. */
function pickOnesDigits(
  { random, isEasy }: ItemRequest,
  task: BoulderData['task'],
): Pick<BoulderData, 'cart' | 'boulder'> {
  const piece = random.pickInteger(1, isEasy ? 2 : 5);
  return {
    cart: task === 'add' ? 10 - piece : piece,
    boulder: random.pickInteger(Math.max(3, piece + 1), isEasy ? 6 : 9),
  };
}

function defineAcrossTenKind(
  task: 'add' | 'subtract',
  unknown: BoulderData['unknown'],
  limit: 20 | 100,
): Kind {
  return {
    id: `${task}-${unknown}`,
    standards: unknown === 'remainder' ? EXPLAINING : CALCULATING,
    generate: (request) => {
      const { cart, boulder } = pickOnesDigits(request, task);
      const tens = limit === 20 ? 0 : request.random.pickInteger(2, request.isEasy ? 3 : 8);
      return createAcrossTenItem({ task, unknown, boulder, cart: 10 * tens + cart });
    },
  };
}

const twoDigitBoulder: Kind = {
  id: 'two-digit-boulder',
  standards: CALCULATING,
  generate: (request) => {
    const { random, isEasy } = request;
    const task = random.pickBoolean() ? 'add' : 'subtract';
    const ones = pickOnesDigits(request, task);
    const boulderTens = random.pickInteger(1, isEasy ? 1 : 3);
    const extraTens = random.pickInteger(1, isEasy ? 2 : 8 - boulderTens);
    const cartTens = task === 'add' ? extraTens : boulderTens + 1 + extraTens;
    return createAcrossTenItem({
      task,
      unknown: 'result',
      boulder: 10 * boulderTens + ones.boulder,
      cart: 10 * cartTens + ones.cart,
    });
  },
};

function findSlipId(
  data: BoulderData,
  { loaded, remainder, doesFit }: Split,
  value: number,
): string | undefined {
  if (data.task === 'partners') {
    if (!doesFit) return 'piece-miscounted';
    return remainder >= 10 && value === Math.floor(remainder / 10) + (remainder % 10)
      ? 'tens-counted-as-ones'
      : undefined;
  }
  if (!doesFit) return 'ten-missed';
  if (data.unknown === 'remainder') {
    if (value === applyToCart(data, data.boulder)) return 'result-after-equals';
    return value === data.boulder ? 'piece-used-twice' : undefined;
  }
  if (value === applyToCart(data, loaded) || value === applyToCart(data, remainder)) return 'piece-left-out';
  return value === applyToCart(data, loaded + data.boulder) ? 'piece-used-twice' : undefined;
}

function judgeMove(data: BoulderData, { cutIndex, isSplit, digits }: BoulderMove): Verdict {
  if (!isSplit)
    return { outcome: 'incomplete', prompt: 'Slide the chisel to where the boulder should break.' };
  if (digits === '')
    return { outcome: 'incomplete', prompt: 'Tap the number keys to finish the number sentence.' };
  const split = splitBoulder(data, cutIndex);
  if (split.doesFit && Number(digits) === getAnswer(data)) return { outcome: 'right' };
  return {
    outcome: 'wrong',
    childAnswer: split.doesFit ? digits : `${digits}, from pieces of ${split.loaded} and ${split.remainder}`,
    slipId: findSlipId(data, split, Number(digits)),
  };
}

export const rules: GameRules<BoulderData, BoulderMove> = {
  levels: [
    {
      objective: 'Break numbers to 10 into partners.',
      kinds: [
        definePartnersKind('partners', ({ random, isEasy }) => random.pickInteger(4, isEasy ? 6 : 9)),
        definePartnersKind('partners-of-ten', () => 10),
      ],
    },
    {
      objective: 'Break numbers into tens and ones.',
      kinds: [
        defineTensAndOnesKind('all-tens'),
        defineTensAndOnesKind('all-ones'),
        defineTensAndOnesKind('some-tens'),
      ],
    },
    {
      objective: 'Break a number to fill a ten.',
      kinds: [defineAcrossTenKind('add', 'remainder', 20), defineAcrossTenKind('add', 'result', 20)],
    },
    {
      objective: 'Add and subtract across a ten, up to 100.',
      kinds: [
        defineAcrossTenKind('add', 'result', 100),
        defineAcrossTenKind('subtract', 'result', 100),
        defineAcrossTenKind('add', 'remainder', 100),
        defineAcrossTenKind('subtract', 'remainder', 100),
        twoDigitBoulder,
      ],
    },
  ],
  slips: {
    'piece-left-out': {
      hint: 'One piece got left out! The boulder broke into two pieces, and you need to use both.',
      description: 'Leaving out one piece after breaking a number apart',
      activity:
        'Set out 8 beans and 5 beans. Move 2 over to make a pile of ten. Are there just ten beans now? Point to the ones that still need counting.',
    },
    'piece-used-twice': {
      hint: 'One piece already got you to the ten, so do not use it again. How much of the boulder is left?',
      description: 'Using the whole number again after part of it made a ten',
      activity:
        'Put 9 crackers on a plate and 6 in your child’s hand. Fill the plate to ten. Are there still 6 in the hand? Say it together: 9 + 6 is 10 + 5.',
    },
    'ten-missed': {
      hint: 'That piece does not get the cart to a ten. Look at the ones on the cart before you aim.',
      description: 'Breaking off a piece that does not reach a ten',
      activity:
        'Cut an egg carton down to ten cups and fill some with pasta. How many more fill it? Try again with the lid closed, then peek.',
    },
    'result-after-equals': {
      hint: 'That is the final answer! But both sides must be worth the same. Which piece goes with the ten?',
      description: 'Reading the equals sign as "the answer comes next"',
      activity:
        'Put 8 and 5 raisins on one plate, and 10 on another. How many more does the second plate need so that both have the same?',
    },
    'tens-counted-as-ones': {
      hint: 'A tall crystal is worth more than one. It is a whole ten! Count the tall ones by tens.',
      description: 'Counting each ten as one',
      activity:
        'Bundle dry spaghetti into tens and lay out 4 bundles. Is that 4 pieces? Count by tens, then open a bundle to check.',
    },
    'piece-miscounted': {
      hint: 'That piece is not what the cart needs. Count the crystals carefully before you smash.',
      description: 'Miscounting the part to break off',
      activity:
        'Line up 9 raisins. Ask your child to touch and count 4, then split the line there with a spoon. How many are on each side?',
    },
  },
  createInitialMove: () => INITIAL_MOVE,
  createRetryMove: (data, { cutIndex }) => ({
    cutIndex,
    isSplit: splitBoulder(data, cutIndex).doesFit,
    digits: '',
  }),
  judgeMove,
};
