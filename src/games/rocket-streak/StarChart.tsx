import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { createRange } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import { SceneSvg } from '../kit/SceneSvg';

/** The side of one cell in viewBox units. */
const CELL_UNITS = 20;
const MAX_CELL_SIZE = 38;
const PADDING = 6;
const STAR_OUTLINE = 'm10 2l2.6 4.9 5.4 1-3.8 4 .8 5.5-5-2.4-5 2.4 .8-5.5-3.8-4 5.4-1z';

function createStarPath(rowIndices: number[], columnCount: number): string {
  return rowIndices
    .flatMap((row) =>
      createRange(columnCount).map((column) => `M${column * CELL_UNITS} ${row * CELL_UNITS}${STAR_OUTLINE}`),
    )
    .join('');
}

interface StarChartProps {
  frame: Frame;
  rowCount: number;
  columnCount: number;
  /** Lit rows are filled and the rest outlined. A value above `rowCount` adds rows. */
  litRowCount?: number;
}

/** A fact pictured as equal rows of stars. */
export function StarChart({
  frame,
  rowCount,
  columnCount,
  litRowCount = rowCount,
}: StarChartProps): ReactNode {
  const rowIndices = createRange(Math.max(rowCount, litRowCount));
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    (frame.width - 2 * PADDING) / columnCount,
    (frame.height - 2 * PADDING) / rowIndices.length,
  );
  const bandPath = rowIndices
    .map((row) => `M${CELL_UNITS / 2} ${(row + 0.5) * CELL_UNITS}h${(columnCount - 1) * CELL_UNITS}`)
    .join('');
  return (
    <Box
      frame={frame}
      label={`${formatCount(rowIndices.length, 'row')} of ${formatCount(columnCount, 'star')}`}
      style={styles.screen}
    >
      <SceneSvg
        width={columnCount * cellSize}
        height={rowIndices.length * cellSize}
        viewBox={`0 0 ${columnCount * CELL_UNITS} ${rowIndices.length * CELL_UNITS}`}
      >
        <Path d={bandPath} stroke="#352C86" strokeWidth={CELL_UNITS - 2} strokeLinecap="round" />
        <Path d={createStarPath(rowIndices.slice(0, litRowCount), columnCount)} fill={palette.gold} />
        <Path
          d={createStarPath(rowIndices.slice(litRowCount), columnCount)}
          fill="none"
          stroke={palette.white}
        />
      </SceneSvg>
    </Box>
  );
}

const styles = StyleSheet.create({
  screen: {
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: palette.cyan,
    backgroundColor: '#17124A',
  },
});
