import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeakerButton } from '../../components/SpeakerButton';
import { radii, shadows, useTheme } from '../../styles/theme';
import { EDGE_MARGIN } from './layout';
import { MathText } from './MathText';
import { selectFontSize } from './questionText';

interface QuestionCardProps {
  text: string;
  spokenText: string;
  height: number;
}

export function QuestionCard({ text, spokenText, height }: QuestionCardProps): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.card, { height, backgroundColor: theme.card }]}>
      <MathText
        role="heading"
        text={text}
        size={selectFontSize(text, height)}
        color={theme.text}
        numberColor={theme.primaryText}
        isBold
      />
      <SpeakerButton spokenText={spokenText} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: EDGE_MARGIN,
    paddingHorizontal: 10,
    borderRadius: radii.large,
    boxShadow: shadows.raised,
  },
});
