import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { AnimatedView } from '../../components/AnimatedView';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle, type Point } from '../kit/geometry';
import { formatPolygonPath, scalePoints } from '../kit/polygon';
import { SceneSvg } from '../kit/SceneSvg';
import { SceneText } from '../kit/SceneText';
import type { SceneProps } from '../types';
import {
  formatGlintsPath,
  formatRopesPath,
  formatSquaresPath,
  formatTicksPath,
  formatWavesPath,
} from './floorPaths';
import { getCellFrame, getFloorOutline, type FloorLayout } from './layout';
import { includesCell, listCells, listLaidTiles, type AreaData, type AreaMove } from './model';

export const WATER_DELAY_MS = 550;
const ROW_DELAY_MS = 80;
const RIM_WIDTH = 11;
const COLORS = {
  rim: '#FFFFFF',
  rimEdge: '#8FA3B8',
  sand: '#EBD3A0',
  mark: '#7A5220',
  water: '#12A9F0',
  rope: '#E0352F',
};
const BLUE_TILE = { fill: '#7ADCE6', stroke: '#147C96' };
const YELLOW_TILE = { fill: '#FFD966', stroke: '#A87400' };

/** An SVG whose origin is the floor's top left corner, with room around it for the rim. */
function FloorLayer({ layout, children }: { layout: FloorLayout; children: ReactNode }): ReactNode {
  const frame = createCenteredFrame(
    getCenter(layout),
    layout.width + 2 * RIM_WIDTH,
    layout.height + 2 * RIM_WIDTH,
  );
  const { width, height } = frame;
  return (
    <Box frame={frame}>
      <SceneSvg width={width} height={height} viewBox={`${-RIM_WIDTH} ${-RIM_WIDTH} ${width} ${height}`}>
        {children}
      </SceneSvg>
    </Box>
  );
}

function Basin({
  data,
  layout,
  hasGrid,
}: {
  data: AreaData;
  layout: FloorLayout;
  hasGrid: boolean;
}): ReactNode {
  const { rowLengths } = data;
  const { tileSize } = layout;
  const outlinePath = formatPolygonPath(scalePoints(getFloorOutline(rowLengths), tileSize));
  return (
    <FloorLayer layout={layout}>
      <Path d={outlinePath} stroke={COLORS.rimEdge} strokeWidth={2 * RIM_WIDTH} strokeLinejoin="round" />
      <Path d={outlinePath} stroke={COLORS.rim} strokeWidth={2 * RIM_WIDTH - 4} strokeLinejoin="round" />
      <Path d={outlinePath} fill={COLORS.sand} stroke={COLORS.mark} strokeWidth={2} />
      {hasGrid && (
        <Path
          d={formatSquaresPath(listCells(rowLengths), tileSize, 0.06)}
          fill={COLORS.mark}
          opacity={0.13}
        />
      )}
      {data.task === 'order' && (
        <Path
          d={formatTicksPath(rowLengths, tileSize)}
          stroke={COLORS.mark}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      )}
    </FloorLayer>
  );
}

function TileRow({
  tiles,
  layout,
  isYellow,
}: {
  tiles: Point[];
  layout: FloorLayout;
  isYellow: boolean;
}): ReactNode {
  const { width, tileSize } = layout;
  const cells = tiles.map(({ x }) => ({ x, y: 0 }));
  return (
    <SceneSvg width={width} height={tileSize}>
      <Path
        d={formatSquaresPath(cells, tileSize, 0.01)}
        strokeWidth={1.5}
        {...(isYellow ? YELLOW_TILE : BLUE_TILE)}
      />
      <Path d={formatSquaresPath(cells, tileSize, 0.09)} fill={palette.white} opacity={0.25} />
      <Path
        d={formatGlintsPath(cells, tileSize)}
        fill="none"
        stroke={palette.white}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </SceneSvg>
  );
}

/** The running total on the last tile of each row. `tiles` must be in reading order. */
function RowTotals({ tiles, layout }: { tiles: Point[]; layout: FloorLayout }): ReactNode {
  return tiles.map(
    (tile, index) =>
      !includesCell(tiles, { x: tile.x + 1, y: tile.y }) && (
        <Box
          key={index}
          frame={createCenteredFrame(getCenter(getCellFrame(layout, tile)), 34)}
          style={styles.total}
        >
          <SceneText size={20}>{index + 1}</SceneText>
        </Box>
      ),
  );
}

type FloorProps = Pick<SceneProps<AreaData, AreaMove>, 'item' | 'move' | 'phase' | 'focus'> & {
  layout: FloorLayout;
};

export function Floor({ item: { data, hasSupport }, move, phase, focus, layout }: FloorProps): ReactNode {
  const { task, rowLengths } = data;
  const { width, height, tileSize } = layout;
  const isJudged = phase === 'right' || phase === 'wrong';
  const isPartitionSolved = task === 'partition' && phase === 'right';
  const tiles = isPartitionSolved ? listCells(rowLengths) : listLaidTiles(data, move, isJudged);
  const isDelivering = isPartitionSolved || (task === 'order' && isJudged);
  const ropesPath = formatRopesPath(layout, move.rowCount, move.columnCount);
  return (
    <>
      <Basin data={data} layout={layout} hasGrid={task === 'design' || hasSupport} />
      {rowLengths.map((length, rowIndex) => (
        <AnimatedView
          key={rowIndex}
          animation={isDelivering ? 'slideIn' : null}
          delayMs={rowIndex * ROW_DELAY_MS}
          style={getFrameStyle({ ...getCellFrame(layout, { x: 0, y: rowIndex }), width })}
        >
          <TileRow
            tiles={tiles.filter(({ y }) => y === rowIndex)}
            layout={layout}
            isYellow={focus === 'parts' && length === rowLengths[0]}
          />
        </AnimatedView>
      ))}
      {task === 'partition' && (
        <FloorLayer layout={layout}>
          <Path d={ropesPath} stroke={COLORS.rope} strokeWidth={6} strokeLinecap="round" />
          <Path d={ropesPath} stroke={palette.white} strokeWidth={4} strokeDasharray="7 7" />
        </FloorLayer>
      )}
      {focus === 'row-totals' && <RowTotals tiles={move.tiles} layout={layout} />}
      {phase === 'right' && (
        <AnimatedView animation="fadeIn" delayMs={WATER_DELAY_MS} style={getFrameStyle(layout)}>
          <SceneSvg width={width} height={height}>
            <Path d={formatSquaresPath(tiles, tileSize, 0)} fill={COLORS.water} opacity={0.68} />
            <Path
              d={formatWavesPath(tiles, tileSize)}
              fill="none"
              stroke={palette.white}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </SceneSvg>
        </AnimatedView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ total: { borderRadius: radii.pill, backgroundColor: palette.white } });
