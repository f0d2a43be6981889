import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, SCENE_WIDTH } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { getValueX } from './layout';
import { formatHop, getHopEnd, type NumberLine } from './model';

const ARC_COLOR = '#C2185B';
const CANVAS_HEIGHT = 44;
/** Arcs start at the top of the ticks. */
const TICK_HEIGHT = 8;
const MIN_LABELLED_WIDTH = 28;

interface HopArcsProps {
  line: NumberLine;
  origin: number;
  hops: number[];
  y: number;
}

/** One arc per hop, labelled with its size where the label fits. */
export function HopArcs({ line, origin, hops, y }: HopArcsProps): ReactNode {
  const arcs = hops.map((size, index) => {
    const start = getHopEnd(origin, hops.slice(0, index));
    const startX = getValueX(line, start);
    const deltaX = getValueX(line, start + size) - startX;
    return { size, startX, deltaX, height: 9 + Math.abs(deltaX) * 0.4 };
  });
  const path = arcs
    .map(
      ({ startX, deltaX, height }) => `M${startX} ${CANVAS_HEIGHT}q${deltaX / 2} ${-2 * height} ${deltaX} 0`,
    )
    .join('');
  return (
    <>
      <Box frame={{ x: 0, y: y - TICK_HEIGHT - CANVAS_HEIGHT, width: SCENE_WIDTH, height: CANVAS_HEIGHT }}>
        <Svg width={SCENE_WIDTH} height={CANVAS_HEIGHT}>
          {hops.length > 0 && (
            <Path d={path} fill="none" stroke={ARC_COLOR} strokeWidth={2.6} strokeLinecap="round" />
          )}
        </Svg>
      </Box>
      {arcs
        .filter(({ deltaX }) => Math.abs(deltaX) >= MIN_LABELLED_WIDTH)
        .map(({ size, startX, deltaX, height }, index) => {
          const text = formatHop(size);
          const center = { x: startX + deltaX / 2, y: y - TICK_HEIGHT - height - 11 };
          return (
            <Box
              key={index}
              frame={createCenteredFrame(center, 10 + 7 * text.length, 20)}
              style={styles.label}
            >
              <SceneText size={14} color={palette.white}>
                {text}
              </SceneText>
            </Box>
          );
        })}
    </>
  );
}

const styles = StyleSheet.create({ label: { borderRadius: radii.pill, backgroundColor: ARC_COLOR } });
