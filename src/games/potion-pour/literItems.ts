import { createRange, sumValues } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import type { ItemContent, Step } from '../types';
import { listFewestBottles } from './bottling';
import { JUG_HEIGHT } from './layout';
import {
  createData,
  createMove,
  locateAmount,
  type CapacityData,
  type CapacityMove,
  type JugScale,
  type Vessel,
} from './model';

export type Content = ItemContent<CapacityData, CapacityMove>;

const JUG_WIDTHS = { single: 140, paired: 88 };

export function formatLiters(amount: number): string {
  return formatCount(amount, 'liter');
}

export function createJugs(scale: JugScale, initialAmounts: number[]): Vessel[] {
  const width = initialAmounts.length === 1 ? JUG_WIDTHS.single : JUG_WIDTHS.paired;
  return initialAmounts.map((initialAmount) => ({
    ...scale,
    shape: 'jug',
    initialAmount,
    width,
    height: JUG_HEIGHT,
  }));
}

export function createItem(
  fields: Parameters<typeof createData>[0],
  content: Omit<Content, 'data' | 'answer'>,
): Content {
  return { ...content, answer: formatLiters(fields.target), data: createData(fields) };
}

function getScaleHint({ step, labelInterval }: JugScale): string {
  return step === 1
    ? 'Not every mark has a number. Start at one that does, and count on.'
    : `Count the spaces from the bottom up to ${labelInterval}. Do the marks count by 2, by 5 or by 10?`;
}

export function createScaleStep({ step, labelInterval }: JugScale, amounts: number[]): Step<CapacityMove> {
  return {
    text: `${labelInterval / step} spaces make ${formatLiters(labelInterval)}, so each space is ${formatLiters(step)}.`,
    move: createMove(amounts),
    focus: 'marks',
  };
}

/** The last step of a `bottle` item. The jugs hold `amounts`, which add up to the answer. */
export function createBottlingStep(amounts: number[]): Step<CapacityMove> {
  const total = sumValues(amounts);
  return {
    text: `Get bottles that hold ${formatLiters(total)} in all.`,
    move: { ...createMove(amounts), bottleSizes: listFewestBottles(total) },
    focus: 'marks',
  };
}

function describeCounting(scale: JugScale, amount: number): string {
  const { label, spaceCount } = locateAmount(scale, amount);
  const counts = createRange(spaceCount, 1).map((index) => label + index * scale.step);
  return `Start at ${label} and count up: ${counts.join(', ')}.`;
}

/** `target` must not be a numbered mark. */
export function createFillItem(scale: JugScale, target: number): Content {
  const { label } = locateAmount(scale, target);
  const slipValues = [label + (target - label) * scale.step, target * scale.step].map((value) => ({
    value,
    slipId: 'mark-as-one',
  }));
  return createItem(
    { task: 'pour', vessels: createJugs(scale, [0]), target, slipValues },
    {
      text: `Pour ${formatLiters(target)} of potion into the jug.`,
      summary: `Pour ${formatLiters(target)} into a jug with a mark for every ${formatLiters(scale.step)}.`,
      hint: getScaleHint(scale),
      steps: [
        createScaleStep(scale, [0]),
        {
          text: `${describeCounting(scale, target)} Stop pouring at ${formatLiters(target)}.`,
          move: createMove([target]),
          focus: 'marks',
        },
      ],
      mathKey: `${target} by ${scale.step}`,
    },
  );
}

/** `target` must not be a numbered mark. */
export function createReadItem(scale: JugScale, target: number): Content {
  const { label, spaceCount } = locateAmount(scale, target);
  const slipValues = [label + spaceCount, target / scale.step].map((value) => ({
    value,
    slipId: 'mark-as-one',
  }));
  return createItem(
    { task: 'bottle', vessels: createJugs(scale, [target]), target, slipValues },
    {
      text: 'How many liters is this?\nGet just enough bottles.',
      summary: `Read a jug with a mark for every ${formatLiters(scale.step)}.`,
      hint: getScaleHint(scale),
      steps: [
        createScaleStep(scale, [target]),
        {
          text: `${describeCounting(scale, target)} The jug has ${formatLiters(target)}.`,
          move: createMove([target]),
          focus: 'marks',
        },
        createBottlingStep([target]),
      ],
      mathKey: `${target} by ${scale.step}`,
    },
  );
}

export function createEstimateItem(capacity: number, target: number): Content {
  const half = capacity / 2;
  const vessels = createJugs({ capacity, step: 1, labelInterval: capacity }, [target]).map((jug): Vessel => ({
    ...jug,
    shape: 'plain-jug',
  }));
  const distance = Math.abs(target - half) === 1 ? 'a little' : 'well';
  const position = target === half ? 'right at' : `${distance} ${target > half ? 'above' : 'below'}`;
  const item = createItem(
    { task: 'bottle', vessels, target, tolerance: 1 },
    {
      text: 'About how many liters?\nGet just enough bottles.',
      summary: `Estimate the liters in a partly filled ${capacity}-liter jug.`,
      hint: `A full jug has ${formatLiters(capacity)}. How many is halfway? Is the potion above or below that?`,
      steps: [
        {
          text: `Halfway up is half of ${capacity}. That is ${formatLiters(half)}.`,
          move: createMove([target]),
          focus: 'marks',
        },
        {
          text: `The potion is ${position} halfway. It is about ${formatLiters(target)}.`,
          move: createMove([target]),
          focus: 'marks',
        },
        createBottlingStep([target]),
      ],
      mathKey: `${target} of ${capacity}`,
    },
  );
  return { ...item, answer: `about ${item.answer}` };
}
