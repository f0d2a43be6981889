import type { Random } from '../../engine/random';
import type { GameRules, ItemKind } from '../types';
import { createDistanceItem, createHopItem, pickEndpoints } from './hopItems';
import { judgeMove, SLIPS } from './judge';
import {
  createCountOnItem,
  createLengthItem,
  createLine,
  createLocateItem,
  createMoreOrLessItem,
} from './landingItems';
import { EMPTY_MOVE, type NumberLine, type SkyDropData, type SkyDropMove } from './model';

type Kind = ItemKind<SkyDropData, SkyDropMove>;

const NUMBER_LINE = ['2.MD.6'];
const COUNTING = ['2.NBT.2'];
/** The first two labels establish the step. Nine ticks leave room for three-digit labels. */
const SKIP_COUNT_LABELS = [0, 1, 8];

function defineLocateKind(id: string, standards: string[], pickLine: (random: Random) => NumberLine): Kind {
  return { id, standards, generate: (request) => createLocateItem(request, pickLine(request.random)) };
}

function defineHopKind(
  id: string,
  createItem: (low: number, high: number) => ReturnType<Kind['generate']>,
): Kind {
  return {
    id,
    standards: NUMBER_LINE,
    generate: (request) => {
      const { low, high } = pickEndpoints(request);
      return createItem(low, high);
    },
  };
}

export const rules: GameRules<SkyDropData, SkyDropMove> = {
  levels: [
    {
      objective: 'Land on numbers up to 20.',
      kinds: [
        { id: 'length-from-zero', standards: NUMBER_LINE, generate: createLengthItem },
        defineLocateKind('ten-rafts', NUMBER_LINE, (random) =>
          createLine(random.pickElement([0, 10]), 1, [0, 5, 10]),
        ),
        defineLocateKind('twenty-rafts', NUMBER_LINE, () => createLine(0, 1, [0, 5, 10, 15, 20])),
        { id: 'count-on', standards: NUMBER_LINE, generate: createCountOnItem },
      ],
    },
    {
      objective: 'Land on numbers up to 100.',
      kinds: [
        defineLocateKind('between-tens', NUMBER_LINE, (random) =>
          createLine(10 * random.pickInteger(2, 9), 1, [0, 10]),
        ),
        defineLocateKind('across-a-ten', NUMBER_LINE, (random) =>
          createLine(10 * random.pickInteger(2, 8) + random.pickInteger(3, 8), 1, [0, 5, 10]),
        ),
        defineLocateKind('tens-to-100', COUNTING, (random) =>
          createLine(10 * random.pickInteger(1, 2), 10, SKIP_COUNT_LABELS),
        ),
        defineLocateKind('fives-to-100', COUNTING, (random) =>
          createLine(5 * random.pickInteger(1, 12), 5, SKIP_COUNT_LABELS),
        ),
      ],
    },
    {
      objective: 'Skip count all the way to 1000.',
      kinds: [
        defineLocateKind('across-a-hundred', COUNTING, (random) =>
          createLine(100 * random.pickInteger(1, 9) - random.pickInteger(2, 4), 1, SKIP_COUNT_LABELS),
        ),
        defineLocateKind('skip-fives', COUNTING, (random) =>
          createLine(5 * random.pickInteger(20, 192), 5, SKIP_COUNT_LABELS),
        ),
        defineLocateKind('skip-tens', COUNTING, (random) =>
          createLine(10 * random.pickInteger(10, 92), 10, SKIP_COUNT_LABELS),
        ),
        defineLocateKind('skip-hundreds', COUNTING, (random) =>
          createLine(50 * random.pickInteger(0, 4), 100, SKIP_COUNT_LABELS),
        ),
        { id: 'more-or-less', standards: ['2.NBT.8'], generate: createMoreOrLessItem },
      ],
    },
    {
      objective: 'Add and subtract by hopping tens and ones.',
      kinds: [
        defineHopKind('hop-on', createHopItem),
        defineHopKind('hop-back', (low, high) => createHopItem(high, low)),
        defineHopKind('distance', createDistanceItem),
      ],
    },
  ],
  slips: SLIPS,
  createInitialMove: () => EMPTY_MOVE,
  createRetryMove: (_data, wrongMove) => ({ ...EMPTY_MOVE, hops: wrongMove.hops }),
  judgeMove,
};
