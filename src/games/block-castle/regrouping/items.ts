import { getElement } from '../../../engine/arrays';
import { formatList } from '../../../engine/words';
import { BLOCK_NAMES, formatBlockCount, PLACES, type Place } from '../../kit/baseTen';
import type { ItemContent, Step } from '../../types';
import { fuseBlocks, smashBlock } from '../trades';
import type { Problem, RegroupingData, RegroupingMove } from './model';
import {
  applyTrade,
  computeResult,
  createInitialMove,
  findSmashSource,
  getColumnMarks,
  listColumnDigits,
  listPendingCounts,
  transferLoad,
} from './site';

type RegroupingStep = Step<RegroupingMove>;

function getLargerPlace(place: Place): Place {
  return place === 'ones' ? 'tens' : 'hundreds';
}

function listAdditionSteps(problem: Problem, initialMove: RegroupingMove, place: Place): RegroupingStep[] {
  const digits = listColumnDigits(problem, place);
  if (digits.every((digit) => digit === 0)) return [];
  let move = initialMove;
  while (listPendingCounts(move, place).length > 0) move = transferLoad(problem, move, place);

  const carry = getColumnMarks(problem, move)[place];
  const sum = `${(carry ? [carry, ...digits] : digits).join(' + ')} = ${move.blocks[place]}`;
  const steps = [
    { text: `Add the ${place}${carry ? ', with what you fused' : ''}: ${sum}.`, move, focus: place },
  ];
  const largerPlace = getLargerPlace(place);
  while (move.blocks[place] >= 10) {
    move = applyTrade(move, fuseBlocks(move.blocks, place));
    const mark = getColumnMarks(problem, move)[largerPlace];
    const text =
      mark === 1
        ? `Fuse 10 ${place} into 1 ${BLOCK_NAMES[largerPlace]}. Write a small 1 over the ${largerPlace}.`
        : `Fuse 10 more ${place}. The small number is now ${mark}.`;
    steps.push({ text, move, focus: largerPlace });
  }
  return steps;
}

function listSubtractionSteps(problem: Problem, initialMove: RegroupingMove, place: Place): RegroupingStep[] {
  const neededCount = getElement(listColumnDigits(problem, place), 1);
  let move = initialMove;
  if (neededCount === 0) return [{ text: `There are no ${place} to take away.`, move, focus: place }];

  const steps: RegroupingStep[] = [];
  if (move.blocks[place] < neededCount) {
    const largerPlace = getLargerPlace(place);
    const available = move.blocks[place] === 0 ? 'none' : `only ${move.blocks[place]}`;
    const shortage = `We must take away ${formatBlockCount(neededCount, place)}, but we have ${available}. Time to trade!`;
    steps.push({ text: shortage, move, focus: place });
    if (findSmashSource(move.blocks, place) !== largerPlace) {
      move = applyTrade(move, smashBlock(move.blocks, 'hundreds'));
      steps.push({
        text: 'There are no tens to smash. First smash 1 hundred into 10 tens.',
        move,
        focus: 'tens',
      });
    }
    move = applyTrade(move, smashBlock(move.blocks, largerPlace));
    const counts = formatList([largerPlace, place].map((each) => formatBlockCount(move.blocks[each], each)));
    steps.push({
      text: `Smash 1 ${BLOCK_NAMES[largerPlace]} into 10 ${place}. Now we have ${counts}.`,
      move,
      focus: place,
    });
  }
  const availableCount = move.blocks[place];
  const text = `Take away the ${place}: ${availableCount} − ${neededCount} = ${availableCount - neededCount}.`;
  return [...steps, { text, move: transferLoad(problem, move, place), focus: place }];
}

/** Works column by column from the ones, as the written method does. */
function listSteps(data: RegroupingData, expression: string): RegroupingStep[] {
  const listColumnSteps = data.operator === '+' ? listAdditionSteps : listSubtractionSteps;
  const steps: RegroupingStep[] = [];
  for (const place of [...data.places].reverse()) {
    steps.push(...listColumnSteps(data, steps.at(-1)?.move ?? createInitialMove(data), place));
  }
  const { move } = getElement(steps, -1);
  const result = computeResult(data);
  const counts = formatList(data.places.map((place) => formatBlockCount(move.blocks[place], place)));
  return [
    ...steps,
    { text: `We have ${counts}. So ${expression} = ${result}.`, move: { ...move, digits: String(result) } },
  ];
}

function getHint({ operator, operands }: Problem): string {
  const places = PLACES.slice(Math.max(...operands) < 100 ? 1 : 0).reverse();
  const formatPairs = (preposition: string): string =>
    formatList(places.map((place) => `${place} ${preposition} ${place}`));
  if (operator === '−') return `Take ${formatPairs('from')}. Are there enough in each place?`;
  return operands.length > 2
    ? 'Add all the ones first, and look for pairs that make ten. Then add all the tens.'
    : `Put ${formatPairs('with')}. Does any place have ten or more?`;
}

export function createItem(problem: Problem): ItemContent<RegroupingData, RegroupingMove> {
  const result = computeResult(problem);
  const expression = problem.operands.join(` ${problem.operator} `);
  const data = { ...problem, places: PLACES.slice(Math.max(result, ...problem.operands) < 100 ? 1 : 0) };
  return {
    text: `${expression} = ?`,
    spoken: `What is ${expression}?`,
    hint: getHint(problem),
    steps: listSteps(data, expression),
    answer: String(result),
    mathKey: [...problem.operands].sort((a, b) => b - a).join(problem.operator),
    data,
  };
}
