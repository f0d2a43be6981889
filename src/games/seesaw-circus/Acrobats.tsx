import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  hamsterAcrobat,
  frogAcrobat,
  koalaAcrobat,
  lionAcrobat,
  monkeyAcrobat,
  pigAcrobat,
} from '../../assets/art/seesaw-circus';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { clampValue, getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { ARM_LENGTH, getPivot, TILT_DURATION_MS } from './layout';

const ACROBAT_SIZE = { width: 52, height: 58 };
const ROW_HEIGHT = 38;
const PYRAMID_SIZE = { width: 4 * ACROBAT_SIZE.width, height: ACROBAT_SIZE.height + 3 * ROW_HEIGHT };
/** From the bottom of the scene to the high wire in the backdrop. */
const WIRE_ELEVATION = 384;
/** An acrobat starts this far above the plank, behind the seat's load. */
const LAUNCH_HEIGHT = 80;

// Rows from the wire upwards.
const ACROBATS = [
  [lionAcrobat, pigAcrobat, koalaAcrobat, monkeyAcrobat],
  [frogAcrobat, lionAcrobat, pigAcrobat],
  [monkeyAcrobat, frogAcrobat],
  [hamsterAcrobat],
].flatMap((sources, row) =>
  sources.map((source, column) => ({
    source,
    x: (column + row / 2) * ACROBAT_SIZE.width,
    y: (3 - row) * ROW_HEIGHT,
  })),
);

interface AcrobatsProps {
  solvedCount: number;
  /** The left seat's weight less the right seat's. */
  weightDifference: number;
}

/** The round's trace: for each solved item, the rising seat launches an acrobat into a pyramid on the high wire. */
export function Acrobats({ solvedCount, weightDifference }: AcrobatsProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const wireY = sceneHeight - WIRE_ELEVATION;
  const scale = clampValue((wireY - 6) / PYRAMID_SIZE.height, 0.6, 1.3);
  const launchPose = {
    x: (PYRAMID_SIZE.width - ACROBAT_SIZE.width) / 2 + (Math.sign(weightDifference) * ARM_LENGTH) / scale,
    y: PYRAMID_SIZE.height + (getPivot(sceneHeight).y - LAUNCH_HEIGHT - wireY) / scale,
    rotation: -720,
    opacity: 0,
  };
  return (
    <Box
      frame={{ x: (SCENE_WIDTH - PYRAMID_SIZE.width) / 2, y: wireY - PYRAMID_SIZE.height, ...PYRAMID_SIZE }}
      style={{ transformOrigin: 'bottom', transform: [{ scale }] }}
    >
      {ACROBATS.map(({ source, x, y }, index) => (
        <Picture
          key={index}
          source={source}
          style={[getFrameStyle({ x, y, ...ACROBAT_SIZE }), styles.faint]}
        />
      ))}
      {ACROBATS.slice(0, solvedCount).map(({ source, x, y }, index) => (
        <Tween
          key={index}
          frame={{ x, y, ...ACROBAT_SIZE }}
          from={launchPose}
          delayMs={TILT_DURATION_MS / 2}
          durationMs={1100}
          easing="overshoot"
        >
          <Picture source={source} style={StyleSheet.absoluteFill} />
        </Tween>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ faint: { opacity: 0.22 } });
