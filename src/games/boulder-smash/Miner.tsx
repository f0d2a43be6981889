import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { chisel, mallet } from '../../assets/art/boulder-smash';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import type { Point } from '../kit/geometry';
import { ScenePet } from '../kit/ScenePet';
import { Tween } from '../kit/Tween';

export const MINER_HEIGHT = 72;
const CHISEL_SIZE = { width: 24, height: 48 };
const MALLET_SIZE = { width: 56, height: 30 };

interface MinerProps {
  chiselTip: Point;
  hasStruck: boolean;
}

/** The pet with its chisel and mallet. */
export function Miner({ chiselTip, hasStruck }: MinerProps): ReactNode {
  return (
    <Tween
      frame={{
        x: chiselTip.x - CHISEL_SIZE.width / 2,
        y: chiselTip.y - MINER_HEIGHT,
        width: 84,
        height: MINER_HEIGHT,
      }}
      durationMs={140}
      style={styles.miner}
    >
      <Tween frame={{ x: 0, y: hasStruck ? 40 : 26, ...CHISEL_SIZE }} durationMs={90}>
        <Picture source={chisel} style={CHISEL_SIZE} />
      </Tween>
      <Tween
        frame={{ x: hasStruck ? -4 : -14, y: 34, ...MALLET_SIZE }}
        rotation={hasStruck ? 28 : 62}
        durationMs={90}
        style={styles.mallet}
      >
        <Picture source={mallet} style={MALLET_SIZE} />
      </Tween>
      <Box frame={{ x: 26, y: 0, width: 60, height: MINER_HEIGHT }}>
        <ScenePet width={60} />
      </Box>
    </Tween>
  );
}

const styles = StyleSheet.create({ miner: { pointerEvents: 'none' }, mallet: { transformOrigin: 'right' } });
