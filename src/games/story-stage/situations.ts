import type { Equation, Operator, Quantity } from './model';
import { applyOperator } from './sentence';
import type { Direction, Wording } from './wording';

export interface Story extends Equation {
  sentences: string[];
  hint: string;
  /** The first worked step: what is known and what is missing. */
  analysis: string;
  hasMisleadingKeyword: boolean;
}

/** `firstPart` + `secondPart` = `whole`. The parts differ, so no two cards show the same number. */
export interface Amounts {
  firstPart: number;
  secondPart: number;
  whole: number;
}

export interface Change {
  operator: Operator;
  amount: number;
}

type StoryBuilder = (wording: Wording, amounts: Amounts) => Story;

const CHANGE_CAPTIONS: Record<Operator, string> = { '+': 'got', '−': 'gone' };

function createQuantity(caption: string, value: number, isUnknown = false): Quantity {
  return { caption, value, isUnknown };
}

function defineChangeStory(operator: Operator, unknown: 'start' | 'change' | 'result'): StoryBuilder {
  return (wording, { firstPart, secondPart: change, whole }) => {
    const [start, result] = operator === '+' ? [firstPart, whole] : [whole, firstPart];
    const changePhrase = operator === '+' ? 'what was added' : 'what was taken away';
    const { ending, hint, analysis } = {
      start: {
        ending: [wording.describeResult(result), wording.askStart()],
        hint: 'The start is the mystery. Was it bigger or smaller than the amount at the end?',
        analysis: `We know ${changePhrase} and how it ends. The start is the mystery.`,
      },
      change: {
        ending: [wording.describeResult(result), wording.askChange(operator)],
        hint: 'You know the start and the end. Use the mystery card for what happened in between.',
        analysis: `We know the start and the end. The mystery is ${changePhrase}.`,
      },
      result: {
        ending: [wording.askResult()],
        hint: `Start with what ${wording.hero.name} had. Is something added, or is something taken away?`,
        analysis: `We know the start and ${changePhrase}. The end is the mystery.`,
      },
    }[unknown];
    return {
      sentences: [
        wording.describeStart(unknown === 'start' ? null : start),
        wording.describeChange(operator, unknown === 'change' ? null : change),
        ...ending,
      ],
      quantities: [
        createQuantity('had', start, unknown === 'start'),
        createQuantity(CHANGE_CAPTIONS[operator], change, unknown === 'change'),
        createQuantity('now', result, unknown === 'result'),
      ],
      operators: [operator],
      hint,
      analysis,
      hasMisleadingKeyword: unknown === 'start' || (unknown === 'change' && operator === '+'),
    };
  };
}

function definePartsStory(unknown: 'total' | 'addend' | 'both'): StoryBuilder {
  return (wording, { firstPart, secondPart, whole }) => {
    const { hero, friend } = wording;
    const details = {
      total: {
        sentences: [
          wording.describeStart(firstPart),
          wording.describeAmount(friend, secondPart),
          wording.askTotal(),
        ],
        hint: 'Each friend has one part. Picture both parts in one big pile.',
        analysis: 'We know both parts. The mystery is how many there are in all.',
      },
      addend: {
        sentences: [
          wording.describeTotal(whole),
          wording.describeAmount(hero, firstPart),
          wording.askAmount(friend),
        ],
        hint: `One number counts them all. Cover up ${hero.name}'s part. What is left?`,
        analysis: `We know the whole and ${hero.name}'s part. ${friend.name}'s part is the mystery.`,
      },
      both: {
        sentences: [
          wording.describeTotal(whole),
          'they each have some.',
          'how many could each one have?',
          'show one way.',
        ],
        hint: `There are many right answers. Give some to ${hero.name}. The rest go to ${friend.name}.`,
        analysis: 'We only know the whole. Both parts are mysteries, so we get to choose.',
      },
    }[unknown];
    return {
      ...details,
      quantities: [
        createQuantity(hero.name, firstPart, unknown === 'both'),
        createQuantity(friend.name, secondPart, unknown !== 'total'),
        createQuantity('in all', whole, unknown === 'total'),
      ],
      operators: ['+'],
      hasMisleadingKeyword: unknown === 'addend',
    };
  };
}

