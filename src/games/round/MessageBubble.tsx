import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { palette, radii, shadows } from '../../styles/theme';
import { EDGE_MARGIN } from './layout';
import { MathText } from './MathText';

const NUMBER_COLOR = '#9A4A00';
const LONG_TEXT_LENGTH = 84;

/** Shows a hint or a worked step over the top of the scene. `children` are its buttons. */
export function MessageBubble({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  const { speech } = useServices();
  useEffect(() => {
    if (!speech.isAvailable()) AccessibilityInfo.announceForAccessibility(text);
  }, [speech, text]);
  return (
    <View style={[styles.bubble, !children && styles.inert]}>
      <MathText
        role="alert"
        text={text}
        size={text.length > LONG_TEXT_LENGTH ? 15 : 17}
        color={palette.ink}
        numberColor={NUMBER_COLOR}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: 5,
    left: EDGE_MARGIN,
    right: EDGE_MARGIN,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.cream,
    boxShadow: shadows.soft,
  },
  inert: { pointerEvents: 'none' },
});
