import type { ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { duck } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { createCenteredFrame } from '../kit/geometry';
import { Tween } from '../kit/Tween';
import type { DuckPose } from './layout';

const IMAGE_SIZE = 56;

interface DuckProps extends DuckPose {
  /** Varies the paddling rhythm. */
  duckIndex: number;
  isPaddling: boolean;
}

export function Duck({ x, y, size, duckIndex, isPaddling }: DuckProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Tween
      frame={createCenteredFrame({ x, y }, IMAGE_SIZE)}
      scale={size / IMAGE_SIZE}
      durationMs={420}
      easing="overshoot"
    >
      <Animated.View
        style={
          isPaddling &&
          !isMotionReduced && {
            animationName: paddleKeyframes,
            animationDuration: 2200 + (duckIndex % 5) * 330,
            animationIterationCount: 'infinite',
            animationTimingFunction: 'ease-in-out',
          }
        }
      >
        <Picture source={duck} size={IMAGE_SIZE} />
      </Animated.View>
    </Tween>
  );
}

const paddleKeyframes = css.keyframes({
  from: { transform: [{ translateX: 0 }, { rotate: '0deg' }] },
  '30%': { transform: [{ translateX: 6 }, { rotate: '-7deg' }] },
  '75%': { transform: [{ translateX: -6 }, { rotate: '5deg' }] },
  to: { transform: [{ translateX: 0 }, { rotate: '0deg' }] },
});
