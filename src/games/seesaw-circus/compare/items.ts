import { createRange, getElement } from '../../../engine/arrays';
import { formatList } from '../../../engine/words';
import { formatBlockCount, PLACES, splitIntoBlocks } from '../../kit/baseTen';
import type { ItemContent, Step } from '../../types';
import {
  BLANK,
  countBlanks,
  createEmptyMove,
  fillTemplate,
  findDecidingPlace,
  formatNumber,
  getTrueSign,
  isStatementTrue,
  SIGN_NAMES,
  splitStatement,
  type CompareData,
  type CompareMove,
} from './model';

type Content = ItemContent<CompareData, CompareMove>;

function listArrangements(ballIndices: number[], length: number): number[][] {
  if (length === 0) return [[]];
  return ballIndices.flatMap((first) =>
    listArrangements(
      ballIndices.filter((other) => other !== first),
      length - 1,
    ).map((rest) => [first, ...rest]),
  );
}

function findSolution(data: CompareData): CompareMove {
  const moves = listArrangements(createRange(data.balls.length), countBlanks(data.template)).map(
    (ballIndices) => ({ ballIndices }),
  );
  return getElement(
    moves.filter((move) => isStatementTrue(fillTemplate(data, move))),
    0,
  );
}

/** Compares place by place, from the largest to the first that differs. */
function listPlaceSteps(left: number, right: number, move: CompareMove): Step<CompareMove>[] {
  const lastPlace = findDecidingPlace(left, right) ?? 'ones';
  return PLACES.slice(Math.max(left, right) < 100 ? 1 : 0, PLACES.indexOf(lastPlace) + 1).map(
    (place, index) => {
      const leftCount = splitIntoBlocks(left)[place];
      const rightCount = splitIntoBlocks(right)[place];
      const finding =
        leftCount === rightCount
          ? `Both sides have ${formatBlockCount(leftCount, place)}.`
          : `${formatBlockCount(leftCount, place)} is ${leftCount < rightCount ? 'less' : 'more'} than ${formatBlockCount(rightCount, place)}.`;
      return {
        text: `${index === 0 ? 'Start with' : 'Now look at'} the ${place}. ${finding}`,
        move,
        focus: place,
      };
    },
  );
}

function createContent(
  data: CompareData,
  wording: Pick<Content, 'text' | 'spoken' | 'summary' | 'hint'>,
): Content {
  const solution = findSolution(data);
  const statement = fillTemplate(data, solution);
  const { left, sign, right } = splitStatement(statement);
  const isSignMissing = splitStatement(data.template).sign === BLANK;
  const workingMove = isSignMissing ? createEmptyMove(data) : solution;
  const conversions = [
    { numeral: left, form: data.leftForm },
    { numeral: right, form: data.rightForm },
  ]
    .filter(({ form }) => form !== 'numeral')
    .map(({ numeral, form }) => `${formatNumber(numeral, form)} is the number ${numeral}.`);
  const openings = isSignMissing
    ? conversions
    : [
        `The left side must be ${sign === '<' ? 'less' : 'greater'}. Let's try ${left} and ${right}, and check.`,
      ];
  const conclusion =
    sign === '=' ? 'Every place matches, so it balances.' : 'The sign opens toward the greater number.';
  return {
    ...wording,
    steps: [
      ...openings.map((text) => ({ text, move: workingMove })),
      ...listPlaceSteps(Number(left), Number(right), workingMove),
      { text: `So ${statement}. ${conclusion}`, move: solution, focus: 'pin' },
    ],
    answer: statement,
    mathKey: statement,
    data,
  };
}

export function createSignItem(data: CompareData): Content {
  const { left, right } = splitStatement(data.template);
  const summary = `Compare ${formatNumber(left, data.leftForm)} with ${formatNumber(right, data.rightForm)}.`;
  const content = createContent(data, {
    text: 'Which sign goes\nin the hoop?',
    spoken: `${summary} Which sign goes in the hoop?`,
    summary,
    hint: 'Start with the biggest place. If both sides match there, look at the next place.',
  });
  return { ...content, answer: getTrueSign(Number(left), Number(right)), choices: data.balls };
}

export function createLoadItem(data: CompareData): Content {
  const { left, sign, right } = splitStatement(data.template);
  const text =
    left === BLANK
      ? `Load a number\n${SIGN_NAMES[sign === '<' ? '<' : '>']} ${right}.`
      : 'Load a number\nto make it true.';
  return createContent(data, {
    text,
    spoken: left === BLANK ? text : `${data.template} number? ${text}`,
    summary: `Which of ${formatList(data.balls)} makes ${data.template} true?`,
    hint: 'The sign opens toward the greater number. Check each ball, starting with its biggest place.',
  });
}

export function createDigitsItem(data: CompareData): Content {
  const text = `Place ${countBlanks(data.template) === 1 ? 'a digit' : 'the digits'}\nto make it true.`;
  return createContent(data, {
    text,
    spoken: `${text} The left number ${splitStatement(data.template).sign} the right number.`,
    summary: `Make ${data.template} true, choosing from the digits ${formatList(data.balls)}.`,
    hint: 'Which side must be greater? Fill the biggest empty place first, then check place by place.',
  });
}
