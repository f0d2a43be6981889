import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import { createCenteredFrame, getCenter, type Point } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import { getColumnFrame, getValueY, snapBarHeight, type GraphLayout } from './layout';
import type { Species } from './model';
import { SPECIES_ART } from './species';

const BAR_INSET = 8;
/** The grid shows through, so that a bar's units can be counted. */
const BAR_OPACITY = 0.8;
const HANDLE = { width: 38, height: 22 };
const PULL_MS = 130;

interface BarColumnProps {
  species: Species;
  columnIndex: number;
  value: number;
  layout: GraphLayout;
  isValueShown: boolean;
  /** Omit for a bar that is given. */
  onPull?(value: number): void;
}

export function BarColumn({
  species,
  columnIndex,
  value,
  layout,
  isValueShown,
  onPull,
}: BarColumnProps): ReactNode {
  const playEffect = useSoundEffect();
  const frame = getColumnFrame(layout, columnIndex);
  const topY = getValueY(layout, value);
  const { color, edgeColor } = SPECIES_ART[species];
  const label = `Bar for ${species}s: ${value} on a scale to ${layout.rowCount}`;

  const pullTo = ({ y }: Pick<Point, 'y'>): void => {
    const height = snapBarHeight(layout, y);
    if (height === value) return;
    playEffect(height > value ? 'pop' : 'undo');
    onPull?.(height);
  };

  return (
    <>
      <Box frame={frame} label={onPull ? undefined : label} style={styles.clip}>
        <Tween
          frame={{
            x: BAR_INSET,
            y: topY - frame.y,
            width: frame.width - 2 * BAR_INSET,
            height: frame.height,
          }}
          opacity={BAR_OPACITY}
          durationMs={PULL_MS}
          style={[styles.bar, { backgroundColor: color, borderColor: edgeColor }]}
        >
          <View style={styles.shine} />
        </Tween>
      </Box>
      {onPull && (
        <>
          <Tween
            frame={{
              ...createCenteredFrame(getCenter(frame), HANDLE.width, HANDLE.height),
              y: value === 0 ? topY - HANDLE.height : topY,
            }}
            durationMs={PULL_MS}
            style={[styles.handle, { borderColor: edgeColor }]}
          >
            {isValueShown && value > 0 ? (
              <SceneText size={15}>{value}</SceneText>
            ) : (
              <Icon name="chevron-up" color={edgeColor} size={17} />
            )}
          </Tween>
          <DragArea
            label={label}
            frame={{ ...frame, y: frame.y - layout.rowHeight / 2, height: frame.height + layout.rowHeight }}
            onPress={pullTo}
            onMove={pullTo}
            onAdjust={(direction) => pullTo({ y: getValueY(layout, value + direction) })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  bar: { borderWidth: 2, borderBottomWidth: 0 },
  shine: {
    position: 'absolute',
    left: 4,
    top: 5,
    bottom: 0,
    width: 5,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.5)',
  },
  handle: { borderRadius: radii.small, borderWidth: 2, backgroundColor: palette.white },
});
