import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, spacing, touchSizes, useTheme, type Theme } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'accent' | 'success' | 'danger' | 'neutral';

interface ButtonColors {
  backgroundColor: string;
  borderColor: string;
  color: string;
}

export function getButtonColors(variant: ButtonVariant, theme: Theme): ButtonColors {
  return {
    primary: { backgroundColor: theme.primary, borderColor: palette.cyanEdge, color: palette.ink },
    accent: { backgroundColor: palette.accent, borderColor: palette.accentEdge, color: palette.ink },
    success: { backgroundColor: palette.right, borderColor: palette.rightEdge, color: palette.ink },
    danger: { backgroundColor: palette.danger, borderColor: palette.dangerEdge, color: palette.white },
    neutral: { backgroundColor: theme.card, borderColor: theme.border, color: theme.text },
  }[variant];
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: IconName;
  /** 48 dp high instead of 64, for secondary actions. */
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { color, ...surface } = getButtonColors(variant, useTheme());
  return (
    <Touchable
      label={label}
      style={[styles.button, isCompact && styles.compact, surface, props.disabled && styles.disabled, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={isCompact ? 20 : 26} />}
      <AppText variant={isCompact ? 'label' : 'heading'} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchSizes.main,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: 4,
    borderRadius: radii.large,
    borderWidth: 2,
    borderBottomWidth: 6,
  },
  compact: { minHeight: touchSizes.minimum, borderRadius: radii.medium, borderBottomWidth: 4 },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
