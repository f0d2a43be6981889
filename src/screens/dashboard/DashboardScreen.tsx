import { Fragment, useDeferredValue, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import type { SkillId } from '../../data/skills';
import { summarizeWeek } from '../../engine/progressReport';
import { getSkillProgress } from '../../engine/skillProgress';
import { listSlipPatterns } from '../../engine/slipPatterns';
import { useAppSelector } from '../../store/hooks';
import { selectActiveExplorer, selectExplorers } from '../../store/selectors';
import type { GrownUpsScreenProps } from '../routes';
import { useToday } from '../useToday';
import { ExplorerTabs } from './ExplorerTabs';
import { FactGridSection } from './FactGridSection';
import { MasterySection } from './MasterySection';
import { FocusAreasSection, PinnedSkillSection, RecommendationsSection } from './PracticeSections';
import { SessionsSection } from './SessionsSection';
import { SlipsSection } from './SlipsSection';
import { SummaryCard } from './SummaryCard';
import { WeekChart } from './WeekChart';
import { WeekTiles } from './WeekTiles';

/** Mounts `children` in an interruptible render after the first frame. */
function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

/** Reads only the bounded explorer record, so its cost does not grow with history. */
export function DashboardScreen({ navigation }: GrownUpsScreenProps<'Dashboard'>): ReactNode {
  const today = useToday();
  const explorers = useAppSelector(selectExplorers);
  const activeExplorer = useAppSelector(selectActiveExplorer);
  // Local state: viewing a sibling's report must not change who is playing.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const explorer = explorers.find(({ profile }) => profile.id === selectedId) ?? activeExplorer;
  if (!explorer) return null;

  const profileId = explorer.profile.id;
  const week = summarizeWeek(explorer, today);
  const openSkill = (skillId: SkillId): void => navigation.navigate('SkillDetail', { profileId, skillId });
  const openSkillList = (): void => navigation.navigate('SkillList', { profileId });

  return (
    <Page
      title="Progress"
      onBack={navigation.goBack}
      headerAction={
        <IconButton label="Settings" icon="settings-sharp" onPress={() => navigation.navigate('Settings')} />
      }
    >
      {explorers.length > 1 && (
        <ExplorerTabs explorers={explorers} selectedId={profileId} onSelect={setSelectedId} />
      )}
      <Fragment key={profileId}>
        <SummaryCard explorer={explorer} today={today} />
        <WeekTiles week={week} />
        <SlipsSection patterns={listSlipPatterns(explorer, today)} />
        <RecommendationsSection explorer={explorer} today={today} onOpenSkill={openSkill} />
        <AfterFirstFrame>
          <FocusAreasSection explorer={explorer} onOpenSkill={openSkill} />
          <MasterySection explorer={explorer} onOpenSkillList={openSkillList} />
          <PinnedSkillSection explorer={explorer} onOpenSkill={openSkill} onOpenSkillList={openSkillList} />
          <WeekChart week={week} />
          <SessionsSection sessions={explorer.recentSessions} today={today} />
          <FactGridSection factResults={getSkillProgress(explorer, 'times-tables').factResults} />
        </AfterFirstFrame>
      </Fragment>
    </Page>
  );
}
