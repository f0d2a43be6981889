import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { createRange, sumValues } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import type { CoinDashFocus } from './model';
import { computeLamps, createDotPath, FRAME_STRIDE } from './tenFrames';

const CELL_SIZE = 18;
const LAMP_RADIUS = 6.5;
const WIDTH = (FRAME_STRIDE + 5) * CELL_SIZE + 6;
const HEIGHT = 2 * CELL_SIZE + 6;
const ADDEND_COLORS = [palette.gold, '#5FE3FF', '#FF9ED2'];
const FRAME_IDS: CoinDashFocus[] = ['first-ten', 'second-ten'];

interface LampBoardProps {
  frame: Frame;
  /** Lamps lit per cart slot. */
  addends: number[];
  /** Lamps that the gate needs; null while that is unknown. */
  total: number | null;
  focus?: string;
}

/** Two ten-frames of lamps. A shortfall leaves empty rings, and a surplus shows as small red sparks. */
export function LampBoard({ frame, addends, total, focus }: LampBoardProps): ReactNode {
  const litCount = sumValues(addends);
  const { litCells, surplusCells } = computeLamps(addends, total ?? litCount);
  return (
    <Box
      frame={frame}
      label={`Lamps: ${litCount} lit${total === null ? '' : `, ${total} needed`}`}
      style={styles.board}
    >
      <Svg width={WIDTH} height={HEIGHT} viewBox={`-3 -3 ${WIDTH} ${HEIGHT}`}>
        {FRAME_IDS.map((frameId, index) => (
          <Rect
            key={frameId}
            x={index * FRAME_STRIDE * CELL_SIZE - 1.5}
            y={-1.5}
            width={5 * CELL_SIZE + 3}
            height={2 * CELL_SIZE + 3}
            rx={7}
            fill="#22153F"
            stroke={focus === frameId ? palette.white : '#22153F'}
            strokeWidth={3}
          />
        ))}
        <Path d={createDotPath(createRange(20), CELL_SIZE, 2)} fill="#55447F" />
        <Path
          d={createDotPath(createRange(total ?? 0), CELL_SIZE, LAMP_RADIUS)}
          fill="#22153F"
          stroke={palette.cream}
          strokeWidth={1.5}
        />
        {litCells.map((cells, index) => (
          <Path key={index} d={createDotPath(cells, CELL_SIZE, LAMP_RADIUS)} fill={ADDEND_COLORS[index]} />
        ))}
        <Path
          d={createDotPath(surplusCells, CELL_SIZE, 4)}
          fill="#FF6B6B"
          stroke="#FF6B6B"
          strokeWidth={7}
          strokeDasharray="1.4 2.8"
        />
      </Svg>
    </Box>
  );
}

const styles = StyleSheet.create({
  board: {
    borderRadius: radii.medium,
    borderWidth: 2,
    borderBottomWidth: 5,
    borderColor: '#5C3418',
    backgroundColor: '#A8683A',
  },
});
