import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { palette, radii } from '../../styles/theme';
import type { Phase } from '../types';
import type { RoundModel } from './roundModel';

const STAMPS = {
  right: { label: 'Right!', icon: 'checkmark-sharp', backgroundColor: palette.right },
  wrong: { label: 'Not yet', icon: 'refresh', backgroundColor: palette.gold },
} as const;

interface VerdictStampProps {
  verdict: keyof typeof STAMPS;
  model: RoundModel<unknown, unknown>;
  /** The rendered phase, which trails the model's. Screen readers follow it. */
  phase: Phase;
}

/** A tick or a try-again mark on the question card. The UI thread reveals it, so it waits for no render. */
export function VerdictStamp({ verdict, model, phase }: VerdictStampProps): ReactNode {
  const { label, icon, backgroundColor } = STAMPS[verdict];
  const opacity = useSharedValue(0);
  useEffect(
    () => model.subscribe(() => opacity.set(model.getState().phase === verdict ? 1 : 0)),
    [model, opacity, verdict],
  );
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={phase !== verdict}
      style={[styles.stamp, { backgroundColor }, visibilityStyle]}
    >
      <Icon name={icon} color={palette.ink} size={26} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: -12,
    right: 0,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.white,
    pointerEvents: 'none',
  },
});
