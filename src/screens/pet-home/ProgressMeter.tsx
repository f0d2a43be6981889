import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, useTheme } from '../../styles/theme';

/** Decorative: the text beside it states the same amount. `fraction` is from 0 to 1. */
export function ProgressMeter({ fraction }: { fraction: number }): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: theme.border }]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: '80%', height: 6, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', backgroundColor: palette.accent },
});
