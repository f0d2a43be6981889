import { createRange, getElement } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import type { ItemContent, ItemRequest } from '../types';
import type { Operator, StoryData, StoryMove } from './model';
import { createTwoStepStory, SITUATIONS, type Amounts, type SituationId, type Story } from './situations';
import { listSteps } from './steps';
import { CHARACTER_GROUPS, MATERIALS, PROPS } from './vocabulary';
import { createCountWording, createLengthWording, joinSentences, type Wording } from './wording';

type Content = ItemContent<StoryData, StoryMove>;

export type Topic = 'counts' | 'lengths';

export interface StoryOptions {
  /** Inclusive bounds of the story's largest amount. */
  wholeRange: [number, number];
  easyWholeRange: [number, number];
  minPart: number;
  /** One is picked for each item; repeat a topic to make it likelier. */
  topics: Topic[];
}

interface Production extends Pick<StoryData, 'settingId' | 'propId'> {
  wording: Wording;
}

const TWO_STEP_OPERATORS: [Operator, Operator][] = [
  ['+', '−'],
  ['−', '+'],
  ['+', '+'],
  ['−', '−'],
];

function pickProduction(random: Random, topic: Topic): Production {
  const groups = random.shuffleElements(CHARACTER_GROUPS);
  const cast = {
    hero: random.pickElement(getElement(groups, 0)),
    friend: random.pickElement(getElement(groups, 1)),
  };
  if (topic === 'lengths') {
    const material = random.pickElement(MATERIALS);
    return { wording: createLengthWording(cast, material), settingId: material.settingId, propId: null };
  }
  const prop = random.pickElement(PROPS);
  return { wording: createCountWording(cast, prop, random), settingId: prop.settingId, propId: prop.id };
}

function pickAmounts(
  { random, isEasy }: ItemRequest,
  { wholeRange, easyWholeRange, minPart }: StoryOptions,
): Amounts {
  const whole = random.pickInteger(...(isEasy ? easyWholeRange : wholeRange));
  const firstPart = random.pickElement(
    createRange(whole - 2 * minPart + 1, minPart).filter((part) => part * 2 !== whole),
  );
  return { firstPart, secondPart: whole - firstPart, whole };
}

function createItem(story: Story, { wording, settingId, propId }: Production): Content {
  const { quantities, operators, hasMisleadingKeyword } = story;
  const answers = quantities.filter(({ isUnknown }) => isUnknown).map(({ value }) => value);
  const values = quantities.map(({ value }) => value).sort((a, b) => a - b);
  const isOpenEnded = answers.length > 1;
  const conclusion = isOpenEnded
    ? 'That is one way!'
    : `The answer is ${wording.formatAmount(getElement(answers, 0))}.`;
  return {
    text: joinSentences(story.sentences),
    hint: story.hint,
    steps: listSteps(story, conclusion),
    answer: answers.join(' and '),
    mathKey: isOpenEnded ? `parts of ${values.at(-1)}` : values.join(','),
    data: {
      quantities,
      operators,
      hasMisleadingKeyword,
      hero: wording.hero,
      friend: wording.friend,
      settingId,
      propId,
    },
  };
}

export function generateOneStepItem(
  request: ItemRequest,
  situationId: SituationId,
  options: StoryOptions,
): Content {
  const production = pickProduction(request.random, request.random.pickElement(options.topics));
  return createItem(SITUATIONS[situationId](production.wording, pickAmounts(request, options)), production);
}

/** Both changes are single digits, and the start is larger than the two together. */
export function generateTwoStepItem({ random, isEasy }: ItemRequest): Content {
  const production = pickProduction(random, 'counts');
  const [firstOperator, secondOperator] = random.pickElement(TWO_STEP_OPERATORS);
  const amounts = random.shuffleElements(createRange(isEasy ? 4 : 8, 2));
  const first = { operator: firstOperator, amount: getElement(amounts, 0) };
  const second = { operator: secondOperator, amount: getElement(amounts, 1) };
  const start = random.pickInteger(first.amount + second.amount + 2, isEasy ? 12 : 50);
  return createItem(createTwoStepStory(production.wording, start, [first, second]), production);
}
