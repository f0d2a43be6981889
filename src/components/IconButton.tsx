import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, shadows, touchSizes, useTheme } from '../styles/theme';
import { getButtonColors, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: ButtonVariant;
  size?: number;
}

export function IconButton({
  icon,
  variant = 'neutral',
  size = touchSizes.minimum,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { color, backgroundColor } = getButtonColors(variant, useTheme());
  return (
    <Touchable style={[styles.button, { width: size, height: size, backgroundColor }, style]} {...props}>
      <Icon name={icon} color={color} size={size * 0.54} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.soft,
  },
});
