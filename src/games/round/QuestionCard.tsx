import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeakerButton } from '../../components/SpeakerButton';
import { radii, shadows, useTheme } from '../../styles/theme';
import { EDGE_MARGIN } from './layout';
import { MathText } from './MathText';

interface QuestionCardProps {
  text: string;
  spokenText: string;
  height: number;
}

const TEXT_WIDTH = 270;
const FONT_SIZES = [30, 26, 23, 20, 18, 16];
const MIN_FONT_SIZE = 15;
/** Average glyph width ÷ font size, with an allowance for word wrapping. */
const GLYPH_WIDTH_RATIO = 0.54;

function selectFontSize(text: string, cardHeight: number): number {
  const countLines = (size: number): number =>
    text
      .split('\n')
      .reduce((total, line) => total + Math.ceil((line.length * size * GLYPH_WIDTH_RATIO) / TEXT_WIDTH), 0);
  return FONT_SIZES.find((size) => countLines(size) * size * 1.25 <= cardHeight - 6) ?? MIN_FONT_SIZE;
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
