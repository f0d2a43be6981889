import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { SkillId } from '../../data/skills';
import { TRICK_TITLES } from '../../data/tricks';
import type { Explorer } from '../../engine/model';
import { listFocusAreas, listRecommendations } from '../../engine/recommendations';
import { getSkillProgress } from '../../engine/skillProgress';
import { useTheme } from '../../styles/theme';
import { describeAccuracy, describeReason } from './reportText';
import { SkillRow } from './SkillRow';

interface PracticeSectionProps {
  explorer: Explorer;
  onOpenSkill(skillId: SkillId): void;
}

export function RecommendationsSection({
  explorer,
  today,
  onOpenSkill,
}: PracticeSectionProps & { today: string }): ReactNode {
  const theme = useTheme();
  return (
    <Section title="Practice next">
      {listRecommendations(explorer, today).map((recommendation) =>
        recommendation.reason === 'trick' ? (
          <ListRow
            key={recommendation.trickId}
            icon="flash"
            color={theme.accentText}
            title={`Speed Trick: ${TRICK_TITLES[recommendation.trickId]}`}
            subtitle="Keeps mental math quick"
          />
        ) : (
          <SkillRow
            key={recommendation.skillId}
            skillId={recommendation.skillId}
            subtitle={describeReason(
              recommendation.reason,
              getSkillProgress(explorer, recommendation.skillId),
            )}
            onOpenSkill={onOpenSkill}
          />
        ),
      )}
    </Section>
  );
}

export function FocusAreasSection({ explorer, onOpenSkill }: PracticeSectionProps): ReactNode {
  const focusAreas = listFocusAreas(explorer);
  return (
    <Section title="Focus areas" caption="Under 70% right after 10 or more answers.">
      {focusAreas.length === 0 && <AppText>None right now.</AppText>}
      {focusAreas.map((progress) => (
        <SkillRow
          key={progress.skillId}
          skillId={progress.skillId}
          subtitle={`${describeAccuracy(progress)}${progress.mastered ? ', now mastered' : ''}`}
          onOpenSkill={onOpenSkill}
        />
      ))}
    </Section>
  );
}

export function PinnedSkillSection({
  explorer,
  onOpenSkill,
  onOpenSkillList,
}: PracticeSectionProps & { onOpenSkillList(): void }): ReactNode {
  const theme = useTheme();
  const { pinnedSkillId } = explorer.profile;
  return (
    <Section title="Working on this at school">
      {pinnedSkillId && (
        <SkillRow skillId={pinnedSkillId} subtitle="Pinned to the top of the Map" onOpenSkill={onOpenSkill} />
      )}
      <ListRow
        icon="school"
        color={theme.accentText}
        title={pinnedSkillId ? 'Pin a different skill' : 'Pin a skill'}
        subtitle="Playable even on a locked island"
        onPress={onOpenSkillList}
      />
    </Section>
  );
}
