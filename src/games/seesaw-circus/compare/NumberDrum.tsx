import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { blueDrum, redDrum } from '../../../assets/art/seesaw-circus';
import { AnimatedView } from '../../../components/AnimatedView';
import { Picture } from '../../../components/Picture';
import { palette, radii } from '../../../styles/theme';
import { BLOCK_COLORS, PLACES } from '../../kit/baseTen';
import { SceneText } from '../../kit/SceneText';
import type { Side } from '../layout';
import { DIGIT_WIDTH, DRUM_SIZE } from './blankLayout';
import { getGridPath, getOutlinePath, layOutBlocks, PILE_SIZE } from './blockPaths';
import { BLANK, formatNumber, type NumberForm } from './model';

/** One SVG for the whole pile, which as BaseTenBlock views could number 27. */
export function BlockPile({ value, unitSize }: { value: number; unitSize: number }): ReactNode {
  const frames = layOutBlocks(value, unitSize);
  // Flats overlap, so each is its own layer.
  const layers = [
    ...frames.hundreds.map((frame) => ({ colors: BLOCK_COLORS.hundreds, blocks: [frame] })),
    { colors: BLOCK_COLORS.tens, blocks: frames.tens },
    { colors: BLOCK_COLORS.ones, blocks: frames.ones },
  ].filter(({ blocks }) => blocks.length > 0);
  return (
    <Svg {...PILE_SIZE}>
      {layers.map(({ colors, blocks }, index) => (
        <G key={index} stroke={colors.edge}>
          <Path d={blocks.map(getOutlinePath).join('')} fill={colors.fill} strokeWidth={0.8} />
          <Path
            d={blocks.map((block) => getGridPath(block, unitSize)).join('')}
            strokeWidth={unitSize / 14}
          />
        </G>
      ))}
    </Svg>
  );
}

interface NumberDrumProps {
  side: Side;
  /** Digits and blanks. */
  numeral: string;
  form: NumberForm;
  focusedPlace?: string;
}

function renderDigits(numeral: string, focusedPlace?: string): ReactNode {
  return [...numeral].map((digit, index) => (
    <View
      key={index}
      style={[
        styles.digit,
        digit === BLANK && styles.blank,
        numeral === BLANK && styles.wideBlank,
        focusedPlace === PLACES.at(index - numeral.length) && styles.focused,
      ]}
    >
      <SceneText size={digit === BLANK ? 26 : 40} color={digit === BLANK ? '#9A4A00' : palette.ink}>
        {digit}
      </SceneText>
    </View>
  ));
}

export function NumberDrum({ side, numeral, form, focusedPlace }: NumberDrumProps): ReactNode {
  const lines = formatNumber(numeral, form).split(', ');
  const fontSize = lines.length === 3 ? 16 : 21;
  return (
    <AnimatedView animation="popIn" style={styles.drum}>
      <Picture source={side === 'left' ? redDrum : blueDrum} style={StyleSheet.absoluteFill} />
      {form === 'numeral' ? (
        renderDigits(numeral, focusedPlace)
      ) : (
        <SceneText size={form === 'expanded' ? 18 : fontSize} style={{ lineHeight: fontSize + 1 }}>
          {lines.join('\n')}
        </SceneText>
      )}
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  drum: { ...DRUM_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  digit: {
    width: DIGIT_WIDTH - 2,
    height: 50,
    marginHorizontal: 1,
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  blank: {
    height: 44,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.accentEdge,
    backgroundColor: '#FFE9B8',
  },
  wideBlank: { width: 76 },
  focused: { backgroundColor: palette.gold },
});
