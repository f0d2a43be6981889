import { createRange } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import type { ItemContent, Step } from '../types';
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

type Content = ItemContent<CapacityData, CapacityMove>;

const JUG_WIDTHS = { single: 140, paired: 88 };

function formatLiters(amount: number): string {
  return formatCount(amount, 'liter');
}

function createJugs(scale: JugScale, initialAmounts: number[]): Vessel[] {
  const width = initialAmounts.length === 1 ? JUG_WIDTHS.single : JUG_WIDTHS.paired;
  return initialAmounts.map((initialAmount) => ({
    ...scale,
    shape: 'jug',
    initialAmount,
    width,
    height: JUG_HEIGHT,
  }));
}

function createItem(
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

function createScaleStep({ step, labelInterval }: JugScale, amounts: number[]): Step<CapacityMove> {
  return {
    text: `${labelInterval / step} spaces make ${formatLiters(labelInterval)}, so each space is ${formatLiters(step)}.`,
    move: createMove(amounts),
    focus: 'marks',
  };
}

function describeCounting(scale: JugScale, amount: number): string {
  const { label, spaceCount } = locateAmount(scale, amount);
  const counts = createRange(spaceCount, 1).map((index) => label + index * scale.step);
  return `Count up from ${label}: ${counts.join(', ')}.`;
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
    { task: 'read', vessels: createJugs(scale, [target]), target, slipValues },
    {
      text: 'How many liters of potion are in the jug?',
      summary: `Read a jug with a mark for every ${formatLiters(scale.step)}.`,
      hint: getScaleHint(scale),
      steps: [
        createScaleStep(scale, [target]),
        {
          text: `${describeCounting(scale, target)} The jug has ${formatLiters(target)}.`,
          move: createMove([target], String(target)),
          focus: 'marks',
        },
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
    { task: 'read', vessels, target, tolerance: 1 },
    {
      text: `This jug can hold ${formatLiters(capacity)}. About how many are in it now?`,
      summary: `Estimate the liters in a partly filled ${capacity}-liter jug.`,
      hint: 'How many liters would come halfway up? Is the potion above or below halfway?',
      steps: [
        {
          text: `Halfway up is half of ${capacity}. That is ${formatLiters(half)}.`,
          move: createMove([target]),
          focus: 'marks',
        },
        {
          text: `The potion is ${position} halfway. It is about ${formatLiters(target)}.`,
          move: createMove([target], String(target)),
          focus: 'marks',
        },
      ],
      mathKey: `${target} of ${capacity}`,
    },
  );
  return { ...item, answer: `about ${item.answer}` };
}

export function createTopUpItem(scale: JugScale, cauldronAmount: number, target: number): Content {
  const total = cauldronAmount + target;
  return createItem(
    {
      task: 'pour',
      vessels: createJugs(scale, [0]),
      target,
      cauldronAmount,
      slipValues: [{ value: total, slipId: 'total-for-part' }],
    },
    {
      text: `The pot has ${formatLiters(cauldronAmount)}. It needs ${total} in all. Pour what is missing.`,
      hint: `Count up from ${cauldronAmount} to ${total}. How many liters is that?`,
      steps: [
        {
          text: `Take away what the pot already has: ${total} − ${cauldronAmount} = ${target}.`,
          move: createMove([0]),
        },
        {
          text: `Pour ${formatLiters(target)}. Check it: ${cauldronAmount} + ${target} = ${total}.`,
          move: createMove([target]),
          focus: 'marks',
        },
      ],
      mathKey: `${total} - ${cauldronAmount}`,
    },
  );
}

export function createTakeAwayItem(scale: JugScale, amount: number, usedAmount: number): Content {
  const target = amount - usedAmount;
  return createItem(
    {
      task: 'read',
      vessels: createJugs(scale, [amount]),
      target,
      leftoverAmount: target,
      slipValues: [{ value: amount + usedAmount, slipId: 'opposite-operation' }],
    },
    {
      text: `A spell uses ${formatLiters(usedAmount)} from this jug. How many liters will be left?`,
      summary: `A jug has ${formatLiters(amount)}. How many are left after using ${usedAmount}?`,
      hint: `Read the jug first. Then count down ${usedAmount} spaces.`,
      steps: [
        { text: `Read the jug. It has ${formatLiters(amount)}.`, move: createMove([amount]), focus: 'marks' },
        {
          text: `Pour out ${formatLiters(usedAmount)}. ${amount} − ${usedAmount} = ${target}.`,
          move: createMove([target], String(target)),
          focus: 'marks',
        },
      ],
      mathKey: `${amount} - ${usedAmount}`,
    },
  );
}

export function createTotalItem(scale: JugScale, firstAmount: number, secondAmount: number): Content {
  const amounts = [firstAmount, secondAmount];
  const target = firstAmount + secondAmount;
  return createItem(
    {
      task: 'read',
      vessels: createJugs(scale, amounts),
      target,
      slipValues: [{ value: Math.abs(firstAmount - secondAmount), slipId: 'opposite-operation' }],
    },
    {
      text: 'Both jugs go in the pot.\nHow many liters is that in all?',
      summary: `Two jugs show ${firstAmount} and ${secondAmount} liters. How many liters in all?`,
      hint: 'Read each jug. Then put the two numbers together.',
      steps: [
        {
          text: `One jug has ${formatLiters(firstAmount)}. The other has ${formatLiters(secondAmount)}.`,
          move: createMove(amounts),
          focus: 'marks',
        },
        {
          text: `${firstAmount} + ${secondAmount} = ${target}. That is ${formatLiters(target)} in all.`,
          move: createMove(amounts, String(target)),
          focus: 'marks',
        },
      ],
      mathKey: `${Math.min(...amounts)} + ${Math.max(...amounts)}`,
    },
  );
}

export function createPourDifferenceItem(scale: JugScale, firstAmount: number, target: number): Content {
  const difference = Math.abs(target - firstAmount);
  const [comparison, operator] = target > firstAmount ? ['more', '+'] : ['less', '−'];
  return createItem(
    {
      task: 'pour',
      vessels: createJugs(scale, [firstAmount, 0]),
      target,
      slipValues: [{ value: 2 * firstAmount - target, slipId: 'opposite-operation' }],
    },
    {
      text: `Give the empty jug ${formatLiters(difference)} ${comparison} than the other jug.`,
      summary: `Pour ${formatLiters(difference)} ${comparison} than ${formatLiters(firstAmount)}.`,
      hint: 'First pour until the two jugs are level. Should you go up or down from there? How far?',
      steps: [
        {
          text: `The first jug has ${formatLiters(firstAmount)}. Pour the same.`,
          move: createMove([firstAmount, firstAmount]),
          focus: 'marks',
        },
        {
          text: `Now make it ${formatLiters(difference)} ${comparison}. ${firstAmount} ${operator} ${difference} = ${target}.`,
          move: createMove([firstAmount, target]),
          focus: 'marks',
        },
      ],
      mathKey: `${difference} ${comparison} than ${firstAmount}`,
    },
  );
}

export function createCombineItem(scale: JugScale, firstAmount: number, target: number): Content {
  const total = firstAmount + target;
  return createItem(
    {
      task: 'pour',
      vessels: createJugs(scale, [firstAmount, 0]),
      target,
      slipValues: [{ value: total, slipId: 'total-for-part' }],
    },
    {
      text: `Pour until the two jugs have ${formatLiters(total)} in all.`,
      summary: `One jug shows ${formatLiters(firstAmount)}. Pour another to make ${total} in all.`,
      hint: `Read the first jug. Then count on as you pour, until you reach ${total}.`,
      steps: [
        createScaleStep(scale, [firstAmount, 0]),
        {
          text: `The first jug has ${formatLiters(firstAmount)}. ${total} − ${firstAmount} = ${target}.`,
          move: createMove([firstAmount, 0]),
          focus: 'marks',
        },
        {
          text: `Pour ${formatLiters(target)}. Check it: ${firstAmount} + ${target} = ${total}.`,
          move: createMove([firstAmount, target]),
          focus: 'marks',
        },
      ],
      mathKey: `${total} - ${firstAmount}`,
    },
  );
}

export function createBatchesItem(scale: JugScale, spellCount: number, amountPerSpell: number): Content {
  const target = spellCount * amountPerSpell;
  const sum = createRange(spellCount)
    .map(() => amountPerSpell)
    .join(' + ');
  return createItem(
    { task: 'pour', vessels: createJugs(scale, [0]), target },
    {
      text: `Each spell needs ${formatLiters(amountPerSpell)}.\nPour enough for ${spellCount} spells.`,
      hint: `Skip count by ${amountPerSpell}, once for each spell. Then find that amount on the jug.`,
      steps: [
        createScaleStep(scale, [0]),
        {
          text: `Pour ${formatLiters(amountPerSpell)} for the first spell.`,
          move: createMove([amountPerSpell]),
          focus: 'marks',
        },
        { text: `Do that for each spell: ${sum} = ${target}.`, move: createMove([target]), focus: 'marks' },
      ],
      mathKey: `${spellCount} x ${amountPerSpell}`,
    },
  );
}
