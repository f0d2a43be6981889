import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { AppText } from '../../components/AppText';
import { palette, radii, shadows, spacing } from '../../styles/theme';

/** Room units from the bottom of the room to the top of the tallest hat. */
const BOTTOM_OFFSET = 160;

export function SpeechBubble({ message, scale }: { message: string; scale: number }): ReactNode {
  return (
    <AnimatedView animation="popIn" style={[styles.container, { bottom: BOTTOM_OFFSET * scale }]}>
      <View style={styles.bubble}>
        <AppText
          variant="label"
          color={palette.ink}
          maxFontSizeMultiplier={1.2}
          aria-live="polite"
          isCentered
        >
          {message}
        </AppText>
      </View>
      <View style={styles.pointer} />
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.large,
    right: spacing.large,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.medium,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
  pointer: {
    width: 12,
    height: 12,
    marginTop: -7,
    backgroundColor: palette.white,
    transform: [{ rotate: '45deg' }],
  },
});
