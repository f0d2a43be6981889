import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { AnimatedView } from '../../components/AnimatedView';
import { Draggable, type DraggableProps } from '../kit/Draggable';
import { getFrameStyle } from '../kit/geometry';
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

interface RoamerProps extends Pick<DraggableProps, 'label' | 'onTap' | 'onDrop' | 'onHoldChange'> {
  route: Route;
  seconds: DerivedValue<number>;
  /** Artwork that faces left. */
  children: ReactNode;
}

/** A piece that follows `route` and is caught by a tap or a drag. */
export function Roamer({ route, seconds, children, ...props }: RoamerProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getRoutePose(route, seconds.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  // Derived, so that facingStyle updates at a turn and not on every frame.
  const scaleX = useDerivedValue(() => (getRoutePose(route, seconds.get()).isFacingRight ? -1 : 1));
  const facingStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scaleX.get() }] }));
  return (
    <Animated.View style={[getFrameStyle(ROAMER_FRAME), positionStyle]}>
      <Draggable frame={ROAMER_FRAME} {...props}>
        <Animated.View style={facingStyle}>
          <AnimatedView animation="sway">{children}</AnimatedView>
        </Animated.View>
      </Draggable>
    </Animated.View>
  );
}
