import { createRange } from '../../engine/arrays';
import type { GameRules, ItemContent, ItemKind, SlipDefinition } from '../types';

/** Only `digits` is judged: `actions` on the pieces are optional working. */
export interface TrickMove<Action> {
  actions: Action[];
  digits: string;
}

export interface TrickSlip<Data> extends SlipDefinition {
  /** The answers that a child with this slip gives. */
  listAnswers(data: Data): number[];
}

interface TrickDefinition<Data, Action> {
  levels: GameRules<Data, TrickMove<Action>>['levels'];
  /** The first slip that matches an answer is reported. */
  slips: Record<string, TrickSlip<Data>>;
  getAnswer(data: Data): number;
}

export const WITHIN_20_STANDARD = '2.OA.2';
export const WITHIN_100_STANDARD = '2.NBT.5';

export function createMove<Action>(actions: Action[], answer?: number): TrickMove<Action> {
  return { actions, digits: String(answer ?? '') };
}

/** Both bounds are inclusive. */
export function listIntegers(min: number, max: number): number[] {
  return createRange(max - min + 1, min);
}

/** `candidates` are ordered from the easiest; an easy item comes from their first half. */
export function createKind<Candidate, Data, Move>(
  id: string,
  standard: string,
  candidates: Candidate[],
  createContent: (candidate: Candidate) => ItemContent<Data, Move>,
): ItemKind<Data, Move> {
  const easyCandidates = candidates.slice(0, Math.ceil(candidates.length / 2));
  return {
    id,
    standards: [standard],
    generate: ({ random, isEasy }) => createContent(random.pickElement(isEasy ? easyCandidates : candidates)),
  };
}

export function createQuestion(
  expression: string,
  answer: number,
): Pick<ItemContent<unknown, unknown>, 'text' | 'spoken' | 'answer' | 'mathKey'> {
  return {
    text: `${expression} = ?`,
    spoken: `What is ${expression}?`,
    answer: String(answer),
    mathKey: expression,
  };
}

export function createTrickRules<Data, Action>({
  levels,
  slips,
  getAnswer,
}: TrickDefinition<Data, Action>): GameRules<Data, TrickMove<Action>> {
  return {
    levels,
    slips,
    skipsSecondTry: true,
    createInitialMove: () => createMove([]),
    judgeMove: (data, { digits }) => {
      if (digits === '') return { outcome: 'incomplete', prompt: 'Tap the numbers to type your answer.' };
      const value = Number(digits);
      if (value === getAnswer(data)) return { outcome: 'right' };
      const slipId = Object.keys(slips).find((id) => slips[id]?.listAnswers(data).includes(value));
      return { outcome: 'wrong', childAnswer: digits, slipId };
    },
  };
}
