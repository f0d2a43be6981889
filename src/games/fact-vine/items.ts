import type { Random } from '../../engine/random';
import { formatList } from '../../engine/words';
import type { ItemContent, Step } from '../types';
import { EMPTY_LEAF, formatLeaf, sortSeeds, type FactVineData, type FactVineMove, type Leaf } from './model';

export type Parts = [number, number];
export type Content = ItemContent<FactVineData, FactVineMove>;

interface Sentence {
  leaf: Leaf;
  /** Why the sentence is true, as a worked step says it. */
  reason: string;
}

interface Family {
  sum: Sentence;
  swappedSum: Sentence;
  difference: Sentence;
  swappedDifference: Sentence;
}

function createFamily([partA, partB]: Parts): Family {
  const whole = partA + partB;
  return {
    sum: {
      leaf: { first: partA, sign: '+', second: partB, result: whole },
      reason: 'The two parts make the whole.',
    },
    swappedSum: {
      leaf: { first: partB, sign: '+', second: partA, result: whole },
      reason: 'Swap the parts. The whole is the same.',
    },
    difference: {
      leaf: { first: whole, sign: '−', second: partA, result: partB },
      reason: 'Start with the whole. Take a part away.',
    },
    swappedDifference: {
      leaf: { first: whole, sign: '−', second: partB, result: partA },
      reason: 'Take the other part from the whole.',
    },
  };
}

interface VineOptions extends Pick<Content, 'text' | 'hint'> {
  /** Sentences that are on the vine from the start. */
  given?: Sentence[];
  /** One solution for the remaining leaves. */
  open: Sentence[];
  areSignsGiven?: boolean;
}

function createVineItem(
  [partA, partB]: Parts,
  random: Random,
  { text, hint, given = [], open, areSignsGiven }: VineOptions,
): Content {
  const whole = partA + partB;
  const seeds = random.shuffleElements([partA, partB, whole]);
  const listLeaves = (solvedCount: number): Leaf[] => [
    ...given.map(({ leaf }) => leaf),
    ...open.map(({ leaf }, index) =>
      index < solvedCount ? leaf : { ...EMPTY_LEAF, sign: areSignsGiven ? leaf.sign : null },
    ),
  ];
  const createStep = (stepText: string, solvedCount: number, focus: string): Step<FactVineMove> => ({
    text: stepText,
    focus,
    move: { leaves: listLeaves(solvedCount), digits: '' },
  });
  const summary = `${text.replace('\n', ' ')} Use ${formatList(seeds.map(String))}.`;
  return {
    text,
    spoken: summary,
    summary,
    hint,
    steps: [
      createStep(
        `The biggest seed, ${whole}, is the whole. ${partA} and ${partB} are its parts.`,
        0,
        'parts',
      ),
      ...open.map(({ leaf, reason }, index) =>
        createStep(`${reason} ${formatLeaf(leaf)}.`, index + 1, `leaf-${given.length + index}`),
      ),
    ],
    answer: open.map(({ leaf }) => formatLeaf(leaf)).join(', '),
    mathKey: sortSeeds(seeds).join(),
    data: { seeds, hiddenSeed: null, leaves: listLeaves(0) },
  };
}

const SUM_HINT = 'Which seed is the whole? The two smaller seeds join up to make it, in either order.';
const FAMILY_HINT = 'The biggest seed is the whole. Adding ends with the whole. Taking away starts with it.';

export function createTwoSumsItem(parts: Parts, random: Random): Content {
  const { sum, swappedSum } = createFamily(parts);
  return createVineItem(parts, random, {
    text: 'Grow two different\nadding facts.',
    hint: SUM_HINT,
    open: [sum, swappedSum],
    areSignsGiven: true,
  });
}

export function createTurnaroundItem(parts: Parts, random: Random): Content {
  const { sum, swappedSum } = createFamily(parts);
  return createVineItem(parts, random, {
    text: `${formatLeaf(sum.leaf)}.\nGrow its turnaround fact.`,
    hint: SUM_HINT,
    given: [sum],
    open: [swappedSum],
    areSignsGiven: true,
  });
}

