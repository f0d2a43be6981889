import type { ReactNode } from 'react';
import Animated, { css, useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { getFrameStyle, type Point } from '../kit/geometry';
import type { Parity } from './model';
import { Tug } from './Tug';

export const SHUTTLE_LEG_MS = 450;

function createRoundTrip(translateX: number): CSSAnimationProperties {
  const moored = { transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }] };
  return {
    animationName: css.keyframes({
      from: moored,
      '50%': { transform: [{ translateX }, { translateY: -110 }, { scale: 0.55 }] },
      to: moored,
    }),
    animationDuration: 2 * SHUTTLE_LEG_MS,
    animationTimingFunction: 'ease-in-out',
  };
}

const ROUND_TRIPS = { odd: createRoundTrip(-170), even: createRoundTrip(-50) };

/** The tug, which makes a round trip from `position` each time a dock is added to `docks`. */
export function Shuttle({ position, docks }: { position: Point; docks: readonly Parity[] }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const lastDock = docks.at(-1);
  return (
    <Animated.View
      key={docks.length}
      style={[
        getFrameStyle({ ...position, width: 1, height: 1 }),
        lastDock && !isMotionReduced && ROUND_TRIPS[lastDock],
      ]}
    >
      <Tug x={0} y={0} />
    </Animated.View>
  );
}
