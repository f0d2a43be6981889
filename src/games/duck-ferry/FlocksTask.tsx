import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getElement } from '../../engine/arrays';
import { createCenteredFrame, getCenter, SCENE_WIDTH } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { Docks } from './Docks';
import { Fleet } from './Fleet';
import { getDockFrame, getHarborLayout, getMooringPose, getPondPose } from './layout';
import type { FlocksData, TaskProps } from './model';
import { NUMBERED_DUCK_SIZE, NumberedDuck } from './NumberedDuck';
import { Pond } from './Pond';
import { useSorting } from './useSorting';
import { Voyage } from './Voyage';

/** One flock at a time is paired into boats and sent to a dock, where its leader shows its size. */
export function FlocksTask(props: TaskProps<FlocksData>): ReactNode {
  const { item, data, move, phase, onChange } = props;
  const harbor = getHarborLayout(useSceneLayout().sceneHeight);
  const sorting = useSorting(props);
  const { shownIndex } = sorting;
  const flock = {
    duckCount: getElement(data.values, shownIndex),
    capacity: data.capacity,
    boardedDucks: getElement(move.boardedDucks, shownIndex),
  };
  const isBoarded = flock.boardedDucks.length === flock.duckCount;
  const mooringPoses = move.docks.map((_, index) => getMooringPose(harbor, move.docks, index));

  const boardDucks = (ducks: number[]): void =>
    onChange({
      ...move,
      boardedDucks: move.boardedDucks.map((other, index) => (index === shownIndex ? ducks : other)),
    });
  const sendToDock = isBoarded ? sorting.sendToDock : sorting.requestPrompt;

  return (
    <>
      <Voyage key={shownIndex}>
        <Fleet harbor={harbor} flock={flock} item={item} />
      </Voyage>
      <Pond harbor={harbor} flock={flock} groupSize={2} onBoard={boardDucks} />
      <Docks harbor={harbor} sorting={{ ...sorting, sendToDock }} />
      {mooringPoses.map((pose, index) => (
        <Tween
          key={index}
          frame={createCenteredFrame(pose, NUMBERED_DUCK_SIZE)}
          scale={pose.size / NUMBERED_DUCK_SIZE}
          from={{ x: (SCENE_WIDTH - NUMBERED_DUCK_SIZE) / 2, y: harbor.fleetTop, scale: 0.9 }}
          durationMs={600}
          style={styles.inert}
        >
          <NumberedDuck
            value={getElement(data.values, index)}
            isMissorted={phase === 'wrong' && index === shownIndex}
          />
        </Tween>
      ))}
      {isBoarded ? (
        <GuideHand
          controlId="duck-ferry/dock"
          from={getCenter(getDockFrame(harbor, 'odd'))}
          to={getCenter(getDockFrame(harbor, 'even'))}
        />
      ) : (
        <GuideHand
          controlId="duck-ferry/pair"
          from={getPondPose(harbor, data.capacity, 0)}
          to={getPondPose(harbor, data.capacity, 2)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
