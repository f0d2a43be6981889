import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle, type Point } from '../kit/geometry';
import { formatPolygonPath, scalePoints } from '../kit/polygon';
import { SceneSvg } from '../kit/SceneSvg';
import { SceneText } from '../kit/SceneText';
import { formatRopesPath, formatSquaresPath, formatTicksPath } from './floorPaths';
import { getCellFrame, getFloorOutline, type FloorLayout } from './layout';
import {
  getColumnCount,
  getLengthUnit,
  includesCell,
  listCells,
  type AreaData,
  type AreaMove,
} from './model';
import { getTileImage } from './tileImages';

const RIM_WIDTH = 10;
const COLORS = {
  rim: '#FFFFFF',
  rimStripe: '#2BB3E8',
  rimEdge: '#2F7D4A',
  sand: '#F3DDAE',
  mark: '#7A5220',
  rope: '#E0352F',
};
const UNIT_SYMBOLS = { meters: 'm', feet: 'ft' };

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

export function Basin({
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
      <Path d={outlinePath} stroke={COLORS.rim} strokeWidth={2 * RIM_WIDTH - 3} strokeLinejoin="round" />
      <Path d={outlinePath} stroke={COLORS.rimStripe} strokeWidth={7} strokeLinejoin="round" />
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

interface TilesProps {
  tiles: Point[];
  layout: FloorLayout;
}

/** Pass `partRowLengths` to colour the two rectangles of an L shape instead of its rows. */
export function LaidTiles({
  tiles,
  layout,
  partRowLengths,
}: TilesProps & { partRowLengths?: number[] }): ReactNode {
  const getColorIndex = (rowIndex: number): number =>
    partRowLengths ? Number(partRowLengths[rowIndex] !== partRowLengths[0]) : rowIndex;
  return tiles.map((tile) => (
    <AnimatedView
      key={`${tile.x}/${tile.y}`}
      animation="popIn"
      style={getFrameStyle(getCellFrame(layout, tile))}
    >
      <Picture source={getTileImage(getColorIndex(tile.y))} style={StyleSheet.absoluteFill} />
    </AnimatedView>
  ));
}

/** The running total on the last tile of each row. `tiles` must be in reading order. */
export function RowTotals({ tiles, layout }: TilesProps): ReactNode {
  return tiles.map(
    (tile, index) =>
      !includesCell(tiles, { x: tile.x + 1, y: tile.y }) && (
        <Box
          key={index}
          frame={createCenteredFrame(getCenter(getCellFrame(layout, tile)), 31)}
          style={styles.total}
        >
          <SceneText size={20}>{index + 1}</SceneText>
        </Box>
      ),
  );
}

export function Ropes({ move, layout }: { move: AreaMove; layout: FloorLayout }): ReactNode {
  const ropesPath = formatRopesPath(layout, move.rowCount, move.columnCount);
  return (
    <FloorLayer layout={layout}>
      <Path d={ropesPath} stroke={COLORS.rope} strokeWidth={6} strokeLinecap="round" />
      <Path d={ropesPath} stroke={palette.white} strokeWidth={4} strokeDasharray={[7, 7]} />
    </FloorLayer>
  );
}

export function SideLengths({ data, layout }: { data: AreaData; layout: FloorLayout }): ReactNode {
  const unit = getLengthUnit(data);
  if (unit === null) return null;
  const center = getCenter(layout);
  const sides = [
    { length: getColumnCount(data.rowLengths), point: { x: center.x, y: layout.y - 15 } },
    { length: data.rowLengths.length, point: { x: layout.x + layout.width + 32, y: center.y } },
  ];
  return sides.map(({ length, point }, index) => (
    <Box key={index} frame={createCenteredFrame(point, 56, 28)} style={styles.sideLength}>
      <SceneText size={21}>{`${length} ${UNIT_SYMBOLS[unit]}`}</SceneText>
    </Box>
  ));
}

const styles = StyleSheet.create({
  total: { borderRadius: radii.pill, backgroundColor: palette.white },
  sideLength: { borderRadius: radii.small, backgroundColor: palette.gold, boxShadow: shadows.soft },
});
