import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { touchSizes, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  /** A six-digit hex colour for the icon and its tinted square. */
  color: string;
  title: string;
  subtitle?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** A control at the end of a row that has no `onPress`. */
  accessory?: ReactNode;
}

export function ListRow({ icon, color, title, subtitle, onPress, accessory }: ListRowProps): ReactNode {
  const theme = useTheme();
  const content = (
    <>
      <View style={[styles.iconSquare, { backgroundColor: `${color}26` }]}>
        <Icon name={icon} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {onPress ? <Icon name="chevron-forward" color={theme.mutedText} size={20} /> : accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      soundEffect={null}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchSizes.main,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  iconSquare: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  text: { flex: 1 },
});
