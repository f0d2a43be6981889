import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Picture } from '../../components/Picture';
import { Section } from '../../components/Section';
import { SKILL_DESCRIPTIONS } from '../../data/skillDescriptions';
import { SKILL_ICONS } from '../../data/skillIcons';
import { GAME_TITLES, getSkill, type SkillId } from '../../data/skills';
import { STANDARD_DESCRIPTIONS } from '../../data/standardDescriptions';
import type { Profile } from '../../engine/model';
import { getSkillProgress } from '../../engine/skillProgress';
import { listSkillSlipPatterns } from '../../engine/slipPatterns';
import { useAppDispatch } from '../../store/hooks';
import { changeProfile } from '../../store/profileThunks';
import { useTheme } from '../../styles/theme';
import { MissingExplorerPage } from '../profiles/MissingExplorerPage';
import type { GrownUpsScreenProps } from '../routes';
import { useExplorer } from '../useExplorer';
import { useToday } from '../useToday';
import { FactGridSection } from './FactGridSection';
import { SkillProgressSection } from './SkillProgressSection';
import { SlipsSection } from './SlipsSection';

function describePin(skillId: SkillId, pinnedSkillId: SkillId | null): string {
  if (pinnedSkillId === null) return 'Working on this at school?';
  if (pinnedSkillId === skillId) return 'Pinned. It is ready at the top of the Map.';
  return `Pinning this replaces ${getSkill(pinnedSkillId).name}.`;
}

function PinControl({ profile, skillId }: { profile: Profile; skillId: SkillId }): ReactNode {
  const dispatch = useAppDispatch();
  const isPinned = profile.pinnedSkillId === skillId;
  return (
    <>
      <AppText variant="caption" aria-live="polite" isCentered>
        {describePin(skillId, profile.pinnedSkillId)}
      </AppText>
      <Button
        label={isPinned ? 'Unpin' : 'Pin to the Map'}
        icon={isPinned ? 'close' : 'school'}
        variant={isPinned ? 'neutral' : 'accent'}
        onPress={() => dispatch(changeProfile(profile.id, { pinnedSkillId: isPinned ? null : skillId }))}
      />
    </>
  );
}

export function SkillDetailScreen({ navigation, route }: GrownUpsScreenProps<'SkillDetail'>): ReactNode {
  const { profileId, skillId } = route.params;
  const theme = useTheme();
  const today = useToday();
  const explorer = useExplorer(profileId);
  if (!explorer) return <MissingExplorerPage onBack={navigation.goBack} />;

  const { name, gameId, gradeLevel, standards } = getSkill(skillId);
  const progress = getSkillProgress(explorer, skillId);
  const slipPatterns = listSkillSlipPatterns(progress, today);
  return (
    <Page
      title={name}
      onBack={navigation.goBack}
      footer={<PinControl profile={explorer.profile} skillId={skillId} />}
    >
      <Card>
        <View style={styles.row}>
          <Picture source={SKILL_ICONS[skillId]} size={52} />
          <View style={styles.text}>
            <AppText variant="label">
              {gradeLevel === 2 ? 'A Grade 2 skill' : 'An optional Grade 3 skill'}
            </AppText>
            <AppText variant="caption">{`Played in ${GAME_TITLES[gameId]}`}</AppText>
          </View>
        </View>
        <AppText>{SKILL_DESCRIPTIONS[skillId]}</AppText>
      </Card>
      <SkillProgressSection nickname={explorer.profile.nickname} progress={progress} today={today} />
      {slipPatterns.length > 0 && <SlipsSection patterns={slipPatterns} />}
      {skillId === 'times-tables' && <FactGridSection factResults={progress.factResults} />}
      <Section title="Common Core standards" caption="A teacher will know these codes.">
        {standards.map((code) => (
          <View key={code}>
            <AppText variant="label" color={theme.primaryText}>
              {code}
            </AppText>
            <AppText>{STANDARD_DESCRIPTIONS[code]}</AppText>
          </View>
        ))}
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
