import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { burst } from '../../assets/art/common';
import { Picture } from '../../components/Picture';
import { createCenteredFrame, getFrameStyle, type Point } from './geometry';

interface BurstProps {
  center: Point;
  /** The burst plays each time this turns true. Keep it mounted, so that its image is already decoded. */
  isActive: boolean;
  size?: number;
  delayMs?: number;
}

/** An expanding ring of stars. */
export function Burst({ center, isActive, size = 170, delayMs = 0 }: BurstProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animation = { animationName: burstKeyframes, animationDuration: 700, animationDelay: delayMs };
  return (
    <Animated.View
      style={[
        styles.burst,
        getFrameStyle(createCenteredFrame(center, size)),
        isActive && !isMotionReduced && animation,
      ]}
    >
      <Picture source={burst} size={size} />
    </Animated.View>
  );
}

const burstKeyframes = css.keyframes({
  from: { opacity: 1, transform: [{ scale: 0.2 }, { rotate: '0deg' }] },
  '60%': { opacity: 1 },
  to: { opacity: 0, transform: [{ scale: 1.1 }, { rotate: '30deg' }] },
});

const styles = StyleSheet.create({ burst: { opacity: 0, pointerEvents: 'none' } });
