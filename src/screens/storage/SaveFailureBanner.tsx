import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../store/hooks';
import { palette, spacing } from '../../styles/theme';

export function SaveFailureBanner(): ReactNode {
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useAppSelector(({ family }) => family.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return (
    <View role="alert" style={[styles.banner, { paddingTop: insets.top }]}>
      <AppText variant="caption" color={palette.white} isCentered>
        Not saved yet. Still trying. Is this device full?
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
