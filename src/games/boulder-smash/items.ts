import type { ItemContent, Step } from '../types';
import {
  applyToCart,
  describeCrystals,
  formatExpression,
  formatSentence,
  getAnswer,
  getNeededPiece,
  getOperator,
  INITIAL_MOVE,
  listCrystals,
  type BoulderData,
  type BoulderFocus,
  type BoulderMove,
} from './model';

type Content = ItemContent<BoulderData, BoulderMove>;

interface ItemTexts {
  instruction: string;
  hint: string;
  /** One text per worked step. */
  plan: string;
  aim: string;
  smash: string;
  conclusion: string;
}

function createStep(text: string, move: BoulderMove, focus?: BoulderFocus): Step<BoulderMove> {
  return { text, move, focus };
}

/** Counts the needed piece from the left end, unless it is ones that lie to the right of tens. */
function findWorkedCutIndex(data: BoulderData): number {
  const crystals = listCrystals(data.boulder);
  const piece = getNeededPiece(data);
  if (piece >= 10) return piece / 10;
  return crystals.includes(10) ? crystals.length - piece : piece;
}

function createItem(data: BoulderData, texts: ItemTexts): Content {
  const question = formatSentence(data, '?');
  const answer = String(getAnswer(data));
  const cutIndex = findWorkedCutIndex(data);
  return {
    text: `${texts.instruction}\n${question}`,
    summary: question,
    hint: texts.hint,
    steps: [
      createStep(texts.plan, INITIAL_MOVE, 'first-cart'),
      createStep(texts.aim, { ...INITIAL_MOVE, cutIndex }),
      createStep(texts.smash, { cutIndex, isSplit: true, digits: '' }, 'second-cart'),
      createStep(texts.conclusion, { cutIndex, isSplit: true, digits: answer }),
    ],
    answer,
    mathKey: `${data.task} ${data.cart} ${data.boulder}`,
    data,
  };
}

export function createPartnersItem(boulder: number, piece: number): Content {
  const remainder = boulder - piece;
  return createItem(
    { task: 'partners', boulder, cart: piece, unknown: 'remainder' },
    {
      instruction: `Break off ${piece} from ${boulder}.`,
      hint: `Count to ${piece} along the crystals and smash there. Then count the other piece.`,
      plan: `The boulder holds ${boulder} crystals. The cart needs ${piece}.`,
      aim: `Count to ${piece}. Put the chisel right after that crystal.`,
      smash: `Smash! The other piece has ${remainder}.`,
      conclusion: `${piece} and ${remainder} are partners that make ${boulder}.`,
    },
  );
}

export function createTensAndOnesItem(boulder: number, piece: number): Content {
  const remainder = boulder - piece;
  return createItem(
    { task: 'partners', boulder, cart: piece, unknown: 'remainder' },
    {
      instruction: `Break off ${piece} from ${boulder}.`,
      hint: 'Each tall crystal is a ten. Each small one is a one. What is the other piece worth?',
      plan: `${boulder} is ${describeCrystals(boulder)}. The cart needs ${piece}.`,
      aim: `Count off ${describeCrystals(piece)}. Put the chisel there.`,
      smash: `Smash! The other piece has ${describeCrystals(remainder)}. That is ${remainder}.`,
      conclusion: `The two pieces still make the whole. ${boulder} = ${piece} + ${remainder}.`,
    },
  );
}

/** Adds or subtracts the boulder in two pieces, of which the first reaches a multiple of ten. */
export function createAcrossTenItem(data: BoulderData): Content {
  const { cart, boulder } = data;
  const operator = getOperator(data);
  const piece = getNeededPiece(data);
  const remainder = boulder - piece;
  const ten = applyToCart(data, piece);
  const equation = `${formatExpression(data)} = ${ten} ${operator} ${remainder} = ${applyToCart(data, boulder)}`;
  const sharedTexts = {
    aim: `So break ${boulder} into ${piece} and ${remainder}.`,
    smash: `Smash! ${cart} ${operator} ${piece} = ${ten}. We still have ${remainder} to ${data.task === 'add' ? 'add' : 'take away'}.`,
  };
  if (data.task === 'add') {
    return createItem(data, {
      ...sharedTexts,
      instruction: `Break ${boulder} to fill a ten.`,
      hint: `How many does ${cart} need to reach the next ten? Break off that many. Then add the rest.`,
      plan: `Tens are easy to add to. ${cart} needs ${piece} more to make ${ten}.`,
      conclusion: `The two pieces still make ${boulder}, so ${equation}.`,
    });
  }
  return createItem(data, {
    ...sharedTexts,
    instruction: `Break ${boulder} to go down to a ten.`,
    hint: `How many ones can you take from ${cart} to land on a ten? Break off that many. Then take away the rest.`,
    plan: `Tens are easy to take from. Taking ${piece} from ${cart} lands on ${ten}.`,
    conclusion: `The two pieces still make ${boulder}, so ${equation}.`,
  });
}
