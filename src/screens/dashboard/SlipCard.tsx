import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightBulb } from '../../assets/art/common';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { getSkill } from '../../data/skills';
import type { SlipPattern } from '../../engine/slipPatterns';
import { fonts, radii, spacing, useTheme } from '../../styles/theme';
import { useSkillRules } from './useSkillRules';

function AnswerLine({ text, isCorrect }: { text: string; isCorrect: boolean }): ReactNode {
  const theme = useTheme();
  const color = isCorrect ? theme.rightText : theme.wrongText;
  return (
    <View style={styles.row}>
      <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={color} size={18} />
      <AppText color={color} style={[styles.rowText, styles.answer]}>
        {text}
      </AppText>
    </View>
  );
}

export function SlipCard({ pattern }: { pattern: SlipPattern }): ReactNode {
  const { skillId, occurrenceCount, latestSlip } = pattern;
  const theme = useTheme();
  const definition = useSkillRules(skillId)?.slips[latestSlip.slipId];
  return (
    <View style={styles.card}>
      <View>
        {definition && <AppText variant="label">{definition.description}</AppText>}
        <AppText variant="caption">{`${occurrenceCount} times lately in ${getSkill(skillId).name}`}</AppText>
      </View>
      <View style={[styles.panel, { backgroundColor: theme.page }]}>
        <AppText>{latestSlip.question}</AppText>
        <View style={styles.answers}>
          <AnswerLine text={`Answered ${latestSlip.childAnswer}`} isCorrect={false} />
          <AnswerLine text={`Should be ${latestSlip.correctAnswer}`} isCorrect />
        </View>
      </View>
      {definition && (
        <View style={[styles.panel, { backgroundColor: theme.accentTint }]}>
          <View style={styles.row}>
            <Picture source={lightBulb} size={22} />
            <AppText variant="label" color={theme.accentText} style={styles.rowText}>
              Two minutes tonight
            </AppText>
          </View>
          <AppText>{definition.activity}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingVertical: 4 },
  panel: { gap: 4, padding: 12, borderRadius: radii.medium },
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium },
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  rowText: { flexShrink: 1 },
  answer: { fontFamily: fonts.math, fontSize: 15 },
});
