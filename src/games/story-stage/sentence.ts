import { getElement } from '../../engine/arrays';
import type { Equation, Operator, StoryMove } from './model';

export function applyOperator(left: number, operator: Operator, right: number): number {
  return operator === '+' ? left + right : left - right;
}

export function createEmptyMove({ quantities, operators }: Equation): StoryMove {
  return {
    terms: quantities.map(() => null),
    operators: operators.map(() => null),
    entries: {},
    isSecondTry: false,
  };
}

export function isSentenceComplete({ terms, operators }: StoryMove): boolean {
  return !terms.includes(null) && !operators.includes(null);
}

/** Puts a card in a number slot, or empties the slot. A card that was there returns to the trunk. */
export function setTerm(move: StoryMove, slotIndex: number, quantityIndex: number | null): StoryMove {
  const terms = move.terms.map((term, index) => (index === slotIndex ? quantityIndex : term));
  return { ...move, terms, entries: {}, selectedUnknown: undefined };
}

export function setOperator(move: StoryMove, slotIndex: number, operator: Operator | null): StoryMove {
  const operators = move.operators.map((current, index) => (index === slotIndex ? operator : current));
  return { ...move, operators, entries: {}, selectedUnknown: undefined };
}

function listPlacedTerms({ terms }: StoryMove): number[] {
  return terms.filter((term) => term !== null);
}

/** Returns the quantity indices of the unknowns in the sentence, from left to right. */
export function listPlacedUnknowns({ quantities }: Equation, move: StoryMove): number[] {
  return listPlacedTerms(move).filter((term) => getElement(quantities, term).isUnknown);
}

/** Returns the quantity index of the unknown that the keypad fills, once the sentence is complete. */
export function getActiveUnknown(equation: Equation, move: StoryMove): number | undefined {
  return isSentenceComplete(move)
    ? (move.selectedUnknown ?? listPlacedUnknowns(equation, move)[0])
    : undefined;
}

/** Returns what a card shows: its number, the digits keyed in for it, or "?". */
export function formatTerm({ quantities }: Equation, move: StoryMove, quantityIndex: number): string {
  const { value, isUnknown } = getElement(quantities, quantityIndex);
  return isUnknown ? move.entries[quantityIndex] || '?' : String(value);
}

/** Returns "4 + ? = 9". An empty slot reads "blank". */
export function formatSentence(equation: Equation, move: StoryMove): string {
  const signs = [...move.operators.map((operator) => operator ?? 'blank'), '='];
  return move.terms
    .flatMap((term, index) => [
      term === null ? 'blank' : formatTerm(equation, move, term),
      ...signs.slice(index, index + 1),
    ])
    .join(' ');
}

/** Returns the numbers of a complete sentence, with the child's entries for its unknowns. */
export function listEnteredValues(equation: Equation, move: StoryMove): number[] {
  return listPlacedTerms(move).map((term) => Number(formatTerm(equation, move, term)));
}

/** Returns the value of the left side after each of its operators. */
export function listRunningTotals(values: number[], operators: StoryMove['operators']): number[] {
  let total = getElement(values, 0);
  return operators
    .filter((operator) => operator !== null)
    .map((operator, index) => {
      total = applyOperator(total, operator, getElement(values, index + 1));
      return total;
    });
}

function isBalanced(values: number[], operators: StoryMove['operators']): boolean {
  return listRunningTotals(values, operators).at(-1) === values.at(-1);
}

/** A complete sentence fits the story, in whatever order, when the story's own amounts make it true. */
export function fitsStory({ quantities }: Equation, move: StoryMove): boolean {
  return isBalanced(
    listPlacedTerms(move).map((term) => getElement(quantities, term).value),
    move.operators,
  );
}

export function isSentenceTrue(equation: Equation, move: StoryMove): boolean {
  return isBalanced(listEnteredValues(equation, move), move.operators);
}
