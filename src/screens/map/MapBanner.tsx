import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sparkles } from '../../assets/art/common';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { SKILL_ICONS } from '../../data/skillIcons';
import { getSkill, type SkillId } from '../../data/skills';
import type { Explorer } from '../../engine/model';
import { listSuggestions, type Suggestion } from '../../engine/recommendations';
import { palette, radii, spacing } from '../../styles/theme';

const CAPTIONS: Record<Suggestion['reason'], string> = {
  review: 'Review time',
  pinned: 'From school',
  next: 'Play next',
};

interface BannerCardProps {
  caption: string;
  title: string;
  picture: number;
  isReview?: boolean;
  onPress(): void;
}

function BannerCard({ caption, title, picture, isReview, onPress }: BannerCardProps): ReactNode {
  return (
    <Touchable
      label={`${caption}: ${title}`}
      style={[styles.card, isReview && styles.reviewCard]}
      onPress={onPress}
    >
      <View style={styles.pictureCircle}>
        <Picture source={picture} size={40} />
      </View>
      <View style={styles.text}>
        <AppText variant="caption" color={palette.ink} maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
        <AppText variant="label" color={palette.ink} maxFontSizeMultiplier={1.2} style={styles.title}>
          {title}
        </AppText>
      </View>
      <Icon name="play-circle" color={palette.ink} size={44} />
    </Touchable>
  );
}

interface MapBannerProps {
  explorer: Explorer;
  today: string;
  onOpenSkill(skillId: SkillId): void;
  onOpenTricks(): void;
}

export function MapBanner({ explorer, today, onOpenSkill, onOpenTricks }: MapBannerProps): ReactNode {
  const suggestions = listSuggestions(explorer, today);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
      {suggestions.map(({ reason, skillId }) => (
        <BannerCard
          key={skillId}
          caption={CAPTIONS[reason]}
          title={getSkill(skillId).name}
          picture={SKILL_ICONS[skillId]}
          isReview={reason === 'review'}
          onPress={() => onOpenSkill(skillId)}
        />
      ))}
      {suggestions.length === 0 && (
        <BannerCard
          caption="Every skill mastered"
          title="Try a Speed Trick"
          picture={sparkles}
          onPress={onOpenTricks}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: spacing.small, paddingHorizontal: 10 },
  card: {
    width: 290,
    flexGrow: 1,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.small,
    borderRadius: radii.medium,
    borderBottomWidth: 4,
    borderColor: palette.cyanEdge,
    backgroundColor: '#4FD8EA',
  },
  reviewCard: { borderColor: palette.accentEdge, backgroundColor: '#FFB74D' },
  pictureCircle: { padding: 6, borderRadius: radii.pill, backgroundColor: palette.white },
  text: { flex: 1 },
  title: { fontSize: 18, lineHeight: 21 },
});
