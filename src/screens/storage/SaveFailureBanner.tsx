import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useIsTextLarge } from '../../components/textScale';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { palette, spacing } from '../../styles/theme';

const MESSAGE = 'Not saved yet. Still trying. Is this device full?';
/** A second line would cover the screen's Back button. */
const LARGE_TEXT_MESSAGE = 'Not saved yet. Device full?';

export function SaveFailureBanner(): ReactNode {
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const hasSaveFailed = useAppSelector(({ family }) => family.hasSaveFailed);
  useAnnouncement(hasSaveFailed ? MESSAGE : null);
  if (!hasSaveFailed) return null;
  return (
    <View role="alert" style={[styles.banner, { paddingTop: insets.top }]}>
      <AppText variant="caption" color={palette.white} isCentered>
        {isTextLarge ? LARGE_TEXT_MESSAGE : MESSAGE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.small,
    backgroundColor: palette.danger,
    pointerEvents: 'none',
  },
});
