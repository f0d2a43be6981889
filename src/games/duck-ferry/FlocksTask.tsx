import type { ReactNode } from 'react';
import { createRange, getElement } from '../../engine/arrays';
import { AnswerSign } from '../kit/AnswerSign';
import { getCenter } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { Bank } from './Bank';
import type { Flock } from './boarding';
import { Docks } from './Docks';
import { Ferry, getFerryFrame } from './Ferry';
import { formatSorting } from './items';
import { getBankPose, getDockFrame, getLandingPoint } from './layout';
import type { FlocksData, TaskProps } from './model';
import { useRiverLayout } from './useRiverLayout';
import { useSorting } from './useSorting';
import { CROSSING_DURATION_MS, Voyage } from './Voyage';

/** One flock at a time boards in pairs, and the ferry takes it to the dock that the child picks. */
export function FlocksTask(props: TaskProps<FlocksData>): ReactNode {
  const { item, data, move, phase, onChange } = props;
  const river = useRiverLayout();
  const sorting = useSorting(props);
  const { shownIndex } = sorting;
  const getFlock = (index: number): Flock => ({
    duckCount: getElement(data.values, index),
    capacity: data.capacity,
    boardedDucks: getElement(move.boardedDucks, index),
  });
  const flock = getFlock(shownIndex);
  const isBoarded = flock.boardedDucks.length === flock.duckCount;

  const boardDucks = (ducks: number[]): void =>
    onChange({
      ...move,
      boardedDucks: move.boardedDucks.map((other, index) => (index === shownIndex ? ducks : other)),
    });
  const sendToDock = isBoarded ? sorting.sendToDock : sorting.requestPrompt;

  return (
    <>
      {createRange(shownIndex + 1).map((index) => (
        <Voyage
          key={index}
          frame={getFerryFrame(river)}
          origin={getLandingPoint(river, move.docks[index - 1])}
          destination={getLandingPoint(river, move.docks[index])}
          arrivalDelayMs={index === 0 ? 0 : CROSSING_DURATION_MS}
          isDismissed={index < shownIndex}
        >
          <Ferry river={river} flock={getFlock(index)} item={item} isDismissed={index < shownIndex} />
        </Voyage>
      ))}
      <Bank key={shownIndex} river={river} flock={flock} groupSize={2} onBoard={boardDucks} />
      <Docks river={river} sorting={{ ...sorting, sendToDock }} />
      {phase === 'right' && (
        <AnswerSign frame={river.sign} text={formatSorting(data.values, move.docks)} fontSize={22} />
      )}
      {phase === 'wrong' && (
        <AnswerSign
          frame={river.sign}
          text={`Is ${flock.duckCount} ${move.docks[shownIndex]}?`}
          fontSize={22}
        />
      )}
      {isBoarded ? (
        <GuideHand
          controlId="duck-ferry/dock"
          from={getCenter(getDockFrame(river, 'odd'))}
          to={getCenter(getDockFrame(river, 'even'))}
        />
      ) : (
        <GuideHand
          controlId="duck-ferry/pair"
          from={getBankPose(river, data.capacity, 0)}
          to={getBankPose(river, data.capacity, 2)}
        />
      )}
    </>
  );
}
