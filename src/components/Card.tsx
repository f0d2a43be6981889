import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../styles/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const theme = useTheme();
  return <View style={[styles.card, { backgroundColor: theme.card }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.medium, gap: spacing.small, borderRadius: radii.large, boxShadow: shadows.soft },
});
