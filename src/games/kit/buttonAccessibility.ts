import type { ViewProps } from 'react-native';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** Makes a gesture-driven view a button for screen readers, whose activation sends no touch to the gesture. */
export function getButtonAccessibility(label: string, disabled: boolean, onActivate: () => void): ViewProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    'aria-disabled': disabled,
    accessibilityActions: ACTIVATE_ACTIONS,
    onAccessibilityAction: () => !disabled && onActivate(),
  };
}
