import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { stalk } from '../../assets/art/critter-count';
import { AnimatedView } from '../../components/AnimatedView';
import type { AnimationName } from '../../components/animations';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import { createCenteredFrame, getCenter, type Point } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import { getColumnFrame, getValueY, RIDER_SIZE, snapBarHeight, type GraphLayout } from './layout';
import type { Species } from './model';
import { SPECIES_ART } from './species';

const BAR_INSET = 8;
/** The grid shows through, so that a bar's units can be counted. */
const BAR_OPACITY = 0.8;
const BADGE_SIZE = { width: 26, height: 22 };
const STALK_SIZE = { width: 56, height: 400 };
const GROW_MS = 500;
const PULL_MS = 130;

interface BarColumnProps {
  species: Species;
  columnIndex: number;
  value: number;
  layout: GraphLayout;
  isValueShown: boolean;
  reaction: AnimationName | null;
  /** Omit for a bar that is given. */
  onPull?(value: number): void;
}

/** A bar that grows like a stalk, with its critter standing on top. */
export function BarColumn({
  species,
  columnIndex,
  value,
  layout,
  isValueShown,
  reaction,
  onPull,
}: BarColumnProps): ReactNode {
  const playEffect = useSoundEffect();
  const frame = getColumnFrame(layout, columnIndex);
  const topY = getValueY(layout, value);
  const { picture, color, edgeColor } = SPECIES_ART[species];
  const label = `Bar for ${species}s: ${value} on a scale to ${layout.rowCount}`;

  const { x: centerX } = getCenter(frame);
  const durationMs = onPull ? PULL_MS : GROW_MS;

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
          from={{ y: frame.height }}
          durationMs={durationMs}
          style={[styles.bar, { backgroundColor: color, borderColor: edgeColor }]}
        >
          <Picture source={stalk} style={styles.stalk} />
        </Tween>
      </Box>
      <Tween
        frame={createCenteredFrame({ x: centerX, y: topY - RIDER_SIZE / 2 }, RIDER_SIZE)}
        from={{ y: getValueY(layout, 0) - RIDER_SIZE }}
        durationMs={durationMs}
        style={styles.rider}
      >
        <AnimatedView animation={reaction}>
          <Picture source={picture} size={RIDER_SIZE} />
        </AnimatedView>
        {(isValueShown || onPull) && (
          <Box
            frame={{ x: RIDER_SIZE - 12, y: 12, ...BADGE_SIZE }}
            style={[styles.badge, { borderColor: edgeColor }]}
          >
            {isValueShown ? (
              <SceneText size={15}>{value}</SceneText>
            ) : (
              <Icon name="chevron-up" color={edgeColor} size={17} />
            )}
          </Box>
        )}
      </Tween>
      {onPull && (
        <DragArea
          label={label}
          frame={{ ...frame, y: frame.y - layout.rowHeight / 2, height: frame.height + layout.rowHeight }}
          onPress={pullTo}
          onMove={pullTo}
          onAdjust={(direction) => pullTo({ y: getValueY(layout, value + direction) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  bar: { borderWidth: 2, borderTopWidth: 3, borderBottomWidth: 0 },
  stalk: { position: 'absolute', top: 0, ...STALK_SIZE },
  rider: { pointerEvents: 'none' },
  badge: { borderRadius: radii.small, borderWidth: 2, backgroundColor: palette.white },
});
