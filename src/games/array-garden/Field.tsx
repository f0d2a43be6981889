import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { furrow, meadow } from '../../assets/art/array-garden';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { getRowMarker, type DisplayState } from './display';
import { getBedFrame } from './layout';
import { FIELD_SIZE, type Bed } from './model';

interface FieldProps {
  frame: Frame;
  /** Where the bed is drawn, which is enlarged once it has grown. */
  bedFrame: Frame;
  state: DisplayState;
}

function getOutlinedBed(bed: Bed, focus: string | undefined): Bed | null {
  if (focus === 'first-row') return { ...bed, rowCount: 1 };
  return focus === 'first-column' ? { ...bed, columnCount: 1 } : null;
}

/** The meadow, one plowed furrow per planted row, and the rows' markers. */
export function Field({ frame, bedFrame, state }: FieldProps): ReactNode {
  const { bed, isGrown } = state.move;
  const rowHeight = frame.height / FIELD_SIZE;
  const rowWidth = getBedFrame(frame, bed).width;
  const scale = isGrown ? bedFrame.width / rowWidth : 1;
  const outlinedBed = getOutlinedBed(bed, state.focus);
  const rowIndices = createRange(bed.rowCount);
  return (
    <>
      <Tween frame={frame} opacity={isGrown ? 0 : 1}>
        <Picture source={meadow} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Tween>
      <Tween
        frame={{ ...frame, x: bedFrame.x, y: bedFrame.y }}
        scale={scale}
        durationMs={400}
        easing="overshoot"
        style={styles.bed}
      >
        {rowIndices.map((rowIndex) => (
          <Box
            key={rowIndex}
            frame={{ x: 0, y: rowIndex * rowHeight + 2, width: rowWidth, height: rowHeight - 4 }}
            style={styles.furrow}
          >
            <Picture
              source={furrow}
              contentFit="fill"
              style={{ width: frame.width, height: rowHeight - 4 }}
            />
          </Box>
        ))}
        {outlinedBed && (
          <Box frame={getBedFrame({ ...frame, x: 0, y: 0 }, outlinedBed)} style={styles.outline} />
        )}
      </Tween>
      {rowIndices.map((rowIndex) => {
        const marker = getRowMarker(state, rowIndex);
        const centerY = bedFrame.y + (rowIndex + 0.5) * rowHeight * scale;
        return (
          marker !== null && (
            <Box
              key={rowIndex}
              frame={{ x: bedFrame.x - 40, y: centerY - 18, width: 38, height: 36 }}
              style={styles.marker}
            >
              <SceneText size={22}>{marker}</SceneText>
            </Box>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  bed: { transformOrigin: 'top left', pointerEvents: 'none' },
  furrow: { overflow: 'hidden', alignItems: 'flex-start', borderRadius: radii.medium },
  outline: {
    borderRadius: radii.medium,
    borderWidth: 4,
    borderColor: palette.white,
    backgroundColor: 'rgba(255, 213, 74, 0.6)',
  },
  marker: {
    borderRadius: radii.small,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: '#C98F4E',
    backgroundColor: palette.cream,
  },
});
