import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import type { WeekReport } from '../../engine/progressReport';
import { radii, spacing, useTheme } from '../../styles/theme';
import { formatMinutes, formatPercent } from './reportText';

interface TileProps {
  icon: IconName;
  color: string;
  label: string;
  value: string;
}

function Tile({ icon, color, label, value }: TileProps): ReactNode {
  return (
    <Card accessible role="img" aria-label={`${label} in the last 7 days: ${value}`} style={styles.tile}>
      <View style={styles.figure}>
        <Icon name={icon} color={color} size={20} />
        <AppText variant="heading" maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Card>
  );
}

export function WeekTiles({ week }: { week: WeekReport }): ReactNode {
  const theme = useTheme();
  const { activeSeconds, answerCount, correctCount } = week;
  return (
    <View style={styles.group}>
      <AppText variant="label" color={theme.mutedText} style={styles.period}>
        Last 7 days
      </AppText>
      <View style={styles.row}>
        <Tile icon="time" color={theme.primaryText} label="Minutes" value={formatMinutes(activeSeconds)} />
        <Tile icon="help-circle" color={theme.accentText} label="Questions" value={String(answerCount)} />
        <Tile
          icon="checkmark-circle"
          color={theme.rightText}
          label="Accuracy"
          value={formatPercent(correctCount, answerCount)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  period: { paddingLeft: spacing.medium },
  row: { flexDirection: 'row', gap: spacing.small },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: radii.medium,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
