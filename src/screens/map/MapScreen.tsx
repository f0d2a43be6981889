import { LinearGradient } from 'expo-linear-gradient';
import { useDeferredValue, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { CHAPTERS } from '../../data/chapters';
import { ISLAND_WIDTH } from '../../data/islandLayout';
import { getSkill, type SkillId } from '../../data/skills';
import { getElement, sumValues } from '../../engine/arrays';
import { listNextSkillIds } from '../../engine/recommendations';
import { useTheme } from '../../styles/theme';
import type { TabScreenProps } from '../routes';
import { useFocusedExplorer } from '../useFocusedExplorer';
import { useToday } from '../useToday';
import { getIslandRowHeight, Island } from './Island';
import { MapBanner } from './MapBanner';
import { MapHeader } from './MapHeader';

const DAY_SEA = ['#7FE0F2', '#2FB5E0'] as const;
const NIGHT_SEA = ['#14466B', '#0C2547'] as const;
const MAX_ISLAND_SCALE = 1.5;

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const explorer = useFocusedExplorer();
  const scale = Math.min(useWindowDimensions().width / ISLAND_WIDTH, MAX_ISLAND_SCALE);
  // The pet joins in a second render, which keeps Reanimated's initialization out of the Map's first frame.
  const isPetShown = useDeferredValue(true, false);
  if (!explorer) return null;

  const [nextSkillId] = listNextSkillIds(explorer);
  const currentIslandIndex = nextSkillId ? getSkill(nextSkillId).chapterId - 1 : 0;
  const rowHeights = CHAPTERS.map((chapter) => getIslandRowHeight(chapter, scale));
  const openSkill = (skillId: SkillId): void => navigation.navigate('SkillLaunch', { skillId });

  return (
    <LinearGradient colors={theme.isDark ? NIGHT_SEA : DAY_SEA} style={styles.sea}>
      <MapHeader
        profile={explorer.profile}
        onSwitchExplorer={() => navigation.navigate('SwitchExplorer')}
        onOpenGrownUps={() => navigation.navigate('GrownUps')}
      >
        <MapBanner
          explorer={explorer}
          today={today}
          onOpenSkill={openSkill}
          onOpenTricks={() => navigation.navigate('Tricks')}
        />
      </MapHeader>
      <FlatList
        // Remounting scrolls to the island of the next skill.
        key={`${explorer.profile.id}/${currentIslandIndex}`}
        data={CHAPTERS}
        initialScrollIndex={currentIslandIndex}
        initialNumToRender={1}
        getItemLayout={(_, index) => ({
          index,
          length: getElement(rowHeights, index),
          offset: sumValues(rowHeights.slice(0, index)),
        })}
        showsVerticalScrollIndicator={false}
        renderItem={({ item: chapter }) => (
          <Island
            chapter={chapter}
            explorer={explorer}
            today={today}
            petSkillId={isPetShown ? nextSkillId : undefined}
            scale={scale}
            onOpenSkill={openSkill}
          />
        )}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ sea: { flex: 1 } });
