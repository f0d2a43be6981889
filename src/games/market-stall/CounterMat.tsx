import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mat } from '../../assets/art/market-stall';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { Box } from '../kit/Box';
import {
  DENOMINATION_NAMES,
  describePieces,
  listPieceKeys,
  listRunningTotals,
  type Denomination,
} from '../kit/money/denominations';
import { MoneyPiece } from '../kit/money/MoneyPiece';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import { Tween } from '../kit/Tween';
import { getMatFrame, listPieceFrames } from './layout';

interface CounterMatProps {
  /** Sorted by descending value. */
  pieces: Denomination[];
  /** How many pieces show their running total. */
  countedCount: number;
  isValueShown: boolean;
  focus?: string;
  /** Omit when the money is the customer's. */
  onRemove?(index: number): void;
}

/** The felt mat on the counter. Tapping a piece takes it back. */
export function CounterMat({
  pieces,
  countedCount,
  isValueShown,
  focus,
  onRemove,
}: CounterMatProps): ReactNode {
  const matFrame = getMatFrame(useSceneLayout().sceneHeight);
  const frames = listPieceFrames(pieces, matFrame);
  const keys = listPieceKeys(pieces);
  const runningTotals = listRunningTotals(pieces).slice(0, countedCount);
  // The child's money slides up from the drawer; the customer's slides down from the queue.
  const entrance = onRemove
    ? { y: matFrame.y + matFrame.height }
    : { x: 270, y: matFrame.y - 40, opacity: 0 };
  return (
    <>
      <Box frame={matFrame} label={`Counter: ${describePieces(pieces)}`}>
        <Picture source={mat} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Box>
      {pieces.map((piece, index) => {
        const frame = getElement(frames, index);
        const name = DENOMINATION_NAMES[piece];
        const picture = (
          <MoneyPiece
            denomination={piece}
            quarterDiameter={frame.height}
            isValueShown={isValueShown}
            runningTotal={runningTotals[index]}
            isFocused={focus === name}
          />
        );
        return (
          <Tween key={keys[index]} frame={frame} from={entrance} durationMs={220} easing="decelerate">
            {onRemove ? (
              <TapTarget
                label={`Take back a ${name}`}
                frame={{ ...frame, x: 0, y: 0 }}
                soundEffect="undo"
                onPress={() => onRemove(index)}
              >
                {picture}
              </TapTarget>
            ) : (
              picture
            )}
          </Tween>
        );
      })}
    </>
  );
}
