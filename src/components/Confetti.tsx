import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { CHAPTERS } from '../data/chapters';
import { createRange, getElement } from '../engine/arrays';

const PIECE_COUNT = 28;

export function Confetti(): ReactNode {
  if (useReducedMotion()) return null;
  return (
    <View style={styles.overlay}>
      {createRange(PIECE_COUNT).map((index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              left: `${(index * 37) % 100}%`,
              backgroundColor: getElement(CHAPTERS, index % CHAPTERS.length).color,
              animationName: fallKeyframes,
              animationDuration: 1800 + ((index * 170) % 900),
              animationDelay: (index * 130) % 800,
              animationTimingFunction: 'ease-in',
            },
          ]}
        />
      ))}
    </View>
  );
}

const fallKeyframes = css.keyframes({
  from: { opacity: 1, transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  '80%': { opacity: 1 },
  to: { opacity: 0, transform: [{ translateY: 720 }, { rotate: '620deg' }] },
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -20, width: 10, height: 16, borderRadius: 3 },
});
