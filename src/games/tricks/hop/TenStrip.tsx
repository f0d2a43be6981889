import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '../../../components/AnimatedView';
import { createRange } from '../../../engine/arrays';
import { palette, radii } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { createCenteredFrame, getFrameStyle, type Frame } from '../../kit/geometry';
import { SceneText } from '../../kit/SceneText';
import { getPadX, PAD_SPACING, PAD_Y } from './layout';
import { getOvershoot, HOP_LENGTH } from './model';

/** Ten cells under the hop, one per gap between pads: those that the question asks for, and the extra ones. */
export function TenStrip({
  change,
  isOvershootFocused,
}: {
  change: number;
  isOvershootFocused: boolean;
}): ReactNode {
  const amount = Math.abs(change);
  const overshoot = getOvershoot(change);
  const getCaptionFrame = (distance: number, width: number): Frame =>
    createCenteredFrame({ x: getPadX(change, distance), y: PAD_Y + 83 }, width, 26);
  return (
    <AnimatedView animation="fadeIn" style={StyleSheet.absoluteFill}>
      {createRange(HOP_LENGTH).map((index) => (
        <Box
          key={index}
          frame={createCenteredFrame({ x: getPadX(change, index + 0.5), y: PAD_Y + 58 }, PAD_SPACING - 1, 18)}
          style={[styles.cell, index >= amount && styles.extra]}
        />
      ))}
      <Box frame={getCaptionFrame(amount / 2, 44)} style={styles.cell}>
        <SceneText size={18}>{amount}</SceneText>
      </Box>
      <AnimatedView
        animation={isOvershootFocused ? 'pulse' : null}
        style={[
          getFrameStyle(getCaptionFrame(amount + overshoot / 2, 76)),
          styles.cell,
          styles.extra,
          isOvershootFocused && styles.focused,
        ]}
      >
        <SceneText
          size={17}
          color={isOvershootFocused ? palette.white : palette.danger}
        >{`${overshoot} extra`}</SceneText>
      </AnimatedView>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: radii.small, borderWidth: 2, borderColor: '#946200', backgroundColor: palette.gold },
  extra: { borderStyle: 'dashed', borderColor: palette.danger, backgroundColor: palette.white },
  focused: { backgroundColor: palette.danger },
});
