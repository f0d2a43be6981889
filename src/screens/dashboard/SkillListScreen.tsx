import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { CHAPTERS } from '../../data/chapters';
import type { Skill } from '../../data/skills';
import type { Explorer } from '../../engine/model';
import { getSkillProgress } from '../../engine/skillProgress';
import { MissingExplorerPage } from '../profiles/MissingExplorerPage';
import type { GrownUpsScreenProps } from '../routes';
import { useExplorer } from '../useExplorer';
import { describeLevel } from './reportText';
import { SkillRow } from './SkillRow';

function describeSkill(explorer: Explorer, { id, gradeLevel }: Skill): string {
  const status = `Grade ${gradeLevel} · ${describeLevel(getSkillProgress(explorer, id))}`;
  return explorer.profile.pinnedSkillId === id ? `${status} · Pinned` : status;
}

export function SkillListScreen({ navigation, route }: GrownUpsScreenProps<'SkillList'>): ReactNode {
  const { profileId } = route.params;
  const explorer = useExplorer(profileId);
  if (!explorer) return <MissingExplorerPage onBack={navigation.goBack} />;
  const { nickname, openChapterIds } = explorer.profile;
  return (
    <Page title="All skills" onBack={navigation.goBack}>
      <AppText variant="caption">{`Open a skill to see how ${nickname} is doing, or to pin it to the Map.`}</AppText>
      {CHAPTERS.map(({ id, title, skills }) => (
        <Section
          key={id}
          title={title}
          caption={openChapterIds.includes(id) ? undefined : 'This island is still locked.'}
        >
          {skills.map((skill) => (
            <SkillRow
              key={skill.id}
              skillId={skill.id}
              subtitle={describeSkill(explorer, skill)}
              onOpenSkill={(skillId) => navigation.navigate('SkillDetail', { profileId, skillId })}
            />
          ))}
        </Section>
      ))}
    </Page>
  );
}
