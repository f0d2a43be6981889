import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette, radii } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { createCenteredFrame, SCENE_WIDTH } from '../../kit/geometry';
import { SceneText } from '../../kit/SceneText';
import { Tween } from '../../kit/Tween';
import { getPadX, HOP_HEIGHT, HOP_RADIUS, PAD_Y } from './layout';
import { formatChange, HOP_LENGTH } from './model';

/** The dotted arc of the hop of ten. */
export function HopTrail({ change, isVisible }: { change: number; isVisible: boolean }): ReactNode {
  const arc = `M${getPadX(change, 0)} ${PAD_Y}A${HOP_RADIUS} ${HOP_RADIUS} 0 0 ${change > 0 ? 1 : 0} ${getPadX(change, HOP_LENGTH)} ${PAD_Y}`;
  const apex = { x: getPadX(change, HOP_LENGTH / 2), y: PAD_Y - HOP_HEIGHT };
  return (
    <Tween frame={{ x: 0, y: 0, width: SCENE_WIDTH, height: PAD_Y }} opacity={isVisible ? 1 : 0}>
      <Svg width={SCENE_WIDTH} height={PAD_Y}>
        <Path
          d={arc}
          fill="none"
          stroke={palette.white}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray="1 12"
        />
      </Svg>
      {isVisible && (
        <Box frame={createCenteredFrame(apex, 66, 32)} style={styles.label}>
          <SceneText size={21} color={palette.white}>
            {formatChange(Math.sign(change) * HOP_LENGTH)}
          </SceneText>
        </Box>
      )}
    </Tween>
  );
}

const styles = StyleSheet.create({ label: { borderRadius: radii.pill, backgroundColor: '#5B43A8' } });
