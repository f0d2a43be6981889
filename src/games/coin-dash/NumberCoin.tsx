import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { goldCoin, silverCoin } from '../../assets/art/coin-dash';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import { SceneSvg } from '../kit/SceneSvg';
import { SceneText } from '../kit/SceneText';
import { createDotPath } from './tenFrames';

interface NumberCoinProps {
  value: number;
  size: number;
  hasDots: boolean;
  isGiven?: boolean;
}

/** Fills a parent of `size` that centres its children. Dots are drawn for values up to 10. */
export function NumberCoin({ value, size, hasDots, isGiven }: NumberCoinProps): ReactNode {
  const areDotsShown = hasDots && value <= 10;
  const cellSize = size * 0.115;
  const fontSize = size * (areDotsShown ? 0.42 : 0.5);
  return (
    <>
      <Picture source={isGiven ? silverCoin : goldCoin} style={StyleSheet.absoluteFill} />
      <SceneText size={fontSize} style={areDotsShown ? styles.numeralAboveDots : styles.numeral}>
        {value}
      </SceneText>
      {areDotsShown && (
        <SceneSvg width={Math.min(5, value) * cellSize} height={2 * cellSize} style={styles.dots}>
          <Path d={createDotPath(createRange(value), cellSize, cellSize * 0.4)} fill={palette.ink} />
        </SceneSvg>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  numeral: { marginTop: -4 },
  numeralAboveDots: { marginTop: -9, marginBottom: -4 },
  dots: { zIndex: 1 },
});
