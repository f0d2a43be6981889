import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import type { Column } from './model';
import { formatColumns } from './phrases';
import { SPECIES_ART } from './species';

const BUNDLE = { size: 5, width: 38, height: 26 };

export function TallyMarks({ count }: { count: number }): ReactNode {
  const strokes = createRange(count).map((index) => {
    const bundleX = Math.floor(index / BUNDLE.size) * BUNDLE.width;
    const position = index % BUNDLE.size;
    return position === BUNDLE.size - 1
      ? `M${bundleX + 2} 20l30-14`
      : `M${bundleX + 6 + position * 7.5} 3v20`;
  });
  return (
    <Svg width={Math.ceil(count / BUNDLE.size) * BUNDLE.width} height={BUNDLE.height}>
      <Path d={strokes.join('')} stroke={palette.ink} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  );
}

/** A page of field notes with a tally for each column. */
export function TallyChart({ columns, frame }: { columns: Column[]; frame: Frame }): ReactNode {
  return (
    <Box frame={frame} label={`Tally chart: ${formatColumns(columns)}`} style={styles.page}>
      {columns.map(({ species, count }) => (
        <View key={species} style={styles.entry}>
          <Picture source={SPECIES_ART[species].picture} size={32} />
          <TallyMarks count={count} />
        </View>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.small,
    borderLeftWidth: 12,
    borderColor: '#E0603F',
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
  entry: { width: '49%', height: '50%', flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12 },
});
