import { createRange } from '../../engine/arrays';
import type { ItemContent } from '../types';
import { createData, createMove, type CapacityData, type CapacityMove, type Vessel } from './model';

type Content = ItemContent<CapacityData, CapacityMove>;

interface JarSize {
  capacity: number;
  width: number;
}

/** Square scene units per cup. Three jars share the table, so they are drawn smaller. */
const CUP_AREAS = { single: 1800, compared: 1050 };

function createJar({ capacity, width }: JarSize, cupArea: number): Vessel {
  return {
    shape: 'jar',
    capacity,
    step: 1,
    labelInterval: capacity,
    initialAmount: 0,
    width,
    height: (capacity * cupArea) / width,
  };
}

export function createPourCupsItem(target: number): Content {
  const jug: Vessel = { ...createJar({ capacity: 10, width: 100 }, CUP_AREAS.single), shape: 'jug' };
  return {
    text: `The recipe needs ${target} cups.\nPour them into the jug.`,
    hint: 'Each cup lifts the potion by one mark. Count the marks up from the bottom.',
    steps: [
      { text: 'Pour 1 cup. The potion rises to the first mark.', move: createMove([1]) },
      {
        text: `Count on as you pour: ${createRange(target - 1, 2).join(', ')}. Stop at ${target} cups.`,
        move: createMove([target]),
        focus: 'marks',
      },
    ],
    answer: `${target} cups`,
    mathKey: `pour ${target} cups`,
    data: createData({ task: 'pour', unit: 'cup', vessels: [jug], target }),
  };
}

export function createCountCupsItem(size: JarSize): Content {
  const { capacity } = size;
  return {
    text: 'Fill the jar to the top.\nHow many cups does it hold?',
    summary: 'Fill a jar cup by cup. How many cups does it hold?',
    hint: 'Tap the jar until it is full. Then count the empty cups.',
    steps: [
      { text: 'Pour 1 cup. Keep the empty cup, so we can count it.', move: createMove([1]) },
      { text: 'Keep pouring until the jar is full.', move: createMove([capacity]) },
      {
        text: `Count the empty cups. The jar holds ${capacity} cups.`,
        move: createMove([capacity], String(capacity)),
      },
    ],
    answer: `${capacity} cups`,
    mathKey: `count ${capacity} cups`,
    data: createData({
      task: 'count',
      unit: 'cup',
      vessels: [createJar(size, CUP_AREAS.single)],
      target: capacity,
    }),
  };
}

export function createCompareJarsItem(sizes: JarSize[], comparison: 'most' | 'least'): Content {
  const vessels = sizes.map((size) => createJar(size, CUP_AREAS.compared));
  const capacities = sizes.map(({ capacity }) => capacity);
  const findExtreme = comparison === 'most' ? Math.max : Math.min;
  const target = findExtreme(...capacities);
  const extremeHeight = findExtreme(...vessels.map(({ height }) => height));
  const slipValues = vessels
    .filter(({ height }) => height === extremeHeight)
    .map(({ capacity }) => ({ value: capacity, slipId: 'judges-by-height' }));
  const fillSteps = capacities.map((capacity, lastIndex) => ({
    text: `Fill the ${lastIndex === 0 ? 'first' : 'next'} jar. It holds ${capacity} cups.`,
    move: createMove(capacities.map((amount, index) => (index <= lastIndex ? amount : 0))),
  }));
  return {
    text: `Fill the jars. Then pick the one that holds the ${comparison}.`,
    summary: `Which of three differently shaped jars holds the ${comparison}?`,
    hint: 'Tap each jar until it is full. Then compare how many cups went in.',
    steps: [
      ...fillSteps,
      {
        text: `${target} cups is the ${comparison}. Counting cups tells us for sure.`,
        move: { ...createMove(capacities), pickedIndex: capacities.indexOf(target) },
      },
    ],
    answer: `the jar that holds ${target} cups`,
    mathKey: `${comparison} of ${capacities.join()}`,
    data: createData({ task: 'choose', unit: 'cup', vessels, target, slipValues }),
  };
}
