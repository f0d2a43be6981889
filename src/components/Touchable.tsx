import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import type { SoundEffect } from '../assets/sounds';
import { useServices } from '../services/ServicesContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  label: string;
  onPress: () => void;
  soundEffect?: SoundEffect | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a sound, and a squash while pressed. */
export function Touchable({
  label,
  onPress,
  soundEffect = 'tap',
  style,
  ...props
}: TouchableProps): ReactNode {
  const { sound } = useServices();
  const handlePress = (): void => {
    if (soundEffect) sound.playEffect(soundEffect);
    onPress();
  };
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

const styles = StyleSheet.create({ pressed: { transform: [{ scaleX: 0.98 }, { scaleY: 0.93 }] } });
