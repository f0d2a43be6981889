import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CHAPTERS, type Chapter } from '../../data/chapters';
import { SKILLS } from '../../data/skills';
import type { Explorer } from '../../engine/model';
import { countMasteredInChapter } from '../../engine/progressReport';
import { radii, useTheme } from '../../styles/theme';

function ChapterBar({ explorer, chapter }: { explorer: Explorer; chapter: Chapter }): ReactNode {
  const theme = useTheme();
  const masteredCount = countMasteredInChapter(explorer, chapter);
  const isLocked = !explorer.profile.openChapterIds.includes(chapter.id);
  const countText = `${masteredCount} of ${chapter.skills.length}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${chapter.title}: ${countText} mastered${isLocked ? ', locked' : ''}`}
      style={styles.chapter}
    >
      <View style={styles.row}>
        <AppText variant="label" style={styles.title}>
          {chapter.title}
        </AppText>
        {isLocked && <Icon name="lock-closed" color={theme.mutedText} size={14} />}
        <AppText variant="caption">{countText}</AppText>
      </View>
      <View style={styles.row}>
        {chapter.skills.map(({ id }, index) => (
          <View
            key={id}
            style={[
              styles.segment,
              { backgroundColor: index < masteredCount ? chapter.color : theme.border },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

interface MasterySectionProps {
  explorer: Explorer;
  onOpenSkillList(): void;
}

export function MasterySection({ explorer, onOpenSkillList }: MasterySectionProps): ReactNode {
  const theme = useTheme();
  return (
    <Section title="Mastery by chapter">
      {CHAPTERS.map((chapter) => (
        <ChapterBar key={chapter.id} explorer={explorer} chapter={chapter} />
      ))}
      <ListRow
        icon="list"
        color={theme.primaryText}
        title={`All ${SKILLS.length} skills`}
        subtitle="Levels, standards and reviews"
        onPress={onOpenSkillList}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  chapter: { gap: 6, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flex: 1 },
  segment: { flex: 1, height: 12, borderRadius: radii.pill },
});
