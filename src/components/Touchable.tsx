import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { SoundEffect } from '../assets/sounds';
import { useServices } from '../services/ServicesContext';

export const PRESSED_SCALE = { x: 0.98, y: 0.93 };

export interface ControlProps {
  label: string;
  onPress: () => void;
  /** Defaults to `tap`; null is silent. */
  soundEffect?: SoundEffect | null;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface TouchableProps extends ControlProps, Omit<PressableProps, keyof ControlProps> {}

/** Returns a stable function that plays `soundEffect` and calls the latest `onPress`. */
export function usePressHandler(onPress: () => void, soundEffect: SoundEffect | null = 'tap'): () => void {
  const { sound } = useServices();
  return useLatestCallback(() => {
    if (soundEffect) sound.playEffect(soundEffect);
    onPress();
  });
}

/** The base of every control outside a scene: a role, a label, a sound, and a squash while pressed. */
export function Touchable({ label, onPress, soundEffect, style, ...props }: TouchableProps): ReactNode {
  const handlePress = usePressHandler(onPress, soundEffect);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scaleX: PRESSED_SCALE.x }, { scaleY: PRESSED_SCALE.y }] },
});
