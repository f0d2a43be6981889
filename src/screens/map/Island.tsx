import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lock } from '../../assets/art/common';
import { island1, island2, island3, island4, island5, mist } from '../../assets/art/map';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import type { Chapter } from '../../data/chapters';
import { getIslandHeight, getStoneCenter, ISLAND_WIDTH } from '../../data/islandLayout';
import { getSkill, type ChapterId, type SkillId } from '../../data/skills';
import { getPetAppearance } from '../../engine/explorer';
import type { Explorer } from '../../engine/model';
import { isReviewDue } from '../../engine/reviews';
import { countStars, getSkillProgress } from '../../engine/skillProgress';
import { formatList } from '../../engine/words';
import { palette, radii, shadows, spacing } from '../../styles/theme';
import { SkillStone } from './SkillStone';

const ISLAND_PICTURES: Record<ChapterId, number> = {
  1: island1,
  2: island2,
  3: island3,
  4: island4,
  5: island5,
};
const TITLE_ROW_HEIGHT = 52;

export function getIslandRowHeight(chapter: Chapter, scale: number): number {
  return TITLE_ROW_HEIGHT + getIslandHeight(chapter.skills.length) * scale;
}

function LockNotice({
  chapter,
  explorer,
  scale,
}: Pick<IslandProps, 'chapter' | 'explorer' | 'scale'>): ReactNode {
  const missingNames = chapter.prerequisiteSkillIds
    .filter((skillId) => !explorer.skillProgress[skillId]?.mastered)
    .map((skillId) => `“${getSkill(skillId).name}”`);
  return (
    <View style={[styles.lockNotice, { height: 112 * scale }]}>
      <Picture
        source={mist}
        style={[styles.mist, { top: -70 * scale, width: ISLAND_WIDTH * scale, height: 200 * scale }]}
      />
      <View style={styles.lockCard}>
        <Picture source={lock} size={40} />
        <AppText variant="caption" color={palette.ink} maxFontSizeMultiplier={1.2} style={styles.lockText}>
          {`To open, get 3 stars in ${formatList(missingNames)}.`}
        </AppText>
      </View>
    </View>
  );
}

interface IslandProps {
  chapter: Chapter;
  explorer: Explorer;
  today: string;
  petSkillId?: SkillId;
  scale: number;
  onOpenSkill(skillId: SkillId): void;
}

export function Island({ chapter, explorer, today, petSkillId, scale, onOpenSkill }: IslandProps): ReactNode {
  const isLocked = !explorer.profile.openChapterIds.includes(chapter.id);
  return (
    <View style={styles.island}>
      <View style={styles.titleRow}>
        <View
          accessible
          role="heading"
          aria-label={`${chapter.title}, ${isLocked ? 'locked' : 'open'}`}
          style={[styles.title, { backgroundColor: isLocked ? palette.mist : chapter.color }]}
        >
          <AppText
            variant="label"
            color={palette.ink}
            maxFontSizeMultiplier={1.2}
            style={styles.titleText}
          >{`${chapter.id}. ${chapter.title}`}</AppText>
        </View>
      </View>
      <View style={{ width: ISLAND_WIDTH * scale, height: getIslandHeight(chapter.skills.length) * scale }}>
        <Picture source={ISLAND_PICTURES[chapter.id]} style={StyleSheet.absoluteFill} />
        {isLocked && (
          <Picture source={ISLAND_PICTURES[chapter.id]} tintColor={palette.white} style={styles.haze} />
        )}
        {isLocked && <LockNotice chapter={chapter} explorer={explorer} scale={scale} />}
        {chapter.skills.map((skill, index) => {
          const progress = getSkillProgress(explorer, skill.id);
          const { x, y } = getStoneCenter(index);
          return (
            <SkillStone
              key={skill.id}
              skill={skill}
              centerX={x * scale}
              centerY={y * scale}
              starCount={countStars(progress)}
              isLocked={isLocked}
              hasReview={isReviewDue(progress, today)}
              pet={skill.id === petSkillId ? getPetAppearance(explorer) : null}
              onOpen={onOpenSkill}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  island: { alignItems: 'center' },
  titleRow: { zIndex: 1, height: TITLE_ROW_HEIGHT, justifyContent: 'flex-end' },
  title: {
    paddingHorizontal: spacing.medium,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.white,
    boxShadow: shadows.soft,
  },
  titleText: { fontSize: 18, lineHeight: 22 },
  haze: { position: 'absolute', inset: 0, opacity: 0.55 },
  lockNotice: { alignItems: 'center', justifyContent: 'center' },
  mist: { position: 'absolute' },
  lockCard: {
    maxWidth: 330,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.small,
    borderRadius: radii.large,
    backgroundColor: palette.white,
  },
  lockText: { flexShrink: 1, lineHeight: 18 },
});
