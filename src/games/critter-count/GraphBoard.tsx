import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { vine } from '../../assets/art/critter-count';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getFrameStyle, type Frame } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { FOOTER_HEIGHT, getColumnFrame, getValueY, type GraphLayout } from './layout';
import type { Column, GraphData } from './model';
import { SPECIES_ART } from './species';
import { TallyMarks } from './Tally';

const WOOD_COLOR = '#8A5426';
const TITLE = { width: 150, height: 24 };
const VINE_SIZE = 54;

function ColumnSign({
  column: { species, inches },
  frame,
  tallyCount,
}: {
  column: Column;
  frame: Frame;
  tallyCount: number;
}): ReactNode {
  const { phase } = useSceneState();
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
        <AnimatedView animation={phase === 'right' ? 'jump' : null}>
          <Picture source={SPECIES_ART[species].picture} size={29} />
        </AnimatedView>
        {tallyCount > 0 && <TallyMarks count={tallyCount} />}
      </View>
      <SceneText font="heading" size={12}>{`${species}s`}</SceneText>
    </Box>
  );
}

interface GraphBoardProps {
  data: GraphData;
  layout: GraphLayout;
  /** Per column. Omit where the child keeps no tally. */
  tallyCounts?: number[];
}

/** The empty graph: its title, scale, grid and column signs. */
export function GraphBoard({
  data: { graphType, columns, rowCount },
  layout,
  tallyCounts,
}: GraphBoardProps): ReactNode {
  const { board, plot, columnWidth } = layout;
  const baselineY = getValueY(layout, 0);
  const isLinePlot = graphType === 'line-plot';
  const gridLines = createRange(rowCount, 1).map(
    (value) => `M${plot.x} ${getValueY(layout, value)}h${plot.width}`,
  );
  const dividers = createRange(columns.length + 1).map(
    (index) => `M${plot.x + index * columnWidth} ${plot.y}v${plot.height}`,
  );
  const ticks = columns.map((_, index) => `M${plot.x + (index + 0.5) * columnWidth} ${baselineY - 3}v10`);
  return (
    <>
      <Box frame={board} style={styles.board}>
        <View style={styles.footer}>
          {isLinePlot && (
            <SceneText font="heading" size={14}>
              Length in inches
            </SceneText>
          )}
        </View>
      </Box>
      <Box
        frame={{ x: board.x + (board.width - TITLE.width) / 2, y: board.y - 9, ...TITLE }}
        style={styles.title}
      >
        <SceneText font="heading" size={15} color={palette.white}>
          {isLinePlot ? 'Worms We Found' : 'Critters We Saw'}
        </SceneText>
      </Box>
      <Box frame={board}>
        <Svg
          width={board.width}
          height={board.height}
          viewBox={`${board.x} ${board.y} ${board.width} ${board.height}`}
        >
          {!isLinePlot && (
            <Path d={[...gridLines, ...dividers].join('')} stroke="#A08A62" strokeWidth={1.2} />
          )}
          <Path
            d={`M${plot.x} ${baselineY}h${plot.width}${isLinePlot ? ticks.join('') : ''}`}
            stroke={palette.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
        <Picture source={vine} size={VINE_SIZE} style={styles.vine} />
      </Box>
      {graphType === 'bar' &&
        createRange(rowCount + 1).map((value) => (
          <SceneText
            key={value}
            size={15}
            style={getFrameStyle({ x: plot.x - 26, y: getValueY(layout, value) - 10, width: 26, height: 20 })}
          >
            {value}
          </SceneText>
        ))}
      {columns.map((column, index) => (
        <ColumnSign
          key={index}
          column={column}
          frame={{ ...getColumnFrame(layout, index), y: baselineY + 1, height: FOOTER_HEIGHT - 5 }}
          tallyCount={tallyCounts?.[index] ?? 0}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  board: {
    justifyContent: 'flex-end',
    borderRadius: radii.medium,
    borderWidth: 4,
    borderColor: WOOD_COLOR,
    backgroundColor: '#FFFBEE',
    boxShadow: shadows.raised,
  },
  footer: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    height: FOOTER_HEIGHT - 4,
    borderBottomLeftRadius: 12,
    borderBottomRightRadius: 12,
    backgroundColor: '#F3D9A8',
  },
  title: { borderRadius: radii.small, backgroundColor: WOOD_COLOR },
  vine: { position: 'absolute', top: -14, right: -8 },
  signRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