export function createTwoDifferencesItem(parts: Parts, random: Random): Content {
  const { sum, swappedSum, difference, swappedDifference } = createFamily(parts);
  return createVineItem(parts, random, {
    text: 'Grow the other two\nfacts in this family.',
    hint: 'Both adding facts are there. Now start with the whole and take a part away.',
    given: [sum, swappedSum],
    open: [difference, swappedDifference],
  });
}

export function createWholeFamilyItem(parts: Parts, random: Random): Content {
  const { sum, swappedSum, difference, swappedDifference } = createFamily(parts);
  return createVineItem(parts, random, {
    text: 'Grow all four\nfacts in this family.',
    hint: FAMILY_HINT,
    open: [sum, swappedSum, difference, swappedDifference],
  });
}

export function createFromDifferenceItem(parts: Parts, random: Random): Content {
  const { sum, swappedSum, difference, swappedDifference } = createFamily(parts);
  return createVineItem(parts, random, {
    text: 'Grow the other three\nfacts in this family.',
    hint: FAMILY_HINT,
    given: [difference],
    open: [swappedDifference, sum, swappedSum],
  });
}

export function createDoublesItem(parts: Parts, random: Random): Content {
  const { sum, difference } = createFamily(parts);
  return createVineItem(parts, random, {
    text: 'Doubles! Grow both\nfacts in this family.',
    hint: FAMILY_HINT,
    open: [sum, difference],
  });
}

/** Works a full leaf: by tens and then ones where its second number has both, and otherwise in one step. */
function explainCalculation(leaf: Leaf): string {
  const first = Number(leaf.first);
  const ones = Number(leaf.second) % 10;
  const tens = Number(leaf.second) - ones;
  if (tens === 0 || ones === 0) return `Now work it out. ${formatLeaf(leaf)}.`;
  const subtotal = leaf.sign === '+' ? first + tens : first - tens;
  return `Tens first: ${formatLeaf({ ...leaf, second: tens, result: subtotal })}. Then ones: ${formatLeaf({ ...leaf, first: subtotal, second: ones })}.`;
}

/** `solving` is the related sentence whose result is the hidden seed. */
function createHiddenSeedItem(
  parts: Parts,
  random: Random,
  hint: string,
  [given, solving, other]: [Sentence, Sentence, Sentence],
): Content {
  const hiddenSeed = solving.leaf.result;
  const question = formatLeaf(given.leaf, hiddenSeed);
  const instruction = 'Grow its family to solve it.';
  const item = createVineItem(parts, random, {
    text: `${question}\n${instruction}`,
    hint,
    given: [given],
    open: [solving, other],
    areSignsGiven: true,
  });
  const leaves = [given.leaf, solving.leaf, ...item.data.leaves.slice(-1)];
  const digits = String(hiddenSeed);
  const role =
    solving.leaf.sign === '+'
      ? 'We know both parts. The mystery seed is the whole.'
      : 'We know the whole and one part. The mystery seed is the other part.';
  return {
    ...item,
    spoken: `${question}? ${instruction}`,
    summary: question,
    steps: [
      { text: role, focus: 'parts', move: { leaves: item.data.leaves, digits: '' } },
      {
        text: `${solving.reason} ${formatLeaf(solving.leaf, hiddenSeed)}`,
        focus: 'leaf-1',
        move: { leaves, digits: '' },
      },
      { text: explainCalculation(solving.leaf), focus: 'leaf-1', move: { leaves, digits } },
      {
        text: `${other.reason} ${formatLeaf(other.leaf)}.`,
        focus: 'leaf-2',
        move: { leaves: [given.leaf, solving.leaf, other.leaf], digits },
      },
    ],
    answer: digits,
    data: { ...item.data, hiddenSeed },
  };
}

export function createHiddenPartItem(parts: Parts, random: Random): Content {
  const { sum, difference, swappedDifference } = createFamily(parts);
  const hint = 'The mystery seed is a part. Start with the whole and take away the part you know.';
  return createHiddenSeedItem(parts, random, hint, [sum, difference, swappedDifference]);
}

export function createHiddenWholeItem(parts: Parts, random: Random): Content {
  const { sum, swappedSum, difference } = createFamily(parts);
  const hint = 'The mystery seed is the whole. Put the two parts back together to find it.';
  return createHiddenSeedItem(parts, random, hint, [difference, sum, swappedSum]);
}
