import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MAX_LEVEL } from '../../data/skills';
import { createRange } from '../../engine/arrays';
import { radii, useTheme } from '../../styles/theme';

export function LevelMeter({ level }: { level: number }): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <AppText variant="heading" color={theme.primaryText} style={styles.label}>{`Level ${level}`}</AppText>
      {createRange(MAX_LEVEL, 1).map((segment) => (
        <View
          key={segment}
          style={[styles.segment, { backgroundColor: segment <= level ? theme.primary : theme.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { marginRight: 6 },
  segment: { width: 28, height: 12, borderRadius: radii.pill },
});
