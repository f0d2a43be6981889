import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createRange, getElement } from '../../engine/arrays';
import { Draggable } from '../kit/Draggable';
import { createCenteredFrame, getCenter, SCENE_WIDTH, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useGameClock } from '../kit/useGameClock';
import type { Flock } from './boarding';
import { Docks } from './Docks';
import { Fleet } from './Fleet';
import { getDockFrame, getHarborLayout, getMooringPose, type DuckPose, type HarborLayout } from './layout';
import { SMALL_CAPACITY, type NumeralsData, type TaskProps } from './model';
import { NUMBERED_DUCK_SIZE, NumberedDuck } from './NumberedDuck';
import { useSorting } from './useSorting';

const CENTER_X = SCENE_WIDTH / 2;
/** A drop must be this far from the middle of the river to choose a dock. */
const MIN_DROP_OFFSET = 45;
const SWAY = { amplitude: 16, periodMs: 3600 };
const DUCK_BOUNDS = { x: 0, y: 0, width: NUMBERED_DUCK_SIZE, height: NUMBERED_DUCK_SIZE };
/** From the front of the queue to its back; y is relative to `fleetTop`. */
const QUEUE_POSES: DuckPose[] = [
  { x: CENTER_X, y: 134, size: NUMBERED_DUCK_SIZE },
  { x: 274, y: 48, size: 76 },
  { x: 172, y: 32, size: 66 },
  { x: 78, y: 40, size: 66 },
];

function getQueuePose({ fleetTop }: HarborLayout, queueIndex: number): DuckPose {
  const pose = getElement(QUEUE_POSES, queueIndex);
  return { ...pose, y: fleetTop + pose.y };
}

interface DriftProps {
  elapsedMs: SharedValue<number>;
  /** In radians, so that neighbors sway out of step. */
  swayPhase: number;
  /** How far downstream the item timer carries the duck. */
  distance: number;
  isActive: boolean;
  children: ReactNode;
}

/** A scene-sized layer that sways across the river and drifts down it. */
function Drift({ elapsedMs, swayPhase, distance, isActive, children }: DriftProps): ReactNode {
  const { timerProgress } = useSceneState();
  const weight = useDerivedValue(() => withTiming(isActive ? 1 : 0));
  const driftStyle = useAnimatedStyle(() => {
    const angle = (2 * Math.PI * elapsedMs.get()) / SWAY.periodMs + swayPhase;
    return {
      transform: [
        { translateX: weight.get() * SWAY.amplitude * Math.sin(angle) },
        { translateY: weight.get() * distance * (timerProgress?.get() ?? 0) },
      ],
    };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, driftStyle]}>
      {children}
    </Animated.View>
  );
}

/** Pictures a numeral's ones digit as ducks in boats. */
function createOnesFlock(value: number): Flock {
  const duckCount = value % 10;
  return { duckCount, capacity: SMALL_CAPACITY, boardedDucks: createRange(duckCount) };
}

/** Numbered ducks swim downstream, and the child swipes the front one to a dock. */
export function NumeralsTask(props: TaskProps<NumeralsData>): ReactNode {
  const { item, data, move, phase, focus } = props;
  const harbor = getHarborLayout(useSceneLayout().sceneHeight);
  const { isPaused } = useSceneState();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useGameClock(phase === 'asking' && !isPaused && !isMotionReduced);
  const sorting = useSorting(props);
  const explainedIndex = phase === 'wrong' || focus !== undefined ? sorting.shownIndex : null;
  const frontPose = getQueuePose(harbor, 0);

  const getDuckPose = (index: number): DuckPose => {
    const dock = move.docks[index];
    if (!dock) return getQueuePose(harbor, index - move.docks.length);
    const dockX = getCenter(getDockFrame(harbor, dock)).x;
    if (index === explainedIndex) return { x: dockX, y: getCenter(harbor.pond).y, size: 120 };
    if (phase === 'right') {
      // The sorted ducks parade up the river, each on its own dock's side.
      const spacing = (harbor.controlsTop - harbor.fleetTop) / data.values.length;
      return { x: dockX, y: harbor.controlsTop - index * spacing, size: spacing * 1.15 };
    }
    return getMooringPose(harbor, move.docks, index);
  };
  const handleDrop = ({ x }: Point): boolean => {
    if (Math.abs(x - CENTER_X) >= MIN_DROP_OFFSET) sorting.sendToDock(x < CENTER_X ? 'odd' : 'even');
    // Springing back while the Tween heads for the dock gives one smooth path from the finger.
    return false;
  };

  return (
    <>
      {explainedIndex !== null && (
        <Fleet harbor={harbor} flock={createOnesFlock(getElement(data.values, explainedIndex))} item={item} />
      )}
      <Docks harbor={harbor} sorting={sorting} />
      {data.values.map((value, index) => {
        const pose = getDuckPose(index);
        const dock = move.docks[index];
        const isInFront = index === move.docks.length;
        const queuePosition = isInFront ? 'in front' : 'waiting';
        return (
          <Drift
            key={index}
            elapsedMs={elapsedMs}
            swayPhase={index}
            distance={harbor.controlsTop - frontPose.y - NUMBERED_DUCK_SIZE / 2}
            isActive={!dock && phase !== 'solution'}
          >
            <Tween
              frame={createCenteredFrame(pose, NUMBERED_DUCK_SIZE)}
              scale={pose.size / NUMBERED_DUCK_SIZE}
              opacity={!dock && explainedIndex !== null ? 0 : 1}
              from={{ x: pose.x - SCENE_WIDTH - NUMBERED_DUCK_SIZE }}
              durationMs={380}
              easing="decelerate"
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
          </Drift>
        );
      })}
      <GuideHand
        controlId="duck-ferry/swipe"
        from={{ x: 110, y: frontPose.y + 50 }}
        to={{ x: 250, y: frontPose.y + 50 }}
      />
    </>
  );
}
