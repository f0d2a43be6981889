import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { pointingHand } from '../../assets/art/common';
import { Picture } from '../../components/Picture';
import type { Point } from './geometry';
import { useSceneState } from './SceneContext';

interface GuideState {
  seenControlIds: readonly string[];
  inputCount: number;
  onControlSeen(controlId: string): void;
}

/** Null in a lesson, where no guide is shown. */
export const GuideContext = createContext<GuideState | null>(null);

interface GuideHandProps {
  /** Unique across games, as "game-id/control". */
  controlId: string;
  from: Point;
  /** Omit to demonstrate a tap. */
  to?: Point;
  /** Set this to false instead of unmounting the hand, or the input that hides it does not mark it as seen. */
  isVisible?: boolean;
}

const HAND_SIZE = 56;
const FINGERTIP = { x: 22, y: 4 };

function HandAnimation({ from, to = from }: Pick<GuideHandProps, 'from' | 'to'>): ReactNode {
  const { phase } = useSceneState();
  const isMotionReduced = useReducedMotion();
  if (phase !== 'asking') return null;

  const start = [{ translateX: 0 }, { translateY: 0 }];
  const end = [{ translateX: to.x - from.x }, { translateY: to.y - from.y }];
  const animation: CSSAnimationProperties = {
    animationName: {
      from: { opacity: 0.4, transform: [...start, { scale: 1.25 }] },
      '25%': { opacity: 1, transform: [...start, { scale: 1 }] },
      '75%': { opacity: 1, transform: [...end, { scale: 1 }] },
      to: { opacity: 0, transform: [...end, { scale: 1.25 }] },
    },
    animationDuration: 1700,
    animationIterationCount: 'infinite',
  };
  return (
    <Animated.View
      style={[
        styles.hand,
        { left: from.x - FINGERTIP.x, top: from.y - FINGERTIP.y },
        !isMotionReduced && animation,
      ]}
    >
      <Picture source={pointingHand} size={HAND_SIZE} />
    </Animated.View>
  );
}

/** Demonstrates a control the first time a child meets it, until the child acts. It must not point at the answer. */
export function GuideHand({ controlId, from, to, isVisible = true }: GuideHandProps): ReactNode {
  const guide = useContext(GuideContext);
  const isShown = isVisible && guide !== null && !guide.seenControlIds.includes(controlId);
  const lastShownRef = useRef<{ controlId: string; inputCount: number } | null>(null);
  useEffect(() => {
    if (!guide) return;
    const lastShown = lastShownRef.current;
    lastShownRef.current = isShown ? { controlId, inputCount: guide.inputCount } : null;
    if (lastShown && guide.inputCount > lastShown.inputCount) guide.onControlSeen(lastShown.controlId);
  }, [guide, isShown, controlId]);
  return isShown ? <HandAnimation key={controlId} from={from} to={to} /> : null;
}

const styles = StyleSheet.create({ hand: { position: 'absolute', zIndex: 200, pointerEvents: 'none' } });
