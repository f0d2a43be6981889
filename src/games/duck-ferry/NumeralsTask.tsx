import type { ReactNode } from 'react';
import { createRange, getElement } from '../../engine/arrays';
import { Draggable } from '../kit/Draggable';
import { createCenteredFrame, getCenter, SCENE_WIDTH, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { Tween } from '../kit/Tween';
import type { Flock } from './boarding';
import { Docks } from './Docks';
import { Ferry } from './Ferry';
import { getMooringPose, type DuckPose, type RiverLayout } from './layout';
import { SMALL_CAPACITY, type NumeralsData, type TaskProps } from './model';
import { NUMBERED_DUCK_SIZE, NumberedDuck } from './NumberedDuck';
import { SHUTTLE_LEG_MS, Shuttle } from './Shuttle';
import { useRiverLayout } from './useRiverLayout';
import { useSorting } from './useSorting';

const CENTER_X = SCENE_WIDTH / 2;
/** A drop must be this far from the middle of the river to choose a dock. */
const MIN_DROP_OFFSET = 45;
const DUCK_BOUNDS = { x: 0, y: 0, width: NUMBERED_DUCK_SIZE, height: NUMBERED_DUCK_SIZE };

/** The front duck floats behind the tug, and the others line up on the bank. */
function getQueuePose({ bank }: RiverLayout, queueIndex: number): DuckPose {
  if (queueIndex === 0) return { x: CENTER_X, y: bank.y - 64, size: NUMBERED_DUCK_SIZE };
  return { x: 316 - queueIndex * 90, y: getCenter(bank).y, size: 88 };
}

/** Pictures a numeral's ones digit as ducks on the ferry. */
function createOnesFlock(value: number): Flock {
  const duckCount = value % 10;
  return { duckCount, capacity: SMALL_CAPACITY, boardedDucks: createRange(duckCount) };
}

/** The child swipes each numbered duck toward a dock, and the tug tows it there. */
export function NumeralsTask(props: TaskProps<NumeralsData>): ReactNode {
  const { item, data, move, phase, focus } = props;
  const river = useRiverLayout();
  const sorting = useSorting(props);
  const explainedIndex = phase === 'wrong' || focus !== undefined ? sorting.shownIndex : null;
  const frontPose = getQueuePose(river, 0);

  const getDuckPose = (index: number): DuckPose => {
    if (index === explainedIndex) return { ...frontPose, y: getCenter(river.bank).y };
    return move.docks[index]
      ? getMooringPose(river, move.docks, index)
      : getQueuePose(river, index - move.docks.length);
  };
  const handleDrop = ({ x }: Point): boolean => {
    if (Math.abs(x - CENTER_X) >= MIN_DROP_OFFSET) sorting.sendToDock(x < CENTER_X ? 'odd' : 'even');
    // Springing back while the Tween heads for the dock gives one smooth path from the finger.
    return false;
  };

  return (
    <>
      {explainedIndex === null ? (
        <Shuttle position={{ x: 304, y: frontPose.y + 34 }} docks={move.docks} />
      ) : (
        <Ferry river={river} flock={createOnesFlock(getElement(data.values, explainedIndex))} item={item} />
      )}
      {data.values.map((value, index) => {
        const pose = getDuckPose(index);
        const dock = move.docks[index];
        const isInFront = index === move.docks.length;
        const queuePosition = isInFront ? 'in front' : 'waiting';
        return (
          <Tween
            key={index}
            frame={createCenteredFrame(pose, NUMBERED_DUCK_SIZE)}
            scale={pose.size / NUMBERED_DUCK_SIZE}
            opacity={explainedIndex === null || index === explainedIndex ? 1 : 0}
            from={{ x: pose.x - SCENE_WIDTH - NUMBERED_DUCK_SIZE }}
            durationMs={SHUTTLE_LEG_MS}
          >
            <Draggable
              label={`Duck ${value}, ${dock ? `at the ${dock} dock` : queuePosition}`}
              frame={DUCK_BOUNDS}
              disabled={!isInFront}
              onTap={sorting.requestPrompt}
              onDrop={handleDrop}
            >
              <NumberedDuck
                value={value}
                isMissorted={phase === 'wrong' && index === explainedIndex}
                highlightsOnes={item.hasSupport || phase === 'wrong' || phase === 'solution'}
              />
            </Draggable>
          </Tween>
        );
      })}
      <Docks river={river} sorting={sorting} />
      <GuideHand
        controlId="duck-ferry/swipe"
        from={{ x: 110, y: frontPose.y + 50 }}
        to={{ x: 250, y: frontPose.y + 50 }}
      />
    </>
  );
}
