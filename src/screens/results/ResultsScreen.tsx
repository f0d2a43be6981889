import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Confetti } from '../../components/Confetti';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { Picture } from '../../components/Picture';
import { MAX_TITLE_FONT_SCALE } from '../../components/textScale';
import { useArtScale } from '../../components/useArtScale';
import { useNarration } from '../../components/useNarration';
import type { Session } from '../../engine/model';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { convertToSpeech } from '../../engine/words';
import { useServices } from '../../services/ServicesContext';
import { palette, useTheme } from '../../styles/theme';
import { LevelMeter } from '../game/LevelMeter';
import type { RootScreenProps } from '../routes';
import { CheeringPet } from './CheeringPet';
import { listHighlights, type Highlight } from './highlights';
import { RewardStrip } from './RewardStrip';

function getHeadline({ correctCount, itemCount }: Session): string {
  if (correctCount === ROUND_ITEM_COUNT) return 'Perfect round!';
  return correctCount >= itemCount * 0.7 ? 'Great work!' : 'You stuck with it!';
}

function HighlightCard({ title, message, art, isCelebration }: Highlight): ReactNode {
  return (
    <Card style={[styles.highlight, isCelebration && styles.celebration]}>
      {'petId' in art ? (
        <Pet appearance={art} width={48} mood="cheering" />
      ) : (
        <Picture source={art.picture} size={48} />
      )}
      <View style={styles.fill}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
    </Card>
  );
}

export function ResultsScreen({ navigation, route }: RootScreenProps<'Results'>): ReactNode {
  const { summary } = route.params;
  const { session, skillId } = summary;
  const { sound } = useServices();
  const theme = useTheme();
  const artScale = useArtScale();
  const highlights = listHighlights(summary);
  const petWidth = useWindowDimensions().height > 740 && highlights.length < 3 ? 150 : 84;
  const isCelebrating = session.gemsEarned > 0 || highlights.some(({ isCelebration }) => isCelebration);
  const score = `${session.correctCount} out of ${session.itemCount} right`;

  useNarration(
    convertToSpeech(
      [
        `${getHeadline(session)} ${score}.`,
        ...highlights.map(({ title, message }) => `${title} ${message}`),
      ].join(' '),
    ),
  );
  useEffect(() => sound.playEffect(isCelebrating ? 'fanfare' : 'sparkle'), [sound, isCelebrating]);

  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Play again"
        icon="refresh"
        variant="neutral"
        style={styles.button}
        onPress={() => navigation.replace('Game', { skillId })}
      />
      <Button
        label="Map"
        icon="map"
        variant="accent"
        style={styles.mainButton}
        onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
      />
    </View>
  );
  return (
    <>
      <Page isCentered footer={footer}>
        <Card style={styles.scoreCard}>
          <CheeringPet width={petWidth * artScale} />
          <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} isCentered>
            {getHeadline(session)}
          </AppText>
          <View accessible role="img" aria-label={score}>
            <AppText
              variant="number"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              color={theme.primaryText}
              style={styles.score}
            >{`${session.correctCount} / ${session.itemCount}`}</AppText>
          </View>
          <LevelMeter level={summary.levelAfter} />
          <RewardStrip coins={session.coinsEarned} gems={session.gemsEarned} />
        </Card>
        {highlights.map((highlight, index) => (
          <AnimatedView key={highlight.title} animation="slideIn" delayMs={200 + index * 180}>
            <HighlightCard {...highlight} />
          </AnimatedView>
        ))}
      </Page>
      {isCelebrating && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scoreCard: { alignItems: 'center' },
  score: { fontSize: 46, lineHeight: 54 },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  celebration: { borderWidth: 2, borderBottomWidth: 4, borderColor: palette.gold },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
  mainButton: { flexGrow: 4 },
});
