import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { touchSizes, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PictureRowProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A list row that starts with art, such as a pet or a skill's picture, and opens a screen. */
export function PictureRow({ picture, title, subtitle, onPress }: PictureRowProps): ReactNode {
  const theme = useTheme();
  return (
    <Touchable label={`${title}, ${subtitle}`} soundEffect={null} style={styles.row} onPress={onPress}>
      <View style={[styles.frame, { backgroundColor: theme.primaryTint }]}>{picture}</View>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      <Icon name="chevron-forward" color={theme.mutedText} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchSizes.main,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  frame: { padding: 6, borderRadius: 12 },
  text: { flex: 1 },
});
