import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getElement } from '../../engine/arrays';
import { formatList } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { formatPiece, type FactVineData } from './model';
import { describePiece } from './PieceFace';

/** In pod order, matching the seed art. */
const SEED_COLORS = ['#FFE07A', '#FFC2DD', '#B5E3FF'];

interface PartWholeBarProps {
  frame: Frame;
  data: FactVineData;
  digits: string;
  isFocused: boolean;
}

/** The visual support: the whole as one bar, above its two parts drawn to scale. */
export function PartWholeBar({ frame, data, digits, isFocused }: PartWholeBarProps): ReactNode {
  const whole = Math.max(...data.seeds);
  const parts = data.seeds.filter((seed) => seed !== whole);
  const partNames = formatList(parts.map((part) => describePiece(part, data)));
  return (
    <Box
      frame={frame}
      label={`Whole: ${describePiece(whole, data)}. Parts: ${partNames}`}
      style={[styles.board, isFocused && styles.focused]}
    >
      {[[whole], parts].map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((seed, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { flex: seed, backgroundColor: getElement(SEED_COLORS, data.seeds.indexOf(seed)) },
              ]}
            >
              <SceneText size={18}>{formatPiece(seed, data.hiddenSeed, digits)}</SceneText>
            </View>
          ))}
        </View>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  board: {
    gap: 2,
    paddingHorizontal: 3,
    borderRadius: radii.small,
    borderWidth: 3,
    borderColor: '#5C3418',
    backgroundColor: '#5C3418',
  },
  focused: { borderColor: palette.gold },
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: 2 },
  bar: { minWidth: 24, height: 25, justifyContent: 'center', overflow: 'hidden', borderRadius: 4 },
});
