import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import type { AnimationName } from '../../components/animations';
import { Picture } from '../../components/Picture';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { SceneText } from '../kit/SceneText';
import { TapTarget } from '../kit/TapTarget';
import { getColumnFrame, type GraphLayout } from './layout';
import type { Column, Species } from './model';
import { formatInches } from './phrases';
import { SPECIES_ART } from './species';

interface CellProps {
  species: Species;
  row: number;
  width: number;
  height: number;
  reaction: AnimationName | null;
}

function Cell({ species, row, width, height, reaction }: CellProps): ReactNode {
  const symbolSize = Math.min(width, height) - 2;
  return (
    <AnimatedView
      animation={reaction ?? 'popIn'}
      delayMs={reaction ? row * 70 : 0}
      style={[styles.cell, { width, height }]}
    >
      {species === 'worm' ? (
        <SceneText
          font="heading"
          size={symbolSize + 4}
          color={SPECIES_ART.worm.edgeColor}
          style={styles.mark}
        >
          X
        </SceneText>
      ) : (
        <Picture source={SPECIES_ART[species].picture} size={symbolSize * 1.22} style={styles.critter} />
      )}
    </AnimatedView>
  );
}

interface StackColumnProps {
  column: Column;
  columnIndex: number;
  /** From the baseline up. */
  entries: Species[];
  layout: GraphLayout;
  /** True while the child holds a critter. */
  isOpen: boolean;
  reaction: AnimationName | null;
  /** Omit for a column that is given. */
  onPress?(): void;
}

/** A column of a picture graph, or of a line plot, where each worm is an X. */
export function StackColumn({
  column: { species, inches },
  columnIndex,
  entries,
  layout,
  isOpen,
  reaction,
  onPress,
}: StackColumnProps): ReactNode {
  const frame = getColumnFrame(layout, columnIndex);
  const cellSize = { width: frame.width - 10, height: layout.rowHeight };
  const label =
    inches === undefined
      ? `Column for ${species}s: ${formatCount(entries.length, 'picture')}`
      : `Column for ${formatInches(inches)}: ${formatCount(entries.length, 'mark')}`;
  return (
    <>
      <Box frame={frame} label={onPress ? undefined : label} style={styles.stack}>
        {entries.map((entry, row) => (
          <Cell key={row} species={entry} row={row} {...cellSize} reaction={reaction} />
        ))}
        {isOpen && entries.length < layout.rowCount && (
          <AnimatedView animation="pulse" style={[styles.openCell, cellSize]} />
        )}
      </Box>
      {onPress && (
        <TapTarget
          label={label}
          frame={{ ...frame, height: frame.height + layout.footerHeight }}
          soundEffect={null}
          onPress={onPress}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'column-reverse', justifyContent: 'flex-start' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  // The artwork has empty space above the critter, which may overlap the next row.
  critter: { position: 'absolute', bottom: 0 },
  // The line box is taller than a row, and would be clipped to it in the normal flow.
  mark: { position: 'absolute' },
  openCell: {
    borderRadius: radii.small,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.accentEdge,
    backgroundColor: '#FFE9B8',
  },
});
