import { createRange } from '../../engine/arrays';
import {
  createBottlingStep,
  createItem,
  createJugs,
  createScaleStep,
  formatLiters,
  type Content,
} from './literItems';
import { createMove, type JugScale } from './model';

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
      task: 'bottle',
      vessels: createJugs(scale, [amount]),
      target,
      slipValues: [{ value: amount + usedAmount, slipId: 'opposite-operation' }],
    },
    {
      text: `A spell uses ${formatLiters(usedAmount)}.\nGet bottles for the rest.`,
      summary: `A jug has ${formatLiters(amount)}. How many are left after using ${usedAmount}?`,
      hint: `Read the jug first. Then count down ${usedAmount} spaces.`,
      steps: [
        { text: `Read the jug. It has ${formatLiters(amount)}.`, move: createMove([amount]), focus: 'marks' },
        {
          text: `Pour out ${formatLiters(usedAmount)}. ${amount} − ${usedAmount} = ${target}.`,
          move: createMove([target]),
          focus: 'marks',
        },
        createBottlingStep([target]),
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
      task: 'bottle',
      vessels: createJugs(scale, amounts),
      target,
      slipValues: [{ value: Math.abs(firstAmount - secondAmount), slipId: 'opposite-operation' }],
    },
    {
      text: 'How many liters in all?\nGet just enough bottles.',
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
          move: createMove(amounts),
          focus: 'marks',
        },
        createBottlingStep(amounts),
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
