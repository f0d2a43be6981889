import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pet } from '../../components/pet/Pet';
import { MAX_TITLE_FONT_SCALE } from '../../components/textScale';
import { SKILLS } from '../../data/skills';
import { getPetAppearance } from '../../engine/explorer';
import type { Explorer } from '../../engine/model';
import { countMasteredSkills } from '../../engine/unlocks';
import { spacing, useTheme } from '../../styles/theme';
import { MasteryRing } from './MasteryRing';
import { describeProgress } from './reportText';

export function SummaryCard({ explorer, today }: { explorer: Explorer; today: string }): ReactNode {
  const theme = useTheme();
  const masteredCount = countMasteredSkills(explorer);
  return (
    <Card>
      <View style={styles.row}>
        <MasteryRing fraction={masteredCount / SKILLS.length}>
          <Pet appearance={getPetAppearance(explorer)} width={50} isStill />
        </MasteryRing>
        <View style={styles.text}>
          <AppText
            variant="title"
            role="heading"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.nickname}
          >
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
  text: { flex: 1, gap: 2 },
  nickname: { fontSize: 24, lineHeight: 30 },
});
