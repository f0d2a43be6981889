import { useSoundEffect } from '../kit/useSoundEffect';
import { findMissortedIndex, type FlocksData, type NumeralsData, type Parity, type TaskProps } from './model';

type Props = TaskProps<FlocksData | NumeralsData>;

export interface Sorting {
  /** The value being sorted, the first missorted one after a miss, or the one that a step explains. */
  shownIndex: number;
  /** Sorting the last value commits the move. */
  sendToDock(parity: Parity): void;
  undoLastDock(): void;
  /** Commits the unfinished move, which makes the round say what to do next. */
  requestPrompt(): void;
}

function getShownIndex({ data: { values }, move: { docks }, phase, focus }: Props): number {
  if (focus !== undefined) return Number(focus);
  return phase === 'wrong' ? findMissortedIndex(values, docks) : Math.min(docks.length, values.length - 1);
}

export function useSorting(props: Props): Sorting {
  const { data, move, onChange, onCommit } = props;
  const playEffect = useSoundEffect();
  return {
    shownIndex: getShownIndex(props),
    sendToDock: (parity) => {
      const nextMove = { ...move, docks: [...move.docks, parity] };
      playEffect('splash');
      if (nextMove.docks.length === data.values.length) onCommit(nextMove);
      else onChange(nextMove);
    },
    undoLastDock: () => onChange({ ...move, docks: move.docks.slice(0, -1) }),
    requestPrompt: () => onCommit(move),
  };
}
