import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pet } from '../../components/pet/Pet';
import { Picture } from '../../components/Picture';
import { Stars } from '../../components/Stars';
import { Touchable } from '../../components/Touchable';
import type { PetAppearance } from '../../data/pets';
import { SKILL_ICONS } from '../../data/skillIcons';
import type { Skill, SkillId } from '../../data/skills';
import { formatCount } from '../../engine/words';
import { palette, radii, shadows } from '../../styles/theme';

const STONE_SIZE = 70;
const LABEL_WIDTH = 124;

interface SkillStoneProps {
  skill: Skill;
  centerX: number;
  centerY: number;
  starCount: number;
  isLocked: boolean;
  hasReview: boolean;
  /** Stands on the stone of the next skill. */
  pet: PetAppearance | null;
  onOpen(skillId: SkillId): void;
}

export function SkillStone({
  skill,
  centerX,
  centerY,
  starCount,
  isLocked,
  hasReview,
  pet,
  onOpen,
}: SkillStoneProps): ReactNode {
  const status = isLocked ? 'locked' : formatCount(starCount, 'star');
  return (
    <Touchable
      label={`${skill.name}, ${status}${hasReview ? ', review due' : ''}`}
      disabled={isLocked}
      style={[
        styles.target,
        { left: centerX - LABEL_WIDTH / 2, top: centerY - STONE_SIZE / 2 },
        isLocked && styles.locked,
      ]}
      onPress={() => onOpen(skill.id)}
    >
      <View style={[styles.stone, starCount === 3 && styles.masteredStone, pet && styles.nextStone]}>
        <Picture source={SKILL_ICONS[skill.id]} size={46} />
      </View>
      <View style={styles.plaque}>
        <AppText
          variant="label"
          color={palette.ink}
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {skill.name}
        </AppText>
        {!isLocked && <Stars count={starCount} size={18} />}
      </View>
      {pet && (
        <View style={styles.pet}>
          <Pet appearance={pet} width={62} />
        </View>
      )}
      {hasReview && (
        <View style={styles.reviewBadge}>
          <AppText variant="label" color={palette.ink} allowFontScaling={false} style={styles.name}>
            Review
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  locked: { opacity: 0.6 },
  stone: {
    width: STONE_SIZE + 4,
    height: STONE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.white,
    boxShadow: `0 5px 0 ${palette.slate}`,
  },
  masteredStone: { backgroundColor: palette.gold, boxShadow: `0 5px 0 ${palette.goldEdge}` },
  nextStone: { borderWidth: 4, borderColor: palette.accent, boxShadow: `0 5px 0 ${palette.accentEdge}` },
  plaque: {
    alignItems: 'center',
    marginTop: 2,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: palette.white,
    boxShadow: shadows.soft,
  },
  name: { fontSize: 14, lineHeight: 16 },
  pet: { position: 'absolute', top: -62, pointerEvents: 'none' },
  reviewBadge: {
    position: 'absolute',
    top: -10,
    right: -4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.white,
    backgroundColor: palette.accent,
  },
});
