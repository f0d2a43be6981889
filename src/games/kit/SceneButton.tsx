import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getButtonColors, type ButtonVariant } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { lightTheme, palette, radii, touchSizes } from '../../styles/theme';
import { SceneText } from './SceneText';
import { TapTarget, type TapTargetProps } from './TapTarget';

interface SceneButtonProps extends TapTargetProps {
  /** `accent` is reserved for the button that commits the answer. */
  variant?: ButtonVariant;
  icon?: IconName;
  isLabelHidden?: boolean;
}

export function SceneButton({
  variant = 'accent',
  icon,
  isLabelHidden,
  style,
  children,
  ...props
}: SceneButtonProps): ReactNode {
  // Scenes are illustrations and look the same in dark mode.
  const { color: enabledColor, ...surface } = getButtonColors(variant, lightTheme);
  const color = props.disabled ? palette.slate : enabledColor;
  const isLarge = props.frame.height >= touchSizes.main;
  return (
    <TapTarget
      style={[styles.button, isLarge && styles.large, surface, props.disabled && styles.disabled, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={isLarge ? 28 : 24} />}
      {children}
      {!isLabelHidden && (
        <SceneText font="heading" size={isLarge ? 24 : 16} color={color}>
          {props.label}
        </SceneText>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: 5, borderRadius: radii.medium, borderWidth: 2, borderBottomWidth: 4 },
  large: { borderRadius: radii.large, borderBottomWidth: 6 },
  disabled: { borderColor: palette.slate, backgroundColor: palette.mist },
});
