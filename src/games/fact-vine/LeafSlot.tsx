import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { getElement } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { TapTarget } from '../kit/TapTarget';
import { getSlotFrame } from './layout';
import type { FactVineData, FactVineMove, SlotAddress } from './model';
import { describePiece, PieceFace } from './PieceFace';

interface LeafSlotProps extends SlotAddress {
  data: FactVineData;
  move: FactVineMove;
  /** Marks the slot that the next tapped piece fills. */
  isNext: boolean;
  onRemove(): void;
}

export function LeafSlot({ leafIndex, slotId, data, move, isNext, onRemove }: LeafSlotProps): ReactNode {
  const frame = getSlotFrame(slotId);
  const piece = getElement(move.leaves, leafIndex)[slotId];
  const name = `Leaf ${leafIndex + 1}, ${slotId}`;
  if (piece === null) {
    return (
      <Box frame={frame} label={`${name}: empty`}>
        <AnimatedView
          animation={isNext ? 'pulse' : null}
          style={[styles.socket, slotId === 'sign' && styles.signSocket, isNext && styles.nextSocket]}
        />
      </Box>
    );
  }
  const label = `${name}: ${describePiece(piece, data)}${piece === data.hiddenSeed && move.digits ? ` ${move.digits}` : ''}`;
  const face = <PieceFace piece={piece} data={data} digits={move.digits} size={frame.width} />;
  const isGiven = getElement(data.leaves, leafIndex)[slotId] !== null;
  return isGiven ? (
    <Box frame={frame} label={label}>
      {face}
    </Box>
  ) : (
    <TapTarget frame={frame} label={`${label}. Take it back`} soundEffect="undo" onPress={onRemove}>
      <AnimatedView animation="popIn" style={styles.piece}>
        {face}
      </AnimatedView>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  socket: {
    width: 46,
    height: 46,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: '#3E8E3A',
    backgroundColor: 'rgba(255, 255, 255, 0.5)',
  },
  signSocket: { width: 32, height: 32, borderRadius: radii.small },
  nextSocket: {
    borderWidth: 3,
    borderStyle: 'solid',
    borderColor: palette.accent,
    backgroundColor: palette.white,
  },
  piece: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
