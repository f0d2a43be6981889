import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Point } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { TapTarget } from '../kit/TapTarget';
import { Tween } from '../kit/Tween';
import { NumberCoin } from './NumberCoin';

interface CoinSlotProps {
  holderName: 'Cart' | 'Gate';
  center: Point;
  size: number;
  givenCoin: number | null;
  grabbedCoin: number | null;
  /** Where a grabbed coin flies in from, in the parent's coordinates. */
  grabPosition: Point;
  hasDots: boolean;
  onRemove(): void;
}

/** One term of the sum: a given coin, or a socket whose coin goes back to the belt when tapped. */
export function CoinSlot({
  holderName,
  center,
  size,
  givenCoin,
  grabbedCoin,
  grabPosition,
  hasDots,
  onRemove,
}: CoinSlotProps): ReactNode {
  const frame = createCenteredFrame(center, size);
  if (givenCoin !== null) {
    return (
      <Box frame={frame} label={`${holderName}: ${givenCoin}`}>
        <NumberCoin value={givenCoin} size={size} hasDots={hasDots} isGiven />
      </Box>
    );
  }
  return (
    <>
      <Box
        frame={frame}
        label={grabbedCoin === null ? `${holderName}: empty spot` : undefined}
        style={styles.socket}
      >
        <SceneText size={30} color={palette.gold}>
          ?
        </SceneText>
      </Box>
      {grabbedCoin !== null && (
        <TapTarget label={`Put back coin ${grabbedCoin}`} frame={frame} soundEffect="undo" onPress={onRemove}>
          <Tween
            key={grabbedCoin}
            frame={{ ...frame, x: 0, y: 0 }}
            from={{ x: grabPosition.x - center.x, y: grabPosition.y - center.y, rotation: -360 }}
            easing="decelerate"
            style={styles.flyingCoin}
          >
            <NumberCoin value={grabbedCoin} size={size} hasDots={hasDots} />
          </Tween>
        </TapTarget>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The coin starts under the finger, where a second tap would put it straight back.
  flyingCoin: { pointerEvents: 'none' },
  socket: {
    borderRadius: radii.pill,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: palette.gold,
    backgroundColor: '#2B1B4D',
  },
});
