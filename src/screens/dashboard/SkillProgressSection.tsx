import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Stars } from '../../components/Stars';
import { MAX_LEVEL } from '../../data/skills';
import type { SkillProgress } from '../../engine/model';
import { countStars } from '../../engine/skillProgress';
import { useTheme } from '../../styles/theme';
import { describeAccuracy, describeNextReview } from './reportText';
import { useSkillRules } from './useSkillRules';

interface SkillProgressSectionProps {
  nickname: string;
  progress: SkillProgress;
  today: string;
}

export function SkillProgressSection({ nickname, progress, today }: SkillProgressSectionProps): ReactNode {
  const theme = useTheme();
  const { skillId, level, mastered, attempts, recentResults } = progress;
  const rules = useSkillRules(skillId);
  const objective = level === MAX_LEVEL ? 'All levels, mixed.' : rules?.levels[level - 1]?.objective;
  const recentAccuracy = `\n${recentResults.filter(Boolean).length} of the last ${recentResults.length}`;
  return (
    <Section
      title={`How ${nickname} is doing`}
      caption={mastered ? 'This skill is mastered.' : 'Mastery takes level 5 and 16 of the last 20 right.'}
    >
      <ListRow
        icon="trending-up"
        color={theme.primaryText}
        title={`Level ${level} of ${MAX_LEVEL}`}
        subtitle={objective}
        accessory={<Stars count={countStars(progress)} size={18} />}
      />
      <ListRow
        icon="checkmark-circle"
        color={theme.rightText}
        title="Accuracy"
        subtitle={describeAccuracy(progress) + (attempts > recentResults.length ? recentAccuracy : '')}
      />
      <ListRow
        icon="calendar"
        color={theme.accentText}
        title="Next review"
        subtitle={describeNextReview(progress, today)}
      />
    </Section>
  );
}
