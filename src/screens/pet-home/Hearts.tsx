import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { heart } from '../../assets/art/pet-home';
import { Picture } from '../../components/Picture';

const START_POSITIONS = [
  { left: '-6%', top: '42%' },
  { left: '86%', top: '36%' },
  { left: '-18%', top: '62%' },
  { left: '98%', top: '58%' },
] as const;

/** Hearts that float up once on both sides of the parent view. */
export function Hearts(): ReactNode {
  if (useReducedMotion()) return null;
  return START_POSITIONS.map((position, index) => (
    <Animated.View
      key={position.left}
      style={[
        styles.heart,
        { ...position, animationName: floatKeyframes, animationDuration: 1100, animationDelay: index * 160 },
      ]}
    >
      <Picture source={heart} size={28} />
    </Animated.View>
  ));
}

const floatKeyframes = css.keyframes({
  from: { opacity: 1, transform: [{ translateY: 0 }, { scale: 0.3 }] },
  '70%': { opacity: 1 },
  to: { opacity: 0, transform: [{ translateY: -56 }, { scale: 1.1 }] },
});

const styles = StyleSheet.create({ heart: { position: 'absolute', opacity: 0, pointerEvents: 'none' } });
