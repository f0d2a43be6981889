import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cabbages, carrots, pumpkins, soil, sprouts, tomatoes } from '../../assets/art/array-garden';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { clampValue, getFrameStyle, type Frame } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { countRipePlants, getRowMarker, type DisplayState } from './display';
import { CELL_WIDTH, getBedFrame } from './layout';
import { FIELD_SIZE, type Bed, type Crop } from './model';

export const ROW_DELAY_MS = 140;
const CROP_STRIPS: Record<Crop, number> = { cabbages, carrots, pumpkins, tomatoes };
const STRIP_SIZE = { width: FIELD_SIZE * CELL_WIDTH, height: 48 };
const BORDER_WIDTH = 8;

interface PlantStripProps {
  source: number;
  frame: Frame;
  isVisible: boolean;
  delayMs: number;
}

/** A row of plants is one image, cropped to `frame`. It rises out of the soil when it becomes visible. */
function PlantStrip({ source, frame, isVisible, delayMs }: PlantStripProps): ReactNode {
  return (
    <Tween
      frame={{ ...frame, y: frame.y + (isVisible ? 0 : 16) }}
      opacity={isVisible ? 1 : 0}
      delayMs={delayMs}
      easing="overshoot"
      style={styles.strip}
    >
      <Picture source={source} style={STRIP_SIZE} />
    </Tween>
  );
}

function getOutlinedBed(bed: Bed, focus: string | undefined): Bed {
  if (focus === 'first-row') return { ...bed, rowCount: 1 };
  return focus === 'first-column' ? { ...bed, columnCount: 1 } : bed;
}

export function Field({ frame, state }: { frame: Frame; state: DisplayState }): ReactNode {
  const { bed } = state.move;
  const rowHeight = frame.height / FIELD_SIZE;
  const totalRipeCount = countRipePlants(state);
  const soilFrame = {
    x: frame.x - BORDER_WIDTH,
    y: frame.y - BORDER_WIDTH,
    width: frame.width + 2 * BORDER_WIDTH,
    height: frame.height + 2 * BORDER_WIDTH,
  };
  return (
    <>
      <Picture source={soil} contentFit="fill" style={getFrameStyle(soilFrame)} />
      {bed.rowCount > 0 && (
        <Box frame={getBedFrame(frame, getOutlinedBed(bed, state.focus))} style={styles.outline} />
      )}
      {createRange(FIELD_SIZE).map((rowIndex) => {
        const centerY = frame.y + (rowIndex + 0.5) * rowHeight;
        const plantCount = rowIndex < bed.rowCount ? bed.columnCount : 0;
        const ripeCount = clampValue(totalRipeCount - rowIndex * bed.columnCount, 0, plantCount);
        const hasSprouts = ripeCount < plantCount;
        const delayMs = ripeCount > 0 ? rowIndex * ROW_DELAY_MS : 0;
        const marker = getRowMarker(state, rowIndex);
        const getStripFrame = (startColumn: number, endColumn: number): Frame => ({
          x: frame.x + startColumn * CELL_WIDTH,
          y: centerY - STRIP_SIZE.height / 2 - 2,
          width: (endColumn - startColumn) * CELL_WIDTH,
          height: STRIP_SIZE.height,
        });
        return (
          <Fragment key={rowIndex}>
            <PlantStrip
              source={sprouts}
              frame={getStripFrame(hasSprouts ? ripeCount : 0, plantCount)}
              isVisible={hasSprouts}
              delayMs={delayMs}
            />
            <PlantStrip
              source={CROP_STRIPS[state.item.data.crop]}
              frame={getStripFrame(0, ripeCount)}
              isVisible={ripeCount > 0}
              delayMs={delayMs}
            />
            {marker !== null && (
              <Box
                frame={{ x: frame.x + plantCount * CELL_WIDTH + 3, y: centerY - 16, width: 35, height: 32 }}
                style={styles.marker}
              >
                <SceneText size={20}>{marker}</SceneText>
              </Box>
            )}
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', alignItems: 'flex-start', pointerEvents: 'none' },
  outline: {
    borderRadius: 12,
    borderWidth: 3,
    borderColor: palette.gold,
    backgroundColor: 'rgba(50, 24, 8, 0.45)',
  },
  marker: {
    borderRadius: radii.small,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: '#C98F4E',
    backgroundColor: palette.cream,
  },
});
