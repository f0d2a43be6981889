import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { useArtScale } from '../../components/useArtScale';
import { TRICK_TITLES, type TrickId } from '../../data/tricks';
import { palette, radii, shadows, spacing, useTheme } from '../../styles/theme';
import { TRICK_CARDS } from './trickCards';

const ART_HEIGHT = 96;

interface TrickCardProps {
  trickId: TrickId;
  entranceDelayMs: number;
  canSkipLesson: boolean;
  onOpenLesson(): void;
  onOpenPractice(): void;
}

export function TrickCard({
  trickId,
  entranceDelayMs,
  canSkipLesson,
  onOpenLesson,
  onOpenPractice,
}: TrickCardProps): ReactNode {
  const theme = useTheme();
  const artScale = useArtScale();
  const artHeight = ART_HEIGHT * artScale;
  const { hue, tint, picture, symbol, tagline } = TRICK_CARDS[trickId];
  const title = TRICK_TITLES[trickId];
  return (
    <AnimatedView animation="slideIn" delayMs={entranceDelayMs} style={styles.cell}>
      <Touchable
        label={`${title}, ${tagline}`}
        style={[styles.card, { backgroundColor: theme.card, borderColor: hue }]}
        onPress={onOpenLesson}
      >
        <View style={[styles.art, { height: artHeight, backgroundColor: tint }]}>
          <Picture source={picture} size={64 * artScale} />
          <AppText
            variant="number"
            color={palette.ink}
            allowFontScaling={false}
            style={{ fontSize: 32 * artScale, lineHeight: 42 * artScale }}
          >
            {symbol}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">{tagline}</AppText>
        </View>
      </Touchable>
      {canSkipLesson && (
        <IconButton
          label={`Practice ${title}`}
          icon="play"
          variant="accent"
          style={[styles.practiceButton, { top: artHeight - 32 }]}
          onPress={onOpenPractice}
        />
      )}
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, borderRadius: radii.medium, borderBottomWidth: 4, boxShadow: shadows.soft },
  art: {
    paddingBottom: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
  },
  text: { paddingHorizontal: 12, paddingTop: 12, paddingBottom: spacing.small },
  practiceButton: { position: 'absolute', right: 4 },
});
