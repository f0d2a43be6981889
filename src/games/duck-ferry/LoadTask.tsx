import type { ReactNode } from 'react';
import { getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { AnswerSign } from '../kit/AnswerSign';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { Fleet } from './Fleet';
import { getHarborLayout, getPondPose } from './layout';
import { getParity, type LoadData, type TaskProps } from './model';
import { Pond } from './Pond';
import { SailButton } from './SailButton';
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
  const harbor = getHarborLayout(useSceneLayout().sceneHeight);
  const boardedDucks = getElement(move.boardedDucks, 0);
  const count = boardedDucks.length;
  const flock = { duckCount: data.capacity, capacity: data.capacity, boardedDucks };
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  const boardDucks = (ducks: number[]): void => onChange({ ...move, boardedDucks: [ducks] });
  return (
    <>
      <Voyage>
        <Fleet harbor={harbor} flock={flock} item={item} />
      </Voyage>
      <Pond harbor={harbor} flock={flock} groupSize={1} onBoard={boardDucks} />
      {isRevealed && (
        <AnswerSign
          frame={{ x: 40, y: harbor.controlsTop + 4, width: 280, height: 48 }}
          text={phase === 'wrong' ? describeWrongLoad(data, count) : `${count} is ${getParity(count)}`}
          fontSize={24}
        />
      )}
      <SailButton harbor={harbor} onPress={() => onCommit(move)} />
      <SceneButton
        label="Send a duck back"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="splash"
        disabled={count === 0}
        frame={{ x: 280, y: harbor.controlsTop + 62, width: 64, height: 64 }}
        onPress={() => boardDucks(boardedDucks.slice(0, -1))}
      />
      <GuideHand controlId="duck-ferry/load" from={getPondPose(harbor, data.capacity, 0)} />
    </>
  );
}
