import { css } from 'react-native-reanimated';

/** Declarative animations. They run off the JavaScript thread and never re-render React. */
export const animations = css.create({
  bob: {
    animationName: css.keyframes({
      to: { transform: [{ translateY: -5 }] },
      from: { transform: [{ translateY: 0 }] },
    }),
    animationDuration: 1100,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
  pulse: {
    animationName: css.keyframes({
      from: { transform: [{ scale: 1 }] },
      to: { transform: [{ scale: 1.08 }] },
    }),
    animationDuration: 600,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
  jump: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: 0 }] },
      to: { transform: [{ translateY: -16 }] },
    }),
    animationDuration: 220,
    animationDirection: 'alternate',
    animationIterationCount: 4,
    animationTimingFunction: 'ease-out',
  },
  wobble: {
    animationName: css.keyframes({
      from: { transform: [{ rotate: '0deg' }] },
      '25%': { transform: [{ rotate: '-2.5deg' }] },
      '75%': { transform: [{ rotate: '2.5deg' }] },
      to: { transform: [{ rotate: '0deg' }] },
    }),
    animationDuration: 260,
    animationIterationCount: 3,
  },
  sway: {
    animationName: css.keyframes({
      from: { transform: [{ rotate: '-10deg' }] },
      to: { transform: [{ rotate: '10deg' }] },
    }),
    animationDuration: 700,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
  spin: {
    animationName: css.keyframes({
      from: { transform: [{ rotate: '0deg' }] },
      to: { transform: [{ rotate: '360deg' }] },
    }),
    animationDuration: 8000,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
  popIn: {
    animationName: css.keyframes({
      from: { transform: [{ scale: 0.3 }] },
      '65%': { transform: [{ scale: 1.12 }] },
      to: { transform: [{ scale: 1 }] },
    }),
    animationDuration: 300,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  },
  dropIn: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: -36 }] },
      '55%': { transform: [{ translateY: 0 }] },
      '78%': { transform: [{ translateY: -6 }] },
      to: { transform: [{ translateY: 0 }] },
    }),
    animationDuration: 340,
    animationTimingFunction: 'ease-in',
  },
  slideIn: {
    animationName: css.keyframes({
      from: { opacity: 0, transform: [{ translateY: 24 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    }),
    animationDuration: 320,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  },
  fadeIn: {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: 250,
    animationFillMode: 'backwards',
  },
});

export type AnimationName = keyof typeof animations;

export function isLoopingAnimation(name: AnimationName): boolean {
  const animation = animations[name];
  return 'animationIterationCount' in animation && animation.animationIterationCount === 'infinite';
}
