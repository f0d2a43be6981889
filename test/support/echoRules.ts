import type { GameRules } from '../../src/games/types';

export const SLIP_MOVE = -1;
export const WRONG_MOVE = -2;

/** Minimal rules for testing the round shell: the right move equals the item's data. */
export function createEchoRules(timeLimitSeconds?: number): GameRules<number, number | null> {
  const createKind = (id: string) => ({
    id,
    standards: [],
    generate: ({ random }) => {
      const value = random.pickInteger(1, 99);
      const steps = [
        { text: 'Look.', move: null },
        { text: 'Repeat.', move: value },
      ];
      return {
        text: `Repeat ${value}.`,
        hint: 'Listen again.',
        steps,
        answer: String(value),
        data: value,
        mathKey: String(value),
        timeLimitSeconds,
      };
    },
  });
  const createLevel = (level: number) => ({
    objective: 'Repeat.',
    kinds: ['a', 'b', 'c'].map((letter) => createKind(`${level}${letter}`)),
  });
  return {
    levels: [createLevel(1), createLevel(2), createLevel(3), createLevel(4)],
    slips: { negative: { hint: 'That was negative.', description: 'Negating', activity: 'Count spoons.' } },
    createInitialMove: () => null,
    judgeMove: (data, move) => {
      if (move === null) return { outcome: 'incomplete', prompt: 'Pick a number.' };
      return move === data
        ? { outcome: 'right' }
        : {
            outcome: 'wrong',
            childAnswer: String(move),
            slipId: move === SLIP_MOVE ? 'negative' : undefined,
          };
    },
  };
}
