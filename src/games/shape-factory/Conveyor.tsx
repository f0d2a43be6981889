import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { machine, tread } from '../../assets/art/shape-factory';
import { Picture } from '../../components/Picture';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { useGameClock } from '../kit/useGameClock';
import { getBeltFrame, getPieceLeft, SLOT_SIZE } from './layout';

/** Slow enough to count the sides of a moving shape. */
const UNITS_PER_MS = 0.026;
const RELAXED_TIME_SCALE = 2;
const TREAD_PERIOD = 30;
const MACHINE_FRAMES = [-94, SCENE_WIDTH - 6].map((x) => ({ x, y: -14, width: 100, height: 140 }));

interface SlotProps {
  index: number;
  distance: DerivedValue<number>;
  children: ReactNode;
}

function Slot({ index, distance, children }: SlotProps): ReactNode {
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: getPieceLeft(index, distance.get()) }],
  }));
  return <Animated.View style={[styles.slot, motion]}>{children}</Animated.View>;
}

/** Carries `slots` around a loop. It stops under a finger, and lines the slots up for a worked solution. */
export function Conveyor({ slots, isStopped }: { slots: ReactNode[]; isStopped: boolean }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { phase, isPaused, timeScale } = useSceneState();
  const [isTouched, setIsTouched] = useState(false);
  const isRunning = !useReducedMotion() && phase === 'asking' && !isPaused && !isStopped && !isTouched;
  const elapsedMs = useGameClock(isRunning, phase);
  const speed = UNITS_PER_MS / (timeScale ?? RELAXED_TIME_SCALE);
  const distance = useDerivedValue(() => elapsedMs.get() * speed);
  const treadMotion = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() % TREAD_PERIOD }],
  }));
  const releaseTouch = (): void => setIsTouched(false);
  return (
    <View
      style={[getFrameStyle(getBeltFrame(sceneHeight)), styles.conveyor]}
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={releaseTouch}
      onTouchCancel={releaseTouch}
    >
      <Animated.View style={[styles.tread, treadMotion]}>
        <Picture source={tread} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Animated.View>
      {slots.map((content, index) => (
        <Slot key={index} index={index} distance={distance}>
          {content}
        </Slot>
      ))}
      {MACHINE_FRAMES.map((frame) => (
        <Picture key={frame.x} source={machine} style={getFrameStyle(frame)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  conveyor: { zIndex: 3 },
  slot: getFrameStyle({ x: 0, y: 0, width: SLOT_SIZE, height: SLOT_SIZE }),
  tread: getFrameStyle({ x: -TREAD_PERIOD, y: 0, width: SCENE_WIDTH + TREAD_PERIOD, height: SLOT_SIZE + 26 }),
});
