import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';
import type { Frame } from './geometry';

export interface Pose {
  x: number;
  y: number;
  /** Degrees clockwise. */
  rotation: number;
  scale: number;
  opacity: number;
}

const EASINGS = {
  smooth: 'ease-in-out',
  accelerate: 'ease-in',
  decelerate: 'ease-out',
  linear: 'linear',
  overshoot: cubicBezier(0.3, 1.4, 0.6, 1),
} as const;

interface TweenProps extends Partial<Omit<Pose, 'x' | 'y'>> {
  frame: Frame;
  /** The pose to animate from on mount. */
  from?: Partial<Pose>;
  durationMs?: number;
  delayMs?: number;
  easing?: keyof typeof EASINGS;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function getPoseStyle({ x, y, rotation, scale, opacity }: Pose): Pick<ViewStyle, 'opacity' | 'transform'> {
  // Reanimated's native angle parser throws on exponent notation, such as 1e-15deg.
  const rotate = `${rotation.toFixed(2)}deg`;
  return {
    opacity,
    transform: [{ translateX: x }, { translateY: y }, { rotate }, { scale }],
  };
}

/** Animates to its position, rotation, scale and opacity whenever they change. Jumps when Reduce Motion is on. */
export function Tween({
  frame,
  rotation = 0,
  scale = 1,
  opacity = 1,
  from,
  durationMs = 300,
  delayMs = 0,
  easing = 'smooth',
  style,
  children,
}: TweenProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const pose = { x: frame.x, y: frame.y, rotation, scale, opacity };
  const [entrance] = useState(
    () =>
      from && {
        animationName: css.keyframes({ from: getPoseStyle({ ...pose, ...from }) }),
        animationDuration: durationMs,
        animationDelay: delayMs,
        animationTimingFunction: EASINGS[easing],
        animationFillMode: 'backwards' as const,
      },
  );
  return (
    <Animated.View
      style={[
        styles.tween,
        { width: frame.width, height: frame.height },
        style,
        getPoseStyle(pose),
        !isMotionReduced && {
          transitionProperty: ['transform', 'opacity'],
          transitionDuration: durationMs,
          transitionDelay: delayMs,
          transitionTimingFunction: EASINGS[easing],
          ...entrance,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tween: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
