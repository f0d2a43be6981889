import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { AnswerSign } from '../kit/AnswerSign';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { Bank } from './Bank';
import { Ferry, getFerryFrame } from './Ferry';
import { getBankPose, getLandingPoint } from './layout';
import { getParity, type LoadData, type TaskProps } from './model';
import { SailButton } from './SailButton';
import { useRiverLayout } from './useRiverLayout';
import { Voyage } from './Voyage';

/** Avoids the form "8 is even", because the sign would put its cross beside a true statement. */
function describeWrongLoad({ parity, lowerBound, upperBound }: LoadData, count: number): string {
  const ducks = formatCount(count, 'duck');
  if (count < lowerBound) return `${ducks}: too few`;
  if (count > upperBound) return `${ducks}: too many`;
  return `${ducks}: not ${parity}`;
}

/** Ducks board one at a time, until the child decides that their number is odd or even as asked. */
export function LoadTask({ item, data, move, phase, onChange, onCommit }: TaskProps<LoadData>): ReactNode {
  const river = useRiverLayout();
  const sendDuckBack = useLatestCallback(() =>
    onChange({ ...move, boardedDucks: [getElement(move.boardedDucks, 0).slice(0, -1)] }),
  );
  const boardedDucks = getElement(move.boardedDucks, 0);
  const count = boardedDucks.length;
  const flock = { duckCount: data.capacity, capacity: data.capacity, boardedDucks };
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  const boardDucks = (ducks: number[]): void => onChange({ ...move, boardedDucks: [ducks] });
  return (
    <>
      <Voyage
        frame={getFerryFrame(river)}
        origin={getLandingPoint(river)}
        destination={getLandingPoint(river)}
      >
        <Ferry river={river} flock={flock} item={item} />
      </Voyage>
      <Bank river={river} flock={flock} groupSize={1} onBoard={boardDucks} />
      {isRevealed && (
        <AnswerSign
          frame={river.sign}
          text={phase === 'wrong' ? describeWrongLoad(data, count) : `${count} is ${getParity(count)}`}
          fontSize={phase === 'wrong' ? 20 : 26}
        />
      )}
      <SailButton river={river} onPress={() => onCommit(move)} />
      <SceneButton
        label="Send a duck back"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="splash"
        disabled={count === 0}
        frame={river.undoButton}
        onPress={sendDuckBack}
      />
      <GuideHand controlId="duck-ferry/load" from={getBankPose(river, data.capacity, 0)} />
    </>
  );
}
