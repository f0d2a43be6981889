import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { Picture } from '../../components/Picture';
import { Stars } from '../../components/Stars';
import { MAX_TITLE_FONT_SCALE } from '../../components/textScale';
import { useArtScale } from '../../components/useArtScale';
import { SKILL_ICONS } from '../../data/skillIcons';
import { GAME_TITLES, getSkill, MAX_LEVEL } from '../../data/skills';
import { getPetAppearance } from '../../engine/explorer';
import { isReviewDue } from '../../engine/reviews';
import { countStars, getSkillProgress } from '../../engine/skillProgress';
import { GAME_TABLE } from '../../games/gameTable';
import { palette, radii, shadows, spacing, useTheme } from '../../styles/theme';
import type { RootScreenProps } from '../routes';
import { useFocusedExplorer } from '../useFocusedExplorer';
import { useToday } from '../useToday';
import { LevelMeter } from './LevelMeter';
import { useGame } from './useGame';

export function SkillLaunchScreen({ navigation, route }: RootScreenProps<'SkillLaunch'>): ReactNode {
  const { skillId } = route.params;
  const theme = useTheme();
  const artScale = useArtScale();
  const today = useToday();
  const explorer = useFocusedExplorer();
  const game = useGame(GAME_TABLE[skillId]);
  if (!explorer) return null;

  const skill = getSkill(skillId);
  const progress = getSkillProgress(explorer, skillId);
  const isReview = isReviewDue(progress, today);
  const level = isReview ? MAX_LEVEL : progress.level;

  const describeRound = (): string => {
    if (isReview) return 'Review time! Get 8 out of 10 to keep your third star.';
    if (progress.mastered) return 'You mastered this one! Playing again is just for fun, with no coins.';
    return level === MAX_LEVEL
      ? 'Everything you learned, all mixed up.'
      : (game?.rules.levels[level - 1]?.objective ?? ' ');
  };

  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Show me"
        icon="eye"
        variant="neutral"
        style={styles.lessonButton}
        onPress={() => navigation.navigate('Lesson', { skillId, level })}
      />
      <Button
        label="Play"
        icon="play"
        variant="accent"
        style={styles.playButton}
        onPress={() => navigation.navigate('Game', { skillId })}
      />
    </View>
  );
  return (
    <Page title={GAME_TITLES[skill.gameId]} onBack={navigation.goBack} footer={footer}>
      <View style={[styles.poster, { backgroundColor: theme.primaryTint }]}>
        {game && <Picture source={game.view.backdrop} contentFit="cover" style={StyleSheet.absoluteFill} />}
        <View style={[styles.iconCircle, { padding: 18 * artScale }]}>
          <Picture source={SKILL_ICONS[skillId]} size={96 * artScale} />
        </View>
        <Pet appearance={getPetAppearance(explorer)} width={130 * artScale} />
      </View>
      <Card style={styles.details}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} isCentered>
          {skill.name}
        </AppText>
        <Stars count={countStars(progress)} size={38} />
        <LevelMeter level={level} />
        <AppText isCentered>{describeRound()}</AppText>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  poster: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.large,
    overflow: 'hidden',
  },
  iconCircle: {
    borderRadius: radii.pill,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
  details: { alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  lessonButton: { flexGrow: 1 },
  playButton: { flexGrow: 4 },
});
