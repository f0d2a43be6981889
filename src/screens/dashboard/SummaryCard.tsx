import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pet } from '../../components/pet/Pet';
import { SKILLS } from '../../data/skills';
import { getPetAppearance } from '../../engine/explorer';
import type { Explorer } from '../../engine/model';
import { countMasteredSkills } from '../../engine/unlocks';
import { spacing, useTheme } from '../../styles/theme';
import { describeProgress } from './reportText';

export function SummaryCard({ explorer, today }: { explorer: Explorer; today: string }): ReactNode {
  const theme = useTheme();
  const masteredCount = countMasteredSkills(explorer);
  const segments = [
    { value: masteredCount, color: theme.primary },
    { value: SKILLS.length - masteredCount, color: theme.border },
  ];
  return (
    <Card>
      <View style={styles.row}>
        <View aria-hidden style={styles.ring}>
          <PieChart
            data={segments.filter(({ value }) => value > 0)}
            donut
            radius={48}
            innerRadius={38}
            innerCircleColor={theme.card}
            centerLabelComponent={() => <Pet appearance={getPetAppearance(explorer)} width={50} isStill />}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="title" role="heading" style={styles.nickname}>
            {explorer.profile.nickname}
          </AppText>
          <AppText variant="label" color={theme.primaryText}>
            {`${masteredCount} of ${SKILLS.length} skills mastered`}
          </AppText>
        </View>
      </View>
      <AppText>{describeProgress(explorer, today)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  ring: { pointerEvents: 'none' },
  text: { flex: 1, gap: 2 },
  nickname: { fontSize: 24, lineHeight: 30 },
});
