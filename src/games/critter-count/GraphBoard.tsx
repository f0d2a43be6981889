import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { garland } from '../../assets/art/critter-count';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { SceneSvg } from '../kit/SceneSvg';
import { SceneText } from '../kit/SceneText';
import { getColumnFrame, getValueY, type GraphLayout } from './layout';
import type { Column, GraphData } from './model';
import { SPECIES_ART } from './species';
import { TallyMarks } from './Tally';

const WOOD_COLOR = '#8A5426';
const TITLE = { width: 150, height: 24 };
const POST_COLOR = '#F0CB8E';

interface ColumnSignProps {
  column: Column;
  columnIndex: number;
  layout: GraphLayout;
  tallyCount: number;
  hasPicture: boolean;
}

function ColumnSign({
  column: { species, inches },
  columnIndex,
  layout,
  tallyCount,
  hasPicture,
}: ColumnSignProps): ReactNode {
  const frame = {
    ...getColumnFrame(layout, columnIndex),
    y: getValueY(layout, 0) + 1,
    height: layout.footerHeight - 3,
  };
  if (inches !== undefined) {
    return (
      <SceneText size={20} style={getFrameStyle({ ...frame, y: frame.y + 6, height: 25 })}>
        {inches}
      </SceneText>
    );
  }
  return (
    <Box frame={frame} label={tallyCount > 0 ? `Tally for ${species}s: ${tallyCount}` : undefined}>
      <View style={styles.signRow}>
        {hasPicture && <Picture source={SPECIES_ART[species].picture} size={22} />}
        <SceneText font="heading" size={hasPicture ? 12 : 15}>{`${species}s`}</SceneText>
      </View>
      {tallyCount > 0 && <TallyMarks count={tallyCount} />}
    </Box>
  );
}

interface GraphBoardProps {
  data: GraphData;
  layout: GraphLayout;
  /** Per column. Omit where the child keeps no tally. */
  tallyCounts?: number[];
}

/** The empty graph, as a trellis in a planter: its title, scale, grid and column signs. */
export function GraphBoard({
  data: { graphType, columns, rowCount },
  layout,
  tallyCounts,
}: GraphBoardProps): ReactNode {
  const { board, plot, columnWidth, footerHeight } = layout;
  const baselineY = getValueY(layout, 0);
  const isLinePlot = graphType === 'line-plot';
  const gridLines = createRange(rowCount, 1).map(
    (value) => `M${plot.x} ${getValueY(layout, value)}h${plot.width}`,
  );
  const ticks = columns.map((_, index) => `M${plot.x + (index + 0.5) * columnWidth} ${baselineY - 3}v10`);
  return (
    <>
      <Box
        frame={{ ...board, height: baselineY - board.y }}
        style={[styles.trellis, { borderLeftWidth: plot.x - board.x - 2 }]}
      />
      <Box
        frame={{ x: board.x - 3, y: baselineY, width: board.width + 6, height: footerHeight }}
        style={styles.planter}
      >
        {isLinePlot && (
          <SceneText font="heading" size={14}>
            Length in inches
          </SceneText>
        )}
      </Box>
      <Picture
        source={garland}
        style={getFrameStyle({ x: 0, y: board.y - 20, width: SCENE_WIDTH, height: 40 })}
      />
      <Box
        frame={{ x: board.x + (board.width - TITLE.width) / 2, y: board.y - 14, ...TITLE }}
        style={styles.title}
      >
        <SceneText font="heading" size={15} color={palette.white}>
          {isLinePlot ? 'Worms We Found' : 'Critters We Saw'}
        </SceneText>
      </Box>
      <Box frame={board}>
        <SceneSvg
          width={board.width}
          height={board.height}
          viewBox={`${board.x} ${board.y} ${board.width} ${board.height}`}
        >
          {!isLinePlot && (
            <Path d={gridLines.join('')} stroke="#9A7A48" strokeWidth={graphType === 'picture' ? 3 : 1.4} />
          )}
          <Path
            d={`M${plot.x} ${baselineY}h${plot.width}${isLinePlot ? ticks.join('') : ''}`}
            stroke={palette.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </SceneSvg>
      </Box>
      {graphType === 'bar' &&
        createRange(rowCount + 1).map((value) => (
          <SceneText
            key={value}
            size={15}
            style={[
              getFrameStyle({ x: plot.x - 28, y: getValueY(layout, value) - 10, width: 24, height: 20 }),
              styles.scaleNumber,
            ]}
          >
            {value}
          </SceneText>
        ))}
      {columns.map((column, index) => (
        <ColumnSign
          key={index}
          column={column}
          columnIndex={index}
          layout={layout}
          tallyCount={tallyCounts?.[index] ?? 0}
          hasPicture={graphType === 'picture'}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  trellis: {
    borderRightWidth: 8,
    borderColor: POST_COLOR,
    backgroundColor: 'rgba(244, 255, 222, 0.6)',
    boxShadow: `0 0 0 2px ${WOOD_COLOR}`,
  },
  planter: {
    justifyContent: 'flex-end',
    borderWidth: 2,
    borderBottomLeftRadius: radii.medium,
    borderBottomRightRadius: radii.medium,
    borderColor: WOOD_COLOR,
    backgroundColor: '#F2B279',
  },
  scaleNumber: { borderRadius: radii.small, backgroundColor: POST_COLOR },
  title: { borderRadius: radii.small, backgroundColor: WOOD_COLOR },
  signRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
