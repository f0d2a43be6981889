import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SCENE_WIDTH, type Point } from '../kit/geometry';
import { Tween } from '../kit/Tween';
import { listCounterCenters, type GraphLayout } from './layout';
import type { GraphData } from './model';

const RADIUS = 7;

interface CountersProps {
  data: GraphData;
  layout: GraphLayout;
  count: number;
  /** Where the berries fly from. */
  origin: Point;
  isShown: boolean;
}

/** The keyed-in number as berries that the pet throws onto the rows in question: too few leave rows bare, and too many overshoot. */
export function Counters({ data, layout, count, origin, isShown }: CountersProps): ReactNode {
  const frame = { x: 0, y: 0, width: SCENE_WIDTH, height: layout.board.y + layout.board.height };
  const offsetX = data.graphType === 'bar' ? 0 : layout.columnWidth / 2 - RADIUS + 2;
  const centers = listCounterCenters(layout, data.segments, count).map(({ x, y }) => ({ x: x + offsetX, y }));
  const berries = centers.map(
    ({ x, y }) =>
      `M${x - RADIUS} ${y}a${RADIUS} ${RADIUS} 0 1 0 ${2 * RADIUS} 0a${RADIUS} ${RADIUS} 0 1 0 ${-2 * RADIUS} 0`,
  );
  const leaves = centers.map(({ x, y }) => `M${x - 3} ${y - RADIUS}l3 3l3-3`);
  return (
    <Tween
      frame={frame}
      scale={isShown ? 1 : 0.1}
      opacity={isShown ? 1 : 0}
      durationMs={isShown ? 450 : 0}
      easing="decelerate"
      style={[styles.layer, { transformOrigin: [origin.x, origin.y, 0] }]}
    >
      <Svg width={frame.width} height={frame.height}>
        <Path d={berries.join('')} fill="#C2185B" stroke="#FFFFFF" strokeWidth={1.5} />
        <Path d={leaves.join('')} fill="none" stroke="#3FAE4E" strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </Tween>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
