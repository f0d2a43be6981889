import type { GameRules, ItemKind, Verdict } from '../../types';
import {
  createPlacePicker,
  pickLoadData,
  pickMissingDigitData,
  pickMixedLengths,
  pickSignData,
  pickThreeDigitsData,
  type NumberPicker,
  type SignOptions,
} from './generators';
import { createDigitsItem, createLoadItem, createSignItem } from './items';
import {
  BLANK,
  createEmptyMove,
  fillTemplate,
  getTrueSign,
  isStatementTrue,
  splitStatement,
  type CompareData,
  type CompareMove,
  type Statement,
} from './model';

type Kind = ItemKind<CompareData, CompareMove>;

const standards = ['2.NBT.4'];
const pickTwoDigits = createPlacePicker(2, ['tens', 'tens', 'ones']);
const pickDifferentHundreds = createPlacePicker(3, ['hundreds']);
const pickSameHundreds = createPlacePicker(3, ['tens', 'ones']);

function defineSignKind(id: string, pickNumbers: NumberPicker, options: SignOptions = {}): Kind {
  return {
    id,
    standards,
    generate: (request) => createSignItem(pickSignData(request, pickNumbers, options)),
  };
}

function defineLoadKind(id: string, pickNumbers: NumberPicker, { isBlankAlwaysLeft = false } = {}): Kind {
  return {
    id,
    standards,
    generate: (request) => createLoadItem(pickLoadData(request, pickNumbers, isBlankAlwaysLeft)),
  };
}

function findSlipId(
  { leftForm, rightForm }: CompareData,
  { left, sign, right }: Statement,
): string | undefined {
  const matchesDigitsAt = (index: number): boolean =>
    sign === getTrueSign(Number(left.at(index)), Number(right.at(index)));
  if (left === right) return leftForm === rightForm ? undefined : 'form-over-value';
  if (matchesDigitsAt(0)) return 'first-digit-only';
  return sign === '=' ? undefined : 'sign-reversed';
}

function judgeMove(data: CompareData, move: CompareMove): Verdict {
  const statement = fillTemplate(data, move);
  if (statement.includes(BLANK))
    return { outcome: 'incomplete', prompt: 'Toss a ball onto every question mark first.' };
  if (isStatementTrue(statement)) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: statement, slipId: findSlipId(data, splitStatement(statement)) };
}

// Levels 1 to 3 mix in loading, where one ball in four is right, to keep guessing a sign from paying.
export const rules: GameRules<CompareData, CompareMove> = {
  levels: [
    {
      objective: 'Compare numbers up to 99.',
      kinds: [
        defineSignKind('sign', pickTwoDigits, { canBeEqual: false }),
        defineSignKind('tens-and-ones', pickTwoDigits, { form: 'units' }),
        defineLoadKind('load-by-tens', createPlacePicker(2, ['tens']), { isBlankAlwaysLeft: true }),
        defineLoadKind('load-by-ones', createPlacePicker(2, ['ones']), { isBlankAlwaysLeft: true }),
      ],
    },
    {
      objective: 'Compare numbers by their hundreds.',
      kinds: [
        defineSignKind('sign', pickDifferentHundreds),
        defineSignKind('mixed-lengths', pickMixedLengths, { canBeEqual: false }),
        defineLoadKind('load', pickDifferentHundreds),
        defineLoadKind('load-mixed-lengths', pickMixedLengths, { isBlankAlwaysLeft: true }),
      ],
    },
    {
      objective: 'Compare close numbers, and numbers in disguise.',
      kinds: [
        defineSignKind('sign', pickSameHundreds),
        defineSignKind('expanded-form', pickSameHundreds, { form: 'expanded' }),
        defineSignKind('unit-form', pickSameHundreds, { form: 'units' }),
        defineLoadKind('load', pickSameHundreds),
      ],
    },
    {
      objective: 'Place digits to make a comparison true.',
      kinds: [
        {
          id: 'missing-digit',
          standards,
          generate: (request) => createDigitsItem(pickMissingDigitData(request)),
        },
        {
          id: 'three-digits',
          standards,
          generate: (request) => createDigitsItem(pickThreeDigitsData(request)),
        },
      ],
    },
  ],
  slips: {
    'first-digit-only': {
      hint: 'The first digit is not enough. Match hundreds with hundreds, tens with tens, and ones with ones.',
      description: 'Comparing only the first digits',
      activity:
        'Write 89 and 123 on scraps of paper. Line them up by their ones, one above the other. Ask which has any hundreds.',
    },
    'sign-reversed': {
      hint: 'The greater number is heavier. The sign must open toward it.',
      description: 'Pointing the sign the wrong way',
      activity:
        'Make two piles of crackers. Have your child lay open tongs between them, biting at the bigger pile, and read it aloud from left to right.',
    },
    'form-over-value': {
      hint: 'A number can wear a disguise! Work out what each side is worth, then compare.',
      description: 'Thinking that numbers written differently cannot be equal',
      activity:
        'Count 23 beans onto each of two plates. Group one plate into tens and ones. Ask whether either plate has more now.',
    },
  },
  createInitialMove: createEmptyMove,
  judgeMove,
};
