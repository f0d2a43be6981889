import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { AnimatedView } from '../../components/AnimatedView';
import { Draggable } from '../kit/Draggable';
import { getFrameStyle, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useGameClock } from '../kit/useGameClock';
import { CRITTER_SIZE, getRoutePose, type Route } from './roaming';

const ROAMER_FRAME = { x: 0, y: 0, width: CRITTER_SIZE, height: CRITTER_SIZE };
/** Roaming sets no deadline, so with timers off it continues at the relaxed speed. */
const UNTIMED_TIME_SCALE = 2;

export function useRoamingSeconds(isRoaming: boolean): DerivedValue<number> {
  const { isPaused, timeScale } = useSceneState();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useGameClock(isRoaming && !isPaused && !isMotionReduced);
  return useDerivedValue(() => elapsedMs.get() / 1000 / (timeScale ?? UNTIMED_TIME_SCALE));
}

interface RoamerProps {
  label: string;
  route: Route;
  seconds: DerivedValue<number>;
  onTouchChange?(isTouched: boolean): void;
  onTap(): void;
  onDrop(point: Point): boolean;
  /** Artwork that faces left. */
  children: ReactNode;
}

/** A piece that follows `route` and is caught by a tap or a drag. */
export function Roamer({ route, seconds, onTouchChange, children, ...props }: RoamerProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getRoutePose(route, seconds.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const facingStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: getRoutePose(route, seconds.get()).isFacingRight ? -1 : 1 }],
  }));
  return (
    <Animated.View
      style={[getFrameStyle(ROAMER_FRAME), positionStyle]}
      onTouchStart={() => onTouchChange?.(true)}
      onTouchEnd={() => onTouchChange?.(false)}
      onTouchCancel={() => onTouchChange?.(false)}
    >
      <Draggable frame={ROAMER_FRAME} {...props}>
        <Animated.View style={facingStyle}>
          <AnimatedView animation="sway">{children}</AnimatedView>
        </Animated.View>
      </Draggable>
    </Animated.View>
  );
}