/** The hero's amount is always given. `direction` is the word that the story uses. */
function defineCompareStory(
  unknown: 'difference' | 'bigger' | 'smaller',
  direction: Direction,
): StoryBuilder {
  return (wording, { firstPart: smaller, secondPart: difference, whole: bigger }) => {
    const { hero, friend } = wording;
    const isDifferenceUnknown = unknown === 'difference';
    // With both amounts given either may come first; the parity of `bigger` varies the order.
    const isHeroBigger = isDifferenceUnknown ? bigger % 2 === 0 : unknown === 'smaller';
    const [heroAmount, friendAmount] = isHeroBigger ? [bigger, smaller] : [smaller, bigger];
    const [biggerOwner, smallerOwner] = isHeroBigger ? [hero, friend] : [friend, hero];
    const subject = direction === 'more' ? biggerOwner : smallerOwner;
    const details = isDifferenceUnknown
      ? {
          sentences: [
            wording.describeAmount(friend, friendAmount),
            wording.askDifference(subject, direction),
          ],
          hint: 'Line up the two amounts side by side. How big is the gap between them?',
          analysis: `${biggerOwner.name} gets the longer bar. The gap between the bars is the mystery.`,
          hasMisleadingKeyword: direction === 'more',
        }
      : {
          sentences: [wording.describeDifference(subject, direction, difference), wording.askAmount(friend)],
          hint: `${wording.askBiggerOwner()} Will your answer be bigger or smaller than ${hero.name}'s number?`,
          analysis: `${wording.describeBiggerOwner(biggerOwner, difference)} So ${biggerOwner.name} gets the longer bar.`,
          hasMisleadingKeyword: subject === hero,
        };
    return {
      ...details,
      sentences: [wording.describeAmount(hero, heroAmount), ...details.sentences],
      quantities: [
        createQuantity(hero.name, heroAmount),
        createQuantity('gap', difference, isDifferenceUnknown),
        createQuantity(friend.name, friendAmount, !isDifferenceUnknown),
      ],
      operators: [isHeroBigger ? '−' : '+'],
    };
  };
}

/** The one-step situations of Table 1 in the Common Core State Standards for Mathematics. */
export const SITUATIONS = {
  'add-to/result': defineChangeStory('+', 'result'),
  'add-to/change': defineChangeStory('+', 'change'),
  'add-to/start': defineChangeStory('+', 'start'),
  'take-from/result': defineChangeStory('−', 'result'),
  'take-from/change': defineChangeStory('−', 'change'),
  'take-from/start': defineChangeStory('−', 'start'),
  'put-together/total': definePartsStory('total'),
  'put-together/addend': definePartsStory('addend'),
  'put-together/both-addends': definePartsStory('both'),
  'compare/difference/more': defineCompareStory('difference', 'more'),
  'compare/difference/fewer': defineCompareStory('difference', 'fewer'),
  'compare/bigger/more': defineCompareStory('bigger', 'more'),
  'compare/bigger/fewer': defineCompareStory('bigger', 'fewer'),
  'compare/smaller/fewer': defineCompareStory('smaller', 'fewer'),
  'compare/smaller/more': defineCompareStory('smaller', 'more'),
};

export type SituationId = keyof typeof SITUATIONS;

export function createTwoStepStory(
  wording: Wording,
  start: number,
  [first, second]: [Change, Change],
): Story {
  const result = applyOperator(
    applyOperator(start, first.operator, first.amount),
    second.operator,
    second.amount,
  );
  return {
    sentences: [
      wording.describeAmount(wording.hero, start),
      wording.describeChange(first.operator, first.amount),
      `then ${wording.describeSecondChange(second.operator, second.amount)}`,
      wording.askResult(),
    ],
    quantities: [
      createQuantity('had', start),
      ...[first, second].map(({ operator, amount }) => createQuantity(CHANGE_CAPTIONS[operator], amount)),
      createQuantity('now', result, true),
    ],
    operators: [first.operator, second.operator],
    hint: 'Two things happen. Work out the first one, then keep going from that number.',
    analysis: 'Two things happen in this story, so we need two signs.',
    hasMisleadingKeyword: false,
  };
}
